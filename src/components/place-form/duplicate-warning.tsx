import { useRecords } from '@/hooks/use-records';
import { useBlockedIds } from '@/hooks/use-relations';
import { useIsOnline, useScope } from '@/hooks/use-scope';
import { selectPublishedPlaces } from '@/store/account/caches';
import { fetchNeighbours } from '@/store/actions/place-lists';
import { findDuplicate } from '@domain/duplicates';
import { placeContentSchema } from '@domain/schemas/place';
import { skipToken, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { PlaceRow } from '../place/place-row';
import { Notice } from '../ui/notice';
import type { PlaceForm } from './use-place-form';

export function DuplicateWarning({ form, placeId }: { form: PlaceForm; placeId: string }): ReactNode {
  const scope = useScope();
  const isOnline = useIsOnline();
  const blockedIds = useBlockedIds();
  const ownPlaces = selectPublishedPlaces(useRecords(scope.ownPlaceChanges).map((change) => change.place));
  const [position, category, title] = useWatch({ control: form.control, name: ['position', 'category', 'title'] });
  const { data: neighbours } = useQuery({
    queryKey: [scope.userId, 'neighbours', position, category, isOnline],
    queryFn: position && category ? () => fetchNeighbours(scope, position, category) : skipToken,
  });
  const validTitle = placeContentSchema.shape.title.safeParse(title).data;
  if (!position || !category || !validTitle) return null;

  const candidates = [...ownPlaces, ...(neighbours?.items ?? [])].filter((place) => !blockedIds.has(place.ownerId));
  const duplicate = findDuplicate({ id: placeId, title: validTitle, category, ...position }, candidates);
  return (
    duplicate && (
      <Notice tone="warning" message="This may already be on the map. If yours is a different place, carry on.">
        <PlaceRow place={duplicate} origin={position} />
      </Notice>
    )
  );
}
