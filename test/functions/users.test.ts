import { setRole } from '../../functions/src/users/set-role';
import { createEmptyProject, createProjectWithPlace } from './support/test-project';

test('sign-up fills in the server’s fields', async () => {
  const project = await createEmptyProject();
  const user = await project.client.createUser({ handle: 'ana_k', displayName: 'Ana Łuczak' });
  await project.runTriggers();
  expect(await project.readDocument(`users/${user.id}`)).toMatchObject({
    role: 'user',
    banned: false,
    isPublic: true,
    deletionRequestedAt: null,
    reputation: 0,
    placeCount: 0,
    receivedSaveCount: 0,
    followerCount: 0,
    followingCount: 0,
    searchTerms: { anak: true, luczak: true },
  });
});

test('a new display name reaches places, notes and activity', async () => {
  const { project, client, owner, visitor, place, placePath, ownerPath } = await createProjectWithPlace();
  const visitorPlace = await client.createPlace(visitor.id);
  await client.followUser(visitor.id, owner.id);
  await client.setVisit(visitor.id, place.id, { verdict: 'gone', note: '' });
  await project.runTriggers();

  const summary = { displayName: 'New Name' };
  await client.editProfile(visitor.id, summary);
  await project.runTriggers();

  expect(await project.readDocument(`places/${visitorPlace.id}`)).toMatchObject({ owner: summary });
  expect(await project.readCollection(`${placePath}/notes`)).toMatchObject([{ author: summary }]);
  expect(await project.readCollection(`${ownerPath}/activity`)).toMatchObject([{ actor: summary }, { actor: summary }]);
});

test('a name that was reverted before its trigger ran is not left on a place', async () => {
  const { project, client, owner, placePath } = await createProjectWithPlace();
  await client.editProfile(owner.id, { displayName: 'Temporary' });
  await project.triggers.deliverEvent(placePath);
  await client.editProfile(owner.id, { displayName: owner.displayName });
  await project.triggers.deliverEvent(`users/${owner.id}`);
  expect(await project.readDocument(placePath)).toMatchObject({ owner: { displayName: owner.displayName } });
});

test('a role granted before the sign-up trigger runs is kept', async () => {
  const project = await createEmptyProject();
  const user = await project.client.createUser();
  await setRole(project.context, user.handle, 'moderator');
  await project.runTriggers();
  expect(await project.readDocument(`users/${user.id}`)).toMatchObject({ role: 'moderator' });
});

test('setRole rejects an unknown handle', async () => {
  const project = await createEmptyProject();
  await expect(setRole(project.context, 'nobody', 'moderator')).rejects.toThrow('No user has the handle "nobody".');
});
