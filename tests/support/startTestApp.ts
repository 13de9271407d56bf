import { createStandInServices } from '@/dev/standIns';
import type { Locale } from '@/lib/api/generated';
import { setLanguage } from '@/lib/i18n';
import type { Services } from '@/lib/services';
import { startApp } from '@/lib/startup';

import { createAddress, createProfile, TOKENS } from './factories';
import { mockApi, type Routes } from './mockApi';

export type TestAppOptions = { routes?: Routes; services?: Partial<Services>; language?: Locale; isSignedIn?: boolean };

/** Starts the app's session and API client, without rendering. */
export async function startTestApp({ language = 'en', isSignedIn = true, ...options }: TestAppOptions = {}) {
  const services = { ...createStandInServices('http://api.test'), ...options.services };
  const requests = mockApi({
    'GET /me': createProfile({ locale: language }),
    'GET /addresses': [createAddress()],
    ...options.routes,
  });
  if (isSignedIn) await services.tokenStorage.write(JSON.stringify(TOKENS));
  await setLanguage(language);
  await startApp(services);
  return { services, requests };
}
