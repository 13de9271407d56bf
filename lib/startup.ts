import { configureApiClient } from '@/lib/api/client';
import { monitorConnectivity } from '@/lib/api/connectivity';
import { restoreLanguage } from '@/lib/i18n';
import type { Services } from '@/lib/services';
import { restoreSession } from '@/lib/session/session';

/** Runs before React does, so that background tasks can call the API while no screen is mounted. */
export async function startApp(services: Services): Promise<void> {
  configureApiClient(services.apiUrl);
  monitorConnectivity();
  await restoreSession(services, restoreLanguage());
}
