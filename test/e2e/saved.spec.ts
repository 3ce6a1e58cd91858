import {
  chooseAction,
  getButton,
  getField,
  getPlaceRows,
  getText,
  goBack,
  readTextsTopToBottom,
  signIn,
} from './support/actions';
import { expectDocument, readDocuments, waitForDocument } from './support/database';
import { expect, test } from './support/fixtures';

test('acceptance 6: a guest who taps Save signs in, and the place is in "Want to go"', async ({
  openApp,
  writer,
  origin,
}) => {
  const [owner, user] = await writer.createUsers(2);
  const place = await writer.createPlace(owner.id, origin);
  const page = await openApp(`/place/${place.id}`);

  await getButton(page, 'Save').click();
  await signIn(page, user);

  await expect(getButton(page, 'Saved')).toBeVisible();
  await page.goto('/saved');
  await getText(page, /^Want to go$/).click();
  await expect(getPlaceRows(page)).toHaveText([new RegExp(place.title)]);
});

test('the toast of a save leads to other collections', async ({ openApp, writer, origin }) => {
  const [owner, user] = await writer.createUsers(2);
  const place = await writer.createPlace(owner.id, origin);
  const page = await openApp(`/place/${place.id}`, { user });

  await getButton(page, 'Save').click();
  await getText(page, 'Choose collection').click();
  await getField(page, 'Collection name').fill('  Rainy   days ');
  await getButton(page, 'Save to a new collection').click();

  await expect(page.getByRole('checkbox', { name: 'Rainy days' })).toBeChecked();
  await expect.poll(() => readDocuments('savedPlaces', 'ownerId', user.id)).toHaveLength(2);
  await expectDocument(`places/${place.id}`, { saveCount: 1 });
});

test('a collection is created, renamed and deleted', async ({ openApp, writer }) => {
  const user = await writer.createUser();
  const page = await openApp('/saved', { user });
  await getButton(page, 'New collection').click();
  await getField(page, 'Collection name').fill('Weekend');
  await getButton(page, 'Create').click();

  await getText(page, 'Weekend').click();
  await getButton(page, 'More').click();
  await chooseAction(page, 'Rename');
  await getField(page, 'Collection name').fill(user.handle);
  await getButton(page, 'Rename').click();
  await waitForDocument('collections', 'name', user.handle);

  await getButton(page, 'More').click();
  await chooseAction(page, 'Delete');
  await chooseAction(page, 'Delete collection');
  await expect.poll(() => readDocuments('collections', 'ownerId', user.id)).toMatchObject([{ name: 'Want to go' }]);
});

test('collections are reordered by dragging', async ({ openApp, writer }) => {
  const user = await writer.createUser();
  await writer.createCollection(user.id, 'Weekend');
  const page = await openApp('/collection/reorder', { user });

  await getButton(page, 'Drag Weekend').waitFor();
  await getButton(page, 'Drag Want to go').hover();
  await page.mouse.down();
  await page.mouse.move(40, 200, { steps: 30 });
  await page.mouse.up();

  await expect(getButton(page, 'Move Weekend up')).toBeDisabled();
  await expect.poll(() => readTextsTopToBottom(page.getByTestId('reorder-row'))).toEqual(['Weekend', 'Want to go']);
});

test('places reordered with the buttons are reordered on another device', async ({ openApp, writer, origin }) => {
  const user = await writer.createUser();
  for (const title of ['First', 'Second']) {
    const place = await writer.createPlace(user.id, { ...origin, id: `${user.id}-${title}`, title });
    await writer.savePlace(user.id, place.id);
  }
  const path = `/collection/${user.id}_default`;
  const otherDevice = await openApp(path, { user });
  const page = await openApp(path, { user });
  await expect(getPlaceRows(page)).toHaveCount(2);

  await getButton(page, 'More').click();
  await chooseAction(page, 'Reorder places');
  await getButton(page, 'Move Second up').click();
  await goBack(page);

  await expect.poll(() => readTextsTopToBottom(getPlaceRows(otherDevice))).toEqual(['Second', 'First']);
});

test('unsaving offers Undo', async ({ openApp, writer, origin }) => {
  const user = await writer.createUser();
  const place = await writer.createPlace(user.id, origin);
  await writer.savePlace(user.id, place.id);
  const page = await openApp(`/collection/${user.id}_default`, { user });

  await getButton(page, `Unsave ${place.title}`).click();
  await expect(getText(page, 'Nothing saved yet')).toBeVisible();
  await getText(page, 'Undo').click();

  await expect(getPlaceRows(page)).toHaveCount(1);
});

test('a saved place that is deleted stays as "No longer available", without its content', async ({
  openApp,
  writer,
  origin,
}) => {
  const [owner, user] = await writer.createUsers(2);
  const place = await writer.createPlace(owner.id, { ...origin, story: `A story that only ${owner.handle} tells.` });
  await writer.savePlace(user.id, place.id);
  const page = await openApp(`/collection/${user.id}_default`, { user });
  await expect(getPlaceRows(page)).toHaveCount(1);

  await writer.deletePlace(place.id);

  await expect(getText(page, 'No longer available')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(place.story);
});

test('a list that shrinks behind another screen is right after going back', async ({ openApp, writer, origin }) => {
  const user = await writer.createUser();
  for (const title of ['Kept place', 'Dropped place']) {
    await writer.savePlace(user.id, (await writer.createPlace(user.id, { ...origin, title })).id);
  }
  const page = await openApp(`/collection/${user.id}_default`, { user });
  await getText(page, 'Dropped place').click();

  await getButton(page, 'Saved').click();
  await goBack(page);

  await expect(getPlaceRows(page)).toHaveText([/Kept place/]);
});
