import { useRecords } from '@/hooks/use-records';
import { useCollections } from '@/hooks/use-saved';
import { useScope } from '@/hooks/use-scope';
import { goBack } from '@/lib/navigation';
import { moveCollection, moveSavedPlace, selectCollectionSaves } from '@/store/actions/saved';
import type { Collection } from '@domain/schemas/saved';
import type { ReactNode } from 'react';
import { Button } from '../ui/button';
import { ReorderList } from '../ui/reorder-list';
import { Screen } from '../ui/screen';

const DONE_BUTTON = <Button isCompact variant="plain" label="Done" onPress={goBack} />;

export function ReorderCollectionsScreen(): ReactNode {
  const scope = useScope();
  const collections = useCollections();
  return (
    <Screen title="Reorder collections" actions={DONE_BUTTON}>
      <ReorderList
        items={collections}
        getLabel={(collection) => collection.name}
        onMove={(fromIndex, toIndex) => moveCollection(scope, collections, fromIndex, toIndex)}
      />
    </Screen>
  );
}

export function ReorderPlacesScreen({ collection }: { collection: Collection }): ReactNode {
  const scope = useScope();
  // Not deferred: a dropped row must stay where it was dropped.
  const saves = selectCollectionSaves(useRecords(scope.savedPlaces), collection.id);
  return (
    <Screen title="Reorder places" actions={DONE_BUTTON}>
      <ReorderList
        items={saves}
        getLabel={(saved) => scope.caches.places.get(saved.placeId)?.title ?? 'No longer available'}
        onMove={(fromIndex, toIndex) => moveSavedPlace(scope, saves, fromIndex, toIndex)}
      />
    </Screen>
  );
}
