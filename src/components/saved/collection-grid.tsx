import { useGridColumnCount } from '@/hooks/use-grid-column-count';
import { useRecords } from '@/hooks/use-records';
import { useBlockedIds } from '@/hooks/use-relations';
import { useAllSaves, useCollections } from '@/hooks/use-saved';
import { useScope } from '@/hooks/use-scope';
import { useTabBarInset } from '@/hooks/use-tab-bar-inset';
import { formatCount, formatNumber, joinDetails } from '@/lib/format';
import { selectPublishedPlaces } from '@/store/account/caches';
import { sortByOrder } from '@domain/ordering';
import type { Collection, SavedPlace } from '@domain/schemas/saved';
import { router } from 'expo-router';
import { groupBy, intersectionBy } from 'lodash-es';
import { type ReactNode, useSyncExternalStore } from 'react';
import { PendingLink } from '../pending/pending-link';
import { CoverTile } from '../place/cover-tile';
import { List } from '../ui/list';
import { NoSaves } from './no-saves';

/** The cover is the first available place among this many. */
const COVER_CANDIDATE_COUNT = 5;

function CollectionTile({
  collection,
  saves = [],
}: {
  collection: Collection;
  saves: SavedPlace[] | undefined;
}): ReactNode {
  const { caches, visits } = useScope();
  const blockedIds = useBlockedIds();
  const visitedCount = intersectionBy(useRecords(visits), saves, 'placeId').length;
  const candidateIds = sortByOrder(saves)
    .slice(0, COVER_CANDIDATE_COUNT)
    .map((saved) => saved.placeId);
  const coverPlace = useSyncExternalStore(caches.places.subscribe, () =>
    selectPublishedPlaces(candidateIds.map(caches.places.get)).find((place) => !blockedIds.has(place.ownerId)),
  );
  return (
    <CoverTile
      place={coverPlace}
      title={collection.name}
      caption={joinDetails([
        formatCount(saves.length, 'place'),
        visitedCount > 0 && `${formatNumber(visitedCount)} visited`,
      ])}
      onPress={() => router.navigate(`/collection/${collection.id}`)}
    />
  );
}

export function CollectionGrid(): ReactNode {
  const collections = useCollections();
  const saves = useAllSaves();
  const savesByCollection = groupBy(saves, 'collectionId');
  const columnCount = useGridColumnCount();
  const bottomInset = useTabBarInset();
  return (
    <List
      source={{ items: collections }}
      numColumns={columnCount}
      renderItem={(collection) => <CollectionTile collection={collection} saves={savesByCollection[collection.id]} />}
      header={
        <>
          <PendingLink />
          {saves.length === 0 && <NoSaves />}
        </>
      }
      empty={null}
      bottomInset={bottomInset}
    />
  );
}
