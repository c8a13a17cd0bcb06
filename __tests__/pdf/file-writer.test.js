import { readFileSync } from 'node:fs';
import { createNodeFileSystem } from '../../dev/node/file-system.js';
import { writePdfFile } from '../../src/pdf/file-writer.js';
import {
  buildPdf,
  createTemporaryDirectory,
} from '../../test-utils/pdf-fixtures.js';
import {
  assemblePdf,
  ONE_PAGE_OBJECTS,
  openPdfBytes,
} from '../../test-utils/pdf-syntax.js';
import {
  findPdfFaults,
  getInkBounds,
  renderPage,
} from '../../test-utils/pdf-tools.js';

async function compactPdf(bytes, fileSystem = createNodeFileSystem('')) {
  const path = `${createTemporaryDirectory()}/compacted.pdf`;
  await writePdfFile({ pdfFile: await openPdfBytes(bytes), fileSystem, path });
  return path;
}

test('rewrites a file with object streams so that it draws the same', async () => {
  const path = await compactPdf(
    await buildPdf(['', '100 692 50 20 re f'], { useObjectStreams: true }),
  );

  expect(findPdfFaults(path)).toBe('');
  expect(getInkBounds(renderPage(path, 1))).toEqual([100, 80, 150, 100]);
});

test('leaves out unreachable objects', async () => {
  const path = await compactPdf(
    assemblePdf([...ONE_PAGE_OBJECTS, '(deleted note)']),
  );

  expect(readFileSync(path, 'latin1')).not.toContain('deleted note');
});

test('copies a large stream unchanged, a few megabytes at a time', async () => {
  const content = '0 0 m 1 1 l S\n'.repeat(1_000_000);
  const fileSystem = createNodeFileSystem('');
  const appendFile = jest.spyOn(fileSystem, 'appendFile');

  const path = await compactPdf(await buildPdf([content]), fileSystem);

  expect(readFileSync(path).includes(content)).toBe(true);
  expect(appendFile.mock.calls.length).toBeGreaterThanOrEqual(4);
});

test('rejects when a write stops short without an error', async () => {
  const fileSystem = createNodeFileSystem('');
  const writeFile = (path, bytes) =>
    fileSystem.writeFile(path, bytes.subarray(0, 10));

  await expect(
    compactPdf(await buildPdf(), { ...fileSystem, writeFile }),
  ).rejects.toThrow('has 10 bytes');
});
