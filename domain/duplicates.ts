import { distance } from 'fastest-levenshtein';
import { DUPLICATE_RADIUS_METERS } from './limits';
import { listNearestFirst } from './nearby';
import type { Place } from './schemas/place';
import { splitFoldedWords } from './text/fold';

export type DuplicateCandidate = Pick<Place, 'id' | 'title' | 'category' | 'lat' | 'lng'>;

/** Edit distance allowed, as a fraction of the longer title. */
const MAX_EDIT_RATIO = 0.25;

/** True when one title has all the words of the other, or the two differ by a few characters. */
function areTitlesSimilar(left: string, right: string): boolean {
  const [fewerWords, moreWords] = [left, right].map(splitFoldedWords).sort((a, b) => a.length - b.length);
  if (fewerWords.length === 0) return left === right;
  if (fewerWords.every((word) => moreWords.includes(word))) return true;
  const [first, second] = [fewerWords.join(''), moreWords.join('')];
  return distance(first, second) <= MAX_EDIT_RATIO * Math.max(first.length, second.length);
}

/** Returns the nearest of `others` that is probably the same place as `place`. */
export function findDuplicate<Other extends DuplicateCandidate>(
  place: DuplicateCandidate,
  others: Other[],
): Other | null {
  const duplicate = listNearestFirst(others, place, DUPLICATE_RADIUS_METERS).find(
    (other) => other.id !== place.id && other.category === place.category && areTitlesSimilar(other.title, place.title),
  );
  return duplicate ?? null;
}
