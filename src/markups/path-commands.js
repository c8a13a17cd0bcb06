// Path commands are ['M', x, y], ['L', x, y], ['C', x1, y1, x2, y2, x, y] and ['Z'].
import { transformPoint } from '../geometry/matrix.js';
import { getPointOnCircle } from '../geometry/point.js';

const QUARTER_TURN = Math.PI / 2;
// The distance of a cubic Bézier's control points that approximates a quarter circle of radius 1.
const QUARTER_CIRCLE_CONTROL_DISTANCE = 0.5523;

export const createPolylineCommands = points =>
  points.map((point, index) => [index === 0 ? 'M' : 'L', point[0], point[1]]);

export const createPolygonCommands = points => [
  ...createPolylineCommands(points),
  ['Z'],
];

/** Returns a counterclockwise arc that continues from its own start point. Angles are in radians. */
export function createArcCommands(center, radius, startAngle, sweepAngle) {
  const curveCount = Math.ceil(sweepAngle / QUARTER_TURN);
  const stepAngle = sweepAngle / curveCount;
  const controlAngle = Math.atan((4 / 3) * Math.tan(stepAngle / 4));
  const controlRadius = radius / Math.cos(controlAngle);
  return Array.from({ length: curveCount }, (_, index) => {
    const angle = startAngle + index * stepAngle;
    return [
      'C',
      ...getPointOnCircle(center, controlRadius, angle + controlAngle),
      ...getPointOnCircle(
        center,
        controlRadius,
        angle + stepAngle - controlAngle,
      ),
      ...getPointOnCircle(center, radius, angle + stepAngle),
    ];
  });
}

export const createCircleCommands = (center, radius) => [
  ['M', center[0] + radius, center[1]],
  ...createArcCommands(center, radius, 0, 2 * Math.PI),
  ['Z'],
];

export function createRoundedRectCommands([left, bottom, right, top], radius) {
  const inset = radius * (1 - QUARTER_CIRCLE_CONTROL_DISTANCE);
  return [
    ['M', left + radius, bottom],
    ['L', right - radius, bottom],
    ['C', right - inset, bottom, right, bottom + inset, right, bottom + radius],
    ['L', right, top - radius],
    ['C', right, top - inset, right - inset, top, right - radius, top],
    ['L', left + radius, top],
    ['C', left + inset, top, left, top - inset, left, top - radius],
    ['L', left, bottom + radius],
    ['C', left, bottom + inset, left + inset, bottom, left + radius, bottom],
    ['Z'],
  ];
}

/** Returns the end and control points of `commands`, whose convex hull contains the path. */
export function getCommandPoints(commands) {
  const points = [];
  for (const command of commands) {
    for (let index = 1; index < command.length; index += 2) {
      points.push([command[index], command[index + 1]]);
    }
  }
  return points;
}

export function transformCommands(matrix, commands) {
  return commands.map(command => {
    const transformed = [command[0]];
    for (let index = 1; index < command.length; index += 2) {
      const point = transformPoint(matrix, [
        command[index],
        command[index + 1],
      ]);
      transformed.push(point[0], point[1]);
    }
    return transformed;
  });
}
