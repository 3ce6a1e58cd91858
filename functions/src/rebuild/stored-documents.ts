import type { DocumentData, Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { z } from 'zod';
import type { Context } from '../context';
import { type CollectionName, getCollection } from '../lib/collections';
import { createStoredDocument, type StoredDocument } from '../lib/stored-document';

/** Documents by path. */
export type StoredDocuments = Map<string, StoredDocument>;

export async function loadDocuments(query: Query): Promise<StoredDocuments> {
  const documents: StoredDocuments = new Map();
  for await (const snapshot of query.stream() as AsyncIterable<QueryDocumentSnapshot>) {
    documents.set(snapshot.ref.path, createStoredDocument(snapshot));
  }
  return documents;
}

export function loadCollection(context: Context, name: CollectionName): Promise<StoredDocuments> {
  return loadDocuments(getCollection(context, name));
}

export function filterDocuments(
  documents: StoredDocuments,
  isIncluded: (data: DocumentData) => boolean,
): StoredDocuments {
  return new Map([...documents].filter(([, { data }]) => isIncluded(data)));
}

/** Returns the parsed documents by id. */
export function parseDocuments<T>(schema: z.ZodType<T>, documents: StoredDocuments): Map<string, T> {
  return new Map([...documents.values()].map(({ id, data }) => [id, schema.parse({ ...data, id })]));
}

/** Returns the data of a document that only the server writes, unvalidated, or null when it is missing. */
export function findServerData<T>(documents: StoredDocuments, path: string): T | null {
  return (documents.get(path)?.data as T | undefined) ?? null;
}
