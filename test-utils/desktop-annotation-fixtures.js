// Annotation literals for buildPdf, with the keys that Revu 20 and Acrobat write.
import { PDFHexString } from '@cantoo/pdf-lib';
import { openMarkupPdf } from './markup-fixtures.js';
import { buildPdf, createForm, createStream } from './pdf-fixtures.js';

export const toText = PDFHexString.fromText;

export const createMeasure = (label, factor, entries) => ({
  X: [{ U: toText(label), C: factor }],
  D: [{ U: toText(label), C: 1 }],
  A: [{ U: toText(`sq ${label}`), C: 1 }],
  ...entries,
});

export const MEASURE = createMeasure("'", 0.05555556);
export const COMMON = {
  Rect: [0, 0, 200, 200],
  C: [1, 0, 0],
  T: toText('Desktop Reviewer'),
  AP: { N: createForm('') },
};
export const POLYGON = {
  ...COMMON,
  Subtype: 'Polygon',
  Vertices: [0, 0, 180, 0, 180, 180, 0, 180],
};
export const AREA = { ...POLYGON, IT: 'PolygonDimension', Measure: MEASURE };
export const LENGTH = {
  ...COMMON,
  Subtype: 'Line',
  IT: 'LineDimension',
  NM: toText('LENGTH'),
  L: [10, 10, 82, 10],
  LL: 10,
  Measure: MEASURE,
};
export const MARKER = {
  ...POLYGON,
  IT: 'PolygonCount',
  Subj: toText('Outlets'),
};
const IMAGE_FORMAT = {
  Subtype: 'Image',
  Width: 2,
  Height: 1,
  BitsPerComponent: 8,
  ColorSpace: 'DeviceGray',
};
const HALF_TRANSPARENT_IMAGE = createStream('\0\0', {
  ...IMAGE_FORMAT,
  SMask: createStream('\xff\0', IMAGE_FORMAT),
});
export const PICTURE = {
  Subtype: 'Stamp',
  Rect: [0, 0, 100, 100],
  AP: {
    N: createForm('/Im Do', {
      BBox: [0, 0, 1, 1],
      Resources: { XObject: { Im: HALF_TRANSPARENT_IMAGE } },
    }),
  },
};
export const CALLOUT = {
  ...COMMON,
  Subtype: 'FreeText',
  IT: 'FreeTextCallout',
  CL: [0, 0, 100, 150],
  RD: [100, 100, 0, 0],
  Contents: toText('One\rTwo'),
};
export const EXAMPLES = [
  ['a length in feet', LENGTH, 'dimension', `4'-0"`],
  [
    'a length in metres',
    { ...LENGTH, Measure: createMeasure('m ', 0.0127) },
    'dimension',
    `3'-0"`,
  ],
  ['an area', AREA, 'area', '100.00 sq ft'],
  [
    'a polyline length',
    { ...AREA, Subtype: 'PolyLine', IT: 'PolyLineDimension' },
    'polyline',
    `30'-0"`,
  ],
  ['a count', MARKER, 'count', 'Outlets: 1'],
  [
    'a cloud',
    {
      ...POLYGON,
      IT: 'PolygonCloud',
      BE: { S: 'C' },
      Contents: toText('Revise'),
    },
    'cloud',
    'Revise',
  ],
  ['a callout', CALLOUT, 'callout', 'One\nTwo'],
  [
    'a highlight',
    { ...COMMON, Subtype: 'Ink', BM: 'Multiply', InkList: [[0, 0, 9, 9]] },
    'highlighter',
    '',
  ],
  ['a rectangle', { ...COMMON, Subtype: 'Square' }, 'region', ''],
  ['a picture', PICTURE, 'desktop', ''],
];

export const openAnnotations = async (annotations, page, options) =>
  openMarkupPdf(await buildPdf([{ annotations, ...page }], options));
