import { bytesByPath, readOnlyPaths } from './native-fs-double.js';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('./native-fs-double.js'),
);
jest.mock('react-native-quick-base64', () => jest.requireActual('base64-js'));

beforeEach(() => {
  bytesByPath.clear();
  readOnlyPaths.clear();
});
