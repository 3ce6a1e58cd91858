import { TEXT_LIMITS } from '@domain/limits';
import type { Locator } from '@playwright/test';
import { fillPlaceForm, getButton, getField, getText } from './support/actions';
import { readDocuments, waitForDocument } from './support/database';
import { countStoredRecords } from './support/device';
import { expect, test } from './support/fixtures';

const MEGABYTE_OF_TEXT = 'lorem ipsum '.repeat(87_400);

const FORMS = {
  '/add': { Title: TEXT_LIMITS.title, Story: TEXT_LIMITS.story, 'Tags (optional)': { ...TEXT_LIMITS.tag, min: 0 } },
  '/settings/profile': { 'Display name': TEXT_LIMITS.displayName, Bio: TEXT_LIMITS.bio },
  '/collection/new': { 'Collection name': TEXT_LIMITS.collectionName },
  '/place/sample-faro/visit': { 'Note (optional)': TEXT_LIMITS.visitNote },
  '/report?targetType=place&targetId=sample-faro': { 'Note (optional)': TEXT_LIMITS.reportNote },
  '/settings/feedback': { 'Your feedback': TEXT_LIMITS.feedback },
};

/** Both taps arrive before the screen can redraw. */
function tapTwice(button: Locator) {
  return button.evaluate((element: HTMLElement) => {
    element.click();
    element.click();
  });
}

for (const [path, fields] of Object.entries(FORMS)) {
  test(`the fields of ${path} count emoji as one character, and refuse blank or oversized text`, async ({
    openApp,
    writer,
  }) => {
    const page = await openApp(path, { user: await writer.createUser() });
    const alerts = page.getByRole('alert');

    for (const [label, { min, max }] of Object.entries(fields)) {
      const field = getField(page, label);
      await field.fill('😀'.repeat(max + 1));
      await expect(alerts).toHaveText([`Use at most ${max} characters.`]);
      await field.fill(' '.repeat(30));
      await expect(alerts).toHaveText(min > 0 ? [/can’t be empty|Use at least/] : []);
      await field.fill('😀'.repeat(max));
      await expect(alerts).toHaveCount(0);
      await page.keyboard.insertText(MEGABYTE_OF_TEXT);
      await expect(alerts).toHaveText(['That is too much text to paste here.']);
      await expect(field).toHaveValue('😀'.repeat(max));
      await field.fill('x'.repeat(max));
    }
  });
}

test('markup stays text, and pasted line breaks and separators are normalized', async ({ openApp, writer, origin }) => {
  const user = await writer.createUser();
  const page = await openApp('/add', { user, position: origin });
  await fillPlaceForm(page, '  <b>Bold</b>   & <script>x</script> ');
  await getField(page, 'Story').fill('First line of it.\r\n\r\n\r\n\r\nSecond line.  ');
  await getField(page, 'Tags (optional)').fill(' #Sunset;; street  art ,sunset,');
  await getButton(page, 'Save').click();

  const place = await waitForDocument('places', 'ownerId', user.id);
  expect(place).toMatchObject({ story: 'First line of it.\n\nSecond line.', tags: ['sunset', 'street art'] });
  await expect(page.getByTestId('place-card')).toContainText('<b>Bold</b> & <script>x</script>');
});

test('a double tap on Save publishes one place', async ({ openApp, writer, origin }) => {
  const user = await writer.createUser();
  const page = await openApp('/add', { user, position: origin });
  await fillPlaceForm(page, 'Only once');

  await tapTwice(getButton(page, 'Save'));

  await expect(getText(page, 'is published')).toBeVisible();
  await expect.poll(() => countStoredRecords(page, 'outbox')).toBe(0);
  expect(await readDocuments('places', 'ownerId', user.id)).toHaveLength(1);
});

test('a double tap on Create makes one collection and goes back once', async ({ openApp, writer }) => {
  const page = await openApp('/saved', { user: await writer.createUser() });
  await getButton(page, 'New collection').click();
  await getField(page, 'Collection name').fill('Only once');

  await tapTwice(getButton(page, 'Create'));

  await expect(getButton(page, /^Only once/)).toHaveCount(1);
});

test('a malformed link gets a message and a way back', async ({ openApp, writer, origin }) => {
  const page = await openApp('/saved?view=nothing', { user: await writer.createUser(), position: origin });
  await expect(getText(page, 'Nothing saved yet')).toBeVisible();
  for (const [path, message] of [
    ['/place/a%2Fb', 'No longer available'],
    [`/place/${'x'.repeat(3000)}`, 'No longer available'],
    ['/place/__x__/edit', 'No longer available'],
    ['/place/sample-faro/edit', 'Not yours to edit'],
    ['/place/sample-faro/photos?index=-9x', '1 / 3'],
    ['/user/%3Cscript%3E', 'Profile not available'],
    ['/user/@Sample_Local', '@sample_local'],
    ['/collection/sample-local_default', 'Collection not found'],
    ['/keep-offline?lat=999&lng=x', 'Keep this area offline'],
    ['/report?targetType=place&targetId=a/b', 'leads nowhere'],
    ['/no/such/screen', 'leads nowhere'],
  ]) {
    await page.goto(path);
    await expect(getText(page, message)).toBeVisible();
  }
  await getButton(page, 'Go to the map').click();
  await expect(getButton(page, 'Near me')).toBeVisible();
});
