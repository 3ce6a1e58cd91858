import { openTab } from '@/lib/navigation';
import { YStack } from '@tamagui/stacks';
import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <YStack flex={1} bg="$background" justify="center" items="center">
      <EmptyState
        icon="triangle-alert"
        title="This screen stopped working"
        message="Your drafts and saved places are safe."
        action={{ label: 'Try again', onPress: retry }}
      />
      <Button label="Go to the map" variant="plain" onPress={() => retry().then(() => openTab('/'))} />
    </YStack>
  );
}
