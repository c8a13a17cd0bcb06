import { Group, Path } from '@shopify/react-native-skia';
import {
  useLiveStrokePath,
  useViewportTransform,
} from './worklets/viewport-hooks.js';

/** The ink under the stylus, drawn on the UI thread. */
export function LiveStroke({
  liveViewport,
  liveStrokes,
  color,
  width,
  opacity,
}) {
  const transform = useViewportTransform(liveViewport);
  const path = useLiveStrokePath(liveStrokes);
  return (
    <Group transform={transform}>
      <Path
        path={path}
        style="stroke"
        color={color}
        opacity={opacity}
        strokeWidth={width}
        strokeCap="round"
        strokeJoin="round"
      />
    </Group>
  );
}
