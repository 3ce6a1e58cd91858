import { visitContentSchema } from './visit';

describe('visitContentSchema', () => {
  it('accepts a private visit with a blank note', () => {
    expect(visitContentSchema.parse({ verdict: null, note: ' \n' })).toEqual({ verdict: null, note: '' });
  });

  it('rejects a note of 281 characters', () => {
    expect(visitContentSchema.safeParse({ verdict: 'gone', note: 'a'.repeat(281) }).success).toBe(false);
  });
});
