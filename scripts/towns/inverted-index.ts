import { sortBy } from 'lodash-es';
import { splitFoldedWords } from '../../domain/text/fold';
import { encodeIntegers, encodeOffsets, encodeStrings } from '../../domain/towns/columns';
import { TERM_SOURCE_COUNT, TERM_SOURCES, type TownFile } from '../../domain/towns/town-file';
import type { TownEntry } from './town-entry';

const FIRST_WORD_SYNONYMS = new Map([
  ['saint', 'st'],
  ['sainte', 'ste'],
  ['sankt', 'st'],
  ['st', 'saint'],
  ['mount', 'mt'],
  ['fort', 'ft'],
]);

/** Prominences that differ by at most this many points count as equal. */
const PROMINENCE_TOLERANCE = 5;

function createTerm(name: string): string {
  return splitFoldedWords(name).join('');
}

/** Returns the highest prominence among the towns with each display name, by term. */
function indexTownProminences(rows: TownEntry[]): Map<string, number> {
  const towns = rows.filter(({ kind }) => kind === 'town');
  return new Map(sortBy(towns, 'prominence').map(({ name, prominence }) => [createTerm(name), prominence]));
}

/** Omits former names that now mean another town at least as well known: Dayton was once "Venice". */
function listAlternateTerms(entry: TownEntry, townProminences: Map<string, number>): string[] {
  return entry.alternateNames
    .map(createTerm)
    .filter((term) => (townProminences.get(term) ?? 0) < entry.prominence - PROMINENCE_TOLERANCE);
}

/** Maps each term of `entry` to one source. Later assignments win, so a whole name is never marked as partial. */
function buildTermSources(entry: TownEntry, alternateTerms: string[]): Map<string, number> {
  const words = splitFoldedWords(entry.name);
  const synonym = FIRST_WORD_SYNONYMS.get(words[0]);
  const sources = new Map<string, number>();
  for (let index = 1; index < words.length; index++) sources.set(words.slice(index).join(''), TERM_SOURCES.partialName);
  for (const abbreviation of entry.abbreviations) sources.set(createTerm(abbreviation), TERM_SOURCES.partialName);
  for (const term of alternateTerms) sources.set(term, TERM_SOURCES.alternateName);
  if (synonym) sources.set([synonym, ...words.slice(1)].join(''), TERM_SOURCES.alternateName);
  sources.set(words.join(''), TERM_SOURCES.name);
  return sources;
}

export function encodeInvertedIndex(rows: TownEntry[]): Pick<TownFile, 'terms' | 'postingOffsets' | 'postings'> {
  const townProminences = indexTownProminences(rows);
  const postingsByTerm = new Map<string, number[]>();
  for (const [row, entry] of rows.entries()) {
    for (const [term, source] of buildTermSources(entry, listAlternateTerms(entry, townProminences))) {
      postingsByTerm.set(term, [...(postingsByTerm.get(term) ?? []), row * TERM_SOURCE_COUNT + source]);
    }
  }
  const sortedEntries = sortBy([...postingsByTerm], ([term]) => term);
  const postingLists = sortedEntries.map(([, postings]) => postings);
  return {
    terms: encodeStrings(sortedEntries.map(([term]) => term)),
    postingOffsets: encodeOffsets(postingLists),
    postings: encodeIntegers(postingLists.flat()),
  };
}
