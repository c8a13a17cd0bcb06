import { PDFRawStream } from '@cantoo/pdf-lib';
import { decodeLatin1, encodeLatin1 } from '../../src/pdf/bytes.js';
import { patchDict } from '../../src/pdf/pdf-objects.js';
import { createUpdateWriter } from '../../src/pdf/update-writer.js';
import { buildPdf, writeTemporaryFile } from '../../test-utils/pdf-fixtures.js';
import { openPdfBytes } from '../../test-utils/pdf-syntax.js';
import { findPdfFaults } from '../../test-utils/pdf-tools.js';

/** Returns the base plus an update in which page `pageIndex` of `currentBytes` refers to a new stream with `text`. */
async function attachText({
  baseBytes,
  currentBytes = baseBytes,
  pageIndex = 0,
  text,
}) {
  const pdfFile = await openPdfBytes(currentBytes);
  const writer = createUpdateWriter({
    basePdfFile: await openPdfBytes(baseBytes),
    pdfFile,
  });
  const page = await pdfFile.getPage(pageIndex);
  const streamRef = writer.allocateRef();
  const updateBytes = await writer.buildUpdate([
    [streamRef, PDFRawStream.of(pdfFile.context.obj({}), encodeLatin1(text))],
    [page.ref, patchDict(page.dict, { Attached: streamRef })],
  ]);
  return Buffer.concat([baseBytes, updateBytes]);
}

async function readAttachedText(bytes, pageIndex) {
  const pdfFile = await openPdfBytes(bytes);
  const { dict } = await pdfFile.getPage(pageIndex);
  const stream = await pdfFile.resolveEntry(dict, 'Attached');
  return decodeLatin1(await pdfFile.readStreamBytes(stream));
}

describe.each(['table', 'stream'])(
  'on a base with a cross-reference %s',
  form => {
    let baseBytes;
    let currentBytes;
    beforeAll(async () => {
      baseBytes = await buildPdf(['', ''], {
        useObjectStreams: form === 'stream',
      });
      currentBytes = await attachText({ baseBytes, text: 'first text' });
    });

    test('writes an update that qpdf accepts', () => {
      expect(findPdfFaults(writeTemporaryFile(currentBytes))).toBe('');
    });

    test('matches the cross-reference form', async () => {
      expect((await openPdfBytes(currentBytes)).crossReference.form).toBe(form);
    });

    test('carries over the reachable objects of the replaced update', async () => {
      const bytes = await attachText({
        baseBytes,
        currentBytes,
        pageIndex: 1,
        text: 'second text',
      });

      expect(await readAttachedText(bytes, 0)).toBe('first text');
      expect(await readAttachedText(bytes, 1)).toBe('second text');
    });

    test('drops the unreachable objects of the replaced update', async () => {
      const bytes = await attachText({
        baseBytes,
        currentBytes,
        text: 'second text',
      });

      expect(bytes.includes('first text')).toBe(false);
      expect(findPdfFaults(writeTemporaryFile(bytes))).toBe('');
    });
  },
);
