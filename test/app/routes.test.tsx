import { screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import { COLLECTION_ID, CUSTOM_COLLECTION_ID } from './support/documents';
import { closeApp, flushUpdates, launchApp } from './support/launch-app';
import { listNativeProblems } from './support/native-problems';

/** A URL of each route, and text that the route shows once it has loaded. */
const ROUTES: [url: string, expectedText: string | RegExp][] = [
  ['/', 'Near me'],
  ['/activity', /Rui/],
  ['/add', 'Add a place'],
  [`/collection/${COLLECTION_ID}`, 'Tiled courtyard'],
  [`/collection/${CUSTOM_COLLECTION_ID}/rename`, 'Rename collection'],
  [`/collection/${COLLECTION_ID}/reorder`, 'Tiled courtyard'],
  [`/collection/${COLLECTION_ID}/walk`, 'Tiled courtyard'],
  ['/collection/new', 'New collection'],
  ['/collection/reorder', 'Want to go'],
  ['/feed', 'Tiled courtyard'],
  ['/keep-offline?lat=38.71&lng=-9.13&zoom=14', 'Keep this area offline'],
  ['/moderation', 'Tiled courtyard'],
  ['/pending', 'Drafts and pending changes'],
  ['/people', 'Find people'],
  ['/place/courtyard', /Come before nine/],
  ['/place/courtyard/collections', 'Want to go'],
  ['/place/stairs/edit', 'Edit place'],
  ['/place/courtyard/photos', '1 / 2'],
  ['/place/courtyard/visit', 'Been here'],
  ['/profile', 'Painted stairs'],
  ['/report?targetType=place&targetId=courtyard', /Report/],
  ['/saved', 'Want to go'],
  ['/search', 'Type a name'],
  ['/settings', 'Settings'],
  ['/settings/blocked', 'Blocked people'],
  ['/settings/credits', 'Credits'],
  ['/settings/delete-account', 'Delete account'],
  ['/settings/feedback', 'Send feedback'],
  ['/settings/privacy', 'Privacy'],
  ['/settings/profile', 'Edit profile'],
  ['/settings/rules', 'Community rules'],
  ['/sign-in', 'Welcome back'],
  ['/user/rui', 'Walks everywhere.'],
  ['/user/rui/followers', 'Ana'],
  ['/user/ana/following', 'Rui'],
  ['/user/rui/map', 'Places by Rui'],
  ['/welcome', 'Skip'],
  ['/no-such-route', 'This lane leads nowhere'],
];

afterEach(closeApp);

test('the table has a row for every route file', () => {
  const fileNames = readdirSync('src/app', { recursive: true, encoding: 'utf8' });
  expect(ROUTES).toHaveLength(fileNames.filter((name) => /(?<!_layout)\.tsx$/.test(name)).length);
});

test.each(ROUTES)('%s renders only what a phone accepts', async (url, expectedText) => {
  await launchApp(url, { isSignedIn: url !== '/sign-in' });
  await screen.findAllByText(expectedText);
  await flushUpdates();
  expect(listNativeProblems()).toEqual([]);
});
