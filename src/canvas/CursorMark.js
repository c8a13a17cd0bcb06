import { Circle, Group, Path } from '@shopify/react-native-skia';
import { transformPoint } from '../geometry/matrix.js';
import { colors, TOUCH_TARGET_PX } from '../ui/theme.js';
import { GuideLine } from './Highlights.js';

// SVG paths in screen pixels, centred on the point.
const SNAP_SYMBOLS = {
  intersection: 'M-7 -7L7 7M-7 7L7 -7',
  endpoint: 'M-6 -6H6V6H-6Z',
  perpendicular: 'M-7 -7V7H7M-7 0H0V7',
};
const CROSSHAIR_SYMBOL = 'M-14 0H-3M3 0H14M0 -14V-3M0 3V14';
const HALO_RADIUS_PX = 0.4 * TOUCH_TARGET_PX;

/** The snap indicator, or a crosshair at a free point. `userToScreen` places it on the sheet or in the loupe. */
export function CursorMark({ cursor, userToScreen, scale = 1, hasHalo }) {
  const { point, snap } = cursor;
  const [translateX, translateY] = transformPoint(userToScreen, point);
  const guidePoints = snap?.guide?.map(end =>
    transformPoint(userToScreen, end),
  );
  return (
    <>
      {guidePoints && (
        <GuideLine points={guidePoints} color={colors.snap} pixelSize={1} />
      )}
      <Group transform={[{ translateX }, { translateY }, { scale }]}>
        {snap && hasHalo && (
          <Circle
            cx={0}
            cy={0}
            r={HALO_RADIUS_PX}
            color={colors.snap}
            opacity={0.14}
          />
        )}
        <Path
          path={snap ? SNAP_SYMBOLS[snap.kind] : CROSSHAIR_SYMBOL}
          color={snap ? colors.snap : colors.accent}
          style="stroke"
          strokeWidth={snap ? 2.25 : 1.25}
          strokeCap="round"
          strokeJoin="round"
        />
      </Group>
    </>
  );
}
