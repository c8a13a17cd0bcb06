import {
  getEndNames,
  summarizeDimension,
} from '../../src/markups/dimension-summary.js';
import { createScale, NOT_TO_SCALE } from '../../src/scale/scale.js';
import {
  createReading,
  createTestDimension,
} from '../../test-utils/markup-fixtures.js';

const MM_PER_FOOT = 304.8;
const DIAGONAL = [
  [0, 0],
  [72, 54],
];
const TAPE_READINGS = [
  createReading('typed', 125.875, 'Bottom'),
  createReading('typed', 125.625, 'Middle'),
];

const summarizeFixture = fields =>
  summarizeDimension(createTestDimension(fields));

test.each([
  ['aligned', 0, 5],
  ['horizontal', 0, 4],
  ['vertical', 0, 3],
  ['horizontal', 90, 3],
  ['horizontal', 180, 4],
  ['vertical', 270, 4],
])(
  'measures %s as displayed on a page rotated by %i',
  (orientation, rotation, feet) => {
    const { measuredMm } = summarizeFixture({
      points: DIAGONAL,
      geometry: { orientation },
      page: { pageIndex: 0, rotation },
    });

    expect(measuredMm).toBeCloseTo(feet * MM_PER_FOOT, 9);
  },
);

test('has no value in a view that is not to scale', () => {
  expect(summarizeFixture({ scale: NOT_TO_SCALE })).toMatchObject({
    lengthMm: null,
    readings: [],
  });
});

test('lets the smallest typed reading govern', () => {
  expect(
    summarizeFixture({ readings: TAPE_READINGS }).leadingReading.label,
  ).toBe('Middle');
});

test('lets the reading that the user picked govern', () => {
  expect(
    summarizeFixture({ readings: TAPE_READINGS, governingReadingId: 'Bottom' })
      .leadingReading.label,
  ).toBe('Bottom');
});

test('returns to the smallest reading once the picked one is deleted', () => {
  expect(
    summarizeFixture({ readings: TAPE_READINGS, governingReadingId: 'Top' })
      .leadingReading.label,
  ).toBe('Middle');
});

test('takes the spread from typed readings only', () => {
  const readings = [createReading('captured', 130), ...TAPE_READINGS];

  expect(summarizeFixture({ readings }).spreadMm).toBeCloseTo(6.35, 9);
});

describe('deviation of a dimension that measures 126 inches at 1:48', () => {
  test.each([
    ['a typed reading exactly 1/16" off', [['typed', 126.0625]], null],
    ['a typed reading 1/8" off', [['typed', 126.125]], 'flagged'],
    [
      'a printed value within 0.25 pt of paper',
      [['captured', 126.125]],
      'quiet',
    ],
    [
      'a printed value beyond 0.25 pt of paper',
      [['captured', 126.25]],
      'flagged',
    ],
    [
      'a typed reading that confirms an overridden printed value',
      [
        ['captured', 130],
        ['typed', 130],
      ],
      null,
    ],
  ])('rates %s', (description, values, expectedLevel) => {
    const { deviation } = summarizeFixture({
      readings: values.map(value => createReading(...value)),
    });

    expect(deviation?.level ?? null).toBe(expectedLevel);
  });
});

test('flags more than 1 mm on a metric sheet', () => {
  const scale = createScale({ source: 'note', mmPerPoint: 10, unit: 'mm' });
  const readings = [{ ...createReading('typed', 0), lengthMm: 1891.5 }];

  expect(summarizeFixture({ scale, readings }).deviation).toEqual({
    deltaMm: 1.5,
    reference: 'measured',
    level: 'flagged',
  });
});

test.each([
  [0, ['Left', 'Right']],
  [90, ['Top', 'Bottom']],
  [180, ['Right', 'Left']],
  [270, ['Bottom', 'Top']],
])(
  'names the ends as displayed on a page rotated by %i',
  (rotation, expected) => {
    expect(
      getEndNames(createTestDimension({ page: { pageIndex: 0, rotation } })),
    ).toEqual(expected);
  },
);
