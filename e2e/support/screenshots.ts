import { appendFileSync, mkdirSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import type { Locale } from '@/lib/api/generated';

export const SCREENSHOT_DIRECTORY = path.join(__dirname, '../../screenshots');
export const CAPTURED_PATHS_FILE = path.join(SCREENSHOT_DIRECTORY, 'paths.txt');

const SETTLE_DELAY_MS = 500;
const VARIANTS = [
  { suffix: 'ar-320', language: 'ar', viewport: { width: 320, height: 640 } },
  { suffix: 'ar', language: 'ar', viewport: { width: 390, height: 844 } },
  { suffix: 'en', language: 'en', viewport: { width: 390, height: 844 } },
] as const;

function setLanguage(page: Page, language: Locale): Promise<void> {
  return page.evaluate((value) => globalThis.sabatSetLanguage(value), language);
}

/** With `SCREENSHOTS=1`, saves the screen in Arabic, in English and 320 wide. Otherwise it does nothing. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  if (!process.env.SCREENSHOTS) return;
  const originalLanguage = await page.evaluate(() => (localStorage.getItem('language') ?? 'ar') as Locale);
  for (const { suffix, language, viewport } of VARIANTS) {
    await page.setViewportSize(viewport);
    await setLanguage(page, language);
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, `${name}.${suffix}.png`) });
  }
  await setLanguage(page, originalLanguage);
  mkdirSync(SCREENSHOT_DIRECTORY, { recursive: true });
  appendFileSync(CAPTURED_PATHS_FILE, `${new URL(page.url()).pathname}\n`);
}
