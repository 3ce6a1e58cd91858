import { type FeedbackRequest, feedbackSchema } from '@domain/schemas/feedback';
import { times } from 'lodash-es';
import { randomUUID } from 'node:crypto';
import { FEEDBACK_WINDOW_MS, MAX_FEEDBACK_PER_WINDOW } from '../../functions/src/feedback/rate-limit';
import { type FeedbackSender, sendFeedback } from '../../functions/src/feedback/send-feedback';
import { purgeExpiredData } from '../../functions/src/purge/purge-expired-data';
import { createMediaUrl } from '../support/admin';
import { dumpDatabase } from './support/dump-database';
import { FOREIGN_URL } from './support/memory-media-store';
import { createEmptyProject, type TestProject } from './support/test-project';

const NOW = Date.UTC(2027, 0, 1);
const GUEST = { userId: null, ipAddress: '192.0.2.1' };
const OTHER_GUEST = { userId: null, ipAddress: '192.0.2.2' };

let project: TestProject;

beforeEach(async () => {
  project = await createEmptyProject();
});

function sendRequest(sender: FeedbackSender, overrides: Partial<FeedbackRequest> = {}, now = NOW) {
  const request = { id: randomUUID(), text: 'The map is lovely.', screenshotUrl: null, appVersion: '1.0.0' };
  return sendFeedback(project.context, sender, { ...request, ...overrides }, now);
}

async function exhaustRateLimit(sender: FeedbackSender) {
  for (let count = 0; count < MAX_FEEDBACK_PER_WINDOW; count++) await sendRequest(sender);
}

test('stores a user’s feedback with its screenshot', async () => {
  const user = await project.client.createUser();
  const screenshotUrl = createMediaUrl();
  await sendRequest({ ...GUEST, userId: user.id }, { screenshotUrl });
  const [record] = await project.readCollection('feedback');
  expect(feedbackSchema.parse(record)).toMatchObject({ userId: user.id, screenshotUrl });
});

test('a repeated request stores one record and counts once', async () => {
  const request = { id: randomUUID(), screenshotUrl: createMediaUrl() };
  await Promise.all(times(MAX_FEEDBACK_PER_WINDOW + 1, () => sendRequest(GUEST, request)));
  expect(await project.readCollection('feedback')).toMatchObject([{ ...request, userId: null }]);
});

test.each([
  ['short text', { text: 'Too short' }],
  ['long text', { text: 'a'.repeat(2001) }],
  ['an id that is no UUID', { id: 'a/b/c' }],
  ['a screenshot outside the store', { screenshotUrl: FOREIGN_URL }],
])('refuses %s', async (_, overrides) => {
  await expect(sendRequest(GUEST, overrides)).rejects.toMatchObject({ code: 'invalid-argument' });
});

test('refuses another’s URL as the screenshot', async () => {
  const screenshotUrl = createMediaUrl();
  await project.client.createUser({ avatarUrl: screenshotUrl });
  await expect(sendRequest(GUEST, { screenshotUrl })).rejects.toMatchObject({ code: 'invalid-argument' });
});

test('parallel requests cannot exceed the rate limit', async () => {
  await Promise.allSettled(times(MAX_FEEDBACK_PER_WINDOW + 3, () => sendRequest(GUEST)));
  expect(await project.readCollection('feedback')).toHaveLength(MAX_FEEDBACK_PER_WINDOW);
});

test('limits a user across addresses', async () => {
  const { id: userId } = await project.client.createUser();
  await exhaustRateLimit({ ...GUEST, userId });
  await expect(sendRequest({ ...OTHER_GUEST, userId })).rejects.toMatchObject({ code: 'resource-exhausted' });
});

test('limits each guest address separately', async () => {
  await exhaustRateLimit(GUEST);
  await expect(sendRequest(OTHER_GUEST)).resolves.toBeNull();
});

test('accepts feedback again after the window', async () => {
  await exhaustRateLimit(GUEST);
  await expect(sendRequest(GUEST, {}, NOW + FEEDBACK_WINDOW_MS)).resolves.toBeNull();
});

test('stores no IP address', async () => {
  await sendRequest(GUEST);
  expect(JSON.stringify(await dumpDatabase(project.context.firestore))).not.toContain(GUEST.ipAddress);
});

test('the scheduled purge deletes expired rate limits', async () => {
  await sendRequest(GUEST);
  await purgeExpiredData(project.context, NOW + FEEDBACK_WINDOW_MS);
  expect(await project.readCollection('feedbackLimits')).toEqual([]);
});
