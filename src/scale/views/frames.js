// Finds the sheet border and the lines that divide it into cells. A frame line is a rectangle of zero width or height.
import { getDistance } from '../../geometry/point.js';
import { expandRect, isPointInRect } from '../../geometry/rect.js';
import { mergeIntervals } from '../dimensions/axis.js';

// Fractions of the page's size.
const MIN_SEGMENT_FRACTION = 0.015;
const MIN_DIVIDER_FRACTION = 0.1;
const MAX_JOINT_GAP_FRACTION = 0.004;
// The sheet's border, and the inner edge of a title block.
const BORDER_RULES = [
  { minLengthFraction: 0.75, maxInsetFraction: 0.08 },
  { minLengthFraction: 0.88, maxInsetFraction: 0.2 },
];

const STRAIGHTNESS_TOLERANCE_PT = 0.25;
// The clock is read once per batch.
const BATCH_COORDINATE_COUNT = 16_384;

/** Returns two maps, for horizontal and vertical segments, from a rounded position to intervals. */
async function collectIntervals(
  { coordinates, segmentCount },
  minLength,
  slicer,
) {
  const intervalsByAxis = [new Map(), new Map()];
  for (let offset = 0; offset < segmentCount * 4; offset += 4) {
    if (offset % BATCH_COORDINATE_COUNT === 0 && slicer.isSliceExpired())
      await slicer.yieldToEventLoop();
    const width = Math.abs(coordinates[offset + 2] - coordinates[offset]);
    const height = Math.abs(coordinates[offset + 3] - coordinates[offset + 1]);
    if (
      width + height < minLength ||
      Math.min(width, height) > STRAIGHTNESS_TOLERANCE_PT
    )
      continue;
    const axis = width > height ? 0 : 1;
    const position = Math.round(coordinates[offset + 1 - axis]);
    const ends = [coordinates[offset + axis], coordinates[offset + 2 + axis]];
    if (!intervalsByAxis[axis].has(position))
      intervalsByAxis[axis].set(position, []);
    intervalsByAxis[axis].get(position).push(ends.sort((a, b) => a - b));
  }
  return intervalsByAxis;
}

function createLine(axis, position, [start, end], pageRect) {
  const getPageSize = index => pageRect[index + 2] - pageRect[index];
  const inset = Math.min(
    position - pageRect[1 - axis],
    pageRect[3 - axis] - position,
  );
  const lengthFraction = (end - start) / getPageSize(axis);
  return {
    rect:
      axis === 0
        ? [start, position, end, position]
        : [position, start, position, end],
    axis,
    lengthFraction,
    isBorder: BORDER_RULES.some(
      rule =>
        lengthFraction >= rule.minLengthFraction &&
        inset <= rule.maxInsetFraction * getPageSize(1 - axis),
    ),
  };
}

/** Spreads from the border to each line whose two ends meet the frame, or another such line in a corner. */
async function selectFrameLines(lines, maxGap, slicer) {
  const frameLines = new Set(lines.filter(({ isBorder }) => isBorder));
  const freeEnds = new Map(
    lines.map(line => [line, [line.rect.slice(0, 2), line.rect.slice(2)]]),
  );
  // Iterating a Set also visits the lines added meanwhile.
  for (const frameLine of frameLines) {
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
    const contactRect = expandRect(frameLine.rect, maxGap);
    for (const line of lines) {
      if (!freeEnds.get(line).some(end => isPointInRect(end, contactRect)))
        continue;
      const ends = freeEnds
        .get(line)
        .filter(end => !isPointInRect(end, contactRect));
      freeEnds.set(line, ends);
      const formsCorner = other =>
        other !== line &&
        freeEnds.get(other).length === 1 &&
        getDistance(freeEnds.get(other)[0], ends[0]) <= maxGap &&
        other.axis !== line.axis;
      if (ends.length === 0 || lines.some(formsCorner)) frameLines.add(line);
    }
  }
  return [...frameLines];
}

/** Returns the border lines and the long lines that divide the space between them. */
export async function findFrameLines({ linework, pageRect, pageSize, slicer }) {
  const maxGap = MAX_JOINT_GAP_FRACTION * pageSize;
  const intervalsByAxis = await collectIntervals(
    linework,
    MIN_SEGMENT_FRACTION * pageSize,
    slicer,
  );
  const lines = intervalsByAxis
    .flatMap((intervalsByPosition, axis) =>
      [...intervalsByPosition].flatMap(([position, intervals]) =>
        mergeIntervals(intervals, maxGap).map(interval =>
          createLine(axis, position, interval, pageRect),
        ),
      ),
    )
    .filter(({ lengthFraction }) => lengthFraction >= MIN_DIVIDER_FRACTION);

  const frameLines = await selectFrameLines(lines, maxGap, slicer);
  return frameLines.map(({ rect }) => rect);
}

/** Returns the rectangle around `point` that the nearest frame lines, or the edges of `pageRect`, enclose. */
export function findCell([x, y], frameLines, pageRect) {
  const cell = [...pageRect];
  for (const [minX, minY, maxX, maxY] of frameLines) {
    if (minX < x && x < maxX) {
      if (minY < y) cell[1] = Math.max(cell[1], minY);
      else cell[3] = Math.min(cell[3], minY);
    } else if (minY < y && y < maxY) {
      if (minX < x) cell[0] = Math.max(cell[0], minX);
      else cell[2] = Math.min(cell[2], minX);
    }
  }
  return cell;
}
