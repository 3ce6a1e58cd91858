import { useGridColumnCount } from '@/hooks/use-grid-column-count';
import type { PagedList } from '@/hooks/use-paged-query';
import { usePlace } from '@/hooks/use-place';
import { useTabBarInset } from '@/hooks/use-tab-bar-inset';
import { formatCount, formatTimeAgo } from '@/lib/format';
import { SHADOW } from '@/tamagui.config';
import type { FeedEntry } from '@domain/schemas/social';
import type { FlashListRef } from '@shopify/flash-list';
import { View } from '@tamagui/core';
import { partition } from 'lodash-es';
import { type ReactNode, useRef, useState } from 'react';
import { PersonLink } from '../people/person-row';
import { PlaceCard } from '../place/place-card';
import { Button } from '../ui/button';
import { List } from '../ui/list';
import { Row, RowGroup } from '../ui/row';
import { SkeletonCard } from '../ui/skeleton';

/** Past this scroll offset the user is reading, and new entries wait behind a button. */
const READING_OFFSET = 24;

function FeedCard({ entry }: { entry: FeedEntry }): ReactNode {
  const { value: place, error, retry } = usePlace(entry.id);
  if (place === null) return null;
  if (place) {
    const header = place.owner && <PersonLink user={place.owner} details={[formatTimeAgo(entry.publishedAt)]} />;
    return <PlaceCard place={place} header={header} />;
  }
  if (!error) return <SkeletonCard />;
  return (
    <RowGroup>
      <Row icon="refresh-cw" title={entry.title} description="This didn’t load. Tap to retry." onPress={retry} />
    </RowGroup>
  );
}

export function FeedList({ feed }: { feed: PagedList<FeedEntry> }): ReactNode {
  const listRef = useRef<FlashListRef<FeedEntry>>(null);
  const bottomInset = useTabBarInset();
  const columnCount = useGridColumnCount() / 2;
  const [shownUntil, setShownUntil] = useState(Infinity);
  const [shownEntries, waitingEntries] = partition(feed.items, (entry) => entry.publishedAt <= shownUntil);

  function showWaitingEntries(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
    setShownUntil(Infinity);
  }

  return (
    <View flex={1}>
      <List
        ref={listRef}
        numColumns={columnCount}
        source={{ ...feed, items: shownEntries }}
        renderItem={(entry) => <FeedCard entry={entry} />}
        onScroll={({ nativeEvent }) => {
          const isReading = nativeEvent.contentOffset.y > READING_OFFSET && shownEntries.length > 0;
          setShownUntil(isReading ? shownEntries[0].publishedAt : Infinity);
        }}
        empty={null}
        bottomInset={bottomInset}
      />
      {waitingEntries.length > 0 && (
        <Button
          isCompact
          icon="arrow-up"
          label={formatCount(waitingEntries.length, 'new place')}
          position="absolute"
          t="$sm"
          self="center"
          boxShadow={SHADOW.floating}
          onPress={showWaitingEntries}
        />
      )}
    </View>
  );
}
