import { derivePlaceIndexFields, POPULAR_SAVE_COUNT } from '@domain/place-index-fields';
import { type HiddenReason, hiddenReasonSchema, type Place, placeSchema } from '@domain/schemas/place';
import type { DocumentData, DocumentSnapshot } from 'firebase-admin/firestore';
import { pick } from 'lodash-es';
import { parseDocument } from '../lib/collections';
import type { MediaState } from '../media/media-record';
import type { ModerationDecision } from '../moderation/decision';
import type { Author } from '../users/user-state';

/** All that remains of a purged place. It keeps the id from being used again. */
export const PLACE_TOMBSTONE = { status: 'deleted' } as const;

/** The state outside a place document that decides whether the place is visible. */
export interface PlaceInputs {
  owner: Author | null;
  decision: ModerationDecision | null;
  isAutoHidden: boolean;
  media: MediaState;
}

export function isTombstone(data: DocumentData): boolean {
  return data.ownerId === undefined;
}

/** Returns null for a missing document and for a tombstone. */
export function parsePlace(snapshot: DocumentSnapshot): Place | null {
  return isTombstone(snapshot.data() ?? PLACE_TOMBSTONE) ? null : parseDocument(placeSchema, snapshot);
}

function listHiddenReasons({ owner, decision, isAutoHidden, media }: PlaceInputs): HiddenReason[] {
  const isReasonActive: Record<HiddenReason, boolean | undefined> = {
    reports: isAutoHidden || decision?.areReportsUpheld,
    moderator: decision?.isHiddenByModerator,
    ban: owner?.isBanned,
    account_deletion: owner?.isDeleting,
    invalid_media: !media.isValid,
  };
  return hiddenReasonSchema.options.filter((reason) => isReasonActive[reason]);
}

/** Returns `place` as it must be stored. The status "deleted" is final. */
export function derivePlace(place: Place, inputs: PlaceInputs): Place {
  const hiddenReasons = listHiddenReasons(inputs);
  const visibility = hiddenReasons.length > 0 ? 'hidden' : 'published';
  const status = place.status === 'deleted' ? 'deleted' : visibility;
  return { ...place, owner: inputs.owner?.summary ?? null, hiddenReasons, status };
}

/** Lists the fields of a place document that the server fills in or corrects. */
export function getPlaceServerFields(place: Place): DocumentData {
  return {
    ...derivePlaceIndexFields(place),
    ...pick(place, 'owner', 'status', 'hiddenReasons', 'saveCount', 'visitSummary'),
    isPopular: place.saveCount >= POPULAR_SAVE_COUNT,
  };
}
