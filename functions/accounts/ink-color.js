// Every ink has a contrast of at least 4.5 against white, and none resembles the snap indicator's magenta.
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

// Later inks are spread over the hues from red to violet, each far from its predecessors.
const GOLDEN_RATIO_FRACTION = (Math.sqrt(5) - 1) / 2;
const HUE_RANGE_DEGREES = 290;
const SATURATIONS = [0.85, 0.65, 0.5];
const LIGHTNESSES = [0.25, 0.22];

function formatHslAsHex(hueDegrees, saturation, lightness) {
  const amplitude = saturation * Math.min(lightness, 1 - lightness);
  const channels = [0, 8, 4].map(channelOffset => {
    const sector = (channelOffset + hueDegrees / 30) % 12;
    const ramp = Math.max(-1, Math.min(sector - 3, 9 - sector, 1));
    return Math.round(255 * (lightness - amplitude * ramp));
  });
  return `#${Buffer.from(channels).toString('hex').toUpperCase()}`;
}

/** Returns the ink colour of the company's `accountIndex`-th account. */
export function getInkColor(accountIndex) {
  return (
    PALETTE[accountIndex] ??
    formatHslAsHex(
      ((accountIndex * GOLDEN_RATIO_FRACTION) % 1) * HUE_RANGE_DEGREES,
      SATURATIONS[accountIndex % SATURATIONS.length],
      LIGHTNESSES[accountIndex % LIGHTNESSES.length],
    )
  );
}
