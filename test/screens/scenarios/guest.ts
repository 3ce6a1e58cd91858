import { SAMPLE_CAMERA } from '../../../dev/sample-data/sample-camera';
import { chooseAction, getButton, getField, getPin, getPlaceRows, openTab } from '../../e2e/support/actions';
import { OLD_TOWN } from '../../e2e/support/sample-data';
import type { Scenario } from '../scenario';

export const showOnboarding: Scenario = async ({ openApp, capture }) => {
  const page = await openApp('/', { isFreshInstall: true });
  for (const cardNumber of [1, 2, 3]) {
    await capture(page, `onboarding-${cardNumber}`, page.getByRole('img', { name: `Card ${cardNumber} of 3` }));
    await getButton(page, /Next|Get started/).click();
  }
  await capture(page, 'onboarding-location', 'See what is around');
  await getButton(page, 'Use my location').click();
  await page.getByRole('searchbox').fill('monte');
  await capture(page, 'onboarding-city', 'Uruguay');
  await getButton(page, 'Not now').click();
  await capture(page, 'map-tip', getPin(page, 'places'));
  await getButton(page, 'Near me').click();
  await capture(page, 'map-location-denied', 'Open Settings');
};

export const showDiscovery: Scenario = async ({ openApp, capture }) => {
  const page = await openApp('/', { position: OLD_TOWN, camera: SAMPLE_CAMERA });
  await getButton(page, 'Dismiss tip').click();
  await capture(page, 'map', getPin(page, 'places'));
  await getPin(page, 'projection booth').click();
  await capture(page, 'map-preview', page.getByTestId('place-card'));
  await getButton(page, 'Mood').click();
  await capture(page, 'map-moods', 'Adventurous');
  await chooseAction(page, 'Any mood');
  await getButton(page, 'Near me').click();
  await getPin(page, 'Cafés & bars').locator('img').first().waitFor();
  await capture(page, 'near-me', getPlaceRows(page));
  await getButton(page, 'Search places and towns').click();
  await capture(page, 'search-empty', 'Type a name');
  await page.getByRole('searchbox').fill('xqzx');
  await capture(page, 'search-no-results', 'No places found');
  await page.getByRole('searchbox').fill('punta');
  await capture(page, 'search', getPlaceRows(page));
  await getPlaceRows(page).getByText('The lighthouse at').click();
  await capture(page, 'place', 'reputation');
  await getButton(page, /^Note by/)
    .last()
    .scrollIntoViewIfNeeded();
  await capture(page, 'place-notes', 'Confirmed in');
  await getButton(page, 'Open photo 1 of 3').click();
  await capture(page, 'photo-viewer', getButton(page, 'Next photo'));
};

export const showGuestScreens: Scenario = async ({ openApp, origin, capture }) => {
  const page = await openApp('/', { position: origin });
  await capture(page, 'map-empty', 'Be the first');
  await page.getByRole('checkbox', { name: 'Nature' }).click();
  await capture(page, 'map-no-matches', 'Clear filters');
  await openTab(page, 'Feed');
  await capture(page, 'feed-empty', 'aren’t following');
  await openTab(page, 'Saved');
  await capture(page, 'saved-guest', 'Keep places for later');
  await openTab(page, 'Profile');
  await getButton(page, 'Sign in').click();
  await getField(page, 'Email').fill('nobody@example.com');
  await getField(page, 'Password').fill('wrong-password');
  await getButton(page, 'Sign in').click();
  await capture(page, 'sign-in-error', 'don’t match');
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send reset link').click();
  await capture(page, 'password-reset', 'on its way');
  await getButton(page, 'Sign in with a password').click();
  await page.getByRole('tab', { name: 'I’m new here' }).click();
  await getField(page, 'Email').fill(`${crypto.randomUUID()}@example.com`);
  await getField(page, 'Password').fill('a-long-password');
  await getButton(page, 'Create account').click();
  await getButton(page, 'Finish').click();
  await capture(page, 'sign-up-profile', 'Accept the community rules');
  await getButton(page, 'Read them in full').click();
  await capture(page, 'rules', 'No trespass');
};
