import { openTab } from '@/lib/navigation';
import type { ReactNode } from 'react';
import { EmptyState } from '../ui/empty-state';

export function NoSaves(): ReactNode {
  return (
    <EmptyState
      icon="bookmark"
      title="Nothing saved yet"
      message="Tap the bookmark on a place. Its story and photo stay on your phone, even offline."
      action={{ label: 'Explore the map', onPress: () => openTab('/') }}
    />
  );
}
