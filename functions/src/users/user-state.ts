import { computeReputation } from '@domain/reputation';
import { listUserSearchTexts, type User, type UserSummary } from '@domain/schemas/user';
import { buildSearchTerms } from '@domain/search/terms';
import type { DocumentData } from 'firebase-admin/firestore';
import { isEqual, pick } from 'lodash-es';
import { computeHash } from '../lib/hash';
import { addPendingTasks, type TaskQueue } from '../lib/pending-tasks';
import { hasReleasedUrls, type MediaState } from '../media/media-record';
import type { ModerationDecision } from '../moderation/decision';
import { USER_COUNT_FIELDS } from './user-counts';

/** What places, notes and activity need to know about a user. */
export interface Author {
  /** Null while the profile is not public. */
  summary: UserSummary | null;
  isBanned: boolean;
  isDeleting: boolean;
}

export type UserTask = 'copies' | 'moderation' | 'mediaRemoval';

/** `userMarkers/{userId}`. */
export interface UserMarker extends TaskQueue<UserTask> {
  /** Copies are made from this and not from the user document, so every value that was copied gets a fan-out. */
  author: Author;
  profileHash: string;
  media: MediaState;
}

/** Returns `user` as it must be stored. */
export function deriveUser(user: User, media: MediaState, decision: ModerationDecision | null): User {
  return {
    ...user,
    avatarUrl: media.isValid ? user.avatarUrl : null,
    isPublic: !user.banned && user.deletionRequestedAt === null && !decision?.isHiddenByModerator,
  };
}

/** Lists the fields of a user document that the server fills in or corrects. */
export function getUserServerFields(user: User): DocumentData {
  return {
    ...pick(user, 'avatarUrl', 'role', 'banned', 'isPublic', ...USER_COUNT_FIELDS),
    reputation: computeReputation(user),
    ...(user.deletionRequestedAt === null && { deletionRequestedAt: null }),
    searchTerms: buildSearchTerms(listUserSearchTexts(user)),
  };
}

export function deriveUserMarker(user: User, media: MediaState, previous: UserMarker | null): UserMarker {
  const summary = pick(user, 'handle', 'displayName', 'avatarUrl');
  const author = {
    summary: user.isPublic ? summary : null,
    isBanned: user.banned,
    isDeleting: user.deletionRequestedAt !== null,
  };
  const profileHash = computeHash([summary, user.bio]);
  const taskQueue = addPendingTasks(previous, {
    copies: !isEqual(author, previous?.author),
    moderation: profileHash !== previous?.profileHash,
    mediaRemoval: hasReleasedUrls(previous?.media, media),
  });
  return { author, profileHash, media, ...taskQueue };
}

export function clearUserTasks(marker: UserMarker): UserMarker {
  return { ...marker, pendingTasks: [] };
}
