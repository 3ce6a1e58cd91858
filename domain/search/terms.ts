import { splitFoldedWords } from '../text/fold';
import { truncateCodePoints } from '../text/normalize';

/** Stored as a map so that Firestore can AND several terms with equality filters. */
export type SearchTerms = Record<string, true>;

/** Longer words are looked up by this many code points and then checked in full by `matchesQuery`. */
const MAX_TERM_LENGTH = 8;
/** Keeps a query under Firestore's limit of 100 filters in disjunctive normal form. */
const MAX_QUERY_TERMS = 4;

/** Thai, Lao, Myanmar, Khmer, kana, Han and Hangul: a word can start at any character. */
const UNSPACED_CHARACTER =
  /([\u0E00-\u0EFF\u1000-\u109F\u1780-\u17FF\u3040-\u30FF\u3400-\u9FFF\uAC00-\uD7AF\u{20000}-\u{323AF}])/u;

/** Returns the folded text without separators, from each word start: "Alt-Markt" gives "altmarkt" and "markt". */
function listSuffixes(text: string): string[] {
  const segments = splitFoldedWords(text).flatMap((word) => word.split(UNSPACED_CHARACTER).filter(Boolean));
  return segments.map((_, index) => segments.slice(index).join(''));
}

export function buildSearchTerms(texts: string[]): SearchTerms {
  const terms: SearchTerms = {};
  for (const suffix of texts.flatMap(listSuffixes)) {
    let prefix = '';
    for (const character of truncateCodePoints(suffix, MAX_TERM_LENGTH)) {
      prefix += character;
      terms[prefix] = true;
    }
  }
  return terms;
}

/** A query matches by its separate words or by all of them joined, so "alt markt" also finds "Altmarkt". */
function listQueryVariants(query: string): string[][] {
  const words = splitFoldedWords(query);
  if (words.length === 0) return [];
  return words.length === 1 ? [words] : [words, [words.join('')]];
}

/** Returns alternatives: a document is a candidate when it has every term of at least one. */
export function buildQueryTerms(query: string): string[][] {
  return listQueryVariants(query).map((words) => {
    const terms = new Set(words.map((word) => truncateCodePoints(word, MAX_TERM_LENGTH)));
    return [...terms].sort((left, right) => right.length - left.length).slice(0, MAX_QUERY_TERMS);
  });
}

export function matchesQuery(texts: string[], query: string): boolean {
  const suffixes = texts.flatMap(listSuffixes);
  return listQueryVariants(query).some((words) =>
    words.every((word) => suffixes.some((suffix) => suffix.startsWith(word))),
  );
}
