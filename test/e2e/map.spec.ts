import { range } from 'lodash-es';
import {
  chooseAction,
  expectMapAt,
  getButton,
  getOfflineBanner,
  getPin,
  getPlaceRows,
  getText,
  goBack,
  moveNorth,
  readCamera,
  readTextsTopToBottom,
} from './support/actions';
import { setFlightMode } from './support/device';
import { expect, test } from './support/fixtures';

test('a cluster zooms in until it splits', async ({ openApp, writer, origin }) => {
  const owner = await writer.createUser();
  await writer.createPlace(owner.id, { ...origin, title: 'South gate' });
  await writer.createPlace(owner.id, { ...moveNorth(origin, 300), title: 'North gate' });
  const page = await openApp('/', { camera: { ...origin, zoom: 12 } });

  await getPin(page, '2 places').click();

  await expect(getPin(page, 'South gate')).toBeVisible();
  await expect(getPin(page, 'North gate')).toBeVisible();
});

test('places on one spot open as a list', async ({ openApp, writer, origin }) => {
  const owner = await writer.createUser();
  for (const floor of range(5)) await writer.createPlace(owner.id, { ...origin, title: `Floor ${floor}` });
  const page = await openApp('/', { camera: { ...origin, zoom: 16 } });

  await getPin(page, '5 places').click();

  await expect(getPlaceRows(page)).toHaveCount(5);
});

test('a cluster stops counting a place as soon as its author deletes it', async ({ openApp, writer, origin }) => {
  const user = await writer.createUser();
  for (const floor of range(5)) await writer.createPlace(user.id, { ...origin, id: `${user.id}-${floor}` });
  const page = await openApp('/', { user, position: origin });
  await expect(getPin(page, '5 places')).toBeVisible();
  await page.goto(`/place/${user.id}-0`);
  await getButton(page, 'More').click();
  await setFlightMode(page, true);

  await chooseAction(page, 'Delete');
  await chooseAction(page, 'Delete place');

  await expect(getPin(page, '4 places')).toBeVisible();
});

test('a view across 180° shows the places on both sides', async ({ openApp, writer, origin }) => {
  const owner = await writer.createUser();
  await writer.createPlace(owner.id, { lat: origin.lat, lng: 179.999, title: 'Today' });
  await writer.createPlace(owner.id, { lat: origin.lat, lng: -179.999, title: 'Yesterday' });

  const page = await openApp('/', { camera: { lat: origin.lat, lng: 180, zoom: 16 } });

  await expect(getPin(page, 'Today')).toBeInViewport();
  await expect(getPin(page, 'Yesterday')).toBeInViewport();
});

test('a pin leaves an open map when its place is deleted', async ({ openApp, writer, origin }) => {
  const place = await writer.createPlace((await writer.createUser()).id, origin);
  const page = await openApp('/', { position: origin });
  await expect(getPin(page, place.title)).toBeVisible();

  await writer.deletePlace(place.id);

  await expect(getText(page, 'Be the first to add a gem here')).toBeVisible();
});

test('pins and the list agree on the filters, and an empty result offers to clear them', async ({
  openApp,
  writer,
  origin,
}) => {
  const owner = await writer.createUser();
  await writer.createPlace(owner.id, { ...origin, title: 'Quiet cove', category: 'nature', tags: ['quiet'] });
  await writer.createPlace(owner.id, { ...moveNorth(origin, 120), title: 'Loud falls', category: 'nature' });
  await writer.createPlace(owner.id, {
    ...moveNorth(origin, -120),
    title: 'Quiet bar',
    category: 'cafe_bar',
    tags: ['quiet'],
  });
  const page = await openApp('/', { position: origin });
  await expect(getPin(page, ',')).toHaveCount(3);

  await page.getByRole('checkbox', { name: 'Nature' }).click();
  await getButton(page, 'Mood').click();
  await chooseAction(page, 'Quiet');
  await expect(getPin(page, ',')).toHaveCount(1);
  await getButton(page, 'List this area').click();
  await expect(getPlaceRows(page)).toHaveText([/Quiet cove/]);

  await getButton(page, 'Close list').click();
  await getButton(page, 'Quiet').click();
  await chooseAction(page, 'Lively');
  await getButton(page, 'Clear filters').click();
  await expect(getPin(page, ',')).toHaveCount(3);
});

test('Near me recentres and lists the places within 5 km, nearest first', async ({ openApp, writer, origin }) => {
  const owner = await writer.createUser();
  for (const meters of [4900, 200, 5100, -1500]) {
    await writer.createPlace(owner.id, { ...moveNorth(origin, meters), title: `At ${Math.abs(meters)}` });
  }
  const page = await openApp('/', { position: origin, camera: { lat: 0, lng: -30, zoom: 10 } });

  await getButton(page, 'Near me').click();

  await expectMapAt(page, origin);
  await expect.poll(() => readTextsTopToBottom(getPlaceRows(page))).toEqual(['At 200', 'At 1500', 'At 4900']);
});

test('a place leads to the list of places around it', async ({ openApp, writer, origin }) => {
  const owner = await writer.createUser();
  const place = await writer.createPlace(owner.id, { ...origin, title: 'Old mill' });
  await writer.createPlace(owner.id, { ...moveNorth(origin, 300), title: 'Mill pond' });
  const page = await openApp(`/place/${place.id}`);

  await getText(page, 'What else is nearby').click();

  await expect(getPlaceRows(page).filter({ hasText: 'Mill pond' })).toContainText('300 m');
});

test('a place leads to its card on the map', async ({ openApp, writer, origin }) => {
  const place = await writer.createPlace((await writer.createUser()).id, origin);
  const page = await openApp(`/place/${place.id}`);

  await getText(page, 'Show on the map').click();

  await expectMapAt(page, origin);
  await expect(page.getByTestId('place-card')).toContainText(place.title);
});

test('on a small phone that is offline, a card with a long title covers none of the map’s buttons', async ({
  openApp,
  writer,
  origin,
}) => {
  const title = 'The long stairs behind the old fish market, by the harbour';
  await writer.createPlace((await writer.createUser()).id, { ...origin, title });
  const page = await openApp('/', { camera: { ...origin, zoom: 16 }, viewport: { width: 320, height: 568 } });
  await getPin(page, title).click();
  await page.getByTestId('place-card').waitFor();
  await setFlightMode(page, true);
  await getOfflineBanner(page).waitFor();

  const card = await page.getByTestId('place-card').boundingBox();
  for (const name of ['Layers', 'Surprise me']) {
    const button = await getButton(page, name).boundingBox();
    expect(button.y + button.height).toBeLessThan(card.y);
  }
});

test('the list is back after opening one of its places', async ({ openApp }) => {
  const page = await openApp('/', { locale: 'en-US' });
  await getButton(page, 'List this area').click();
  await getPlaceRows(page).first().click();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await goBack(page);

  await expect(getText(page, 'Within 3.1 mi')).toBeVisible();
});

test('Near me with location denied offers Settings', async ({ openApp, origin }) => {
  const page = await openApp('/', { camera: { ...origin, zoom: 12 } });
  await getButton(page, 'Near me').click();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
});

test('Near me gives up with a message when no fix arrives', async ({ openApp, origin }) => {
  const page = await openApp('/', { position: origin });
  await page.evaluate(() => (navigator.geolocation.getCurrentPosition = () => {}));
  await page.clock.install();
  await getButton(page, 'Near me').click();
  await expect(getButton(page, 'Near me')).toBeDisabled();

  await page.clock.fastForward(16_000);

  await expect(getText(page, 'We couldn’t find where you are')).toBeVisible();
});

test('Surprise me leaves an empty view for a place', async ({ openApp }) => {
  const page = await openApp('/', { camera: { lat: 0, lng: -30, zoom: 10 } });
  await page.getByRole('checkbox', { name: 'Stays' }).click();

  await getButton(page, 'Surprise me').click();

  await expect(page.getByTestId('place-card')).toContainText('Stays');
});

test('the last view returns at the next start', async ({ openApp }) => {
  const page = await openApp('/', { camera: { lat: 0, lng: -30, zoom: 8 } });
  await page.getByTestId('map-view').dblclick({ position: { x: 80, y: 500 } });
  await expect.poll(async () => (await readCamera(page)).zoom).toBeCloseTo(9);
  const camera = await readCamera(page);

  await page.reload();

  await expect.poll(() => readCamera(page)).toMatchObject({ lng: expect.closeTo(camera.lng), zoom: expect.closeTo(9) });
});
