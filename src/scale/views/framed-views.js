// Gives each framed view its title. Rectangles are in reading space.
import {
  getRectArea,
  getRectCenter,
  getRectHeight,
  getRectShortSide,
  getRectUnion,
} from '../../geometry/rect.js';
import { findCell } from './frames.js';

const MAX_TITLE_STRIP_HEIGHT_EM = 7;
const MIN_VIEW_CELL_FRACTION = 0.12;
const MAX_VIEW_CELL_AREA_FRACTION = 0.5;

/** Returns the cell that `title` captions: its own, or the one above the strip that it stands in. Null if neither can hold a view. */
function findViewCell(title, { frameLines, pageRect, pageSize }) {
  const [x, y] = getRectCenter(title.rect);
  const maxStripHeight = MAX_TITLE_STRIP_HEIGHT_EM * title.note.fontSize;
  let cell = findCell([x, y], frameLines, pageRect);
  while (getRectHeight(cell) < maxStripHeight) {
    if (y - cell[1] > maxStripHeight || cell[1] <= pageRect[1]) return null;
    cell = findCell([x, cell[1] - 0.5], frameLines, pageRect);
  }
  return getRectShortSide(cell) >= MIN_VIEW_CELL_FRACTION * pageSize
    ? cell
    : null;
}

/**
 * Splits `titles` into `framedViews`, one for each frame with a single scale, and `openTitles`,
 * which share their `cell`. A title block's notes are in neither.
 */
export function findFramedViews(titles, sheet) {
  const titlesByCell = new Map();
  for (const title of titles) {
    const cell = findViewCell(title, sheet);
    if (!cell) continue;
    const key = cell.join();
    titlesByCell.set(key, [
      ...(titlesByCell.get(key) ?? []),
      { ...title, cell },
    ]);
  }

  const framedViews = [];
  const openTitles = [];
  for (const cellTitles of titlesByCell.values()) {
    const innerTitles = cellTitles.filter(
      ({ rect, cell }) => getRectCenter(rect)[1] < cell[3],
    );
    const ownTitles = innerTitles.length > 0 ? innerTitles : cellTitles;
    const [{ note, rect, cell }] = ownTitles;
    const isViewFrame =
      getRectArea(cell) <=
        MAX_VIEW_CELL_AREA_FRACTION * getRectArea(sheet.pageRect) &&
      ownTitles.every(other => other.note.pageRatio === note.pageRatio);
    if (isViewFrame) framedViews.push({ note, rect: getRectUnion(cell, rect) });
    else openTitles.push(...ownTitles);
  }
  return { framedViews, openTitles };
}
