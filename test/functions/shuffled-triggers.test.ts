import { rebuildDerivedData } from '../../functions/src/rebuild/rebuild-derived-data';
import { runRandomScenario } from './support/random-scenario';
import { expectCellsToMatchPlaces, expectCountsToMatchRecount, expectFeedsToMatchFollows } from './support/recount';
import { createEmptyProject, type TestProject } from './support/test-project';

const SEEDS = [3, 5];

describe.each(SEEDS)('after random actions with repeated and shuffled triggers (seed %i)', (seed) => {
  let project: TestProject;

  beforeAll(async () => {
    project = await createEmptyProject();
    await runRandomScenario(project, seed);
  });

  test('every count and reputation equals a recount', () => expectCountsToMatchRecount(project));

  test('map cells equal those built from all published places', () => expectCellsToMatchPlaces(project));

  test('each feed holds exactly the published places of followed users', () => expectFeedsToMatchFollows(project));

  test('a rebuild finds no document to correct', async () => {
    expect(await rebuildDerivedData(project.context)).toBe(0);
  });
});
