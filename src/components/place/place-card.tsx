import { useDistanceLabel } from '@/hooks/use-distance';
import { useOwnRecord } from '@/hooks/use-records';
import { useScope } from '@/hooks/use-scope';
import { formatCount, formatTown, joinDetails } from '@/lib/format';
import { FOLLOWED_LABEL } from '@/lib/labels';
import { openPlace } from '@/lib/navigation';
import { showFailure } from '@/lib/toast';
import { openDirections } from '@/services/device/hand-off';
import { SIZE, SPACE } from '@/tamagui.config';
import type { Place } from '@domain/schemas/place';
import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { Card } from '../ui/card';
import { IconButton } from '../ui/icon-button';
import { Pressable } from '../ui/pressable';
import { Text } from '../ui/text';
import { CategoryLabel } from './category-label';
import { PhotoBadge } from './photo-badge';
import { PlacePhoto } from './place-photo';
import { SaveButton } from './save-button';

interface PlaceCardProps {
  place: Place;
  /** Makes this the map's preview card, which loads the full photo at this height. Cards in a list are 16:9. */
  previewPhotoHeight?: number;
  /** Names the contributor above the photo, in place of the "followed" badge. */
  header?: ReactNode;
}

export function PlaceCard({ place, previewPhotoHeight, header }: PlaceCardProps): ReactNode {
  const isFollowed = useOwnRecord(useScope().follows, place.ownerId) !== undefined;
  const distance = useDistanceLabel(place);
  const details = joinDetails([
    formatTown(place),
    distance,
    place.saveCount > 0 && formatCount(place.saveCount, 'save'),
  ]);
  return (
    <Card testID="place-card">
      {header}
      <View>
        <Pressable onPress={() => openPlace(place.id)}>
          <PlacePhoto
            source={place.cover.thumbnailUrl}
            category={place.category}
            fullSource={previewPhotoHeight ? place.cover.url : undefined}
            height={previewPhotoHeight}
            aspectRatio={previewPhotoHeight ? undefined : 16 / 9}
          >
            {isFollowed && !header && <PhotoBadge label={FOLLOWED_LABEL} l="$sm" b="$sm" />}
          </PlacePhoto>
          <YStack p="$md" pr={SIZE.touch + SPACE.xl} gap="$xxs">
            <Text variant="cardTitle" numberOfLines={2}>
              {place.title}
            </Text>
            <CategoryLabel category={place.category} details={details} isSingleLine />
            <Text variant="caption" numberOfLines={previewPhotoHeight ? 1 : 2}>
              {place.story}
            </Text>
          </YStack>
        </Pressable>
        <View position="absolute" t="$sm" r="$sm">
          <SaveButton isFloating place={place} />
        </View>
        <IconButton
          icon="navigation"
          iconColor="onAccent"
          label={`Directions to ${place.title}`}
          position="absolute"
          b="$lg"
          r="$md"
          bg="$accent"
          onPress={() => openDirections(place).catch(showFailure)}
        />
      </View>
    </Card>
  );
}
