import { COLLECTIONS } from '@domain/documents';
import type { CollectionReference, DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';
import type { z } from 'zod';
import type { Context } from '../context';

/** No security rule matches these collections, so only the Admin SDK reaches them. */
const SERVER_COLLECTIONS = {
  userMarkers: 'userMarkers',
  placeMarkers: 'placeMarkers',
  saveMarkers: 'saveMarkers',
  followMarkers: 'followMarkers',
  noteMarkers: 'noteMarkers',
  noteCounters: 'noteCounters',
  moderationDecisions: 'moderationDecisions',
  mediaRecords: 'mediaRecords',
  uploadPurges: 'uploadPurges',
  feedbackLimits: 'feedbackLimits',
} as const;

const ALL_COLLECTIONS = { ...COLLECTIONS, ...SERVER_COLLECTIONS };
export type CollectionName = keyof typeof ALL_COLLECTIONS;

export function getCollection({ firestore }: Context, name: CollectionName): CollectionReference {
  return firestore.collection(ALL_COLLECTIONS[name]);
}

export function getPath(name: CollectionName, id: string): string {
  return `${ALL_COLLECTIONS[name]}/${id}`;
}

export function getReference(context: Context, name: CollectionName, id: string): DocumentReference {
  return getCollection(context, name).doc(id);
}

/** Reads the documents in one request, and returns them in the order of `keys`. */
export function readDocuments(context: Context, ...keys: [CollectionName, string][]): Promise<DocumentSnapshot[]> {
  return context.firestore.getAll(...keys.map(([name, id]) => getReference(context, name, id)));
}

export async function readDocumentsById(
  context: Context,
  name: CollectionName,
  ids: string[],
): Promise<DocumentSnapshot[]> {
  return ids.length === 0 ? [] : context.firestore.getAll(...ids.map((id) => getReference(context, name, id)));
}

/** Returns null for a missing document. */
export function parseDocument<T>(schema: z.ZodType<T>, snapshot: DocumentSnapshot): T | null {
  return snapshot.exists ? schema.parse({ ...snapshot.data(), id: snapshot.id }) : null;
}

/** Returns the data of a document that only the server writes, unvalidated, or null when it is missing. */
export function getServerData<T>(snapshot: DocumentSnapshot): T | null {
  return (snapshot.data() as T | undefined) ?? null;
}

/** The inverse of `joinIds`. */
export function splitIds(documentId: string): string[] {
  return documentId.split('_');
}
