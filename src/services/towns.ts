import type { LatLng } from '@domain/geo/point';
import type { PlaceContent } from '@domain/schemas/place';
import { createTownIndex, type TownIndex } from '@domain/towns/town-index';
import { once } from 'lodash-es';

/* eslint-disable @typescript-eslint/no-require-imports -- An inline require keeps these large files out of start-up. */

export const getTownIndex = once((): TownIndex => createTownIndex(require('@assets/towns.json')));

export function describePosition(position: LatLng): Pick<PlaceContent, 'city' | 'isNearCity' | 'area' | 'country'> {
  const { findCountryCode }: typeof import('@domain/towns/country') = require('@domain/towns/country');
  return { ...getTownIndex().findLocality(position), country: findCountryCode(position) };
}
