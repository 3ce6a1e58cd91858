import sanitizeFileName from 'sanitize-filename';
import { TEXT_LIMITS } from '../limits';
import { normalizeLine, truncateCodePoints } from '../text/normalize';
import type { ExportedPlace } from './exported-place';
import { buildGeoJson } from './geojson';
import { buildGpx } from './gpx';
import { buildKml } from './kml';

export const EXPORT_FORMATS = {
  gpx: { label: 'GPX', extension: 'gpx', mimeType: 'application/gpx+xml' },
  kml: { label: 'KML', extension: 'kml', mimeType: 'application/vnd.google-earth.kml+xml' },
  geojson: { label: 'GeoJSON', extension: 'geojson', mimeType: 'application/geo+json' },
} as const;
export type ExportFormat = keyof typeof EXPORT_FORMATS;

const BUILDERS = { gpx: buildGpx, kml: buildKml, geojson: buildGeoJson };

const FALLBACK_BASE_NAME = 'Collection';
/** Legal in a file name, but a file URI reads them as a fragment or an escape. */
const URI_DELIMITERS = /[#%]/g;
/** A leading dot hides a file. */
const LEADING_DOTS = /^[. ]+/;

export function exportCollection(format: ExportFormat, name: string, places: ExportedPlace[]): string {
  return BUILDERS[format](name, places);
}

export function getExportFileName(format: ExportFormat, name: string): string {
  const shortName = truncateCodePoints(normalizeLine(name), TEXT_LIMITS.collectionName.max);
  const spacedName = sanitizeFileName(shortName.replace(URI_DELIMITERS, ' '), { replacement: ' ' });
  // Trimming can expose a reserved name such as "con", so the result is sanitized again.
  const baseName = sanitizeFileName(normalizeLine(spacedName).replace(LEADING_DOTS, ''));
  return `${baseName || FALLBACK_BASE_NAME}.${EXPORT_FORMATS[format].extension}`;
}
