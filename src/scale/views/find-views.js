// Views are found in reading space, where the titles run to the right and y points down.
import { findMaxBy } from '../../core/arrays.js';
import { transformPoint } from '../../geometry/matrix.js';
import {
  getDisplayAxes,
  getPageTransform,
} from '../../geometry/page-transform.js';
import { getDotProduct } from '../../geometry/point.js';
import {
  expandRect,
  getBoundingRect,
  getRectArea,
  getRectCenter,
  getRectIntersection,
  getRectUnion,
  isPointInRect,
  transformRect,
} from '../../geometry/rect.js';
import { selectCertainDimensions } from '../dimensions/find-dimensions.js';
import { findFramedViews } from './framed-views.js';
import { findFrameLines } from './frames.js';
import { findComponents } from './ink-grid.js';
import { findOpenViews } from './open-views.js';
import { isSheetNote } from './sheet-notes.js';

const FRAME_MASK_MARGIN_PT = 1;

/** Returns the page rotation at which `texts` read from left to right. A drawing can lie sideways on an unrotated page. */
const getReadingRotation = texts =>
  findMaxBy([0, 90, 180, 270], rotation =>
    texts.reduce(
      (sum, { direction }) =>
        sum + getDotProduct(direction, getDisplayAxes(rotation).right),
      0,
    ),
  );

const getDimensionRect = ({ start, end, bounds }) =>
  getRectUnion(getBoundingRect([start, end]), bounds);

/** Gives each dimension to the smallest view that contains it. Returns the views from largest to smallest. */
function distributeDimensions(views, dimensions) {
  const sortedViews = views
    .map(view => ({ ...view, dimensions: [] }))
    .sort((a, b) => getRectArea(b.rect) - getRectArea(a.rect));
  for (const dimension of dimensions) {
    sortedViews
      .findLast(({ rect }) => isPointInRect(dimension.midpoint, rect))
      ?.dimensions.push(dimension);
  }
  return sortedViews;
}

/**
 * Divides a sheet into views `{ rect, note, dimensions }`, by frames where it has them and otherwise
 * by gaps. `note` is undefined for a drawing without a title.
 */
export async function findViews({ linework, page, notes, dimensions, slicer }) {
  const { width, height, userToDisplay, displayToUser } = getPageTransform({
    cropBox: page.cropBox,
    rotation: getReadingRotation(notes),
  });
  const toReadingSpace = rect => transformRect(userToDisplay, rect);
  const pageSize = Math.min(width, height);
  const sheet = { linework, pageRect: page.cropBox, pageSize, slicer };

  const frameLines = await findFrameLines(sheet);
  const { framedViews, openTitles } = findFramedViews(
    notes
      .filter(note => !isSheetNote(note, linework.textRuns))
      .map(note => ({ note, rect: toReadingSpace(note.bounds) })),
    {
      frameLines: frameLines.map(toReadingSpace),
      pageRect: [0, 0, width, height],
      pageSize,
    },
  );
  const isUnframed = point =>
    !framedViews.some(({ rect }) => isPointInRect(point, rect));
  const dimensionPoints = selectCertainDimensions(dimensions)
    .map(({ midpoint }) => transformPoint(userToDisplay, midpoint))
    .filter(isUnframed);

  let openViews = [];
  if (openTitles.length > 0 || dimensionPoints.length > 0) {
    const components = await findComponents({
      ...sheet,
      maskedRects: [
        ...frameLines.map(rect => expandRect(rect, FRAME_MASK_MARGIN_PT)),
        ...linework.textRuns.map(({ bounds }) => bounds),
      ],
      inkedRects: selectCertainDimensions(dimensions).map(getDimensionRect),
    });
    openViews = findOpenViews({
      titles: openTitles,
      components: components
        .map(toReadingSpace)
        .filter(rect => isUnframed(getRectCenter(rect))),
      dimensionPoints,
      pageSize,
    });
  }

  const views = [...framedViews, ...openViews].map(({ rect, ...view }) => ({
    ...view,
    rect: getRectIntersection(transformRect(displayToUser, rect), page.cropBox),
  }));
  return distributeDimensions(
    views.filter(({ rect }) => rect),
    dimensions,
  );
}
