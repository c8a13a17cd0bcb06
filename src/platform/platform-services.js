// React Native's URL accepts any string. Firebase then takes its functions region for a custom
// domain and sends every callable to a URL without a host.
import 'react-native-url-polyfill/auto';
import { getDeviceName } from 'react-native-device-info';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import { crypto } from './crypto.js';
import { filePicker } from './file-picker.js';
import { fileSystem } from './file-system.js';
import { imagePicker } from './image-picker.js';
import { keyValueStore } from './key-value-store.js';
import { createLinkService } from './link-service.js';
import { createNetworkMonitor } from './network-monitor.js';
// Without an extension, so that Metro picks the .ios.js or the .android.js file.
import { PdfPageView } from './PdfPageView';
import { renderPageImage } from './render-page-image.js';
import { createSecureStore } from './secure-store.js';
import { shareService } from './share-service.js';

/** The services that native modules provide. */
export function createPlatformServices() {
  return {
    fileSystem,
    keyValueStore,
    secureStore: createSecureStore(keyValueStore),
    crypto,
    base64: {
      encodeBytes: bytes => fromByteArray(bytes),
      decodeText: text => toByteArray(text),
    },
    filePicker,
    imagePicker,
    shareService,
    linkService: createLinkService(),
    networkMonitor: createNetworkMonitor(),
    deviceInfo: { getDeviceName },
    PdfPageView,
    renderPageImage,
  };
}
