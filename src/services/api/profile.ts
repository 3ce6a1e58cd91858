import { COLLECTIONS, getDefaultCollectionId } from '@domain/documents';
import { DEFAULT_COLLECTION_NAME } from '@domain/schemas/saved';
import type { ProfileContent, SignUpProfile } from '@domain/schemas/user';
import { doc, runTransaction, serverTimestamp } from 'firebase/firestore';
import type { FirebaseClients } from '../contracts/services';
import { Failure, hasFailureCode } from '../failure';
import { fetchUserIdByHandle } from './users';

// Both writes are transactions: offline they fail, where a plain write would stay pending.

/** Claims the handle and creates the profile with its default collection. Does nothing when the profile exists. */
export async function createProfile(
  firebase: FirebaseClients,
  userId: string,
  { handle, displayName }: SignUpProfile,
): Promise<void> {
  const { firestore } = firebase;
  const userReference = doc(firestore, COLLECTIONS.users, userId);
  const handleReference = doc(firestore, COLLECTIONS.handles, handle);
  try {
    await runTransaction(firestore, async (transaction) => {
      if ((await transaction.get(userReference)).exists()) return;
      if ((await transaction.get(handleReference)).exists()) throw new Failure('handle_taken');
      const now = serverTimestamp();
      transaction.set(handleReference, { userId });
      transaction.set(userReference, {
        handle,
        displayName,
        bio: '',
        avatarUrl: null,
        rulesAcceptedAt: now,
        createdAt: now,
      });
      transaction.set(doc(firestore, COLLECTIONS.collections, getDefaultCollectionId(userId)), {
        ownerId: userId,
        name: DEFAULT_COLLECTION_NAME,
        isDefault: true,
        order: 0,
      });
    });
  } catch (error) {
    // The rules refuse the loser of a race for the handle before the transaction can retry.
    const isHandleTaken = hasFailureCode(error, 'permission_denied') && (await fetchUserIdByHandle(firebase, handle));
    throw isHandleTaken ? new Failure('handle_taken') : error;
  }
}

export async function updateProfile(
  { firestore }: FirebaseClients,
  userId: string,
  content: ProfileContent & { avatarUrl: string | null },
): Promise<void> {
  await runTransaction(firestore, async (transaction) => {
    transaction.update(doc(firestore, COLLECTIONS.users, userId), content);
  });
}
