import { getActivityPath } from '@domain/documents';
import { type DocumentSnapshot, type Query, Timestamp } from 'firebase-admin/firestore';
import { cloneDeepWith, omit } from 'lodash-es';
import type { Context } from '../context';
import { requireUserId } from '../lib/callable-input';
import { getReference } from '../lib/collections';
import { OWNED_COLLECTION_NAMES, queryOwnedDocuments } from './owned-documents';

/** These repeat other fields in a form that only queries use. */
const INDEX_FIELDS = ['searchTerms', 'tileKeys', 'titleFolded', 'geohash', 'isPopular'];

function serializeDocument(snapshot: DocumentSnapshot): unknown {
  const data = { id: snapshot.id, ...omit(snapshot.data(), INDEX_FIELDS) };
  return cloneDeepWith(data, (value) => (value instanceof Timestamp ? value.toDate().toISOString() : undefined));
}

async function exportDocuments(query: Query): Promise<unknown[]> {
  return (await query.get()).docs.map(serializeDocument);
}

export async function exportAccountData(context: Context, callerId: string | null): Promise<Record<string, unknown>> {
  const userId = requireUserId(callerId);
  const signIn = await context.auth.getUser(userId);
  const profile = await getReference(context, 'users', userId).get();
  const accountData: Record<string, unknown> = {
    account: { id: userId, email: signIn.email ?? null },
    profile: profile.exists ? serializeDocument(profile) : null,
    activity: await exportDocuments(context.firestore.collection(getActivityPath(userId))),
  };
  for (const name of OWNED_COLLECTION_NAMES) {
    accountData[name] = await exportDocuments(queryOwnedDocuments(context, name, userId));
  }
  return accountData;
}
