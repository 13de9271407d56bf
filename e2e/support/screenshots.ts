import { existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';

import { type Page, test } from '@playwright/test';

import type { Locale } from '@/lib/api/generated';

import { findRoute, listRoutes } from './routes';
import { SCREEN_STATES, visitScreenStates } from './screenStates';

const SCREENSHOT_DIRECTORY = path.join(__dirname, '../../screenshots');

const CAPTURE_TIMEOUT_MS = 30_000;
const STABLE_FRAME_COUNT = 8;
const MAX_FRAME_COUNT = 120;
/** The last variant has the viewport of the tests. */
const VARIANTS = [
  { suffix: 'ar-320', language: 'ar', viewport: { width: 320, height: 640 } },
  { suffix: 'ar', language: 'ar', viewport: { width: 390, height: 844 } },
  { suffix: 'en', language: 'en', viewport: { width: 390, height: 844 } },
] as const;

/**
 * With `SCREENSHOTS=1`, saves the screen in Arabic, in English and 320 wide. `SCREENSHOTS=all` adds each route's
 * loading, error, empty and offline states. Otherwise it does nothing.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  if (!process.env.SCREENSHOTS) return;
  await captureVariants(page, path.join(SCREENSHOT_DIRECTORY, name));
  if (process.env.SCREENSHOTS !== 'all') return;

  const { pathname, searchParams } = new URL(page.url());
  const tab = searchParams.get('tab');
  const directory = getStateDirectory(findRoute(pathname)) + (tab ? `-${tab}` : '');
  // Only the worker that creates the directory captures the route.
  const isCreated = mkdirSync(directory, { recursive: true }) !== undefined;
  if (!isCreated) return;
  await visitScreenStates(page, (statePage, state) => captureVariants(statePage, path.join(directory, state)));
}

export function listUncapturedRoutes(): string[] {
  const fileNames = SCREEN_STATES.flatMap((state) => VARIANTS.map(({ suffix }) => `${state}.${suffix}.png`));
  const isCaptured = (route: string) =>
    fileNames.every((name) => existsSync(path.join(getStateDirectory(route), name)));
  return listRoutes().filter((route) => !isCaptured(route));
}

function getStateDirectory(route: string): string {
  return path.join(SCREENSHOT_DIRECTORY, 'states', route.slice(1).replaceAll('/', '-') || 'home');
}

function setLanguage(page: Page, language: Locale): Promise<void> {
  return page.evaluate((value) => globalThis.sabatSetLanguage(value), language);
}

/** Waits until the images have loaded and the DOM has stopped changing. It counts frames, which slow down under load. */
function waitForStableLayout(page: Page): Promise<void> {
  return page.evaluate(
    async ([requiredFrameCount, maxFrameCount]) => {
      let stableFrameCount = 0;
      const observer = new MutationObserver(() => (stableFrameCount = 0));
      observer.observe(document.body, { subtree: true, childList: true, attributes: true });
      for (let frame = 0; frame < maxFrameCount && stableFrameCount < requiredFrameCount; frame++) {
        await new Promise(requestAnimationFrame);
        const isLoading = [...document.images].some((image) => !image.complete && image.checkVisibility());
        stableFrameCount = isLoading ? 0 : stableFrameCount + 1;
      }
      observer.disconnect();
    },
    [STABLE_FRAME_COUNT, MAX_FRAME_COUNT] as const,
  );
}

async function captureVariants(page: Page, pathPrefix: string): Promise<void> {
  test.setTimeout(test.info().timeout + CAPTURE_TIMEOUT_MS);
  const originalLanguage = await page.evaluate(() => (localStorage.getItem('language') ?? 'ar') as Locale);
  for (const { suffix, language, viewport } of VARIANTS) {
    await page.setViewportSize(viewport);
    await setLanguage(page, language);
    await waitForStableLayout(page);
    await page.screenshot({ path: `${pathPrefix}.${suffix}.png`, animations: 'disabled' });
  }
  await setLanguage(page, originalLanguage);
}
