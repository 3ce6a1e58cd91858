import { useColorScheme } from '@/hooks/use-color-scheme';
import { SHADOW } from '@/tamagui.config';
import { View, type ViewProps } from '@tamagui/core';
import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

const BLUR_INTENSITY = 50;

/** A frosted surface that floats over a map or photo. Android cannot blur a map's surface and shows the tint alone. */
export function Frost({ children, rounded = '$pill', ...props }: ViewProps): ReactNode {
  const colorScheme = useColorScheme();
  return (
    <View rounded={rounded} boxShadow={SHADOW.floating} {...props}>
      <View position="absolute" inset={0} rounded={rounded} overflow="hidden" pointerEvents="none">
        <BlurView tint={colorScheme} intensity={BLUR_INTENSITY} style={StyleSheet.absoluteFill} />
        <View position="absolute" inset={0} bg="$frost" />
      </View>
      {children}
    </View>
  );
}
