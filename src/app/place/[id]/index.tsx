import { PlaceGate } from '@/components/place/place-gate';
import { PlaceScreen } from '@/components/place/place-screen';
import type { ReactNode } from 'react';

export default function PlaceRoute(): ReactNode {
  return <PlaceGate>{(place) => <PlaceScreen place={place} />}</PlaceGate>;
}
