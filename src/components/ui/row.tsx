import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './card';
import { Icon } from './icon';
import type { IconName } from './icons';
import { Pressable } from './pressable';
import { Heading, Text } from './text';

export interface RowProps {
  title: string;
  description?: string;
  icon?: IconName;
  /** Drawn in place of `icon`. */
  leading?: ReactNode;
  /** A control of its own, outside the pressable area. */
  trailing?: ReactNode;
  /** "link" adds a chevron; "checkbox" and "radio" show `isChecked`. */
  role?: 'button' | 'link' | 'checkbox' | 'radio';
  isChecked?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress?(): void;
}

const CONTENT_STYLE = {
  flex: 1,
  flexDirection: 'row',
  items: 'center',
  gap: '$md',
  minH: '$settingRow',
  px: '$lg',
  py: '$sm',
} as const;

export function Row(props: RowProps): ReactNode {
  const {
    title,
    description,
    icon,
    leading,
    trailing,
    role = 'button',
    isChecked,
    isDestructive,
    disabled,
    onPress,
  } = props;
  const color = isDestructive ? 'danger' : 'color';
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} color={color} />)}
      <YStack flex={1}>
        <Text variant="cardTitle" color={`$${color}`}>
          {title}
        </Text>
        {description ? <Text variant="caption">{description}</Text> : null}
      </YStack>
      {role === 'link' && <Icon name="chevron-right" color="colorMuted" />}
      {isChecked !== undefined && (
        <Icon name={isChecked ? 'circle-check' : 'circle'} size="lg" color={isChecked ? 'accent' : 'borderStrong'} />
      )}
    </>
  );
  return (
    <XStack items="center" pr={trailing ? '$sm' : 0}>
      {onPress ? (
        <Pressable
          role={role === 'link' ? 'button' : role}
          aria-checked={isChecked}
          disabled={disabled}
          onPress={() => onPress()}
          {...CONTENT_STYLE}
        >
          {content}
        </Pressable>
      ) : (
        <View {...CONTENT_STYLE}>{content}</View>
      )}
      {trailing}
    </XStack>
  );
}

export function SectionTitle({ children }: { children: string }): ReactNode {
  return (
    <Heading variant="label" color="$colorMuted" px="$xs">
      {children}
    </Heading>
  );
}

export function RowGroup({ title, children }: { title?: string; children: ReactNode }): ReactNode {
  return (
    <YStack gap="$sm">
      {title ? <SectionTitle>{title}</SectionTitle> : null}
      <Card>
        {Children.toArray(children).map((child, index) => (
          <View key={index} borderTopWidth={index > 0 ? StyleSheet.hairlineWidth : 0} borderColor="$border">
            {child}
          </View>
        ))}
      </Card>
    </YStack>
  );
}
