// Values that follow the live viewport on the UI thread, without a React render.
import { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { joinStrokePaths } from './live-strokes.js';

/** Returns the Skia transform from display space to the canvas. */
export function useViewportTransform(liveViewport) {
  return useDerivedValue(() => {
    const { scale, x, y } = liveViewport.get();
    return [{ translateX: x }, { translateY: y }, { scale }];
  });
}

/** Returns the length on the sheet that spans `lengthPx` on screen. */
export function useScreenLength(liveViewport, lengthPx) {
  return useDerivedValue(() => lengthPx / liveViewport.get().scale);
}

/**
 * Returns the style that registers a view to the sheet. The view is `width` by `height`, laid out at
 * the canvas's origin, and shows the sheet around `center` (display space) at `pixelsPerPoint`.
 */
export function useLayerStyle(
  liveViewport,
  { center, width, height, pixelsPerPoint },
) {
  const [centerX, centerY] = center;
  return useAnimatedStyle(() => {
    const { scale, x, y } = liveViewport.get();
    return {
      transform: [
        { translateX: x + centerX * scale - width / 2 },
        { translateY: y + centerY * scale - height / 2 },
        { scale: scale / pixelsPerPoint },
      ],
    };
  });
}

export function useLiveStrokePath(liveStrokes) {
  return useDerivedValue(() => joinStrokePaths(liveStrokes.get()));
}
