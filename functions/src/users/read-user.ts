import { type User, userSchema } from '@domain/schemas/user';
import type { Context } from '../context';
import { getReference, getServerData, parseDocument, readDocuments } from '../lib/collections';
import type { Author, UserMarker } from './user-state';

/** Applies until the sign-up trigger has run. That trigger then updates every copy. */
const UNPROCESSED_AUTHOR: Author = { summary: null, isBanned: false, isDeleting: false };

export async function readUser(context: Context, userId: string): Promise<User | null> {
  return parseDocument(userSchema, await getReference(context, 'users', userId).get());
}

/** Returns null when the user document does not exist. */
export async function readAuthor(context: Context, userId: string): Promise<Author | null> {
  const [user, marker] = await readDocuments(context, ['users', userId], ['userMarkers', userId]);
  if (!user.exists) return null;
  return getServerData<UserMarker>(marker)?.author ?? UNPROCESSED_AUTHOR;
}
