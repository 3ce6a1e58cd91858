import { COLLECTIONS } from '@domain/documents';
import { collectionSchema, savedPlaceSchema } from '@domain/schemas/saved';
import { blockSchema, followSchema, readMarkSchema } from '@domain/schemas/social';
import { visitSchema } from '@domain/schemas/visit';
import type { z } from 'zod';
import type { FirebaseClients } from '../contracts/services';
import { type Subscribe, watchDocuments } from '../firebase/reads';
import { queryFollows, queryOwnedDocuments } from '../queries/account-queries';

/** The collections in which an account owns small documents, all of which are mirrored on its devices. */
export const RECORD_SCHEMAS = {
  [COLLECTIONS.collections]: collectionSchema,
  [COLLECTIONS.savedPlaces]: savedPlaceSchema,
  [COLLECTIONS.follows]: followSchema,
  [COLLECTIONS.blocks]: blockSchema,
  [COLLECTIONS.visits]: visitSchema,
  [COLLECTIONS.readMarks]: readMarkSchema,
};

export type RecordKind = keyof typeof RECORD_SCHEMAS;
export type AccountRecord<Kind extends RecordKind> = z.output<(typeof RECORD_SCHEMAS)[Kind]>;

export function getRecordSchema<Kind extends RecordKind>(kind: Kind): z.ZodType<AccountRecord<Kind>> {
  const schemas: { [Key in RecordKind]: z.ZodType<AccountRecord<Key>> } = RECORD_SCHEMAS;
  return schemas[kind];
}

export function watchAccountRecords<Kind extends RecordKind>(
  { firestore }: FirebaseClients,
  userId: string,
  kind: Kind,
): Subscribe<AccountRecord<Kind>[]> {
  const source =
    kind === 'follows' ? queryFollows(firestore, 'followerId', userId) : queryOwnedDocuments(firestore, kind, userId);
  return watchDocuments(source, getRecordSchema(kind));
}
