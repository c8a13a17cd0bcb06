import { URL as ReactNativeUrl } from 'react-native/Libraries/Blob/URL';

jest.mock('react-native-device-info', () => ({}));
jest.mock('../../src/platform/crypto.js', () => ({}));
jest.mock('../../src/platform/file-picker.js', () => ({}));
jest.mock('../../src/platform/image-picker.js', () => ({}));
jest.mock('../../src/platform/key-value-store.js', () => ({}));
jest.mock('../../src/platform/network-monitor.js', () => ({}));
jest.mock('../../src/platform/PdfPageView', () => ({}));
jest.mock('../../src/platform/render-page-image.js', () => ({}));
jest.mock('../../src/platform/secure-store.js', () => ({}));
jest.mock('../../src/platform/share-service.js', () => ({}));

// Firebase distinguishes a functions region from a custom domain by this exception.
test('replaces the global URL with one that rejects a region name', () => {
  globalThis.URL = ReactNativeUrl;

  jest.requireActual('../../src/platform/platform-services.js');

  expect(() => new URL('us-central1')).toThrow('Invalid URL');
});
