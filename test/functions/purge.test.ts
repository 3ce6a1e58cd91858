import { DAY_MS } from '@domain/limits';
import { requestAccountDeletion } from '../../functions/src/account/request-account-deletion';
import { purgeExpiredData } from '../../functions/src/purge/purge-expired-data';
import { rebuildDerivedData } from '../../functions/src/rebuild/rebuild-derived-data';
import { type ActiveAccount, createProjectWithActiveAccount } from './support/active-account';
import { dumpDatabase } from './support/dump-database';
import { interruptAfterCommits } from './support/firestore-spies';
import { createProjectWithPlace, type TestProject } from './support/test-project';

jest.mock('firebase-functions/logger');

function purgeAfterDays(project: TestProject, dayCount: number) {
  return purgeExpiredData(project.context, Date.now() + dayCount * DAY_MS);
}

/** Lists the documents whose path or data contains one of `texts`. */
async function findDocumentPaths(project: TestProject, texts: string[]) {
  const entries = Object.entries(await dumpDatabase(project.context.firestore));
  return entries.filter((entry) => texts.some((text) => JSON.stringify(entry).includes(text))).map(([path]) => path);
}

async function expectNoTrace({ project, user, place, mediaUrls }: ActiveAccount) {
  const texts = [user.id, user.handle, user.displayName, place.title, ...mediaUrls];
  expect(await findDocumentPaths(project, texts)).toEqual([]);
  expect(JSON.stringify(await project.context.auth.listUsers())).not.toContain(user.email);
  expect(project.mediaStore.removedUrls).toEqual(new Set(mediaUrls));
  expect(project.mediaStore.purgedUserIds).toEqual(new Set([user.id]));
}

async function expectOthersCorrected({ project, other, otherPlace }: ActiveAccount) {
  const counts = { placeCount: 1, receivedSaveCount: 0, followerCount: 0, followingCount: 0, reputation: 10 };
  expect(await project.readDocument(`users/${other.id}`)).toMatchObject(counts);
  expect(await project.readDocument(`places/${otherPlace.id}`)).toMatchObject({ saveCount: 0, visitSummary: null });
  expect(await rebuildDerivedData(project.context)).toBe(0);
}

describe('an account that requested deletion', () => {
  let account: ActiveAccount;
  let project: TestProject;

  beforeEach(async () => {
    account = await createProjectWithActiveAccount();
    project = account.project;
    await requestAccountDeletion(project.context, account.user.id);
  });

  test('leaves no trace in Firestore, Auth or the media store within 30 days', async () => {
    await purgeAfterDays(project, 29);
    await expectNoTrace(account);
  });

  test('leaves no trace once the media store is back from an outage', async () => {
    project.mediaStore.isAvailable = false;
    await purgeAfterDays(project, 28);
    project.mediaStore.isAvailable = true;
    await purgeAfterDays(project, 29);
    await expectNoTrace(account);
  });

  test('is not re-created by late triggers, which correct the counts of others', async () => {
    await purgeAfterDays(project, 29);
    await project.triggers.runUntilIdle((events) => project.triggers.deliverShuffled(events, 1));
    await expectNoTrace(account);
    await expectOthersCorrected(account);
  });

  test('is purged completely by runs that are each interrupted after two commits', async () => {
    let interruptionCount = 0;
    while (await interruptAfterCommits(2, () => purgeAfterDays(project, 29))) interruptionCount++;
    expect(interruptionCount).toBeGreaterThan(10);
    await expectNoTrace(account);
    await project.runTriggers();
    await expectOthersCorrected(account);
  });
});

describe('a deleted place', () => {
  test('stays in collections for 29 days', async () => {
    const { project, client, visitor, place } = await createProjectWithPlace();
    await client.savePlace(visitor.id, place.id);
    await client.deletePlace(place.id);
    await project.runTriggers();
    await purgeAfterDays(project, 29);
    expect(await project.readCollection('savedPlaces')).toHaveLength(1);
  });

  test('is named only by its tombstone, the log and the quota after 30 days', async () => {
    const { project, place } = await createProjectWithActiveAccount();
    await project.client.deletePlace(place.id);
    await project.runTriggers();
    await purgeAfterDays(project, 30);
    await project.runTriggers();
    expect(await findDocumentPaths(project, [place.id])).toEqual([
      expect.stringMatching(/^moderationLog/),
      `places/${place.id}`,
      `quotas/${place.ownerId}`,
    ]);
    expect(await project.readDocument(`places/${place.id}`)).toEqual({ status: 'deleted' });
  });
});
