// A resolution is { fields } to merge into the markup, or { candidates } for the user to choose from.
import { getDistance } from '../../geometry/point.js';
import { isPointOnPhoto } from '../../markups/kinds/photo.js';
import { getMeasuredPoints } from '../../markups/markup.js';
import { isSameScale } from '../../scale/scale.js';
import { findRegion, resolveScale } from '../../scale/sheet-scale.js';
import { searchMarkups } from './markup-index.js';

const OVER_PHOTO_FIELDS = { scale: null, isOverPhoto: true };

export function isOverPhoto(editor, point) {
  return searchMarkups(editor, point, 0).some(markup =>
    isPointOnPhoto(markup, point),
  );
}

export function getScaleFields(markup, scale) {
  return { scale, ...(markup.isOverPhoto && { isOverPhoto: false }) };
}

export function countMovedPoints(markup, original) {
  const originalPoints = getMeasuredPoints(original);
  return getMeasuredPoints(markup).filter(
    (point, index) => getDistance(point, originalPoints[index]) > 0,
  ).length;
}

function isInSameRegions(sheetScale, points, original) {
  const originalPoints = getMeasuredPoints(original);
  return points.every(
    (point, index) =>
      findRegion(sheetScale, point) ===
      findRegion(sheetScale, originalPoints[index]),
  );
}

/**
 * Decides the scale of `markup` at its present position. If it was moved, reshaped or copied from
 * `original`, it keeps that scale within the same regions, and takes another only by the user's choice.
 */
export function resolveMarkupScale(editor, markup, original) {
  const points = getMeasuredPoints(markup);
  const movedCount = original
    ? countMovedPoints(markup, original)
    : points.length;
  if (movedCount === 0) {
    return { fields: {} };
  }
  if (points.some(point => isOverPhoto(editor, point))) {
    return { fields: OVER_PHOTO_FIELDS };
  }

  const sheetScale = editor.getSheetScale();
  const resolution = resolveScale(sheetScale, points);
  const originalScale = original?.scale;
  // The user's choice between scales was made for one position.
  const isChoiceStale =
    resolution.status === 'ambiguous' && movedCount === points.length;
  const keepsScale =
    originalScale &&
    !isChoiceStale &&
    isInSameRegions(sheetScale, points, original);
  if (resolution.status === 'uncalibrated' || keepsScale) {
    return { fields: {} };
  }
  const { scale, regionId } = resolution;
  if (scale && (!originalScale || isSameScale(scale, originalScale))) {
    return { fields: getScaleFields(markup, scale) };
  }

  const candidates = resolution.candidates ?? [{ scale, regionId }];
  const isOriginalScaleMissing =
    originalScale &&
    !candidates.some(candidate => isSameScale(candidate.scale, originalScale));
  return {
    candidates: isOriginalScaleMissing
      ? [...candidates, { scale: originalScale, regionId: null }]
      : candidates,
  };
}

/** Returns `markup` as a drag shows it: with no value while its scale is undecided. */
export function applyPreviewScale(editor, markup, original) {
  const { fields = { scale: null } } = resolveMarkupScale(
    editor,
    markup,
    original,
  );
  return { ...markup, ...fields };
}
