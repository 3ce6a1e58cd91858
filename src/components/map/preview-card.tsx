import { usePlace } from '@/hooks/use-place';
import { describeFailure } from '@/lib/failure-messages';
import { SHADOW, SIZE } from '@/tamagui.config';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { PlaceCard } from '../place/place-card';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';
import { SkeletonCard } from '../ui/skeleton';

const MAX_PHOTO_HEIGHT_FRACTION = 0.23;

function usePhotoHeight(): number {
  const { width, height } = useWindowDimensions();
  return Math.round(Math.min((Math.min(width, SIZE.card) * 9) / 16, height * MAX_PHOTO_HEIGHT_FRACTION));
}

/** The height of a card with a two-line title, known before it is drawn. */
export function usePreviewCardHeight(): number {
  return usePhotoHeight() + Math.round(SIZE.previewText * useWindowDimensions().fontScale);
}

function PreviewContent({ placeId }: { placeId: string }): ReactNode {
  const { value: place, error, retry } = usePlace(placeId, 'live');
  const photoHeight = usePhotoHeight();
  if (place) return <PlaceCard place={place} previewPhotoHeight={photoHeight} />;
  if (place === null) return <Notice message="No longer available" />;
  if (!error) return <SkeletonCard />;
  return (
    <Notice tone="warning" message={describeFailure(error)}>
      <Button isCompact variant="neutral" label="Retry" onPress={retry} />
    </Notice>
  );
}

export function PreviewCard({ placeId }: { placeId: string }): ReactNode {
  return (
    <View role="region" aria-label="Selected place" width="100%" maxW="$card" rounded="$lg" boxShadow={SHADOW.floating}>
      <PreviewContent placeId={placeId} />
    </View>
  );
}
