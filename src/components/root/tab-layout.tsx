import { useAccountAction } from '@/hooks/use-account-action';
import { useTabBarInset } from '@/hooks/use-tab-bar-inset';
import { useHasUnreadActivity } from '@/hooks/use-unread-activity';
import { SIZE } from '@/tamagui.config';
import { View } from '@tamagui/core';
import { TabList, Tabs, TabSlot, TabTrigger, useTabTrigger } from 'expo-router/ui';
import type { ReactNode } from 'react';
import { Frost } from '../ui/frost';
import { Icon } from '../ui/icon';
import type { IconName } from '../ui/icons';
import { Pressable } from '../ui/pressable';
import { Text } from '../ui/text';
import { UnreadDot } from '../ui/unread-dot';

interface TabButtonProps {
  label: string;
  icon: IconName;
  hasUnread?: boolean;
  isSelected?: boolean;
  onPress(): void;
}

/** The bar has a fixed height, as the system's has, so its labels grow less than other text. */
const MAX_LABEL_SCALE = 1.3;

function TabButton({ label, icon, hasUnread, isSelected = false, onPress }: TabButtonProps): ReactNode {
  const color = isSelected ? 'accent' : 'colorMuted';
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      aria-label={hasUnread ? `${label}, new activity` : label}
      flex={1}
      items="center"
      justify="center"
      gap="$xxs"
      onPress={onPress}
    >
      <View>
        <Icon name={icon} size="lg" color={color} />
        {hasUnread && <UnreadDot t={0} r={0} />}
      </View>
      <Text
        fontSize="$tab"
        lineHeight="$tab"
        fontWeight={isSelected ? '700' : '400'}
        color={`$${color}`}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {label}
      </Text>
    </Pressable>
  );
}

function RouteTabButton({ name, ...props }: Omit<TabButtonProps, 'onPress'> & { name: string }): ReactNode {
  const { trigger, switchTab } = useTabTrigger({ name });
  return <TabButton {...props} isSelected={trigger?.isFocused} onPress={() => switchTab(name, {})} />;
}

export function TabLayout(): ReactNode {
  const bottom = useTabBarInset() - SIZE.tabBar;
  const runAccountAction = useAccountAction();
  const hasUnreadActivity = useHasUnreadActivity();
  return (
    <Tabs>
      <TabSlot style={{ flex: 1 }} />
      <TabList style={{ display: 'none' }}>
        <TabTrigger name="map" href="/" />
        <TabTrigger name="feed" href="/feed" />
        <TabTrigger name="saved" href="/saved" />
        <TabTrigger name="profile" href="/profile" />
      </TabList>
      <View position="absolute" b={bottom} l="$md" r="$md" items="center" pointerEvents="box-none">
        <Frost role="tablist" flexDirection="row" height="$tabBar" width="100%" maxW="$card" px="$xs" rounded="$xl">
          <RouteTabButton name="map" label="Map" icon="map" />
          <RouteTabButton name="feed" label="Feed" icon="newspaper" hasUnread={hasUnreadActivity} />
          <TabButton
            label="Add"
            icon="circle-plus"
            onPress={() => runAccountAction({ kind: 'navigate', path: '/add' })}
          />
          <RouteTabButton name="saved" label="Saved" icon="bookmark" />
          <RouteTabButton name="profile" label="Profile" icon="user" />
        </Frost>
      </View>
    </Tabs>
  );
}
