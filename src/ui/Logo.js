import Svg, { G, Path, Rect } from 'react-native-svg';
import { colors } from './theme.js';

const TICK_MARKS_PATH = 'M10.5 7h6M10.5 12h4M10.5 17h6M10.5 22h4';

/** The amber pole with tick marks, for a navy background. */
export function Logo({ size = 28 }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 32 32">
      <G transform="rotate(35 16 16)">
        <Rect
          x={10.5}
          y={0}
          width={11}
          height={32}
          rx={2.5}
          fill={colors.brand}
        />
        <Path
          d={TICK_MARKS_PATH}
          stroke={colors.header}
          strokeWidth={1.8}
          strokeLinecap="round"
        />
      </G>
    </Svg>
  );
}
