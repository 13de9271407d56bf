import { type Page, test as base } from '@playwright/test';

import type { Locale } from '@/lib/api/generated';
import type { Mode } from '@/lib/session/mode';

import { startTestServer, type TestServer, type TestUser } from './testServer';

type AppOptions = { user?: TestUser; mode?: Mode; /** null leaves the app's default. */ language?: Locale | null };

type Fixtures = {
  hasSimulator: boolean;
  server: TestServer;
  /** Opens the app in a new browser context, like a separate phone. */
  openApp(path: string, options?: AppOptions): Promise<Page>;
};

export const test = base.extend<Fixtures>({
  hasSimulator: [false, { option: true }],

  async server({ hasSimulator }, use, testInfo) {
    const server = await startTestServer(hasSimulator);
    await use(server);
    await server.stop();
    if (testInfo.status !== 'passed') await testInfo.attach('server log', { body: server.getLog().slice(-4000) });
  },

  async openApp({ browser, server }, use) {
    const pages: Page[] = [];
    const pageErrors: Error[] = [];

    await use(async (path, { user, mode, language = 'en' } = {}) => {
      const origin = process.env.E2E_APP_URL ?? '';
      const storage = {
        language,
        'dev:tokens': user && JSON.stringify(await server.createLogin(user.phone)),
        'account:mode': mode && JSON.stringify({ state: { mode }, version: 0 }),
      };
      const localStorage = Object.entries(storage).flatMap(([name, value]) => (value ? [{ name, value }] : []));
      const page = await browser.newPage({
        baseURL: origin,
        storageState: { cookies: [], origins: [{ origin, localStorage }] },
      });
      pages.push(page);
      page.on('pageerror', (error) => {
        console.error(error);
        pageErrors.push(error);
      });
      await page.addInitScript((apiUrl) => (globalThis.sabatApiUrl = apiUrl), server.url);
      await page.goto(path);
      return page;
    });

    await Promise.all(pages.map((page) => page.close()));
    base.expect(pageErrors).toEqual([]);
  },
});

export { expect } from '@playwright/test';
