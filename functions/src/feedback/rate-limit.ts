import { HttpsError } from 'firebase-functions/https';
import type { Context } from '../context';
import { getCollection, getReference, getServerData } from '../lib/collections';
import { computeHash } from '../lib/hash';
import { deleteDocuments } from '../lib/paging';
import type { WritePlan } from '../lib/write-plan';

export const MAX_FEEDBACK_PER_WINDOW = 10;
export const FEEDBACK_WINDOW_MS = 60 * 60 * 1000;

/** `feedbackLimits/{hash of the user id or IP address}`. */
interface FeedbackLimit {
  requestCount: number;
  expiresAt: number;
}

/** Counts one request of `senderKey`. Throws "resource-exhausted" when the current window is full. */
export async function planRateLimit(context: Context, plan: WritePlan, senderKey: string, now: number): Promise<void> {
  const snapshot = await getReference(context, 'feedbackLimits', computeHash(senderKey)).get();
  const stored = getServerData<FeedbackLimit>(snapshot);
  const limit = stored && stored.expiresAt > now ? stored : { requestCount: 0, expiresAt: now + FEEDBACK_WINDOW_MS };
  if (limit.requestCount >= MAX_FEEDBACK_PER_WINDOW) {
    throw new HttpsError('resource-exhausted', `The limit is ${MAX_FEEDBACK_PER_WINDOW} requests per hour.`);
  }
  plan.replaceDocument(snapshot, { ...limit, requestCount: limit.requestCount + 1 });
}

export function deleteExpiredRateLimits(context: Context, now: number): Promise<void> {
  return deleteDocuments(getCollection(context, 'feedbackLimits').where('expiresAt', '<=', now));
}
