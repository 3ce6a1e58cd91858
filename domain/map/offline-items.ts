import { partition, uniqBy } from 'lodash-es';
import { getQuadkey } from '../geo/tiles';
import type { MapItem } from './map-items';

/**
 * Combines the items of cached cells with `localItems`, the pins of places stored on the device.
 * A cached cluster is kept only where it counts more places than the device has pins for.
 */
export function mergeOfflineItems(cellItems: MapItem[], localItems: MapItem[]): MapItem[] {
  const [cellPins, clusters] = partition(cellItems, (item) => item.pin !== null);
  let pins = uniqBy([...localItems, ...cellPins], 'id');
  const keptClusters: MapItem[] = [];
  const level = clusters[0]?.id.length ?? 0;
  const quadkeys = new Map(pins.map((pin) => [pin.id, getQuadkey(pin, level)]));
  for (const cluster of clusters) {
    const [inside, outside] = partition(pins, (pin) => quadkeys.get(pin.id) === cluster.id);
    if (cluster.count > inside.length) {
      keptClusters.push(cluster);
      pins = outside;
    }
  }
  return [...pins, ...keptClusters];
}
