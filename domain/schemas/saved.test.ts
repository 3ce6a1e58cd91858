import { collectionNameSchema, walkSchema } from './saved';

describe('collectionNameSchema', () => {
  it('rejects a name of only spaces', () => {
    expect(collectionNameSchema.safeParse('   ').error?.issues).toMatchObject([{ message: 'This can’t be empty.' }]);
  });
});

describe('walkSchema', () => {
  it.each([
    [25, true],
    [26, false],
  ])('for %d stops succeeds: %s', (length, expected) => {
    const placeIds = Array.from({ length }, (_, index) => `place${index}`);
    expect(walkSchema.safeParse({ start: null, placeIds, completedPlaceIds: [] }).success).toBe(expected);
  });
});
