import { pick } from '@react-native-documents/picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { filePicker } from '../../src/platform/file-picker.js';
import { imagePicker } from '../../src/platform/image-picker.js';
import { bytesByPath } from '../../test-utils/native-fs-double.js';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  types: { pdf: 'com.adobe.pdf' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

function mockPickedImage(path) {
  bytesByPath.set(path, Buffer.from([1, 2]));
  launchImageLibrary.mockResolvedValue({ assets: [{ uri: `file://${path}` }] });
}

test('returns no files when the file picker is cancelled', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await filePicker.pickPdfFiles()).toEqual([]);
});

test('copies a picked file from its percent-encoded URI', async () => {
  bytesByPath.set('/var/app/tmp/Unit #4.pdf', Buffer.from('%PDF'));
  pick.mockResolvedValue([
    {
      uri: 'file:///var/app/tmp/Unit%20%234.pdf',
      name: 'Unit #4.pdf',
      size: 4,
    },
  ]);

  const [file] = await filePicker.pickPdfFiles();
  await file.copyToPath('/destination.pdf');

  expect(bytesByPath.get('/destination.pdf').toString()).toBe('%PDF');
});

test('returns the bytes of a picked image', async () => {
  mockPickedImage('/var/app/tmp/photo.jpg');

  expect([...(await imagePicker.pickImage({ source: 'library' }))]).toEqual([
    1, 2,
  ]);
});

test('removes the temporary copy of a picked image', async () => {
  mockPickedImage('/var/app/tmp/photo.jpg');

  await imagePicker.pickImage({ source: 'library' });

  expect(bytesByPath.size).toBe(0);
});

test("keeps a picked image that is the user's own file", async () => {
  mockPickedImage('/storage/DCIM/photo.jpg');

  await imagePicker.pickImage({ source: 'library' });

  expect(bytesByPath.has('/storage/DCIM/photo.jpg')).toBe(true);
});

test('reports a denied camera permission', async () => {
  launchCamera.mockResolvedValue({ errorCode: 'permission' });

  await expect(
    imagePicker.pickImage({ source: 'camera' }),
  ).rejects.toMatchObject({ code: 'PERMISSION_DENIED' });
});
