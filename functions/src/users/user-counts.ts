import { computeReputation } from '@domain/reputation';
import type { User } from '@domain/schemas/user';
import type { Context } from '../context';
import { getReference } from '../lib/collections';
import type { WritePlan } from '../lib/write-plan';

export const USER_COUNT_FIELDS = ['placeCount', 'receivedSaveCount', 'followerCount', 'followingCount'] as const;
export type UserCounts = Pick<User, (typeof USER_COUNT_FIELDS)[number]>;

const ZERO_COUNTS: UserCounts = { placeCount: 0, receivedSaveCount: 0, followerCount: 0, followingCount: 0 };

/** Reputation is linear in the counts, so it changes in the same write by the reputation of the deltas. */
export function planCountChanges(context: Context, plan: WritePlan, userId: string, deltas: Partial<UserCounts>): void {
  const allDeltas = { ...ZERO_COUNTS, ...deltas };
  plan.incrementFields(getReference(context, 'users', userId), {
    ...allDeltas,
    reputation: computeReputation(allDeltas),
  });
}
