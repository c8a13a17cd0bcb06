import Svg, { G, Path, Text } from 'react-native-svg';
import { colors } from '../ui/theme.js';

// Coordinates are inches of a cabinet run, with y pointing down from the top of the wall.
const CABINETS = [
  { left: 3, width: 24 },
  { left: 27, width: 36 },
  { left: 63, width: 30 },
  { left: 93, width: 30 },
];
const DIMENSION_LABELS = [
  { text: `2'-6"`, transform: 'translate(-12.4 27) rotate(-90)' },
  { text: `1'-6"`, transform: 'translate(-12.4 51) rotate(-90)' },
  { text: `3'-0"`, transform: 'translate(-12.4 78) rotate(-90)' },
  { text: `2'-0"`, transform: 'translate(15 101.8)' },
  { text: `3'-0"`, transform: 'translate(45 101.8)' },
  { text: `2'-6"`, transform: 'translate(78 101.8)' },
  { text: `10'-6" VIF`, transform: 'translate(63 107.8)' },
];
const HATCH_LINE_COUNT = 46;

const joinCabinetPaths = buildPath =>
  CABINETS.map(({ left, width }) =>
    buildPath(left, left + width / 2, left + width),
  ).join('');

const OUTLINE_PATH =
  'M-4 0h4v96h-4zM0 12h140M0 42h140M0 56h140M0 60h140M0 61.5h140M3 68h140M0 92h140' +
  joinCabinetPaths(
    (left, center) =>
      `M${left} 12v30M${center} 12v30M${left} 61.5V92M${center} 68v24M${center - 2.2} 64.5h4.4v.6h-4.4z` +
      [35, 70]
        .map(
          y =>
            `M${center - 2.3} ${y}h.6v4.5h-.6zM${center + 1.7} ${y}h.6v4.5h-.6z`,
        )
        .join(''),
  );
const DOOR_SWING_PATH = joinCabinetPaths(
  (left, center, right) =>
    `M${center} 12L${left} 27L${center} 42L${right} 27zM${center} 68L${left} 80L${center} 92L${right} 80z`,
);
const DIMENSION_PATH =
  'M-11 12v84M3 103h140M0 109h140M0 97.5v12.5m-.8-.2l1.6-1.6' +
  [12, 42, 60, 96].map(y => `M-12 ${y}h7M-11.8 ${y + 0.8}l1.6-1.6`).join('') +
  joinCabinetPaths(left => `M${left} 97.5v6.5m-.8-.2l1.6-1.6`);
const HATCH_PATH = Array.from(
  { length: HATCH_LINE_COUNT },
  (_, index) => `M0 ${index * 2 + 1}l-4 4`,
).join('');

/** A decorative cabinet elevation that runs off the right edge. */
export function ElevationIllustration() {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="-28 -4 140 126"
      preserveAspectRatio="xMaxYMax meet"
    >
      <G fill="none" stroke={colors.onHeaderMuted} opacity={0.6}>
        <Path d={OUTLINE_PATH} strokeWidth={0.3} />
        <Path d="M-11 96h160" strokeWidth={0.65} />
        <Path d={DOOR_SWING_PATH} strokeWidth={0.12} strokeDasharray="1.4 1" />
        <Path d={DIMENSION_PATH + HATCH_PATH} strokeWidth={0.18} />
      </G>
      <G fill={colors.onHeaderMuted} opacity={0.6}>
        {DIMENSION_LABELS.map(({ text, transform }) => (
          <Text
            key={transform}
            transform={transform}
            fontFamily="Helvetica"
            fontSize={2.5}
            textAnchor="middle"
          >
            {text}
          </Text>
        ))}
      </G>
    </Svg>
  );
}
