import { useColors, useColorScheme } from '@/hooks/use-color-scheme';
import { RADIUS, SHADOW, SIZE } from '@/tamagui.config';
import type { ReactNode } from 'react';
import { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';
import { Icon } from '../ui/icon';

const TOAST_ANIMATION = { enter: FadeIn, exit: FadeOut };

export function ToastHost(): ReactNode {
  const colors = useColors();
  const colorScheme = useColorScheme();
  const insets = useSafeAreaInsets();
  return (
    <Toaster
      theme={colorScheme}
      visibleToasts={2}
      // Below the header, so that Back and the search pill stay reachable.
      offset={insets.top + SIZE.tabBar}
      animation={TOAST_ANIMATION}
      icons={{
        success: <Icon name="circle-check" color="success" />,
        error: <Icon name="triangle-alert" color="danger" />,
        info: <Icon name="info" color="accent" />,
      }}
      toastOptions={{
        style: {
          backgroundColor: colors.surface,
          borderRadius: RADIUS.lg,
          borderWidth: 1,
          borderColor: colors.border,
          boxShadow: SHADOW.floating,
        },
        titleStyle: { color: colors.color },
        actionButtonStyle: {
          backgroundColor: colors.accentSoft,
          borderWidth: 0,
          minHeight: SIZE.touch,
          justifyContent: 'center',
        },
        actionButtonTextStyle: { color: colors.accent },
      }}
    />
  );
}
