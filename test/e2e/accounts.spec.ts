import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { requestAccountDeletion } from '../../functions/src/account/request-account-deletion';
import { purgeAccount } from '../../functions/src/purge/purge-account';
import { getAdminContext } from '../support/admin';
import { chooseAction, getButton, getField, getText, goBack, openTab, signIn } from './support/actions';
import { auth, expectDocument, firestore } from './support/database';
import { expect, test } from './support/fixtures';

function readDeviceStorage(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

async function switchAccount(page: Page, user: { email: string; password: string }) {
  await openTab(page, 'Profile');
  await getButton(page, 'Settings').click();
  await getText(page, 'Switch account').click();
  await signIn(page, user);
}

test('acceptance 9: after switching to B, no saves, drafts, feed items or searches of A remain', async ({
  openApp,
  writer,
  origin,
}) => {
  const [author, userA, userB] = await writer.createUsers(3);
  const place = await writer.createPlace(author.id, { ...origin, title: 'Private to A' });
  await writer.savePlace(userA.id, place.id, await writer.createCollection(userA.id, 'Collection private to A'));
  await writer.followUser(userA.id, author.id);
  const page = await openApp('/add', { user: userA });
  await getField(page, 'Title').fill('Draft private to A');
  await goBack(page);
  await getButton(page, 'Search places and towns').click();
  await page.getByRole('searchbox').fill('0.5, -30.5');
  await getText(page, 'Go to these coordinates').click();
  await openTab(page, 'Feed');
  await expect(getText(page, place.title)).toBeVisible();
  await openTab(page, 'Saved');
  await expect(getText(page, 'Collection private to A')).toBeVisible();

  await switchAccount(page, userB);

  await openTab(page, 'Feed');
  await expect(getText(page, 'You aren’t following anyone yet')).toBeVisible();
  await openTab(page, 'Saved');
  await expect(getText(page, 'Nothing saved yet')).toBeVisible();
  await openTab(page, 'Map');
  await getButton(page, 'Search places and towns').click();
  await expect(getText(page, 'Type a name')).toBeVisible();
  // This also matches hidden screens.
  await expect(page.getByText(new RegExp(`private to A|1 draft|${userA.handle}`, 'i'))).toHaveCount(0);
});

test('a draft waits for its account to sign in again', async ({ openApp, writer, origin }) => {
  const [userA, userB] = await writer.createUsers(2);
  const page = await openApp('/add', { user: userA, position: origin });
  await getField(page, 'Title').fill('Draft of A');
  await goBack(page);

  await switchAccount(page, userB);
  await switchAccount(page, userA);

  await openTab(page, 'Add');
  await expect(getField(page, 'Title')).toHaveValue('Draft of A');
});

test('Download my data gives one JSON file', async ({ openApp, writer, origin }) => {
  const user = await writer.createUser();
  const place = await writer.createPlace(user.id, origin);
  const page = await openApp('/settings', { user });

  const [download] = await Promise.all([page.waitForEvent('download'), getText(page, 'Download my data').click()]);

  expect(JSON.parse(await readFile(await download.path(), 'utf8'))).toMatchObject({ places: [{ title: place.title }] });
});

test('deleting the account signs out, hides its places and clears it from the device', async ({
  openApp,
  writer,
  origin,
}) => {
  const user = await writer.createUser();
  const place = await writer.createPlace(user.id, origin);
  const page = await openApp('/settings/delete-account', { user });

  await getButton(page, 'Delete my account').click();
  await chooseAction(page, 'Yes, delete everything');

  await expect(getText(page, 'Your account is being deleted')).toBeVisible();
  await expectDocument(`places/${place.id}`, { status: 'hidden' });
  expect(await auth.getUser(user.id)).toMatchObject({ disabled: true });
  await expect.poll(() => readDeviceStorage(page)).not.toContain(user.id);
});

test('an account that is deleted on another device is cleared from this one', async ({ openApp, writer }) => {
  const user = await writer.createUser();
  const page = await openApp('/profile', { user });

  await requestAccountDeletion(getAdminContext(), user.id);

  await expect.poll(() => readDeviceStorage(page)).not.toContain(user.id);
});

test('of two signed-out accounts, a start clears the purged one and keeps the banned one', async ({
  openApp,
  writer,
  origin,
}) => {
  const [bannedUser, purgedUser, currentUser] = await writer.createUsers(3);
  const page = await openApp('/add', { user: bannedUser, position: origin });
  await getField(page, 'Title').fill('Draft of the banned user');
  await goBack(page);
  await switchAccount(page, purgedUser);
  await switchAccount(page, currentUser);
  await firestore.doc(`users/${bannedUser.id}`).update({ banned: true, isPublic: false });
  await purgeAccount(getAdminContext(), purgedUser.id, purgedUser.handle);

  await page.reload();

  await expect.poll(() => readDeviceStorage(page)).not.toContain(purgedUser.id);
  expect(await readDeviceStorage(page)).toContain('Draft of the banned user');
});
