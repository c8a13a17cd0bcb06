import { useWindowDimensions } from 'react-native';
import { spacing } from '../theme.js';

const MIN_WIDE_WIDTH_PX = 900;
const MIN_TABLET_WIDTH_PX = 600;
const MIN_BOTTOM_SHEET_WINDOW_HEIGHT_PX = 500;

/**
 * `isWide` selects side navigation; `isCompact` is a phone or a narrow split view. Panels dock in a
 * wide window, and also on a phone in landscape, which is too short for a bottom sheet.
 */
export function useLayout() {
  const { width, height } = useWindowDimensions();
  const isWide = width >= MIN_WIDE_WIDTH_PX;
  const isCompact = width < MIN_TABLET_WIDTH_PX;
  return {
    width,
    height,
    isWide,
    isCompact,
    pagePadding: isCompact ? spacing.lg : spacing.xl,
    isPanelDocked:
      isWide || (!isCompact && height < MIN_BOTTOM_SHEET_WINDOW_HEIGHT_PX),
  };
}
