import { SIZE, SPACE } from '@/tamagui.config';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The distance from the bottom of the window to the top of the floating tab bar. */
export function useTabBarInset(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACE.lg) + SIZE.tabBar;
}
