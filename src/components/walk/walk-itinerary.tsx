import { useUnitSystem } from '@/hooks/use-distance';
import { formatCount, formatDistance } from '@/lib/format';
import { showFailure } from '@/lib/toast';
import { openDirections } from '@/services/device/hand-off';
import { getDistanceMeters } from '@domain/geo/point';
import { moveItem } from '@domain/ordering';
import type { Place } from '@domain/schemas/place';
import type { Walk } from '@domain/schemas/saved';
import { XStack, YStack } from '@tamagui/stacks';
import { sum, xor } from 'lodash-es';
import { type ReactNode, useState } from 'react';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { IconButton } from '../ui/icon-button';
import { List } from '../ui/list';
import { ReorderList } from '../ui/reorder-list';
import { Row } from '../ui/row';
import { Heading, Text } from '../ui/text';

interface WalkItineraryProps {
  walk: Walk;
  stops: Place[];
  onChange(walk: Walk): void;
}

export function WalkItinerary({ walk, stops, onChange }: WalkItineraryProps): ReactNode {
  const units = useUnitSystem();
  const [isReordering, setIsReordering] = useState(false);
  const legMeters = stops.map((stop, index) => getDistanceMeters(stops[index - 1] ?? walk.start ?? stop, stop));

  function describeLeg(index: number): string {
    if (index === 0 && !walk.start) return 'Start here';
    return `About ${formatDistance(legMeters[index], units)} in a straight line`;
  }

  function moveStop(fromIndex: number, toIndex: number): void {
    onChange({ ...walk, placeIds: moveItem(stops, fromIndex, toIndex).map((stop) => stop.id) });
  }

  return (
    <YStack flex={1} bg="$background" borderTopLeftRadius="$xl" borderTopRightRadius="$xl">
      <XStack items="center" pl="$lg" pt="$md" pb="$xs">
        <YStack flex={1}>
          <Heading>
            {formatCount(stops.length, 'stop')} · {formatDistance(sum(legMeters), units)}
          </Heading>
          <Text variant="caption">Straight-line estimate. Streets are longer.</Text>
        </YStack>
        <Button
          isCompact
          variant="plain"
          label={isReordering ? 'Done' : 'Reorder'}
          onPress={() => setIsReordering(!isReordering)}
        />
      </XStack>
      {isReordering ? (
        <ReorderList items={stops} getLabel={(stop) => stop.title} onMove={moveStop} />
      ) : (
        <List
          source={{ items: stops }}
          renderItem={(stop, index) => (
            <Card>
              <Row
                role="checkbox"
                title={`${index + 1}. ${stop.title}`}
                description={describeLeg(index)}
                isChecked={walk.completedPlaceIds.includes(stop.id)}
                onPress={() => onChange({ ...walk, completedPlaceIds: xor(walk.completedPlaceIds, [stop.id]) })}
                trailing={
                  <IconButton
                    icon="navigation"
                    iconColor="accent"
                    label={`Directions to ${stop.title}`}
                    onPress={() => openDirections(stop).catch(showFailure)}
                  />
                }
              />
            </Card>
          )}
          empty={null}
        />
      )}
    </YStack>
  );
}
