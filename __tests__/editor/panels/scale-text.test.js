import {
  describeClaimSource,
  describeProposal,
  describeTransfer,
  describeVerdict,
  summarizeEffectiveScale,
} from '../../../src/editor/panels/scale/scale-text.js';
import { createScale, NOT_TO_SCALE } from '../../../src/scale/scale.js';
import { createSheetScale } from '../../../src/scale/sheet-scale.js';

const createNoteScale = (ratio, fields) =>
  createScale({
    source: 'note',
    ratio,
    noteRatio: ratio,
    unit: 'in',
    ...fields,
  });

const TWO_SCALE_SHEET = {
  scale: null,
  regions: [
    { id: 'elevation', rect: [0, 0, 100, 100], scale: createNoteScale(24) },
    { id: 'section', rect: [100, 0, 200, 100], scale: createNoteScale(12) },
  ],
};

describe('summarizeEffectiveScale', () => {
  test.each([
    ['Uncalibrated', null, undefined],
    ['Not to scale', null, createSheetScale(NOT_TO_SCALE)],
    [`1/4" = 1'-0"`, 'From note', createSheetScale(createNoteScale(48))],
    ['2 scales', 'From note', TWO_SCALE_SHEET],
  ])('shows %s', (title, detail, sheetScale) => {
    expect(summarizeEffectiveScale(sheetScale, null)).toMatchObject({
      title,
      detail,
    });
  });

  test('shows the scale at the point being measured', () => {
    expect(
      summarizeEffectiveScale(TWO_SCALE_SHEET, createNoteScale(12)).title,
    ).toBe(`1" = 1'-0"`);
  });
});

test.each([
  [1, '1 printed dimension agrees'],
  [8, '8 printed dimensions agree'],
])('counts %i agreeing dimensions', (dimensionCount, expected) => {
  expect(describeVerdict({ verdict: 'confirmed', dimensionCount })).toBe(
    expected,
  );
});

test('names the unit that bare numbers are read in', () => {
  expect(
    describeClaimSource({ source: 'dimensions', bareUnit: 'cm' }),
  ).toContain('Numbers are read as centimetres.');
});

test('says that a reduced print was corrected', () => {
  const sheetScale = createSheetScale(
    createNoteScale(34.87, { noteRatio: 16, dimensionCount: 64 }),
  );

  expect(describeProposal({ sheetScale, scaleCount: 1 })).toBe(
    'This sheet is printed at 46%. The scale was corrected from 64 printed dimensions.',
  );
});

test('says that each view of a sheet with two scales gets its own', () => {
  expect(describeProposal({ sheetScale: TWO_SCALE_SHEET, scaleCount: 2 })).toBe(
    'This sheet has two scales. Each outlined view is measured at its own.',
  );
});

test('reports only the transfer outcomes that occurred', () => {
  expect(
    describeTransfer({
      outcomeCounts: { applied: 2, 'own-scale': 0, skipped: 1 },
      changedMeasurementCount: 3,
    }),
  ).toBe(
    'Scale applied to 2 sheets. 1 sheet could not take this scale and did not change. 3 measurements changed.',
  );
});
