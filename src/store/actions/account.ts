import { updateProfile } from '@/services/api/profile';
import { signOutUser } from '@/services/firebase/auth';
import { callFunction } from '@/services/firebase/callables';
import { uploadMedia } from '@/services/media-upload';
import type { ProfileContent } from '@domain/schemas/user';
import type { AccountScope } from '../account/account-scope';
import { addScopeCleanup } from '../account/scope-context';
import { assertOnline } from '../core/connectivity';
import { EMPTY_SIGN_IN_REQUEST, useSignInRequest } from '../use-sign-in-request';
import { shareTextFile } from './device-files';

export function signOut({ services }: AccountScope, { isSwitchingAccount = false } = {}): Promise<void> {
  useSignInRequest.setState({ ...EMPTY_SIGN_IN_REQUEST, isSwitchingAccount });
  return signOutUser(services.firebase);
}

/** `avatarUri` is the current avatar's URL, the local URI of a new one, or null for none. */
export async function saveProfile(
  scope: AccountScope,
  content: ProfileContent,
  avatarUri: string | null,
): Promise<void> {
  assertOnline(scope.connectivity);
  const isNewAvatar = avatarUri !== null && avatarUri !== scope.profile.getState().user?.avatarUrl;
  const avatarUrl = isNewAvatar ? await uploadMedia(scope.services, avatarUri) : avatarUri;
  await updateProfile(scope.services.firebase, scope.userId, { ...content, avatarUrl });
}

export async function downloadAccountData(scope: AccountScope): Promise<void> {
  assertOnline(scope.connectivity);
  const data = await callFunction(scope.services.firebase, 'exportAccountData', null);
  if (scope.signal.aborted) return;
  await shareTextFile(scope, {
    fileName: 'backlane-data.json',
    mimeType: 'application/json',
    text: JSON.stringify(data, null, 2),
  });
}

/** Resolves after the sign-out, which dismisses every toast that is shown before it. */
export async function deleteAccount(scope: AccountScope): Promise<void> {
  assertOnline(scope.connectivity);
  await callFunction(scope.services.firebase, 'requestAccountDeletion', null);
  // The session reacts to this mark, which the profile's listener may not have delivered yet.
  scope.profile.setState(({ user }) => ({ user: user && { ...user, deletionRequestedAt: Date.now() } }));
  await new Promise<void>((resolve) => addScopeCleanup(scope, resolve));
}
