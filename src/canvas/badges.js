// Display lists for labels that keep their screen size and are never saved.
import { findMaxBy } from '../core/arrays.js';
import { getDisplayAxes } from '../geometry/page-transform.js';
import { getDistance, getDotProduct } from '../geometry/point.js';
import { getRectCorners, isPointInRect } from '../geometry/rect.js';
import { getLegibleColor } from '../markups/colors.js';
import {
  createCenteredTextItem,
  createFillItem,
  getDisplayListBounds,
} from '../markups/display-list.js';
import { measureText } from '../markups/fonts/font.js';
import {
  createCenteredRect,
  createUprightFrame,
  moveFrame,
} from '../markups/frames.js';
import { getMarkupBounds, hasScaleConflict } from '../markups/markup.js';
import {
  createRoundedRectCommands,
  transformCommands,
} from '../markups/path-commands.js';
import { formatScale } from '../scale/scale.js';
import { colors, typography } from '../ui/theme.js';

export const SCALE_CONFLICT_TEXT = 'Scale differs';

const BADGE_HEIGHT_PX = 18;
const BADGE_FONT_SIZE_PX = typography.toolLabel.fontSize;
const BADGE_PADDING_PX = 7;
const BADGE_GAP_PX = 4;
// Handwriting is many markups. Those of one author share a badge within this distance.
const BADGE_SPACING_PX = 120;

// The direction from a rectangle's corner to its badge, with y up.
const BADGE_SIDES = {
  inside: [1, -1],
  left: [-1, -1],
  right: [1, -1],
  above: [1, 1],
  below: [1, -1],
};
const INITIALS_POSITIONS = [
  { direction: [-1, 1], side: 'left' },
  { direction: [-1, 1], side: 'above' },
  { direction: [1, 1], side: 'right' },
  { direction: [-1, -1], side: 'below' },
];

/** Returns a pill beside `corner`. `side` is a key of BADGE_SIDES. */
function buildBadge({ text, corner, color, side }, { page, pixelSize }) {
  const font = {
    fontSize: BADGE_FONT_SIZE_PX * pixelSize,
    weight: 'bold',
    color: colors.onAccent,
    opacity: 1,
  };
  const width = measureText(text, font) + 2 * BADGE_PADDING_PX * pixelSize;
  const height = BADGE_HEIGHT_PX * pixelSize;
  const gap = BADGE_GAP_PX * pixelSize;
  const [signX, signY] = BADGE_SIDES[side];
  const frame = moveFrame(createUprightFrame(corner, page.rotation), [
    signX * (gap + width / 2),
    signY * (gap + height / 2),
  ]);
  const commands = transformCommands(
    frame,
    createRoundedRectCommands(createCenteredRect(width, height), height / 2),
  );
  return [
    createFillItem(commands, { color, opacity: 1 }),
    createCenteredTextItem(text, frame, font),
  ];
}

/** Returns the corner of `rect` in the displayed direction `[x, y]`, with y up. */
function getDisplayedCorner(rect, page, [x, y]) {
  const { right, up } = getDisplayAxes(page.rotation);
  return findMaxBy(
    getRectCorners(rect),
    corner => x * getDotProduct(corner, right) + y * getDotProduct(corner, up),
  );
}

const getTopLeftCorner = (rect, page) =>
  getDisplayedCorner(rect, page, [-1, 1]);

/** Returns the initials at the first of INITIALS_POSITIONS that covers the least text. */
function buildInitialsBadge(markup, { context, pixelSize, countCoveredTexts }) {
  const { page } = context;
  const bounds = getMarkupBounds(markup, context);
  const color = getLegibleColor(markup.style.color);
  const badges = INITIALS_POSITIONS.map(({ direction, side }) => {
    const corner = getDisplayedCorner(bounds, page, direction);
    return buildBadge(
      { text: markup.authorInitials, side, corner, color },
      { page, pixelSize },
    );
  });
  return findMaxBy(
    badges,
    items => -countCoveredTexts(getDisplayListBounds(items, [])),
  );
}

/** Returns the author's initials at each of `markups` that is near `visibleRect`. */
export function buildInitialsBadges({ markups, ...view }) {
  const { context, pixelSize, visibleRect } = view;
  const badgeCorners = [];
  return markups.flatMap(markup => {
    const { authorId } = markup;
    const corner = getTopLeftCorner(
      getMarkupBounds(markup, context),
      context.page,
    );
    const isNearBadge = other =>
      other.authorId === authorId &&
      getDistance(other.corner, corner) < BADGE_SPACING_PX * pixelSize;
    if (!isPointInRect(corner, visibleRect) || badgeCorners.some(isNearBadge)) {
      return [];
    }
    badgeCorners.push({ authorId, corner });
    return buildInitialsBadge(markup, view);
  });
}

/** Flags each of `markups` near `visibleRect` that was measured at another scale than the sheet's. */
export function buildScaleConflictBadges({
  markups,
  sheetScale,
  context,
  pixelSize,
  visibleRect,
}) {
  const { page } = context;
  return markups
    .filter(markup => hasScaleConflict(markup, sheetScale))
    .map(markup => getTopLeftCorner(getMarkupBounds(markup, context), page))
    .filter(corner => isPointInRect(corner, visibleRect))
    .flatMap(corner =>
      buildBadge(
        {
          text: SCALE_CONFLICT_TEXT,
          corner,
          color: colors.warning,
          side: 'above',
        },
        { page, pixelSize },
      ),
    );
}

/** Returns the scale of each of `regions` that has one, inside its top left corner. */
export function buildRegionBadges({ regions, page, pixelSize }) {
  return regions
    .filter(({ scale }) => scale)
    .flatMap(({ rect, scale }) => {
      const badge = {
        text: formatScale(scale),
        corner: getTopLeftCorner(rect, page),
        color: colors.accent,
        side: 'inside',
      };
      return buildBadge(badge, { page, pixelSize });
    });
}
