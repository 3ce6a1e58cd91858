import { CollectionGate } from '@/components/saved/collection-gate';
import { ReorderPlacesScreen } from '@/components/saved/reorder-screens';
import type { ReactNode } from 'react';

export default function ReorderPlacesRoute(): ReactNode {
  return <CollectionGate>{(collection) => <ReorderPlacesScreen collection={collection} />}</CollectionGate>;
}
