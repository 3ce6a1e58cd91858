import { deviceStorage } from '@/services/storage/mmkv';
import { without } from 'lodash-es';
import { z } from 'zod';
import { createStoredState } from './core/stored-state';

/** The accounts that have a profile and data on this device, signed in or not. */
export const useStoredAccounts = createStoredState(
  deviceStorage,
  'storedAccounts',
  z.object({ userIds: z.array(z.string()) }),
  { userIds: [] },
);

export function addStoredAccount(userId: string): void {
  const { userIds } = useStoredAccounts.getState();
  if (!userIds.includes(userId)) useStoredAccounts.setState({ userIds: [...userIds, userId] });
}

export function removeStoredAccount(userId: string): void {
  useStoredAccounts.setState(({ userIds }) => ({ userIds: without(userIds, userId) }));
}
