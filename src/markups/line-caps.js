import {
  getDirection,
  getDistance,
  offsetPoint,
  scaleVector,
} from '../geometry/point.js';
import { createFillItem, createStrokeItem } from './display-list.js';
import { createFrame } from './frames.js';
import {
  createCircleCommands,
  createPolygonCommands,
  createPolylineCommands,
  transformCommands,
} from './path-commands.js';

const CAP_LENGTH_EM = 0.8;
const MIN_CAP_LENGTH_IN_LINE_WIDTHS = 5;

// Each shape is one unit long. The line arrives from negative x and ends at the origin.
// `lineInset` shortens the line, whose square end would otherwise blunt an arrow's tip.
const CAPS = {
  arrow: {
    lineEnding: 'ClosedArrow',
    commands: createPolygonCommands([
      [-1, 0.33],
      [0, 0],
      [-1, -0.33],
    ]),
    createItem: createFillItem,
    lineInset: 0.8,
  },
  tick: {
    lineEnding: 'Slash',
    commands: createPolylineCommands([
      [-0.45, -0.45],
      [0.45, 0.45],
    ]),
    createItem: (commands, style) =>
      createStrokeItem(commands, { ...style, width: style.width * 1.6 }),
    lineInset: 0,
  },
  dot: {
    lineEnding: 'Circle',
    commands: createCircleCommands([0, 0], 0.32),
    createItem: createFillItem,
    lineInset: 0,
  },
  open: {
    lineEnding: 'OpenArrow',
    commands: createPolylineCommands([
      [-0.9, 0.42],
      [0, 0],
      [-0.9, -0.42],
    ]),
    createItem: createStrokeItem,
    lineInset: 0,
  },
  none: { lineEnding: 'None', lineInset: 0 },
};

export const CAP_STYLES = Object.keys(CAPS);

/** Returns the PDF /LE name of `capStyle`. */
export const getLineEnding = capStyle => CAPS[capStyle].lineEnding;

export const getCapStyle = lineEnding =>
  CAP_STYLES.find(capStyle => getLineEnding(capStyle) === lineEnding) ?? 'none';

export const getCapLength = ({ fontSize, width }) =>
  Math.max(fontSize * CAP_LENGTH_EM, width * MIN_CAP_LENGTH_IN_LINE_WIDTHS);

/** Returns how far before the tip of its cap a line must end. */
export const getLineInset = style =>
  CAPS[style.capStyle].lineInset * getCapLength(style);

/** Returns the display items of `style.capStyle` at `tip`, pointing along the unit vector `direction`. */
export function buildCap(tip, direction, style) {
  const { commands, createItem } = CAPS[style.capStyle];
  if (!commands) return [];
  const matrix = createFrame(tip, scaleVector(direction, getCapLength(style)));
  return [
    createItem(transformCommands(matrix, commands), {
      ...style,
      dash: undefined,
    }),
  ];
}

/** Returns the cap at `tip` and the point at which the line from `neighbor` must end. */
function buildEnd(tip, neighbor, style) {
  const direction = getDirection(neighbor, tip);
  const inset = Math.min(getLineInset(style), getDistance(neighbor, tip));
  return {
    point: offsetPoint(tip, direction, -inset),
    items: buildCap(tip, direction, style),
  };
}

/** Draws `style.capStyle` at the last of `points` and `style.startCapStyle`, if any, at the first. */
export function buildCappedPolyline(points, style) {
  const start = buildEnd(points[0], points[1], {
    ...style,
    capStyle: style.startCapStyle ?? 'none',
  });
  const end = buildEnd(points.at(-1), points.at(-2), style);
  const commands = createPolylineCommands([
    start.point,
    ...points.slice(1, -1),
    end.point,
  ]);
  return [createStrokeItem(commands, style), ...start.items, ...end.items];
}
