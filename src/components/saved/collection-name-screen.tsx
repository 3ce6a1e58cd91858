import { useScope } from '@/hooks/use-scope';
import { goBack } from '@/lib/navigation';
import { createCollection, renameCollection } from '@/store/actions/saved';
import type { Collection } from '@domain/schemas/saved';
import type { ReactNode } from 'react';
import { Screen } from '../ui/screen';
import { ScrollContent } from '../ui/scroll-content';
import { CollectionNameForm } from './collection-name-form';

/** Renames `collection`, or creates one when it is not given. */
export function CollectionNameScreen({ collection }: { collection?: Collection }): ReactNode {
  const scope = useScope();

  function saveName(name: string): void {
    if (collection) renameCollection(scope, collection, name);
    else createCollection(scope, name);
    goBack();
  }

  return (
    <Screen title={collection ? 'Rename collection' : 'New collection'}>
      <ScrollContent>
        <CollectionNameForm
          autoFocus
          currentName={collection?.name}
          submitLabel={collection ? 'Rename' : 'Create'}
          onSubmit={saveName}
        />
      </ScrollContent>
    </Screen>
  );
}
