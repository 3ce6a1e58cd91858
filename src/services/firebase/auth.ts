import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  parseActionCodeURL,
  signInWithEmailAndPassword,
  signInWithEmailLink,
  signOut,
} from 'firebase/auth';
import type { FirebaseClients } from '../contracts/services';
import { Failure } from '../failure';

export interface Credentials {
  email: string;
  password: string;
}

export function watchSignedInUser({ auth }: FirebaseClients, onChange: (userId: string | null) => void): () => void {
  return onAuthStateChanged(auth, (user) => onChange(user?.uid ?? null));
}

export async function assertSignedInAs({ auth }: FirebaseClients, userId: string): Promise<void> {
  await auth.authStateReady();
  if (auth.currentUser?.uid !== userId) throw new Failure('signed_out');
}

/** Returns null for a guest. */
export async function getIdToken({ auth }: FirebaseClients): Promise<string | null> {
  await auth.authStateReady();
  return auth.currentUser?.getIdToken() ?? null;
}

export async function signInWithPassword({ auth }: FirebaseClients, { email, password }: Credentials): Promise<void> {
  await signInWithEmailAndPassword(auth, email, password);
}

export async function signUpWithPassword({ auth }: FirebaseClients, { email, password }: Credentials): Promise<void> {
  await createUserWithEmailAndPassword(auth, email, password);
}

/** Returns the one-time code of a sign-in link, or null when `url` is another kind of link. */
export function parseSignInCode(url: string): string | null {
  try {
    const action = parseActionCodeURL(url);
    return action?.operation === 'EMAIL_SIGNIN' ? action.code : null;
  } catch {
    // The SDK throws a URIError for a malformed percent escape.
    return null;
  }
}

export async function signInWithCode({ auth }: FirebaseClients, email: string, code: string): Promise<void> {
  const parameters = new URLSearchParams({ mode: 'signIn', oobCode: code, apiKey: auth.config.apiKey });
  await signInWithEmailLink(auth, email, `https://${auth.config.authDomain}/__/auth/action?${parameters}`);
}

export function signOutUser({ auth }: FirebaseClients): Promise<void> {
  return signOut(auth);
}
