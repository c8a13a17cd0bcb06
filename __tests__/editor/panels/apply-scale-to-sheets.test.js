import { createDocumentStore } from '../../../src/documents/store/document-store.js';
import { applyScaleToSheets } from '../../../src/editor/panels/scale/apply-scale-to-sheets.js';
import { readLinework } from '../../../src/linework/read-linework.js';
import { createMarkup } from '../../../src/markups/markup.js';
import { createMemorySource } from '../../../src/pdf/byte-source.js';
import { openPdfSource } from '../../../src/pdf/pdf-file.js';
import { calibrateScale, createScale } from '../../../src/scale/scale.js';
import { createSheetScale } from '../../../src/scale/sheet-scale.js';
import {
  buildPdf,
  buildTextContent,
} from '../../../test-utils/pdf-fixtures.js';

async function createSession(pageContents) {
  const pdfFile = await openPdfSource(
    createMemorySource(await buildPdf(pageContents)),
  );
  return {
    document: createDocumentStore({
      user: { id: 'field-lead' },
      createId: () => 'dimension',
    }),
    loadPage: pageIndex => pdfFile.getPage(pageIndex),
    loadLinework: async pageIndex =>
      readLinework({ pdfFile, page: await pdfFile.getPage(pageIndex) }),
  };
}

function applyQuarterInchScale(session, options) {
  return applyScaleToSheets({
    session,
    scale: createScale({
      source: 'note',
      ratio: 48,
      noteRatio: 48,
      unit: 'in',
    }),
    units: { unit: 'ft-in', precision: 16 },
    onProgress: () => {},
    ...options,
  });
}

function getRatiosByPage({ document }) {
  const entries = Object.entries(document.store.getState().sheetScales);
  return Object.fromEntries(
    entries.map(([pageIndex, sheetScale]) => [
      pageIndex,
      sheetScale?.scale?.ratio,
    ]),
  );
}

test('gives the scale to the chosen sheets only', async () => {
  const session = await createSession(['', '', '']);

  await applyQuarterInchScale(session, { pageIndices: [0, 2] });

  expect(getRatiosByPage(session)).toEqual({ 0: 48, 2: 48 });
});

test('gives a sheet with a different note its own scale', async () => {
  const session = await createSession([
    buildTextContent(`SCALE: 1" = 1'-0"`, [100, 100]),
  ]);

  const { outcomeCounts } = await applyQuarterInchScale(session, {
    pageIndices: [0],
  });

  expect(getRatiosByPage(session)).toEqual({ 0: 12 });
  expect(outcomeCounts).toEqual({ applied: 0, 'own-scale': 1, skipped: 0 });
});

test('leaves a sheet that the user calibrated differently', async () => {
  const session = await createSession(['']);
  const scale = calibrateScale({
    start: [0, 0],
    end: [72, 0],
    knownLengthMm: 254,
    unit: 'in',
  });
  session.document.setSheetScales({ 0: createSheetScale(scale) });

  await applyQuarterInchScale(session, { pageIndices: [0] });

  expect(getRatiosByPage(session)[0]).toBeCloseTo(10);
});

test('counts the measurements whose value changed', async () => {
  const session = await createSession(['']);
  const scale = createScale({ source: 'note', ratio: 24, unit: 'in' });
  const page = await session.loadPage(0);
  session.document.setSheetScales({ 0: createSheetScale(scale) });
  session.document.addMarkup(
    createMarkup('dimension', {
      page,
      scale,
      geometry: {
        points: [
          [0, 0],
          [72, 0],
        ],
      },
    }),
  );

  const result = await applyQuarterInchScale(session, { pageIndices: [0] });

  expect(result.changedMeasurementCount).toBe(1);
});

test('is one undo step', async () => {
  const session = await createSession(['', '']);
  await applyQuarterInchScale(session, { pageIndices: [0, 1] });

  session.document.undo();

  expect(getRatiosByPage(session)).toEqual({});
});

test('changes no sheet if it is cancelled after the first', async () => {
  const session = await createSession(['', '']);
  const controller = new AbortController();

  const result = applyQuarterInchScale(session, {
    pageIndices: [0, 1],
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(result).rejects.toMatchObject({ code: 'ABORTED' });
  expect(getRatiosByPage(session)).toEqual({});
});
