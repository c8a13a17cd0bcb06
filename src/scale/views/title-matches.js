// Pairs view titles with the drawings that they caption. Rectangles are in reading space.
import { findMaxBy } from '../../core/arrays.js';
import {
  getAxisGap,
  getRectCenter,
  getRectIntersection,
  isPointInRect,
} from '../../geometry/rect.js';

const HORIZONTAL_GAP_COST = 2;
// A component as flat as a line of lettering is a title's drawing only if nothing else is near.
const MAX_LETTERING_HEIGHT_EM = 7;
const LETTERING_COST_EM = 15;
// Titles usually stand below their views, so titles above must fit this much better to be chosen.
const TITLE_ABOVE_COST = 2;

/** Returns the distance from a title to the near edge of `drawing`, or Infinity if it is on the wrong side or in another frame. */
function getTitleDistance({ rect, cell, note }, drawing, isTitleBelow) {
  const titleY = getRectCenter(rect)[1];
  const [, top, , bottom] = drawing;
  const isOnSide = isTitleBelow ? top < titleY : bottom > titleY;
  if (!isOnSide || !isPointInRect(getRectCenter(drawing), cell))
    return Infinity;
  const isFlat = bottom - top < MAX_LETTERING_HEIGHT_EM * note.fontSize;
  const nearY = isTitleBelow ? bottom : top;
  return (
    Math.abs(nearY - titleY) +
    HORIZONTAL_GAP_COST * getAxisGap(rect, drawing, 0) +
    (isFlat ? LETTERING_COST_EM * note.fontSize : 0)
  );
}

function matchOnOneSide({ titles, drawings, maxDistance }, isTitleBelow) {
  const matches = [];
  let cost = 0;
  for (const title of titles) {
    const getDrawingDistance = drawing =>
      getTitleDistance(title, drawing, isTitleBelow);
    const drawing = findMaxBy(
      drawings,
      other => -getDrawingDistance(other),
      -maxDistance,
    );
    cost += drawing ? getDrawingDistance(drawing) : 2 * maxDistance;
    if (drawing) matches.push({ title, drawing });
  }
  return {
    matches,
    isTitleBelow,
    cost: isTitleBelow ? cost : cost * TITLE_ABOVE_COST,
  };
}

const areSideBySide = (a, b) =>
  getAxisGap(a.rect, b.rect, 0) > getAxisGap(a.rect, b.rect, 1);

/**
 * Returns the part of `drawing` that belongs to `title` and to none of `otherTitles`, or null. Stacked views divide at
 * the title between them. Side by side, the strip between the titles belongs to neither.
 */
function getOwnPart({ title, drawing }, otherTitles, isTitleBelow) {
  const part = [...drawing];
  for (const otherTitle of otherTitles) {
    const axis = areSideBySide(title, otherTitle) ? 0 : 1;
    const isFirst = title.rect[axis] < otherTitle.rect[axis];
    const isOtherTitleBetween = axis === 1 && isFirst !== isTitleBelow;
    const boundary = isOtherTitleBetween
      ? getRectCenter(otherTitle.rect)[1]
      : title.rect[isFirst ? axis + 2 : axis];
    if (isFirst) part[axis + 2] = Math.min(part[axis + 2], boundary);
    else part[axis] = Math.max(part[axis], boundary);
  }
  return getRectIntersection(part, drawing);
}

/**
 * Returns `{ title, drawing, part, hasInferredBounds }` for each title with a drawing within `maxDistance`.
 * Views that touch are one drawing, of which `part` belongs to the title.
 */
export function matchTitles(options) {
  const { matches, isTitleBelow } = findMaxBy(
    [matchOnOneSide(options, true), matchOnOneSide(options, false)],
    ({ cost }) => -cost,
  );
  return matches.flatMap(match => {
    const otherTitles = matches
      .filter(({ drawing }) => drawing === match.drawing)
      .map(({ title }) => title)
      .filter(({ note }) => note.pageRatio !== match.title.note.pageRatio);
    const part = getOwnPart(match, otherTitles, isTitleBelow);
    return part
      ? { ...match, part, hasInferredBounds: otherTitles.length > 0 }
      : [];
  });
}
