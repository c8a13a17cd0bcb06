import { FILLED_FLAG, STROKED_FLAG } from '../segment-flags.js';
import { isSameColor, NO_COLOR } from './color.js';
import { isOpaqueState } from './graphics-state.js';

// A smaller coloured fill is a symbol, such as an arrowhead or a dot. The reader sees the
// line under it run through, so it masks nothing.
const MIN_COLORED_MASK_EXTENT_PT = 18;
// Smaller fills make up lettering, by the tens of thousands, and their seams are too short to affect a snap.
const MIN_SEAMED_FILL_EXTENT_PT = 6;

/** Records how the current path's fill affects other segments. */
function recordFill({ path, state, scene }, fillRule, strokeColor) {
  const { fillColor } = state;
  const width = path.getExtent(0);
  const height = path.getExtent(1);
  const isMask =
    fillColor.isOpaque &&
    isOpaqueState(state) &&
    (!fillColor.hasInk ||
      Math.min(width, height) >= MIN_COLORED_MASK_EXTENT_PT);
  if (isMask) {
    scene.addMask({
      kind: fillColor.hasInk ? 'colored' : 'white',
      region: state.clip.intersectPath(path.getSubpaths(), fillRule),
      endIndex: path.startIndex,
    });
  }
  if (
    Math.max(width, height) >= MIN_SEAMED_FILL_EXTENT_PT &&
    (strokeColor === NO_COLOR || isSameColor(strokeColor, fillColor))
  ) {
    scene.addPlainFill(path.startIndex, fillColor);
  }
}

/** Paints and ends the current path. `fillRule` is undefined for a path that is not filled. */
export function paintPath(context, isStroked, fillRule) {
  const { path, state, scene } = context;
  const stroke =
    isStroked && state.strokeAlpha > 0 ? state.strokeColor : NO_COLOR;
  const fill = fillRule && state.fillAlpha > 0 ? state.fillColor : NO_COLOR;
  if (context.hiddenDepth > 0 || (stroke === NO_COLOR && fill === NO_COLOR)) {
    path.discardPath();
    return;
  }

  if (state.clip !== scene.currentClip)
    scene.setClip(state.clip, path.startIndex);
  const hasInk = stroke.hasInk || fill.hasInk;
  // The outline of a white fill shows only through its stroke, or against a coloured background.
  const isFilled = hasInk ? fill.hasInk : fill !== NO_COLOR;
  if (isFilled) path.closeAllSubpaths();
  if (fill !== NO_COLOR) recordFill(context, fillRule, stroke);
  if (!hasInk) scene.addWhitePath(path.startIndex);

  if (stroke === NO_COLOR) {
    path.commitPath(FILLED_FLAG, 0);
  } else {
    const flags = isFilled ? STROKED_FLAG | FILLED_FLAG : STROKED_FLAG;
    path.commitPath(flags, state.lineWidth * state.matrixScale);
  }
}
