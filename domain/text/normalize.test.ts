import fc from 'fast-check';
import { countCodePoints, normalizeLine, normalizeParagraphs, truncateCodePoints } from './normalize';

fc.configureGlobal({ seed: 1 });

const pastedTextArbitrary = fc.string({
  unit: fc.constantFrom('a', 'e', '\u0301', '🌲', ' ', '\u00A0', '\t', '\n', '\r', '\u2028', '\u200B', '\0', '\uD83C'),
  maxLength: 30,
});

describe('countCodePoints', () => {
  it('counts a surrogate pair once', () => {
    expect(countCodePoints('a🌲')).toBe(2);
  });
});

describe('truncateCodePoints', () => {
  it('keeps a surrogate pair whole', () => {
    expect(truncateCodePoints('a🌲b', 2)).toBe('a🌲');
  });
});

describe('normalizeParagraphs', () => {
  it.each([
    ['converts line endings', 'a\r\nb\rc\u2028d', 'a\nb\nc\nd'],
    ['keeps at most one empty line', 'a \n \n\n\n b', 'a\n\nb'],
    ['collapses and trims spaces', '\u00A0 a\t\tb ', 'a b'],
    ['removes control and zero-width characters', 'a\0\u200B\u202Eb', 'ab'],
    ['removes a lone surrogate', 'a\uD83Cb', 'ab'],
    ['composes accents', 'e\u0301', 'é'],
    ['keeps the joiner of an emoji sequence', '👩\u200D🍳', '👩\u200D🍳'],
    ['keeps the non-joiner of a Persian word', 'قهوه\u200Cخانه', 'قهوه\u200Cخانه'],
    ['empties text that has only invisible characters', '\u200E\u200D \u3164\uFE0F', ''],
  ])('%s', (_, text, expected) => {
    expect(normalizeParagraphs(text)).toBe(expected);
  });

  it('is idempotent', () => {
    fc.assert(
      fc.property(pastedTextArbitrary.map(normalizeParagraphs), (normalized) => {
        expect(normalizeParagraphs(normalized)).toBe(normalized);
      }),
    );
  });
});

describe('normalizeLine', () => {
  it('separates words by single spaces only', () => {
    fc.assert(
      fc.property(pastedTextArbitrary, (text) => {
        expect(normalizeLine(text)).toMatch(/^(\S+( \S+)*)?$/);
      }),
    );
  });
});
