import { Filter } from 'firebase-admin/firestore';
import '../support/require-query-indexes';
import { admin } from './support/clients';

const deletedPlaces = admin.firestore.collection('places').where('status', '==', 'deleted');

test('an Admin SDK query that has its index runs', async () => {
  expect((await deletedPlaces.where('updatedAt', '<=', new Date(0)).get()).size).toBe(0);
});

test.each([
  ['a composite index', deletedPlaces.where('createdAt', '<=', new Date(0))],
  [
    'an index for one alternative',
    deletedPlaces.where(Filter.or(Filter.where('city', '==', ''), Filter.where('story', '==', ''))),
  ],
  ['a collection group index', admin.firestore.collectionGroup('notes').where('authorId', '==', 'ana')],
])('an Admin SDK query that lacks %s fails', (_description, query) => {
  expect(() => query.get()).toThrow('has no index');
});
