import { useScope } from '@/hooks/use-scope';
import { goBack } from '@/lib/navigation';
import { createPlaceMessage } from '@/lib/share-messages';
import { showFailure } from '@/lib/toast';
import { SIZE, SPACE } from '@/tamagui.config';
import type { Place } from '@domain/schemas/place';
import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../ui/icon-button';
import { Text } from '../ui/text';
import { PlaceMenuButton } from './place-menu-button';

export function usePlaceHeaderHeight(): number {
  return useSafeAreaInsets().top + SIZE.touch + 2 * SPACE.md;
}

/** Buttons that float over the photo. `isOpaque` gives them a bar, for when text scrolls under them. */
export function PlaceHeader({ place, isOpaque }: { place: Place; isOpaque: boolean }): ReactNode {
  const { systemUi, settings } = useScope().services;
  const insets = useSafeAreaInsets();
  const sharePlace = (): Promise<void> =>
    systemUi.shareText(createPlaceMessage(place, settings.linkOrigin)).catch(showFailure);

  return (
    <View
      position="absolute"
      t={0}
      l={0}
      r={0}
      bg={isOpaque ? '$background' : 'transparent'}
      pointerEvents={isOpaque ? 'auto' : 'box-none'}
    >
      <View height={insets.top} bg={isOpaque ? 'transparent' : '$frost'} />
      <XStack items="center" p="$md" gap="$sm" pointerEvents="box-none">
        <IconButton isFloating icon="chevron-left" label="Back" mr="auto" onPress={goBack} />
        {isOpaque && (
          <Text aria-hidden variant="cardTitle" flex={1} numberOfLines={1}>
            {place.title}
          </Text>
        )}
        <IconButton isFloating icon="share" label="Share" onPress={sharePlace} />
        <PlaceMenuButton place={place} />
      </XStack>
    </View>
  );
}
