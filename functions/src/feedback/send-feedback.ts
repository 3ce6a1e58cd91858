import { feedbackRequestSchema } from '@domain/schemas/feedback';
import { FieldValue } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import type { Context } from '../context';
import { parseRequest } from '../lib/callable-input';
import { getReference } from '../lib/collections';
import { reconcileDocuments } from '../lib/reconcile';
import { createFeedbackMediaSubject } from '../media/media-subjects';
import { planMediaClaims } from '../media/plan-media-records';
import { readUser } from '../users/read-user';
import { planRateLimit } from './rate-limit';

export interface FeedbackSender {
  userId: string | null;
  ipAddress: string;
}

/** A caller without a profile, or whose account is being deleted, is a guest: no purge would remove their id. */
async function resolveUserId(context: Context, callerId: string | null): Promise<string | null> {
  const user = callerId === null ? null : await readUser(context, callerId);
  return user && user.deletionRequestedAt === null ? user.id : null;
}

export async function sendFeedback(
  context: Context,
  sender: FeedbackSender,
  data: unknown,
  now: number,
): Promise<null> {
  const { id, ...content } = parseRequest(feedbackRequestSchema, data);
  const userId = await resolveUserId(context, sender.userId);
  const mediaSubject = createFeedbackMediaSubject({ id, userId, screenshotUrl: content.screenshotUrl });
  await reconcileDocuments(context, async (plan) => {
    const snapshot = await getReference(context, 'feedback', id).get();
    if (snapshot.exists) return;
    await planRateLimit(context, plan, userId ?? sender.ipAddress, now);
    if (!(await planMediaClaims(context, plan, mediaSubject))) {
      throw new HttpsError(
        'invalid-argument',
        'screenshotUrl is outside the media store or belongs to another account.',
      );
    }
    plan.replaceDocument(snapshot, { ...content, userId, createdAt: FieldValue.serverTimestamp() });
  });
  return null;
}
