import { reportContentSchema, targetSchema } from './moderation';

describe('targetSchema', () => {
  it.each([
    ['place', 'place1', true],
    ['user', 'user1', true],
    ['note', 'user1_place1', true],
    ['place', 'user1_place1', false],
    ['note', 'place1', false],
    ['note', 'user1_', false],
    ['user', 'users/user1', false],
  ])('for the %s %j succeeds: %s', (targetType, targetId, expected) => {
    expect(targetSchema.safeParse({ targetType, targetId }).success).toBe(expected);
  });
});

describe('reportContentSchema', () => {
  it('asks for a reason', () => {
    expect(reportContentSchema.safeParse({ note: '' }).error?.issues).toMatchObject([{ message: 'Choose a reason.' }]);
  });
});
