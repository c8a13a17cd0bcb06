import Papa from 'papaparse';
import {
  buildMarkupRows,
  buildScheduleCsv,
  buildScheduleRows,
} from '../../src/markups/schedule.js';
import { createScale } from '../../src/scale/scale.js';
import { createSheetScale } from '../../src/scale/sheet-scale.js';
import { FEET_AND_INCHES } from '../../test-utils/constants.js';
import {
  createReading,
  createTestDimension,
  createTestMarkup,
} from '../../test-utils/markup-fixtures.js';

const FIELD_DIMENSION = createTestDimension({
  dNumber: 2,
  legs: [
    { trim: 0, tags: ['1/2'] },
    { trim: 0, tags: ['VIF'] },
  ],
  readings: [
    createReading('captured', 126),
    createReading('typed', 125.875, 'Bottom'),
    createReading('typed', 125.625, 'Middle'),
  ],
});

const parseCsvRows = (markups, sheetScales) =>
  Papa.parse(buildScheduleCsv(markups, FEET_AND_INCHES, sheetScales), {
    header: true,
  }).data;

test('sorts dimensions by the value of their D-number', () => {
  const markups = [10, 2, 1].map(dNumber => createTestDimension({ dNumber }));

  expect(
    buildScheduleRows(markups, FEET_AND_INCHES).map(row => row.numberText),
  ).toEqual(['D1', 'D2', 'D10']);
});

test('leads a row with the governing reading and its deviation', () => {
  const [row] = buildScheduleRows([FIELD_DIMENSION], FEET_AND_INCHES);

  expect(row).toMatchObject({
    valueText: `10'-5 5/8"`,
    isField: true,
    deviationText: '−3/8"',
    isFlagged: true,
  });
});

test.each([
  [289.07, `10'-6"`, null],
  [289.19, `10'-6"`, `measures 10'-6 1/8"`],
])(
  'shows a captured span that ends at %d as %s beside %s',
  (endX, valueText, deviationText) => {
    const dimension = createTestDimension({
      points: [
        [100, 100],
        [endX, 100],
      ],
      readings: [createReading('captured', 126)],
    });

    expect(buildScheduleRows([dimension], FEET_AND_INCHES)).toMatchObject([
      { valueText, deviationText, isFlagged: false },
    ]);
  },
);

test('follows a change of units', () => {
  buildScheduleRows([FIELD_DIMENSION], FEET_AND_INCHES);

  expect(
    buildScheduleRows([FIELD_DIMENSION], { unit: 'in', precision: 16 })[0]
      .valueText,
  ).toBe('125 5/8"');
});

test('lists the other markups by sheet', () => {
  const createNote = pageIndex =>
    createTestMarkup('text', [[0, 0]], {
      page: { pageIndex, rotation: 0 },
      text: `Note ${pageIndex}`,
    });

  const rows = buildMarkupRows(
    [createNote(8), FIELD_DIMENSION, createNote(1)],
    FEET_AND_INCHES,
  );

  expect(rows.map(row => row.text)).toEqual(['Note 1', 'Note 8']);
});

test('exports a dimension with its readings', () => {
  expect(parseCsvRows([FIELD_DIMENSION])).toEqual([
    {
      'D-number': 'D2',
      Sheet: '1',
      Value: `10'-5 5/8"`,
      Source: 'Field',
      Tags: 'Left: 1/2; Right: VIF',
      Printed: `10'-6"`,
      'Measured on sheet': `10'-6"`,
      'Field readings': `Bottom: 10'-5 7/8"; Middle: 10'-5 5/8" (governs)`,
      Smallest: `10'-5 5/8"`,
      Largest: `10'-5 7/8"`,
      Spread: '1/4"',
      Deviation: '3/8" under printed',
      Flag: 'Flagged',
      Author: 'Field Lead',
    },
  ]);
});

test("flags an exported dimension whose scale differs from its sheet's", () => {
  const scale = createScale({ source: 'note', ratio: 24, unit: 'in' });

  const [row] = parseCsvRows([createTestDimension()], {
    0: createSheetScale(scale),
  });

  expect(row.Flag).toBe(`Scale differs: measured at 1/4" = 1'-0"`);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1', '=1\n+1'])(
  'keeps %j from becoming a formula',
  authorName => {
    expect(parseCsvRows([createTestDimension({ authorName })])[0].Author).toBe(
      `'${authorName}`,
    );
  },
);

test('marks the export as UTF-8', () => {
  expect(buildScheduleCsv([], FEET_AND_INCHES)).toMatch(/^\ufeffD-number,/);
});
