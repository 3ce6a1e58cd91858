import { styled, View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import { range } from 'lodash-es';
import type { ReactNode } from 'react';
import { Card } from './card';

const LINE_HEIGHT = 12;

export const SkeletonBlock = styled(View, { bg: '$surfaceMuted', rounded: '$sm', minH: LINE_HEIGHT });

export function SkeletonRows({ rowCount = 4 }: { rowCount?: number }): ReactNode {
  return (
    <YStack role="progressbar" aria-label="Loading" gap="$sm">
      {range(rowCount).map((index) => (
        <Card key={index} flexDirection="row" height="$placeRow">
          <SkeletonBlock width="$rowPhoto" rounded={0} />
          <YStack flex={1} p="$md" gap="$sm" justify="center">
            <SkeletonBlock width="70%" />
            <SkeletonBlock width="45%" />
          </YStack>
        </Card>
      ))}
    </YStack>
  );
}

export function SkeletonCard(): ReactNode {
  return (
    <Card role="progressbar" aria-label="Loading">
      <SkeletonBlock aspectRatio={16 / 9} rounded={0} />
      <YStack p="$lg" gap="$md">
        <SkeletonBlock width="60%" />
        <SkeletonBlock width="40%" />
        <SkeletonBlock width="90%" />
      </YStack>
    </Card>
  );
}
