import type { Page, Route } from '@playwright/test';

export const SCREEN_STATES = ['loading', 'error', 'empty', 'offline'] as const;

type ScreenState = (typeof SCREEN_STATES)[number];

/** The profile and images, without which no screen renders. */
const ALWAYS_REAL_PATHS = /^\/me$|\/(images?|receipt)\b/;
/** The delivery addresses, and the lines of a cart, quote or order, which are never empty on their screens. */
const NEVER_EMPTY_PATHS = /^\/(addresses|products|checkout\/quote)$|\/orders\/[\da-f-]{36}$/;
const EMPTY_FIELDS = {
  items: [],
  next_cursor: null,
  total_count: 0,
  offers: [],
  products: [],
  services: [],
  vendors: [],
};

async function respondWithEmptyLists(route: Route): Promise<void> {
  const response = await route.fetch({ maxRetries: 1 });
  const body = await response.json();
  await route.fulfill({ response, json: Array.isArray(body) ? [] : body && { ...body, ...EMPTY_FIELDS } });
}

type Scenario = { state: ScreenState; screenPath: string; loadingEnd: PromiseWithResolvers<void> };

/** A request that this function does not resolve stays pending. */
async function respondInState(route: Route, { state, screenPath, loadingEnd }: Scenario): Promise<void> {
  const { pathname } = new URL(route.request().url());
  const isRead = route.request().method() === 'GET' || pathname.endsWith('/quote');
  if (state === 'offline') return route.abort();
  // This page must neither change data nor rotate the tokens that it shares with the test's page.
  if (!isRead) return;
  if (ALWAYS_REAL_PATHS.test(pathname)) return route.continue();
  if (state === 'loading') await loadingEnd.promise;
  // The app retries a 5xx status with a backoff, but shows a 4xx at once.
  if (state !== 'empty') return route.fulfill({ status: 400, json: { code: 'internal_error', details: {} } });
  const isInput = NEVER_EMPTY_PATHS.test(pathname) && pathname !== screenPath;
  return isInput ? route.continue() : respondWithEmptyLists(route);
}

/** Discards every response but the profile, and waits until each query has succeeded, failed or paused. */
async function reloadQueries(page: Page): Promise<void> {
  await page.evaluate(() => {
    // Makes the app probe the server, so that a screen without queries notices when it is unreachable.
    window.dispatchEvent(new Event('online'));
    void globalThis.sabatQueryClient.resetQueries({
      predicate: ({ queryKey }) => (queryKey[0] as { _id?: string })._id !== 'getProfile',
    });
  });
  await page.waitForFunction(() => globalThis.sabatQueryClient.isFetching() === 0);
}

/** Opens `sourcePage`'s URL as the same user in a second browser context, and calls `onState` in each state. */
export async function visitScreenStates(
  sourcePage: Page,
  onState: (page: Page, state: ScreenState) => Promise<void>,
): Promise<void> {
  const apiUrl = await sourcePage.evaluate(() => globalThis.sabatApiUrl);
  const screenPath = new URL(sourcePage.url()).pathname;
  const storageState = await sourcePage.context().storageState();
  for (const origin of storageState.origins) {
    origin.localStorage = origin.localStorage.filter(({ name }) => !name.startsWith('account:queries'));
  }

  const scenario: Scenario = { state: 'loading', screenPath, loadingEnd: Promise.withResolvers() };
  const page = await sourcePage.context().browser()!.newPage({ storageState });
  await page.addInitScript((url) => (globalThis.sabatApiUrl = url), apiUrl);
  await page.route(`${apiUrl}/**`, (route) => respondInState(route, scenario));
  await page.goto(sourcePage.url());
  await page.locator('#root [role]').filter({ visible: true }).first().waitFor();
  await onState(page, 'loading');
  scenario.loadingEnd.resolve();

  for (const state of SCREEN_STATES.slice(1)) {
    scenario.state = state;
    await reloadQueries(page);
    await onState(page, state);
  }
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.close();
}
