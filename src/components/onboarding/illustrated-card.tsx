import { SIZE } from '@/tamagui.config';
import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import { clamp } from 'lodash-es';
import type { ComponentType, ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Intro } from '../ui/intro';

interface IllustratedCardProps {
  Illustration: ComponentType;
  title: string;
  message: string;
}

/** The header, the text and the buttons. The illustration takes the rest, within these bounds. */
const RESERVED_HEIGHT = 410;
const ILLUSTRATION_HEIGHT = { min: 140, max: SIZE.card };

export function IllustratedCard({ Illustration, ...intro }: IllustratedCardProps): ReactNode {
  const { width, height, fontScale } = useWindowDimensions();
  return (
    <ScrollView tabIndex={0} style={{ width: Math.min(width, SIZE.content) }}>
      <YStack px="$lg" gap="$xl" width="100%" maxW="$card" self="center">
        <View
          aria-hidden
          height={clamp(height - RESERVED_HEIGHT * fontScale, ILLUSTRATION_HEIGHT.min, ILLUSTRATION_HEIGHT.max)}
          rounded="$xl"
          overflow="hidden"
        >
          <Illustration />
        </View>
        <Intro {...intro} />
      </YStack>
    </ScrollView>
  );
}
