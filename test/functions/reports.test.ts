import { moderationCaseSchema } from '@domain/schemas/moderation';
import { createProjectWithPlace } from './support/test-project';

const HIDDEN_BY_REPORTS = { status: 'hidden', hiddenReasons: ['reports'] };
const PUBLISHED = { status: 'published', hiddenReasons: [] };

async function createProjectWithReports(reporterCount: number) {
  const fixture = await createProjectWithPlace();
  await fixture.project.reportTarget(fixture.placeTarget, reporterCount);
  return fixture;
}

test('three reports from distinct users hide a place', async () => {
  const { project, placePath } = await createProjectWithReports(3);
  expect(await project.readDocument(placePath)).toMatchObject(HIDDEN_BY_REPORTS);
});

test('the queue groups the reports of a target with its content', async () => {
  const { project, owner, place } = await createProjectWithReports(3);
  const cases = await project.readCollection('moderationCases');
  expect(cases.map((entry) => moderationCaseSchema.parse(entry))).toMatchObject([
    {
      ownerHandle: owner.handle,
      title: place.title,
      text: expect.stringContaining(place.story),
      reportCount: 3,
      isAutoHidden: true,
    },
  ]);
});

test('one user reporting three times does not hide a place', async () => {
  const { project, client, visitor, placeTarget, placePath } = await createProjectWithPlace();
  for (const reason of ['spam', 'unsafe', 'other'] as const) {
    await client.reportTarget(visitor.id, placeTarget, { reason, note: '' });
    await project.runTriggers();
  }
  expect(await project.readDocument(placePath)).toMatchObject(PUBLISHED);
});

test('the owner’s report is not one of the three', async () => {
  const { project, client, owner, placeTarget, placePath } = await createProjectWithReports(2);
  await client.reportTarget(owner.id, placeTarget);
  await project.runTriggers();
  expect(await project.readDocument(placePath)).toMatchObject(PUBLISHED);
});

test('three reports queue a user without hiding them', async () => {
  const { project, owner, ownerPath } = await createProjectWithPlace();
  await project.reportTarget({ targetType: 'user', targetId: owner.id }, 3);
  expect(await project.readCollection('moderationCases')).toMatchObject([{ reportCount: 3, isAutoHidden: false }]);
  expect(await project.readDocument(ownerPath)).toMatchObject({ isPublic: true });
});

test('a reported note is queued under its author', async () => {
  const { project, client, visitor, place } = await createProjectWithPlace();
  await client.setVisit(visitor.id, place.id, { verdict: 'gone', note: 'Buy watches' });
  await project.reportTarget({ targetType: 'note', targetId: `${visitor.id}_${place.id}` }, 1);
  expect(await project.readCollection('moderationCases')).toMatchObject([{ ownerId: visitor.id, text: 'Buy watches' }]);
});

test('dismissing restores the place and empties the queue', async () => {
  const { project, placeTarget, placePath } = await createProjectWithReports(3);
  await project.moderateTarget(placeTarget, 'dismiss');
  expect(await project.readDocument(placePath)).toMatchObject(PUBLISHED);
  expect(await project.readCollection('moderationCases')).toEqual([]);
});

test('dismissed reports do not count again', async () => {
  const { project, placeTarget, placePath } = await createProjectWithReports(3);
  await project.moderateTarget(placeTarget, 'dismiss');
  await project.reportTarget(placeTarget, 2);
  expect(await project.readDocument(placePath)).toMatchObject(PUBLISHED);
});

test('three new reporters hide a place again after a dismissal', async () => {
  const { project, placeTarget, placePath } = await createProjectWithReports(3);
  await project.moderateTarget(placeTarget, 'dismiss');
  await project.reportTarget(placeTarget, 3);
  expect(await project.readDocument(placePath)).toMatchObject(HIDDEN_BY_REPORTS);
});

test('editing does not unhide a place', async () => {
  const { project, client, place, placePath } = await createProjectWithReports(3);
  await client.editPlace(place, { title: 'Another Title' });
  await project.runTriggers();
  expect(await project.readDocument(placePath)).toMatchObject(HIDDEN_BY_REPORTS);
});

test('deleting and re-creating the id does not unhide a place', async () => {
  const { project, client, owner, place, placePath } = await createProjectWithReports(3);
  await client.deletePlace(place.id);
  await project.runTriggers();
  // The rules refuse to replace a deleted place, so only the Admin SDK can get this far.
  await project.context.firestore.doc(placePath).delete();
  await client.createPlace(owner.id, { id: place.id });
  await project.runTriggers();
  expect(await project.readDocument(placePath)).toMatchObject(HIDDEN_BY_REPORTS);
});

test('a reported place stays in the queue after its owner deletes it', async () => {
  const { project, client, place } = await createProjectWithReports(1);
  await client.deletePlace(place.id);
  await project.runTriggers();
  expect(await project.readCollection('moderationCases')).toMatchObject([{ targetId: place.id, imageUrl: null }]);
});

test('unbanning does not restore a place that reports hid', async () => {
  const { project, placeTarget, placePath } = await createProjectWithReports(3);
  await project.moderateTarget(placeTarget, 'ban');
  await project.moderateTarget(placeTarget, 'unban');
  expect(await project.readDocument(placePath)).toMatchObject(HIDDEN_BY_REPORTS);
});

test('the owner’s activity tells of the hiding and the restoring', async () => {
  const { project, placeTarget, ownerPath } = await createProjectWithReports(3);
  await project.moderateTarget(placeTarget, 'dismiss');
  const entries = await project.readCollection(`${ownerPath}/activity`);
  expect(entries).toMatchObject([{ type: 'place_hidden' }, { type: 'place_restored' }]);
});
