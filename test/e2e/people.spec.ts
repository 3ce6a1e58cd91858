import { range } from 'lodash-es';
import {
  chooseAction,
  fillPlaceForm,
  getButton,
  getField,
  getPin,
  getPlaceRows,
  getText,
  goBack,
  moveNorth,
  pickFiles,
  readTextsTopToBottom,
} from './support/actions';
import { expectDocument } from './support/database';
import { expect, test } from './support/fixtures';
import { createPhotoFile } from './support/photos';

test('acceptance 5: a place that B publishes appears at the top of the feed of A, who follows B', async ({
  openApp,
  writer,
  origin,
}) => {
  const [userA, userB] = await writer.createUsers(2);
  await writer.createPlace(userB.id, { ...origin, title: 'Earlier place' });
  const pageA = await openApp('/feed', { user: userA });
  await getButton(pageA, 'Find people').click();
  await pageA.getByRole('searchbox').fill(`@${userB.handle}`);
  await getButton(pageA, `Follow ${userB.displayName}`).click();
  await goBack(pageA);
  await expect(getText(pageA, 'Earlier place')).toBeVisible();

  const pageB = await openApp('/add', { user: userB, position: origin });
  await fillPlaceForm(pageB, 'Newest place');
  await getButton(pageB, 'Save').click();

  const titles = pageA.getByTestId('place-card').getByText(/ place$/);
  await expect.poll(() => readTextsTopToBottom(titles)).toEqual(['Newest place', 'Earlier place']);
});

test('a new feed entry does not move what the user is reading', async ({ openApp, writer, origin }) => {
  const [user, author] = await writer.createUsers(2);
  await writer.followUser(user.id, author.id);
  for (const index of range(4))
    await writer.createPlace(author.id, { ...moveNorth(origin, index * 100), title: `Entry ${index}` });
  await expectDocument(`users/${author.id}`, { placeCount: 4, followerCount: 1 });
  const page = await openApp('/feed', { user });
  await getText(page, 'Entry 3').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getText(page, 'Entry 0')).toBeInViewport({ timeout: 1000 });
  }).toPass();

  await writer.createPlace(author.id, { ...origin, title: 'Entry 4' });

  await expect(getButton(page, '1 new place')).toBeVisible();
  await expect(getText(page, 'Entry 0')).toBeInViewport();
  await getButton(page, '1 new place').click();
  await expect(getText(page, 'Entry 4')).toBeInViewport();
});

test('people are found by a folded word of their name', async ({ openApp, writer }) => {
  const user = await writer.createUser({ displayName: 'Zoë Ørsted-Łukasz' });
  await expectDocument(`users/${user.id}`, { isPublic: true });
  const page = await openApp('/people');
  await page.getByRole('searchbox').fill('lukasz ZOE');
  await expect(getText(page, `@${user.handle}`)).toBeVisible();
});

test('the Following chip leaves only followed people’s places on the map and in the list', async ({
  openApp,
  writer,
  origin,
}) => {
  const [user, followed, stranger] = await writer.createUsers(3);
  const place = await writer.createPlace(followed.id, { ...origin, title: 'By a friend' });
  await writer.createPlace(stranger.id, { ...moveNorth(origin, 150), title: 'By a stranger' });
  await writer.followUser(user.id, followed.id);
  await expectDocument(`users/${user.id}/feed/${place.id}`, { title: place.title });
  const page = await openApp('/', { user, position: origin });
  await expect(getPin(page, 'By a')).toHaveCount(2);

  await page.getByRole('checkbox', { name: 'Following' }).click();
  await expect(getPin(page, 'By a stranger')).toHaveCount(0);
  await expect(getPin(page, 'By a friend')).toBeVisible();
  await getButton(page, 'List this area').click();

  await expect(getPlaceRows(page)).toHaveText([/By a friend.*From someone you follow/]);
});

test('a shared visit confirms the place for others', async ({ openApp, writer, origin }) => {
  const [owner, user] = await writer.createUsers(2);
  const place = await writer.createPlace(owner.id, origin);
  const page = await openApp(`/place/${place.id}`, { user });
  await getButton(page, 'Been here?').click();
  await page.getByRole('radio', { name: 'Share: still there' }).click();
  await getField(page, 'Note (optional)').fill('Ring twice.');
  await getButton(page, 'Save visit').click();

  const guestPage = await openApp(`/place/${place.id}`);

  await expect(getText(guestPage, /^Confirmed in \w+$/)).toBeVisible();
  await expect(getText(guestPage, 'Ring twice.')).toBeVisible();
});

test('a place that the latest visitor could not find shows a warning', async ({ openApp }) => {
  const page = await openApp('/place/sample-la-boya');
  await expect(getText(page, /Reported gone in .* check before you go/)).toBeVisible();
});

test('a new follower puts a dot on the tab until Activity is opened', async ({ openApp, writer }) => {
  const [user, follower] = await writer.createUsers(2);
  const page = await openApp('/feed', { user });
  await writer.followUser(follower.id, user.id);
  await expect(page.getByRole('tab', { name: 'Feed, new activity' })).toBeVisible();

  await getButton(page, 'Activity, unread').click();
  await expect(getText(page, `${follower.displayName} started following you`)).toBeVisible();
  await goBack(page);

  await expect(page.getByRole('tab', { name: 'Feed', exact: true })).toBeVisible();
  await expectDocument(`readMarks/${user.id}`, { ownerId: user.id });
});

test('the profile’s name, bio and photo are edited', async ({ openApp, writer }) => {
  const user = await writer.createUser();
  const page = await openApp('/profile', { user });
  await getButton(page, 'Edit profile').click();
  await getButton(page, 'Change photo').click();
  await pickFiles(page, getButton(page, 'Choose from library'), await createPhotoFile());
  await getField(page, 'Display name').fill('Renamed Person');
  await getField(page, 'Bio').fill('Knows every stair.');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Renamed Person' })).toBeVisible();
  await expectDocument(`users/${user.id}`, {
    bio: 'Knows every stair.',
    avatarUrl: expect.stringContaining('/media/'),
  });
});

test('leaving an edited profile asks first', async ({ openApp, writer }) => {
  const page = await openApp('/profile', { user: await writer.createUser() });
  await getButton(page, 'Edit profile').click();
  await getField(page, 'Bio').fill('Half a thought');

  await goBack(page);
  await chooseAction(page, 'Cancel');

  await expect(getField(page, 'Bio')).toHaveValue('Half a thought');
});
