import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import pLimit from 'p-limit';

const QUERY_PAGE_SIZE = 500;
const MAX_CONCURRENT_OPERATIONS = 10;

/** Runs every operation to its end, so that one failure does not block the rest, and then rethrows the first error. */
export async function runOperations(operations: (() => Promise<unknown>)[]): Promise<void> {
  const limit = pLimit(MAX_CONCURRENT_OPERATIONS);
  const results = await Promise.allSettled(operations.map((operation) => limit(operation)));
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) throw failure.reason;
}

/** Calls `handlePage` with each non-empty page of `query`, one page at a time. */
export async function forEachPage(
  query: Query,
  handlePage: (documents: QueryDocumentSnapshot[]) => Promise<unknown>,
): Promise<void> {
  let pageQuery: Query | null = query.limit(QUERY_PAGE_SIZE);
  while (pageQuery) {
    const documents: QueryDocumentSnapshot[] = (await pageQuery.get()).docs;
    if (documents.length > 0) await handlePage(documents);
    pageQuery = documents.length === QUERY_PAGE_SIZE ? pageQuery.startAfter(documents.at(-1)) : null;
  }
}

export function forEachDocument(
  query: Query,
  handleDocument: (document: QueryDocumentSnapshot) => Promise<unknown>,
): Promise<void> {
  return forEachPage(query, (documents) => runOperations(documents.map((document) => () => handleDocument(document))));
}

export function deleteDocuments(query: Query): Promise<void> {
  return forEachPage(query, (documents) => {
    const batch = query.firestore.batch();
    for (const document of documents) batch.delete(document.ref);
    return batch.commit();
  });
}
