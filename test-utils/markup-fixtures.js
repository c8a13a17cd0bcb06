// Markups as the document store holds them, and a PDF in memory to save them to.
import { execFileSync } from 'node:child_process';
import { nodeCrypto } from '../dev/node/services.js';
import { transformPoint } from '../src/geometry/matrix.js';
import { getPageTransform } from '../src/geometry/page-transform.js';
import { createMarkupFile } from '../src/markups/annotations/markup-file.js';
import { createPhoto } from '../src/markups/kinds/photo.js';
import { createStamp } from '../src/markups/kinds/stamp.js';
import { buildDisplayList, createMarkup } from '../src/markups/markup.js';
import { preparePhoto } from '../src/markups/photos/prepare-photo.js';
import { concatenateBytes } from '../src/pdf/bytes.js';
import { createUpdateWriter } from '../src/pdf/update-writer.js';
import { FEET_AND_INCHES, QUARTER_INCH_SCALE } from './constants.js';
import { buildPdf, writeTemporaryFile } from './pdf-fixtures.js';
import { openPdfBytes } from './pdf-syntax.js';
import { renderPage } from './pdf-tools.js';
import { roundNestedNumbers } from './rounding.js';

export const UPRIGHT_PAGE = { pageIndex: 0, rotation: 0 };
export const UPRIGHT_CONTEXT = { page: UPRIGHT_PAGE, units: FEET_AND_INCHES };

const CREATION_TIME = Date.UTC(2026, 2, 14, 12, 0, 0, 250);
const MAX_EQUAL_LEVEL_DIFFERENCE = 24;

/** Parses 'x,y x,y ...'. */
export const parsePoints = text =>
  text.split(' ').map(pair => pair.split(',').map(Number));

/** Returns a copy of `value` without floating-point noise. */
export const roundNumbers = value => roundNestedNumbers(value, 8);

export const completeDraft = (draft, id = draft.kind) => ({
  id,
  authorId: 'field-lead',
  authorName: 'Field Lead',
  authorInitials: 'FL',
  createdAt: CREATION_TIME,
  updatedAt: CREATION_TIME + 1,
  ...draft,
});

export const createTestMarkup = (kind, points, { geometry, ...fields } = {}) =>
  completeDraft(
    createMarkup(kind, {
      page: UPRIGHT_PAGE,
      ...fields,
      geometry: { points, ...geometry },
    }),
  );

/** By default D1, measuring 10'-6". */
export const createTestDimension = ({
  points = [
    [100, 100],
    [289, 100],
  ],
  ...fields
} = {}) =>
  createTestMarkup('dimension', points, {
    dNumber: 1,
    scale: QUARTER_INCH_SCALE,
    ...fields,
  });

export const createReading = (source, inches, label = source) => ({
  id: label,
  label,
  source,
  lengthMm: inches * 25.4,
  createdAt: CREATION_TIME,
});

export const prepareTestPhoto = bytes =>
  preparePhoto(bytes, { crypto: nodeCrypto });

export const listTextItems = (markup, context = UPRIGHT_CONTEXT) =>
  buildDisplayList(markup, context).filter(({ type }) => type === 'text');

export const listTexts = (markup, context) =>
  listTextItems(markup, context).map(({ text }) => text);

/** Returns one markup of each kind, laid out within 600 by 600 points of `page` as it is displayed. */
export function createEveryKind(page, image) {
  const toUserSpace = point =>
    transformPoint(getPageTransform(page).displayToUser, point);
  const createDisplayedMarkup = (kind, coordinates, fields) => {
    const points = parsePoints(coordinates).map(toUserSpace);
    return createTestMarkup(kind, points, { page, ...fields });
  };
  const stampFields = {
    height: 48,
    stampId: 'field-verified',
    authorName: 'Field Lead',
    time: CREATION_TIME,
  };
  return [
    createDisplayedMarkup('dimension', '40,110 292,90', {
      geometry: { orientation: 'horizontal', offset: 60 },
      scale: QUARTER_INCH_SCALE,
      dNumber: 9,
      legs: [
        { trim: 0.25, tags: [] },
        { trim: 0, tags: ['VIF'] },
      ],
      readings: [
        createReading('captured', 168),
        createReading('typed', 167.625),
      ],
    }),
    createDisplayedMarkup('pen', '340,60 360,30 390,90 420,30 450,70'),
    createDisplayedMarkup('highlighter', '470,50 520,54 570,50'),
    createDisplayedMarkup('region', '40,150 140,220'),
    createDisplayedMarkup('polyline', '170,220 200,150 240,210 290,160', {
      style: { capStyle: 'arrow' },
    }),
    createDisplayedMarkup('polygon', '320,220 340,150 400,160 410,215'),
    createDisplayedMarkup('cloud', '450,150 560,220'),
    createDisplayedMarkup('callout', '40,330 110,280', {
      text: 'Scribe to wall\n34 ½″ ± 1/16',
    }),
    createDisplayedMarkup('text', '270,260', {
      text: 'a) b − Łódź, Nguyễn, Київ',
    }),
    createDisplayedMarkup('count', '520,310 550,330 500,345', {
      name: 'Pulls',
    }),
    createDisplayedMarkup(
      'area',
      '40,380 184,380 184,452 112,452 112,524 40,524',
      {
        scale: QUARTER_INCH_SCALE,
      },
    ),
    completeDraft(
      createStamp({ page, center: toUserSpace([320, 420]), ...stampFields }),
    ),
    completeDraft(
      createPhoto({
        page,
        center: toUserSpace([500, 460]),
        maxSize: 120,
        image,
      }),
    ),
  ];
}

/**
 * Opens `baseBytes` plus an optional update and reads every page. `save(changes)` writes the content
 * with `changes` ({ markups, sheetScales, nextDNumber, units, userId }) and opens the result.
 */
export async function openMarkupPdf(baseBytes, updateBytes = new Uint8Array()) {
  const bytes = concatenateBytes([baseBytes, updateBytes]);
  const pdfFile = await openPdfBytes(bytes);
  const { allocateRef, buildUpdate } = createUpdateWriter({
    basePdfFile: await openPdfBytes(baseBytes),
    pdfFile,
  });
  const markupFile = createMarkupFile({ pdfFile, allocateRef });
  const pages = [];
  for (let pageIndex = 0; pageIndex < pdfFile.pageCount; pageIndex++) {
    const page = await pdfFile.getPage(pageIndex);
    pages.push({ ...page, ...(await markupFile.readPage(page)) });
  }
  const content = {
    markups: pages.flatMap(({ markups }) => markups),
    sheetScales: Object.fromEntries(
      pages.map(({ pageIndex, sheetScale }) => [pageIndex, sheetScale]),
    ),
    nextDNumber: await markupFile.readNextDNumber(),
  };

  function writeObjects(changes) {
    const state = { ...content, units: FEET_AND_INCHES, ...changes };
    return markupFile.writeObjects({
      ...state,
      markups: Object.fromEntries(
        state.markups.map(markup => [markup.id, markup]),
      ),
    });
  }

  const save = async changes =>
    openMarkupPdf(baseBytes, await buildUpdate(await writeObjects(changes)));

  return {
    ...content,
    pages,
    bytes,
    updateBytes,
    markupFile,
    writeObjects,
    buildUpdate,
    save,
  };
}

/** Saves `markups` into a new PDF of `pages` (see buildPdf) and opens the result. */
export async function saveMarkups(markups, pages) {
  const pdf = await openMarkupPdf(await buildPdf(pages));
  return pdf.save({ markups });
}

/** Returns the first page's annotations as qpdf reads them: plain objects without slashes, each with its `ref`. */
export function listAnnotations({ bytes }) {
  const json = execFileSync(
    'qpdf',
    [
      '--json=2',
      '--json-key=qpdf',
      '--json-key=pages',
      writeTemporaryFile(bytes),
    ],
    { encoding: 'utf8' },
  );
  const { pages, qpdf } = JSON.parse(json.replace(/(?<!\\)"(\/|u:)/g, '"'));
  const getObject = ref => qpdf[1][`obj:${ref}`].value;
  return (getObject(pages[0].object).Annots ?? []).map(ref => ({
    ref,
    ...getObject(ref),
  }));
}

export const renderPdf = ({ bytes }) => renderPage(writeTemporaryFile(bytes));

/** Returns [red, green, blue] of an RGBA image, whose y axis points down. */
export const getPixel = ({ width, data }, [x, y]) => [
  ...data.subarray((y * width + x) * 4, (y * width + x) * 4 + 3),
];

export function countDifferentPixels(firstImage, secondImage) {
  const pixelIndices = new Set();
  firstImage.data.forEach((level, offset) => {
    if (Math.abs(level - secondImage.data[offset]) > MAX_EQUAL_LEVEL_DIFFERENCE)
      pixelIndices.add(offset >> 2);
  });
  return pixelIndices.size;
}
