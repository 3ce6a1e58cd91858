import { useBanToast } from '@/hooks/use-ban-toast';
import { useColors, useColorScheme } from '@/hooks/use-color-scheme';
import { useOutboxToasts } from '@/hooks/use-outbox-toasts';
import { useSessionNavigation } from '@/hooks/use-session-navigation';
import { refreshPosition } from '@/store/use-position';
import { TrueSheetProvider } from '@lodev09/react-native-true-sheet';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { MenuHost } from '../ui/menu';
import { ToastHost } from './toast-host';

function refreshPositionOnForeground(): () => void {
  void refreshPosition();
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') void refreshPosition();
  });
  return () => subscription.remove();
}

export function RootLayout(): ReactNode {
  const isDark = useColorScheme() === 'dark';
  const { background } = useColors();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const animation = useReducedMotion() ? 'none' : 'default';
  const navigatorKey = useSessionNavigation();
  useOutboxToasts();
  useBanToast();
  useEffect(refreshPositionOnForeground, []);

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
