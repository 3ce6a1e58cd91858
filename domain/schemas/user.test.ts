import fc from 'fast-check';
import { emailSchema, handleSchema, newPasswordSchema, signUpProfileSchema, userSchema } from './user';

fc.configureGlobal({ seed: 1 });

describe('handleSchema', () => {
  it.each(['ana_k', '@Ana_K ', ' @ ana_k', 'ANA_K\n', '\u200B@ana_k', '\u200E@ana_k\u200E', '＠ａｎａ＿ｋ'])(
    'reads %j as "ana_k"',
    (text) => {
      expect(handleSchema.parse(text)).toBe('ana_k');
    },
  );

  it('accepts any valid handle in uppercase with an at sign', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^[a-z0-9_]{3,20}$/), (handle) => {
        expect(handleSchema.parse(`@${handle.toUpperCase()}`)).toBe(handle);
      }),
    );
  });

  it.each([
    ['two letters', '@ab', 'at least 3'],
    ['21 letters', 'a'.repeat(21), 'at most 20'],
    ['a megabyte of text', 'a'.repeat(2 ** 20), 'at most 20'],
    ['an inner space', 'ana k', 'only letters'],
    ['an accent', 'josé', 'only letters'],
    ['a slash', 'ana/k', 'only letters'],
  ])('rejects %s', (_, text, cause) => {
    expect(handleSchema.safeParse(text).error?.issues[0].message).toContain(cause);
  });
});

describe('emailSchema', () => {
  it.each([' Ana@Example.com\n', '\u202Aana@example.com\u202C', 'ana＠example.com'])('reads %j', (text) => {
    expect(emailSchema.parse(text)).toBe('ana@example.com');
  });

  it.each(['', 'ana', 'ana@', 'ana k@example.com'])('rejects %j', (text) => {
    expect(emailSchema.safeParse(text).error?.issues[0].message).toContain('name@example.com');
  });
});

describe('newPasswordSchema', () => {
  it('keeps spaces and case', () => {
    expect(newPasswordSchema.parse(' Pass word ')).toBe(' Pass word ');
  });

  it.each([7, 129])('rejects %d characters', (length) => {
    expect(newPasswordSchema.safeParse('a'.repeat(length)).success).toBe(false);
  });
});

describe('signUpProfileSchema', () => {
  it.each([
    ['acceptsRules', false],
    ['displayName', '   '],
  ])('reports %s when it is %j', (field, value) => {
    const profile = { handle: 'ana', displayName: 'Ana', acceptsRules: true, [field]: value };
    expect(signUpProfileSchema.safeParse(profile).error?.issues).toMatchObject([{ path: [field] }]);
  });
});

describe('userSchema', () => {
  it('fills in the server fields of a new user', () => {
    const document = { id: 'u1', handle: 'ana', displayName: 'Ana', avatarUrl: null, bio: '', createdAt: 1 };
    expect(userSchema.parse(document)).toMatchObject({ role: 'user', banned: false, isPublic: true, reputation: 0 });
  });
});
