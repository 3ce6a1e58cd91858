import type { Target } from '@domain/schemas/moderation';
import { Timestamp } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { sendFeedback } from '../../../functions/src/feedback/send-feedback';
import { moderateTarget } from '../../../functions/src/moderation/moderate-target';
import { createMediaUrl } from '../../support/admin';
import { createImage, type TestPlace, type TestUser } from '../../support/client-documents';
import { createEmptyProject, type TestProject } from './test-project';

async function interactWithPlace({ client, context }: TestProject, actor: TestUser, place: TestPlace) {
  const placeTarget: Target = { targetType: 'place', targetId: place.id };
  await moderateTarget(context, actor.id, { target: placeTarget, action: 'dismiss' });
  await client.followUser(actor.id, place.ownerId);
  await client.savePlace(actor.id, place.id);
  await client.setVisit(actor.id, place.id, { verdict: 'gone', note: 'Fenced off.' });
  await client.reportTarget(actor.id, placeTarget);
  await client.reportTarget(actor.id, { targetType: 'user', targetId: place.ownerId });
  await client.reportTarget(place.ownerId, { targetType: 'note', targetId: `${actor.id}_${place.id}` });
}

/** A project in which `user` has made every kind of record, and is the subject of every kind by others. */
export async function createProjectWithActiveAccount() {
  const project = await createEmptyProject();
  const { client, context } = project;
  const [avatarUrl, screenshotUrl] = [createMediaUrl(), createMediaUrl()];
  const user = await client.createModerator({ avatarUrl });
  const other = await client.createModerator();
  const blocker = await client.createUser();
  const place = await client.createPlace(user.id, { title: 'Secret Orchard', photos: [createImage(), createImage()] });
  const otherPlace = await client.createPlace(other.id);
  await interactWithPlace(project, user, otherPlace);
  await interactWithPlace(project, other, place);
  await client.followUser(blocker.id, user.id);
  await project.runTriggers();

  await client.blockUser(user.id, blocker.id);
  await client.blockUser(blocker.id, user.id);
  await context.firestore.doc(`quotas/${user.id}`).set({ placeCount: 1, lastPlaceId: place.id });
  await context.firestore.doc(`readMarks/${user.id}`).set({ ownerId: user.id, activityReadAt: Timestamp.now() });
  const feedback = { id: randomUUID(), text: 'Thanks for the app.', screenshotUrl, appVersion: '1.0.0' };
  await sendFeedback(context, { userId: user.id, ipAddress: '192.0.2.1' }, feedback, Date.now());
  await project.runTriggers();

  const mediaUrls = [avatarUrl, screenshotUrl, ...place.photos.flatMap((photo) => [photo.url, photo.thumbnailUrl])];
  return { project, user, other, place, otherPlace, mediaUrls };
}
export type ActiveAccount = Awaited<ReturnType<typeof createProjectWithActiveAccount>>;
