import { type DocumentReference, getFirestore } from 'firebase-admin/firestore';
import { getEmulatorApp } from './emulator-app';

/**
 * The document exists once the sample data is written, and has `isDerived: true` once the triggers have processed it.
 * The sample data cannot show either state, because a developer may edit or delete any of it.
 */
export function getLoadStatusReference(): DocumentReference {
  return getFirestore(getEmulatorApp()).doc('sampleData/status');
}
