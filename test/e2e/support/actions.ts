import type { LatLng } from '@domain/geo/point';
import { expect, type FileChooser, type Locator, type Page } from '@playwright/test';
import { createPhotoFile } from './photos';

type Files = Parameters<FileChooser['setFiles']>[0];

export const STORY = 'Twenty-five letters long.';

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string) {
  return page.getByLabel(name, { exact: true }).filter({ visible: true });
}

/** Screens behind the current one stay mounted, so only visible text counts. */
export function getText(scope: Page | Locator, text: string | RegExp) {
  return scope.getByText(text).filter({ visible: true });
}

export function getPin(page: Page, title: string) {
  return page.getByTestId('map-view').getByRole('button', { name: title });
}

export function getPlaceRows(page: Page) {
  return page.getByTestId('place-row').filter({ visible: true });
}

export function getOfflineBanner(page: Page) {
  return page.getByRole('status').filter({ hasText: /^Offline/ });
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).last().click();
}

export function goBack(page: Page) {
  return getButton(page, 'Back').click();
}

/** Picks an action in the open menu, and waits until the menu has left and the action has run. */
export async function chooseAction(page: Page, name: string) {
  const action = page.getByRole('dialog', { name: 'Menu' }).getByText(name, { exact: true }).last();
  await action.click();
  await action.waitFor({ state: 'detached' });
}

export async function signIn(page: Page, { email, password }: { email: string; password: string }) {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
  await expect(page).not.toHaveURL(/sign-in/);
}

export async function pickFiles(page: Page, trigger: Locator, files: Files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), trigger.click()]);
  await chooser.setFiles(files);
}

/** Fills the add form with a valid place at the device's position. */
export async function fillPlaceForm(page: Page, title: string, photos?: Files) {
  await pickFiles(page, getButton(page, 'Library'), photos ?? (await createPhotoFile()));
  await getButton(page, 'I’m here now').click();
  await getField(page, 'Title').fill(title);
  await page.getByRole('radio', { name: 'Nature' }).click();
  await getField(page, 'Story').fill(STORY);
  await expect(getButton(page, 'Save')).toBeEnabled();
}

export async function readCamera(page: Page) {
  const attribute = await page.getByTestId('map-view').filter({ visible: true }).getAttribute('data-camera');
  const [lat, lng, zoom] = (attribute ?? '').split(',').map(Number);
  return { lat, lng, zoom };
}

/** Waits until the map is centered within about 5 km of `expected`. */
export function expectMapAt(page: Page, expected: LatLng) {
  return expect
    .poll(() => readCamera(page))
    .toMatchObject({ lat: expect.closeTo(expected.lat, 1), lng: expect.closeTo(expected.lng, 1) });
}

export function moveNorth({ lat, lng }: LatLng, meters: number): LatLng {
  return { lat: lat + meters / 111_195, lng };
}

/** A recycling list reuses its elements, so their order in the document is not their order on screen. */
export function readTextsTopToBottom(locator: Locator) {
  return locator.evaluateAll((elements) =>
    elements
      .sort((left, right) => left.getBoundingClientRect().top - right.getBoundingClientRect().top)
      .map((element) => (element as HTMLElement).innerText.split('\n')[0]),
  );
}
