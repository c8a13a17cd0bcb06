import {
  buildInitialsBadges,
  buildScaleConflictBadges,
} from '../../src/canvas/badges.js';
import { createCoveredTextCounter } from '../../src/markups/label-obstacles.js';
import { createScale } from '../../src/scale/scale.js';
import { createSheetScale } from '../../src/scale/sheet-scale.js';
import {
  createTestDimension,
  createTestMarkup,
  UPRIGHT_CONTEXT,
} from '../../test-utils/markup-fixtures.js';

const VIEW = {
  context: UPRIGHT_CONTEXT,
  pixelSize: 1,
  countCoveredTexts: () => 0,
  visibleRect: [0, 0, 612, 792],
};

const listTexts = items => items.flatMap(({ text }) => text ?? []);

test("one author's neighbouring strokes share a badge, and another author's do not", () => {
  const markups = ['PL', 'PL', 'SF'].map((initials, index) => ({
    ...createTestMarkup('pen', [
      [20 + 10 * index, 20],
      [25 + 10 * index, 40],
    ]),
    authorId: initials,
    authorInitials: initials,
  }));

  expect(listTexts(buildInitialsBadges({ ...VIEW, markups }))).toEqual([
    'PL',
    'SF',
  ]);
});

test('initials move to the right of a markup that has printed text at its top left', () => {
  const markups = [
    createTestMarkup('region', [
      [100, 100],
      [200, 200],
    ]),
  ];
  const linework = { textRuns: [{ bounds: [60, 180, 140, 230] }] };
  const countCoveredTexts = createCoveredTextCounter({
    context: UPRIGHT_CONTEXT,
    markups,
    linework,
  });

  const items = buildInitialsBadges({ ...VIEW, markups, countCoveredTexts });

  expect(items.find(({ text }) => text).matrix[4]).toBeGreaterThan(200);
});

test.each([
  [48, []],
  [24, ['Scale differs']],
])(
  'a 1:48 dimension on a 1:%d sheet has the warnings %j',
  (ratio, expected) => {
    const sheetScale = createSheetScale(
      createScale({ source: 'note', ratio, unit: 'in' }),
    );

    const items = buildScaleConflictBadges({
      ...VIEW,
      markups: [createTestDimension()],
      sheetScale,
    });

    expect(listTexts(items)).toEqual(expected);
  },
);
