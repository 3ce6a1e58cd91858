import { minBy, sumBy } from 'lodash-es';
import Supercluster from 'supercluster';
import { type Bounds, mergeBounds, splitAtAntimeridian } from '../geo/bounds';
import type { MapItem } from './map-items';

export const MAX_MARKERS = 150;

/** In points on screen. */
const CLUSTER_RADIUS = 46;
const RADIUS_GROWTH = 1.3;

function intersectsBounds({ bounds }: MapItem, view: Bounds): boolean {
  return splitAtAntimeridian(view).some(
    (box) =>
      bounds.west <= box.east && bounds.east >= box.west && bounds.south <= box.north && bounds.north >= box.south,
  );
}

function mergeItems(items: MapItem[]): MapItem {
  const count = sumBy(items, 'count');
  return {
    id: `cluster-${minBy(items, 'id')?.id}`,
    lat: sumBy(items, (item) => item.lat * item.count) / count,
    lng: sumBy(items, (item) => item.lng * item.count) / count,
    count,
    bounds: mergeBounds(items.map((item) => item.bounds)),
    pin: null,
  };
}

function clusterWithRadius(items: MapItem[], zoom: number, radius: number): MapItem[] {
  // Supercluster works at integer zooms; a scaled `extent` gives the fractional part.
  const level = Math.max(0, Math.floor(zoom));
  const index = new Supercluster<MapItem>({
    minZoom: level,
    maxZoom: level,
    radius,
    extent: 256 * 2 ** (zoom - level),
  });
  index.load(
    items.map((item) => ({
      type: 'Feature',
      properties: item,
      geometry: { type: 'Point', coordinates: [item.lng, item.lat] },
    })),
  );
  return index.getClusters([-180, -90, 180, 90], level).map(({ properties }) => {
    if (!('cluster_id' in properties)) return properties;
    return mergeItems(index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties));
  });
}

/** Returns at most `MAX_MARKERS` markers for the `items` in `view`, merging those that would overlap at `zoom`. */
export function clusterMapItems(items: MapItem[], view: Bounds, zoom: number): MapItem[] {
  const visibleItems = items.filter((item) => intersectsBounds(item, view));
  for (let radius = CLUSTER_RADIUS; ; radius *= RADIUS_GROWTH) {
    const markers = clusterWithRadius(visibleItems, zoom, radius);
    if (markers.length <= MAX_MARKERS) return markers;
  }
}
