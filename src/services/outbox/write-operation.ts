import {
  deleteDoc,
  doc,
  type DocumentData,
  type Firestore,
  runTransaction,
  serverTimestamp,
  setDoc,
  Timestamp,
} from 'firebase/firestore';
import { omit } from 'lodash-es';
import type { RecordKind } from '../api/account-records';
import { getDocumentPath, type Operation, type OperationOf } from './operation';
import { markPlaceDeleted, writePlace } from './place-writes';

/** The rules accept only the server's clock for the time of a write. */
function getTimeFields(operation: OperationOf<RecordKind>): DocumentData {
  switch (operation.kind) {
    case 'savedPlaces':
      return { savedAt: serverTimestamp() };
    case 'visits':
      return { visitedAt: serverTimestamp() };
    case 'follows':
    case 'blocks':
      return { createdAt: serverTimestamp() };
    case 'readMarks':
      return { activityReadAt: Timestamp.fromMillis(operation.record.activityReadAt) };
    case 'collections':
      return {};
  }
}

/** Applies `operation` to Firestore. The photos of a place must already be uploaded. */
export async function writeOperation(firestore: Firestore, userId: string, operation: Operation): Promise<void> {
  const reference = doc(firestore, getDocumentPath(operation));
  switch (operation.kind) {
    case 'place':
      return writePlace({ firestore, userId, placeId: operation.id }, operation.submission);
    case 'placeDeletion':
      return markPlaceDeleted({ firestore, userId, placeId: operation.id });
    case 'savedPlaceOrder':
      return runTransaction(firestore, async (transaction) => {
        if ((await transaction.get(reference)).exists()) transaction.update(reference, { order: operation.order });
      });
    case 'report':
      return runTransaction(firestore, async (transaction) => {
        if ((await transaction.get(reference)).exists()) return;
        const { target, content } = operation;
        transaction.set(reference, {
          ...target,
          ...content,
          reporterId: userId,
          status: 'open',
          createdAt: serverTimestamp(),
        });
      });
    default: {
      if (!operation.record) return deleteDoc(reference);
      const ownerFields = omit(operation.record, 'id', 'placeChangedAt');
      return setDoc(reference, { ...ownerFields, ...getTimeFields(operation) }, { merge: true });
    }
  }
}
