import { AppRegistry } from 'react-native';
import { App } from './src/App.js';
import { createBackendServices } from './src/backend/backend-services.js';
import { createFirebaseClient } from './src/backend/firebase-client.js';
import { createKeychainPersistence } from './src/backend/keychain-persistence.js';
import { registerBackgroundTimers } from './src/platform/background-timers.js';
import { createPlatformServices } from './src/platform/platform-services.js';

const platformServices = createPlatformServices();
const firebase = createFirebaseClient({
  persistence: createKeychainPersistence(platformServices.secureStore),
});
const services = {
  ...platformServices,
  ...createBackendServices({ ...platformServices, firebase }),
};

function Root() {
  return <App services={services} />;
}

registerBackgroundTimers();
AppRegistry.registerComponent('Storypole', () => Root);
