import fc from 'fast-check';
import { getDisplayAxes } from '../../src/geometry/page-transform.js';
import { getDotProduct } from '../../src/geometry/point.js';
import { getRectIntersection, transformRect } from '../../src/geometry/rect.js';
import { CAP_STYLES } from '../../src/markups/line-caps.js';
import { buildDisplayList } from '../../src/markups/markup.js';
import { FEET_AND_INCHES } from '../../test-utils/constants.js';
import {
  createReading,
  createTestDimension,
  listTextItems,
  listTexts,
  UPRIGHT_CONTEXT,
} from '../../test-utils/markup-fixtures.js';

test.each([
  ['a measured value', {}, ['D1', `10'-6"`]],
  [
    'a changed number',
    { dNumber: 9, previousDNumber: 7 },
    ['D9, was D7', `10'-6"`],
  ],
  ['no number without a scale', { scale: null }, ['D1', 'No reading']],
  [
    'that a reading belongs to a photo',
    { scale: null, isOverPhoto: true, readings: [createReading('typed', 36)] },
    ['D1', `3'-0" FIELD`, 'on photo'],
  ],
  [
    'one value where print and geometry agree',
    { readings: [createReading('captured', 126)] },
    ['D1', `10'-6"`],
  ],
  [
    'a field reading before the drawing',
    { readings: [createReading('typed', 125.625)] },
    ['D1', `10'-5 5/8" FIELD`, `dwg 10'-6" (−3/8")`],
  ],
  [
    'a field reading unrounded',
    { readings: [createReading('typed', 126.03125)] },
    ['D1', `10'-6 1/32" FIELD`, `dwg 10'-6"`],
  ],
  [
    'an overridden printed value',
    { readings: [createReading('captured', 124)] },
    ['D1', `10'-6"`, `printed 10'-4" (+2")`],
  ],
  [
    'the printed value first if it is within plot accuracy',
    { readings: [createReading('captured', 126.125)] },
    ['D1', `10'-6 1/8"`, `measures 10'-6" (within plot accuracy)`],
  ],
])('shows %s', (description, fields, expectedTexts) => {
  expect(listTexts(createTestDimension(fields))).toEqual(expectedTexts);
});

test('shows a deviation that is the difference of the two values shown', () => {
  const dimension = createTestDimension({
    points: [
      [0, 0],
      [189.03, 0],
    ],
    readings: [createReading('typed', 125.625)],
  });

  expect(listTexts(dimension)).toContain(`dwg 10'-6" (−3/8")`);
});

test('never turns a label upside down, at any angle on any page rotation', () => {
  const property = fc.property(
    fc.constantFrom(0, 90, 180, 270),
    fc.integer({ min: 0, max: 71 }),
    (rotation, step) => {
      const page = { pageIndex: 0, rotation };
      const angle = (step * Math.PI) / 36;
      const points = [
        [0, 0],
        [200 * Math.cos(angle), 200 * Math.sin(angle)],
      ];
      const [{ matrix }] = listTextItems(
        createTestDimension({ page, points }),
        { page, units: FEET_AND_INCHES },
      );
      const { right, up } = getDisplayAxes(rotation);
      const degrees =
        (Math.atan2(getDotProduct(matrix, up), getDotProduct(matrix, right)) *
          180) /
        Math.PI;
      return degrees > -89 && degrees < 91;
    },
  );

  fc.assert(property, { seed: 1, numRuns: 400 });
});

test.each(
  [2, 20, 120, 220, 400].flatMap(span => [
    [span, 30],
    [span, -30],
  ]),
)(
  'keeps the texts of a %i pt dimension with offset %i apart',
  (span, offset) => {
    const dimension = createTestDimension({
      points: [
        [0, 0],
        [span, 0],
      ],
      geometry: { offset },
      legs: [
        { trim: 0, tags: ['CL'] },
        { trim: 0, tags: ['VIF', 'AFF'] },
      ],
      readings: [createReading('typed', 125.625)],
    });
    const rects = listTextItems(dimension).map(({ matrix, width, fontSize }) =>
      transformRect(matrix, [0, 0, width, 0.72 * fontSize]),
    );

    const overlaps = rects.filter((rect, index) =>
      rects.slice(index + 1).some(other => getRectIntersection(rect, other)),
    );

    expect(rects).toHaveLength(5);
    expect(overlaps).toEqual([]);
  },
);

test('trims each witness leg on its own', () => {
  const dimension = createTestDimension({
    geometry: { offset: 80 },
    legs: [
      { trim: 0.25, tags: [] },
      { trim: 0, tags: [] },
    ],
  });

  const [firstLeg, secondLeg] = buildDisplayList(dimension, UPRIGHT_CONTEXT);

  expect([firstLeg.commands[0], secondLeg.commands[0]]).toEqual([
    ['M', 100, 120],
    ['M', 289, 100],
  ]);
});

test('puts a tag at its own end of a dimension drawn from right to left', () => {
  const dimension = createTestDimension({
    points: [
      [400, 0],
      [0, 0],
    ],
    legs: [
      { trim: 0, tags: ['VIF'] },
      { trim: 0, tags: [] },
    ],
  });

  const tag = listTextItems(dimension).find(({ text }) => text === 'VIF');

  expect(tag.matrix[4]).toBeGreaterThan(350);
});

test('draws the five caps differently', () => {
  const drawings = CAP_STYLES.map(capStyle =>
    JSON.stringify(
      buildDisplayList(
        createTestDimension({ style: { capStyle } }),
        UPRIGHT_CONTEXT,
      ),
    ),
  );

  expect(new Set(drawings).size).toBe(5);
});

test('darkens the value of a white dimension', () => {
  const { color } = listTextItems(
    createTestDimension({ style: { color: '#ffffff' } }),
  ).at(-1);

  // #767676 is the lightest gray with a contrast of 4.5 on white.
  expect(color <= '#767676').toBe(true);
});
