import type { LatLng } from '@domain/geo/point';
import type { Place } from '@domain/schemas/place';
import { truncateCodePoints } from '@domain/text/normalize';
import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';
import { compact } from 'lodash-es';

dayjs.extend(relativeTime);

export type UnitSystem = 'metric' | 'imperial';

const METERS_PER_MILE = 1609.344;
const METERS_PER_FOOT = 0.3048;
/** Regions that signpost distances in miles. */
const IMPERIAL_REGIONS = ['US', 'GB', 'LR', 'MM'];
const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08FF]/;
const COMPASS_POINTS = ['north', 'north-east', 'east', 'south-east', 'south', 'south-west', 'west', 'north-west'];

const numberFormat = new Intl.NumberFormat('en', { maximumFractionDigits: 1 });

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

export function formatCount(count: number, singular: string): string {
  return `${formatNumber(count)} ${singular}${count === 1 ? '' : 's'}`;
}

export function getUnitSystem(regionCode: string | null): UnitSystem {
  return IMPERIAL_REGIONS.includes(regionCode ?? '') ? 'imperial' : 'metric';
}

function formatLongDistance(value: number, unit: string): string {
  return `${formatNumber(value < 10 ? value : Math.round(value))} ${unit}`;
}

export function formatDistance(meters: number, units: UnitSystem): string {
  const shortValue = Math.round((units === 'metric' ? meters : meters / METERS_PER_FOOT) / 10) * 10;
  if (shortValue < 1000) return `${shortValue} ${units === 'metric' ? 'm' : 'ft'}`;
  return units === 'metric'
    ? formatLongDistance(meters / 1000, 'km')
    : formatLongDistance(meters / METERS_PER_MILE, 'mi');
}

export function formatBearing(degrees: number): string {
  return COMPASS_POINTS[Math.round(degrees / 45) % COMPASS_POINTS.length];
}

export function formatCoordinates({ lat, lng }: LatLng): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

export function formatBytes(byteCount: number): string {
  return byteCount < 1e6 ? `${Math.ceil(byteCount / 1e3)} KB` : `${formatNumber(byteCount / 1e6)} MB`;
}

export function formatTimeAgo(timeMs: number): string {
  // A server time can be ahead of the device's clock.
  return dayjs(Math.min(timeMs, Date.now())).fromNow();
}

export function formatDayAndTime(timeMs: number): string {
  return dayjs(timeMs).format('dddd [at] HH:mm');
}

/** `month` is "YYYY-MM". The year is left out for the current one. */
export function formatMonth(month: string): string {
  const date = dayjs(`${month}-15`);
  return date.format(date.isSame(dayjs(), 'year') ? 'MMMM' : 'MMMM YYYY');
}

export function formatTown({ city, isNearCity }: Pick<Place, 'city' | 'isNearCity'>): string {
  return isNearCity && city ? `near ${city}` : city;
}

/** Wraps right-to-left `text` in Unicode isolates, so that it does not reorder the text around it. */
function isolateDirection(text: string): string {
  return RIGHT_TO_LEFT_CHARACTER.test(text) ? `\u2068${text}\u2069` : text;
}

export function joinDetails(details: (string | false | null | undefined)[]): string {
  return compact(details).map(isolateDirection).join(' · ');
}

export function formatInitials(name: string): string {
  const words = name.split(' ').slice(0, 2);
  return words
    .map((word) => truncateCodePoints(word, 1))
    .join('')
    .toUpperCase();
}
