import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { ImageLayer } from '../ui/image-layer';

export function Screenshot({ source }: { source: string }): ReactNode {
  return (
    <View role="img" aria-label="Screenshot" aspectRatio={4 / 3} bg="$surfaceMuted" rounded="$md" overflow="hidden">
      <ImageLayer source={source} contentFit="contain" />
    </View>
  );
}
