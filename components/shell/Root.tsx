import '@/global.css';

import { ExpoRoot } from 'expo-router';

import { type Services, ServicesContext } from '@/lib/services';

const routeContext = require.context('../../app', true, /\.tsx$/);

export function Root({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
