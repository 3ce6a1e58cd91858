import { useAllSaves, useCollections } from '@/hooks/use-saved';
import { useOwnUser } from '@/hooks/use-scope';
import { useTabBarInset } from '@/hooks/use-tab-bar-inset';
import { View } from '@tamagui/core';
import { router, useLocalSearchParams } from 'expo-router';
import { orderBy, uniq } from 'lodash-es';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { SignInPrompt } from '../auth/account-gate';
import { OfflineAreaList } from '../offline-areas/offline-area-list';
import { IconButton } from '../ui/icon-button';
import { List } from '../ui/list';
import { Screen } from '../ui/screen';
import { SegmentedControl } from '../ui/segmented-control';
import { CollectionGrid } from './collection-grid';
import { NoSaves } from './no-saves';
import { SavedPlaceRow } from './saved-place-row';

const VIEW_LABELS = { collections: 'Collections', recent: 'Recent', offline: 'Areas' };
const viewSchema = z.enum(['collections', 'recent', 'offline']).catch('collections');

function RecentSaves(): ReactNode {
  const collectionIds = useCollections().map((collection) => collection.id);
  const saves = useAllSaves().filter((saved) => collectionIds.includes(saved.collectionId));
  const placeIds = uniq(orderBy(saves, 'savedAt', 'desc').map((saved) => saved.placeId));
  const bottomInset = useTabBarInset();
  return (
    <List
      source={{ items: placeIds }}
      renderItem={(placeId) => <SavedPlaceRow placeId={placeId} />}
      empty={<NoSaves />}
      bottomInset={bottomInset}
    />
  );
}

function SavedActions(): ReactNode {
  const canReorder = useCollections().length > 1;
  return (
    <>
      {canReorder && (
        <IconButton
          icon="arrow-up-down"
          label="Reorder collections"
          onPress={() => router.navigate('/collection/reorder')}
        />
      )}
      <IconButton
        icon="plus"
        iconColor="accent"
        label="New collection"
        onPress={() => router.navigate('/collection/new')}
      />
    </>
  );
}

export function SavedScreen(): ReactNode {
  const view = viewSchema.parse(useLocalSearchParams().view);
  const user = useOwnUser();
  if (!user) {
    return (
      <Screen isTab title="Saved">
        <SignInPrompt
          icon="bookmark"
          title="Keep places for later"
          message="Sign in to collect places and take them with you offline."
        />
      </Screen>
    );
  }
  return (
    <Screen isTab title="Saved" actions={<SavedActions />}>
      <View px="$md">
        <SegmentedControl labels={VIEW_LABELS} value={view} onChange={(next) => router.setParams({ view: next })} />
      </View>
      {view === 'collections' && <CollectionGrid />}
      {view === 'recent' && <RecentSaves />}
      {view === 'offline' && <OfflineAreaList />}
    </Screen>
  );
}
