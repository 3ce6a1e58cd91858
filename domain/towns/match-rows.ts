import { countStrings, findFirstIndex, readInteger, readString } from './columns';
import { countRows, TERM_SOURCE_COUNT, TERM_SOURCES, type TownFile } from './town-file';

/** A word mask has one bit per query word and is stored in one byte. */
const MAX_QUERY_WORDS = 8;

/** The typed arrays are indexed by row: a short query matches thousands of rows, too many for an object each. */
export interface RowMatches {
  /** Rows with a name that matches at least one query word. */
  rows: number[];
  allWordsMask: number;
  /** The query words that are a prefix of a term of the row. */
  prefixMasks: Uint8Array;
  /** The query words that spell a whole name of the row. */
  exactMasks: Uint8Array;
  /** The highest `TERM_SOURCES` value among the matched terms of the row. */
  sources: Uint8Array;
}

/** Terms are sorted, so the postings of all terms that start with `prefix` are contiguous, exact matches first. */
function findPostings(file: TownFile, prefix: string): { start: number; exactEnd: number; end: number } {
  const findOffset = (predicate: (term: string) => boolean): number => {
    const termIndex = findFirstIndex(countStrings(file.terms), (index) => predicate(readString(file.terms, index)));
    return readInteger(file.postingOffsets, termIndex);
  };
  return {
    start: findOffset((term) => term >= prefix),
    exactEnd: findOffset((term) => term > prefix),
    end: findOffset((term) => term > prefix && !term.startsWith(prefix)),
  };
}

function addPhraseMatches(file: TownFile, phrase: string, wordMask: number, matches: RowMatches): void {
  const { rows, prefixMasks, exactMasks, sources } = matches;
  const { start, exactEnd, end } = findPostings(file, phrase);
  for (let index = start; index < end; index++) {
    const posting = readInteger(file.postings, index);
    const source = posting % TERM_SOURCE_COUNT;
    const row = (posting - source) / TERM_SOURCE_COUNT;
    if (prefixMasks[row] === 0) rows.push(row);
    prefixMasks[row] |= wordMask;
    if (index < exactEnd && source !== TERM_SOURCES.partialName) exactMasks[row] |= wordMask;
    if (source > sources[row]) sources[row] = source;
  }
}

/** Looks up every run of consecutive `foldedWords`, joined, so that spacing does not matter. */
export function matchRows(file: TownFile, foldedWords: string[]): RowMatches {
  const words = foldedWords.slice(0, MAX_QUERY_WORDS);
  const rowCount = countRows(file);
  const matches: RowMatches = {
    rows: [],
    allWordsMask: (1 << words.length) - 1,
    prefixMasks: new Uint8Array(rowCount),
    exactMasks: new Uint8Array(rowCount),
    sources: new Uint8Array(rowCount),
  };
  for (let start = 0; start < words.length; start++) {
    for (let end = start + 1; end <= words.length; end++) {
      addPhraseMatches(file, words.slice(start, end).join(''), (1 << end) - (1 << start), matches);
    }
  }
  return matches;
}
