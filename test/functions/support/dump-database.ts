import type { DocumentData, DocumentReference, Firestore } from 'firebase-admin/firestore';

/** Returns every document under `parent` by path. It discovers collections, so it also finds unexpected ones. */
export async function dumpDatabase(parent: Firestore | DocumentReference): Promise<Record<string, DocumentData>> {
  const dump: Record<string, DocumentData> = {};
  for (const collection of await parent.listCollections()) {
    for (const document of (await collection.get()).docs) dump[document.ref.path] = document.data();
    // Unlike a query, `listDocuments` includes deleted documents that still have subcollections.
    const references = await collection.listDocuments();
    Object.assign(dump, ...(await Promise.all(references.map(dumpDatabase))));
  }
  return dump;
}
