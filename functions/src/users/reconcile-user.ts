import { userSchema } from '@domain/schemas/user';
import { isEqual } from 'lodash-es';
import type { Context } from '../context';
import { getReference, getServerData, parseDocument, readDocuments } from '../lib/collections';
import { reconcileDocuments } from '../lib/reconcile';
import type { WritePlan } from '../lib/write-plan';
import { createUserMediaSubject } from '../media/media-subjects';
import { planMediaRecords } from '../media/plan-media-records';
import { getTargetKey } from '../moderation/target';
import { deriveUser, deriveUserMarker, getUserServerFields, type UserMarker } from './user-state';

async function planUser(context: Context, plan: WritePlan, userId: string): Promise<void> {
  const [userSnapshot, markerSnapshot, decisionSnapshot] = await readDocuments(
    context,
    ['users', userId],
    ['userMarkers', userId],
    ['moderationDecisions', getTargetKey({ targetType: 'user', targetId: userId })],
  );
  const storedUser = parseDocument(userSchema, userSnapshot);
  if (!storedUser) return plan.replaceDocument(markerSnapshot, null);

  const previous = getServerData<UserMarker>(markerSnapshot);
  const subject = createUserMediaSubject(storedUser);
  const isAvatarChecked = previous !== null && isEqual(previous.media.urls, subject.urls);
  const media = isAvatarChecked ? previous.media : await planMediaRecords(context, plan, subject, previous?.media);
  const user = deriveUser(storedUser, media, getServerData(decisionSnapshot));
  plan.updateFields(userSnapshot, getUserServerFields(user));
  plan.replaceDocument(markerSnapshot, deriveUserMarker(user, media, previous));
}

/** Updates the server's fields of a user and records the fan-out. Returns true when it wrote the user document. */
export async function reconcileUser(context: Context, userId: string): Promise<boolean> {
  const writtenPaths = await reconcileDocuments(context, (plan) => planUser(context, plan, userId));
  return writtenPaths.includes(getReference(context, 'users', userId).path);
}
