import { getReactNativePersistence, type Persistence } from 'firebase/auth';
import { deviceStorage } from '../storage/mmkv';

export function createMmkvPersistence(): Persistence {
  return getReactNativePersistence({
    getItem: async (key) => deviceStorage.getString(key) ?? null,
    setItem: async (key, value) => deviceStorage.set(key, value),
    removeItem: async (key) => void deviceStorage.remove(key),
  });
}
