import { useDistanceLabel } from '@/hooks/use-distance';
import { useOwnRecord } from '@/hooks/use-records';
import { useScope } from '@/hooks/use-scope';
import { formatCount, formatTown } from '@/lib/format';
import { describeVisitSummary, FOLLOWED_LABEL } from '@/lib/labels';
import { openPlace } from '@/lib/navigation';
import type { LatLng } from '@domain/geo/point';
import type { Place } from '@domain/schemas/place';
import { YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { Card } from '../ui/card';
import { Pressable } from '../ui/pressable';
import { Text } from '../ui/text';
import { CategoryLabel } from './category-label';
import { PhotoBadge } from './photo-badge';
import { PlacePhoto } from './place-photo';
import { SaveButton } from './save-button';

interface PlaceRowProps {
  place: Place;
  /** The distance is measured from here. Defaults to the device. */
  origin?: LatLng;
  collectionId?: string;
  /** Replaces opening the place. */
  onPress?(): void;
}

/** For a place further away, its town says more than its distance. */
const MAX_SHOWN_DISTANCE_METERS = 25_000;

/** Returns the one fact that matters most about `place`. */
function describeHighlight(place: Place, isFollowed: boolean): string {
  const { visitSummary, saveCount } = place;
  if (isFollowed && visitSummary?.verdict !== 'gone') return FOLLOWED_LABEL;
  if (visitSummary) return describeVisitSummary(visitSummary);
  return saveCount > 0 ? formatCount(saveCount, 'save') : place.story;
}

export function PlaceRow({ place, origin, collectionId, onPress }: PlaceRowProps): ReactNode {
  const { follows, visits } = useScope();
  const isFollowed = useOwnRecord(follows, place.ownerId) !== undefined;
  const isVisited = useOwnRecord(visits, place.id) !== undefined;
  const distance = useDistanceLabel(place, { origin, maxMeters: MAX_SHOWN_DISTANCE_METERS });
  return (
    <Card testID="place-row" flexDirection="row" items="center">
      <Pressable flex={1} flexDirection="row" minH="$placeRow" onPress={onPress ?? (() => openPlace(place.id))}>
        <PlacePhoto source={place.cover.thumbnailUrl} category={place.category} width="$rowPhoto">
          {isVisited && <PhotoBadge label="✓ Visited" l="$xs" b="$xs" />}
        </PlacePhoto>
        <YStack flex={1} justify="center" gap="$xxs" pl="$md" py="$sm">
          <Text variant="cardTitle" numberOfLines={2}>
            {place.title}
          </Text>
          <CategoryLabel category={place.category} details={distance ?? formatTown(place)} isSingleLine={!distance} />
          <Text variant="caption" numberOfLines={1}>
            {describeHighlight(place, isFollowed)}
          </Text>
        </YStack>
      </Pressable>
      <SaveButton place={place} collectionId={collectionId} />
    </Card>
  );
}
