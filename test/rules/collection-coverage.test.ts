import { COLLECTIONS } from '@domain/documents';
import { ACCESS_CASES } from './cases/access-matrix';

test('the access matrix covers every collection that clients use', () => {
  expect(Object.keys(ACCESS_CASES)).toEqual(expect.arrayContaining(Object.values(COLLECTIONS)));
});
