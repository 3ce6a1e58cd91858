import { SIZE } from '@/tamagui.config';
import type { ComponentType, ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { View, YStack } from 'tamagui';
import { Intro } from '../ui/intro';

interface IllustratedCardProps {
  Illustration: ComponentType;
  title: string;
  message: string;
}

const ILLUSTRATION_HEIGHT_FRACTION = 0.44;

export function IllustratedCard({ Illustration, ...intro }: IllustratedCardProps): ReactNode {
  const { width, height } = useWindowDimensions();
  return (
    <ScrollView tabIndex={0} style={{ width: Math.min(width, SIZE.content) }}>
      <YStack px="$lg" gap="$xl" width="100%" maxW="$card" self="center">
        <View aria-hidden height={height * ILLUSTRATION_HEIGHT_FRACTION} rounded="$xl" overflow="hidden">
          <Illustration />
        </View>
        <Intro {...intro} />
      </YStack>
    </ScrollView>
  );
}
