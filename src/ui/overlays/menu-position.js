import { spacing } from '../theme.js';

export const MENU_WIDTH_PX = 272;

/**
 * Returns the absolute-position style of a menu centred on `anchor` (`{ x, y, width, height }` in
 * window coordinates). The menu opens towards the side with more room and stays in the safe area.
 */
export function getMenuPosition({ anchor, windowSize, insets }) {
  const anchorBottom = anchor.y + anchor.height;

  const preferredLeft = anchor.x + (anchor.width - MENU_WIDTH_PX) / 2;
  const maxLeft = windowSize.width - insets.right - spacing.sm - MENU_WIDTH_PX;
  const left = Math.max(
    insets.left + spacing.sm,
    Math.min(preferredLeft, maxLeft),
  );

  const heightAbove = anchor.y - insets.top - spacing.md;
  const heightBelow =
    windowSize.height - insets.bottom - anchorBottom - spacing.md;
  return heightBelow >= heightAbove
    ? { left, top: anchorBottom + spacing.xs, maxHeight: heightBelow }
    : {
        left,
        bottom: windowSize.height - anchor.y + spacing.xs,
        maxHeight: heightAbove,
      };
}
