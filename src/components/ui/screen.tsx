import { goBack } from '@/lib/navigation';
import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from './card';
import { IconButton } from './icon-button';
import { OfflineBanner } from './offline-banner';
import { Heading } from './text';

interface ScreenProps {
  /** A string, or a control such as a search box. */
  title: ReactNode;
  /** A tab has a large title and no back button. */
  isTab?: boolean;
  onBack?(): void;
  actions?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, isTab = false, onBack = goBack, actions, children }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View flex={1} bg="$background" pt={insets.top} pl={insets.left} pr={insets.right}>
      <Column flex={1}>
        <XStack items="center" gap="$xs" minH="$tabBar" pl={isTab ? '$lg' : '$xs'} pr="$sm">
          {!isTab && <IconButton icon="chevron-left" label="Back" onPress={() => onBack()} />}
          <View flex={1}>
            {typeof title === 'string' ? (
              <Heading aria-level={1} variant={isTab ? 'title' : 'heading'} numberOfLines={1}>
                {title}
              </Heading>
            ) : (
              title
            )}
          </View>
          {actions}
        </XStack>
        <OfflineBanner />
        {children}
      </Column>
    </View>
  );
}
