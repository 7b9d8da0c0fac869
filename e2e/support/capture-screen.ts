import { test, type Page } from '@playwright/test';
import path from 'node:path';

import { PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from './environment';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
// Lists measure their rows over several frames after a resize, and emit no event when done.
const LAYOUT_DELAY_MS = 400;

// The default variant is last, so that a spec continues in English at the full size.
const VARIANTS = [
  { name: 'small-nl', viewport: SMALL_PHONE_VIEWPORT, locale: 'nl-NL', colorScheme: 'light' },
  { name: 'dark', viewport: PHONE_VIEWPORT, locale: 'en-GB', colorScheme: 'dark' },
  { name: 'light', viewport: PHONE_VIEWPORT, locale: 'en-GB', colorScheme: 'light' },
] as const;

function setBrowserLocale(locale: string): void {
  Object.defineProperty(navigator, 'languages', { value: [locale], configurable: true });
  window.dispatchEvent(new Event('languagechange'));
}

/** Write the current screen to `screenshots/<spec>/<screenName>.<variant>.png` for each variant. */
export async function captureScreen(page: Page, screenName: string): Promise<void> {
  const directory = path.join(OUTPUT_DIRECTORY, path.basename(test.info().file, '.spec.ts'));
  // A phone has no hover state.
  await page.mouse.move(0, 0);
  for (const { name, viewport, locale, colorScheme } of VARIANTS) {
    await page.evaluate(setBrowserLocale, locale);
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({ path: path.join(directory, `${screenName}.${name}.png`) });
  }
}
