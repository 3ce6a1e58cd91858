import fc from 'fast-check';
import { splitFoldedWords } from '../text/fold';
import { buildQueryTerms, buildSearchTerms, matchesQuery } from './terms';

fc.configureGlobal({ seed: 1 });

const titleArbitrary = fc
  .array(fc.oneof(fc.stringMatching(/^[A-Za-zéŁø'-]{1,12}$/), fc.string({ unit: 'grapheme' })), { maxLength: 7 })
  .map((words) => words.join(' '))
  .filter((title) => splitFoldedWords(title).length > 0);

/** Applies both stages of a search: the Firestore filters, then the check on the device. */
function isFound(texts: string[], query: string) {
  const storedTerms = buildSearchTerms(texts);
  const isCandidate = buildQueryTerms(query).some((terms) => terms.every((term) => storedTerms[term]));
  return isCandidate && matchesQuery(texts, query);
}

describe('search', () => {
  it.each([
    ['lodz', 'Łódź Courtyard'],
    ['courtyard', 'Łódź Courtyard'],
    ['courtyard lodz', 'Łódź Courtyard'],
    ['  COURT,  Łó ', 'Łódź Courtyard'],
    ['bens', "Ben's Kiosk"],
    ['ben’s', "Ben's Kiosk"],
    ['da lat', 'Đà Lạt'],
    ['kadikoy', 'Kadıköy'],
    ['aero', 'Ærø'],
    ['altmarkt', 'Alt-Markt'],
    ['alt markt', 'Alt-Markt'],
    ['alt markt', 'Altmarkt'],
    ['タワー', '東京タワー'],
    ['อรุณ', 'วัดอรุณ'],
    ['марии', 'Церковь Святой Марии'],
  ])('%j finds %j', (query, title) => {
    expect(isFound([title], query)).toBe(true);
  });

  it.each([
    ['the middle of a word', 'yard'],
    ['an extra word', 'lodz garden'],
    ['a word that differs after the indexed prefix', 'courtyarn'],
    ['punctuation alone', '?!'],
  ])('finds nothing by %s', (_, query) => {
    expect(isFound(['Łódź Courtyard'], query)).toBe(false);
  });

  it('combines words from the title and the town', () => {
    expect(isFound(['Café Janis', 'Lisbon'], 'lisbon cafe')).toBe(true);
  });

  it('finds a title by every prefix of it that has a word', () => {
    fc.assert(
      fc.property(titleArbitrary, (title) => {
        const prefixes = Array.from(title).map((_, index, characters) => characters.slice(0, index + 1).join(''));
        const queries = prefixes.filter((prefix) => splitFoldedWords(prefix).length > 0);
        expect(queries.filter((query) => !isFound([title], query))).toEqual([]);
      }),
    );
  });

  it('finds a title by any of its words in any order', () => {
    const searchArbitrary = titleArbitrary.chain((title) =>
      fc.tuple(fc.constant(title), fc.shuffledSubarray(splitFoldedWords(title), { minLength: 1 })),
    );
    fc.assert(
      fc.property(searchArbitrary, ([title, words]) => {
        expect(isFound([title], words.join(' '))).toBe(true);
      }),
    );
  });
});

describe('buildQueryTerms', () => {
  it('keeps the four longest words of a long query', () => {
    expect(buildQueryTerms('a bb ccc dddd eeeee')[0]).toEqual(['eeeee', 'dddd', 'ccc', 'bb']);
  });
});
