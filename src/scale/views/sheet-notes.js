// Distinguishes notes that apply to the whole sheet from the titles of views.
import { projectOntoAxis } from '../../geometry/point.js';
import { getDistanceToRect, getRectCenter } from '../../geometry/rect.js';

const MAX_FIELD_DISTANCE_EM = 10;
const MIN_FIELD_COUNT = 3;
const MAX_SCALE_BAR_OFFSET_EM = 4;
const MIN_SCALE_BAR_NUMBER_COUNT = 3;

const TITLE_BLOCK_FIELD_PATTERN =
  /^(date|drawn|checked|approved|designed|sheet|project|job|rev|revision|dwg|drawing (no|number|title|name))\b/i;
const SCALE_BAR_NUMBER_PATTERN = /^[\d. '"]+(m|mm|ft)?$/i;

function isInTitleBlock(neighbors) {
  const fields = neighbors.filter(({ text }) =>
    TITLE_BLOCK_FIELD_PATTERN.test(text),
  );
  // The title of the lowest view is also near the fields, but above them all.
  return (
    fields.length >= MIN_FIELD_COUNT && fields.some(({ riseEm }) => riseEm > -1)
  );
}

function isOnScaleBar(neighbors) {
  const numbers = neighbors.filter(
    ({ text, riseEm }) =>
      Math.abs(riseEm) <= MAX_SCALE_BAR_OFFSET_EM &&
      SCALE_BAR_NUMBER_PATTERN.test(text),
  );
  return (
    numbers.length >= MIN_SCALE_BAR_NUMBER_COUNT &&
    numbers.some(({ text }) => parseFloat(text) === 0)
  );
}

/** Tests whether `note` stands in a title block or on a scale bar. */
export function isSheetNote({ center, direction, width, fontSize }, textRuns) {
  const axis = { origin: center, direction };
  const maxDistance = width / 2 + MAX_FIELD_DISTANCE_EM * fontSize;
  const neighbors = textRuns
    .filter(({ bounds }) => getDistanceToRect(center, bounds) <= maxDistance)
    .map(({ text, bounds }) => ({
      text,
      riseEm: projectOntoAxis(axis, getRectCenter(bounds)).across / fontSize,
    }));
  return isInTitleBlock(neighbors) || isOnScaleBar(neighbors);
}
