import type { MediaStore } from '@domain/media-store';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'react-native';

/** Copies uploads into the phone's document directory, so only that phone can display them. */
export const localMediaStore: MediaStore = {
  async upload(localUri) {
    const directory = new Directory(Paths.document, 'media');
    directory.create({ idempotent: true });
    const file = new File(directory, `${randomUUID()}.jpg`);
    await new File(localUri).copy(file);
    const { width, height } = await Image.getSize(file.uri);
    return { url: file.uri, width, height };
  },
  async remove(url) {
    const file = new File(url);
    if (file.exists) file.delete();
  },
};
