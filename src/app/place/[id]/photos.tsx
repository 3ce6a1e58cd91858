import { PhotoViewer } from '@/components/place/photo-viewer';
import { PlaceGate } from '@/components/place/place-gate';
import type { ReactNode } from 'react';

export default function PhotosRoute(): ReactNode {
  return <PlaceGate>{(place) => <PhotoViewer place={place} />}</PlaceGate>;
}
