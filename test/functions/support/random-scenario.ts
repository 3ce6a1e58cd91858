import type { ModerationAction } from '@domain/schemas/moderation';
import { CATEGORIES, MOODS } from '@domain/schemas/place';
import fc from 'fast-check';
import { moderateTarget } from '../../../functions/src/moderation/moderate-target';
import { createImage, type TestPlace } from '../../support/client-documents';
import type { TestProject } from './test-project';

const USER_COUNT = 4;
const STEP_COUNT = 70;

/** Two points in one leaf bucket, one in the next street, and one on each side of the antimeridian. */
const POINTS = [
  { lat: 38.71, lng: -9.13 },
  { lat: 38.71001, lng: -9.13001 },
  { lat: 38.711, lng: -9.131 },
  { lat: -16.8, lng: 179.999 },
  { lat: 84.9, lng: -180 },
];

interface Step {
  project: TestProject;
  moderatorId: string;
  userId: string;
  otherUserId: string;
  collectionId: string;
  place: TestPlace;
  places: TestPlace[];
  content: Partial<TestPlace>;
  index: number;
}

async function publishPlace({ project, places, userId, content, index }: Step) {
  places.push(await project.client.createPlace(userId, { ...content, id: `place${index}` }));
}

function moderatePlace({ project, moderatorId, place }: Step, action: ModerationAction) {
  return moderateTarget(project.context, moderatorId, { target: { targetType: 'place', targetId: place.id }, action });
}

/** Each action with its relative frequency. */
const WEIGHTED_ACTIONS: [number, (step: Step) => Promise<unknown>][] = [
  [4, publishPlace],
  [3, ({ project, place, content }) => project.client.editPlace(place, { ...content, photos: [createImage()] })],
  [1, ({ project, place }) => project.client.deletePlace(place.id)],
  [4, ({ project, userId, place }) => project.client.savePlace(userId, place.id)],
  [2, ({ project, userId, place, collectionId }) => project.client.savePlace(userId, place.id, collectionId)],
  [3, ({ project, userId, place }) => project.client.unsavePlace(userId, place.id)],
  [5, ({ project, userId, otherUserId }) => project.client.followUser(userId, otherUserId)],
  [2, ({ project, userId, otherUserId }) => project.client.unfollowUser(userId, otherUserId)],
  [1, ({ project, userId, otherUserId }) => project.client.blockUser(userId, otherUserId)],
  [1, ({ project, userId, otherUserId }) => project.client.unblockUser(userId, otherUserId)],
  [3, ({ project, userId, place }) => project.client.setVisit(userId, place.id, { verdict: 'gone', note: 'Closed' })],
  [1, ({ project, userId, place }) => project.client.deleteVisit(userId, place.id)],
  [1, ({ project, userId, index }) => project.client.editProfile(userId, { displayName: `Name ${index}` })],
  [2, ({ project, userId, place }) => project.client.reportTarget(userId, { targetType: 'place', targetId: place.id })],
  [1, (step) => moderatePlace(step, 'hide')],
  [1, (step) => moderatePlace(step, 'restore')],
  [1, (step) => moderatePlace(step, 'ban')],
  [2, (step) => moderatePlace(step, 'unban')],
];

const choiceArbitrary = fc.noBias(
  fc.record({
    runAction: fc.oneof(...WEIGHTED_ACTIONS.map(([weight, action]) => ({ weight, arbitrary: fc.constant(action) }))),
    userIndexes: fc.uniqueArray(fc.nat(USER_COUNT - 1), { minLength: 2, maxLength: 2 }),
    placeIndex: fc.nat(),
    point: fc.constantFrom(...POINTS),
    category: fc.constantFrom(...CATEGORIES),
    tags: fc.subarray([...MOODS], { maxLength: 2 }),
    eventIndex: fc.nat(),
    deliveredEventCount: fc.constantFrom(0, 0, 0, 4),
  }),
);

/** Runs the actions that `seed` decides. Their triggers arrive late, twice, shuffled and concurrently. */
export async function runRandomScenario(project: TestProject, seed: number) {
  const { client, triggers } = project;
  const moderator = await client.createModerator({ id: 'moderator' });
  const userIds = Array.from({ length: USER_COUNT }, (_, index) => `user${index}`);
  await Promise.all(userIds.map((id) => client.createUser({ id })));
  const collectionIds = await Promise.all(userIds.map((id) => client.createCollection(id)));
  const places = [await client.createPlace(userIds[0], { id: 'first' })];
  const delayedEvents: string[] = [];

  for (const [index, choice] of fc.sample(choiceArbitrary, { seed, numRuns: STEP_COUNT }).entries()) {
    const [userIndex, otherUserIndex] = choice.userIndexes;
    await choice.runAction({
      project,
      moderatorId: moderator.id,
      userId: userIds[userIndex],
      otherUserId: userIds[otherUserIndex],
      collectionId: collectionIds[userIndex],
      place: places[choice.placeIndex % places.length],
      places,
      content: { title: `Place ${index}`, ...choice.point, category: choice.category, tags: choice.tags },
      index,
    });
    if (choice.deliveredEventCount === 0) continue;
    delayedEvents.push(...(await triggers.collectEvents()));
    const eventIndex = choice.eventIndex % (delayedEvents.length + 1);
    await triggers.deliverShuffled(delayedEvents.splice(eventIndex, choice.deliveredEventCount), seed);
  }
  await triggers.deliverShuffled(delayedEvents, seed);
  await triggers.runUntilIdle((events) => triggers.deliverShuffled(events, seed));
}
