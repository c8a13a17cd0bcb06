import { matchesAppearance } from '../../src/markups/desktop-appearance.js';
import {
  COMMON_ENTRIES,
  openAnnotations,
  toPdfString,
} from '../../test-utils/desktop-annotation-fixtures.js';

const createFreeText = (minX, maxX) => ({
  ...COMMON_ENTRIES,
  Subtype: 'FreeText',
  Contents: toPdfString('Verify'),
  Rect: [minX, 0, maxX, 12],
});

test.each([
  ['the same width at another position', 256.35, true],
  ['another width', 260, false],
])(
  'compares the appearance with a text box of %s',
  async (_, maxX, isMatchExpected) => {
    const { markups } = await openAnnotations([
      createFreeText(194.38, 246.35),
      createFreeText(204.38, maxX),
    ]);
    const [original, copy] = Object.values(markups);

    expect(matchesAppearance(copy, original.appearance)).toBe(isMatchExpected);
  },
);
