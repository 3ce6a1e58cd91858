import { rebuildDerivedData } from '../../functions/src/rebuild/rebuild-derived-data';
import { createProjectWithActiveAccount } from './support/active-account';
import { dumpDatabase } from './support/dump-database';
import { measureCost } from './support/firestore-spies';
import { FOREIGN_URL } from './support/memory-media-store';
import { expectCellsToMatchPlaces, expectCountsToMatchRecount, expectFeedsToMatchFollows } from './support/recount';
import { createEmptyProject, type TestProject } from './support/test-project';

describe('a rebuild from source documents on which no trigger has run', () => {
  let project: TestProject;

  beforeAll(async () => {
    project = await createEmptyProject();
    const { client } = project;
    const owner = await client.createUser({ avatarUrl: FOREIGN_URL });
    const others = await client.createUsers(3);
    const place = await client.createPlace(owner.id, { id: 'constructor' });
    const reportedPlace = await client.createPlace(owner.id);
    await client.createPlace(others[0].id, { photos: place.photos });
    for (const user of others) {
      await client.followUser(user.id, owner.id);
      await client.savePlace(user.id, place.id);
      await client.setVisit(user.id, place.id, { verdict: 'gone', note: 'Oh shit, it closed.' });
      await client.reportTarget(user.id, { targetType: 'place', targetId: reportedPlace.id });
    }
    await client.blockUser(owner.id, others[0].id);
    await rebuildDerivedData(project.context);
  });

  test('gives the counts of a recount', () => expectCountsToMatchRecount(project));

  test('builds the map cells', () => expectCellsToMatchPlaces(project));

  test('fills the feeds', () => expectFeedsToMatchFollows(project));

  test('leaves the triggers nothing to write', async () => {
    expect(await measureCost(() => project.runTriggers())).toMatchObject({ writeCount: 0 });
  });
});

test('a rebuild corrects exactly the damaged documents', async () => {
  const { project, user, other, place } = await createProjectWithActiveAccount();
  const { firestore } = project.context;
  const expected = await dumpDatabase(firestore);
  const [cell] = await project.readCollection('mapCells');
  const [mediaRecord] = await project.readCollection('mediaRecords');
  const damages = await firestore
    .batch()
    .update(firestore.doc(`users/${user.id}`), { reputation: 999, followerCount: 7 })
    .update(firestore.doc(`places/${place.id}`), { saveCount: 50, searchTerms: {} })
    .set(firestore.doc(`mapCells/${cell.id}`), { content: 'damaged' })
    .set(firestore.doc(`users/${other.id}/feed/stale`), { ownerId: user.id })
    .delete(firestore.doc(`places/${place.id}/notes/${other.id}`))
    .delete(firestore.doc(`saveMarkers/${other.id}_${place.id}`))
    .delete(firestore.doc(`mediaRecords/${mediaRecord.id}`))
    .commit();

  expect(await rebuildDerivedData(project.context)).toBe(damages.length);
  expect(await dumpDatabase(firestore)).toEqual(expected);
});
