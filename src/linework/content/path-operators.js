import { transformPoint } from '../../geometry/matrix.js';
import { paintPath } from './paint-path.js';

const NONZERO = { isEvenOdd: false };
const EVEN_ODD = { isEvenOdd: true };

// m and l make up most of a drawing, so they transform their point without allocating one.
function moveTo({ path, state: { matrix } }, { 0: x, 1: y }) {
  path.moveTo(
    matrix[0] * x + matrix[2] * y + matrix[4],
    matrix[1] * x + matrix[3] * y + matrix[5],
  );
}

function lineTo({ path, state: { matrix } }, { 0: x, 1: y }) {
  path.lineTo(
    matrix[0] * x + matrix[2] * y + matrix[4],
    matrix[1] * x + matrix[3] * y + matrix[5],
  );
}

function addRectangle(context, [x, y, width, height]) {
  moveTo(context, [x, y]);
  lineTo(context, [x + width, y]);
  lineTo(context, [x + width, y + height]);
  lineTo(context, [x, y + height]);
  context.path.closeSubpath();
}

/** Each argument is the operand index of a point's x. A null `control1Index` is the current point. */
function createCurveHandler(control1Index, control2Index, endIndex) {
  const getPoint = (matrix, numbers, index) =>
    transformPoint(matrix, [numbers[index], numbers[index + 1]]);
  return ({ path, state: { matrix } }, numbers) =>
    path.curveTo(
      control1Index === null
        ? [path.x, path.y]
        : getPoint(matrix, numbers, control1Index),
      getPoint(matrix, numbers, control2Index),
      getPoint(matrix, numbers, endIndex),
    );
}

function createPaintHandler({ isClosed, isStroked, fillRule }) {
  return context => {
    const { path, clipRule } = context;
    if (isClosed) path.closeSubpath();
    // A clip that was set on this path takes effect after the path is painted.
    const clipRings = clipRule && path.getSubpaths();
    paintPath(context, isStroked, fillRule);
    if (clipRings) {
      context.state.clip = context.state.clip.intersectPath(
        clipRings,
        clipRule,
      );
      context.clipRule = null;
    }
  };
}

const createClipHandler = fillRule => context => {
  context.clipRule = fillRule;
};

const OPEN_STROKE = { isStroked: true };
const CLOSED_STROKE = { isStroked: true, isClosed: true };

export const PATH_OPERATORS = {
  m: [2, moveTo],
  l: [2, lineTo],
  c: [6, createCurveHandler(0, 2, 4)],
  v: [4, createCurveHandler(null, 0, 2)],
  y: [4, createCurveHandler(0, 2, 2)],
  re: [4, addRectangle],
  h: [0, ({ path }) => path.closeSubpath()],
  W: [0, createClipHandler(NONZERO)],
  'W*': [0, createClipHandler(EVEN_ODD)],
  n: [0, createPaintHandler({})],
  S: [0, createPaintHandler(OPEN_STROKE)],
  s: [0, createPaintHandler(CLOSED_STROKE)],
  f: [0, createPaintHandler({ fillRule: NONZERO })],
  F: [0, createPaintHandler({ fillRule: NONZERO })],
  'f*': [0, createPaintHandler({ fillRule: EVEN_ODD })],
  B: [0, createPaintHandler({ ...OPEN_STROKE, fillRule: NONZERO })],
  'B*': [0, createPaintHandler({ ...OPEN_STROKE, fillRule: EVEN_ODD })],
  b: [0, createPaintHandler({ ...CLOSED_STROKE, fillRule: NONZERO })],
  'b*': [0, createPaintHandler({ ...CLOSED_STROKE, fillRule: EVEN_ODD })],
};
