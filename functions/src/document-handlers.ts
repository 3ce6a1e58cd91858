import { joinIds } from '@domain/documents';
import { targetSchema } from '@domain/schemas/moderation';
import type { Context } from './context';
import { type CollectionName, splitIds } from './lib/collections';
import { syncTarget } from './moderation/sync-target';
import { handlePlaceWrite } from './places/sync-place';
import { deleteOrphanedSaves, syncSave } from './saves/sync-save';
import { syncBlock } from './social/sync-block';
import { syncFollow } from './social/sync-follow';
import { handleUserWrite } from './users/sync-user';
import { syncVisit } from './visits/sync-visit';

type DocumentHandler = (context: Context, documentId: string) => Promise<void>;

/** Events arrive at least once and in any order, so a handler gets only the document id and reads the present state. */
export const DOCUMENT_HANDLERS = {
  users: handleUserWrite,
  places: handlePlaceWrite,
  collections: deleteOrphanedSaves,
  visits: syncVisit,
  savedPlaces: (context, saveId) => {
    const [saverId, , placeId] = splitIds(saveId);
    return syncSave(context, saverId, placeId);
  },
  follows: (context, followId) => {
    const [followerId, followeeId] = splitIds(followId);
    return syncFollow(context, followerId, followeeId);
  },
  blocks: (context, blockId) => {
    const [ownerId, blockedId] = splitIds(blockId);
    return syncBlock(context, ownerId, blockedId);
  },
  reports: (context, reportId) => {
    const [, targetType, ...targetIds] = splitIds(reportId);
    return syncTarget(context, targetSchema.parse({ targetType, targetId: joinIds(...targetIds) }));
  },
} satisfies Partial<Record<CollectionName, DocumentHandler>>;

export type TriggerCollectionName = keyof typeof DOCUMENT_HANDLERS;
