import {
  chooseAction,
  fillPlaceForm,
  getButton,
  getField,
  getPin,
  getPlaceRows,
  getText,
  goBack,
  openTab,
} from '../../e2e/support/actions';
import { OLD_TOWN, SAMPLE_LOCAL } from '../../e2e/support/sample-data';
import type { Scenario } from '../scenario';

export const showSaved: Scenario = async ({ openApp, capture }) => {
  const page = await openApp('/', { user: SAMPLE_LOCAL, position: OLD_TOWN });
  await getButton(page, 'Keep this area offline').click();
  await capture(page, 'keep-offline', /places · about/);
  await getButton(page, 'Download').click();
  await capture(page, 'saved-areas', /places · updated/);
  await openTab(page, 'Recent');
  await capture(page, 'saved-recent', getPlaceRows(page));
  await openTab(page, 'Collections');
  await capture(page, 'saved', 'Old town, slowly');
  await getButton(page, 'Reorder collections').click();
  await capture(page, 'reorder', page.getByTestId('reorder-row'));
  await goBack(page);
  await getButton(page, 'New collection').click();
  await capture(page, 'collection-new', 'Collection name');
  await goBack(page);
  await getText(page, 'Old town, slowly').click();
  await capture(page, 'collection', getPlaceRows(page));
  await openTab(page, 'Map');
  await capture(page, 'collection-map', getPin(page, ','));
  await openTab(page, 'List');
  await getButton(page, 'Plan a walk').click();
  await getButton(page, 'Select all').click();
  await capture(page, 'walk-stops', 'Choose a start');
  await getButton(page, 'Choose a start').click();
  await chooseAction(page, 'Wherever makes it shortest');
  await capture(page, 'walk', getPin(page, 'Stop 1'));
};

export const showPeople: Scenario = async ({ openApp, capture }) => {
  const page = await openApp('/', { user: SAMPLE_LOCAL });
  await openTab(page, 'Feed');
  await capture(page, 'feed', page.getByTestId('place-card'));
  await getButton(page, 'Find people').click();
  await capture(page, 'people', '@sample_walker');
  await getText(page, '@sample_walker').click();
  await capture(page, 'user', 'See on a map');
  await getButton(page, 'See on a map').click();
  await capture(page, 'user-map', getPin(page, 'places'));
  await goBack(page);
  await getButton(page, /\d+ Follower/).click();
  await capture(page, 'followers', '@sample_local');
  await page.goto('/activity');
  await capture(page, 'activity', 'started following you');
};

export const showSettings: Scenario = async ({ openApp, capture }) => {
  const page = await openApp('/', { user: SAMPLE_LOCAL });
  await openTab(page, 'Profile');
  await capture(page, 'profile', 'See on a map');
  await getButton(page, 'Settings').click();
  await capture(page, 'settings', /used, plus/);
  for (const [row, name, content] of [
    ['Edit profile', 'edit-profile', 'Change photo'],
    ['Drafts and pending', 'pending-empty', 'Everything is sent'],
    ['Blocked people', 'blocked-empty', 'Nobody is blocked'],
    ['Send feedback', 'feedback', 'Attach a screenshot'],
    ['Privacy', 'privacy', 'What everyone sees'],
    ['Credits', 'credits', 'GeoNames'],
    ['Delete account', 'delete-account', 'What goes'],
  ]) {
    await getText(page, row).click();
    await capture(page, name, content);
    await goBack(page);
  }
};

export const showPlaceForm: Scenario = async ({ openApp, writer, origin, capture }) => {
  const user = await writer.createUser();
  await writer.createPlace(user.id, { ...origin, title: 'The fig tree', category: 'nature' });
  const page = await openApp('/', { user, position: origin, camera: { ...OLD_TOWN, zoom: 16 } });
  await openTab(page, 'Add');
  await capture(page, 'add-empty', 'Still to do');
  await getButton(page, 'Drop a pin').click();
  await capture(page, 'pin-picker', 'Use this spot');
  await goBack(page);
  await fillPlaceForm(page, 'Fig tree');
  await getButton(page, 'Photo 1').scrollIntoViewIfNeeded();
  await capture(page, 'add-filled', 'Cover');
  await getField(page, 'Story').fill('Too short.');
  await getField(page, 'Tags (optional)').scrollIntoViewIfNeeded();
  await capture(page, 'add-warnings', 'may already be on the map');
};
