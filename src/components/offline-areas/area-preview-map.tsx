import { useCellItems } from '@/hooks/use-cell-items';
import type { MapViewport } from '@/hooks/use-map-viewport';
import { useBlockedIds } from '@/hooks/use-relations';
import { useScope } from '@/hooks/use-scope';
import { openPlace } from '@/lib/navigation';
import { createCellSubscriptions } from '@/store/account/cell-subscriptions';
import { EMPTY_FILTER } from '@domain/map/filter';
import { type ReactNode, useState } from 'react';
import { MapCanvas } from '../map/map-canvas';
import { usePlaceMarkers } from '../map/use-place-markers';

/** Shows the places that a download of the view would keep. */
export function AreaPreviewMap({ viewport }: { viewport: MapViewport }): ReactNode {
  const scope = useScope();
  const blockedIds = useBlockedIds();
  const [cellSubscriptions] = useState(() => createCellSubscriptions(scope, scope.caches));
  const { items } = useCellItems(cellSubscriptions, viewport.bounds, EMPTY_FILTER);
  const markers = usePlaceMarkers({
    viewport,
    items: items.filter(({ pin }) => !pin || !blockedIds.has(pin.ownerId)),
    standalonePins: [],
    selectedId: null,
    onSelectPin: (pin) => openPlace(pin.id),
    onOpenSpot: viewport.zoomInto,
  });
  return <MapCanvas viewport={viewport} markers={markers} />;
}
