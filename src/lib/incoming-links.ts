import { parseSignInCode } from '@/services/firebase/auth';

/** Maps a Firebase sign-in link to the sign-in route. Any other link already is a route of the app. */
export function resolveIncomingLink({ path }: { path: string }): string {
  const code = parseSignInCode(path);
  return code ? `/sign-in?oobCode=${encodeURIComponent(code)}` : path;
}
