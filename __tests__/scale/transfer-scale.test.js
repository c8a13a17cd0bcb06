import { createScale, NOT_TO_SCALE } from '../../src/scale/scale.js';
import { addRegion, createSheetScale } from '../../src/scale/sheet-scale.js';
import { transferScale } from '../../src/scale/transfer-scale.js';
import {
  analyzeViews,
  calibrateScaleAt,
  getRatios,
  LEFT_POINT,
  NOTE_12,
  NOTE_24,
  VIEW_12,
  VIEW_24,
} from '../../test-utils/two-view-fixtures.js';

describe('applying a scale to another sheet', () => {
  const page = { userUnit: 1 };
  const scale = createScale({
    source: 'note',
    ratio: 24,
    noteRatio: 24,
    unit: 'in',
  });

  test.each([
    ['no evidence', {}, {}, 'applied', [24, 24]],
    ['the same scale', VIEW_24, {}, 'applied', [24, 24]],
    ['another note', { note: NOTE_12 }, {}, 'own-scale', [12, 12]],
    ['several scales', VIEW_24, VIEW_12, 'own-scale', [24, 12]],
    [
      'a contradicting dimension',
      { ratio: 12, inches: [30] },
      {},
      'skipped',
      ['uncalibrated', 'uncalibrated'],
    ],
    [
      'an NTS note',
      { note: 'NTS' },
      {},
      'skipped',
      ['uncalibrated', 'uncalibrated'],
    ],
  ])('with %s', async (name, left, right, expectedOutcome, expectedRatios) => {
    const { outcome, sheetScale } = transferScale({
      scale,
      page,
      analysis: await analyzeViews(left, right),
    });

    expect([outcome, getRatios(sheetScale)]).toEqual([
      expectedOutcome,
      expectedRatios,
    ]);
  });

  test('carries a correction to a sheet with the same unverified note', async () => {
    const correctedScale = createScale({
      source: 'note',
      ratio: 52,
      noteRatio: 24,
      unit: 'in',
    });
    const analysis = await analyzeViews({ note: NOTE_24 }, {});

    expect(
      transferScale({ scale: correctedScale, page, analysis }).sheetScale.scale
        .ratio,
    ).toBe(52);
  });

  test.each([
    ['the same note', NOTE_24, [48, 48]],
    ['another note', NOTE_12, ['uncalibrated', 'uncalibrated']],
  ])(
    'from a sheet calibrated to half size does not adopt %s at full size',
    async (name, note, expectedRatios) => {
      const { sheetScale } = transferScale({
        scale: calibrateScaleAt(LEFT_POINT, 48),
        sourceAnalysis: await analyzeViews({ note: NOTE_24 }, {}),
        page,
        analysis: await analyzeViews({ note }, {}),
      });

      expect(getRatios(sheetScale)).toEqual(expectedRatios);
    },
  );

  test.each([
    [
      'another calibration',
      () => createSheetScale(calibrateScaleAt(LEFT_POINT, 12)),
    ],
    ['no scale', () => createSheetScale(NOT_TO_SCALE)],
    ['a region', () => addRegion(undefined, { rect: [0, 0, 90, 90], scale })],
  ])('skips a sheet for which the user chose %s', (name, getSheetScale) => {
    expect(
      transferScale({
        scale,
        page,
        analysis: null,
        sheetScale: getSheetScale(),
      }).outcome,
    ).toBe('skipped');
  });

  test('uses the UserUnit of the target page', () => {
    const { sheetScale } = transferScale({
      scale,
      page: { userUnit: 3 },
      analysis: null,
    });

    expect(sheetScale.scale.mmPerPoint).toBeCloseTo(25.4, 9);
  });
});
