import { orderBy, uniqBy } from 'lodash-es';
import { getDistanceMeters, type LatLng } from '../geo/point';
import { TEXT_LIMITS } from '../limits';
import { listPlaceSearchTexts, type Place } from '../schemas/place';
import { foldText } from '../text/fold';
import { countCodePoints } from '../text/normalize';
import { matchesQuery } from './terms';

/** Scores are in doublings of distance: a title match outranks a town match that is up to 2^2 times nearer. */
const TITLE_MATCH_SCORE = 2;
const EXACT_TITLE_SCORE = 4;
const SAVE_COUNT_WEIGHT = 0.5;

export type SearchQueryStatus = 'too_short' | 'too_long' | 'valid';

export function getSearchQueryStatus(query: string): SearchQueryStatus {
  if (query.length > TEXT_LIMITS.searchQuery.max) return 'too_long';
  return countCodePoints(foldText(query)) < TEXT_LIMITS.searchQuery.min ? 'too_short' : 'valid';
}

function getTitleScore(title: string, query: string): number {
  if (foldText(title) === foldText(query)) return EXACT_TITLE_SCORE;
  return matchesQuery([title], query) ? TITLE_MATCH_SCORE : 0;
}

/** Returns the distinct `candidates` that match `query`, nearer and better-known first. */
export function rankPlaces(candidates: Place[], query: string, center: LatLng): Place[] {
  const matches = uniqBy(candidates, 'id').filter((place) => matchesQuery(listPlaceSearchTexts(place), query));
  const getScore = (place: Place): number =>
    getTitleScore(place.title, query) +
    SAVE_COUNT_WEIGHT * Math.log2(1 + place.saveCount) -
    Math.log2(1 + getDistanceMeters(center, place) / 1000);
  return orderBy(matches, getScore, 'desc');
}
