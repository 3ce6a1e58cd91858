import { createProjectWithPlace } from './support/test-project';

const SUSPECT_TEXT = 'The coffee here is shit, but the view is good.';

async function createProjectWithSuspectPlace() {
  const fixture = await createProjectWithPlace();
  const place = await fixture.client.editPlace(fixture.place, { story: SUSPECT_TEXT });
  await fixture.project.runTriggers();
  return { ...fixture, place };
}

test('a suspect story is queued and stays published', async () => {
  const { project, placePath } = await createProjectWithSuspectPlace();
  expect(await project.readCollection('moderationCases')).toMatchObject([{ isFlaggedByFilter: true, reportCount: 0 }]);
  expect(await project.readDocument(placePath)).toMatchObject({ status: 'published' });
});

test('an edit that removes the word removes the case', async () => {
  const { project, client, place } = await createProjectWithSuspectPlace();
  await client.editPlace(place, { story: 'The coffee here is weak, but the view is good.' });
  await project.runTriggers();
  expect(await project.readCollection('moderationCases')).toEqual([]);
});

test('dismissed text is not flagged again by another edit', async () => {
  const { project, client, place, placeTarget } = await createProjectWithSuspectPlace();
  await project.moderateTarget(placeTarget, 'dismiss');
  await client.editPlace(place, { category: 'cafe_bar' });
  await project.runTriggers();
  expect(await project.readCollection('moderationCases')).toEqual([]);
});

test('dismissed text is flagged again once it changes', async () => {
  const { project, client, place, placeTarget } = await createProjectWithSuspectPlace();
  await project.moderateTarget(placeTarget, 'dismiss');
  await client.editPlace(place, { story: `${SUSPECT_TEXT} Really.` });
  await project.runTriggers();
  expect(await project.readCollection('moderationCases')).toMatchObject([{ isFlaggedByFilter: true }]);
});

test('a suspect bio is queued', async () => {
  const { project, client, visitor } = await createProjectWithPlace();
  await client.editProfile(visitor.id, { bio: SUSPECT_TEXT });
  await project.runTriggers();
  expect(await project.readCollection('moderationCases')).toMatchObject([{ targetType: 'user', text: SUSPECT_TEXT }]);
});

test('a suspect note is queued', async () => {
  const { project, client, visitor, place } = await createProjectWithPlace();
  await client.setVisit(visitor.id, place.id, { verdict: 'gone', note: SUSPECT_TEXT });
  await project.runTriggers();
  expect(await project.readCollection('moderationCases')).toMatchObject([{ targetType: 'note', text: SUSPECT_TEXT }]);
});

test('a private note never reaches the queue', async () => {
  const { project, client, visitor, place } = await createProjectWithPlace();
  await client.setVisit(visitor.id, place.id, { verdict: null, note: SUSPECT_TEXT });
  await project.reportTarget({ targetType: 'note', targetId: `${visitor.id}_${place.id}` }, 1);
  expect(await project.readCollection('moderationCases')).toEqual([]);
});
