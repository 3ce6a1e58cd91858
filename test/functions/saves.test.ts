import { POPULAR_SAVE_COUNT } from '@domain/place-index-fields';
import { times } from 'lodash-es';
import { rebuildDerivedData } from '../../functions/src/rebuild/rebuild-derived-data';
import type { TestPlace } from '../support/client-documents';
import { measureCost } from './support/firestore-spies';
import { createProjectWithPlace, type TestProject } from './support/test-project';

async function createProjectWithSave() {
  const fixture = await createProjectWithPlace();
  await fixture.client.savePlace(fixture.visitor.id, fixture.place.id);
  await fixture.project.runTriggers();
  return { ...fixture, savePath: `savedPlaces/${fixture.visitor.id}_default_${fixture.place.id}` };
}
type Fixture = Awaited<ReturnType<typeof createProjectWithSave>>;

/** Measures the three triggers that one more save causes. */
async function measureSaveCost(project: TestProject, place: TestPlace) {
  const saver = await project.client.createUser();
  await project.client.savePlace(saver.id, place.id);
  const events = [`savedPlaces/${saver.id}_default_${place.id}`, `places/${place.id}`, `users/${place.ownerId}`];
  return measureCost(() => project.triggers.deliverInOrder(events));
}

test('a save gives the owner 2 points', async () => {
  const { project, ownerPath } = await createProjectWithSave();
  expect(await project.readDocument(ownerPath)).toMatchObject({ receivedSaveCount: 1, reputation: 12 });
});

test('a person who saves a place in two collections counts once', async () => {
  const { project, client, visitor, place, placePath } = await createProjectWithSave();
  await client.savePlace(visitor.id, place.id, await client.createCollection(visitor.id));
  await project.runTriggers();
  expect(await project.readDocument(placePath)).toMatchObject({ saveCount: 1 });
});

test('the owner’s own save does not count', async () => {
  const { project, client, owner, place, placePath } = await createProjectWithPlace();
  await client.savePlace(owner.id, place.id);
  await project.runTriggers();
  expect(await project.readDocument(placePath)).toMatchObject({ saveCount: 0 });
});

test('a place with enough saves is popular', async () => {
  const { project, client, place, placePath } = await createProjectWithPlace();
  for (const saver of await client.createUsers(POPULAR_SAVE_COUNT)) await client.savePlace(saver.id, place.id);
  await project.runTriggers();
  expect(await project.readDocument(placePath)).toMatchObject({ isPopular: true });
});

test('a hidden place counts 0 with its saves', async () => {
  const { project, placeTarget, ownerPath } = await createProjectWithSave();
  await project.moderateTarget(placeTarget, 'hide');
  expect(await project.readDocument(ownerPath)).toMatchObject({ placeCount: 0, receivedSaveCount: 0, reputation: 0 });
});

test('deleting a collection deletes only its saves', async () => {
  const { project, client, visitor, place } = await createProjectWithSave();
  const collectionId = await client.createCollection(visitor.id);
  await client.savePlace(visitor.id, place.id, collectionId);
  await project.runTriggers();
  await client.deleteCollection(collectionId);
  await project.runTriggers();
  expect(await project.readCollection('savedPlaces')).toMatchObject([{ collectionId: `${visitor.id}_default` }]);
});

test.each<[string, (fixture: Fixture) => Promise<unknown>]>([
  ['an edit', ({ client, place }) => client.editPlace(place, { story: 'A different story, long enough.' })],
  ['a deletion', ({ client, place }) => client.deletePlace(place.id)],
  ['hiding', ({ project, placeTarget }) => project.moderateTarget(placeTarget, 'hide')],
  ['a shared visit', ({ client, owner, place }) => client.setVisit(owner.id, place.id, { verdict: 'gone', note: '' })],
])('%s sets placeChangedAt on saves', async (_, changePlace) => {
  const fixture = await createProjectWithSave();
  await changePlace(fixture);
  await fixture.project.runTriggers();
  expect(await fixture.project.readDocument(fixture.savePath)).toHaveProperty('placeChangedAt');
});

test('a save writes only its two markers, the place and the owner', async () => {
  const { project, place } = await createProjectWithSave();
  expect(await measureSaveCost(project, place)).toMatchObject({ writeCount: 4, readCount: 23 });
});

test('a save costs the same with more places, savers and followers', async () => {
  const { project, client, owner, place } = await createProjectWithPlace();
  const initialCost = await measureSaveCost(project, place);

  await Promise.all(times(100, () => client.createPlace(owner.id)));
  for (const user of await client.createUsers(20)) {
    await client.savePlace(user.id, place.id);
    await client.followUser(user.id, owner.id);
  }
  await rebuildDerivedData(project.context);

  expect(await measureSaveCost(project, place)).toEqual(initialCost);
});
