import { View, type ViewProps } from '@tamagui/core';
import type { ReactNode } from 'react';
import { Text } from '../ui/text';

/** A short label over a photo. */
export function PhotoBadge({ label, ...props }: ViewProps & { label: string }): ReactNode {
  return (
    <View position="absolute" bg="$scrim" rounded="$pill" px="$sm" py="$xxs" pointerEvents="none" {...props}>
      <Text variant="caption" color="$white" fontWeight="600">
        {label}
      </Text>
    </View>
  );
}
