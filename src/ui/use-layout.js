import { useWindowDimensions } from 'react-native';

const MIN_WIDE_WIDTH_PX = 900;
const MIN_TABLET_WIDTH_PX = 600;

/** `isWide` selects side navigation and docked panels; `isCompact` is a phone or a narrow split view. */
export function useLayout() {
  const { width, height } = useWindowDimensions();
  return {
    width,
    height,
    isWide: width >= MIN_WIDE_WIDTH_PX,
    isCompact: width < MIN_TABLET_WIDTH_PX,
  };
}
