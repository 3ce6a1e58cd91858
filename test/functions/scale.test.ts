import { Timestamp } from 'firebase-admin/firestore';
import { chunk, times } from 'lodash-es';
import { rebuildDerivedData } from '../../functions/src/rebuild/rebuild-derived-data';
import { interruptAfterCommits } from './support/firestore-spies';
import { expectCellsToMatchPlaces, expectCountsToMatchRecount } from './support/recount';
import { createProjectWithPlace, type TestProject } from './support/test-project';

// Each test makes thousands of requests, which can exceed the default timeout on a busy machine.
jest.setTimeout(300_000);

async function createFollows({ context: { firestore } }: TestProject, followeeId: string, followerCount: number) {
  for (const followerIds of chunk(times(followerCount, String), 500)) {
    const batch = firestore.batch();
    for (const followerId of followerIds) {
      batch.set(firestore.doc(`follows/${followerId}_${followeeId}`), {
        followerId,
        followeeId,
        createdAt: Timestamp.now(),
      });
    }
    await batch.commit();
  }
}

test('a place reaches 5,000 followers when its trigger is interrupted and retried', async () => {
  const { project, client, owner } = await createProjectWithPlace();
  await createFollows(project, owner.id, 5000);
  const place = await client.createPlace(owner.id);
  const deliverEvent = () => project.triggers.deliverEvent(`places/${place.id}`);

  await deliverEvent();
  expect(await interruptAfterCommits(21, deliverEvent)).toBe(true);
  await deliverEvent();

  const entries = await project.context.firestore.collectionGroup('feed').count().get();
  expect(entries.data().count).toBe(5000);
});

test('200 users who publish in one district and save one place at once leave every count right', async () => {
  const { project, client, place, placePath } = await createProjectWithPlace();
  const users = await client.createUsers(200);
  await rebuildDerivedData(project.context);
  await project.triggers.collectEvents();

  await Promise.all(users.map((user, index) => client.createPlace(user.id, { lat: place.lat + index * 0.00005 })));
  await Promise.all(users.map((user) => client.savePlace(user.id, place.id)));
  await project.triggers.runUntilIdle((events) => project.triggers.deliverConcurrently(events));

  expect(await project.readDocument(placePath)).toMatchObject({ saveCount: 200 });
  await expectCountsToMatchRecount(project);
  await expectCellsToMatchPlaces(project);
});
