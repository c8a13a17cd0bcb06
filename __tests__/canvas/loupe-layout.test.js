import fc from 'fast-check';
import {
  getLoupeCenter,
  LOUPE_RADIUS_PX,
} from '../../src/canvas/loupe-layout.js';
import { getDistance } from '../../src/geometry/point.js';
import { expandRect, isPointInRect } from '../../src/geometry/rect.js';

const FINGER_RADIUS_PX = 22;

describe.each([
  ['tablet', [16, 64, 1178, 700]],
  ['phone', [16, 110, 377, 700]],
])('on a %s', (deviceName, area) => {
  const fingerPoints = fc.tuple(
    fc.integer({ min: area[0], max: area[2] }),
    fc.integer({ min: area[1], max: area[3] }),
  );
  const assertForAllFingerPoints = predicate =>
    fc.assert(fc.property(fingerPoints, predicate), { seed: 1, numRuns: 2000 });

  test('the loupe is never under the finger', () => {
    assertForAllFingerPoints(
      point =>
        getDistance(getLoupeCenter(point, area), point) >
        LOUPE_RADIUS_PX + FINGER_RADIUS_PX,
    );
  });

  test('the loupe stays inside the uncovered area', () => {
    assertForAllFingerPoints(point =>
      isPointInRect(
        getLoupeCenter(point, area),
        expandRect(area, 1 - LOUPE_RADIUS_PX),
      ),
    );
  });
});
