import { usePreferences } from '@/store/use-preferences';
import { type ColorName, THEME_COLORS } from '@/tamagui.config';
import { useColorScheme as useSystemColorScheme } from 'react-native';
import { useThemeName } from 'tamagui';

export type ColorScheme = 'light' | 'dark';

/** The scheme that the root passes to Tamagui. Components below it call `useColorScheme`. */
export function usePreferredColorScheme(): ColorScheme {
  const appearance = usePreferences((state) => state.appearance);
  const systemScheme = useSystemColorScheme() === 'dark' ? 'dark' : 'light';
  return appearance === 'system' ? systemScheme : appearance;
}

export function useColorScheme(): ColorScheme {
  return useThemeName() === 'dark' ? 'dark' : 'light';
}

/** Color values for components that take no Tamagui tokens. */
export function useColors(): Record<ColorName, string> {
  return THEME_COLORS[useColorScheme()];
}
