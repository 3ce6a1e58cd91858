import { exportAccountData } from '../../functions/src/account/export-account-data';
import { requestAccountDeletion } from '../../functions/src/account/request-account-deletion';
import { createProjectWithActiveAccount } from './support/active-account';
import { createEmptyProject, createProjectWithPlace } from './support/test-project';

describe('requestAccountDeletion', () => {
  test('refuses a guest', async () => {
    const { context } = await createEmptyProject();
    await expect(requestAccountDeletion(context, null)).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test('hides the profile and places before any trigger runs', async () => {
    const { project, owner, ownerPath, placePath } = await createProjectWithPlace();
    await requestAccountDeletion(project.context, owner.id);
    expect(await project.readDocument(ownerPath)).toMatchObject({ isPublic: false });
    expect(await project.readDocument(placePath)).toMatchObject({
      status: 'hidden',
      hiddenReasons: ['account_deletion'],
    });
  });

  test('disables the sign-in, also of a banned user', async () => {
    const { project, owner, placeTarget } = await createProjectWithPlace();
    await project.moderateTarget(placeTarget, 'ban');
    await requestAccountDeletion(project.context, owner.id);
    expect(await project.context.auth.getUser(owner.id)).toMatchObject({ disabled: true });
  });

  test('a repeated request does not postpone the purge', async () => {
    const { project, owner, ownerPath } = await createProjectWithPlace();
    await requestAccountDeletion(project.context, owner.id);
    const expected = await project.readDocument(ownerPath);
    await requestAccountDeletion(project.context, owner.id);
    expect(await project.readDocument(ownerPath)).toEqual(expected);
  });

  test('deletes the sign-in of an unfinished sign-up at once', async () => {
    const { context } = await createEmptyProject();
    const { uid } = await context.auth.createUser({ email: 'unfinished@example.com' });
    await requestAccountDeletion(context, uid);
    expect((await context.auth.listUsers()).users).toEqual([]);
  });
});

describe('exportAccountData', () => {
  test('refuses a guest', async () => {
    const { context } = await createEmptyProject();
    await expect(exportAccountData(context, null)).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test('returns every record of the caller and none of others', async () => {
    const { project, user, place } = await createProjectWithActiveAccount();
    const owned = { ownerId: user.id };
    expect(await exportAccountData(project.context, user.id)).toMatchObject({
      account: { email: user.email },
      profile: { handle: user.handle },
      places: [{ ...owned, story: place.story }],
      photos: place.photos,
      collections: [owned],
      savedPlaces: [owned],
      visits: [owned],
      blocks: [owned],
      readMarks: [owned],
      follows: [{ followerId: user.id }],
      reports: Array(3).fill({ reporterId: user.id }),
      feedback: [{ userId: user.id }],
      activity: [{ type: 'follow' }, { type: 'visit' }],
    });
  });

  test('returns times as ISO 8601 strings', async () => {
    const { project, owner, ownerPath } = await createProjectWithPlace();
    const createdAt = (await project.readDocument(ownerPath))?.createdAt.toDate().toISOString();
    expect(await exportAccountData(project.context, owner.id)).toMatchObject({ profile: { createdAt } });
  });
});
