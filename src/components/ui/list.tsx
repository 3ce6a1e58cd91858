import type { PagedList } from '@/hooks/use-paged-query';
import { describeFailure } from '@/lib/failure-messages';
import { hasFailureCode } from '@/services/failure';
import { SPACE } from '@/tamagui.config';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { View } from '@tamagui/core';
import type { ReactElement, ReactNode, Ref } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './button';
import { ErrorState } from './empty-state';
import { FlashListHost } from './flash-list-host';
import { Notice } from './notice';
import { SkeletonRows } from './skeleton';

type ListSource<Item> = Pick<PagedList<Item>, 'items'> & Partial<PagedList<Item>>;

interface ListProps<Item> extends Pick<FlashListProps<Item>, 'numColumns' | 'onScroll'> {
  ref?: Ref<FlashListRef<Item>>;
  source: ListSource<Item>;
  renderItem(item: Item, index: number): ReactElement;
  header?: ReactNode;
  /** Shown when there are no items, no error, and nothing is loading. */
  empty: ReactNode;
  /** Points covered at the bottom. Defaults to the safe area. */
  bottomInset?: number;
}

function ListFooter({ source, empty }: { source: ListSource<unknown>; empty: ReactNode }): ReactNode {
  const { items, isLoading, error } = source;
  const retry = (): void => source.retry?.();
  if (isLoading) return <SkeletonRows rowCount={items.length > 0 ? 1 : undefined} />;
  if (items.length === 0) return error ? <ErrorState error={error} onRetry={retry} /> : empty;
  // The offline banner already explains a cached list.
  if (!error || (hasFailureCode(error, 'offline') && !source.hasMore)) return null;
  return (
    <Notice tone="error" message={describeFailure(error)}>
      <Button label="Retry" variant="neutral" isCompact onPress={retry} />
    </Notice>
  );
}

/** A recycling list with its loading, empty and error states. */
export function List<Item extends string | { id: string }>({
  source,
  renderItem,
  header,
  empty,
  bottomInset,
  ...props
}: ListProps<Item>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <FlashListHost>
      <FlashList
        data={source.items}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
        renderItem={({ item, index }) => (
          <View p="$xs" grow={1}>
            {renderItem(item, index)}
          </View>
        )}
        ListHeaderComponent={
          header ? (
            <View p="$xs" gap="$sm">
              {header}
            </View>
          ) : null
        }
        ListFooterComponent={
          <View p="$xs">
            <ListFooter source={source} empty={empty} />
          </View>
        }
        onEndReached={source.loadMore}
        contentContainerStyle={{
          paddingHorizontal: SPACE.sm,
          paddingBottom: (bottomInset ?? insets.bottom) + SPACE.md,
        }}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        {...props}
      />
    </FlashListHost>
  );
}
