import { CollectionGate } from '@/components/saved/collection-gate';
import { CollectionScreen } from '@/components/saved/collection-screen';
import type { ReactNode } from 'react';

export default function CollectionRoute(): ReactNode {
  return <CollectionGate>{(collection) => <CollectionScreen collection={collection} />}</CollectionGate>;
}
