import { SAMPLE_CAMERA } from '../../dev/sample-data/sample-camera';
import { expectMapAt, getButton, getText, openTab } from './support/actions';
import { expect, test } from './support/fixtures';

test('acceptance 1: a fresh install with location allowed opens an empty map near the user', async ({
  openApp,
  origin,
}) => {
  const page = await openApp('/', { isFreshInstall: true, position: origin });
  await getButton(page, 'Skip').click();
  await getButton(page, 'Use my location').click();

  await expect(getText(page, 'Be the first to add a gem here')).toBeVisible();
  await expectMapAt(page, origin);
});

test('acceptance 12: each visit to the map shows one tip, and the next visit the next one', async ({ openApp }) => {
  const page = await openApp('/', { isFreshInstall: true });
  await getButton(page, 'Skip').click();
  await getButton(page, 'Not now').click();
  const tips = page.getByRole('note', { name: 'Tip' });
  await expectMapAt(page, SAMPLE_CAMERA);
  await expect(tips).toHaveText([/Near me/]);

  await getButton(page, 'Dismiss tip').click();
  await expect(tips).toHaveCount(0);
  await openTab(page, 'Saved');
  await openTab(page, 'Map');

  await expect(tips).toHaveText([/mood/]);
});

test('with location denied, the map opens on a picked city', async ({ openApp }) => {
  const page = await openApp('/', { isFreshInstall: true });
  await getButton(page, 'Skip').click();
  await getButton(page, 'Use my location').click();
  await page.getByRole('searchbox').fill('münchen');
  await getButton(page, /^Munich/)
    .first()
    .click();

  await expectMapAt(page, { lat: 48.14, lng: 11.58 });
});
