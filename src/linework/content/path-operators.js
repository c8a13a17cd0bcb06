import { transformPoint } from '../../geometry/matrix.js';
import { FilledPath } from '../filled-path.js';
import { FILLED_FLAG, STROKED_FLAG } from '../segment-flags.js';
import { NO_PAINT, SOLID_PAINT, WHITE_PAINT } from './color.js';
import { isOpaqueState } from './graphics-state.js';

// A smaller coloured fill is a symbol, such as an arrowhead or a dot. The reader sees the
// line under it run through, so it masks nothing.
const MIN_COLORED_MASK_EXTENT_PT = 18;

const NONZERO = { isEvenOdd: false };
const EVEN_ODD = { isEvenOdd: true };

function moveTo({ path, state }, numbers) {
  path.moveTo(state.matrix, numbers[0], numbers[1]);
}

function lineTo({ path, state }, numbers) {
  path.lineTo(state.matrix, numbers[0], numbers[1]);
}

function addRectangle({ path, state: { matrix } }, numbers) {
  const [x, y, width, height] = numbers;
  path.moveTo(matrix, x, y);
  path.lineTo(matrix, x + width, y);
  path.lineTo(matrix, x + width, y + height);
  path.lineTo(matrix, x, y + height);
  path.closeSubpath();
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

function isMaskingFill({ path, state }) {
  return (
    isOpaqueState(state) &&
    (state.fillPaint === WHITE_PAINT ||
      (state.fillPaint === SOLID_PAINT &&
        path.getExtent(0) >= MIN_COLORED_MASK_EXTENT_PT &&
        path.getExtent(1) >= MIN_COLORED_MASK_EXTENT_PT))
  );
}

function paintPath(context, isStroked, fillRule) {
  const { path, state, scene } = context;
  const strokePaint =
    isStroked && state.strokeAlpha > 0 ? state.strokePaint : NO_PAINT;
  const fillPaint =
    fillRule && state.fillAlpha > 0 ? state.fillPaint : NO_PAINT;
  if (
    context.hiddenDepth > 0 ||
    (strokePaint === NO_PAINT && fillPaint === NO_PAINT)
  ) {
    path.discardPath();
    return;
  }

  const { startIndex } = path;
  if (state.clip !== scene.currentClip) scene.setClip(state.clip, startIndex);
  if (fillPaint !== NO_PAINT && isMaskingFill(context)) {
    const region = state.clip.intersectPath(
      new FilledPath(path.getSubpaths(), fillRule),
    );
    const kind = fillPaint === WHITE_PAINT ? 'white' : 'colored';
    scene.addMask({ kind, region, endIndex: startIndex });
  }

  const isWhite = strokePaint <= WHITE_PAINT && fillPaint <= WHITE_PAINT;
  const isFilled = fillPaint > (isWhite ? NO_PAINT : WHITE_PAINT);
  if (isFilled) path.closeAllSubpaths();
  if (isWhite) scene.addWhitePath(startIndex);
  if (strokePaint === NO_PAINT) {
    path.commitPath(FILLED_FLAG, 0);
  } else {
    const flags = isFilled ? STROKED_FLAG | FILLED_FLAG : STROKED_FLAG;
    path.commitPath(flags, state.lineWidth * state.matrixScale);
  }
}

function createPaintHandler({ isClosed, isStroked, fillRule }) {
  return context => {
    const { path, clipRule } = context;
    if (isClosed) path.closeSubpath();
    // A clip that was set on this path takes effect after the path is painted.
    const clipPath = clipRule && new FilledPath(path.getSubpaths(), clipRule);
    paintPath(context, isStroked, fillRule);
    if (clipPath) {
      context.state.clip = context.state.clip.intersectPath(clipPath);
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
