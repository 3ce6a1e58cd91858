import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { Text } from './text';

interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
  counter?: string;
  children: ReactNode;
}

export function Field({ label, hint, error, counter, children }: FieldProps): ReactNode {
  return (
    <YStack gap="$xs">
      <XStack justify="space-between" items="flex-end" gap="$sm">
        <Text variant="label" shrink={1}>
          {label}
        </Text>
        {counter ? <Text variant="caption">{counter}</Text> : null}
      </XStack>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="caption" color="$danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </YStack>
  );
}
