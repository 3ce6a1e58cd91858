import { chooseAction, getField, getText } from './support/actions';
import { countStoredRecords } from './support/device';
import { expect, test } from './support/fixtures';

test('the dark appearance overrides the system’s and survives a restart', async ({ openApp }) => {
  const page = await openApp('/settings', { colorScheme: 'light' });
  const heading = page.getByRole('heading', { name: 'Settings' });
  await getText(page, 'Appearance').click();
  await chooseAction(page, 'Dark');
  await expect(heading).toHaveCSS('color', 'rgb(240, 243, 243)');

  await page.reload();

  await expect(heading).toHaveCSS('color', 'rgb(240, 243, 243)');
});

test('clearing the cache removes browsed places and spares drafts', async ({ openApp, writer }) => {
  const page = await openApp('/place/sample-faro', { user: await writer.createUser() });
  await expect.poll(() => countStoredRecords(page, 'places')).toBe(1);
  await page.goto('/add');
  await getField(page, 'Title').fill('Still here');

  await page.goto('/settings');
  await getText(page, 'Storage').click();
  await chooseAction(page, 'Clear cache');

  await expect.poll(() => countStoredRecords(page, 'places')).toBe(0);
  await getText(page, 'Drafts and pending changes').click();
  await expect(getText(page, 'Still here')).toBeVisible();
});
