import type { Target } from '@domain/schemas/moderation';
import { activitySchema } from '@domain/schemas/social';
import { createProjectWithPlace } from './support/test-project';

const SHARED_VISIT = { verdict: 'still_there', note: 'The gate was open.' } as const;

async function createProjectWithNote() {
  const fixture = await createProjectWithPlace();
  const { project, client, visitor, place } = fixture;
  await client.setVisit(visitor.id, place.id, SHARED_VISIT);
  await project.runTriggers();
  const noteTarget: Target = { targetType: 'note', targetId: `${visitor.id}_${place.id}` };
  return {
    ...fixture,
    noteTarget,
    notesPath: `${fixture.placePath}/notes`,
    activityPath: `${fixture.ownerPath}/activity`,
  };
}
type Fixture = Awaited<ReturnType<typeof createProjectWithNote>>;

test('a shared visit becomes a note that is dated only by month', async () => {
  const { project, visitor, notesPath } = await createProjectWithNote();
  expect(await project.readDocument(`${notesPath}/${visitor.id}`)).toEqual({
    ...SHARED_VISIT,
    authorId: visitor.id,
    author: { handle: visitor.handle, displayName: visitor.displayName, avatarUrl: null },
    month: expect.stringMatching(/^\d{4}-\d{2}$/),
    sequence: 1,
  });
});

test('a shared visit appears in the owner’s activity', async () => {
  const { project, visitor, place, activityPath } = await createProjectWithNote();
  const [entry] = await project.readCollection(activityPath);
  expect(activitySchema.parse(entry)).toMatchObject({ type: 'visit', actorId: visitor.id, placeTitle: place.title });
});

test('editing only the text of a note is not new activity', async () => {
  const { project, client, visitor, place, activityPath } = await createProjectWithNote();
  const expected = await project.readCollection(activityPath);
  await client.setVisit(visitor.id, place.id, { ...SHARED_VISIT, note: 'Edited.' });
  await project.runTriggers();
  expect(await project.readCollection(activityPath)).toEqual(expected);
});

test('the owner’s own visit is not activity', async () => {
  const { project, client, owner, place, ownerPath } = await createProjectWithPlace();
  await client.setVisit(owner.id, place.id, SHARED_VISIT);
  await project.runTriggers();
  expect(await project.readCollection(`${ownerPath}/activity`)).toEqual([]);
});

test('visitSummary follows the latest note', async () => {
  const { project, client, owner, place, placePath } = await createProjectWithNote();
  await client.setVisit(owner.id, place.id, { verdict: 'gone', note: '' });
  await project.runTriggers();
  expect(await project.readDocument(placePath)).toMatchObject({ visitSummary: { verdict: 'gone' } });

  await client.deleteVisit(owner.id, place.id);
  await project.runTriggers();
  expect(await project.readDocument(placePath)).toMatchObject({ visitSummary: { verdict: 'still_there' } });
});

test.each<[string, (fixture: Fixture) => Promise<unknown>]>([
  ['deleting the visit', ({ client, visitor, place }) => client.deleteVisit(visitor.id, place.id)],
  [
    'making it private',
    ({ client, visitor, place }) => client.setVisit(visitor.id, place.id, { verdict: null, note: 'Mine' }),
  ],
  ['a block by the owner', ({ client, owner, visitor }) => client.blockUser(owner.id, visitor.id)],
  ['deleting the place', ({ client, place }) => client.deletePlace(place.id)],
  ['hiding the note', ({ project, noteTarget }) => project.moderateTarget(noteTarget, 'hide')],
  ['banning the author', ({ project, noteTarget }) => project.moderateTarget(noteTarget, 'ban')],
])('%s removes the note, its activity and the summary', async (_, runAction) => {
  const fixture = await createProjectWithNote();
  const { project, notesPath, activityPath, placePath } = fixture;
  await runAction(fixture);
  await project.runTriggers();
  expect(await project.readCollection(notesPath)).toEqual([]);
  expect(await project.readCollection(activityPath)).toEqual([]);
  expect(await project.readDocument(placePath)).toMatchObject({ visitSummary: null });
});

test.each([
  ['hide', 'restore'],
  ['ban', 'unban'],
] as const)('after "%s", "%s" brings the note back unchanged', async (action, inverseAction) => {
  const { project, noteTarget, notesPath } = await createProjectWithNote();
  const expected = await project.readCollection(notesPath);
  await project.moderateTarget(noteTarget, action);
  await project.moderateTarget(noteTarget, inverseAction);
  expect(await project.readCollection(notesPath)).toEqual(expected);
});

test('re-creating the visit does not unhide its note', async () => {
  const { project, client, visitor, place, noteTarget, notesPath } = await createProjectWithNote();
  await project.moderateTarget(noteTarget, 'hide');
  await client.deleteVisit(visitor.id, place.id);
  await project.runTriggers();
  await client.setVisit(visitor.id, place.id, { verdict: 'gone', note: 'Different text.' });
  await project.runTriggers();
  expect(await project.readCollection(notesPath)).toEqual([]);
});
