import { COLLECTIONS } from '@domain/documents';
import { cellDocumentSchema } from '@domain/map/cell-codec';
import { doc } from 'firebase/firestore';
import type { FirebaseClients } from '../contracts/services';
import { type Subscribe, watchDocument } from '../firebase/reads';

const cellContentSchema = cellDocumentSchema.transform((cell) => cell.content);

/** Reports the encoded cell, or null when it has no places. */
export function watchCell({ firestore }: FirebaseClients, cellId: string): Subscribe<string | null> {
  return watchDocument(doc(firestore, COLLECTIONS.mapCells, cellId), cellContentSchema);
}
