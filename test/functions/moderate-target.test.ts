import { moderationLogEntrySchema, type Target } from '@domain/schemas/moderation';
import { Timestamp } from 'firebase-admin/firestore';
import { moderateTarget } from '../../functions/src/moderation/moderate-target';
import { createEmptyProject, createProjectWithPlace } from './support/test-project';

const REQUEST = { target: { targetType: 'place', targetId: 'missing' }, action: 'hide' };

test('refuses a guest', async () => {
  const { context } = await createEmptyProject();
  await expect(moderateTarget(context, null, REQUEST)).rejects.toMatchObject({ code: 'unauthenticated' });
});

test.each([
  ['an ordinary user', { role: 'user' }],
  ['a banned moderator', { banned: true }],
  ['a moderator who requested deletion', { deletionRequestedAt: Timestamp.now() }],
])('refuses %s', async (_, fields) => {
  const { context, client } = await createEmptyProject();
  const caller = await client.createModerator();
  await context.firestore.doc(`users/${caller.id}`).update(fields);
  await expect(moderateTarget(context, caller.id, REQUEST)).rejects.toMatchObject({ code: 'permission-denied' });
});

test.each([
  ['no data', null, 'invalid-argument'],
  ['an unknown action', { ...REQUEST, action: 'delete' }, 'invalid-argument'],
  ['a path as targetId', { ...REQUEST, target: { targetType: 'place', targetId: 'a/notes/b' } }, 'invalid-argument'],
  ['a note id without a place', { ...REQUEST, target: { targetType: 'note', targetId: 'a' } }, 'invalid-argument'],
  ['a missing target', REQUEST, 'not-found'],
  ['a ban of the caller', { target: { targetType: 'user', targetId: 'caller' }, action: 'ban' }, 'failed-precondition'],
])('refuses %s', async (_, data, code) => {
  const { context, client } = await createEmptyProject();
  await client.createModerator({ id: 'caller' });
  await expect(moderateTarget(context, 'caller', data)).rejects.toMatchObject({ code });
});

test('logs who did what', async () => {
  const { project, client, owner, place, placeTarget } = await createProjectWithPlace();
  const moderator = await client.createModerator();
  await moderateTarget(project.context, moderator.id, { target: placeTarget, action: 'hide' });
  const entries = await project.readCollection('moderationLog');
  expect(entries.map((entry) => moderationLogEntrySchema.parse(entry))).toMatchObject([
    { ...placeTarget, action: 'hide', moderatorHandle: moderator.handle, ownerId: owner.id, title: place.title },
  ]);
});

test('"hide" closes the open reports as actioned', async () => {
  const { project, placeTarget } = await createProjectWithPlace();
  await project.reportTarget(placeTarget, 1);
  await project.moderateTarget(placeTarget, 'hide');
  expect(await project.readCollection('reports')).toMatchObject([{ status: 'actioned' }]);
  expect(await project.readCollection('moderationCases')).toEqual([]);
});

test('"restore" reverts "hide"', async () => {
  const { project, placeTarget, placePath } = await createProjectWithPlace();
  await project.moderateTarget(placeTarget, 'hide');
  expect(await project.readDocument(placePath)).toMatchObject({ status: 'hidden', hiddenReasons: ['moderator'] });
  await project.moderateTarget(placeTarget, 'restore');
  expect(await project.readDocument(placePath)).toMatchObject({ status: 'published', hiddenReasons: [] });
});

test('hiding a user hides the profile and its copies, but not their places', async () => {
  const { project, owner, ownerPath, placePath } = await createProjectWithPlace();
  await project.moderateTarget({ targetType: 'user', targetId: owner.id }, 'hide');
  expect(await project.readDocument(ownerPath)).toMatchObject({ isPublic: false, banned: false });
  expect(await project.readDocument(placePath)).toMatchObject({ status: 'published', owner: null });
});

test('a ban hides the profile and the places', async () => {
  const { project, placeTarget, ownerPath, placePath } = await createProjectWithPlace();
  await project.moderateTarget(placeTarget, 'ban');
  expect(await project.readDocument(ownerPath)).toMatchObject({ isPublic: false, banned: true });
  expect(await project.readDocument(placePath)).toMatchObject({ status: 'hidden', hiddenReasons: ['ban'] });
});

test('"unban" reverts "ban"', async () => {
  const { project, placeTarget, ownerPath, placePath } = await createProjectWithPlace();
  await project.moderateTarget(placeTarget, 'ban');
  await project.moderateTarget(placeTarget, 'unban');
  expect(await project.readDocument(ownerPath)).toMatchObject({ isPublic: true, banned: false, reputation: 10 });
  expect(await project.readDocument(placePath)).toMatchObject({ status: 'published' });
});

test('unbans through a target that no longer exists', async () => {
  const { project, client, visitor, place } = await createProjectWithPlace();
  const noteTarget: Target = { targetType: 'note', targetId: `${visitor.id}_${place.id}` };
  await client.setVisit(visitor.id, place.id, { verdict: 'gone', note: '' });
  await project.moderateTarget(noteTarget, 'ban');
  await client.deletePlace(place.id);
  await project.moderateTarget(noteTarget, 'unban');
  expect(await project.readDocument(`users/${visitor.id}`)).toMatchObject({ banned: false });
});
