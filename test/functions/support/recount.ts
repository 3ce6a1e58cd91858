import { encodeCell } from '@domain/map/cell-codec';
import { buildAllCells } from '@domain/map/cells';
import { createPin } from '@domain/map/pin';
import { placeSchema } from '@domain/schemas/place';
import { feedEntrySchema } from '@domain/schemas/social';
import { filter, sumBy, uniqBy } from 'lodash-es';
import type { TestProject } from './test-project';

async function readPublishedPlaces(project: TestProject) {
  return filter(await project.readCollection('places'), { status: 'published' }).map((place) =>
    placeSchema.parse(place),
  );
}

export async function expectCellsToMatchPlaces(project: TestProject) {
  const cells = buildAllCells((await readPublishedPlaces(project)).map(createPin));
  const expected = Object.fromEntries([...cells].map(([id, cell]) => [id, encodeCell(cell)]));
  const stored = await project.readCollection('mapCells');
  expect(Object.fromEntries(stored.map(({ id, content }) => [id, content]))).toEqual(expected);
}

export async function expectCountsToMatchRecount(project: TestProject) {
  const places = await readPublishedPlaces(project);
  const saves = await project.readCollection('savedPlaces');
  const follows = await project.readCollection('follows');
  for (const place of places) {
    const savesByOthers = saves.filter((save) => save.placeId === place.id && save.ownerId !== place.ownerId);
    expect(place.saveCount).toBe(uniqBy(savesByOthers, 'ownerId').length);
  }
  for (const user of await project.readCollection('users')) {
    const ownPlaces = places.filter((place) => place.ownerId === user.id);
    const receivedSaveCount = sumBy(ownPlaces, 'saveCount');
    const followerCount = filter(follows, { followeeId: user.id }).length;
    expect(user).toMatchObject({
      placeCount: ownPlaces.length,
      receivedSaveCount,
      followerCount,
      followingCount: filter(follows, { followerId: user.id }).length,
      reputation: 10 * ownPlaces.length + 2 * receivedSaveCount + followerCount,
    });
  }
}

export async function expectFeedsToMatchFollows(project: TestProject) {
  const places = await readPublishedPlaces(project);
  const follows = await project.readCollection('follows');
  for (const user of await project.readCollection('users')) {
    const followeeIds = filter(follows, { followerId: user.id }).map((follow) => follow.followeeId);
    const expected = places
      .filter((place) => followeeIds.includes(place.ownerId))
      .map((place) => ({ ...createPin(place), publishedAt: place.createdAt }));
    const feed = await project.readCollection(`users/${user.id}/feed`);
    expect(feed.map((entry) => feedEntrySchema.parse(entry))).toEqual(expected);
  }
}
