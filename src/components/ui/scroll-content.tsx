import { SPACE } from '@/tamagui.config';
import { View, type ViewProps } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from './card';

/** Keeps a field's message visible between the field and the keyboard. */
const KEYBOARD_GAP = 56;

/** The body of a form or text screen. It scrolls the focused field clear of the keyboard. */
export function ScrollContent({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_GAP}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      tabIndex={0}
    >
      <YStack gap="$lg" px="$lg" pt="$xs" pb={insets.bottom + SPACE.xl}>
        {children}
      </YStack>
    </KeyboardAwareScrollView>
  );
}

/** Holds a screen's main actions above the home indicator. */
export function BottomBar(props: ViewProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View bg="$background" pb={Math.max(insets.bottom, SPACE.lg)}>
      <Column px="$lg" pt="$sm" gap="$sm" {...props} />
    </View>
  );
}
