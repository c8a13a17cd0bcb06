// A SheetScale is { scale, regions: [{ id, rect, scale }] }. An undefined one is Uncalibrated.
import { CodedError } from '../core/coded-error.js';
import {
  expandRect,
  getBoundingRect,
  getDistanceToRect,
  getRectCorners,
  getRectShortSide,
  isPointInRect,
} from '../geometry/rect.js';
import { isMeasurable, isSameScale } from './scale.js';

export const MIN_REGION_SIZE_PT = 10;

export const createSheetScale = scale => ({ scale, regions: [] });

export const hasRegions = sheetScale => sheetScale?.regions.length > 0;

const getRegions = sheetScale => sheetScale?.regions ?? [];

const removeRepeatedScales = candidates =>
  candidates.filter(
    ({ scale }, index) =>
      candidates.findIndex(other => isSameScale(other.scale, scale)) === index,
  );

const createCandidate = region => ({
  scale: region.scale,
  regionId: region.id,
});

function listCandidates(sheetScale, regions = getRegions(sheetScale)) {
  const candidates = regions.map(createCandidate);
  if (sheetScale?.scale) {
    candidates.unshift({ scale: sheetScale.scale, regionId: null });
  }
  return removeRepeatedScales(candidates);
}

/** Returns the distinct measurable scales of the sheet. */
export const listScales = sheetScale =>
  listCandidates(sheetScale)
    .map(({ scale }) => scale)
    .filter(isMeasurable);

/** Returns 'uncalibrated', 'note', 'calibrated' or 'not-to-scale'. */
export function getScaleStatus(sheetScale) {
  const sources = listCandidates(sheetScale).map(({ scale }) => scale.source);
  return (
    ['calibrated', 'note', 'not-to-scale'].find(source =>
      sources.includes(source),
    ) ?? 'uncalibrated'
  );
}

/** Returns the last region that contains `point`, which is the rule for a PDF /VP array. */
export const findRegion = (sheetScale, point) =>
  getRegions(sheetScale).findLast(({ rect }) => isPointInRect(point, rect));

/**
 * Returns the scale for a measurement through `points`. The status is 'ambiguous' if they lie at
 * different scales or, on a sheet with several scales, in different regions or in none.
 */
export function resolveScale(sheetScale, points) {
  const sheetCandidates = listCandidates(sheetScale);
  if (sheetCandidates.length === 0) return { status: 'uncalibrated' };

  const hasOneScale = sheetScale.scale && listScales(sheetScale).length <= 1;
  const outsideCandidate = hasOneScale ? sheetCandidates[0] : null;
  const pointCandidates = points.map(point => {
    const region = findRegion(sheetScale, point);
    return region ? createCandidate(region) : outsideCandidate;
  });
  const [first = outsideCandidate] = pointCandidates;
  const matchesFirst = other =>
    isSameScale(other?.scale, first.scale) &&
    (hasOneScale || other.regionId === first.regionId);
  if (first && pointCandidates.every(matchesFirst)) {
    return { status: 'resolved', ...first };
  }

  const getTotalDistance = ({ rect }) =>
    points.reduce((sum, point) => sum + getDistanceToRect(point, rect), 0);
  const regionsByDistance = [...getRegions(sheetScale)].sort(
    (a, b) => getTotalDistance(a) - getTotalDistance(b),
  );
  return {
    status: 'ambiguous',
    candidates: listCandidates(sheetScale, regionsByDistance),
  };
}

/** Returns `rect`, enlarged if it is too small for a region. */
export const ensureRegionSize = rect =>
  getRectShortSide(rect) < MIN_REGION_SIZE_PT
    ? expandRect(rect, MIN_REGION_SIZE_PT)
    : rect;

function normalizeRegionRect(rect) {
  const normalizedRect = getBoundingRect(getRectCorners(rect));
  const sizePt = getRectShortSide(normalizedRect);
  if (!(sizePt >= MIN_REGION_SIZE_PT)) {
    throw new CodedError(
      'REGION_TOO_SMALL',
      `rect side ${sizePt} is below ${MIN_REGION_SIZE_PT}`,
    );
  }
  return normalizedRect;
}

const replaceRegions = (sheetScale, regions) => ({
  scale: sheetScale?.scale ?? null,
  regions,
});

function createRegionId(regions) {
  const usedIds = new Set(regions.map(({ id }) => id));
  let number = regions.length + 1;
  while (usedIds.has(`region-${number}`)) number += 1;
  return `region-${number}`;
}

/** Appends a region, which takes precedence where it overlaps others. Throws CodedError REGION_TOO_SMALL. */
export function addRegion(sheetScale, { rect, scale }) {
  const regions = getRegions(sheetScale);
  return replaceRegions(sheetScale, [
    ...regions,
    { id: createRegionId(regions), rect: normalizeRegionRect(rect), scale },
  ]);
}

/** Replaces the region's `rect`, `scale` or both. Throws CodedError REGION_TOO_SMALL. */
export function updateRegion(sheetScale, regionId, { rect, scale }) {
  return replaceRegions(
    sheetScale,
    getRegions(sheetScale).map(region =>
      region.id === regionId
        ? {
            ...region,
            rect: rect ? normalizeRegionRect(rect) : region.rect,
            scale: scale ?? region.scale,
          }
        : region,
    ),
  );
}

export function removeRegion(sheetScale, regionId) {
  return replaceRegions(
    sheetScale,
    getRegions(sheetScale).filter(({ id }) => id !== regionId),
  );
}
