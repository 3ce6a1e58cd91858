import { useColors } from '@/hooks/use-color-scheme';
import { type ColorName, ICON_SIZE } from '@/tamagui.config';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { type IconName, ICONS } from './icons';

interface IconProps {
  name: IconName;
  size?: keyof typeof ICON_SIZE;
  color?: ColorName;
  isFilled?: boolean;
}

export function Icon({ name, size = 'md', color = 'color', isFilled = false }: IconProps): ReactNode {
  const colorValue = useColors()[color];
  const Glyph = ICONS[name];
  return (
    <View aria-hidden>
      <Glyph size={ICON_SIZE[size]} color={colorValue} fill={isFilled ? colorValue : 'none'} />
    </View>
  );
}
