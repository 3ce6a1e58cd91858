import { readExifPosition } from '@domain/geo/exif-position';
import type { LatLng } from '@domain/geo/point';
import * as ImagePicker from 'expo-image-picker';
import { Failure } from '../failure';

export type PhotoSource = 'camera' | 'library';

export interface PickedPhoto {
  uri: string;
  width: number;
  height: number;
  /** Where the photo was taken, when its metadata says so. */
  position: LatLng | null;
}

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ['images'], exif: true };

function listPickedPhotos({ assets }: ImagePicker.ImagePickerResult): PickedPhoto[] {
  return (assets ?? []).map(({ uri, width, height, exif }) => ({
    uri,
    width,
    height,
    position: readExifPosition(exif),
  }));
}

async function launchPicker(source: PhotoSource, maxCount: number): Promise<ImagePicker.ImagePickerResult> {
  // The system photo picker needs no permission, so none is requested for the library.
  if (source === 'library') {
    const selection = { allowsMultipleSelection: maxCount > 1, selectionLimit: maxCount, orderedSelection: true };
    return ImagePicker.launchImageLibraryAsync({ ...PICKER_OPTIONS, ...selection });
  }
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) throw new Failure('camera_denied');
  return ImagePicker.launchCameraAsync(PICKER_OPTIONS);
}

function isPermissionError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && String(error.code).includes('PERMISSION');
}

/** Returns no photos when the user cancels. Some Android pickers ignore `maxCount`. */
export async function pickPhotos(source: PhotoSource, maxCount: number): Promise<PickedPhoto[]> {
  try {
    return listPickedPhotos(await launchPicker(source, maxCount));
  } catch (cause) {
    if (cause instanceof Failure) throw cause;
    throw new Failure(isPermissionError(cause) ? `${source}_denied` : 'photo_unreadable', { cause });
  }
}

/** Returns the photos that were picked while Android had destroyed the app's activity behind the camera. */
export async function recoverPickedPhotos(): Promise<PickedPhoto[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? listPickedPhotos(result) : [];
}
