import fc from 'fast-check';
import { createLineSchema, createParagraphsSchema, idSchema, latLngSchema, timestampSchema } from './fields';

fc.configureGlobal({ seed: 1 });

describe('createLineSchema', () => {
  const schema = createLineSchema({ min: 3, max: 20 });

  it.each([
    ['joins pasted lines', ' Old\r\n  mill\n', 'Old mill'],
    ['keeps markup as text', '<b>Tom & "J"</b>', '<b>Tom & "J"</b>'],
    ['accepts emoji up to the limit', '🌲'.repeat(20), '🌲'.repeat(20)],
    ['counts a decomposed accent with its letter', 'e\u0301'.repeat(20), 'é'.repeat(20)],
  ])('%s', (_, text, expected) => {
    expect(schema.parse(text)).toBe(expected);
  });

  it.each([
    ['only spaces', ' \u00A0\t\n ', 'Use at least 3 characters.'],
    ['only invisible characters', '\u200E\u200D\u3164', 'Use at least 3 characters.'],
    ['too few emoji', '🌲🌲', 'Use at least 3 characters.'],
    ['one emoji too many', '🌲'.repeat(21), 'Use at most 20 characters.'],
    ['a megabyte of text', 'a'.repeat(2 ** 20), 'Use at most 20 characters.'],
  ])('rejects %s with one message', (_, text, message) => {
    expect(schema.safeParse(text).error?.issues).toMatchObject([{ message }]);
  });

  it('accepts its own output unchanged', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (text) => {
        const { success, data } = schema.safeParse(text);
        fc.pre(success);
        expect(schema.parse(data)).toBe(data);
      }),
    );
  });
});

describe('createParagraphsSchema', () => {
  it('keeps pasted paragraphs', () => {
    expect(createParagraphsSchema({ min: 0, max: 20 }).parse('One.\r\n\r\n\r\nTwo.')).toBe('One.\n\nTwo.');
  });
});

describe('timestampSchema', () => {
  it.each([
    ['a number', 1234],
    ['a Firestore timestamp', { toMillis: () => 1234 }],
  ])('reads %s', (_, value) => {
    expect(timestampSchema.parse(value)).toBe(1234);
  });

  it.each([null, '2027-01-01', { toMillis: 1234 }])('rejects %j', (value) => {
    expect(timestampSchema.safeParse(value).success).toBe(false);
  });
});

describe('idSchema', () => {
  it.each([
    ['Ab-12', true],
    ['', false],
    ['a_b', false],
    ['a/b', false],
  ])('for %j succeeds: %s', (id, expected) => {
    expect(idSchema.safeParse(id).success).toBe(expected);
  });
});

describe('latLngSchema', () => {
  it.each([
    [85, 180, true],
    [-85, -180, true],
    [85.1, 0, false],
    [0, 180.1, false],
    [NaN, 0, false],
  ])('for (%d, %d) succeeds: %s', (lat, lng, expected) => {
    expect(latLngSchema.safeParse({ lat, lng }).success).toBe(expected);
  });
});
