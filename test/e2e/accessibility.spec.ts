import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { waitForScreen } from '../screens/scenario';
import { SCENARIOS } from '../screens/scenarios';
import { expect, test } from './support/fixtures';

async function listSeriousViolations(axe: AxeBuilder) {
  const { violations } = await axe.setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
}

async function checkBothThemes(page: Page, screenName: string) {
  const createAxe = () => new AxeBuilder({ page }).options({ resultTypes: ['violations'] });
  expect.soft(await listSeriousViolations(createAxe()), `${screenName}, light`).toEqual([]);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.locator('.t_light')).toHaveCount(0);
  expect.soft(await listSeriousViolations(createAxe().withRules('color-contrast')), `${screenName}, dark`).toEqual([]);
  await page.emulateMedia({ colorScheme: 'light' });
  await expect(page.locator('.t_dark')).toHaveCount(0);
}

for (const [scenarioName, runScenario] of SCENARIOS) {
  test(`axe finds nothing serious in ${scenarioName}`, ({ openApp, writer, origin }) =>
    runScenario({
      openApp,
      writer,
      origin,
      async capture(page, name, content) {
        await waitForScreen(page, name, content);
        await checkBothThemes(page, name);
      },
    }));
}
