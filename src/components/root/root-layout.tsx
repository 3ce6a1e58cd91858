import { useBanToast } from '@/hooks/use-ban-toast';
import { useColors, useColorScheme } from '@/hooks/use-color-scheme';
import { useOutboxToasts } from '@/hooks/use-outbox-toasts';
import { useSessionNavigation } from '@/hooks/use-session-navigation';
import { getOpenPicker } from '@/store/use-open-picker';
import { trackPosition } from '@/store/use-position';
import { TrueSheetProvider } from '@lodev09/react-native-true-sheet';
import { DarkTheme, DefaultTheme, type Href, router, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { MenuHost } from '../ui/menu';
import { ToastHost } from './toast-host';

/** Permission can be granted in Settings while the app is in the background. */
function trackPositionOnForeground(): () => void {
  void trackPosition();
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') void trackPosition();
  });
  return () => subscription.remove();
}

function returnToOpenPicker(): void {
  const pathname = getOpenPicker();
  if (pathname) router.navigate(pathname as Href);
}

export function RootLayout(): ReactNode {
  const isDark = useColorScheme() === 'dark';
  const { background } = useColors();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const animation = useReducedMotion() ? 'none' : 'default';
  const navigatorKey = useSessionNavigation();
  useOutboxToasts();
  useBanToast();
  useEffect(trackPositionOnForeground, []);
  useEffect(returnToOpenPicker, []);

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
          <StatusBar style={isDark ? 'light' : 'dark'} />
          <TrueSheetProvider key={navigatorKey}>
            <Stack screenOptions={{ headerShown: false, animation }} />
            <MenuHost />
          </TrueSheetProvider>
          <ToastHost />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
