import type { FirebaseClients } from '@/services/contracts/services';
import { derivePlaceIndexFields } from '@domain/place-index-fields';
import { initializeApp } from 'firebase/app';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { chunk } from 'lodash-es';
import { getAdminContext } from '../../support/admin';
import { createEditableFields, createId, createTestPlace, type TestPlace } from '../../support/client-documents';
import { createTestClients, TEST_MACHINE } from './clients';

const BATCH_SIZE = 500;

/** A new emulator project with the real rules and no triggers, for guests' reads of hundreds of places. */
export class BulkProject {
  private readonly projectId = `demo-bulk-${createId()}`;
  readonly firestore = getAdminContext(this.projectId).firestore;

  createClients(): FirebaseClients {
    const firestore = getFirestore(initializeApp({ projectId: this.projectId }, createId()));
    connectFirestoreEmulator(firestore, TEST_MACHINE.host, TEST_MACHINE.ports.firestore);
    return { ...createTestClients(), firestore };
  }

  /** Writes each place with the index fields that its trigger would add. */
  async createPlaces(overrides: Partial<TestPlace>[]): Promise<TestPlace[]> {
    const places = overrides.map((fields) => createTestPlace('owner', fields));
    for (const batchPlaces of chunk(places, BATCH_SIZE)) {
      const batch = this.firestore.batch();
      for (const place of batchPlaces) {
        batch.create(this.firestore.doc(`places/${place.id}`), {
          ...createEditableFields(place),
          ...derivePlaceIndexFields(place),
          ownerId: place.ownerId,
          status: 'published',
          createdAt: new Date(),
        });
      }
      await batch.commit();
    }
    return places;
  }
}
