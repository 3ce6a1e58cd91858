import { PAGE_SIZE } from '@domain/limits';
import type { Page } from '@domain/page';
import {
  type DocumentReference,
  type DocumentSnapshot,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  query,
  type Query,
  type QuerySnapshot,
  runTransaction,
  startAfter,
} from 'firebase/firestore';
import type { z } from 'zod';
import { hasFailureCode } from '../failure';

// Offline, the SDK answers from its own empty cache. No function here passes such a reply on.

/** Starts a listener and returns the function that stops it. `onError` also ends it. */
export type Subscribe<Value> = (onValue: (value: Value) => void, onError: (error: unknown) => void) => () => void;

/** Returns null for a missing document or one that does not match `schema`. */
function parseDocument<Value>(snapshot: DocumentSnapshot, schema: z.ZodType<Value>): Value | null {
  if (!snapshot.exists()) return null;
  return schema.safeParse({ ...snapshot.data({ serverTimestamps: 'estimate' }), id: snapshot.id }).data ?? null;
}

function parseDocuments<Value>(snapshot: QuerySnapshot, schema: z.ZodType<Value>): Value[] {
  return snapshot.docs.map((document) => parseDocument(document, schema)).filter((value) => value !== null);
}

function createPage<Item>(
  snapshot: QuerySnapshot,
  source: Query,
  schema: z.ZodType<Item>,
  pageSize: number,
): Page<Item> {
  const fetchNext = (): Promise<Page<Item>> =>
    fetchPage(query(source, startAfter(snapshot.docs[pageSize - 1])), schema, pageSize);
  return { items: parseDocuments(snapshot, schema), fetchNext: snapshot.size === pageSize ? fetchNext : null };
}

async function parseRead<Value>(read: Promise<DocumentSnapshot>, schema: z.ZodType<Value>): Promise<Value | null> {
  try {
    return parseDocument(await read, schema);
  } catch (error) {
    if (hasFailureCode(error, 'permission_denied')) return null;
    throw error;
  }
}

/** Returns null when the document is missing or the rules hide it. */
export function fetchDocument<Value>(reference: DocumentReference, schema: z.ZodType<Value>): Promise<Value | null> {
  return parseRead(getDocFromServer(reference), schema);
}

/**
 * Like `fetchDocument`, but never older than the reply to an earlier write. It reads in a transaction, because
 * `getDocFromServer` answers from an open listener of the document, which can lag behind the latest commit.
 */
export function fetchCommittedDocument<Value>(
  reference: DocumentReference,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const read = runTransaction(reference.firestore, (transaction) => transaction.get(reference));
  return parseRead(read, schema);
}

export async function fetchDocuments<Item>(source: Query, schema: z.ZodType<Item>, maxCount?: number): Promise<Item[]> {
  return parseDocuments(await getDocsFromServer(maxCount ? query(source, limit(maxCount)) : source), schema);
}

export async function fetchPage<Item>(
  source: Query,
  schema: z.ZodType<Item>,
  pageSize = PAGE_SIZE,
): Promise<Page<Item>> {
  return createPage(await getDocsFromServer(query(source, limit(pageSize))), source, schema, pageSize);
}

/** Reports null when the document is missing or the rules hide it. */
export function watchDocument<Value>(reference: DocumentReference, schema: z.ZodType<Value>): Subscribe<Value | null> {
  return (onValue, onError) =>
    onSnapshot(
      reference,
      { includeMetadataChanges: true },
      (snapshot) => {
        if (!snapshot.metadata.fromCache) onValue(parseDocument(snapshot, schema));
      },
      (error) => (hasFailureCode(error, 'permission_denied') ? onValue(null) : onError(error)),
    );
}

/** Reports all results, in no particular order. Only changed documents are parsed, so the others keep their identity. */
export function watchDocuments<Item>(source: Query, schema: z.ZodType<Item>): Subscribe<Item[]> {
  return (onValue, onError) => {
    const items = new Map<string, Item>();
    function applySnapshot(snapshot: QuerySnapshot): void {
      for (const { type, doc } of snapshot.docChanges()) {
        const item = type === 'removed' ? null : parseDocument(doc, schema);
        if (item) items.set(doc.id, item);
        else items.delete(doc.id);
      }
      if (!snapshot.metadata.fromCache) onValue([...items.values()]);
    }
    return onSnapshot(source, { includeMetadataChanges: true }, applySnapshot, onError);
  };
}

export function watchFirstPage<Item>(
  source: Query,
  schema: z.ZodType<Item>,
  pageSize = PAGE_SIZE,
): Subscribe<Page<Item>> {
  return (onValue, onError) =>
    onSnapshot(
      query(source, limit(pageSize)),
      { includeMetadataChanges: true },
      (snapshot) => {
        if (!snapshot.metadata.fromCache) onValue(createPage(snapshot, source, schema, pageSize));
      },
      onError,
    );
}
