import { gpx } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import { readFile } from 'node:fs/promises';
import {
  chooseAction,
  getButton,
  getOfflineBanner,
  getPin,
  getPlaceRows,
  getText,
  goBack,
  moveNorth,
  openTab,
  readTextsTopToBottom,
} from './support/actions';
import { restartWithoutBackend } from './support/device';
import { expect, test } from './support/fixtures';
import { OLD_TOWN } from './support/sample-data';

test('with Montevideo downloaded and no backend, a traveller searches, opens a place and plans a walk', async ({
  openApp,
  writer,
}) => {
  const page = await openApp('/search', { user: await writer.createUser(), position: OLD_TOWN });
  await page.getByRole('searchbox').fill('Montevideo');
  await getButton(page, 'Keep Montevideo offline').first().click();
  await expect(getText(page, /\d+ places · about [\d.]+ MB/)).toBeVisible();
  await getButton(page, 'Download').click();
  await expect(getText(page, /\d+ places · updated/)).toBeVisible();

  await restartWithoutBackend(page, '/');
  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(getPin(page, 'The bar with no sign')).toBeVisible();
  await getButton(page, 'Near me').click();
  await expect(getText(page, 'only the places on this phone')).toBeVisible();
  await getButton(page, 'Save The bar with no sign').click();
  await getButton(page, 'Close list').click();

  await getButton(page, 'Search places and towns').click();
  await page.getByRole('searchbox').fill('reus painted');
  await getPlaceRows(page).click();
  await expect(
    getButton(page, /^Open photo 1/)
      .locator('img')
      .first(),
  ).toHaveJSProperty('naturalWidth', 400);
  await expect(getText(page, /3\.4 km north-east/)).toBeVisible();
  await getButton(page, 'Save').click();
  await goBack(page);
  await goBack(page);

  await openTab(page, 'Saved');
  await getText(page, /^Want to go$/).click();
  await getButton(page, 'Plan a walk').click();
  await getButton(page, 'Select all').click();
  await getButton(page, 'Choose a start').click();
  await chooseAction(page, 'Where I am now');
  await expect(getPin(page, 'Stop 1: The bar with no sign')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveText([/in a straight line/, /in a straight line/]);
});

test('a walk keeps its hand-made order and ticked stops after a restart', async ({ openApp, writer, origin }) => {
  const user = await writer.createUser();
  for (const [index, title] of ['South', 'Middle', 'North'].entries()) {
    await writer.savePlace(
      user.id,
      (await writer.createPlace(user.id, { ...moveNorth(origin, 400 * index), title })).id,
    );
  }
  const page = await openApp(`/collection/${user.id}_default/walk`, { user });
  const stops = page.getByRole('checkbox');
  await expect(stops).toHaveCount(3);
  await getButton(page, 'Select all').click();
  await getButton(page, 'Choose a start').click();
  await chooseAction(page, 'North');
  await expect.poll(() => readTextsTopToBottom(stops)).toEqual(['1. North', '2. Middle', '3. South']);

  await stops.filter({ hasText: 'North' }).click();
  await getButton(page, 'Reorder').click();
  await getButton(page, 'Move South up').click();
  await page.reload();

  await expect.poll(() => readTextsTopToBottom(stops)).toEqual(['1. North', '2. South', '3. Middle']);
  await expect(stops.filter({ hasText: 'North' })).toBeChecked();
});

test('a collection exported as GPX reads back with its title as text', async ({ openApp, writer, origin }) => {
  const user = await writer.createUser();
  const place = await writer.createPlace(user.id, { ...origin, title: 'Tom & "Jerry" <3' });
  await writer.savePlace(user.id, place.id);
  const page = await openApp(`/collection/${user.id}_default`, { user });
  await expect(getPlaceRows(page)).toHaveCount(1);
  await getButton(page, 'More').click();
  await chooseAction(page, 'Export');

  const [download] = await Promise.all([page.waitForEvent('download'), chooseAction(page, 'GPX')]);

  const document = new DOMParser().parseFromString(await readFile(await download.path(), 'utf8'), 'text/xml');
  expect(gpx(document).features).toMatchObject([
    { properties: { name: place.title }, geometry: { coordinates: [origin.lng, origin.lat] } },
  ]);
});

test('a shared place carries its title, coordinates and a link that opens it', async ({ openApp }) => {
  const page = await openApp('/place/sample-faro');
  const sharedText = page.waitForEvent('dialog').then(async (dialog) => dialog.dismiss().then(() => dialog.message()));
  await getButton(page, 'Share').click();
  const lines = (await sharedText).split('\n').slice(2);
  expect(lines.at(-2)).toMatch(/^-34\.\d{5}, -56\.\d{5}$/);

  const recipientPage = await openApp(String(lines.at(-1)), { isFreshInstall: true });

  await expect(recipientPage.getByRole('heading', { level: 1 })).toHaveText(lines[0].split(' · ')[0]);
});

test('the distance and direction of a place follow the traveller', async ({ openApp, writer, origin }) => {
  const place = await writer.createPlace((await writer.createUser()).id, moveNorth(origin, 500));
  const page = await openApp(`/place/${place.id}`, { position: origin });
  await expect(getText(page, '500 m north')).toBeVisible();

  await page.context().setGeolocation({ latitude: moveNorth(origin, 700).lat, longitude: origin.lng });

  await expect(getText(page, '200 m south')).toBeVisible();
});
