import { YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { Heading, Text } from './text';

/** The large heading and one sentence that open a step of onboarding or sign-in. */
export function Intro({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <YStack gap="$sm">
      <Heading aria-level={1} variant="display">
        {title}
      </Heading>
      <Text variant="story" color="$colorMuted">
        {message}
      </Text>
    </YStack>
  );
}
