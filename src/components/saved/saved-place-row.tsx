import { useRecord } from '@/hooks/use-records';
import { useBlockedIds } from '@/hooks/use-relations';
import { useIsOnline, useScope } from '@/hooks/use-scope';
import type { ReactNode } from 'react';
import { PlaceRow } from '../place/place-row';
import { SaveButton } from '../place/save-button';
import { Card } from '../ui/card';
import { Row } from '../ui/row';
import { SkeletonRows } from '../ui/skeleton';

/** Draws the device's copy of a saved place, which the account's sync keeps current. */
export function SavedPlaceRow({ placeId, collectionId }: { placeId: string; collectionId?: string }): ReactNode {
  const { caches, ownPlaceChanges } = useScope();
  const cachedPlace = useRecord(caches.places, placeId);
  const change = useRecord(ownPlaceChanges, placeId);
  const place = change ? change.place : cachedPlace;
  const blockedIds = useBlockedIds();
  const isOnline = useIsOnline();

  if (place?.status === 'published' && !blockedIds.has(place.ownerId))
    return <PlaceRow place={place} collectionId={collectionId} />;
  if (place === undefined && isOnline) return <SkeletonRows rowCount={1} />;
  return (
    <Card>
      {place === undefined ? (
        <Row icon="cloud-off" title="Not on this phone yet" description="It downloads when you’re back online." />
      ) : (
        <Row
          icon="map-pin-off"
          title="No longer available"
          description="Tap the bookmark to remove it."
          trailing={<SaveButton place={{ id: placeId, title: 'unavailable place' }} collectionId={collectionId} />}
        />
      )}
    </Card>
  );
}
