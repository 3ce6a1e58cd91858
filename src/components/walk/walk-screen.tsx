import { useCollectionPlaces } from '@/hooks/use-collection-places';
import { useRecord } from '@/hooks/use-records';
import { useScope } from '@/hooks/use-scope';
import type { Collection } from '@domain/schemas/saved';
import { intersection, keyBy } from 'lodash-es';
import { type ReactNode, useState } from 'react';
import { UnavailableScreen } from '../root/not-found-screen';
import { IconButton } from '../ui/icon-button';
import { Screen } from '../ui/screen';
import { WalkItinerary } from './walk-itinerary';
import { WalkMap } from './walk-map';
import { MIN_WALK_STOPS, WalkPlanner } from './walk-planner';

export function WalkScreen({ collection }: { collection: Collection }): ReactNode {
  const { walks } = useScope();
  const walk = useRecord(walks, collection.id);
  const places = useCollectionPlaces(collection.id);
  const [isChangingStops, setIsChangingStops] = useState(false);
  const placesById = keyBy(places, 'id');
  const stops = walk?.placeIds.flatMap((placeId) => placesById[placeId] ?? []) ?? [];

  if (places.length < MIN_WALK_STOPS) {
    return (
      <UnavailableScreen
        icon="footprints"
        title="A walk needs two places"
        message={`Save another place to “${collection.name}” first.`}
      />
    );
  }
  if (!walk || stops.length < MIN_WALK_STOPS || isChangingStops) {
    return (
      <Screen title="Plan a walk" onBack={isChangingStops ? () => setIsChangingStops(false) : undefined}>
        <WalkPlanner
          places={places}
          initialStopIds={stops.map((stop) => stop.id)}
          onPlan={(plan) => {
            walks.set(collection.id, {
              ...plan,
              completedPlaceIds: intersection(walk?.completedPlaceIds, plan.placeIds),
            });
            setIsChangingStops(false);
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Your walk"
      actions={<IconButton icon="pencil" label="Change stops" onPress={() => setIsChangingStops(true)} />}
    >
      <WalkMap walk={walk} stops={stops} />
      <WalkItinerary walk={walk} stops={stops} onChange={(next) => walks.set(collection.id, next)} />
    </Screen>
  );
}
