import { XStack, YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { Icon } from './icon';
import { Text } from './text';

const TONES = {
  info: { background: '$accentSoft', color: 'accent', icon: 'info' },
  warning: { background: '$warningSoft', color: 'warning', icon: 'triangle-alert' },
  error: { background: '$dangerSoft', color: 'danger', icon: 'triangle-alert' },
} as const;

interface NoticeProps {
  tone?: keyof typeof TONES;
  /** Nothing is drawn without a message. */
  message: string | null | undefined;
  children?: ReactNode;
}

export function Notice({ tone = 'info', message, children }: NoticeProps): ReactNode {
  if (!message) return null;
  const { background, color, icon } = TONES[tone];
  return (
    <YStack bg={background} rounded="$md" p="$md" gap="$sm">
      <XStack role={tone === 'error' ? 'alert' : 'status'} aria-live="polite" gap="$sm">
        <Icon name={icon} color={color} />
        <Text flex={1}>{message}</Text>
      </XStack>
      {children}
    </YStack>
  );
}
