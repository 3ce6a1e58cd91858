import type { Context } from '../context';
import { getCollection } from '../lib/collections';
import { syncVisits } from '../visits/sync-visit';
import { syncFollow } from './sync-follow';

export async function syncBlock(context: Context, ownerId: string, blockedId: string): Promise<void> {
  await syncFollow(context, ownerId, blockedId);
  await syncFollow(context, blockedId, ownerId);
  const noteMarkers = getCollection(context, 'noteMarkers')
    .where('authorId', '==', blockedId)
    .where('placeOwnerId', '==', ownerId);
  await syncVisits(context, noteMarkers);
}
