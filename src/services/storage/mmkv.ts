import { createMMKV } from 'react-native-mmkv';
import type { KeyValueStorage } from './key-value-storage';

export const deviceStorage: KeyValueStorage = createMMKV({ id: 'device' });

export function openAccountStorage(accountId: string): KeyValueStorage {
  return createMMKV({ id: `account-${accountId}` });
}
