import type { User } from './schemas/user';

export type ReputationInputs = Pick<User, 'placeCount' | 'receivedSaveCount' | 'followerCount'>;

export const REPUTATION_POINTS = { place: 10, save: 2, follower: 1 } as const;

export function computeReputation({ placeCount, receivedSaveCount, followerCount }: ReputationInputs): number {
  return (
    placeCount * REPUTATION_POINTS.place +
    receivedSaveCount * REPUTATION_POINTS.save +
    followerCount * REPUTATION_POINTS.follower
  );
}
