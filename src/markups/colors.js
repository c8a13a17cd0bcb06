import { clampNumber } from '../core/clamp.js';

// Colours that are written into the PDF, and so belong to the document and not to the app's theme.
export const INK_COLORS = {
  blue: '#0B66CC',
  red: '#C2301F',
  green: '#11704F',
  amber: '#8A5200',
  purple: '#6B3FC4',
  yellow: '#FFD60A',
  gray: '#566476',
  orange: '#E8710A',
  black: '#000000',
  white: '#FFFFFF',
};

// The WCAG relative luminance at which the contrast with white is 4.5.
const MAX_TEXT_LUMINANCE = 0.183;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];
const DARKENING_FACTOR = 0.95;

/** Returns the red, green and blue of '#RRGGBB', each from 0 to 1. */
export const parseColor = color =>
  [1, 3, 5].map(offset => parseInt(color.slice(offset, offset + 2), 16) / 255);

export function formatColor(components) {
  const hexPairs = components.map(component =>
    Math.round(clampNumber(component, 0, 1) * 255)
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${hexPairs.join('').toUpperCase()}`;
}

const linearizeComponent = component =>
  component <= 0.04045
    ? component / 12.92
    : ((component + 0.055) / 1.055) ** 2.4;

const getLuminance = components =>
  components.reduce(
    (sum, component, index) =>
      sum + LUMINANCE_WEIGHTS[index] * linearizeComponent(component),
    0,
  );

/** Returns `color`, darkened until text in it is legible on white. */
export function getLegibleColor(color) {
  const components = parseColor(color);
  return getLuminance(components) > MAX_TEXT_LUMINANCE
    ? getLegibleColor(
        formatColor(components.map(component => component * DARKENING_FACTOR)),
      )
    : color;
}
