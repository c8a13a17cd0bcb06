import fc from 'fast-check';
import { findSnap } from '../../src/linework/find-snap.js';
import { matchesBruteForce } from '../../test-utils/brute-force-snap.js';
import {
  buildPolylineContent,
  getArcPoints,
  readFixtureLinework,
  roundNumbers,
} from '../../test-utils/linework-fixtures.js';

const HORIZONTAL_LINE = '100 100 m 400 100 l S';
const BEZIER_ARCH = '100 100 m 100 300 400 300 400 100 c S';

async function findFixtureSnap(content, point, options) {
  const linework = await readFixtureLinework(content);
  return roundNumbers(findSnap({ linework, point, tolerance: 12, ...options }));
}

const strokeArc = options =>
  `${buildPolylineContent(getArcPoints({ center: [200, 200], ...options }))} S`;

describe('intersections', () => {
  test.each([
    ['a crossing', '150 50 m 150 400 l S'],
    ['a line that ends on another', '150 100 m 150 400 l S'],
    ['a line that stops a plotter step short', '150 100.06 m 150 400 l S'],
    ['a crossing beside a nearer endpoint', '150 50 m 150 104 l S'],
    [
      'the crossing under a filled tick',
      '150 50 m 150 400 l S 144 95 m 155 106 l 156 105 l 145 94 l f',
    ],
    ['the nearer of two crossings', '158 50 m 158 400 l 150 50 m 150 400 l S'],
  ])('snaps to %s', async (_, content) => {
    expect(
      await findFixtureSnap(`${HORIZONTAL_LINE} ${content}`, [152, 103]),
    ).toEqual({
      kind: 'intersection',
      point: [150, 100],
    });
  });

  test('does not extend a line to an intersection', async () => {
    expect(
      await findFixtureSnap(
        `${HORIZONTAL_LINE} 150 102 m 150 400 l S`,
        [151, 101],
      ),
    ).toEqual({
      kind: 'endpoint',
      point: [150, 102],
    });
  });

  test.each([
    [[88, 100], { kind: 'intersection', point: [100, 100] }],
    [[87.9, 100], null],
    [[91, 91], null],
  ])('measures the tolerance from %j as a radius', async (point, expected) => {
    expect(await findFixtureSnap('100 100 50 50 re S', point)).toEqual(
      expected,
    );
  });
});

describe('endpoints', () => {
  test('snaps to the joint of collinear lines as an endpoint', async () => {
    expect(
      await findFixtureSnap(
        `${HORIZONTAL_LINE} 400 100 m 500 100 l S`,
        [403, 102],
      ),
    ).toEqual({
      kind: 'endpoint',
      point: [400, 100],
    });
  });

  test("snaps to the user's own point if it is nearer", async () => {
    expect(
      await findFixtureSnap(HORIZONTAL_LINE, [104, 104], {
        extraPoints: [[105, 106]],
      }),
    ).toEqual({
      kind: 'endpoint',
      point: [105, 106],
    });
  });

  test("snaps to the user's own point without linework", () => {
    const snap = findSnap({
      linework: null,
      point: [0, 0],
      tolerance: 12,
      extraPoints: [[3, 4]],
    });

    expect(snap).toEqual({ kind: 'endpoint', point: [3, 4] });
  });
});

describe('curves', () => {
  const circlePoints = getArcPoints({
    center: [200, 200],
    radius: 40,
    chordCount: 32,
  });
  const separateChords = circlePoints
    .slice(1)
    .map(
      (point, index) =>
        `${buildPolylineContent([circlePoints[index], point])} S`,
    );
  const bezierCircle =
    '240 200 m 240 222 222 240 200 240 c 178 240 160 222 160 200 c 160 178 178 160 200 160 c 222 160 240 178 240 200 c S';

  test.each([
    ['Bezier curves', bezierCircle],
    ['a flattened polyline', strokeArc({ radius: 40, chordCount: 32 })],
    ['separately stroked chords', separateChords.join(' ')],
    [
      'two overprinted approximations',
      `${bezierCircle} ${strokeArc({ radius: 40, chordCount: 30 })}`,
    ],
  ])('finds no snap around a circle of %s', async (_, content) => {
    const linework = await readFixtureLinework(content);

    const snaps = circlePoints.map(point =>
      findSnap({ linework, point, tolerance: 12 }),
    );

    expect(snaps.filter(Boolean)).toEqual([]);
  });

  test.each([
    ['a Bezier curve', BEZIER_ARCH, [400, 100]],
    [
      'a flattened arc',
      strokeArc({ radius: 40, chordCount: 8, degrees: 90 }),
      [200, 240],
    ],
  ])('snaps to the end of %s', async (_, content, point) => {
    expect(
      await findFixtureSnap(content, [point[0] + 5, point[1] + 5]),
    ).toEqual({ kind: 'endpoint', point });
  });

  test('snaps to a line that crosses a curve', async () => {
    const snap = await findFixtureSnap(
      `${BEZIER_ARCH} 250 0 m 250 400 l S`,
      [252, 253],
    );

    expect(snap).toEqual({
      kind: 'intersection',
      point: [250, expect.closeTo(250, 1)],
    });
  });

  test.each([
    ['an octagon', { radius: 5, chordCount: 8 }],
    ['a faceted counter', { radius: 150, chordCount: 16 }],
  ])('keeps the corners of %s', async (_, arc) => {
    const point = [200, 200 + arc.radius];

    expect(await findFixtureSnap(strokeArc(arc), point)).toEqual({
      kind: 'intersection',
      point,
    });
  });
});

describe('perpendiculars', () => {
  const diagonalLine = '100 100 m 300 300 l S';

  test("snaps to the pointer's foot on a line, without a guide", async () => {
    expect(await findFixtureSnap(diagonalLine, [204, 196])).toEqual({
      kind: 'perpendicular',
      point: [200, 200],
    });
  });

  test.each([
    [
      "the anchor's foot on a line",
      diagonalLine,
      [300, 100],
      [207, 204],
      [200, 200],
    ],
    ['the horizontal through the anchor', '', [50, 60], [200, 65], [200, 60]],
    ['the vertical through the anchor', '', [50, 60], [45, 300], [50, 300]],
    [
      'the point where the horizontal meets a line',
      diagonalLine,
      [50, 200],
      [205, 203],
      [200, 200],
    ],
    [
      "the normal of the anchor's line",
      diagonalLine,
      [200, 200],
      [252, 152],
      [250, 150],
    ],
    [
      "the extension of the anchor's line",
      diagonalLine,
      [200, 200],
      [402, 398],
      [400, 400],
    ],
  ])(
    'snaps to %s, with a guide',
    async (_, content, anchor, pointer, point) => {
      expect(await findFixtureSnap(content, pointer, { anchor })).toEqual({
        kind: 'perpendicular',
        point,
        guide: [anchor, point],
      });
    },
  );

  test('finds nothing away from every line and axis', async () => {
    expect(
      await findFixtureSnap(diagonalLine, [400, 150], { anchor: [50, 60] }),
    ).toBeNull();
  });
});

test('gives the same answers as a brute-force search', async () => {
  // Whole numbers in a small square make lines that touch, overlap and coincide.
  const coordinate = fc.integer({ min: 100, max: 220 });
  const point = fc.tuple(coordinate, coordinate);
  const step = fc.integer({ min: -9, max: 9 });
  const shape = fc.oneof(
    fc
      .array(point, { minLength: 2, maxLength: 3 })
      .map(points => `${buildPolylineContent(points)} S`),
    fc
      .tuple(point, step, step)
      .map(([[x, y], dx, dy]) => `${x} ${y} m ${x + dx} ${y + dy} l S`),
    fc
      .tuple(point, step, step, fc.constantFrom('S', 'f', 'f 0.5 g', 'f 1 g'))
      .map(
        ([[x, y], dx, dy, paint]) =>
          `${x} ${y} ${3 * dx} ${3 * dy} re ${paint}`,
      ),
    fc
      .record({
        center: point,
        radius: fc.integer({ min: 2, max: 30 }),
        chordCount: fc.integer({ min: 6, max: 30 }),
        degrees: fc.constantFrom(90, 360),
      })
      .map(strokeArc),
  );
  const query = fc.record({
    point,
    tolerance: fc.constantFrom(0.4, 3.3, 12.1, 45.5),
  });

  const property = fc.asyncProperty(
    fc.array(shape, { maxLength: 60, size: 'max' }),
    fc.array(query, { minLength: 20, maxLength: 20 }),
    async (shapes, queries) => {
      const linework = await readFixtureLinework(`1 g ${shapes.join('\n')}`);
      const mismatches = queries.filter(
        options =>
          !matchesBruteForce(
            { linework, ...options },
            findSnap({ linework, ...options }),
          ),
      );
      expect(mismatches).toEqual([]);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 100 });
});
