import { noop } from 'lodash-es';
import pTimeout from 'p-timeout';
import type { Services } from './contracts/services';
import { Failure } from './failure';

const UPLOAD_TIMEOUT_MS = 120_000;

/** Uploads the file at `localUri` and returns its URL. */
export async function uploadMedia({ mediaStore }: Pick<Services, 'mediaStore'>, localUri: string): Promise<string> {
  if (!mediaStore) throw new Failure('media_unavailable');
  const upload = mediaStore.upload(localUri);
  try {
    const { url } = await pTimeout(upload, { milliseconds: UPLOAD_TIMEOUT_MS });
    return url;
  } catch (cause) {
    // Nothing records the URL of an upload that finishes after the timeout.
    upload.then(({ url }) => mediaStore.remove(url)).catch(noop);
    throw new Failure('upload_failed', { cause });
  }
}

/** Uploads the file at `path` in the file store and returns its URL. */
export async function uploadStoredFile(
  services: Pick<Services, 'mediaStore' | 'fileStore'>,
  path: string,
): Promise<string> {
  const localUri = await services.fileStore.getUri(path);
  if (!localUri) throw new Failure('photo_missing');
  return uploadMedia(services, localUri);
}
