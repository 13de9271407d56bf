import { configure, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';

import { ServicesContext } from '@/lib/services';
import { type Mode, setMode } from '@/lib/session/mode';

import { startTestApp, type TestAppOptions } from './startTestApp';

configure({ asyncUtilTimeout: 15_000 });

/** Renders the whole route tree at `location`, with real timers, which `renderRouter` would replace. */
export async function renderApp(location: string, { mode, ...options }: TestAppOptions & { mode?: Mode } = {}) {
  process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
  const app = await startTestApp(options);
  if (mode) setMode(mode);
  await render(
    <ServicesContext value={app.services}>
      <ExpoRoot context={getMockContext('./app')} location={location} />
    </ServicesContext>,
  );
  return app;
}
