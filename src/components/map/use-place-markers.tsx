import type { MapViewport } from '@/hooks/use-map-viewport';
import { formatCount } from '@/lib/format';
import { CATEGORY_LABELS } from '@/lib/labels';
import type { MapMarker } from '@/services/contracts/map-view';
import { type Bounds, containsPoint } from '@domain/geo/bounds';
import { clusterMapItems } from '@domain/map/clustering';
import { isSingleSpot, type MapItem, subtractPins } from '@domain/map/map-items';
import type { Pin } from '@domain/map/pin';
import { uniqBy } from 'lodash-es';
import { ClusterMarker, DotMarker, PhotoMarker } from './marker-views';

interface PlaceMarkerOptions {
  viewport: MapViewport;
  items: MapItem[];
  /** Places of `items` that are drawn on top and never merged into a cluster. */
  standalonePins: Pin[];
  selectedId: string | null;
  onSelectPin(pin: Pin): void;
  /** Called for a cluster that zooming cannot split. */
  onOpenSpot(bounds: Bounds): void;
}

const MIN_PHOTO_ZOOM = 15;
const Z_INDEX = { pin: 1, cluster: 2, standalone: 3, selected: 4 };

export function usePlaceMarkers(options: PlaceMarkerOptions): MapMarker[] {
  const { viewport, items, standalonePins, selectedId, onSelectPin, onOpenSpot } = options;
  const { bounds, camera } = viewport;

  function createPinMarker(pin: Pin, zIndex: number): MapMarker {
    const isSelected = pin.id === selectedId;
    const showsPhoto = isSelected || camera.zoom >= MIN_PHOTO_ZOOM;
    return {
      key: [pin.id, pin.category, isSelected, showsPhoto && pin.thumbnailUrl].join(),
      lat: pin.lat,
      lng: pin.lng,
      accessibilityLabel: `${pin.title}, ${CATEGORY_LABELS[pin.category]}`,
      zIndex: isSelected ? Z_INDEX.selected : zIndex,
      renderContent: (requestRedraw) =>
        showsPhoto ? (
          <PhotoMarker pin={pin} isSelected={isSelected} onDisplay={requestRedraw} />
        ) : (
          <DotMarker pin={pin} />
        ),
      onPress: () => onSelectPin(pin),
    };
  }

  function createClusterMarker(cluster: MapItem): MapMarker {
    return {
      key: [cluster.id, cluster.count].join(),
      lat: cluster.lat,
      lng: cluster.lng,
      accessibilityLabel: formatCount(cluster.count, 'place'),
      zIndex: Z_INDEX.cluster,
      renderContent: () => <ClusterMarker count={cluster.count} />,
      onPress: () => (isSingleSpot(cluster.bounds) ? onOpenSpot(cluster.bounds) : viewport.zoomInto(cluster.bounds)),
    };
  }

  const visibleStandalonePins = uniqBy(standalonePins, 'id').filter((pin) => containsPoint(bounds, pin));
  return [
    ...clusterMapItems(subtractPins(items, visibleStandalonePins), bounds, camera.zoom).map((item) =>
      item.pin ? createPinMarker(item.pin, Z_INDEX.pin) : createClusterMarker(item),
    ),
    ...visibleStandalonePins.map((pin) => createPinMarker(pin, Z_INDEX.standalone)),
  ];
}
