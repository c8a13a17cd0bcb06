import { toRadians } from '../src/geometry/angle.js';
import { getPointOnCircle } from '../src/geometry/point.js';
import { readLinework } from '../src/linework/read-linework.js';
import { buildPdf } from './pdf-fixtures.js';
import { openPdfBytes } from './pdf-syntax.js';
import { roundNestedNumbers } from './rounding.js';

/** Resolves to the linework of a one-page PDF. `page` and the other options are those of buildPdf. */
export async function readFixtureLinework(page, { signal, ...options } = {}) {
  const bytes = await buildPdf([page], options);
  const pdfFile = await openPdfBytes(bytes);
  return readLinework({ pdfFile, page: await pdfFile.getPage(0), signal });
}

/** Three decimals, because linework coordinates are 32-bit floats. */
export const roundNumbers = value => roundNestedNumbers(value, 3);

/** Resolves to the page's segments as rounded [x1, y1, x2, y2]. */
export async function readFixtureSegments(page, options) {
  const linework = await readFixtureLinework(page, options);
  return Array.from({ length: linework.segmentCount }, (_, index) =>
    roundNumbers(linework.getSegment(index).flat()),
  );
}

/** Resolves to the text of each of the page's runs. */
export async function readFixtureTexts(page, options) {
  const { textRuns } = await readFixtureLinework(page, options);
  return textRuns.map(run => run.text);
}

/** Returns the operators that construct a path through `points`, without painting it. */
export const buildPolylineContent = points =>
  points
    .map(
      ([x, y], index) =>
        `${x.toFixed(4)} ${y.toFixed(4)} ${index === 0 ? 'm' : 'l'}`,
    )
    .join(' ');

/** Returns the vertices of an arc from angle 0, as a plotter flattens it. */
export const getArcPoints = ({ center, radius, chordCount, degrees = 360 }) =>
  Array.from({ length: chordCount + 1 }, (_, index) =>
    getPointOnCircle(center, radius, toRadians((index / chordCount) * degrees)),
  );
