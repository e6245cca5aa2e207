import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import appConfig from './app.json';
import { App } from './src/App';
import { createDeviceServices } from './src/services/createDeviceServices';

void preventAutoHideAsync();

const services = createDeviceServices(appConfig.expo.extra.suggestionEndpointUrl);

registerRootComponent(function Root() {
  return createElement(
    SafeAreaProvider,
    { initialMetrics: initialWindowMetrics },
    createElement(App, { services }),
  );
});
