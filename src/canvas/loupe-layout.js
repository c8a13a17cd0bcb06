import { clampNumber } from '../core/clamp.js';
import { transformPoint } from '../geometry/matrix.js';
import { getPageTransform } from '../geometry/page-transform.js';
import { addPoints, getDistance } from '../geometry/point.js';
import { expandRect, getRectCenter } from '../geometry/rect.js';
import { colors } from '../ui/theme.js';
import {
  createViewport,
  getContainmentShift,
  getUserToScreenMatrix,
} from './viewport.js';

export const LOUPE_RADIUS_PX = 68;
export const LOUPE_LABEL_HEIGHT_PX = 38;

const FINGER_DISTANCE_PX = 150;
const MAGNIFICATION = 3;
// Keeps the loupe useful on a large sheet at fit zoom.
const MIN_LOUPE_SCALE = 1.5;
const MIN_LINE_WIDTH_PX = 1;
const MAX_LINE_WIDTH_PX = 5;
const MAX_SEGMENT_COUNT = 1500;

export const getLoupeScale = viewport =>
  Math.max(MAGNIFICATION * viewport.scale, MIN_LOUPE_SCALE);

/** Returns a position above the finger, or beside it near the top of `area`. The hand would cover one below it. */
export function getLoupeCenter([x, y], area) {
  const centerArea = expandRect(area, -LOUPE_RADIUS_PX);
  centerArea[1] += LOUPE_LABEL_HEIGHT_PX;
  const offsetY = clampNumber(y - centerArea[1], 0, FINGER_DISTANCE_PX);
  const offsetX = Math.sqrt(FINGER_DISTANCE_PX ** 2 - offsetY ** 2);
  const signX =
    x - FINGER_DISTANCE_PX >= centerArea[0] || x > getRectCenter(area)[0]
      ? -1
      : 1;
  const center = [x + signX * offsetX, y - offsetY];
  return addPoints(
    center,
    getContainmentShift([...center, ...center], centerArea),
  );
}

/** Returns the loupe's `center` on the canvas, and the `rect`, `scale` and `userToScreen` of what it shows. */
export function getLoupeLayout({ cursor, page, viewport, area }) {
  const center = getLoupeCenter(cursor.screenPoint, area);
  const scale = getLoupeScale(viewport);
  const displayPoint = transformPoint(
    getPageTransform(page).userToDisplay,
    cursor.point,
  );
  return {
    center,
    scale,
    rect: expandRect(
      [...cursor.point, ...cursor.point],
      LOUPE_RADIUS_PX / scale,
    ),
    userToScreen: getUserToScreenMatrix(
      page,
      createViewport(displayPoint, center, scale),
    ),
  };
}

// Above MAX_SEGMENT_COUNT, as in dense hatching, the longest segments are selected.
function selectSegments(linework, rect) {
  const indices = linework.searchSegments(rect);
  if (indices.length <= MAX_SEGMENT_COUNT) {
    return indices;
  }
  const lengths = indices.map(index =>
    getDistance(...linework.getSegment(index)),
  );
  const minLength =
    Float64Array.from(lengths).sort()[lengths.length - MAX_SEGMENT_COUNT];
  return indices.filter((index, position) => lengths[position] >= minLength);
}

/** Returns a display list of the linework in the loupe: one path for each line width. */
export function buildLineworkItems(linework, { rect, scale }) {
  const commandsByWidthPx = new Map();
  for (const index of selectSegments(linework, rect)) {
    const widthPx = clampNumber(
      Math.round(linework.lineWidths[index] * scale),
      MIN_LINE_WIDTH_PX,
      MAX_LINE_WIDTH_PX,
    );
    if (!commandsByWidthPx.has(widthPx)) {
      commandsByWidthPx.set(widthPx, []);
    }
    const [start, end] = linework.getSegment(index);
    commandsByWidthPx
      .get(widthPx)
      .push(['M', start[0], start[1]], ['L', end[0], end[1]]);
  }
  return Array.from(commandsByWidthPx, ([widthPx, commands]) => ({
    type: 'path',
    commands,
    stroke: {
      color: colors.text,
      opacity: 1,
      width: widthPx / scale,
      isRound: true,
    },
  }));
}
