import { getMeasuredPoints } from '../../markups/markup.js';
import { isSameScale } from '../../scale/scale.js';
import { resolveScale } from '../../scale/sheet-scale.js';

/** Returns whether `markup` is a measurement of `userId` that follows its sheet's scale. */
export function isRescalable(markup, userId) {
  return (
    markup.authorId === userId &&
    !markup.isFromDesktop &&
    !markup.isOverPhoto &&
    getMeasuredPoints(markup).length > 0
  );
}

/** Region ids are reused when a sheet's regions are replaced, so a region is matched by its rectangle. */
function findSuccessorScale(regionId, previousSheetScale, sheetScale) {
  if (regionId === null) {
    return sheetScale?.scale;
  }
  const { rect } = previousSheetScale.regions.find(({ id }) => id === regionId);
  return sheetScale?.regions.findLast(region =>
    region.rect.every((value, index) => value === rect[index]),
  )?.scale;
}

/**
 * Returns the scale of `markup` once its sheet changes from `previousSheetScale`
 * to `sheetScale`. Where several scales could apply, the measurement follows the
 * region that its author chose, and keeps its scale if there is no such region.
 */
export function getRecalibratedScale(markup, previousSheetScale, sheetScale) {
  const points = getMeasuredPoints(markup);
  const resolution = resolveScale(sheetScale, points);
  if (resolution.status === 'resolved') {
    return resolution.scale;
  }
  const { candidates = [] } = resolveScale(previousSheetScale, points);
  const choice = candidates.find(({ scale }) =>
    isSameScale(scale, markup.scale),
  );
  const successorScale =
    choice &&
    findSuccessorScale(choice.regionId, previousSheetScale, sheetScale);
  return successorScale ?? markup.scale;
}
