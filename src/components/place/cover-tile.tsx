import type { Place } from '@domain/schemas/place';
import { YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { Card } from '../ui/card';
import { Pressable } from '../ui/pressable';
import { Text } from '../ui/text';
import { PhotoBadge } from './photo-badge';
import { PlacePhoto } from './place-photo';

interface CoverTileProps {
  /** The place whose cover is shown. */
  place: Place | null | undefined;
  title: string;
  caption: string;
  badge?: string;
  onPress(): void;
}

/** A cell of the collection and profile grids. */
export function CoverTile({ place, title, caption, badge, onPress }: CoverTileProps): ReactNode {
  return (
    <Card grow={1}>
      <Pressable grow={1} onPress={onPress}>
        <PlacePhoto source={place?.cover.thumbnailUrl} category={place?.category} aspectRatio={1.05}>
          {badge && <PhotoBadge label={badge} l="$sm" b="$sm" />}
        </PlacePhoto>
        <YStack px="$md" py="$sm">
          <Text variant="cardTitle" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {caption}
          </Text>
        </YStack>
      </Pressable>
    </Card>
  );
}
