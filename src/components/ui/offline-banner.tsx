import { useRecords } from '@/hooks/use-records';
import { useScope } from '@/hooks/use-scope';
import { formatCount } from '@/lib/format';
import { selectIsOnline } from '@/store/core/connectivity';
import { XStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Icon } from './icon';
import { Text } from './text';

export function OfflineBanner(): ReactNode {
  const { connectivity, outbox } = useScope();
  const isConnected = useStore(connectivity, (state) => selectIsOnline(state) && state.failedListenerCount === 0);
  const pendingCount = useRecords(outbox).length;
  if (isConnected) return null;
  return (
    <XStack
      role="status"
      aria-live="polite"
      bg="$inverse"
      rounded="$md"
      mx="$md"
      mb="$sm"
      px="$md"
      py="$sm"
      gap="$sm"
      items="center"
    >
      <Icon name="cloud-off" size="sm" color="onInverse" />
      <Text variant="label" color="$onInverse">
        Offline
      </Text>
      <Text variant="caption" color="$onInverse" flex={1}>
        {pendingCount > 0
          ? `${formatCount(pendingCount, 'change')} will be sent later`
          : 'Showing what is on this phone'}
      </Text>
    </XStack>
  );
}
