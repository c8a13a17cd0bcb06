// The entry of debug builds: the native adapters, the local emulators and the two fakes.
import { AppRegistry } from 'react-native';
import { App } from '../../src/App.js';
import { createKeychainPersistence } from '../../src/backend/keychain-persistence.js';
import { registerBackgroundTimers } from '../../src/platform/background-timers.js';
import { createPlatformServices } from '../../src/platform/platform-services.js';
import { DEFAULT_ADDRESSES } from '../backend/addresses.js';
import { createDevBackendServices } from '../backend/client/dev-backend-services.js';
import { PREVIEW_PORT } from '../preview/address.js';
import { addSampleSetDelivery } from '../sample-set-delivery.js';

const platformServices = createPlatformServices();
const persistence = createKeychainPersistence(platformServices.secureStore);
const services = {
  ...platformServices,
  ...createDevBackendServices({
    ...platformServices,
    addresses: DEFAULT_ADDRESSES,
    persistence,
  }),
  linkService: addSampleSetDelivery(
    platformServices,
    `http://${DEFAULT_ADDRESSES.host}:${PREVIEW_PORT}`,
  ),
};

function Root() {
  return <App services={services} />;
}

registerBackgroundTimers();
AppRegistry.registerComponent('Storypole', () => Root);
