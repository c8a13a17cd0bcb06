const PALETTE = [
  '#0B66CC',
  '#6B3FC4',
  '#11704F',
  '#C2301F',
  '#A85400',
  '#00758A',
  '#5E7000',
  '#8E2A8E',
  '#27348B',
  '#6D4527',
];

const CHANNEL_LEVELS = Array.from({ length: 13 }, (value, index) => index * 16);
const MIN_CONTRAST_RATIO = 4.5;
// An ink with less chroma looks like the sheet's black and grey linework.
const MIN_CHROMA = 80;
const SNAP_INDICATOR_COLOR = '#D6007A';
const MIN_SNAP_INDICATOR_DISTANCE = 80;

const parseColor = hexColor => [...Buffer.from(hexColor.slice(1), 'hex')];

const formatColor = rgb => `#${Buffer.from(rgb).toString('hex').toUpperCase()}`;

const getColorDistance = (first, second) =>
  Math.hypot(first[0] - second[0], first[1] - second[1], first[2] - second[2]);

/** Returns the WCAG 2 contrast ratio of `rgb` against white. */
function getContrastRatio(rgb) {
  const [red, green, blue] = rgb.map(
    level => ((level / 255 + 0.055) / 1.055) ** 2.4,
  );
  return 1.05 / (0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05);
}

function isUsableInk(rgb) {
  return (
    getContrastRatio(rgb) >= MIN_CONTRAST_RATIO &&
    Math.max(...rgb) - Math.min(...rgb) >= MIN_CHROMA &&
    getColorDistance(rgb, parseColor(SNAP_INDICATOR_COLOR)) >=
      MIN_SNAP_INDICATOR_DISTANCE
  );
}

function findFarthestInk(assignedColors) {
  const assignedInks = assignedColors.map(parseColor);
  const candidates = CHANNEL_LEVELS.flatMap(red =>
    CHANNEL_LEVELS.flatMap(green =>
      CHANNEL_LEVELS.map(blue => [red, green, blue]),
    ),
  ).filter(isUsableInk);
  const distances = candidates.map(candidate =>
    Math.min(...assignedInks.map(ink => getColorDistance(candidate, ink))),
  );
  return formatColor(candidates[distances.indexOf(Math.max(...distances))]);
}

/** Returns the next palette colour, and after those the legible colour least like any of `assignedColors`. */
export function chooseInkColor(assignedColors) {
  return (
    PALETTE.find(color => !assignedColors.includes(color)) ??
    findFarthestInk(assignedColors)
  );
}
