import { doc, increment, setDoc } from 'firebase/firestore';
import { createDefaultCollection, createPlace } from '../support/fixtures';
import { createWriteRequest } from '../support/requests';
import { type CaseTable, expectAllowed, expectDenied, type Scenario } from '../support/rule-case';
import { COLLECTION, DEFAULT_COLLECTION, NEW_SAVE, REPEATED_SAVE, SAVE_REORDER, varyWrite } from '../support/writes';

const HIDDEN_PLACE = { 'places/other': createPlace('author', { status: 'hidden' }) };

/** The SDK sends an unsafe integer as a double, so only `increment` can produce one of type int. */
function incrementOrder(order: number, step: number): Scenario {
  const stored = { [NEW_SAVE.path]: { ...NEW_SAVE.data, order } };
  return varyWrite(SAVE_REORDER, { data: { order: increment(step) }, stored });
}

export const SAVED_CASES: CaseTable = {
  collections: [
    expectAllowed('a reordered default collection', varyWrite(DEFAULT_COLLECTION, { data: { order: 3 } })),
    expectDenied('a renamed default collection', varyWrite(DEFAULT_COLLECTION, { data: { name: 'Mine' } })),
    expectDenied('isDefault false on the default id', varyWrite(DEFAULT_COLLECTION, { data: { isDefault: false } })),
    expectDenied('isDefault true on another id', varyWrite(DEFAULT_COLLECTION, { path: COLLECTION.path })),
    expectDenied('the ownerId of another user', varyWrite(COLLECTION, { data: { ownerId: 'stranger' } })),
    ...['stranger_trip', 'owner', 'owner_', 'owner_a_b', 'owner_a b'].map((id) =>
      expectDenied(`the collectionId "${id}"`, varyWrite(COLLECTION, { path: `collections/${id}` })),
    ),
  ],
  savedPlaces: [
    expectAllowed('a merged save over one that has placeChangedAt', {
      stored: REPEATED_SAVE.stored,
      request: (firestore) => setDoc(doc(firestore, NEW_SAVE.path), NEW_SAVE.data, { merge: true }),
    }),
    expectAllowed('a save in the batch that creates its collection', {
      request: createWriteRequest({ ...NEW_SAVE.stored, [NEW_SAVE.path]: NEW_SAVE.data }),
    }),
    expectAllowed(
      'a save of an own place',
      varyWrite(NEW_SAVE, { path: 'savedPlaces/owner_default_own', data: { placeId: 'own' } }),
    ),
    expectAllowed('a repeated save of a hidden place', varyWrite(REPEATED_SAVE, { stored: HIDDEN_PLACE })),
    expectAllowed('a reordered save of a hidden place', varyWrite(SAVE_REORDER, { stored: HIDDEN_PLACE })),
    expectDenied('a new save of a hidden place', varyWrite(NEW_SAVE, { stored: HIDDEN_PLACE })),
    expectDenied('a save of a missing place', varyWrite(NEW_SAVE, { stored: { 'places/other': null } })),
    expectDenied(
      'a save in a missing collection',
      varyWrite(NEW_SAVE, { stored: { [DEFAULT_COLLECTION.path]: null } }),
    ),
    expectDenied(
      'a save in the collection of another user',
      varyWrite(NEW_SAVE, {
        path: 'savedPlaces/stranger_default_other',
        data: { collectionId: 'stranger_default' },
        stored: { 'collections/stranger_default': createDefaultCollection('stranger') },
      }),
    ),
    expectDenied('the ownerId of another user', varyWrite(NEW_SAVE, { data: { ownerId: 'stranger' } })),
    expectDenied('a saveId that does not match placeId', varyWrite(NEW_SAVE, { data: { placeId: 'own' } })),
    expectDenied('a change of placeId', varyWrite(REPEATED_SAVE, { data: { placeId: 'own' } })),
    expectDenied('the removal of placeChangedAt', varyWrite(REPEATED_SAVE, { data: { placeChangedAt: undefined } })),
    expectDenied('an order above the safe integers', incrementOrder(Number.MAX_SAFE_INTEGER, 1)),
    expectDenied('an order below the safe integers', incrementOrder(Number.MIN_SAFE_INTEGER, -1)),
  ],
};
