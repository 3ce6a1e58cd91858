import { TEXT_LIMITS } from '@domain/limits';
import {
  chooseAction,
  fillPlaceForm,
  getButton,
  getOfflineBanner,
  getPin,
  getPlaceRows,
  getText,
  goBack,
  moveNorth,
  openTab,
} from '../../e2e/support/actions';
import { restartWithoutBackend, setFlightMode, stallBackend } from '../../e2e/support/device';
import { OLD_TOWN, SAMPLE_LOCAL } from '../../e2e/support/sample-data';
import type { Scenario } from '../scenario';

const LONG_WORD = 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch';
const ARABIC = {
  title: 'مقهى الزقاق القديم خلف السوق',
  story: 'باب أزرق صغير يقود إلى فناء فيه شجرة ليمون وثلاث طاولات. تعال قبل الغروب واطلب الشاي بالنعناع.',
  city: 'القاهرة',
};

function createLongText(field: keyof typeof TEXT_LIMITS) {
  return `${LONG_WORD} lookout `.repeat(20).slice(0, TEXT_LIMITS[field].max).trim();
}

export const showLongText: Scenario = async ({ openApp, writer, origin, capture }) => {
  const handle = `w${crypto.randomUUID().replaceAll('-', '')}`.slice(0, TEXT_LIMITS.handle.max);
  const author = await writer.createUser({
    handle,
    displayName: createLongText('displayName'),
    bio: createLongText('bio'),
  });
  const moderator = await writer.createModerator();
  const longContent = {
    title: createLongText('title'),
    story: createLongText('story'),
    city: createLongText('city'),
    tags: [createLongText('tag')],
  };
  const place = await writer.createPlace(author.id, { ...moveNorth(origin, -40), ...longContent });
  await writer.createPlace(author.id, { ...moveNorth(origin, -300), ...ARABIC, category: 'cafe_bar' });
  await writer.savePlace(
    moderator.id,
    place.id,
    await writer.createCollection(moderator.id, createLongText('collectionName')),
  );
  await writer.reportTarget(
    moderator.id,
    { targetType: 'user', targetId: author.id },
    { reason: 'spam', note: ARABIC.title },
  );

  const page = await openApp('/', { user: moderator, position: origin });
  await getButton(page, 'Dismiss tip').click();
  await getButton(page, 'List this area').click();
  await capture(page, 'long-list', getPlaceRows(page));
  await getPlaceRows(page).getByText(ARABIC.title).click();
  await capture(page, 'right-to-left-place', 'reputation');
  await getText(page, `@${handle}`).click();
  await capture(page, 'long-profile', 'See on a map');
  await goBack(page);
  await goBack(page);
  await getButton(page, 'Close list').click();
  await getPin(page, LONG_WORD).click();
  await capture(page, 'long-preview', page.getByTestId('place-card'));
  await page.getByTestId('place-card').getByText(longContent.title).first().click();
  await capture(page, 'long-place', 'Directions');
  await getButton(page, 'More').click();
  await capture(page, 'long-menu', 'Add to a collection');
  await chooseAction(page, 'Add to a collection');
  await capture(page, 'long-collection-picker', 'Want to go');
  await goBack(page);
  await getButton(page, 'Been here?').click();
  await capture(page, 'visit', 'Keep it private');
  await goBack(page);
  await getButton(page, 'More').click();
  await chooseAction(page, 'Report');
  await capture(page, 'report', 'Wrong location');
  await page.goto('/moderation');
  await capture(page, 'moderation', page.getByTestId('moderation-case'));
  await getButton(page.getByTestId('moderation-case').filter({ hasText: handle }), 'Hide').click();
  await getText(page, /^Hidden$/).waitFor();
  await getText(page, /^Hidden$/).waitFor({ state: 'hidden' });
  await openTab(page, 'History');
  await capture(page, 'moderation-history', 'Restore');
  await openTab(page, 'Feedback');
  await capture(page, 'moderation-feedback', /No feedback yet|Version/);
};

export const showOffline: Scenario = async ({ openApp, capture }) => {
  const page = await openApp('/', { user: SAMPLE_LOCAL, position: OLD_TOWN });
  await getPin(page, 'Cafés & bars').locator('img').first().waitFor();
  await openTab(page, 'Add');
  await fillPlaceForm(page, 'The fig tree');
  await setFlightMode(page, true);
  await getButton(page, 'Save').click();
  await getText(page, 'Kept as a draft').waitFor();
  await getText(page, 'Kept as a draft').waitFor({ state: 'hidden' });
  await capture(page, 'offline-map', getOfflineBanner(page));
  await openTab(page, 'Saved');
  await capture(page, 'offline-saved', '1 change waiting');
  await getText(page, '1 change waiting').click();
  await capture(page, 'offline-pending', 'Discard');
};

export const showLoadingAndErrors: Scenario = async ({ openApp, capture }) => {
  const page = await openApp('/place/missing');
  await capture(page, 'place-unavailable', 'No longer available');
  await page.goto('/no/such/screen');
  await capture(page, 'unknown-link', 'leads nowhere');
  await stallBackend(page);
  await page.goto('/place/sample-faro');
  await capture(page, 'loading', page.getByRole('progressbar'));
  await restartWithoutBackend(page, '/place/sample-faro');
  await capture(page, 'error', 'Retry');
};
