import {
  chooseAction,
  getButton,
  getField,
  getPin,
  getPlaceRows,
  getText,
  goBack,
  openTab,
  pickFiles,
} from './support/actions';
import { expectDocument, waitForDocument } from './support/database';
import { restartWithoutBackend, setFlightMode } from './support/device';
import { expect, test } from './support/fixtures';
import { createPhotoFile, downloadImage } from './support/photos';

test('acceptance 10: reports from 3 users hide a place and put it in the moderation queue', async ({
  openApp,
  writer,
  origin,
}) => {
  const [owner, ...reporters] = await writer.createUsers(4);
  const place = await writer.createPlace(owner.id, origin);
  const moderatorPage = await openApp('/moderation', { user: await writer.createModerator() });

  for (const user of reporters) {
    const page = await openApp(`/place/${place.id}`, { user });
    await getButton(page, 'More').click();
    await chooseAction(page, 'Report');
    await page.getByRole('radio', { name: 'Private property' }).click();
    await getButton(page, 'Send report').click();
  }

  await expectDocument(`places/${place.id}`, { status: 'hidden' });
  const moderationCase = moderatorPage.getByTestId('moderation-case').filter({ hasText: owner.handle });
  await expect(moderationCase).toContainText('Hidden automatically · 3 reports');
  await getButton(moderationCase, 'Dismiss').click();
  await expectDocument(`places/${place.id}`, { status: 'published' });
});

test('a banned user is told so, and is unbanned from the history', async ({ openApp, writer }) => {
  const [user, reporter] = await writer.createUsers(2);
  await writer.reportTarget(reporter.id, { targetType: 'user', targetId: user.id });
  const userPage = await openApp('/profile', { user });
  const page = await openApp('/moderation', { user: await writer.createModerator() });

  await getButton(page.getByTestId('moderation-case').filter({ hasText: user.handle }), 'Ban').click();
  await chooseAction(page, 'Ban this person');
  await expect(getText(userPage, 'suspended for breaking the community rules')).toBeVisible();

  await openTab(page, 'History');
  await getButton(page.getByTestId('history-entry').filter({ hasText: user.handle }), 'Unban').click();
  await expectDocument(`users/${user.id}`, { banned: false });
});

test('the moderation queue is closed to other users', async ({ openApp, writer }) => {
  const page = await openApp('/moderation', { user: await writer.createUser() });
  await expect(getText(page, 'For moderators only')).toBeVisible();
});

test('blocking someone removes their pins and rows, and Settings unblocks them', async ({
  openApp,
  writer,
  origin,
}) => {
  const [owner, user] = await writer.createUsers(2);
  const place = await writer.createPlace(owner.id, origin);
  const page = await openApp('/', { user, position: origin });
  await expect(getPin(page, place.title)).toBeVisible();
  await getButton(page, 'List this area').click();
  await getPlaceRows(page).click();
  await getText(page, `@${owner.handle}`).click();
  await getButton(page, 'More').click();
  await chooseAction(page, 'Block');
  await chooseAction(page, 'Yes, block them');
  await goBack(page);
  await goBack(page);

  await expect(getText(page, 'No places here yet')).toBeVisible();
  await expect(getPin(page, place.title)).toHaveCount(0);

  await page.goto('/settings/blocked');
  await getButton(page, `Unblock ${owner.displayName}`).click();
  await goBack(page);
  await expect(getPin(page, place.title)).toBeVisible();
});

test('acceptance 11: feedback with a screenshot shows a toast and is stored with its screenshotUrl', async ({
  openApp,
}) => {
  const text = `The map is lovely. ${crypto.randomUUID()}`;
  const page = await openApp('/settings');
  await getText(page, 'Send feedback').click();
  await getField(page, 'Your feedback').fill(text);
  await pickFiles(page, getButton(page, 'Attach a screenshot'), await createPhotoFile());
  await expect(getButton(page, 'Remove screenshot')).toBeVisible();

  await getButton(page, 'Send').dblclick();

  await expect(getText(page, 'Your feedback was sent')).toBeVisible();
  const { screenshotUrl } = await waitForDocument('feedback', 'text', text);
  expect(await (await downloadImage(screenshotUrl)).metadata()).toMatchObject({ width: 640, height: 480 });
});

test('feedback that fails to send is kept, also after a restart', async ({ openApp }) => {
  const page = await openApp('/settings/feedback');
  await getField(page, 'Your feedback').fill('Written on a mountain.');
  await setFlightMode(page, true);
  await expect(getText(page, /^Offline$/)).toBeVisible();
  await getButton(page, 'Send').click();
  await expect(page.getByRole('alert')).toContainText('Check your connection');

  await restartWithoutBackend(page, '/settings/feedback');

  await expect(getField(page, 'Your feedback')).toHaveValue('Written on a mountain.');
});

test('moderators read feedback in the app', async ({ openApp, writer }) => {
  const user = await writer.createModerator();
  const page = await openApp('/settings', { user });
  await getText(page, 'Send feedback').click();
  await getField(page, 'Your feedback').fill(`A message from ${user.id}`);
  await getButton(page, 'Send').click();

  await getText(page, /^Moderation$/).click();
  await openTab(page, 'Feedback');

  await expect(getText(page, `A message from ${user.id}`)).toBeVisible();
});
