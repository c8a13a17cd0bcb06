// Pen and highlighter strokes.
import { getDistance, getMidpoint } from '../../geometry/point.js';
import { expandRect, getBoundingRect } from '../../geometry/rect.js';
import { asNumbers, getArray, getName } from '../../pdf/pdf-objects.js';
import {
  decodePoints,
  readContents,
  roundNumber,
} from '../annotations/entry-values.js';
import { readLineStyle, writeLineStyle } from '../annotations/style-entries.js';
import { INK_COLORS } from '../colors.js';
import { createStrokeItem } from '../display-list.js';
import { getRectMapping } from '../frames.js';
import {
  getBoxRect,
  getCornerHandles,
  getOppositeCorner,
  patchGeometry,
  transformMarkup,
} from '../handles.js';

const MIN_SPACING_IN_LINE_WIDTHS = 0.4;
const HANDLE_MARGIN_PT = 1;

/** Drops touch samples that are too close together to change the stroke. The ends are kept. */
function simplifyStroke(points, width) {
  const keptPoints = [];
  points.forEach((point, index) => {
    const isEnd = index === 0 || index === points.length - 1;
    if (
      isEnd ||
      getDistance(keptPoints.at(-1), point) >=
        width * MIN_SPACING_IN_LINE_WIDTHS
    ) {
      keptPoints.push(point.map(roundNumber));
    }
  });
  return keptPoints;
}

const getCubicControlPoint = (end, quadraticControl) => [
  (end[0] + 2 * quadraticControl[0]) / 3,
  (end[1] + 2 * quadraticControl[1]) / 3,
];

/** Joins the midpoints of consecutive samples with quadratic curves. A single point gives a dot. */
function createSmoothCommands(points) {
  const commands = [['M', ...points[0]]];
  let start = points[0];
  for (let index = 1; index < points.length - 1; index++) {
    const control = points[index];
    const end = getMidpoint(control, points[index + 1]);
    commands.push(
      ['C'].concat(
        getCubicControlPoint(start, control),
        getCubicControlPoint(end, control),
        end,
      ),
    );
    start = end;
  }
  commands.push(['L', ...points.at(-1)]);
  return commands;
}

const getHandleRect = markup =>
  expandRect(getBoxRect(markup), markup.style.width / 2 + HANDLE_MARGIN_PT);

function moveHandle(markup, handleId, point) {
  const rect = getHandleRect(markup);
  const targetRect = getBoundingRect([
    getOppositeCorner(rect, handleId),
    point,
  ]);
  return transformMarkup(markup, getRectMapping(rect, targetRect));
}

const createInkKind = ({ label, defaultStyle, isMultiplied }) => ({
  label,
  defaultStyle,
  styleFields: ['color', 'width', 'opacity'],
  completeDraft: draft =>
    patchGeometry(
      { text: '', ...draft },
      { points: simplifyStroke(draft.geometry.points, draft.style.width) },
    ),
  buildDisplayList: ({ geometry, style }) => [
    {
      ...createStrokeItem(createSmoothCommands(geometry.points), style),
      ...(isMultiplied && { blendMode: 'multiply' }),
    },
  ],
  getHandles: markup => getCornerHandles(getHandleRect(markup), false),
  moveHandle,
  getText: markup => markup.text,
  writeAnnotation: ({ geometry, style }) => ({
    entries: {
      Subtype: 'Ink',
      InkList: [geometry.points.flat()],
      BM: isMultiplied ? 'Multiply' : undefined,
      ...writeLineStyle(style),
    },
  }),
  readAnnotation({ dict, subtype }) {
    if (
      subtype !== 'Ink' ||
      (getName(dict, 'BM') === 'Multiply') !== isMultiplied
    )
      return null;
    const strokes = getArray(dict, 'InkList') ?? [];
    const points = decodePoints(asNumbers(strokes[0]));
    if (strokes.length !== 1 || points.length === 0) return null;
    return {
      geometry: { points },
      style: readLineStyle(dict),
      text: readContents(dict),
    };
  },
});

export const PEN_KIND = createInkKind({
  label: 'Pen',
  defaultStyle: { color: INK_COLORS.red, width: 2.5, opacity: 1 },
  isMultiplied: false,
});

export const HIGHLIGHTER_KIND = createInkKind({
  label: 'Highlight',
  defaultStyle: { color: INK_COLORS.yellow, width: 16, opacity: 0.55 },
  isMultiplied: true,
});
