import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { Root } from '@/components/shell/Root';
import { setLanguage } from '@/lib/i18n';
import { startApp } from '@/lib/startup';

import { createDevServices } from './devServices';

declare global {
  /** Lets the screenshot run switch the language on any screen. */
  var sabatSetLanguage: typeof setLanguage;
}
globalThis.sabatSetLanguage = setLanguage;

const services = createDevServices();
void startApp(services);
registerRootComponent(() => <Root services={services} />);
