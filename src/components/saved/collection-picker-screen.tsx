import { useRecord } from '@/hooks/use-records';
import { useCollections } from '@/hooks/use-saved';
import { useScope } from '@/hooks/use-scope';
import { goBack } from '@/lib/navigation';
import { createCollection, savePlace, unsavePlace } from '@/store/actions/saved';
import { joinIds } from '@domain/documents';
import type { Place } from '@domain/schemas/place';
import type { Collection } from '@domain/schemas/saved';
import type { ReactNode } from 'react';
import { Button } from '../ui/button';
import { Row, RowGroup } from '../ui/row';
import { Screen } from '../ui/screen';
import { ScrollContent } from '../ui/scroll-content';
import { CollectionNameForm } from './collection-name-form';

function CollectionOption({ collection, place }: { collection: Collection; place: Place }): ReactNode {
  const scope = useScope();
  const isSaved = useRecord(scope.savedPlaces, joinIds(collection.id, place.id)) !== undefined;
  return (
    <Row
      role="checkbox"
      title={collection.name}
      isChecked={isSaved}
      onPress={() => (isSaved ? unsavePlace : savePlace)(scope, place, collection.id)}
    />
  );
}

export function CollectionPickerScreen({ place }: { place: Place }): ReactNode {
  const scope = useScope();
  const collections = useCollections();
  return (
    <Screen title="Save to" actions={<Button isCompact variant="plain" label="Done" onPress={goBack} />}>
      <ScrollContent>
        <RowGroup title={place.title}>
          {collections.map((collection) => (
            <CollectionOption key={collection.id} collection={collection} place={place} />
          ))}
        </RowGroup>
        <CollectionNameForm
          submitLabel="Save to a new collection"
          onSubmit={(name) => savePlace(scope, place, createCollection(scope, name).id)}
        />
      </ScrollContent>
    </Screen>
  );
}
