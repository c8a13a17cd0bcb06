import { fileSystem } from '../../src/platform/file-system.js';
import {
  bytesByPath,
  readOnlyPaths,
} from '../../test-utils/native-fs-double.js';

const PATH = '/var/app/Documents/sheet.pdf';

const readText = async (offset, length) =>
  Buffer.from(await fileSystem.readRange(PATH, offset, length)).toString();

beforeEach(() => {
  bytesByPath.set(PATH, Buffer.from('0123456789'));
});

test('completes a range after short reads', async () => {
  expect(await readText(1, 8)).toBe('12345678');
});

test('clamps a range to the end of the file', async () => {
  expect(await readText(8, 100)).toBe('89');
});

test('reads nothing for a length of 0', async () => {
  expect(await readText(0, 0)).toBe('');
});

test('writes a file that is larger than one chunk', async () => {
  const bytes = Buffer.alloc(5_000_000, 'abcdefg');

  await fileSystem.writeFile(PATH, bytes);

  expect(bytesByPath.get(PATH).equals(bytes)).toBe(true);
});

test('rejects an append that the native module silently skipped', async () => {
  readOnlyPaths.add(PATH);

  await expect(fileSystem.appendFile(PATH, Buffer.from('ab'))).rejects.toThrow(
    'size 10 after append, expectedSize 12',
  );
});

test('removes a missing path without an error', async () => {
  await expect(fileSystem.removePath('/missing')).resolves.toBeUndefined();
});

test('percent-encodes a file URI', async () => {
  expect(await fileSystem.getFileUri('/cache/Unit #4 50%.pdf')).toBe(
    'file:///cache/Unit%20%234%2050%25.pdf',
  );
});
