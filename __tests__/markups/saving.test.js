import { translateMarkup } from '../../src/markups/markup.js';
import {
  calibrateScale,
  createScale,
  NOT_TO_SCALE,
} from '../../src/scale/scale.js';
import { QUARTER_INCH_SCALE } from '../../test-utils/constants.js';
import { buildJpeg } from '../../test-utils/image-fixtures.js';
import {
  createEveryKind,
  createReading,
  createTestDimension,
  createTestMarkup,
  getPixel,
  listAnnotations,
  openMarkupPdf,
  parsePoints,
  prepareTestPhoto,
  renderPdf,
  saveMarkups,
} from '../../test-utils/markup-fixtures.js';
import { buildPdf } from '../../test-utils/pdf-fixtures.js';

const MILLIMETRES = { unit: 'mm', precision: 16 };

const writeAnnotation = async markup =>
  listAnnotations(await saveMarkups([markup]))[0];

test('writes each kind with the subtype and intent that desktop programs use', async () => {
  const pdf = await openMarkupPdf(await buildPdf());
  const photo = await prepareTestPhoto(await buildJpeg());
  pdf.markupFile.addPhoto(photo);

  const annotations = listAnnotations(
    await pdf.save({ markups: createEveryKind(pdf.pages[0], photo.image) }),
  );

  expect(
    Object.fromEntries(
      annotations.map(({ NM, Subtype, IT = '' }) => [
        NM,
        `${Subtype} ${IT}`.trim(),
      ]),
    ),
  ).toMatchObject({
    dimension: 'Line LineDimension',
    area: 'Polygon PolygonDimension',
    count: 'Polygon PolygonCount',
    cloud: 'Polygon PolygonCloud',
    callout: 'FreeText FreeTextCallout',
    text: 'FreeText',
    pen: 'Ink',
    highlighter: 'Ink',
    region: 'Square',
    polyline: 'PolyLine',
    polygon: 'Polygon',
    stamp: 'Stamp',
    photo: 'Stamp',
  });
});

test('writes a dimension with the keys that Revu writes', async () => {
  const annotation = await writeAnnotation(
    createTestDimension({
      geometry: { offset: 20 },
      style: { capStyle: 'tick' },
    }),
  );

  expect(annotation).toMatchObject({
    L: [100, 100, 289, 100],
    LL: 20,
    LE: ['Slash', 'Slash'],
    Cap: true,
    F: 4,
    T: 'Field Lead',
    Contents: `10'-6"`,
    MeasurementTypes: 130,
    Measure: {
      R: `1/4" = 1'-0"`,
      X: [{ U: "'", C: expect.closeTo(0.05555556, 7) }],
      D: [
        { U: "'", C: 1 },
        { U: '"', C: 12, F: 'F', D: 16 },
      ],
    },
  });
});

test('writes a horizontal dimension so that a desktop program measures the same length and draws the same line', async () => {
  const dimension = createTestDimension({
    points: parsePoints('200,100 128,154'),
    geometry: { orientation: 'horizontal', offset: 80 },
  });

  expect(await writeAnnotation(dimension)).toMatchObject({
    L: [200, 100, 128, 100],
    LL: -80,
  });
});

test('writes a field reading as the caption, without /Measure', async () => {
  const annotation = await writeAnnotation(
    createTestDimension({ readings: [createReading('typed', 125.625)] }),
  );

  expect([annotation.Contents, annotation.Measure]).toEqual([
    `10'-5 5/8" FIELD`,
    undefined,
  ]);
});

test('groups the markers of a count under the first', async () => {
  const [first, ...others] = listAnnotations(
    await saveMarkups([
      createTestMarkup('count', parsePoints('50,50 90,50 130,50')),
    ]),
  );

  const expected = expect.objectContaining({
    IRT: first.ref,
    RT: 'Group',
    NumCounts: 3,
  });
  expect(others).toEqual([expected, expected]);
});

test.each([
  ['removed', '90,50'],
  ['added', '50,50 90,50 130,50'],
])('saves a count after a marker is %s', async (description, coordinates) => {
  const pdf = await saveMarkups([
    createTestMarkup('count', parsePoints('50,50 90,50')),
  ]);
  const editedCount = createTestMarkup('count', parsePoints(coordinates));

  expect((await pdf.save({ markups: [editedCount] })).markups).toEqual([
    editedCount,
  ]);
});

test('keeps black linework black under a highlighter', async () => {
  const highlighter = createTestMarkup(
    'highlighter',
    parsePoints('0,50 100,50'),
    { style: { opacity: 1 } },
  );

  const pageImage = renderPdf(
    await saveMarkups(
      [highlighter],
      [{ content: '40 0 20 100 re f', mediaBox: [0, 0, 100, 100] }],
    ),
  );

  expect([
    getPixel(pageImage, [50, 50]),
    getPixel(pageImage, [20, 50]),
  ]).toEqual([
    [0, 0, 0],
    [255, 214, 10],
  ]);
});

test('stores the D-number counter without any dimension', async () => {
  const pdf = await openMarkupPdf(await buildPdf());

  expect((await pdf.save({ nextDNumber: 12 })).nextDNumber).toBe(12);
});

test.each([
  [
    'a note',
    {
      scale: createScale({
        source: 'note',
        ratio: 15.984,
        noteRatio: 16,
        dimensionCount: 9,
        userUnit: 2,
      }),
      regions: [],
    },
  ],
  [
    'a calibration',
    {
      scale: calibrateScale({
        start: [0, 0],
        end: [144, 0],
        knownLengthMm: 3000,
        unit: 'mm',
        userUnit: 2,
      }),
      regions: [],
    },
  ],
  [
    'regions',
    {
      scale: null,
      regions: [
        { id: 'region-1', rect: [0, 0, 300, 400], scale: QUARTER_INCH_SCALE },
        { id: 'region-2', rect: [300, 0, 600, 400], scale: NOT_TO_SCALE },
      ],
    },
  ],
])('stores a sheet scale from %s', async (description, sheetScale) => {
  const pdf = await openMarkupPdf(await buildPdf([{ userUnit: 2 }]));

  expect(
    (await pdf.save({ sheetScales: { 0: sheetScale } })).sheetScales[0],
  ).toEqual(sheetScale);
});

test('does not grow the file when a markup is edited in session after session', async () => {
  let pdf = await saveMarkups([
    createTestDimension(),
    createTestDimension({ id: 'second' }),
  ]);
  const firstByteCount = pdf.bytes.length;

  for (let sessionIndex = 0; sessionIndex < 5; sessionIndex++) {
    pdf = await pdf.save({
      markups: [translateMarkup(pdf.markups[0], [1, 1]), pdf.markups[1]],
    });
  }

  expect(pdf.bytes.length - firstByteCount).toBeLessThan(200);
});

test('builds the objects of an unchanged markup once', async () => {
  const pdf = await openMarkupPdf(await buildPdf());
  const markups = [createTestDimension()];
  const [[, firstObject]] = await pdf.writeObjects({ markups });

  const [[, secondObject]] = await pdf.writeObjects({ markups });

  expect(secondObject).toBe(firstObject);
});

test.each([
  ['field-lead', '3200 mm'],
  ['project-lead', `10'-6"`],
])(
  'leaves the caption of a dimension by field-lead, saved by %s in millimetres, as %s',
  async (userId, expected) => {
    const pdf = await saveMarkups([createTestDimension()]);

    expect(
      listAnnotations(await pdf.save({ units: MILLIMETRES, userId }))[0]
        .Contents,
    ).toBe(expected);
  },
);
