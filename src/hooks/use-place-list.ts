import { isPlaceOperation } from '@/services/outbox/operation';
import type { Place } from '@domain/schemas/place';
import { useEffect, useEffectEvent } from 'react';
import { type PagedList, type PagedQueryOptions, usePagedQuery } from './use-paged-query';
import { useRecords } from './use-records';
import { useBlockedIds } from './use-relations';
import { useScope } from './use-scope';

/** A paged list of places, without those of blocked users and with the account's own edits and deletions applied. */
export function usePlaceList(options: Omit<PagedQueryOptions<Place>, 'isVisible'>): PagedList<Place> {
  const { ownPlaceChanges, outbox } = useScope();
  const blockedIds = useBlockedIds();
  const changes = useRecords(ownPlaceChanges);
  const list = usePagedQuery({ ...options, isVisible: (place) => !blockedIds.has(place.ownerId) });

  const refreshList = useEffectEvent(() => list.retry());
  useEffect(
    () =>
      outbox.addListener(({ type, entry }) => {
        if (type === 'sent' && isPlaceOperation(entry.operation)) refreshList();
      }),
    [outbox],
  );

  const items = list.items.flatMap((place) => {
    const change = changes.find(({ id }) => id === place.id);
    return change ? (change.place ?? []) : place;
  });
  return { ...list, items };
}
