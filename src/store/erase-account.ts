import { clearImageCache } from '@/services/device/image-cache';
import { signOutUser } from '@/services/firebase/auth';
import { openAccountStorage } from '@/services/storage/mmkv';
import { getAccountDirectory } from '@/services/storage/paths';
import type { AccountScope } from './account/account-scope';
import { addScopeCleanup } from './account/scope-context';

/**
 * Signs out once the profile is marked for deletion, on this device or another, and then erases the account's data.
 * The mark is stored with the profile, so a restart resumes this.
 */
export function eraseAccountWhenDeleted(scope: AccountScope): void {
  const { profile, services, userId } = scope;
  const isDeleted = (): boolean => Boolean(profile.getState().user?.deletionRequestedAt);

  function signOutIfDeleted(): void {
    if (isDeleted() && !scope.signal.aborted) void signOutUser(services.firebase);
  }

  profile.subscribe(signOutIfDeleted);
  signOutIfDeleted();
  addScopeCleanup(scope, () => {
    if (!isDeleted()) return;
    openAccountStorage(userId).clearAll();
    void Promise.allSettled([services.fileStore.removeDirectory(getAccountDirectory(userId)), clearImageCache()]);
  });
}
