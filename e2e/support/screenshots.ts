import { existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';

import type { Page, Route } from '@playwright/test';

import type { Locale } from '@/lib/api/generated';

import { findRoute, listRoutes } from './routes';

const SCREENSHOT_DIRECTORY = path.join(__dirname, '../../screenshots');

const SETTLE_DELAY_MS = 500;
const STATE_DELAY_MS = 2000;
const PASSED_THROUGH_PATHS = /^\/(me$|images\/)|\/(images?|photo)\b/;
const VARIANTS = [
  { suffix: 'ar-320', language: 'ar', viewport: { width: 320, height: 640 } },
  { suffix: 'ar', language: 'ar', viewport: { width: 390, height: 844 } },
  { suffix: 'en', language: 'en', viewport: { width: 390, height: 844 } },
] as const;

/** How the API answers in each state. */
const STATE_HANDLERS: Record<string, (route: Route) => unknown> = {
  loading: () => undefined,
  offline: (route) => route.abort(),
  // The app retries a 5xx status with a backoff, but shows a 4xx at once.
  error: (route) => route.fulfill({ status: 400, json: { code: 'internal_error', message: '', details: {} } }),
  async empty(route) {
    const response = await route.fetch();
    const body = await response.json();
    const emptyPage = body.items && 'next_cursor' in body ? { ...body, items: [], next_cursor: null } : body;
    await route.fulfill({ response, json: emptyPage });
  },
};

/**
 * With `SCREENSHOTS=1`, saves the screen in Arabic, in English and 320 wide. `SCREENSHOTS=all` adds each route's
 * loading, offline, error and empty states. Otherwise it does nothing.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  if (!process.env.SCREENSHOTS) return;
  await captureVariants(page, path.join(SCREENSHOT_DIRECTORY, name));

  const stateDirectory = getStateDirectory(findRoute(new URL(page.url()).pathname));
  if (process.env.SCREENSHOTS !== 'all' || existsSync(stateDirectory)) return;
  mkdirSync(stateDirectory, { recursive: true });
  await Promise.all(Object.keys(STATE_HANDLERS).map((state) => captureState(page, state, stateDirectory)));
}

export function listUncapturedRoutes(): string[] {
  return listRoutes().filter((route) => !existsSync(getStateDirectory(route)));
}

function getStateDirectory(route: string): string {
  return path.join(SCREENSHOT_DIRECTORY, 'states', route.slice(1).replaceAll('/', '-') || 'home');
}

function setLanguage(page: Page, language: Locale): Promise<void> {
  return page.evaluate((value) => globalThis.sabatSetLanguage(value), language);
}

async function captureVariants(page: Page, pathPrefix: string): Promise<void> {
  const originalLanguage = await page.evaluate(() => (localStorage.getItem('language') ?? 'ar') as Locale);
  for (const { suffix, language, viewport } of VARIANTS) {
    await page.setViewportSize(viewport);
    await setLanguage(page, language);
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({ path: `${pathPrefix}.${suffix}.png` });
  }
  await setLanguage(page, originalLanguage);
}

/** Opens the same URL as the same user in a second browser context, without the query cache. */
async function captureState(sourcePage: Page, state: string, directory: string): Promise<void> {
  const apiUrl = await sourcePage.evaluate(() => globalThis.sabatApiUrl);
  const storageState = await sourcePage.context().storageState();
  for (const origin of storageState.origins) {
    origin.localStorage = origin.localStorage.filter(({ name }) => !name.startsWith('account:queries'));
  }
  const page = await sourcePage.context().browser()!.newPage({ storageState });
  await page.addInitScript((url) => (globalThis.sabatApiUrl = url), apiUrl);
  await page.route(`${apiUrl}/**`, (route) => {
    const request = route.request();
    // This page must neither change data nor rotate the tokens that it shares with `sourcePage`.
    if (request.method() !== 'GET' && state === 'empty') return undefined;
    const isPassedThrough = request.method() === 'GET' && PASSED_THROUGH_PATHS.test(new URL(request.url()).pathname);
    return isPassedThrough ? route.continue() : STATE_HANDLERS[state]?.(route);
  });
  await page.goto(sourcePage.url());
  await page.locator('#root [role]').filter({ visible: true }).first().waitFor();
  await page.waitForTimeout(STATE_DELAY_MS);
  await captureVariants(page, path.join(directory, state));
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.close();
}
