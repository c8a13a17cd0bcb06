// Content streams that imitate how CAD programs plot dimensions and views.
import { StandardFontEmbedder, StandardFonts } from '@cantoo/pdf-lib';
import { toRadians } from '../src/geometry/angle.js';
import { analyzeSheet } from '../src/scale/analyze-sheet.js';
import { resolveScale } from '../src/scale/sheet-scale.js';
import { readFixtureLinework } from './linework-fixtures.js';
import { buildTextContent } from './pdf-fixtures.js';

const SHEET_BOX = [0, 0, 1224, 792];
const HELVETICA = StandardFontEmbedder.for(StandardFonts.Helvetica);

export const drawLine = (x1, y1, x2, y2) => `${x1} ${y1} m ${x2} ${y2} l S`;

export const transformContent = (matrix, ...parts) =>
  `q ${matrix.map(value => value.toFixed(8)).join(' ')} cm\n${parts.flat().join('\n')}\nQ`;

export function placeContent([x, y], content, angleDegrees = 0) {
  const angle = toRadians(angleDegrees);
  return transformContent(
    [Math.cos(angle), Math.sin(angle), -Math.sin(angle), Math.cos(angle), x, y],
    content,
  );
}

export const drawCenteredText = (text, x, y) =>
  buildTextContent(text, [x - HELVETICA.widthOfTextAtSize(text, 10) / 2, y]);

/** Each is drawn at the origin, for the left end of a span. */
export const TERMINATORS = {
  tick: drawLine(-3, -3, 3, 3),
  'tick in two halves': `${drawLine(0, 0, 3, 3)} ${drawLine(0, 0, -3, -3)}`,
  'filled tick': '-3 -2.4 m -2.4 -3 l 3 2.4 l 2.4 3 l f',
  'filled arrow': '0 0 m 8 1.5 l 8 -1.5 l f',
  'open arrow': `${drawLine(0, 0, 7, 2.5)} ${drawLine(0, 0, 7, -2.5)}`,
  'filled dot': '2 0 m 2 2.67 -2 2.67 -2 0 c -2 -2.67 2 -2.67 2 0 c f',
  'pen dot': 'q 1 J 3 w 0 0 m 0 0 l S Q',
};

/** Draws the witness lines and terminators of a span from [0, 0] to [spanPt, 0]. */
export const drawEnds = (spanPt, terminator = TERMINATORS.tick) => [
  drawLine(0, -30, 0, 4),
  drawLine(spanPt, -30, spanPt, 4),
  terminator,
  placeContent([spanPt, 0], terminator, 180),
];

export const drawDimension = (text, spanPt, terminator) => [
  ...drawEnds(spanPt, terminator),
  drawLine(0, 0, spanPt, 0),
  drawCenteredText(text, spanPt / 2, 3),
];

/** Draws a chain of `[text, spanPt]` pairs from the origin. */
export function drawChain(links) {
  let x = 0;
  return links.map(([text, spanPt]) => {
    x += spanPt;
    return placeContent([x - spanPt, 0], drawDimension(text, spanPt));
  });
}

/** Draws a 300 by 150 pt box at `origin`, with a chain of `inches` at `ratio` above it and `note` below it. */
export function drawView(
  origin,
  { note, ratio, inches = ratio ? [12, 15, 21] : [] },
) {
  return placeContent(origin, [
    '0 0 300 150 re S',
    placeContent(
      [0, 182],
      drawChain(inches.map(value => [`${value}"`, (value * 72) / ratio])),
    ),
    note ? buildTextContent(note, [0, -40]) : '',
  ]);
}

/** Resolves to the analysis of a 17 by 11 inch sheet that holds `content`. */
export async function analyzeContent(content, options = {}) {
  const { unit = 'ft-in', desktopViewports, signal, ...pageOptions } = options;
  const page = {
    mediaBox: SHEET_BOX,
    rotation: 0,
    userUnit: 1,
    ...pageOptions,
  };
  const linework = await readFixtureLinework({
    ...page,
    content: ['0.3 w', content].flat(Infinity).join('\n'),
  });
  return analyzeSheet({
    linework,
    page: { ...page, cropBox: page.mediaBox },
    units: { unit, precision: 16 },
    desktopViewports,
    signal,
  });
}

/** Returns the ratio that `sheetScale` measures with at `point`, null if not to scale, or else the status. */
export function getRatioAt(sheetScale, point) {
  const { status, scale } = resolveScale(sheetScale, [point]);
  return scale ? scale.ratio && Number(scale.ratio.toFixed(3)) : status;
}
