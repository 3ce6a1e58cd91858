import type { ServerMediaStore } from '@domain/media-store';
import { createHttpMediaStore } from './http-media-store';

type UrlStore = Pick<ServerMediaStore, 'containsUrl' | 'remove'>;

/** A development build keeps its uploads on the phone, where the server cannot remove them. */
const DEVICE_FILE_STORE: UrlStore = {
  containsUrl: (url: string): boolean => url.startsWith('file://'),
  remove: (): Promise<void> => Promise.resolve(),
};

/** The dev server's media as the functions see it. `lanHost` adds the URLs that a development build records. */
export function createServerMediaStore(devServerPort: number, lanHost: string | undefined): ServerMediaStore {
  const localStore = createHttpMediaStore(`http://localhost:${devServerPort}`);
  if (!lanHost) return localStore;
  const stores = [localStore, createHttpMediaStore(`http://${lanHost}:${devServerPort}`), DEVICE_FILE_STORE];
  const findStore = (url: string): UrlStore | undefined => stores.find((store) => store.containsUrl(url));
  return {
    containsUrl: (url: string): boolean => findStore(url) !== undefined,
    remove: async (url: string): Promise<void> => findStore(url)?.remove(url),
    removeUserUploads: localStore.removeUserUploads,
  };
}
