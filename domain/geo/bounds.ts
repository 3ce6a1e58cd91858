import type { LatLng } from './point';

/** Longitudes are in [-180, 180]. `west > east` means that the box crosses the antimeridian. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export function getPointBounds({ lat, lng }: LatLng): Bounds {
  return { west: lng, south: lat, east: lng, north: lat };
}

/** Returns the union of boxes, none of which may cross the antimeridian. */
export function mergeBounds(boxes: Bounds[]): Bounds {
  return boxes.reduce((union, box) => ({
    west: Math.min(union.west, box.west),
    south: Math.min(union.south, box.south),
    east: Math.max(union.east, box.east),
    north: Math.max(union.north, box.north),
  }));
}

/** Returns the narrowest box around a non-empty list of `points`, crossing the antimeridian when that is narrower. */
export function getEnclosingBounds(points: LatLng[]): Bounds {
  const bounds = mergeBounds(points.map(getPointBounds));
  const longitudes = points.map((point) => point.lng).sort((left, right) => left - right);
  let widestGap = 360 - getLongitudeSpan(bounds);
  for (let index = 1; index < longitudes.length; index++) {
    const gap = longitudes[index] - longitudes[index - 1];
    if (gap > widestGap) {
      widestGap = gap;
      bounds.west = longitudes[index];
      bounds.east = longitudes[index - 1];
    }
  }
  return bounds;
}

export function getLongitudeSpan({ west, east }: Bounds): number {
  return west <= east ? east - west : east - west + 360;
}

/** Returns one box, or two when `bounds` crosses the antimeridian. */
export function splitAtAntimeridian(bounds: Bounds): Bounds[] {
  if (bounds.west <= bounds.east) return [bounds];
  return [
    { ...bounds, east: 180 },
    { ...bounds, west: -180 },
  ];
}

export function containsPoint({ west, south, east, north }: Bounds, { lat, lng }: LatLng): boolean {
  if (lat < south || lat > north) return false;
  return west <= east ? lng >= west && lng <= east : lng >= west || lng <= east;
}
