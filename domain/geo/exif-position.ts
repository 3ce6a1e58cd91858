import { latLngSchema } from '../schemas/fields';
import type { LatLng } from './point';

/** iOS reports unsigned degrees and Android signed degrees. Both report the hemisphere in a separate tag. */
function readSignedDegrees(degrees: unknown, hemisphere: unknown, negativeHemisphere: 'S' | 'W'): number | null {
  if (typeof degrees !== 'number') return null;
  return hemisphere === negativeHemisphere ? -Math.abs(degrees) : degrees;
}

/** Reads the position in expo-image-picker's `exif` result. Returns null unless it is a valid position for a place. */
export function readExifPosition(exif: Record<string, unknown> | null | undefined): LatLng | null {
  if (!exif) return null;
  const { data: position } = latLngSchema.safeParse({
    lat: readSignedDegrees(exif.GPSLatitude, exif.GPSLatitudeRef, 'S'),
    lng: readSignedDegrees(exif.GPSLongitude, exif.GPSLongitudeRef, 'W'),
  });
  // Android reports (0, 0) for a position that the system photo picker redacted.
  if (!position || (position.lat === 0 && position.lng === 0)) return null;
  return position;
}
