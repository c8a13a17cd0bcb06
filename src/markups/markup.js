// Operations on a markup of any kind. `context` is { page, units }. Nothing here mutates its arguments.
import { getDistanceToRect, getRectCorners } from '../geometry/rect.js';
import { isMeasurable, isSameScale } from '../scale/scale.js';
import { resolveScale } from '../scale/sheet-scale.js';
import { INK_COLORS } from './colors.js';
import {
  getAppearanceBounds,
  hasDesktopAppearance,
} from './desktop-appearance.js';
import {
  createShapeItems,
  getDisplayListBounds,
  hitTestDisplayList,
} from './display-list.js';
import { createDraft, separateIdentity } from './draft.js';
import { createTranslation } from './frames.js';
import { transformMarkup } from './handles.js';
import { KINDS } from './kind-registry.js';
import { getUnitsKey, memoizeByMarkup } from './markup-cache.js';
import { createPolygonCommands } from './path-commands.js';

const SCALED_KINDS = ['dimension', 'area'];
const DRAG_OUTLINE_STYLE = {
  color: INK_COLORS.blue,
  width: 0.75,
  opacity: 1,
  fillOpacity: 0.12,
  dash: [3, 2],
};
const NO_ITEMS = Object.freeze([]);

/** Returns a draft, which the document store completes with an id, an author and times. `fields.page` is required. */
export function createMarkup(kind, fields) {
  const { completeDraft, defaultStyle } = KINDS[kind];
  return completeDraft(createDraft(kind, defaultStyle, fields));
}

const getContextKey = ({ page, units }) =>
  `${page.rotation}/${getUnitsKey(units)}`;

/** Returns the items that Storypole draws for `markup`, even if it has a desktop appearance. */
export const buildKindDisplayList = memoizeByMarkup(
  (markup, context) => KINDS[markup.kind].buildDisplayList(markup, context),
  getContextKey,
);

/** Returns no items for a markup with a desktop appearance, which is drawn with the sheet. */
export const buildDisplayList = (markup, context) =>
  hasDesktopAppearance(markup)
    ? NO_ITEMS
    : buildKindDisplayList(markup, context);

/** Like `buildDisplayList`, with an outline for a desktop appearance, which cannot follow a drag. */
export function buildDragDisplayList(markup, context) {
  return hasDesktopAppearance(markup)
    ? createShapeItems(
        createPolygonCommands(getRectCorners(getAppearanceBounds(markup))),
        DRAG_OUTLINE_STYLE,
      )
    : buildKindDisplayList(markup, context);
}

export const getMarkupBounds = memoizeByMarkup(
  (markup, context) =>
    hasDesktopAppearance(markup)
      ? getAppearanceBounds(markup)
      : getDisplayListBounds(
          buildKindDisplayList(markup, context),
          markup.geometry.points,
        ),
  getContextKey,
);

/** An outline without a fill is hit on its line only, so markups inside it stay reachable. */
export const hitTestMarkup = (markup, point, tolerance, context) =>
  getDistanceToRect(point, getMarkupBounds(markup, context)) <= tolerance &&
  hitTestDisplayList(buildKindDisplayList(markup, context), point, tolerance);

export const getHandles = markup => KINDS[markup.kind].getHandles(markup);

/** `markup` must be the markup as it was when the drag began: a corner changes its id when it passes another. */
export const moveHandle = (markup, handleId, point) =>
  KINDS[markup.kind].moveHandle(markup, handleId, point);

export const translateMarkup = (markup, offset) =>
  transformMarkup(markup, createTranslation(offset));

/** Returns a draft for Duplicate. A dimension's number and readings belong to the original's position, and are not copied. */
export function copyMarkup(markup, offset) {
  const { draft } = separateIdentity(translateMarkup(markup, offset));
  if (markup.kind !== 'dimension') return draft;
  const { previousDNumber, appearance, ...dimension } = draft;
  return {
    ...dimension,
    dNumber: null,
    readings: [],
    governingReadingId: null,
  };
}

/** Returns the points that decide which of the sheet's scales applies. */
export const getMeasuredPoints = ({ kind, geometry }) =>
  SCALED_KINDS.includes(kind) ? geometry.points : [];

export const getMeasuredLengthMm = markup =>
  KINDS[markup.kind].getMeasuredLengthMm?.(markup) ?? null;

/** Returns null unless `markup` is a measurement with a value. */
export const getValueText = (markup, units) =>
  KINDS[markup.kind].getValueText?.(markup, units) ?? null;

export function describeMarkup(markup, units) {
  const { label, getText } = KINDS[markup.kind];
  return {
    kindLabel: markup.subject || label,
    text: getText(markup, units).trim(),
  };
}

/** Tests whether a measurement's own scale differs from the one that the sheet has at its points. */
export function hasScaleConflict({ scale, geometry }, sheetScale) {
  if (!isMeasurable(scale)) return false;
  const resolution = resolveScale(sheetScale, geometry.points);
  if (resolution.status === 'uncalibrated') return false;
  const candidates = resolution.candidates ?? [resolution];
  return !candidates.some(candidate => isSameScale(candidate.scale, scale));
}
