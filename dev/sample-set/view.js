import { toRadians } from '../../src/geometry/angle.js';
import {
  getDirection,
  getDistance,
  getMidpoint,
  getNormal,
  getPointOnCircle,
  offsetPoint,
} from '../../src/geometry/point.js';
import { MM_PER_POINT, MM_PER_UNIT } from '../../src/units/constants.js';
import { formatLength } from '../../src/units/format-length.js';
import { LINE_WIDTHS } from './sheet.js';

export const FINE_LINE = { width: LINE_WIDTHS.fine };
export const THIN_LINE = { width: LINE_WIDTHS.thin };
export const HEAVY_LINE = { width: LINE_WIDTHS.heavy };
export const HIDDEN_LINE = { ...FINE_LINE, gray: 0.35, dashPattern: [5, 3] };

const HATCH_SPACING_PT = 6;
const DIAGONAL = [Math.SQRT1_2, Math.SQRT1_2];

function drawArrowhead(sheet, tip, tail) {
  const direction = getDirection(tip, tail);
  const base = offsetPoint(tip, direction, 7);
  const corners = [-1.3, 1.3].map(distance =>
    offsetPoint(base, getNormal(direction), distance),
  );
  sheet.drawPath([tip, ...corners], {
    ...FINE_LINE,
    isClosed: true,
    fillGray: 0,
  });
}

function drawTick(sheet, point) {
  sheet.drawLine(
    offsetPoint(point, DIAGONAL, -4),
    offsetPoint(point, DIAGONAL, 4),
    { width: 1.2 },
  );
}

function drawHatch(sheet, [minX, minY, maxX, maxY]) {
  const height = maxY - minY;
  for (let x = minX - height + 3; x < maxX; x += HATCH_SPACING_PT) {
    const [startX, endX] = [Math.max(x, minX), Math.min(x + height, maxX)];
    sheet.drawLine([startX, minY + startX - x], [endX, minY + endX - x], {
      ...FINE_LINE,
      gray: 0.3,
    });
  }
}

function drawDimension(sheet, { points, linePoints, text, drawTerminator }) {
  linePoints.forEach((linePoint, index) => {
    const outward = getDirection(points[index], linePoint);
    sheet.drawLine(
      offsetPoint(points[index], outward, 4),
      offsetPoint(linePoint, outward, 4),
      FINE_LINE,
    );
    drawTerminator(sheet, linePoint, linePoints[1 - index]);
  });
  const [start, end] = linePoints;
  const normal = getNormal(getDirection(start, end));
  sheet.drawLine(start, end, FINE_LINE);
  sheet.drawText(text, offsetPoint(getMidpoint(start, end), normal, 4), {
    size: 10,
    angleDegrees: start[0] === end[0] ? 90 : 0,
    isCentered: true,
  });
}

/** Returns drawing functions that take model coordinates in `unit` ('in' or 'mm'), with [0, 0] at `origin` on the sheet. */
export function createView(sheet, { origin, ratio, unit = 'in' }) {
  const pointsPerUnit = MM_PER_UNIT[unit] / MM_PER_POINT / ratio;
  const toSheetPoint = ([x, y]) => [
    origin[0] + x * pointsPerUnit,
    origin[1] + y * pointsPerUnit,
  ];
  const toSheetRect = rect => [
    ...toSheetPoint(rect),
    ...toSheetPoint(rect.slice(2)),
  ];
  const formatValue = length =>
    unit === 'mm'
      ? String(length)
      : formatLength(length * MM_PER_UNIT.in, { unit: 'ft-in', precision: 16 });

  // `from` is where the witness lines start, `at` is the dimension line, and `texts` overrides values by index.
  function drawChain(createPoint, stations, { from, at, texts = {} }) {
    stations.slice(1).forEach((station, index) => {
      const pair = [stations[index], station];
      drawDimension(sheet, {
        points: pair.map(value => toSheetPoint(createPoint(value, from))),
        linePoints: pair.map(value => toSheetPoint(createPoint(value, at))),
        text: texts[index] ?? formatValue(pair[1] - pair[0]),
        drawTerminator: unit === 'mm' ? drawArrowhead : drawTick,
      });
    });
  }

  const drawPath = (points, options) =>
    sheet.drawPath(points.map(toSheetPoint), options);

  return {
    drawPath,
    drawLine: (start, end, options) => drawPath([start, end], options),
    drawRect: (rect, options) => sheet.drawRect(toSheetRect(rect), options),
    drawCircle: (center, radius) =>
      sheet.drawCircle(toSheetPoint(center), radius * pointsPerUnit),
    drawLabel: (text, center, options) =>
      sheet.drawText(text, toSheetPoint(center), {
        size: 8,
        isCentered: true,
        ...options,
      }),
    drawHorizontalChain: (stations, options) =>
      drawChain((x, y) => [x, y], stations, options),
    drawVerticalChain: (stations, options) =>
      drawChain((y, x) => [x, y], stations, options),
    drawHatchedRect(rect) {
      drawHatch(sheet, toSheetRect(rect));
      sheet.drawRect(toSheetRect(rect));
    },
    /** Draws an arc around `center` from `start`, counterclockwise for a positive `sweepDegrees`. */
    drawArc(center, start, sweepDegrees, options) {
      const startAngle = Math.atan2(start[1] - center[1], start[0] - center[0]);
      const stepCount = Math.abs(sweepDegrees) / 5;
      const points = Array.from({ length: stepCount + 1 }, (_, index) => {
        const angle =
          startAngle + toRadians(sweepDegrees) * (index / stepCount);
        return getPointOnCircle(center, getDistance(center, start), angle);
      });
      drawPath(points, options);
    },
    drawLeader(text, tip, tail) {
      const [x, y] = toSheetPoint(tail);
      sheet.drawPath([toSheetPoint(tip), [x, y], [x + 8, y]], FINE_LINE);
      drawArrowhead(sheet, toSheetPoint(tip), [x, y]);
      sheet.drawText(text, [x + 11, y - 3], { size: 8 });
    },
  };
}
