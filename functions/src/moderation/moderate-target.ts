import {
  type ModerationLogEntry,
  moderationLogEntrySchema,
  moderationRequestSchema,
  type Target,
} from '@domain/schemas/moderation';
import type { User } from '@domain/schemas/user';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import type { Context } from '../context';
import { parseRequest, requireUserId } from '../lib/callable-input';
import { getCollection, getReference, getServerData, parseDocument } from '../lib/collections';
import { computeHash } from '../lib/hash';
import { readUser } from '../users/read-user';
import { reconcileUser } from '../users/reconcile-user';
import { deriveDecision, isRestoringAction, type Review } from './decision';
import { readSubject } from './subject';
import { syncTarget } from './sync-target';
import { getTargetKey, queryByTarget, queryOpenReports } from './target';

/** Reads the role from the user document, because token claims stay stale for an hour. */
async function requireModerator(context: Context, callerId: string | null): Promise<User> {
  const caller = await readUser(context, requireUserId(callerId));
  if (caller?.role !== 'moderator' || caller.banned || caller.deletionRequestedAt !== null) {
    throw new HttpsError('permission-denied', 'The caller is not an active moderator.');
  }
  return caller;
}

/** Lets a moderator unban or restore from the history after the content itself is gone. */
async function requireLogEntry(context: Context, target: Target): Promise<ModerationLogEntry> {
  const entries = await queryByTarget(context, 'moderationLog', target).limit(1).get();
  const entry = entries.empty ? null : parseDocument(moderationLogEntrySchema, entries.docs[0]);
  if (!entry) throw new HttpsError('not-found', `The target ${getTargetKey(target)} does not exist.`);
  return entry;
}

async function writeReview(
  context: Context,
  transaction: Transaction,
  target: Target,
  review: Omit<Review, 'isAutoHidden'>,
): Promise<void> {
  const [decision, moderationCase] = await transaction.getAll(
    getReference(context, 'moderationDecisions', getTargetKey(target)),
    getReference(context, 'moderationCases', getTargetKey(target)),
  );
  const openReports = await transaction.get(queryOpenReports(context, target));
  const isAutoHidden = moderationCase.get('isAutoHidden') === true;
  transaction.set(decision.ref, deriveDecision({ ...review, isAutoHidden }, getServerData(decision)));
  const status = isRestoringAction(review.action) ? 'dismissed' : 'actioned';
  for (const report of openReports.docs) transaction.update(report.ref, { status });
}

export async function moderateTarget(context: Context, callerId: string | null, data: unknown): Promise<null> {
  const moderator = await requireModerator(context, callerId);
  const { target, action } = parseRequest(moderationRequestSchema, data);
  const subject = await readSubject(context, target);
  const { ownerId, ownerHandle, title } = subject ?? (await requireLogEntry(context, target));
  if (action === 'ban' && ownerId === moderator.id) {
    throw new HttpsError('failed-precondition', 'A moderator cannot ban their own account.');
  }

  const changesBan = action === 'ban' || action === 'unban';
  await context.firestore.runTransaction(async (transaction) => {
    if (action !== 'unban') {
      const textHash = subject && computeHash(subject.authoredText);
      await writeReview(context, transaction, target, { action, ownerId, textHash });
    }
    if (changesBan) transaction.update(getReference(context, 'users', ownerId), { banned: action === 'ban' });
    transaction.create(getCollection(context, 'moderationLog').doc(), {
      ...target,
      ownerId,
      ownerHandle,
      title,
      action,
      moderatorHandle: moderator.handle,
      createdAt: FieldValue.serverTimestamp(),
    });
  });
  if (changesBan) await reconcileUser(context, ownerId);
  await syncTarget(context, target);
  return null;
}
