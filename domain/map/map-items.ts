import { sumBy } from 'lodash-es';
import { type Bounds, containsPoint, getPointBounds } from '../geo/bounds';
import { unprojectPoint } from '../geo/mercator';
import { getDistanceMeters, type LatLng } from '../geo/point';
import { type Bucket, type Buckets, FACETS, getWeightedCenter, listWeightedPoints } from './bucket';
import { matchesCategory, matchesFilter, type PlaceFilter } from './filter';
import type { Pin } from './pin';

/** One marker: a place when `pin` is set, otherwise a cluster of `count` places inside `bounds`. */
export interface MapItem extends LatLng {
  id: string;
  count: number;
  bounds: Bounds;
  pin: Pin | null;
}

/** Just over the diagonal of a leaf bucket, which no zoom level splits. */
const SPOT_DIAMETER_METERS = 55;

export function createPinItem(pin: Pin): MapItem {
  return { id: pin.id, lat: pin.lat, lng: pin.lng, count: 1, bounds: getPointBounds(pin), pin };
}

function listBucketItems(quadkey: string, bucket: Bucket, filter: PlaceFilter): MapItem[] {
  if (bucket.kind === 'pins') return bucket.pins.filter((pin) => matchesFilter(pin, filter)).map(createPinItem);
  const points = listWeightedPoints(quadkey, bucket).filter(({ facetIndex }) => {
    const { category, mood } = FACETS[facetIndex];
    return mood === filter.mood && matchesCategory(category, filter);
  });
  if (points.length === 0) return [];
  const center = unprojectPoint(getWeightedCenter(points));
  return [{ ...center, id: quadkey, count: sumBy(points, 'count'), bounds: bucket.bounds, pin: null }];
}

/** The id of each returned cluster is the quadkey of its bucket. */
export function listMapItems(buckets: Buckets, filter: PlaceFilter): MapItem[] {
  return Object.entries(buckets).flatMap(([quadkey, bucket]) => listBucketItems(quadkey, bucket, filter));
}

/** Returns the item of `pin` itself or, when it has none, the cluster that counts it. */
function findItemOfPin(items: MapItem[], pin: Pin): MapItem | undefined {
  return items.find(({ id }) => id === pin.id) ?? items.find((item) => !item.pin && containsPoint(item.bounds, pin));
}

/** Takes `pins` out of `items`, also out of the counts of their buckets. */
export function subtractPins(items: MapItem[], pins: Pin[]): MapItem[] {
  const itemsOfPins = pins.map((pin) => findItemOfPin(items, pin));
  return items
    .map((item) => ({ ...item, count: item.count - itemsOfPins.filter((other) => other === item).length }))
    .filter((item) => item.count > 0);
}

/** True when the places in `bounds` are too close together to separate by zooming. */
export function isSingleSpot({ west, south, east, north }: Bounds): boolean {
  return getDistanceMeters({ lat: south, lng: west }, { lat: north, lng: east }) <= SPOT_DIAMETER_METERS;
}
