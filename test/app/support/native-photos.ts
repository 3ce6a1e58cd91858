import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { randomUUID } from 'node:crypto';

/** A portrait photo as a picker reports it: the stored pixels are landscape, and EXIF turns them upright. */
export const HEIC_ASSET = {
  uri: 'file:///mock/cache/IMG_0001.heic',
  width: 4032,
  height: 3024,
  exif: { Orientation: 6 },
};

export function writeCacheFile(content: string | Uint8Array) {
  const file = new File(Paths.cache, randomUUID());
  file.write(content);
  return file.uri;
}

/** Makes every image decode as an upright portrait. A saved file holds its format and size as text. */
export function mockImageDecoder() {
  jest.mocked(ImageManipulator.manipulate).mockImplementation(() => {
    let size = { width: 3024, height: 4032 };
    const saveAsync = async ({ format }) => ({
      ...size,
      base64: '',
      uri: writeCacheFile(`${format} ${size.width}x${size.height}`),
    });
    const context = {
      resize(newSize) {
        size = newSize;
        return context;
      },
      renderAsync: async () => ({ ...size, saveAsync, release() {} }),
      release() {},
    };
    return context;
  });
}
