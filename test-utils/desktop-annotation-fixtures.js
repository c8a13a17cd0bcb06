// Annotation literals for buildPdf, with the keys that Revu 20 and Acrobat write.
import { PDFHexString } from '@cantoo/pdf-lib';
import { openMarkupPdf } from './markup-fixtures.js';
import { buildPdf, createForm, createStream } from './pdf-fixtures.js';

export const toPdfString = PDFHexString.fromText;

export const createMeasure = (label, factor, entries) => ({
  X: [{ U: toPdfString(label), C: factor }],
  D: [{ U: toPdfString(label), C: 1 }],
  A: [{ U: toPdfString(`sq ${label}`), C: 1 }],
  ...entries,
});

export const MEASURE_IN_FEET = createMeasure("'", 0.05555556);
export const COMMON_ENTRIES = {
  Rect: [0, 0, 200, 200],
  C: [1, 0, 0],
  T: toPdfString('Desktop Reviewer'),
  AP: { N: createForm('') },
};
export const POLYGON_ANNOTATION = {
  ...COMMON_ENTRIES,
  Subtype: 'Polygon',
  Vertices: [0, 0, 180, 0, 180, 180, 0, 180],
};
export const AREA_ANNOTATION = {
  ...POLYGON_ANNOTATION,
  IT: 'PolygonDimension',
  Measure: MEASURE_IN_FEET,
};
export const LENGTH_ANNOTATION = {
  ...COMMON_ENTRIES,
  Subtype: 'Line',
  IT: 'LineDimension',
  NM: toPdfString('LENGTH'),
  L: [10, 10, 82, 10],
  LL: 10,
  Measure: MEASURE_IN_FEET,
};
export const MARKER_ANNOTATION = {
  ...POLYGON_ANNOTATION,
  IT: 'PolygonCount',
  Subj: toPdfString('Outlets'),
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
export const PICTURE_ANNOTATION = {
  Subtype: 'Stamp',
  Rect: [0, 0, 100, 100],
  AP: {
    N: createForm('/Im Do', {
      BBox: [0, 0, 1, 1],
      Resources: { XObject: { Im: HALF_TRANSPARENT_IMAGE } },
    }),
  },
};
export const CALLOUT_ANNOTATION = {
  ...COMMON_ENTRIES,
  Subtype: 'FreeText',
  IT: 'FreeTextCallout',
  CL: [0, 0, 100, 150],
  RD: [100, 100, 0, 0],
  Contents: toPdfString('One\rTwo'),
};
export const EXAMPLE_ANNOTATIONS = [
  ['a length in feet', LENGTH_ANNOTATION, 'dimension', `4'-0"`],
  [
    'a length in metres',
    { ...LENGTH_ANNOTATION, Measure: createMeasure('m ', 0.0127) },
    'dimension',
    `3'-0"`,
  ],
  ['an area', AREA_ANNOTATION, 'area', '100.00 sq ft'],
  [
    'a polyline length',
    { ...AREA_ANNOTATION, Subtype: 'PolyLine', IT: 'PolyLineDimension' },
    'polyline',
    `30'-0"`,
  ],
  ['a count', MARKER_ANNOTATION, 'count', 'Outlets: 1'],
  [
    'a cloud',
    {
      ...POLYGON_ANNOTATION,
      IT: 'PolygonCloud',
      BE: { S: 'C' },
      Contents: toPdfString('Revise'),
    },
    'cloud',
    'Revise',
  ],
  ['a callout', CALLOUT_ANNOTATION, 'callout', 'One\nTwo'],
  [
    'a highlight',
    {
      ...COMMON_ENTRIES,
      Subtype: 'Ink',
      BM: 'Multiply',
      InkList: [[0, 0, 9, 9]],
    },
    'highlighter',
    '',
  ],
  ['a rectangle', { ...COMMON_ENTRIES, Subtype: 'Square' }, 'region', ''],
  ['a picture', PICTURE_ANNOTATION, 'desktop', ''],
];

export const openAnnotations = async (annotations, page, options) =>
  openMarkupPdf(await buildPdf([{ annotations, ...page }], options));
