import type { LatLng } from '@domain/geo/point';
import { test as base, expect, type Page } from '@playwright/test';
import { getAdminContext } from '../../support/admin';
import { ClientWriter } from '../../support/client-writer';
import { createDevice, type DeviceOptions } from './device';
import { findEmptyOrigin } from './empty-origin';

/** Opens the app at `path` on a new device. With `options.user`, it waits until the profile has loaded. */
export type OpenApp = (path: string, options?: DeviceOptions) => Promise<Page>;

interface Fixtures {
  openApp: OpenApp;
  writer: ClientWriter;
  /** A point in the South Pacific where no other test has places. */
  origin: LatLng;
}

/** Messages of Chromium and the Firebase SDK, most of them about connections that a test cut on purpose. */
const EXPECTED_CONSOLE_MESSAGES = [
  /GPU stall due to ReadPixels/,
  /Failed to load resource/,
  /Could not reach Cloud Firestore backend/,
  /WebChannelConnection RPC .* transport errored/,
  /RestConnection RPC .* failed with error/,
];

export const test = base.extend<Fixtures>({
  async openApp({ browser }, provide) {
    const pages: Page[] = [];
    const consoleProblems: string[] = [];

    await provide(async (path, options = {}) => {
      const page = await createDevice(browser, options);
      pages.push(page);
      page.on('pageerror', (error) => consoleProblems.push(String(error.stack)));
      page.on('console', (message) => {
        const isExpected = EXPECTED_CONSOLE_MESSAGES.some((pattern) => pattern.test(message.text()));
        if (['error', 'warning'].includes(message.type()) && !isExpected) consoleProblems.push(message.text());
      });
      await page.goto(path);
      if (options.user)
        await page.waitForFunction(() => Object.values(localStorage).some((json) => json.includes('"user":{')));
      return page;
    });

    for (const page of pages) await page.context().close();
    expect(consoleProblems).toEqual([]);
  },
  /* eslint-disable no-empty-pattern -- Playwright reads the dependencies of a fixture from this pattern. */
  writer: ({}, provide) => provide(new ClientWriter(getAdminContext())),
  origin: async ({}, provide) => provide(await findEmptyOrigin()),
});

export { expect };
