import { TEXT_LIMITS } from '@domain/limits';
import type { MediaStore, ServerMediaStore } from '@domain/media-store';
import sharp from 'sharp';

export interface MediaStoreSubject {
  store: MediaStore;
  /** The Firebase user as whom `store` uploads. */
  userId: string;
  serverStore: ServerMediaStore;
  /** Returns a URI of `content` that `store.upload` accepts. */
  createLocalUri(content: Uint8Array): string;
  /** Reads `url` without credentials. Returns null when the file is absent. */
  download(url: string): Promise<Uint8Array | null>;
}

const PHOTO_SIZE = { width: 64, height: 48 };

/** Declares the tests that every media store must pass. */
export function testMediaStoreContract(getSubject: () => MediaStoreSubject, { canServerRemove = true } = {}) {
  let subject: MediaStoreSubject;
  let photoUri: string;

  beforeEach(async () => {
    subject = getSubject();
    const image = sharp({ create: { ...PHOTO_SIZE, channels: 3, background: 'teal' } });
    photoUri = subject.createLocalUri(await image.jpeg().toBuffer());
  });

  test('upload returns the size of the photo', async () => {
    expect(await subject.store.upload(photoUri)).toMatchObject(PHOTO_SIZE);
  });

  test('the URL serves the photo', async () => {
    const { url } = await subject.store.upload(photoUri);
    expect(await sharp(await subject.download(url)).metadata()).toMatchObject(PHOTO_SIZE);
  });

  test('the URL fits the limit of the security rules', async () => {
    const { url } = await subject.store.upload(photoUri);
    expect(url.length).toBeLessThanOrEqual(TEXT_LIMITS.mediaUrl.max);
  });

  test('each upload of the same photo gets its own URL', async () => {
    const [first, second] = await Promise.all([subject.store.upload(photoUri), subject.store.upload(photoUri)]);
    expect(first.url).not.toBe(second.url);
  });

  test('upload rejects a file that is no image', async () => {
    await expect(subject.store.upload(subject.createLocalUri(Buffer.from('plain text')))).rejects.toBeDefined();
  });

  test('the server accepts the URL of an upload', async () => {
    const { url } = await subject.store.upload(photoUri);
    expect(subject.serverStore.containsUrl(url)).toBe(true);
  });

  test('the server refuses a URL of another origin', async () => {
    const { url } = await subject.store.upload(photoUri);
    expect(subject.serverStore.containsUrl(`https://other.example.com${new URL(url).pathname}`)).toBe(false);
  });

  describe.each(canServerRemove ? ['store', 'serverStore'] : ['store'])('%s.remove', (storeName) => {
    test('removes only the given file', async () => {
      const [removed, kept] = await Promise.all([subject.store.upload(photoUri), subject.store.upload(photoUri)]);
      await subject[storeName].remove(removed.url);
      expect(await subject.download(removed.url)).toBeNull();
      expect(await subject.download(kept.url)).not.toBeNull();
    });

    test('resolves when the file is already absent', async () => {
      const { url } = await subject.store.upload(photoUri);
      await subject[storeName].remove(url);
      await expect(subject[storeName].remove(url)).resolves.toBeUndefined();
    });
  });

  if (canServerRemove) {
    test('removeUserUploads removes the uploads of that user', async () => {
      const { url } = await subject.store.upload(photoUri);
      await subject.serverStore.removeUserUploads(subject.userId);
      expect(await subject.download(url)).toBeNull();
    });

    test('removeUserUploads keeps the uploads of a user whose id only starts the same', async () => {
      const { url } = await subject.store.upload(photoUri);
      await subject.serverStore.removeUserUploads(subject.userId.slice(0, -1));
      expect(await subject.download(url)).not.toBeNull();
    });

    // Ownership is recorded by URL, so an alias would let another account have the file removed.
    test.each(['?alias', '#alias', '/'])('the server refuses the URL of an upload followed by %s', async (suffix) => {
      const { url } = await subject.store.upload(photoUri);
      expect(subject.serverStore.containsUrl(url + suffix)).toBe(false);
    });
  }
}
