import type { Page } from '@playwright/test';
import { createTestUser } from '../support/client-documents';
import { getButton, getField, getText, openTab, signIn } from './support/actions';
import { expectDocument, waitForDocument } from './support/database';
import { PORTS, setFlightMode } from './support/device';
import { expect, test } from './support/fixtures';

const INBOX_URL = `http://localhost:${PORTS.devServer}/inbox`;

async function createAccount(page: Page, { email, password }: { email: string; password: string }) {
  await openTab(page, 'I’m new here');
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Create account').dblclick();
  await expect(getField(page, 'Handle')).toBeVisible();
}

async function submitProfile(page: Page, handle: string) {
  await getField(page, 'Display name').fill('Ana K');
  await getField(page, 'Handle').fill(handle);
  await page.getByRole('checkbox', { name: 'I accept' }).click();
  await getButton(page, 'Finish').click();
}

/** Asks for a sign-in link and returns it from the dev inbox. */
async function requestLink(page: Page, email: string) {
  await getButton(page, 'Email me a link').click();
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Send link').click();
  await expect(getText(page, 'We sent a link')).toBeVisible();
  await page.goto(INBOX_URL);
  return String(await page.getByRole('listitem').filter({ hasText: email }).getByText('Sign in').getAttribute('href'));
}

test('signing up normalizes the handle and returns to the action that asked for it', async ({ openApp, origin }) => {
  const user = createTestUser({});
  const page = await openApp('/', { position: origin });
  await openTab(page, 'Add');
  await createAccount(page, { ...user, email: ` ${user.email.toUpperCase()} ` });

  await submitProfile(page, `@${user.handle.toUpperCase()} `);

  await expect(page.getByRole('heading', { name: 'Add a place' })).toBeVisible();
  expect(await waitForDocument('users', 'handle', user.handle)).toMatchObject({ displayName: 'Ana K' });
});

test('a sign-up that was cut off resumes at the next start', async ({ openApp }) => {
  const page = await openApp('/sign-in');
  await createAccount(page, createTestUser({}));

  await page.goto('/saved');

  await expect(getField(page, 'Handle')).toBeVisible();
});

test('a taken handle is refused inline', async ({ openApp }) => {
  const page = await openApp('/sign-in');
  await createAccount(page, createTestUser({}));
  await submitProfile(page, 'sample_local');
  await expect(page.getByRole('alert')).toHaveText('That handle is taken. Try another.');
});

test('signing in without a network shows an inline message', async ({ openApp }) => {
  const page = await openApp('/sign-in');
  await getField(page, 'Email').fill('local@example.com');
  await getField(page, 'Password').fill('any-password');
  await setFlightMode(page, true);
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('Check your connection');
});

test('a sign-in link completes the action that asked for it, after a restart', async ({ openApp, writer, origin }) => {
  const [owner, user] = await writer.createUsers(2);
  const place = await writer.createPlace(owner.id, origin);
  const page = await openApp(`/place/${place.id}`, { position: origin });
  await getButton(page, 'Save').click();

  await page.goto(await requestLink(page, user.email));

  await expectDocument(`savedPlaces/${user.id}_default_${place.id}`, { ownerId: user.id });
});

test('a sign-in link on another device asks for the address, and works once', async ({ openApp }) => {
  const { email } = createTestUser({});
  const firstDevice = await openApp('/sign-in');
  const link = await requestLink(firstDevice, email);

  const secondDevice = await openApp(link);
  await getField(secondDevice, 'Email').fill(email);
  await getButton(secondDevice, 'Sign in').click();
  await expect(getField(secondDevice, 'Handle')).toBeVisible();

  await firstDevice.goto(secondDevice.url());
  await expect(firstDevice.getByRole('alert')).toContainText('expired or was already used');
});

test('a password is reset through the emailed link', async ({ openApp, writer, origin }) => {
  const { email, handle } = await writer.createUser();
  const page = await openApp('/sign-in', { position: origin });
  await getButton(page, 'Forgot password?').click();
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Send reset link').click();
  await expect(getText(page, 'on its way')).toBeVisible();

  await page.goto(INBOX_URL);
  const mail = page.getByRole('listitem').filter({ hasText: email });
  await mail.getByLabel('New password').fill('another-password');
  await getButton(mail, 'Reset password').click();
  await page.waitForURL(/newPassword/);
  await page.goto('/profile');
  await getButton(page, 'Sign in').click();
  await signIn(page, { email, password: 'another-password' });

  await expect(getText(page, `@${handle}`)).toBeVisible();
});
