import type { ColorName } from '@/tamagui.config';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { Frost } from './frost';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Pressable, type PressableProps } from './pressable';
import { Text } from './text';

interface ChipProps extends PressableProps {
  label: string;
  isSelected: boolean;
  icon?: IconName;
  iconColor?: ColorName;
  isFloating?: boolean;
}

export function Chip({
  label,
  isSelected,
  icon,
  iconColor = 'accent',
  isFloating,
  role = 'checkbox',
  ...props
}: ChipProps): ReactNode {
  const Surface = isFloating && !isSelected ? Frost : View;
  const restingBackground = isFloating ? undefined : '$surfaceMuted';
  const shownIcon = isSelected ? 'check' : icon;
  return (
    <Pressable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      minH="$touch"
      justify="center"
      {...props}
    >
      <Surface
        flexDirection="row"
        items="center"
        gap="$xs"
        minH="$chip"
        px="$md"
        rounded="$pill"
        bg={isSelected ? '$accent' : restingBackground}
      >
        {shownIcon && <Icon name={shownIcon} size="sm" color={isSelected ? 'onAccent' : iconColor} />}
        <Text variant="label" color={isSelected ? '$onAccent' : '$color'}>
          {label}
        </Text>
      </Surface>
    </Pressable>
  );
}
