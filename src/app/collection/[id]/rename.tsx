import { CollectionGate } from '@/components/saved/collection-gate';
import { CollectionNameScreen } from '@/components/saved/collection-name-screen';
import type { ReactNode } from 'react';

export default function RenameCollectionRoute(): ReactNode {
  return <CollectionGate>{(collection) => <CollectionNameScreen collection={collection} />}</CollectionGate>;
}
