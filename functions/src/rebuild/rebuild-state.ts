import { joinIds } from '@domain/documents';
import type { Target } from '@domain/schemas/moderation';
import { type Place, placeSchema } from '@domain/schemas/place';
import { type User, userSchema } from '@domain/schemas/user';
import { type Visit, visitSchema } from '@domain/schemas/visit';
import type { Context } from '../context';
import { getPath } from '../lib/collections';
import type { ModerationDecision } from '../moderation/decision';
import { getTargetKey } from '../moderation/target';
import { isTombstone } from '../places/place-state';
import { DifferenceWriter } from './difference-writer';
import {
  filterDocuments,
  findServerData,
  loadCollection,
  loadDocuments,
  parseDocuments,
  type StoredDocuments,
} from './stored-documents';

/** The writer and the source documents that several steps of a rebuild share. Parsed documents are keyed by id. */
export interface RebuildState {
  context: Context;
  writer: DifferenceWriter;
  storedUsers: StoredDocuments;
  storedPlaces: StoredDocuments;
  storedActivity: StoredDocuments;
  users: Map<string, User>;
  places: Map<string, Place>;
  visits: Map<string, Visit>;
  isBlocked(ownerId: string, blockedId: string): boolean;
  findDecision(target: Target): ModerationDecision | null;
}

export async function loadRebuildState(context: Context): Promise<RebuildState> {
  const storedUsers = await loadCollection(context, 'users');
  const storedPlaces = filterDocuments(await loadCollection(context, 'places'), (data) => !isTombstone(data));
  const blocks = await loadCollection(context, 'blocks');
  const decisions = await loadCollection(context, 'moderationDecisions');
  return {
    context,
    writer: new DifferenceWriter(context.firestore),
    storedUsers,
    storedPlaces,
    storedActivity: await loadDocuments(context.firestore.collectionGroup('activity')),
    users: parseDocuments(userSchema, storedUsers),
    places: parseDocuments(placeSchema, storedPlaces),
    visits: parseDocuments(visitSchema, await loadCollection(context, 'visits')),
    isBlocked: (ownerId, blockedId) => blocks.has(getPath('blocks', joinIds(ownerId, blockedId))),
    findDecision: (target) => findServerData(decisions, getPath('moderationDecisions', getTargetKey(target))),
  };
}
