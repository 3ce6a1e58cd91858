import { formatTown } from '@/lib/format';
import type { LatLng } from '@domain/geo/point';
import { MAX_WALK_STOPS } from '@domain/limits';
import type { Place } from '@domain/schemas/place';
import type { Walk } from '@domain/schemas/saved';
import { planWalk } from '@domain/walk';
import { XStack } from '@tamagui/stacks';
import { xor } from 'lodash-es';
import { type ReactNode, useState } from 'react';
import { useLocate } from '../map/use-locate';
import { PlacePhoto } from '../place/place-photo';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { List } from '../ui/list';
import { showMenu } from '../ui/menu';
import { Row, SectionTitle } from '../ui/row';
import { BottomBar } from '../ui/scroll-content';

interface WalkPlannerProps {
  places: Place[];
  initialStopIds: string[];
  onPlan(plan: Pick<Walk, 'start' | 'placeIds'>): void;
}

export const MIN_WALK_STOPS = 2;

export function WalkPlanner({ places, initialStopIds, onPlan }: WalkPlannerProps): ReactNode {
  const [stopIds, setStopIds] = useState(initialStopIds);
  const stops = places.filter((place) => stopIds.includes(place.id));
  const isFull = stops.length >= MAX_WALK_STOPS;

  function submitPlan(start: LatLng | null, orderedStops: Place[]): void {
    onPlan({ start, placeIds: orderedStops.map((stop) => stop.id) });
  }

  const { locate, isLocating } = useLocate((position) => submitPlan(position, planWalk(position, stops)));

  function planFromStop(first: Place): void {
    submitPlan(null, [
      first,
      ...planWalk(
        first,
        stops.filter((stop) => stop !== first),
      ),
    ]);
  }

  function showStartMenu(): void {
    showMenu({
      title: 'Where do you start?',
      actions: [
        { title: 'Where I am now', icon: 'locate-fixed', onSelect: locate },
        {
          title: 'Wherever makes it shortest',
          icon: 'sparkles',
          onSelect: () => submitPlan(null, planWalk(null, stops)),
        },
        ...stops.map((stop) => ({ title: stop.title, icon: 'map-pin' as const, onSelect: () => planFromStop(stop) })),
      ],
    });
  }

  const header = (
    <XStack items="center" justify="space-between" minH="$touch">
      <SectionTitle>{`${stops.length} of up to ${MAX_WALK_STOPS} stops`}</SectionTitle>
      {places.length <= MAX_WALK_STOPS && stops.length < places.length && (
        <Button
          isCompact
          variant="plain"
          px="$xs"
          label="Select all"
          onPress={() => setStopIds(places.map((place) => place.id))}
        />
      )}
    </XStack>
  );

  return (
    <>
      <List
        source={{ items: places }}
        header={header}
        renderItem={(place) => (
          <Card>
            <Row
              role="checkbox"
              leading={
                <PlacePhoto
                  source={place.cover.thumbnailUrl}
                  category={place.category}
                  width="$touch"
                  height="$touch"
                  rounded="$sm"
                />
              }
              title={place.title}
              description={formatTown(place)}
              isChecked={stopIds.includes(place.id)}
              disabled={isFull && !stopIds.includes(place.id)}
              onPress={() => setStopIds(xor(stopIds, [place.id]))}
            />
          </Card>
        )}
        empty={null}
        bottomInset={0}
      />
      <BottomBar>
        <Button
          label={stops.length < MIN_WALK_STOPS ? `Choose at least ${MIN_WALK_STOPS} stops` : 'Choose a start'}
          disabled={stops.length < MIN_WALK_STOPS}
          isBusy={isLocating}
          onPress={showStartMenu}
        />
      </BottomBar>
    </>
  );
}
