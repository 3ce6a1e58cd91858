import { usePlace } from '@/hooks/use-place';
import { describeFailure } from '@/lib/failure-messages';
import { SHADOW } from '@/tamagui.config';
import type { ReactNode } from 'react';
import { View } from 'tamagui';
import { PlaceCard } from '../place/place-card';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';
import { SkeletonCard } from '../ui/skeleton';

function PreviewContent({ placeId }: { placeId: string }): ReactNode {
  const { value: place, error, retry } = usePlace(placeId, 'live');
  if (place) return <PlaceCard place={place} storyLineCount={1} />;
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
