import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../src/App';
import { createBrowserServices } from './browser/createBrowserServices';
import { PhoneFrame } from './browser/PhoneFrame';
import { applyScenarios, parseScenarios } from './scenarios';
import { createDeviceServices } from '../src/services/createDeviceServices';

const isBrowser = Platform.OS === 'web';
const scenarios = parseScenarios(
  isBrowser
    ? new URLSearchParams(location.search).get('scenario')
    : process.env.EXPO_PUBLIC_SCENARIO,
);
const services = applyScenarios(
  isBrowser ? createBrowserServices() : createDeviceServices(''),
  scenarios,
);

registerRootComponent(function DevRoot() {
  return createElement(
    isBrowser ? PhoneFrame : SafeAreaProvider,
    null,
    createElement(App, { services }),
  );
});
