// A sheet with two views side by side. LEFT_POINT and RIGHT_POINT each lie in one of them.
import { calibrateScale } from '../src/scale/scale.js';
import { analyzeContent, drawView, getRatioAt } from './scale-fixtures.js';

export const NOTE_12 = `SCALE: 1" = 1'-0"`;
export const NOTE_24 = `SCALE: 1/2" = 1'-0"`;
export const VIEW_12 = { note: NOTE_12, ratio: 12 };
export const VIEW_24 = { note: NOTE_24, ratio: 24 };
export const LEFT_POINT = [380, 220];
export const RIGHT_POINT = [980, 220];

export const drawViews = (left, right) => [
  drawView([100, 200], left),
  drawView([700, 200], right),
];

export const analyzeViews = (left, right, ...extras) =>
  analyzeContent([drawViews(left, right), extras]);

export const getRatios = (sheetScale, points = [LEFT_POINT, RIGHT_POINT]) =>
  points.map(point => getRatioAt(sheetScale, point));

export const calibrateScaleAt = ([x, y], ratio) =>
  calibrateScale({
    start: [x - 72, y],
    end: [x, y],
    knownLengthMm: ratio * 25.4,
    unit: 'in',
  });
