import { isProfileMissing } from '@/services/api/users';
import type { Services } from '@/services/contracts/services';
import { clearImageCache } from '@/services/device/image-cache';
import { signOutUser } from '@/services/firebase/auth';
import { openAccountStorage } from '@/services/storage/mmkv';
import { getAccountDirectory } from '@/services/storage/paths';
import { noop, without } from 'lodash-es';
import type { AccountScope } from './account/account-scope';
import { addScopeCleanup } from './account/scope-context';
import { watchReconnects } from './core/connectivity';
import { addStoredAccount, removeStoredAccount, useStoredAccounts } from './use-stored-accounts';

async function eraseAccountData({ fileStore }: Services, userId: string): Promise<void> {
  openAccountStorage(userId).clearAll();
  await Promise.all([fileStore.removeDirectory(getAccountDirectory(userId)), clearImageCache()]);
  // Last, so that `erasePurgedAccounts` repeats an erasure that failed or was interrupted.
  removeStoredAccount(userId);
}

/**
 * Signs out once the profile is marked for deletion, on this device or another, and then erases the account's data.
 * The mark is stored with the profile, so a restart resumes this.
 */
export function eraseAccountWhenDeleted(scope: AccountScope): void {
  const { profile, services, userId } = scope;
  const isDeleted = (): boolean => Boolean(profile.getState().user?.deletionRequestedAt);

  function handleProfile(): void {
    if (scope.signal.aborted) return;
    if (profile.getState().user) addStoredAccount(userId);
    if (isDeleted()) void signOutUser(services.firebase);
  }

  profile.subscribe(handleProfile);
  handleProfile();
  addScopeCleanup(scope, () => {
    if (isDeleted()) eraseAccountData(services, userId).catch(noop);
  });
}

/** Erases the other accounts on this device that were deleted while signed out here, now and at each reconnect. */
export function erasePurgedAccounts(scope: AccountScope): void {
  const { services, connectivity } = scope;

  async function eraseIfPurged(userId: string): Promise<void> {
    if (await isProfileMissing(services.firebase, userId)) await eraseAccountData(services, userId);
  }

  function checkOtherAccounts(): void {
    void Promise.allSettled(without(useStoredAccounts.getState().userIds, scope.userId).map(eraseIfPurged));
  }

  checkOtherAccounts();
  addScopeCleanup(scope, watchReconnects(connectivity, checkOtherAccounts));
}
