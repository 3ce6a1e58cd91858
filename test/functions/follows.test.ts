import { activitySchema } from '@domain/schemas/social';
import { createProjectWithPlace } from './support/test-project';

async function createProjectWithFollow() {
  const fixture = await createProjectWithPlace();
  await fixture.client.followUser(fixture.visitor.id, fixture.owner.id);
  await fixture.project.runTriggers();
  return { ...fixture, feedPath: `users/${fixture.visitor.id}/feed`, activityPath: `${fixture.ownerPath}/activity` };
}
type Fixture = Awaited<ReturnType<typeof createProjectWithFollow>>;

test('a follow counts for both users', async () => {
  const { project, visitor, ownerPath } = await createProjectWithFollow();
  expect(await project.readDocument(ownerPath)).toMatchObject({ followerCount: 1, reputation: 11 });
  expect(await project.readDocument(`users/${visitor.id}`)).toMatchObject({ followingCount: 1, reputation: 0 });
});

test('following brings in earlier places', async () => {
  const { project, place, feedPath } = await createProjectWithFollow();
  expect(await project.readCollection(feedPath)).toMatchObject([{ id: place.id, title: place.title }]);
});

test('an edit updates the feed entry and keeps its publishedAt', async () => {
  const { project, client, place, feedPath } = await createProjectWithFollow();
  const [entry] = await project.readCollection(feedPath);
  await client.editPlace(place, { title: 'New Title' });
  await project.runTriggers();
  expect(await project.readCollection(feedPath)).toEqual([{ ...entry, title: 'New Title' }]);
});

test.each<[string, (fixture: Fixture) => Promise<unknown>]>([
  ['unfollowing', ({ client, owner, visitor }) => client.unfollowUser(visitor.id, owner.id)],
  ['blocking', ({ client, owner, visitor }) => client.blockUser(visitor.id, owner.id)],
  ['deleting', ({ client, place }) => client.deletePlace(place.id)],
  ['hiding', ({ project, placeTarget }) => project.moderateTarget(placeTarget, 'hide')],
])('%s removes the place from the feed', async (_, runAction) => {
  const fixture = await createProjectWithFollow();
  await runAction(fixture);
  await fixture.project.runTriggers();
  expect(await fixture.project.readCollection(fixture.feedPath)).toEqual([]);
});

test('a new follower appears in activity', async () => {
  const { project, visitor, activityPath } = await createProjectWithFollow();
  const [entry] = await project.readCollection(activityPath);
  expect(activitySchema.parse(entry)).toMatchObject({ type: 'follow', actor: { handle: visitor.handle } });
});

test('following again is not new activity', async () => {
  const { project, client, owner, visitor, activityPath } = await createProjectWithFollow();
  const expected = await project.readCollection(activityPath);
  await client.unfollowUser(visitor.id, owner.id);
  await project.runTriggers();
  await client.followUser(visitor.id, owner.id);
  await project.runTriggers();
  expect(await project.readCollection(activityPath)).toEqual(expected);
});

test('a block ends follows both ways, and unblocking does not restore them', async () => {
  const { project, client, owner, visitor, ownerPath } = await createProjectWithFollow();
  await client.followUser(owner.id, visitor.id);
  await project.runTriggers();
  await client.blockUser(owner.id, visitor.id);
  await project.runTriggers();
  await client.unblockUser(owner.id, visitor.id);
  await project.runTriggers();
  expect(await project.readCollection('follows')).toEqual([]);
  expect(await project.readDocument(ownerPath)).toMatchObject({ followerCount: 0, followingCount: 0 });
});
