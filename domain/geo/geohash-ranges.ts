import { geohashQueryBounds } from 'geofire-common';
import { sortBy } from 'lodash-es';
import type { LatLng } from './point';

/** The geohashes from `start` (inclusive) to `end` (exclusive). */
export interface GeohashRange {
  start: string;
  end: string;
}

/** geofire-common measures on an ellipsoid and `getDistanceMeters` on a sphere; they differ by under 1%. */
const RADIUS_MARGIN = 1.01;

function subtractRange({ start, end }: GeohashRange, removed: GeohashRange): GeohashRange[] {
  if (removed.end <= start || removed.start >= end) return [{ start, end }];
  const remainders = [
    { start, end: removed.start },
    { start: removed.end, end },
  ];
  return remainders.filter((range) => range.start < range.end);
}

/** Each range costs one query, so ranges that touch are joined. */
export function joinAdjacentRanges(ranges: GeohashRange[]): GeohashRange[] {
  const joinedRanges: GeohashRange[] = [];
  for (const { start, end } of sortBy(ranges, 'start')) {
    const previous = joinedRanges.at(-1);
    if (previous?.end === start) previous.end = end;
    else joinedRanges.push({ start, end });
  }
  return joinedRanges;
}

/** Lists disjoint ranges that, together with `excludedRanges`, cover the circle around `center`. */
export function listGeohashRanges(
  center: LatLng,
  radiusMeters: number,
  excludedRanges: GeohashRange[] = [],
): GeohashRange[] {
  const ranges: GeohashRange[] = [];
  for (const [start, end] of geohashQueryBounds([center.lat, center.lng], radiusMeters * RADIUS_MARGIN)) {
    let remainders = [{ start, end }];
    for (const covered of [...excludedRanges, ...ranges]) {
      remainders = remainders.flatMap((range) => subtractRange(range, covered));
    }
    ranges.push(...remainders);
  }
  return ranges;
}
