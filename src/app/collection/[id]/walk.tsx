import { CollectionGate } from '@/components/saved/collection-gate';
import { WalkScreen } from '@/components/walk/walk-screen';
import type { ReactNode } from 'react';

export default function WalkRoute(): ReactNode {
  return <CollectionGate>{(collection) => <WalkScreen collection={collection} />}</CollectionGate>;
}
