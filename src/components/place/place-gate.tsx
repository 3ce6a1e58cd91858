import { usePlace } from '@/hooks/use-place';
import { useBlockedIds } from '@/hooks/use-relations';
import type { Place } from '@domain/schemas/place';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { LoadingScreen } from '../root/loading-screen';
import { UnavailableScreen } from '../root/not-found-screen';

/** Loads the place named by the route's `id`, and shows the loading, error and unavailable states. */
export function PlaceGate({ children }: { children(place: Place): ReactNode }): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { value: place, error, retry } = usePlace(id, 'live');
  const blockedIds = useBlockedIds();
  if (place === undefined) return <LoadingScreen error={error} retry={retry} />;
  if (place === null) {
    return (
      <UnavailableScreen
        icon="map-pin-off"
        title="No longer available"
        message="This place has been taken off the map."
      />
    );
  }
  if (blockedIds.has(place.ownerId)) {
    return (
      <UnavailableScreen icon="ban" title="From someone you blocked" message="You can unblock people in Settings." />
    );
  }
  return children(place);
}
