import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Frost } from '../ui/frost';
import { Icon } from '../ui/icon';
import { Pressable } from '../ui/pressable';
import { Text } from '../ui/text';

export function SearchPill(): ReactNode {
  return (
    <Pressable mx="$md" rounded="$pill" onPress={() => router.navigate('/search')}>
      <Frost flexDirection="row" items="center" gap="$sm" minH="$touch" px="$md">
        <Icon name="search" color="accent" />
        <Text variant="story" color="$colorMuted" numberOfLines={1} flex={1}>
          Search places and towns
        </Text>
      </Frost>
    </Pressable>
  );
}
