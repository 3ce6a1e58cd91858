import { expectMapAt, getButton, getPlaceRows, getText } from './support/actions';
import { expect, test } from './support/fixtures';

test('acceptance 4: "lodz" finds Łódź Courtyard', async ({ openApp }) => {
  const page = await openApp('/');
  await getButton(page, 'Search places and towns').click();
  await page.getByRole('searchbox').pressSequentially('lodz');

  await expect(getPlaceRows(page).filter({ hasText: 'Łódź Courtyard' })).toBeVisible();
});

test('a town recentres the map and becomes a recent search', async ({ openApp }) => {
  const page = await openApp('/');
  await getButton(page, 'Search places and towns').click();
  await page.getByRole('searchbox').fill('Podgorica, Montenegro');
  await getButton(page, /^Podgorica/)
    .first()
    .click();
  await expectMapAt(page, { lat: 42.44, lng: 19.26 });

  await getButton(page, 'Search places and towns').click();

  await expect(getButton(page, 'Podgorica, Montenegro')).toBeVisible();
});

test('a reply to an earlier query never replaces the results of a later one', async ({ openApp }) => {
  const page = await openApp('/search');
  const earlierRequest = new Promise<() => Promise<void>>((resolve) => {
    void page.route(/Listen\/channel/, (route) =>
      route.request().postData()?.includes('lighthou') ? resolve(() => page.unrouteAll()) : route.continue(),
    );
  });
  await page.getByRole('searchbox').fill('lighthouse');
  const releaseRequest = await earlierRequest;

  await page.getByRole('searchbox').fill('courtyard lodz');
  await releaseRequest();

  await expect(getPlaceRows(page)).toHaveText([/Łódź Courtyard/]);
});

test('text that cannot be searched gets a message that names the cause', async ({ openApp }) => {
  const page = await openApp('/search');
  for (const [text, message] of [
    ['  a  ', 'Results appear from 2 letters'],
    ['x'.repeat(1_000_000), 'Use at most 100 characters'],
    ['🙂🙂 ?!', 'Results appear from 2 letters'],
    ['<img src=x onerror=alert(1)> a.b/c', 'No places found'],
    ['95.5, 200.1', 'Check those coordinates'],
  ]) {
    await page.getByRole('searchbox').fill(text);
    await expect(getText(page, message)).toBeVisible();
  }
});
