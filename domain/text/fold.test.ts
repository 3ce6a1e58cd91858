import fc from 'fast-check';
import { foldText, splitFoldedWords } from './fold';

fc.configureGlobal({ seed: 1 });

describe('foldText', () => {
  it.each([
    ['Łódź', 'lodz'],
    ['Đà Lạt', 'da lat'],
    ['Kadıköy', 'kadikoy'],
    ['İSTANBUL', 'istanbul'],
    ['Ærø', 'aero'],
    ['Straße', 'strasse'],
    ['Þingvellir', 'thingvellir'],
    ['Ｔｏｋｙｏ', 'tokyo'],
    ['  Alt-Markt!\n', 'alt markt'],
    ['Court\u00ADyard', 'courtyard'],
    ['서울', '서울'],
    ['東京', '東京'],
    ['🌲 ***', ''],
  ])('folds %j to %j', (text, expected) => {
    expect(foldText(text)).toBe(expected);
  });

  it.each([
    ['МОСКВА', 'москва'],
    ['ΒΟΛΟΣ', 'Βόλος'],
    ['القَاهِـرة', 'القاهرة'],
    ['Hawaiʻi', "Hawai'i"],
    ['Ben’s', "Ben's"],
  ])('folds %j and %j to the same text', (left, right) => {
    expect(foldText(left)).toBe(foldText(right));
  });

  it('is idempotent', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (text) => {
        expect(foldText(foldText(text))).toBe(foldText(text));
      }),
    );
  });

  it('does not depend on the Unicode normalization form', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (text) => {
        expect(foldText(text.normalize('NFD'))).toBe(foldText(text.normalize('NFC')));
      }),
    );
  });
});

describe('splitFoldedWords', () => {
  it('returns only non-empty runs of letters and digits', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (text) => {
        expect(splitFoldedWords(text).filter((word) => !/^[\p{L}\p{N}]+$/u.test(word))).toEqual([]);
      }),
    );
  });
});
