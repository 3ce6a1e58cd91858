import { deviceStorage } from '@/services/storage/mmkv';
import { deleteApp, getApps } from 'firebase/app';
import { createReleaseServices } from '../../../release/services';

async function deleteFirebaseApps() {
  await Promise.all(getApps().map(deleteApp));
}

/** Returns the services of a new process on the same phone: only MMKV and files survive. */
export async function restartServices() {
  await deleteFirebaseApps();
  return createReleaseServices();
}

export async function resetDevice() {
  await deleteFirebaseApps();
  for (const key of deviceStorage.getAllKeys()) deviceStorage.remove(key);
}
