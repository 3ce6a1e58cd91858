import { documentFileStore } from '@/services/device/document-file-store';
import { openDirections } from '@/services/device/hand-off';
import { watchPosition, requestPosition } from '@/services/device/location';
import { storePlacePhoto } from '@/services/device/photo-encoding';
import { pickPhotos, recoverPickedPhotos } from '@/services/device/photo-picker';
import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import { HEIC_ASSET, mockImageDecoder, writeCacheFile } from './support/native-photos';

async function readStoredText(path: string) {
  return new File(await documentFileStore.getUri(path)).text();
}

describe('documentFileStore', () => {
  test('saveFile replaces an existing file', async () => {
    await documentFileStore.saveText('replace/photo.jpg', 'old');
    await documentFileStore.saveFile('replace/photo.jpg', writeCacheFile('new'));
    expect(await readStoredText('replace/photo.jpg')).toBe('new');
  });

  test('an interrupted download leaves no file at the path', async () => {
    jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (_url, destination) => {
      destination.write('partial');
      throw new Error('Connection reset');
    });
    await expect(documentFileStore.saveFile('covers/1.jpg', 'https://media.example.com/1.jpg')).rejects.toThrow();
    expect(await documentFileStore.getUri('covers/1.jpg')).toBeNull();
  });

  test('a path still resolves after an update has moved the document directory', async () => {
    await documentFileStore.saveText('drafts/photo.jpg', 'photo');
    const newDocumentDirectory = new Directory('file:///mock/new-container/');
    newDocumentDirectory.create({ intermediates: true });
    await new Directory(Paths.document, 'drafts').move(newDocumentDirectory);
    const getter = jest.spyOn(Paths, 'document', 'get').mockReturnValue(newDocumentDirectory);
    const uri = await documentFileStore.getUri('drafts/photo.jpg');
    getter.mockRestore();
    expect(uri).toBe('file:///mock/new-container/drafts/photo.jpg');
  });

  test.each(['removeFile', 'removeDirectory'])('%s resolves for an absent path', async (methodName) => {
    await expect(documentFileStore[methodName]('absent')).resolves.toBeUndefined();
  });
});

describe('photos', () => {
  test('a rotated HEIC photo is stored as two upright JPEG files', async () => {
    mockImageDecoder();
    const image = await storePlacePhoto(documentFileStore, 'accounts/ana/drafts', HEIC_ASSET);
    expect(await readStoredText(image.url)).toBe('jpeg 1200x1600');
    expect(await readStoredText(image.thumbnailUrl)).toBe('jpeg 420x560');
  });

  test('a denied storage permission on Android 9 is reported as a denied camera', async () => {
    const error = Object.assign(new Error('User rejected permissions'), { code: 'ERR_USER_REJECTED_PERMISSIONS' });
    jest.mocked(ImagePicker.launchCameraAsync).mockRejectedValueOnce(error);
    await expect(pickPhotos('camera', 1)).rejects.toMatchObject({ code: 'camera_denied' });
  });

  test('a cancelled picker returns no photos', async () => {
    expect(await pickPhotos('library', 5)).toEqual([]);
  });

  test('a pending picker error recovers no photos', async () => {
    jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValueOnce({ code: 'ERR', message: 'Failed' });
    expect(await recoverPickedPhotos()).toEqual([]);
  });
});

describe('location', () => {
  test('watching shows no permission prompt', async () => {
    expect(await watchPosition(jest.fn())).toBeNull();
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  test('a request without a fix times out', async () => {
    jest.useFakeTimers();
    jest.mocked(Location.getCurrentPositionAsync).mockReturnValueOnce(new Promise(() => {}));
    const result = requestPosition().catch((error) => error);
    await jest.runAllTimersAsync();
    jest.useRealTimers();
    expect(await result).toMatchObject({ code: 'location_unavailable' });
  });
});

test('directions open the maps app of the platform', async () => {
  await openDirections({ lat: 38.7, lng: -9.1, title: 'Bar (no sign)' });
  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=38.700000,-9.100000',
      android: 'geo:38.700000,-9.100000?q=38.700000,-9.100000(Bar%20no%20sign)',
    }),
  );
});
