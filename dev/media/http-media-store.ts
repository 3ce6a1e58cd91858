import type { MediaStore, ServerMediaStore, UploadedMedia } from '@domain/media-store';

export const MEDIA_FILE_NAME = /^[a-z0-9-]+\.jpg$/;
/** The dev server trusts this header. A real store takes the user id from the verified ID token. */
export const USER_ID_HEADER = 'X-User-Id';

async function sendRequest(url: string, init?: RequestInit): Promise<Response> {
  const response = await fetch(url, init);
  if (!response.ok) throw new Error(`${init?.method ?? 'GET'} ${url} failed with status ${response.status}.`);
  return response;
}

/** Client of the dev server's media routes, for the browser and for the functions emulator. */
export function createHttpMediaStore(
  devServerOrigin: string,
  getUserId?: () => string | undefined,
): MediaStore & ServerMediaStore {
  const urlPrefix = `${devServerOrigin}/media/`;
  return {
    async upload(localUri: string): Promise<UploadedMedia> {
      const body = await (await sendRequest(localUri)).blob();
      const headers = { [USER_ID_HEADER]: getUserId?.() ?? 'guest' };
      const response = await sendRequest(urlPrefix, { method: 'POST', headers, body });
      const { fileName, width, height } = await response.json();
      return { url: urlPrefix + fileName, width, height };
    },
    async remove(url: string): Promise<void> {
      await sendRequest(url, { method: 'DELETE' });
    },
    async removeUserUploads(userId: string): Promise<void> {
      await sendRequest(urlPrefix, { method: 'DELETE', headers: { [USER_ID_HEADER]: userId } });
    },
    containsUrl: (url: string): boolean =>
      url.startsWith(urlPrefix) && MEDIA_FILE_NAME.test(url.slice(urlPrefix.length)),
  };
}
