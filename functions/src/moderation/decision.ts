import type { ModerationAction } from '@domain/schemas/moderation';

/** `moderationDecisions/{targetType}_{targetId}`. It is stored apart from the target, so no edit can undo it. */
export interface ModerationDecision {
  ownerId: string;
  isHiddenByModerator: boolean;
  /** Keeps a place hidden after the reports that hid it were closed as "actioned". */
  areReportsUpheld: boolean;
  /** The word filter skips the text with this hash. */
  reviewedTextHash: string | null;
}

export interface Review {
  action: Exclude<ModerationAction, 'unban'>;
  ownerId: string;
  isAutoHidden: boolean;
  /** Null when the content no longer exists. */
  textHash: string | null;
}

export function isRestoringAction(action: ModerationAction): boolean {
  return action === 'dismiss' || action === 'restore';
}

export function deriveDecision(review: Review, previous: ModerationDecision | null): ModerationDecision {
  const reviewed = { ownerId: review.ownerId, reviewedTextHash: review.textHash };
  if (isRestoringAction(review.action)) return { ...reviewed, isHiddenByModerator: false, areReportsUpheld: false };
  return {
    ...reviewed,
    isHiddenByModerator: review.action === 'hide' || previous?.isHiddenByModerator === true,
    areReportsUpheld: review.isAutoHidden || previous?.areReportsUpheld === true,
  };
}
