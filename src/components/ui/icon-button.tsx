import type { ColorName } from '@/tamagui.config';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { Frost } from './frost';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Pressable, type PressableProps } from './pressable';

export interface IconButtonProps extends PressableProps {
  icon: IconName;
  label: string;
  iconColor?: ColorName;
  isIconFilled?: boolean;
  /** Draws a frosted disc, for use over a map or photo. */
  isFloating?: boolean;
}

export function IconButton({
  icon,
  label,
  iconColor,
  isIconFilled,
  isFloating,
  children,
  ...props
}: IconButtonProps): ReactNode {
  const Surface = isFloating ? Frost : View;
  return (
    <Pressable aria-label={label} rounded="$pill" {...props}>
      <Surface width="$touch" height="$touch" items="center" justify="center">
        <Icon name={icon} color={iconColor} isFilled={isIconFilled} />
        {children}
      </Surface>
    </Pressable>
  );
}
