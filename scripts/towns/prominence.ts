import { POINTS_PER_DECADE } from '../../domain/towns/town-file';
import type { Settlement } from './geonames';

/** Also stands in for an unknown population. */
const MIN_POPULATION = 2000;
/** The number of languages that have a name for a town separates Venice from a suburb of the same size. */
const POINTS_PER_ALTERNATE_NAME = 0.1;
const MAX_ALTERNATE_NAME_POINTS = 10;

export function estimatePopulation(settlement: Settlement): number {
  return Math.max(MIN_POPULATION, settlement.population);
}

export function computeProminence(settlement: Settlement): number {
  const namePoints = Math.min(MAX_ALTERNATE_NAME_POINTS, settlement.alternateNames.length * POINTS_PER_ALTERNATE_NAME);
  return POINTS_PER_DECADE * Math.log10(estimatePopulation(settlement)) + namePoints;
}
