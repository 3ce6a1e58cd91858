import { usePropsAndStyle, type ViewProps } from '@tamagui/core';
import type { ReactNode } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type ViewStyle,
} from 'react-native';

export type PressableProps = Omit<ViewProps, keyof NativePressableProps> &
  Omit<NativePressableProps, 'style' | 'children'> & { children?: ReactNode };

const PRESSED_OPACITY = 0.65;
const DISABLED_OPACITY = 0.45;

/** React Native's Pressable, which screen readers and keyboards can activate, with Tamagui's style props. */
export function Pressable({ disabled, children, onPress, onPressIn, ...props }: PressableProps): ReactNode {
  const [nativeProps, style] = usePropsAndStyle(props as ViewProps, { resolveValues: 'value' });
  return (
    <NativePressable
      role="button"
      {...(nativeProps as NativePressableProps)}
      disabled={disabled}
      onPress={onPress}
      onPressIn={onPressIn}
      style={({ pressed }) => [
        style as ViewStyle,
        pressed && { opacity: PRESSED_OPACITY },
        disabled && { opacity: DISABLED_OPACITY },
      ]}
    >
      {children}
    </NativePressable>
  );
}
