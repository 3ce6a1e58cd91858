import { joinIds } from '@domain/documents';
import type { ReportContent, Target } from '@domain/schemas/moderation';
import type { VisitContent } from '@domain/schemas/visit';
import type { AccountScope } from '../account/account-scope';
import type { PlaceReference } from './saved';

export function deletePlace({ drafts, outbox }: AccountScope, { id, title }: PlaceReference): void {
  drafts.withdrawSubmission(id);
  drafts.discardDraft(id);
  outbox.enqueue({ kind: 'placeDeletion', id }, title);
}

/** Null `content` removes the visit. */
export function setVisit({ userId, outbox }: AccountScope, place: PlaceReference, content: VisitContent | null): void {
  const id = joinIds(userId, place.id);
  const record = content && {
    id,
    ownerId: userId,
    placeId: place.id,
    verdict: content.verdict,
    note: content.note,
    visitedAt: Date.now(),
  };
  outbox.enqueue({ kind: 'visits', id, record }, place.title);
}

export function reportTarget({ userId, outbox }: AccountScope, target: Target, content: ReportContent): void {
  const id = joinIds(userId, target.targetType, target.targetId);
  outbox.enqueue({ kind: 'report', id, target, content }, target.targetType);
}
