import { useScope } from '@/hooks/use-scope';
import { formatCoordinates } from '@/lib/format';
import { openTab } from '@/lib/navigation';
import { EMPTY_MAP_FILTER, selectOnMap } from '@/store/account/map-selection';
import { ZOOM_LEVELS } from '@domain/geo/camera';
import { pickLatLng } from '@domain/geo/point';
import type { Place } from '@domain/schemas/place';
import type { ReactNode } from 'react';
import { Row, RowGroup } from '../ui/row';

export function LocationSection({ place }: { place: Place }): ReactNode {
  const { mapSelection } = useScope();

  function showOnMap(): void {
    selectOnMap(mapSelection, place);
    openTab('/');
  }

  function listNearbyPlaces(): void {
    const center = pickLatLng(place);
    mapSelection.setState({
      filter: EMPTY_MAP_FILTER,
      placeId: null,
      list: { kind: 'area', center },
      requestedCamera: { ...center, zoom: ZOOM_LEVELS.neighbourhood },
    });
    openTab('/');
  }

  return (
    <RowGroup>
      <Row role="link" icon="map" title="Show on the map" description={formatCoordinates(place)} onPress={showOnMap} />
      <Row
        role="link"
        icon="footprints"
        title="What else is nearby"
        description="Nearest to this place first"
        onPress={listNearbyPlaces}
      />
    </RowGroup>
  );
}
