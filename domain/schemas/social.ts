import { z } from 'zod';
import { pinSchema } from '../map/pin';
import { timestampSchema } from './fields';
import { userSummarySchema } from './user';
import { verdictSchema } from './visit';

/** `follows/{followerId}_{followeeId}`. */
export const followSchema = z.object({
  id: z.string(),
  followerId: z.string(),
  followeeId: z.string(),
  createdAt: timestampSchema,
});
export type Follow = z.output<typeof followSchema>;

/** `blocks/{ownerId}_{blockedId}`. */
export const blockSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  blockedId: z.string(),
  createdAt: timestampSchema,
});

/** `users/{userId}/feed/{placeId}`. It carries the pin, so the "Following" map reads no places. */
export const feedEntrySchema = pinSchema.extend({ publishedAt: timestampSchema });
export type FeedEntry = z.output<typeof feedEntrySchema>;

const activityFields = { id: z.string(), createdAt: timestampSchema };
const actorFields = { actorId: z.string(), actor: userSummarySchema };
const placeFields = { placeId: z.string(), placeTitle: z.string() };

/** `users/{userId}/activity/{id}`. */
export const activitySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('follow'), ...activityFields, ...actorFields }),
  z.object({ type: z.literal('visit'), ...activityFields, ...actorFields, ...placeFields, verdict: verdictSchema }),
  z.object({ type: z.literal('place_hidden'), ...activityFields, ...placeFields }),
  z.object({ type: z.literal('place_restored'), ...activityFields, ...placeFields }),
]);
export type Activity = z.output<typeof activitySchema>;

/** `readMarks/{userId}`. `activityReadAt` is the `createdAt` of the newest entry seen, so never in the future. */
export const readMarkSchema = z.object({ id: z.string(), ownerId: z.string(), activityReadAt: timestampSchema });
