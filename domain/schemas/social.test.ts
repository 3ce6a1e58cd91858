import { activitySchema } from './social';

describe('activitySchema', () => {
  it.each([
    ['place_hidden', true],
    ['follow', false],
  ])('for a %s entry without an actor succeeds: %s', (type, expected) => {
    const entry = { id: 'a1', type, createdAt: 1, placeId: 'p1', placeTitle: 'Old mill' };
    expect(activitySchema.safeParse(entry).success).toBe(expected);
  });
});
