import {
  getInteriorPoint,
  getPolygonArea,
  getPolylineLength,
  isPointInPolygon,
  isSelfIntersecting,
} from '../../src/geometry/polygon.js';
import { parsePoints } from '../../test-utils/markup-fixtures.js';

const U_SHAPE = parsePoints('0,0 30,0 30,30 20,30 20,10 10,10 10,30 0,30');

test('gives the same area in either winding order', () => {
  expect(getPolygonArea(U_SHAPE)).toBe(700);
  expect(getPolygonArea([...U_SHAPE].reverse())).toBe(700);
});

test('does not close a polyline when measuring it', () => {
  expect(getPolylineLength(parsePoints('0,0 3,4 3,10'))).toBe(11);
});

test('excludes the notch of a concave polygon', () => {
  expect(isPointInPolygon([15, 20], U_SHAPE)).toBe(false);
  expect(isPointInPolygon([5, 20], U_SHAPE)).toBe(true);
});

test('puts the interior point of a rectangle at its centre', () => {
  expect(getInteriorPoint(parsePoints('0,0 10,0 10,80 0,80'))).toEqual([5, 40]);
});

test('puts the interior point of a U shape in one of its arms', () => {
  expect(getInteriorPoint(U_SHAPE)).toEqual([5, 15]);
});

test.each([
  ['a triangle', '0,0 10,0 0,10', false],
  ['a concave outline', U_SHAPE.join(' '), false],
  ['a repeated vertex', '0,0 10,0 10,0 10,10 0,10 0,0', false],
  ['collinear vertices', '0,0 5,0 7,0 10,0 10,10', false],
  ['a bow tie', '0,0 10,10 10,0 0,10', true],
  ['a crossing exactly at a vertex', '0,0 5,5 10,10 10,0 0,10', true],
  ['an outline traced twice', '0,0 10,0 0,10 0,0 10,0 0,10', true],
])('tests %s for self-intersection', (description, points, expected) => {
  expect(isSelfIntersecting(parsePoints(points))).toBe(expected);
});
