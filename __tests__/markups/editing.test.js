import { createPhoto, isPointOnPhoto } from '../../src/markups/kinds/photo.js';
import {
  buildDisplayList,
  copyMarkup,
  describeMarkup,
  getHandles,
  getMarkupBounds,
  getValueText,
  hasScaleConflict,
  hitTestMarkup,
  moveHandle,
  translateMarkup,
} from '../../src/markups/markup.js';
import { createScale } from '../../src/scale/scale.js';
import {
  FEET_AND_INCHES,
  QUARTER_INCH_SCALE,
} from '../../test-utils/constants.js';
import {
  createEveryKind,
  createReading,
  createTestDimension,
  createTestMarkup,
  listTexts,
  parsePoints,
  roundNumbers,
  saveMarkups,
  UPRIGHT_CONTEXT,
  UPRIGHT_PAGE,
} from '../../test-utils/markup-fixtures.js';

const IMAGE = {
  id: 'image',
  width: 400,
  height: 200,
  orientation: 1,
  hasAlpha: false,
};
const EVERY_KIND = createEveryKind(
  { ...UPRIGHT_PAGE, cropBox: [0, 0, 600, 600] },
  IMAGE,
);
const SQUARE = parsePoints('0,0 180,0 180,180 0,180');

describe.each(EVERY_KIND)('$kind', markup => {
  test('moves its bounds with a translation', () => {
    const [left, bottom, right, top] = getMarkupBounds(markup, UPRIGHT_CONTEXT);

    const bounds = getMarkupBounds(
      translateMarkup(markup, [10, -20]),
      UPRIGHT_CONTEXT,
    );

    expect(roundNumbers(bounds)).toEqual(
      roundNumbers([left + 10, bottom - 20, right + 10, top - 20]),
    );
  });

  test('looks the same after a handle is put back where it was', () => {
    for (const { id, point } of getHandles(markup)) {
      const displayList = buildDisplayList(
        moveHandle(markup, id, point),
        UPRIGHT_CONTEXT,
      );

      expect(roundNumbers(displayList)).toEqual(
        roundNumbers(buildDisplayList(markup, UPRIGHT_CONTEXT)),
      );
    }
  });

  test('is reshaped by each of its handles', () => {
    const handles = getHandles(markup);

    const geometries = handles.map(
      ({ id, point }) =>
        moveHandle(markup, id, [point[0] + 30, point[1] + 20]).geometry,
    );

    expect(handles).not.toHaveLength(0);
    expect(geometries).not.toContainEqual(markup.geometry);
  });
});

test.each([
  'dimension',
  'pen',
  'region',
  'polyline',
  'polygon',
  'cloud',
  'area',
  'callout',
])('draws a %s whose points coincide with finite numbers', kind => {
  const draft = createTestMarkup(kind, parsePoints('5,5 5,5'), {
    scale: QUARTER_INCH_SCALE,
  });

  expect(
    JSON.stringify(buildDisplayList(draft, UPRIGHT_CONTEXT)),
  ).not.toContain('null');
});

test('leaves the line of a horizontal dimension in position when its start moves', () => {
  const dimension = createTestDimension({
    geometry: { orientation: 'horizontal', offset: 50 },
  });

  const handles = getHandles(moveHandle(dimension, 'start', [89, 70]));

  expect(handles.find(({ id }) => id === 'offset').point).toEqual([189, 150]);
});

test('copies neither the number nor the readings of a dimension', () => {
  const dimension = createTestDimension({
    previousDNumber: 7,
    readings: [createReading('typed', 100)],
    governingReadingId: 'typed',
  });

  expect(listTexts(copyMarkup(dimension, [10, 10]))).toEqual([`10'-6"`]);
});

test('hits a cloud on its outline only', () => {
  const cloud = createTestMarkup('cloud', SQUARE);

  expect(hitTestMarkup(cloud, [90, 90], 8, UPRIGHT_CONTEXT)).toBe(false);
  expect(hitTestMarkup(cloud, [90, -8], 8, UPRIGHT_CONTEXT)).toBe(true);
});

test('hits a dimension on its label', () => {
  expect(
    hitTestMarkup(createTestDimension(), [200, 117], 1, UPRIGHT_CONTEXT),
  ).toBe(true);
});

test('measures a 10 ft square as 100 sq ft', () => {
  const area = createTestMarkup('area', SQUARE, { scale: QUARTER_INCH_SCALE });

  expect(getValueText(area, FEET_AND_INCHES)).toBe('100.00 sq ft');
});

test('shows no number for a self-crossing area', () => {
  const area = createTestMarkup('area', parsePoints('0,0 90,90 90,0 0,50'), {
    scale: QUARTER_INCH_SCALE,
  });

  expect(getValueText(area, FEET_AND_INCHES)).toBeNull();
  expect(listTexts(area)).toEqual(['Outline crosses itself']);
});

test('describes a count by its name and total', () => {
  const count = createTestMarkup('count', SQUARE, { name: 'Pulls' });

  expect(describeMarkup(count, FEET_AND_INCHES)).toEqual({
    kindLabel: 'Count',
    text: 'Pulls: 4',
  });
});

describe('photo', () => {
  const photo = createPhoto({
    page: UPRIGHT_PAGE,
    center: [50, 25],
    maxSize: 100,
    image: IMAGE,
  });

  test('keeps its aspect ratio when resized', () => {
    expect(moveHandle(photo, 'corner-2', [200, 60]).geometry.points).toEqual(
      parsePoints('0,0 200,100'),
    );
  });

  test('covers only the points inside it', () => {
    expect([
      isPointOnPhoto(photo, [99, 49]),
      isPointOnPhoto(photo, [99, 51]),
    ]).toEqual([true, false]);
  });
});

test.each([
  [
    'the same scale',
    { scale: createScale({ source: 'calibrated', ratio: 48 }), regions: [] },
    false,
  ],
  [
    'another scale',
    { scale: createScale({ source: 'note', ratio: 24 }), regions: [] },
    true,
  ],
  ['no scale', undefined, false],
])(
  'compares a measurement with a sheet that has %s',
  (description, sheetScale, expected) => {
    expect(hasScaleConflict(createTestDimension(), sheetScale)).toBe(expected);
  },
);

describe('dragging an end of a captured dimension', () => {
  const printed = createReading('captured', 126);
  const typed = createReading('typed', 126);

  test.each([
    [
      'flags the measured value',
      { readings: [printed] },
      ['D1', `4'-0"`, `printed 10'-6" (−6'-6")`],
    ],
    [
      'compares a field reading with the new span',
      { readings: [printed, typed] },
      ['D1', `10'-6" FIELD`, `dwg 4'-0" (+6'-6")`],
    ],
    [
      'removes the printed value where nothing is measured',
      { scale: null, readings: [printed] },
      ['D1', 'No reading'],
    ],
  ])('%s', (name, fields, expectedTexts) => {
    const reshaped = moveHandle(createTestDimension(fields), 'end', [172, 100]);

    expect(listTexts(reshaped)).toEqual(expectedTexts);
  });

  test('keeps the printed value if the drag corrects the span', () => {
    const dimension = createTestDimension({
      points: parsePoints('100,100 280,100'),
      readings: [printed, typed],
    });

    expect(moveHandle(dimension, 'end', [289, 100]).readings).toEqual([
      printed,
      typed,
    ]);
  });
});

test('an area over a photo is still over it after reopening', async () => {
  const area = createTestMarkup('area', parsePoints('0,0 90,0 0,90'), {
    isOverPhoto: true,
  });

  expect((await saveMarkups([area])).markups[0].isOverPhoto).toBe(true);
});
