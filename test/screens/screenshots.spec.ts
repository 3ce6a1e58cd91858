import type { Page } from '@playwright/test';
import { mkdirSync } from 'node:fs';
import sharp from 'sharp';
import { test } from '../e2e/support/fixtures';
import { waitForScreen } from './scenario';
import { SCENARIOS } from './scenarios';

const PHONE = { width: 390, height: 844 };
const VIEWPORTS = [{ width: 320, height: 568 }, PHONE, { width: 820, height: 1180 }];
const VARIANTS = [
  ...VIEWPORTS.flatMap((viewport) =>
    (['light', 'dark'] as const).map((colorScheme) => ({
      variant: `${viewport.width}-${colorScheme}`,
      viewport,
      colorScheme,
    })),
  ),
  { variant: 'large-text', viewport: PHONE, colorScheme: 'light' as const },
];
const README_SCREENS = [
  '390-light/map-preview',
  '390-dark/near-me',
  '390-light/place',
  '390-light/saved',
  '390-dark/walk',
];

/** Map tiles and photos fade in, so this repeats until two screenshots in a row are equal. */
async function takeStableScreenshot(page: Page, path: string) {
  let previous = await page.screenshot();
  for (;;) {
    await page.waitForTimeout(400);
    const current = await page.screenshot({ path });
    if (current.equals(previous)) return current;
    previous = current;
  }
}

/** Imitates the 200% text setting of a phone. The tab bar's labels keep their size, as they nearly do there. */
function doubleTextSize(page: Page) {
  return page.evaluate(() => {
    const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
    for (const { style } of rules.filter((rule) => rule instanceof CSSStyleRule)) {
      for (const property of ['fontSize', 'lineHeight'] as const) {
        if (/^var\((?!.*-tab\))/.test(style[property])) style[property] = `calc(2 * ${style[property]})`;
      }
    }
  });
}

for (const { variant, ...device } of VARIANTS) {
  for (const [scenarioName, runScenario] of SCENARIOS) {
    test(`${variant} ${scenarioName}`, ({ openApp, writer, origin }) =>
      runScenario({
        writer,
        origin,
        openApp: (path, options) => openApp(path, { ...options, ...device }),
        async capture(page, name, content) {
          await waitForScreen(page, name, content);
          if (variant === 'large-text') await doubleTextSize(page);
          const screenshot = await takeStableScreenshot(page, `.build/screenshots/${variant}/${name}.png`);
          if (!README_SCREENS.includes(`${variant}/${name}`)) return;
          mkdirSync('docs/images', { recursive: true });
          await sharp(screenshot).webp({ quality: 90 }).toFile(`docs/images/${name}.webp`);
        },
      }));
  }
}
