import { fillPlaceForm, getButton, getOfflineBanner, getPin, getPlaceRows, getText, openTab } from './support/actions';
import { expectDocument, readDocuments, waitForDocument } from './support/database';
import { countStoredRecords, restartWithoutBackend, restoreBackend, setFlightMode } from './support/device';
import { expect, test } from './support/fixtures';
import { SAMPLE_LOCAL } from './support/sample-data';

test('acceptance 7: offline, Saved shows its list and map from the cache, with the banner', async ({ openApp }) => {
  const page = await openApp('/saved', { user: SAMPLE_LOCAL });
  const saves = await readDocuments('savedPlaces', 'ownerId', 'sample-local');
  await expect.poll(() => countStoredRecords(page, 'covers')).toBe(saves.length);

  await restartWithoutBackend(page, '/saved');
  await setFlightMode(page, true);
  await getText(page, 'Rainy days').click();

  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(getPlaceRows(page).locator('img')).toHaveCount(4);
  await expect(getPlaceRows(page).locator('img').first()).toHaveJSProperty('naturalWidth', 400);
  await openTab(page, 'Map');
  await expect(getPin(page, 'Café Garúa')).toBeVisible();
});

test('acceptance 8: a place added offline is kept as a draft, and published once back online', async ({
  openApp,
  writer,
  origin,
}) => {
  const user = await writer.createUser();
  const page = await openApp('/', { user, position: origin });
  await setFlightMode(page, true);
  await expect(getOfflineBanner(page)).toBeVisible();
  await openTab(page, 'Add');
  await fillPlaceForm(page, 'Offline spring');
  await getButton(page, 'Save').click();
  await openTab(page, 'Profile');
  await getText(page, 'Drafts and pending changes').click();
  await expect(getText(page, 'Draft · Will be sent when you’re back online')).toBeVisible();
  expect(await readDocuments('places', 'ownerId', user.id)).toEqual([]);

  await setFlightMode(page, false);

  await expect(getText(page, 'Everything is sent')).toBeVisible();
  expect(await waitForDocument('places', 'ownerId', user.id)).toMatchObject({
    title: 'Offline spring',
    status: 'published',
  });
});

test('with the network up but Firebase unreachable, the map starts with its cached pins and the banner', async ({
  openApp,
}) => {
  const page = await openApp('/');
  await expect(getPin(page, 'Reus')).toBeVisible();

  await restartWithoutBackend(page, '/');

  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(getPin(page, 'Reus')).toBeVisible();
});

test('a save and a follow made offline survive a restart and are sent later', async ({ openApp, writer, origin }) => {
  const [owner, user] = await writer.createUsers(2);
  const place = await writer.createPlace(owner.id, origin);
  const page = await openApp(`/place/${place.id}`, { user });
  await expect(getText(page, 'reputation')).toBeVisible();
  await setFlightMode(page, true);
  await getButton(page, 'Save').click();
  await getButton(page, `Follow ${owner.displayName}`).click();

  await restartWithoutBackend(page, `/place/${place.id}`);
  await expect(getOfflineBanner(page)).toContainText('2 changes will be sent later');
  await expect(getButton(page, 'Saved')).toBeVisible();
  await restoreBackend(page);

  await expectDocument(`users/${owner.id}`, { reputation: 13 });
});

test('a save of a place that was hidden meanwhile rolls back with a toast', async ({ openApp, writer, origin }) => {
  const [owner, user, ...reporters] = await writer.createUsers(5);
  const place = await writer.createPlace(owner.id, origin);
  const page = await openApp(`/place/${place.id}`, { user });
  await expect(getText(page, place.story)).toBeVisible();
  await setFlightMode(page, true);
  await getButton(page, 'Save').click();
  for (const reporter of reporters) await writer.reportTarget(reporter.id, { targetType: 'place', targetId: place.id });
  await expectDocument(`places/${place.id}`, { status: 'hidden' });

  await setFlightMode(page, false);

  await expect(getText(page, `Couldn’t save “${place.title}”. This place is no longer available.`)).toBeVisible();
  await page.goto('/saved');
  await expect(getText(page, 'Nothing saved yet')).toBeVisible();
});
