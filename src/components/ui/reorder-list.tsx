import { SPACE } from '@/tamagui.config';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import ReorderableList, { useReorderableDrag } from 'react-native-reorderable-list';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from './card';
import { IconButton } from './icon-button';
import { Text } from './text';

interface ReorderListProps<Item> {
  items: Item[];
  getLabel(item: Item): string;
  onMove(fromIndex: number, toIndex: number): void;
}

interface ReorderRowProps extends Pick<ReorderListProps<unknown>, 'onMove'> {
  label: string;
  index: number;
  isLast: boolean;
}

function ReorderRow({ label, index, isLast, onMove }: ReorderRowProps): ReactNode {
  const startDrag = useReorderableDrag();
  return (
    <View px="$md" py="$xs">
      <Card testID="reorder-row" flexDirection="row" items="center" minH="$settingRow" px="$xs">
        <IconButton icon="grip-vertical" iconColor="colorMuted" label={`Drag ${label}`} onPressIn={startDrag} />
        <Text variant="cardTitle" flex={1} numberOfLines={2} select="none">
          {label}
        </Text>
        <IconButton
          icon="arrow-up"
          label={`Move ${label} up`}
          disabled={index === 0}
          onPress={() => onMove(index, index - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={`Move ${label} down`}
          disabled={isLast}
          onPress={() => onMove(index, index + 1)}
        />
      </Card>
    </View>
  );
}

/** Reorders by dragging a row's handle, or by its up and down buttons. */
export function ReorderList<Item extends { id: string }>({
  items,
  getLabel,
  onMove,
}: ReorderListProps<Item>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <ReorderableList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <ReorderRow label={getLabel(item)} index={index} isLast={index === items.length - 1} onMove={onMove} />
      )}
      onReorder={({ from, to }) => onMove(from, to)}
      contentContainerStyle={{ paddingBottom: insets.bottom + SPACE.md }}
    />
  );
}
