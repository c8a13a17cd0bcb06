import { fromByteArray, toByteArray } from 'base64-js';
import { disableNetwork } from 'firebase/firestore';
import { AppRegistry } from 'react-native';
import { App } from '../../src/App.js';
import { createKeychainPersistence } from '../../src/backend/keychain-persistence.js';
import { createDevBackendServices } from '../backend/client/dev-backend-services.js';
import { addSampleSetDelivery } from '../sample-set-delivery.js';
import { browserCrypto } from './crypto.js';
import { browserFileSystem } from './file-system.js';
import { PdfPageView, renderPageImage } from './pdf-rendering.js';
import { browserFilePicker, browserImagePicker } from './pickers.js';
import { createBrowserStore } from './storage.js';
import {
  browserDeviceInfo,
  browserLinkService,
  browserNetworkMonitor,
  browserShareService,
} from './system-services.js';

const browserServices = {
  fileSystem: browserFileSystem,
  keyValueStore: createBrowserStore('store'),
  secureStore: createBrowserStore('keychain'),
  crypto: browserCrypto,
  base64: { encodeBytes: fromByteArray, decodeText: toByteArray },
  filePicker: browserFilePicker,
  imagePicker: browserImagePicker,
  shareService: browserShareService,
  linkService: browserLinkService,
  networkMonitor: browserNetworkMonitor,
  deviceInfo: browserDeviceInfo,
  PdfPageView,
  renderPageImage,
};

async function startApp() {
  const addresses = await (await fetch('/backend-addresses.json')).json();
  const services = {
    ...browserServices,
    ...createDevBackendServices({
      ...browserServices,
      addresses,
      persistence: createKeychainPersistence(browserServices.secureStore),
    }),
  };
  if (!new URLSearchParams(location.search).has('empty')) {
    services.linkService = addSampleSetDelivery(services, location.origin);
  }
  // Tests and the browser console control the stand-ins through this, as in `devServices.mediaStore.setUnreachable(true)`.
  globalThis.devServices = services;
  globalThis.disconnectFirestore = () =>
    disableNetwork(services.firebase.firestore);

  AppRegistry.registerComponent('Storypole', () => App);
  AppRegistry.runApplication('Storypole', {
    initialProps: { services },
    rootTag: document.getElementById('root'),
  });
}

startApp();
