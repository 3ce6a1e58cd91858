import { isPlaceOperation, type Operation } from '@/services/outbox/operation';
import type { PlaceSubmission } from '@domain/schemas/draft';
import { type Place, type PlaceImage, placeSchema } from '@domain/schemas/place';
import { compact, uniqBy } from 'lodash-es';
import { createMemoizedList, type ReadableTable } from '../core/table-store';
import type { Caches } from './caches';
import type { CellSubscriptions } from './cell-subscriptions';
import type { Outbox } from './outbox';
import type { PhotoUploads } from './photo-uploads';
import { addScopeCleanup, type ScopeContext } from './scope-context';

export interface OwnPlaceChange {
  id: string;
  /** Null for a deletion. */
  place: Place | null;
  photos: PlaceImage[];
  isSent: boolean;
  /** The version that the watched map cells count. Null when they count none. */
  countedPlace: Place | null;
}

interface Dependencies {
  outbox: Outbox;
  uploads: PhotoUploads;
  caches: Caches;
  cellSubscriptions: CellSubscriptions;
}

/** How long a sent change stays overlaid, which covers the time that the server takes to update map cells. */
const SENT_CHANGE_LIFETIME_MS = 20_000;

/** The account's new, edited and deleted places that the server's derived data does not show yet. */
export function createOwnPlaceChanges(
  context: ScopeContext,
  { outbox, uploads, caches, cellSubscriptions }: Dependencies,
): ReadableTable<OwnPlaceChange> {
  /** Oldest first. */
  let sentChanges: OwnPlaceChange[] = [];

  function createPlace(id: string, { content, photos }: PlaceSubmission): Place {
    const base = caches.places.get(id) ?? { id, ownerId: context.userId, status: 'published', createdAt: Date.now() };
    return placeSchema.parse({
      ...base,
      ...content,
      cover: photos[0],
      photoCount: photos.length,
      updatedAt: Date.now(),
    });
  }

  function createChange(operation: Operation, isSent: boolean): OwnPlaceChange | null {
    if (!isPlaceOperation(operation)) return null;
    const { id } = operation;
    const countedPlace = operation.kind === 'place' && operation.isNew ? null : (caches.places.get(id) ?? null);
    if (operation.kind !== 'place') return { id, place: null, photos: [], isSent, countedPlace };
    const submission = isSent ? uploads.resolveUrls(id, operation.submission) : operation.submission;
    return { id, place: createPlace(id, submission), photos: submission.photos, isSent, countedPlace };
  }

  const { list, subscribe, invalidate } = createMemoizedList(() => {
    const pendingChanges = compact(outbox.list().map((entry) => createChange(entry.operation, false)));
    return uniqBy([...sentChanges, ...pendingChanges].reverse(), 'id');
  });

  outbox.subscribe(() => {
    const hasPlaceEntry = outbox.list().some((entry) => isPlaceOperation(entry.operation));
    if (hasPlaceEntry || list().length > 0) invalidate();
  });
  outbox.addListener(({ type, entry }) => {
    const change = type === 'sent' ? createChange(entry.operation, true) : null;
    if (!change) return;
    caches.places.put(change.id, change.place);
    caches.photos.put(change.id, change.photos);
    sentChanges = [...sentChanges, change];
    const timer = setTimeout(() => {
      sentChanges = sentChanges.slice(1);
      invalidate();
    }, SENT_CHANGE_LIFETIME_MS);
    addScopeCleanup(context, () => clearTimeout(timer));
  });
  // A cell does not name the places that it counts, so the first update after a write is taken to include it.
  cellSubscriptions.cells.subscribe(() => {
    if (sentChanges.every((change) => change.countedPlace === change.place)) return;
    sentChanges = sentChanges.map((change) => ({ ...change, countedPlace: change.place }));
    invalidate();
  });

  return { get: (id) => list().find((change) => change.id === id), list, subscribe };
}
