import {
  adoptCalibration,
  checkCalibration,
} from '../../src/scale/adopt-calibration.js';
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

describe('a calibration', () => {
  test('that corrects a mistyped one also corrects the views that followed it', async () => {
    const analysis = await analyzeViews({ note: NOTE_24 }, { note: NOTE_12 });
    const sheetScale = adoptCalibration({
      analysis,
      scale: calibrateScaleAt(LEFT_POINT, 4),
    });

    expect(
      getRatios(
        adoptCalibration({
          analysis,
          sheetScale,
          scale: calibrateScaleAt(LEFT_POINT, 48),
        }),
      ),
    ).toEqual([48, 24]);
  });

  test('covers a sheet whose linework could not be read', () => {
    expect(
      getRatios(
        adoptCalibration({
          analysis: null,
          scale: calibrateScaleAt(LEFT_POINT, 25),
        }),
      ),
    ).toEqual([25, 25]);
  });

  test.each([
    ['covers a sheet with one scale', VIEW_24, VIEW_24, 25, [25, 25]],
    [
      'leaves a confirmed view at its own scale',
      VIEW_24,
      VIEW_12,
      25,
      [25, 12],
    ],
    ['leaves a view not to scale', VIEW_24, { note: 'NTS' }, 25, [25, null]],
    [
      'resizes unverified notes with it',
      { note: NOTE_24 },
      { note: NOTE_12 },
      48,
      [48, 24],
    ],
    [
      'stays out of a view whose one dimension contradicts it',
      { ratio: 24, inches: [30] },
      { ratio: 12, inches: [30] },
      24,
      [24, 'ambiguous'],
    ],
  ])('%s', async (name, left, right, ratio, expectedRatios) => {
    const analysis = await analyzeViews(left, right);

    expect(
      getRatios(
        adoptCalibration({
          analysis,
          scale: calibrateScaleAt(LEFT_POINT, ratio),
        }),
      ),
    ).toEqual(expectedRatios);
  });

  test.each([
    [
      24,
      {
        verdict: 'confirmed',
        agreeingCount: 3,
        dimensionCount: 3,
        suggestedScale: null,
      },
    ],
    [
      25,
      {
        verdict: 'contradicted',
        agreeingCount: 0,
        suggestedScale: { ratio: 24 },
      },
    ],
  ])(
    'at ratio %d is checked against the dimensions of its view',
    async (ratio, expected) => {
      const analysis = await analyzeViews(VIEW_24, VIEW_12);

      expect(
        checkCalibration(analysis, calibrateScaleAt(LEFT_POINT, ratio)),
      ).toMatchObject(expected);
    },
  );
});
