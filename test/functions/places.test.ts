import { derivePlaceIndexFields } from '@domain/place-index-fields';
import { interruptAfterCommits, measureCost } from './support/firestore-spies';
import { expectCellsToMatchPlaces } from './support/recount';
import { createProjectWithPlace } from './support/test-project';

const LISBON = { lat: 38.71, lng: -9.13 };

test('publishing fills in the server’s fields', async () => {
  const { project, owner, place, placePath } = await createProjectWithPlace();
  expect(await project.readDocument(placePath)).toMatchObject({
    ...derivePlaceIndexFields(place),
    owner: { handle: owner.handle, displayName: owner.displayName, avatarUrl: null },
    status: 'published',
    saveCount: 0,
    isPopular: false,
    hiddenReasons: [],
    visitSummary: null,
  });
});

test('publishing gives the owner 10 points', async () => {
  const { project, ownerPath } = await createProjectWithPlace();
  expect(await project.readDocument(ownerPath)).toMatchObject({ placeCount: 1, reputation: 10 });
});

test('corrects a false titleFolded and geohash without changing updatedAt', async () => {
  const { project, placePath } = await createProjectWithPlace();
  const expected = await project.readDocument(placePath);
  await project.context.firestore.doc(placePath).update({ titleFolded: 'aaa', geohash: 'zzzzzzzzzz' });
  await project.runTriggers();
  expect(await project.readDocument(placePath)).toEqual(expected);
});

test('renaming drops the search terms of the old title', async () => {
  const { project, client, place, placePath } = await createProjectWithPlace();
  const renamed = await client.editPlace(place, { title: 'Łódź Kiosk' });
  await project.runTriggers();
  expect((await project.readDocument(placePath))?.searchTerms).toEqual(derivePlaceIndexFields(renamed).searchTerms);
});

test('a repeated trigger writes nothing', async () => {
  const { project, placePath } = await createProjectWithPlace();
  expect(await measureCost(() => project.triggers.deliverEvent(placePath))).toMatchObject({ writeCount: 0 });
});

test('a deleted place stays deleted when a moderator restores it', async () => {
  const { project, client, place, placePath, placeTarget } = await createProjectWithPlace();
  await project.moderateTarget(placeTarget, 'hide');
  await client.deletePlace(place.id);
  await project.moderateTarget(placeTarget, 'restore');
  expect(await project.readDocument(placePath)).toMatchObject({ status: 'deleted' });
});

test('deleting the last place leaves no map cell', async () => {
  const { project, client, place } = await createProjectWithPlace();
  await client.deletePlace(place.id);
  await project.runTriggers();
  expect(await project.readCollection('mapCells')).toEqual([]);
});

test('a place that an operator removes from the database stops counting', async () => {
  const { project, placePath, ownerPath } = await createProjectWithPlace();
  await project.context.firestore.doc(placePath).delete();
  await project.runTriggers();
  expect(await project.readDocument(ownerPath)).toMatchObject({ placeCount: 0, reputation: 0 });
  expect(await project.readCollection('mapCells')).toEqual([]);
  expect(await project.readCollection('placeMarkers')).toEqual([]);
});

test('the map is correct when a place moves back after an interrupted update', async () => {
  const { project, client, place } = await createProjectWithPlace();
  await client.editPlace(place, LISBON);
  expect(await interruptAfterCommits(25, () => project.runTriggers())).toBe(true);
  await client.editPlace(place, {});
  await project.runTriggers();
  await expectCellsToMatchPlaces(project);
});
