import { updateProfile } from '@/services/api/profile';
import { signOutUser } from '@/services/firebase/auth';
import { callFunction } from '@/services/firebase/callables';
import { uploadMedia } from '@/services/media-upload';
import { openAccountStorage } from '@/services/storage/mmkv';
import { getAccountDirectory } from '@/services/storage/paths';
import type { ProfileContent } from '@domain/schemas/user';
import type { AccountScope } from '../account/account-scope';
import { assertOnline } from '../core/connectivity';
import { EMPTY_SIGN_IN_REQUEST, useSignInRequest } from '../use-sign-in-request';
import { clearImageCache, shareTextFile } from './device-files';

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

export async function deleteAccount(scope: AccountScope): Promise<void> {
  assertOnline(scope.connectivity);
  await callFunction(scope.services.firebase, 'requestAccountDeletion', null);
  await signOut(scope);
  // The scope must have ended first, or its listeners could write to the cleared storage.
  if (!scope.signal.aborted) await new Promise((resolve) => scope.signal.addEventListener('abort', resolve));
  openAccountStorage(scope.userId).clearAll();
  await scope.services.fileStore.removeDirectory(getAccountDirectory(scope.userId));
  await clearImageCache();
}
