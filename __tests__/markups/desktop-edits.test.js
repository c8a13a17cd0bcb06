// Our markups after another program has edited the file. pdf-lib stands in for that program.
import { PDFDocument, PDFName, PDFString } from '@cantoo/pdf-lib';
import { hasDesktopAppearance } from '../../src/markups/desktop-appearance.js';
import { createStamp } from '../../src/markups/kinds/stamp.js';
import { getValueText, translateMarkup } from '../../src/markups/markup.js';
import { FEET_AND_INCHES } from '../../test-utils/constants.js';
import {
  completeDraft,
  createReading,
  createTestDimension,
  createTestMarkup,
  listAnnotations,
  listTexts,
  openMarkupPdf,
  parsePoints,
  roundNumbers,
  saveMarkups,
  UPRIGHT_PAGE,
} from '../../test-utils/markup-fixtures.js';

const HORIZONTAL_DIMENSION = createTestDimension({
  points: parsePoints('100,100 172,154'),
  geometry: { orientation: 'horizontal' },
});
const STAMP = completeDraft(
  createStamp({
    page: UPRIGHT_PAGE,
    center: [200, 200],
    height: 50,
    stampId: 'hold',
    authorName: 'Field Lead',
    time: 0,
  }),
);

const lookUpPath = (dict, ...keys) =>
  keys.reduce(
    (object, key) =>
      object.lookup(typeof key === 'number' ? key : PDFName.of(key)),
    dict,
  );

function setEntries(dict, entries) {
  Object.entries(entries).forEach(([key, value]) =>
    dict.set(PDFName.of(key), dict.context.obj(value)),
  );
  return dict;
}

/** Saves `markup`, calls `edit({ annotation, page, document })` on its first annotation, rewrites the file and opens it. */
async function editOnDesktop(markup, edit) {
  const document = await PDFDocument.load((await saveMarkups([markup])).bytes);
  const page = document.getPage(0).node;
  await edit({ annotation: page.Annots().lookup(0), page, document });
  return openMarkupPdf(await document.save());
}

test('opens a dimension where its /L was moved', async () => {
  const { markups } = await editOnDesktop(
    createTestDimension(),
    ({ annotation }) =>
      setEntries(annotation, { L: [10, 20, 82, 20], Rect: [0, 0, 90, 50] }),
  );

  expect(markups[0].geometry.points).toEqual(parsePoints('10,20 82,20'));
  expect(listTexts(markups[0])).toEqual(['D1', `4'-0"`]);
});

test('follows a viewer that moved only /Rect', async () => {
  const { markups } = await editOnDesktop(
    createTestDimension(),
    ({ annotation }) =>
      setEntries(annotation, {
        Rect: lookUpPath(annotation, 'Rect')
          .asArray()
          .map(number => number.asNumber() + 50),
      }),
  );

  expect(roundNumbers(markups[0].geometry.points)).toEqual(
    parsePoints('150,150 339,150'),
  );
});

test('takes the style from the standard keys', async () => {
  const { markups } = await editOnDesktop(
    createTestDimension(),
    ({ annotation }) =>
      setEntries(annotation, {
        C: [0, 1, 0],
        CA: 0.5,
        BS: { W: 3 },
        LE: ['Circle', 'Circle'],
      }),
  );

  expect(markups[0].style).toMatchObject({
    color: '#00FF00',
    opacity: 0.5,
    width: 3,
    capStyle: 'dot',
  });
});

test('takes the scale from a changed /Measure', async () => {
  const { markups } = await editOnDesktop(
    createTestDimension(),
    ({ annotation }) =>
      setEntries(lookUpPath(annotation, 'Measure', 'X', 0), { C: 0.1111111 }),
  );

  expect(getValueText(markups[0], FEET_AND_INCHES)).toBe(`21'-0"`);
});

test('measures a horizontal dimension along its line once that is tilted', async () => {
  const { markups } = await editOnDesktop(
    HORIZONTAL_DIMENSION,
    ({ annotation }) => setEntries(annotation, { L: [0, 0, 72, 54] }),
  );

  expect(getValueText(markups[0], FEET_AND_INCHES)).toBe(`5'-0"`);
});

test('keeps the value of a horizontal dimension when its page is rotated', async () => {
  const { markups } = await editOnDesktop(HORIZONTAL_DIMENSION, ({ page }) =>
    setEntries(page, { Rotate: 90 }),
  );

  expect([
    markups[0].geometry.orientation,
    getValueText(markups[0], FEET_AND_INCHES),
  ]).toEqual(['vertical', `4'-0"`]);
});

test.each([
  [`10'-5 3/4" FIELD`, `10'-5 3/4"`],
  [`10'-5 3/4" FIELD VIF`, `10'-5 3/4"`],
  [`HOLD 10'-4"`, `10'-4"`],
  ['See RFI 12', `10'-5"`],
  [`ADD 1/2" SCRIBE`, `10'-5"`],
])(
  'reads a field caption that was changed to %s as %s',
  async (caption, expected) => {
    const dimension = createTestDimension({
      readings: [createReading('typed', 125)],
    });

    const { markups } = await editOnDesktop(dimension, ({ annotation }) =>
      setEntries(annotation, { Contents: PDFString.of(caption) }),
    );

    expect(getValueText(markups[0], FEET_AND_INCHES)).toBe(expected);
  },
);

test.each([
  ['a measured dimension', {}],
  ['a dimension without a scale', { scale: null }],
])('shows the length typed over the caption of %s', async (name, fields) => {
  const { markups } = await editOnDesktop(
    createTestDimension(fields),
    ({ annotation }) =>
      setEntries(annotation, { Contents: PDFString.of(`10'-4"`) }),
  );

  expect(getValueText(markups[0], FEET_AND_INCHES)).toBe(`10'-4"`);
});

test('takes no reading from a caption that follows a stretched /L', async () => {
  const { markups } = await editOnDesktop(
    createTestDimension(),
    ({ annotation }) =>
      setEntries(annotation, {
        L: [0, 0, 72.02, 0],
        Contents: PDFString.of(`4'-0"`),
      }),
  );

  expect(markups[0].readings).toEqual([]);
});

describe('a copied dimension', () => {
  const insertCopy = ({ annotation, page }) =>
    page.Annots().insert(
      0,
      page.context.register(
        setEntries(annotation.clone(), {
          NM: PDFString.of('COPY'),
          L: [0, 0, 72, 0],
        }),
      ),
    );

  test('leaves the number and the author to the original', async () => {
    const { markups } = await editOnDesktop(createTestDimension(), insertCopy);

    expect(markups).toMatchObject([
      { dNumber: null, authorId: null },
      { dNumber: 1, id: 'dimension' },
    ]);
  });

  test('is redrawn with its new number', async () => {
    const pdf = await editOnDesktop(createTestDimension(), insertCopy);

    const saved = await pdf.save({
      markups: [{ ...pdf.markups[0], dNumber: 2 }, pdf.markups[1]],
    });

    const [copy, original] = listAnnotations(saved);
    expect(saved.markups.map(({ dNumber }) => dNumber)).toEqual([2, 1]);
    expect(copy.AP).not.toEqual(original.AP);
  });

  test('is recognized on a duplicated page', async () => {
    const { markups } = await editOnDesktop(
      createTestDimension(),
      async ({ document }) =>
        document.addPage((await document.copyPages(document, [0]))[0]),
    );

    expect(markups).toMatchObject([
      { pageIndex: 0, dNumber: 1 },
      { pageIndex: 1, dNumber: null },
    ]);
  });
});

test('keeps a count whose first marker was deleted', async () => {
  const count = createTestMarkup('count', parsePoints('50,50 90,50 130,50'));

  const { markups } = await editOnDesktop(count, ({ page }) =>
    page.Annots().remove(0),
  );

  expect(markups).toMatchObject([
    {
      id: 'count',
      authorId: 'field-lead',
      geometry: { points: parsePoints('90,50 130,50') },
    },
  ]);
});

test('shows a rotated stamp as the desktop program left it', async () => {
  const { markups } = await editOnDesktop(STAMP, ({ annotation }) =>
    setEntries(lookUpPath(annotation, 'AP', 'N').dict, {
      Matrix: [0.8, 0.6, -0.6, 0.8, 0, 0],
    }),
  );

  expect(hasDesktopAppearance(markups[0])).toBe(true);
});

describe('a newer format version', () => {
  test('stays editable and keeps its version and unknown keys', async () => {
    const dimension = createTestDimension({
      readings: [createReading('typed', 125)],
    });
    const pdf = await editOnDesktop(dimension, ({ annotation }) => {
      setEntries(annotation, { VendorKey: 1 });
      setEntries(lookUpPath(annotation, 'Storypole'), {
        version: 7,
        tolerance: [1, 2],
      });
      setEntries(lookUpPath(annotation, 'Storypole', 'readings', 0), {
        instrument: 'Laser',
      });
    });

    const [annotation] = listAnnotations(
      await pdf.save({ markups: [translateMarkup(pdf.markups[0], [1, 0])] }),
    );

    expect(annotation).toMatchObject({
      L: [101, 100, 290, 100],
      VendorKey: 1,
      Storypole: {
        version: 7,
        tolerance: [1, 2],
        readings: [{ instrument: 'Laser' }],
      },
    });
  });

  test('keeps an unknown kind and its appearance when it is moved', async () => {
    const pdf = await editOnDesktop(
      createTestMarkup('polygon', parsePoints('0,0 90,0 0,90')),
      ({ annotation }) =>
        setEntries(lookUpPath(annotation, 'Storypole'), {
          kind: PDFString.of('template'),
        }),
    );

    const [annotation] = listAnnotations(
      await pdf.save({ markups: [translateMarkup(pdf.markups[0], [1, 0])] }),
    );

    expect(annotation).toMatchObject({
      Storypole: { kind: 'template' },
      AP: listAnnotations(pdf)[0].AP,
    });
  });
});
