// Replaces `react-native-mmkv` through `jest.mock`, with the records that format 1 left on a phone.
import { map } from 'lodash-es';
import { createMemoryStorage } from '../memory-storage';
import fixture from '../stored-format-1.json';

export function listFixtureRecords(storageId: string): [string, string][] {
  return map(fixture[storageId], (record, key: string) => [key, JSON.stringify(record)]);
}

export const createMMKV = ({ id }: { id: string }) => createMemoryStorage(new Map(listFixtureRecords(id)));
