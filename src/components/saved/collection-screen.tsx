import { useCollectionPlaces } from '@/hooks/use-collection-places';
import { useCollectionSaves } from '@/hooks/use-saved';
import { formatCount } from '@/lib/format';
import type { Collection } from '@domain/schemas/saved';
import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { PlacesMap } from '../map/places-map';
import { Button } from '../ui/button';
import { List } from '../ui/list';
import { SectionTitle } from '../ui/row';
import { Screen } from '../ui/screen';
import { SegmentedControl } from '../ui/segmented-control';
import { CollectionMenuButton } from './collection-menu-button';
import { NoSaves } from './no-saves';
import { SavedPlaceRow } from './saved-place-row';

const VIEW_LABELS = { list: 'List', map: 'Map' };

function CollectionMap({ collectionId }: { collectionId: string }): ReactNode {
  const places = useCollectionPlaces(collectionId);
  return places.length > 0 ? <PlacesMap places={places} /> : <NoSaves />;
}

export function CollectionScreen({ collection }: { collection: Collection }): ReactNode {
  const saves = useCollectionSaves(collection.id);
  const [view, setView] = useState<keyof typeof VIEW_LABELS>('list');
  const header = saves.length > 0 && (
    <XStack items="center" justify="space-between">
      <SectionTitle>{formatCount(saves.length, 'place')}</SectionTitle>
      <Button
        isCompact
        variant="plain"
        px="$xs"
        icon="footprints"
        label="Plan a walk"
        onPress={() => router.navigate(`/collection/${collection.id}/walk`)}
      />
    </XStack>
  );
  return (
    <Screen
      title={collection.name}
      actions={<CollectionMenuButton collection={collection} placeCount={saves.length} />}
    >
      <View px="$md" pb="$sm">
        <SegmentedControl labels={VIEW_LABELS} value={view} onChange={setView} />
      </View>
      {view === 'map' ? (
        <CollectionMap collectionId={collection.id} />
      ) : (
        <List
          source={{ items: saves }}
          renderItem={(saved) => <SavedPlaceRow placeId={saved.placeId} collectionId={collection.id} />}
          header={header}
          empty={<NoSaves />}
        />
      )}
    </Screen>
  );
}
