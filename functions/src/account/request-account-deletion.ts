import { FieldValue } from 'firebase-admin/firestore';
import type { Context } from '../context';
import { requireUserId } from '../lib/callable-input';
import { getReference } from '../lib/collections';
import { readUser } from '../users/read-user';
import { syncUser } from '../users/sync-user';
import { deleteSignIn } from './delete-sign-in';

/** Disables the sign-in and hides the profile, places and notes. The scheduled purge removes the data. */
export async function requestAccountDeletion(context: Context, callerId: string | null): Promise<null> {
  const userId = requireUserId(callerId);
  const user = await readUser(context, userId);
  if (!user) {
    // An unfinished sign-up has stored nothing but the sign-in.
    await deleteSignIn(context, userId);
    return null;
  }
  // The request is stored first: a disabled user could not repeat a call that failed halfway.
  if (user.deletionRequestedAt === null) {
    await getReference(context, 'users', userId).update({
      deletionRequestedAt: FieldValue.serverTimestamp(),
      isPublic: false,
    });
  }
  await context.auth.updateUser(userId, { disabled: true });
  await context.auth.revokeRefreshTokens(userId);
  await syncUser(context, userId);
  return null;
}
