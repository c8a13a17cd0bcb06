// Runs the app's own modules on one page of a PDF and prints what they find as JSON.
// Usage: npm run -s inspect -- FILE [--page 1] [--probes '[[x, y], ...]'] [--save OUTPUT_FILE]
import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import {
  createIncomingFile,
  createNodeServices,
} from '../dev/node/services.js';
import { createLibrary } from '../src/documents/library.js';
import { selectPageMarkups } from '../src/documents/store/document-store.js';
import { getDisplayAxes } from '../src/geometry/page-transform.js';
import { offsetPoint } from '../src/geometry/point.js';
import { getRectCenter } from '../src/geometry/rect.js';
import { findSnap } from '../src/linework/find-snap.js';
import { createMarkup, getMeasuredLengthMm } from '../src/markups/markup.js';
import { isPdfContentError } from '../src/pdf/pdf-errors.js';
import { analyzeSheet } from '../src/scale/analyze-sheet.js';
import { createScale } from '../src/scale/scale.js';
import { listScales, resolveScale } from '../src/scale/sheet-scale.js';

const USAGE =
  "usage: inspect FILE [--page 1] [--probes '[[x, y], ...]'] [--save OUTPUT_FILE]";
const SNAP_TOLERANCE_PT = 12;
const DIMENSION_SPAN_PT = 144;
const DIMENSION_OFFSET_PT = 24;
const UNITS = { unit: 'ft-in', precision: 16 };
const USER = { id: 'inspect', displayName: 'Inspect Script', initials: 'IS' };
const EMPTY_ANALYSIS = { notes: [], printedDimensions: [], proposal: null };

const isPoint = value =>
  Array.isArray(value) && value.length === 2 && value.every(Number.isFinite);

function parseOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      page: { type: 'string', default: '1' },
      probes: { type: 'string', default: '[]' },
      save: { type: 'string' },
    },
  });
  const probes = JSON.parse(values.probes);
  if (positionals.length !== 1 || !probes?.every?.(isPoint)) {
    throw new Error(USAGE);
  }
  const [inputPath] = positionals;
  if (values.save && resolve(values.save) === resolve(inputPath)) {
    throw new Error('--save must differ from FILE');
  }
  const pageIndex = Number(values.page) - 1;
  return { inputPath, pageIndex, probes, outputPath: values.save };
}

/** The app opens a sheet whose linework cannot be read, so this is no refusal. */
function reportLineworkError(error) {
  if (!isPdfContentError(error)) {
    throw error;
  }
  console.error(`linework is unreadable: ${error.message}`);
  return null;
}

/** Adds a dimension from the page's centre to the right. A sheet without a scale is measured at 1:1. */
function addDimension(document, page, sheetScale) {
  const start = getRectCenter(page.cropBox);
  const { right } = getDisplayAxes(page.rotation);
  const points = [start, offsetPoint(start, right, DIMENSION_SPAN_PT)];
  const scale =
    resolveScale(sheetScale, [start]).scale ??
    listScales(sheetScale)[0] ??
    createScale({
      source: 'note',
      ratio: 1,
      unit: 'in',
      userUnit: page.userUnit,
    });
  if (sheetScale) {
    document.setSheetScales({ [page.pageIndex]: sheetScale });
  }
  const geometry = {
    points,
    orientation: 'aligned',
    offset: DIMENSION_OFFSET_PT,
  };
  document.addMarkup(createMarkup('dimension', { page, geometry, scale }));
}

function assertPageIndex(pageIndex, sheetCount) {
  if (!(
    Number.isInteger(pageIndex) &&
    pageIndex >= 0 &&
    pageIndex < sheetCount
  )) {
    throw new Error(`--page must be an integer from 1 to ${sheetCount}`);
  }
}

function describeFindings({ linework, analysis, markups, probes }) {
  const sheetScale = analysis.proposal?.sheetScale;
  return {
    noteRatios: analysis.notes.map(note => note.ratio),
    sheetRatios: listScales(sheetScale).map(scale => scale.ratio),
    printedDimensions: analysis.printedDimensions.map(
      ({ text, printedLengthMm, start, end }) => ({
        text,
        printedLengthMm,
        start,
        end,
      }),
    ),
    markups: markups.map(markup => ({
      kind: markup.kind,
      lengthMm: getMeasuredLengthMm(markup),
    })),
    probes: probes.map(point => ({
      ratio: resolveScale(sheetScale, [point]).scale?.ratio ?? null,
      snap: findSnap({ linework, point, tolerance: SNAP_TOLERANCE_PT }),
    })),
  };
}

async function inspectPage(services, options) {
  const { inputPath, pageIndex, probes, outputPath } = options;
  const { fileSystem } = services;
  const library = createLibrary({
    services,
    user: USER,
    getUnits: () => UNITS,
  });
  const { id, sheetCount } = await library.importDocument({
    file: createIncomingFile(fileSystem, inputPath),
  });
  assertPageIndex(pageIndex, sheetCount);

  const startTimeMs = performance.now();
  const session = await library.openDocument(id);
  try {
    const linework = await session
      .loadLinework(pageIndex)
      .catch(reportLineworkError);
    const openDurationMs = Math.round(performance.now() - startTimeMs);

    const page = await session.loadPage(pageIndex);
    const { desktopViewports } = page;
    const analysis = linework
      ? await analyzeSheet({ linework, page, units: UNITS, desktopViewports })
      : EMPTY_ANALYSIS;
    const sheetScale = analysis.proposal?.sheetScale;
    const markups = selectPageMarkups(
      session.document.store.getState(),
      pageIndex,
    );
    if (outputPath) {
      addDimension(session.document, page, sheetScale);
      await session.saveNow();
      const { workingPath } = library.getRecord(id);
      await copyFile(
        join(fileSystem.documentDirectory, workingPath),
        outputPath,
      );
    }
    return {
      pageCount: sheetCount,
      segmentCount: linework?.segmentCount ?? 0,
      openDurationMs,
      ...describeFindings({ linework, analysis, markups, probes }),
    };
  } finally {
    await session.closeSession();
  }
}

const rootDirectory = await mkdtemp(join(tmpdir(), 'storypole-inspect-'));
try {
  const services = createNodeServices(rootDirectory);
  console.log(JSON.stringify(await inspectPage(services, parseOptions())));
} catch (error) {
  console.error([error.code, error.message].filter(Boolean).join(': '));
  process.exitCode = 1;
} finally {
  await rm(rootDirectory, { recursive: true, force: true });
}
