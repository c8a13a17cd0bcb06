import { preferPrintedEnd } from '../../src/scale/printed-ends.js';

const ANALYSIS = {
  printedDimensions: [{ start: [100, 100], end: [172, 100] }],
};
const TICK_EDGE = [100.6, 100];

test.each([
  ['moves to the printed end where the two look like one point', 6, [100, 100]],
  ['stays where the zoom separates the two', 1, TICK_EDGE],
])("a snap on a tick's edge %s", (name, tolerance, expectedPoint) => {
  const snap = { kind: 'intersection', point: TICK_EDGE };

  expect(
    preferPrintedEnd({ analysis: ANALYSIS, snap, point: TICK_EDGE, tolerance })
      .point,
  ).toEqual(expectedPoint);
});

test('of two printed ends beside the snap, the one nearer to the finger wins', () => {
  const analysis = {
    printedDimensions: [{ start: [100, 100], end: [102, 100] }],
  };
  const snap = { kind: 'intersection', point: TICK_EDGE };

  expect(
    preferPrintedEnd({ analysis, snap, point: [101.2, 100], tolerance: 6 })
      .point,
  ).toEqual([102, 100]);
});
