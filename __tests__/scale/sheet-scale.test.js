import {
  calibrateScale,
  createScale,
  formatScale,
  NOT_TO_SCALE,
} from '../../src/scale/scale.js';
import {
  addRegion,
  createSheetScale,
  getScaleStatus,
  removeRegion,
  resolveScale,
  updateRegion,
} from '../../src/scale/sheet-scale.js';

const createNoteScale = (ratio, noteRatio = ratio) =>
  createScale({ source: 'note', ratio, noteRatio, unit: 'in' });

const SHEET_SCALE = [48, 12, 48]
  .map((ratio, index) => ({
    rect: [index * 200, 0, index * 200 + 100, 100],
    scale: createNoteScale(ratio),
  }))
  .reduce(addRegion, undefined);

const resolveScaleAt = (sheetScale, ...xValues) =>
  resolveScale(
    sheetScale,
    xValues.map(x => [x, 50]),
  );

const calibrateSpan = (distancePt, knownLengthMm) =>
  calibrateScale({
    start: [0, 0],
    end: [distancePt, 0],
    knownLengthMm,
    unit: 'ft-in',
  });

test('72 pt at 1:48 is four feet', () => {
  expect(72 * createNoteScale(48).mmPerPoint).toBeCloseTo(1219.2, 9);
});

test('72 pt is five feet after calibrating 144 pt to ten feet', () => {
  expect(72 * calibrateSpan(144, 3048).mmPerPoint).toBeCloseTo(1524, 9);
});

test.each([
  [9.9, 100, 'POINTS_TOO_CLOSE'],
  [144, 0, 'LENGTH_NOT_POSITIVE'],
  [144, NaN, 'LENGTH_NOT_POSITIVE'],
])(
  'rejects calibrating %d pt to %d mm with %s',
  (distancePt, knownLengthMm, code) => {
    expect(() => calibrateSpan(distancePt, knownLengthMm)).toThrow(
      expect.objectContaining({ code }),
    );
  },
);

test.each([
  [`3/4" = 1'-0"`, createNoteScale(15.984, 16)],
  ['1:34.87', createNoteScale(34.8742, 16)],
  ['Not to scale', NOT_TO_SCALE],
])('formats a scale as %s', (expected, scale) => {
  expect(formatScale(scale)).toBe(expected);
});

test.each([
  ['uncalibrated', undefined],
  ['note', SHEET_SCALE],
  ['calibrated', createSheetScale(calibrateSpan(144, 3048))],
  ['not-to-scale', createSheetScale(NOT_TO_SCALE)],
])('reports the status %s', (expected, sheetScale) => {
  expect(getScaleStatus(sheetScale)).toBe(expected);
});

describe('resolveScale', () => {
  test('uses the region that holds the points', () => {
    expect(resolveScaleAt(SHEET_SCALE, 210, 290)).toMatchObject({
      status: 'resolved',
      scale: { ratio: 12 },
    });
  });

  test('is ambiguous across two views at the same scale', () => {
    expect(resolveScaleAt(SHEET_SCALE, 50, 450).status).toBe('ambiguous');
  });

  test('is ambiguous across regions at different scales', () => {
    expect(resolveScaleAt(SHEET_SCALE, 50, 250).status).toBe('ambiguous');
  });

  test('offers each scale once, nearest first, outside every region', () => {
    const { candidates } = resolveScaleAt(SHEET_SCALE, 180, 190);

    expect(candidates.map(({ scale }) => scale.ratio)).toEqual([12, 48]);
  });

  test('uses the only measurable scale outside a region that is not to scale', () => {
    const sheetScale = addRegion(createSheetScale(createNoteScale(48)), {
      rect: [0, 0, 100, 100],
      scale: NOT_TO_SCALE,
    });

    expect(resolveScaleAt(sheetScale, 150).scale.ratio).toBe(48);
  });
});

describe('regions', () => {
  const [{ id: firstId }] = SHEET_SCALE.regions;
  const INNER_REGION = { rect: [80, 80, 20, 20], scale: createNoteScale(4) };

  test('a new region wins where it overlaps another', () => {
    expect(
      resolveScaleAt(addRegion(SHEET_SCALE, INNER_REGION), 50).scale.ratio,
    ).toBe(4);
  });

  test('a resized region keeps its scale', () => {
    const sheetScale = updateRegion(SHEET_SCALE, firstId, {
      rect: [0, 0, 190, 100],
    });

    expect(resolveScaleAt(sheetScale, 180).scale.ratio).toBe(48);
  });

  test('ids stay unique after a removal', () => {
    const { regions } = addRegion(
      removeRegion(SHEET_SCALE, firstId),
      INNER_REGION,
    );

    expect(new Set(regions.map(({ id }) => id)).size).toBe(3);
  });

  test('a region under 10 pt is rejected', () => {
    expect(() =>
      updateRegion(SHEET_SCALE, firstId, { rect: [0, 0, 9, 100] }),
    ).toThrow(expect.objectContaining({ code: 'REGION_TOO_SMALL' }));
  });
});
