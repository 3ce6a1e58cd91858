import { isEqual, uniqWith } from 'lodash-es';
import { latLngSchema } from '../schemas/fields';
import { containsLink, readLinkPosition } from './map-link';
import { type Angle, getSignedDegrees, normalizeAngleSymbols, parseAngle } from './parse-angle';
import type { LatLng } from './point';

/** "none" means ordinary search text. `message` is shown to the user. */
export type ParsedCoordinates =
  { kind: 'point'; point: LatLng } | { kind: 'invalid'; message: string } | { kind: 'none' };

type AnglePair = [Angle, Angle];

const MAX_INPUT_LENGTH = 4000;
const MAX_PAIR_LENGTH = 100;

const MESSAGES = {
  latitudeRange: 'Latitude must be between −90 and 90. Put it before the longitude.',
  longitudeRange: 'Longitude must be between −180 and 180.',
  minutesRange: 'Minutes and seconds must be below 60.',
  ambiguousSplit: 'It’s unclear where the latitude ends. Write it like 38.7139, -9.1334.',
  ambiguousLetter: '“O” can mean east or west. Use E or W.',
  hemispheres: 'Use N or S for the latitude and E or W for the longitude.',
  signConflict: 'A minus sign means south or west, so it can’t go with N or E.',
  linkWithoutPosition: 'This link has no coordinates in it. Open it, then copy the coordinates from the map.',
};

/** A separator, or the empty position on either side of a hemisphere letter. */
const SPLIT_POSITIONS = / ?[,;/] ?| |(?=[NSEWO])|(?<=[NSEWO])/g;
const LATITUDE_LABEL = 'LAT(?:ITUDE)?[ :=]+';
const LONGITUDE_LABEL = '(?:LNG|LON|LONG|LONGITUDE)[ :=]+';
const LATITUDE_FIRST = new RegExp(`^${LATITUDE_LABEL}(.+?)[ ,;]+${LONGITUDE_LABEL}(.+)$`);
const LONGITUDE_FIRST = new RegExp(`^${LONGITUDE_LABEL}(.+?)[ ,;]+${LATITUDE_LABEL}(.+)$`);
/** Two integers that read as a name or an address: "24/7", "1,000", "10 W 42", "E1 6". */
const PLAIN_INTEGERS = /^(?:[NSEWO] ?\d+ \d+|\d+(?:[ ,/]| ?[NSEWO] ?)\d+|\d+ \d+ ?[NSEWO])$/;

function createInvalidResult(message: string): ParsedCoordinates {
  return { kind: 'invalid', message };
}

function validatePoint(point: LatLng): ParsedCoordinates {
  if (Math.abs(point.lat) > 90) return createInvalidResult(MESSAGES.latitudeRange);
  if (Math.abs(point.lng) > 180) return createInvalidResult(MESSAGES.longitudeRange);
  const { error } = latLngSchema.safeParse(point);
  return error ? createInvalidResult(error.issues[0].message) : { kind: 'point', point };
}

/** Lists every distinct reading of `text` as two angles. Commas and spaces occur both inside and between angles. */
function listAnglePairs(text: string): AnglePair[] {
  const pairs: AnglePair[] = [];
  for (const separator of text.matchAll(SPLIT_POSITIONS)) {
    const first = parseAngle(text.slice(0, separator.index));
    const second = parseAngle(text.slice(separator.index + separator[0].length));
    if (first && second) pairs.push([first, second]);
  }
  return uniqWith(pairs, isEqual);
}

function findPairError(pair: AnglePair): string | null {
  const hemispheres = pair.map((angle) => angle.hemisphere).join('');
  if (hemispheres.includes('O')) return MESSAGES.ambiguousLetter;
  if (!/^(?:[NS][EW]|[EW][NS])?$/.test(hemispheres)) return MESSAGES.hemispheres;
  if (pair.some((angle) => angle.isNegative && /[NE]/.test(angle.hemisphere))) return MESSAGES.signConflict;
  if (pair.some((angle) => angle.minutes >= 60 || angle.seconds >= 60)) return MESSAGES.minutesRange;
  return null;
}

function parseAnglePair(text: string): ParsedCoordinates {
  const pairText = text.replace(LATITUDE_FIRST, '$1;$2').replace(LONGITUDE_FIRST, '$2;$1');
  const pairs = PLAIN_INTEGERS.test(pairText) ? [] : listAnglePairs(pairText);
  if (pairs.length === 0) return { kind: 'none' };
  if (pairs.length > 1) return createInvalidResult(MESSAGES.ambiguousSplit);

  const errorMessage = findPairError(pairs[0]);
  if (errorMessage) return createInvalidResult(errorMessage);

  const [first, second] = pairs[0];
  const [latitude, longitude] = /[EW]/.test(first.hemisphere) ? [second, first] : [first, second];
  return validatePoint({ lat: getSignedDegrees(latitude), lng: getSignedDegrees(longitude) });
}

/** Reads a position from typed or pasted `text`: a pair of angles, a geo: URI or a map link. */
export function parseCoordinates(text: string): ParsedCoordinates {
  if (text.length > MAX_INPUT_LENGTH) return { kind: 'none' };
  if (containsLink(text)) {
    const point = readLinkPosition(text);
    return point ? validatePoint(point) : createInvalidResult(MESSAGES.linkWithoutPosition);
  }
  const normalizedText = normalizeAngleSymbols(text);
  return normalizedText.length > MAX_PAIR_LENGTH ? { kind: 'none' } : parseAnglePair(normalizedText);
}
