import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';
import { App } from './app/App';
import { createRuntime } from './lib/actions/runtime';
import { startRuntime } from './lib/actions/start-runtime';
import { createStoreBilling } from './lib/platform/billing';
import { createDeviceServices } from './lib/platform/services';
import { getStoreModule } from './lib/platform/store-module';

void preventAutoHideAsync();

const services = createDeviceServices();
const runtime = createRuntime({
  ...services,
  billing: createStoreBilling(getStoreModule(), services.clock),
});
startRuntime(runtime);
registerRootComponent(() => createElement(App, { runtime }));
