import { usePreferences } from '@/store/use-preferences';
import { type ColorName, THEME_COLORS } from '@/tamagui.config';
import { useThemeName } from '@tamagui/core';
import { useEffect } from 'react';
import { Appearance, useColorScheme as useSystemColorScheme } from 'react-native';

export type ColorScheme = 'light' | 'dark';

/** The scheme that the root passes to Tamagui. Components below it call `useColorScheme`. */
export function usePreferredColorScheme(): ColorScheme {
  const appearance = usePreferences((state) => state.appearance);
  const systemScheme = useSystemColorScheme() === 'dark' ? 'dark' : 'light';
  // Makes the share sheet, the photo picker and Android's navigation bar follow. React Native Web lacks the method.
  useEffect(() => Appearance.setColorScheme?.(appearance === 'system' ? 'unspecified' : appearance), [appearance]);
  return appearance === 'system' ? systemScheme : appearance;
}

export function useColorScheme(): ColorScheme {
  return useThemeName() === 'dark' ? 'dark' : 'light';
}

/** Color values for components that take no Tamagui tokens. */
export function useColors(): Record<ColorName, string> {
  return THEME_COLORS[useColorScheme()];
}
