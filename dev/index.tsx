import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { LogBox } from 'react-native';

import { Root } from '@/components/shell/Root';
import { queryClient } from '@/lib/api/queryClient';
import { setLanguage } from '@/lib/i18n';
import { startApp } from '@/lib/startup';

import { createDevServices } from './devServices';

declare global {
  /** Lets the screenshot run switch the language on any screen. */
  var sabatSetLanguage: typeof setLanguage;
  /** Lets the screenshot run load a screen again in another state. */
  var sabatQueryClient: typeof queryClient;
}
globalThis.sabatSetLanguage = setLanguage;
globalThis.sabatQueryClient = queryClient;

// The bottom sheet and the keyboard controller pass dependency arrays to Reanimated's hooks, which is harmless.
LogBox.ignoreLogs(['[Reanimated] Dependencies should only be used on the web']);

const services = createDevServices();
void startApp(services);
registerRootComponent(() => <Root services={services} />);
