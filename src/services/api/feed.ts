import { type Bounds, splitAtAntimeridian } from '@domain/geo/bounds';
import type { Page } from '@domain/page';
import { type FeedEntry, feedEntrySchema } from '@domain/schemas/social';
import type { FirebaseClients } from '../contracts/services';
import { fetchDocuments, type Subscribe, watchFirstPage } from '../firebase/reads';
import { queryFeed } from '../queries/account-queries';
import { queryFeedInBox } from '../queries/place-queries';

/** A result of this length may be incomplete. */
export const MAX_FEED_ENTRIES_PER_VIEW = 500;

export function watchFeed({ firestore }: FirebaseClients, userId: string): Subscribe<Page<FeedEntry>> {
  return watchFirstPage(queryFeed(firestore, userId), feedEntrySchema);
}

export async function fetchFeedInBounds(
  { firestore }: FirebaseClients,
  userId: string,
  bounds: Bounds,
): Promise<FeedEntry[]> {
  const reads = splitAtAntimeridian(bounds).map((box) =>
    fetchDocuments(queryFeedInBox(firestore, userId, box), feedEntrySchema, MAX_FEED_ENTRIES_PER_VIEW),
  );
  return (await Promise.all(reads)).flat();
}
