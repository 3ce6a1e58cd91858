import { File } from 'expo-file-system';
import { Image } from 'react-native';
import sharp from 'sharp';
import { localMediaStore } from '../../dev/media/local-media-store';
import { createServerMediaStore } from '../../dev/media/server-media-store';
import { testMediaStoreContract } from '../support/media-store-contract';
import { writeCacheFile } from './support/native-photos';

async function readFileBytes(uri: string) {
  const file = new File(uri);
  return file.exists ? Buffer.from(await file.bytes()) : null;
}

jest.spyOn(Image, 'getSize').mockImplementation(async (uri) => sharp(await readFileBytes(uri)).metadata());

testMediaStoreContract(
  () => ({
    store: localMediaStore,
    userId: 'ana',
    serverStore: createServerMediaStore(0, 'localhost'),
    createLocalUri: writeCacheFile,
    download: readFileBytes,
  }),
  // The files are on the phone.
  { canServerRemove: false },
);
