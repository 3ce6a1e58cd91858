import { describeFailure } from '@/lib/failure-messages';
import { hasFailureCode } from '@/services/failure';
import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { Button } from './button';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Heading, Text } from './text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress(): void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <YStack items="center" self="center" gap="$sm" px="$xl" py="$xxl" width="100%" maxW="$card">
      <View bg="$accentSoft" rounded="$pill" p="$lg" mb="$xs">
        <Icon name={icon} size="xl" color="accent" />
      </View>
      <Heading text="center" maxW="100%">
        {title}
      </Heading>
      <Text variant="muted" text="center" maxW="100%">
        {message}
      </Text>
      {action && <Button label={action.label} onPress={() => action.onPress()} mt="$sm" px="$xl" />}
    </YStack>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry(): void }): ReactNode {
  const isOffline = hasFailureCode(error, 'offline');
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off' : 'triangle-alert'}
      title={isOffline ? 'Not on this phone yet' : 'That didn’t load'}
      message={describeFailure(error)}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
