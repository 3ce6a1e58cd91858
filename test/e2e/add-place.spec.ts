import { Timestamp } from 'firebase-admin/firestore';
import { createImage } from '../support/client-documents';
import {
  chooseAction,
  fillPlaceForm,
  getButton,
  getField,
  getPin,
  getPlaceRows,
  getText,
  moveNorth,
  openTab,
  STORY,
} from './support/actions';
import { expectDocument, firestore, readDocuments, waitForDocument } from './support/database';
import { expect, test } from './support/fixtures';

test('acceptance 2: a new place gets a pin that a guest can open, and earns 10 reputation', async ({
  openApp,
  writer,
  origin,
}) => {
  const user = await writer.createUser();
  const page = await openApp('/', { user, position: origin });
  await openTab(page, 'Add');
  await fillPlaceForm(page, 'Hidden spring');
  await getButton(page, 'Save').click();

  await expect(getPin(page, 'Hidden spring, Nature')).toBeVisible();
  await openTab(page, 'Profile');
  await expect(getText(page, /^10 reputation$/)).toBeVisible();

  const guestPage = await openApp('/', { position: origin });
  await getPin(guestPage, 'Hidden spring').click();
  await guestPage.getByTestId('place-card').getByText('Hidden spring').click();
  await expect(guestPage.getByRole('heading', { name: 'Hidden spring' })).toBeVisible();
  await expect(getText(guestPage, STORY)).toBeVisible();
});

test('acceptance 3: a story of 10 characters disables Save and shows a length message', async ({
  openApp,
  writer,
  origin,
}) => {
  const page = await openApp('/add', { user: await writer.createUser(), position: origin });
  await fillPlaceForm(page, 'Hidden spring');

  await getField(page, 'Story').fill('Too short.');

  await expect(page.getByRole('alert')).toHaveText('Use at least 20 characters.');
  await expect(getButton(page, 'Save')).toBeDisabled();
});

test('pasted coordinates set the pin, the town and the country', async ({ openApp, writer, origin }) => {
  const user = await writer.createUser();
  const page = await openApp('/add', { user, position: origin });
  await fillPlaceForm(page, 'Tiled stairs');
  await getButton(page, 'Move pin').click();
  await page.getByRole('searchbox').fill('38.7139, -9.1334');
  await getText(page, 'Go to these coordinates').click();
  await getButton(page, 'Use this spot').click();
  await getButton(page, 'Save').click();

  const place = await waitForDocument('places', 'ownerId', user.id);
  expect(place).toMatchObject({ lat: 38.7139, lng: -9.1334, city: 'Lisbon', country: 'PT' });
});

test('a similar title within 30 m in the same category shows the other place', async ({ openApp, writer, origin }) => {
  const [owner, user] = await writer.createUsers(2);
  await writer.createPlace(owner.id, { ...moveNorth(origin, 20), title: 'Źródło Spring', category: 'nature' });
  const page = await openApp('/add', { user, position: origin });

  await fillPlaceForm(page, 'zrodlo spring');
  await expect(getPlaceRows(page)).toHaveText([/Źródło Spring/]);

  await page.getByRole('radio', { name: 'Stays' }).click();
  await expect(getPlaceRows(page)).toHaveCount(0);
});

test('a form survives a restart and is not published', async ({ openApp, writer, origin }) => {
  const user = await writer.createUser();
  const page = await openApp('/add', { user, position: origin });
  await fillPlaceForm(page, 'Unfinished spring');

  await page.reload();

  await expect(getField(page, 'Title')).toHaveValue('Unfinished spring');
  await expect(getButton(page, 'Photo 1').locator('img')).toHaveJSProperty('naturalWidth', 560);
  expect(await readDocuments('places', 'ownerId', user.id)).toEqual([]);
});

test('a failed upload keeps the draft, and Retry publishes it', async ({ openApp, writer, origin }) => {
  const user = await writer.createUser();
  const page = await openApp('/add', { user, position: origin });
  await fillPlaceForm(page, 'Stubborn spring');
  // A fixed clock keeps the backoff from ending, so only Retry can send it again.
  await page.clock.setFixedTime(Date.now());
  await page.route('**/media/', (route) => route.abort(), { times: 1 });
  await getButton(page, 'Save').click();
  await expect(getText(page, 'is kept as a draft')).toBeVisible();

  await getText(page, /^Retry$/).click();

  expect(await waitForDocument('places', 'ownerId', user.id)).toMatchObject({ title: 'Stubborn spring' });
});

test('the 21st place of a day waits as a draft and says until when', async ({ openApp, writer, origin }) => {
  const user = await writer.createUser();
  const now = Timestamp.now();
  await firestore
    .doc(`quotas/${user.id}`)
    .set({ windowStartedAt: now, updatedAt: now, placeCount: 20, lastPlaceId: 'last' });
  const page = await openApp('/add', { user, position: origin });
  await fillPlaceForm(page, 'One too many');
  await getButton(page, 'Save').click();

  await page.goto('/pending');

  await expect(
    getText(page, new RegExp(`Waits until \\w+ at ${now.toDate().toISOString().slice(11, 16)}`)),
  ).toBeVisible();
  expect(await readDocuments('places', 'ownerId', user.id)).toEqual([]);
});

test('the owner edits a place and reorders its photos', async ({ openApp, writer, origin }) => {
  const user = await writer.createUser();
  const photos = [createImage(), createImage()];
  const place = await writer.createPlace(user.id, { ...origin, photos });
  const page = await openApp(`/place/${place.id}`, { user });
  await getButton(page, 'More').click();
  await chooseAction(page, 'Edit');

  await getField(page, 'Title').fill('Renamed courtyard');
  await getButton(page, 'Photo 2').click();
  await chooseAction(page, 'Make it the cover');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Renamed courtyard' })).toBeVisible();
  await expectDocument(`places/${place.id}`, { title: 'Renamed courtyard', cover: photos[1], photoCount: 2 });
});

test('the owner deletes a place after confirming, and its link says so', async ({ openApp, writer, origin }) => {
  const user = await writer.createUser();
  const place = await writer.createPlace(user.id, origin);
  const page = await openApp(`/place/${place.id}`, { user, position: origin });
  await getButton(page, 'More').click();
  await chooseAction(page, 'Delete');
  await chooseAction(page, 'Delete place');
  await expectDocument(`places/${place.id}`, { status: 'deleted' });

  await page.goto(`/place/${place.id}`);

  await expect(getText(page, 'No longer available')).toBeVisible();
});
