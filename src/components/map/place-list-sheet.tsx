import { XStack } from '@tamagui/stacks';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { IconButton } from '../ui/icon-button';
import { Sheet } from '../ui/sheet';
import { Heading, Text } from '../ui/text';

interface PlaceListSheetProps {
  isOpen: boolean;
  title: string;
  caption?: string;
  onClose(): void;
  children: ReactNode;
}

/** Fractions of the window height. */
export const LIST_SHEET_DETENTS = [0.48, 0.9];

/** An undimmed sheet over a map. A native sheet would cover the next screen too, so it leaves while that is open. */
export function PlaceListSheet({ isOpen, title, caption, onClose, children }: PlaceListSheetProps): ReactNode {
  const isFocused = useIsFocused();
  return (
    <Sheet
      isOpen={isOpen && isFocused}
      onDismissed={(isByUser) => isByUser && onClose()}
      detents={LIST_SHEET_DETENTS}
      dimmed={false}
      scrollable
      style={{ height: '100%' }}
      accessibilityOptions={{ paneTitle: title }}
      header={
        <XStack items="center" gap="$sm" pt="$lg" pl="$lg" pr="$xs">
          <Heading flex={1} numberOfLines={1}>
            {title}
          </Heading>
          <Text variant="caption">{caption}</Text>
          <IconButton icon="x" iconColor="colorMuted" label="Close list" onPress={onClose} />
        </XStack>
      }
    >
      {children}
    </Sheet>
  );
}
