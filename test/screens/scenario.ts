import { expect, type Locator, type Page } from '@playwright/test';
import { getText } from '../e2e/support/actions';
import type { OpenApp } from '../e2e/support/fixtures';
import type { ClientWriter } from '../support/client-writer';

export interface ScenarioContext {
  openApp: OpenApp;
  writer: ClientWriter;
  origin: { lat: number; lng: number };
  /** Waits until `content` is visible, then inspects the screen under `name`. */
  capture(page: Page, name: string, content: string | RegExp | Locator): Promise<void>;
}

/** Leads the app through some of its screens and states. It changes no sample data. */
export type Scenario = (context: ScenarioContext) => Promise<void>;

/** Waits for `content`, then until sheets have stopped moving and, except on the loading screen, skeletons are gone. */
export async function waitForScreen(page: Page, name: string, content: string | RegExp | Locator) {
  const locator = typeof content === 'string' || content instanceof RegExp ? getText(page, content) : content;
  await expect(locator.first()).toBeVisible();
  if (name !== 'loading') await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await page.waitForFunction(() => document.getAnimations().every((animation) => animation.playState !== 'running'));
}
