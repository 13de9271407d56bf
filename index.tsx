import { registerRootComponent } from 'expo';

import { createProductionServices } from '@/adapters/productionServices';
import { Root } from '@/components/shell/Root';
import { startApp } from '@/lib/startup';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built');

const services = createProductionServices(apiUrl);
void startApp(services);
registerRootComponent(() => <Root services={services} />);
