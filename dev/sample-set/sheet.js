// A sheet is a list of shapes in PDF points, which renders either as vectors or as a scan.
import { getRectCorners } from '../../src/geometry/rect.js';

export const SHEET_SIZE_PT = [1224, 792];
export const LINE_WIDTHS = { fine: 0.35, thin: 0.6, medium: 0.9, heavy: 1.6 };

const BORDER_RECT = [18, 18, 1206, 774];
const TITLE_BLOCK_TOP = 72;
const TABLE_ROW_HEIGHT = 20;

export function createSheet() {
  const shapes = [];
  const drawPath = (points, options) =>
    shapes.push({
      type: 'path',
      points,
      width: LINE_WIDTHS.medium,
      gray: 0,
      ...options,
    });
  return {
    shapes,
    /** Options: width, gray, fillGray, dashPattern, isClosed. */
    drawPath,
    drawLine: (start, end, options) => drawPath([start, end], options),
    drawRect: (rect, options) =>
      drawPath(getRectCorners(rect), { isClosed: true, ...options }),
    drawCircle: (center, radius, width = LINE_WIDTHS.thin) =>
      shapes.push({ type: 'circle', center, radius, width }),
    /** Options: size, weight, angleDegrees, isCentered. */
    drawText: (text, origin, options) =>
      shapes.push({
        type: 'text',
        text,
        origin,
        size: 9,
        weight: 'regular',
        angleDegrees: 0,
        ...options,
      }),
  };
}

export function drawTitleBlock(sheet, { title, number, status }) {
  const cells = [
    [18, 'PROJECT', 'RIVERSIDE CLINIC, LEVEL 1', 'bold'],
    [330, 'DRAWING', title],
    [690, 'STATUS', status ?? 'ISSUED FOR CHECK'],
    [880, 'SCALE', 'AS NOTED'],
    [990, 'REVISION', 'B'],
  ];
  sheet.drawRect(BORDER_RECT, { width: LINE_WIDTHS.heavy });
  sheet.drawLine([18, TITLE_BLOCK_TOP], [1206, TITLE_BLOCK_TOP], {
    width: LINE_WIDTHS.heavy,
  });
  for (const [x, label, value, weight = 'regular'] of cells) {
    sheet.drawLine([x, 18], [x, TITLE_BLOCK_TOP]);
    sheet.drawText(label, [x + 14, 57], { size: 7 });
    sheet.drawText(value, [x + 14, 33], { size: 13, weight });
  }
  sheet.drawLine([1062, 18], [1062, TITLE_BLOCK_TOP]);
  sheet.drawText(number, [1134, 36], {
    size: 24,
    weight: 'bold',
    isCentered: true,
  });
}

export function drawViewTitle(sheet, [x, y], { number, title, scale }) {
  sheet.drawCircle([x + 14, y], 14, LINE_WIDTHS.medium);
  sheet.drawText(number, [x + 14, y - 5], { size: 14, isCentered: true });
  sheet.drawLine([x + 28, y], [x + 44 + title.length * 8, y], { width: 1.2 });
  sheet.drawText(title, [x + 36, y + 6], { size: 12.5, weight: 'bold' });
  sheet.drawText(`SCALE: ${scale}`, [x + 36, y - 15], { size: 10 });
}

export function drawNotes(sheet, [x, y], heading, lines) {
  sheet.drawText(heading, [x, y], { size: 11, weight: 'bold' });
  lines.forEach((line, index) =>
    sheet.drawText(line, [x, y - 20 - index * 15], { size: 8.5 }),
  );
}

/** Draws `rows` downward from `top`. The first row is the header. */
export function drawTable(sheet, top, columnEdges, rows) {
  rows.forEach((row, rowIndex) => {
    const y = top - (rowIndex + 1) * TABLE_ROW_HEIGHT;
    row.forEach((text, columnIndex) => {
      const [left, right] = columnEdges.slice(columnIndex);
      sheet.drawRect([left, y, right, y + TABLE_ROW_HEIGHT], {
        width: LINE_WIDTHS.thin,
        fillGray: rowIndex === 0 ? 0.92 : undefined,
      });
      sheet.drawText(text, [left + 6, y + 7], {
        size: 8,
        weight: rowIndex === 0 ? 'bold' : 'regular',
      });
    });
  });
}

/** Returns a path shape as SVG path data, whose y axis points down. */
export function getSvgPath({ points, isClosed }) {
  const coordinates = points.map(
    ([x, y]) => `${x.toFixed(3)} ${-y.toFixed(3)}`,
  );
  return `M ${coordinates.join(' L ')}${isClosed ? ' Z' : ''}`;
}
