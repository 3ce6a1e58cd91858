import { COLLECTIONS } from '@domain/documents';
import { placeSubmissionSchema } from '@domain/schemas/draft';
import { reportContentSchema, targetSchema } from '@domain/schemas/moderation';
import { z } from 'zod';
import { RECORD_SCHEMAS } from '../api/account-records';

const id = z.string();

/**
 * A change to the document `id`. Each one sets a final state, so sending it twice is harmless.
 * A null `record` deletes the document.
 */
export const operationSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('collections'), id, record: RECORD_SCHEMAS.collections.nullable() }),
  z.object({ kind: z.literal('savedPlaces'), id, record: RECORD_SCHEMAS.savedPlaces.nullable() }),
  z.object({ kind: z.literal('follows'), id, record: RECORD_SCHEMAS.follows.nullable() }),
  z.object({ kind: z.literal('blocks'), id, record: RECORD_SCHEMAS.blocks.nullable() }),
  z.object({ kind: z.literal('visits'), id, record: RECORD_SCHEMAS.visits.nullable() }),
  z.object({ kind: z.literal('readMarks'), id, record: RECORD_SCHEMAS.readMarks }),
  z.object({ kind: z.literal('savedPlaceOrder'), id, order: z.int() }),
  z.object({ kind: z.literal('place'), id, isNew: z.boolean(), submission: placeSubmissionSchema }),
  z.object({ kind: z.literal('placeDeletion'), id }),
  z.object({ kind: z.literal('report'), id, target: targetSchema, content: reportContentSchema }),
]);
export type Operation = z.output<typeof operationSchema>;
export type OperationOf<Kind extends Operation['kind']> = Extract<Operation, { kind: Kind }>;

export function isPlaceOperation({ kind }: Operation): boolean {
  return kind === 'place' || kind === 'placeDeletion';
}

export function getDocumentPath({ kind, id }: Operation): string {
  switch (kind) {
    case 'savedPlaceOrder':
      return `${COLLECTIONS.savedPlaces}/${id}`;
    case 'place':
    case 'placeDeletion':
      return `${COLLECTIONS.places}/${id}`;
    case 'report':
      return `${COLLECTIONS.reports}/${id}`;
    default:
      return `${kind}/${id}`;
  }
}

/** True when the rules' verdict on `child` depends on whether the document of `parent` exists. */
function refersTo(child: Operation, parent: Operation): boolean {
  if (child.kind === 'follows' && parent.kind === 'blocks') return child.id === parent.id;
  if (child.kind === 'savedPlaces' && parent.kind === 'collections') return child.record?.collectionId === parent.id;
  const isAboutPlace = child.kind === 'savedPlaces' || child.kind === 'visits';
  const changesExistence = parent.kind === 'placeDeletion' || (parent.kind === 'place' && parent.isNew);
  return isAboutPlace && changesExistence && child.record?.placeId === parent.id;
}

/** True when the two operations must reach the server in the order in which they were made. */
export function areOrderDependent(left: Operation, right: Operation): boolean {
  const isSameDocument = left.id === right.id && getDocumentPath(left) === getDocumentPath(right);
  return isSameDocument || refersTo(left, right) || refersTo(right, left);
}
