import { range, sortBy } from 'lodash-es';
import sharp, { type Sharp } from 'sharp';
import { fillPlaceForm, getButton, getText, pickFiles } from './support/actions';
import { readDocuments, waitForDocument } from './support/database';
import { expect, test } from './support/fixtures';
import { createPhotoFile, downloadImage, toPhotoFile } from './support/photos';

/** For EXIF orientations 1 to 8, the corner of the stored pixels that is displayed at the top left. */
const TOP_LEFT_CORNERS = [
  'northwest',
  'northeast',
  'southeast',
  'southwest',
  'northwest',
  'southwest',
  'southeast',
  'northeast',
];

/** Displayed, the photo is 600 × 400 and black, with a white square at the top left. It carries a position. */
function createOrientedPhoto(orientation: number) {
  const [width, height] = orientation <= 4 ? [600, 400] : [400, 600];
  const square = { create: { width: 100, height: 100, channels: 3 as const, background: 'white' } };
  const image = sharp({ create: { width, height, channels: 3, background: 'black' } })
    .composite([{ input: square, gravity: TOP_LEFT_CORNERS[orientation - 1] }])
    .withMetadata({ orientation })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '38/1 42/1 0/1' } });
  return toPhotoFile(image, `${orientation}.jpg`);
}

async function describeImage(image: Sharp) {
  const { width, height, exif, xmp, iptc } = await image.metadata();
  const [topLeftValue] = await image.raw().toBuffer();
  return { isLandscape: width > height, isTopLeftWhite: topLeftValue > 200, hasMetadata: Boolean(exif ?? xmp ?? iptc) };
}

for (const orientations of [range(1, 5), range(5, 9)]) {
  test(`photos in EXIF orientations ${orientations} are uploaded upright, without metadata`, async ({
    openApp,
    writer,
    origin,
  }) => {
    const user = await writer.createUser();
    const page = await openApp('/add', { user, position: origin });
    await fillPlaceForm(page, 'Upright', await Promise.all(orientations.map(createOrientedPhoto)));
    await getButton(page, 'Save').click();
    await waitForDocument('places', 'ownerId', user.id);

    const photos = sortBy(await readDocuments('photos', 'ownerId', user.id), 'order');
    const urls = photos.flatMap((photo) => [photo.url, photo.thumbnailUrl]);
    const descriptions = await Promise.all(urls.map(async (url) => describeImage(await downloadImage(url))));
    expect(descriptions).toEqual(Array(8).fill({ isLandscape: true, isTopLeftWhite: true, hasMetadata: false }));
  });
}

test('a file that is no image is refused, and the photo picked with it is kept', async ({ openApp, writer }) => {
  const page = await openApp('/add', { user: await writer.createUser() });
  const textFile = { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not an image') };

  await pickFiles(page, getButton(page, 'Library'), [textFile, await createPhotoFile()]);

  await expect(page.getByRole('alert')).toContainText('isn’t a photo we can read');
  await expect(getButton(page, /^Photo \d$/)).toHaveCount(1);
});

test('a 100-megapixel photo is refused with the limit', async ({ openApp, writer }) => {
  const page = await openApp('/add', { user: await writer.createUser() });
  await pickFiles(page, getButton(page, 'Library'), await createPhotoFile({ width: 12_500, height: 8000 }));
  await expect(page.getByRole('alert')).toContainText('up to 65 megapixels');
});

test('a sixth photo is left out with a message', async ({ openApp, writer }) => {
  const page = await openApp('/add', { user: await writer.createUser() });
  await pickFiles(page, getButton(page, 'Library'), Array(6).fill(await createPhotoFile()));

  await expect(getText(page, 'some were left out')).toBeVisible();
  await expect(getButton(page, /^Photo \d$/)).toHaveCount(5);
});

test('the viewer pages through the photos of a place', async ({ openApp }) => {
  const page = await openApp('/place/sample-faro');
  await getButton(page, 'Open photo 1 of 3').click();
  await getButton(page, 'Next photo').click();
  await expect(getText(page, '2 / 3')).toBeVisible();
});

test('a link to a later photo opens the viewer on that photo', async ({ openApp }) => {
  const page = await openApp('/place/sample-faro/photos?index=2');
  await expect(getText(page, '3 / 3')).toBeVisible();
});
