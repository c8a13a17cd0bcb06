import { INK_COLORS } from '../../../markups/colors.js';
import { formatDecimal } from '../../../units/format-length.js';

export const SWATCHES = [
  { name: 'Blue', color: INK_COLORS.blue },
  { name: 'Red', color: INK_COLORS.red },
  { name: 'Orange', color: INK_COLORS.orange },
  { name: 'Yellow', color: INK_COLORS.yellow },
  { name: 'Green', color: INK_COLORS.green },
  { name: 'Purple', color: INK_COLORS.purple },
  { name: 'Black', color: INK_COLORS.black },
];

const formatSize = value => formatDecimal(value, 1);
const formatPercent = value => `${Math.round(value * 100)}%`;

const SLIDERS = {
  width: {
    label: 'Width',
    minimumValue: 0.5,
    maximumValue: 12,
    step: 0.5,
    formatValue: formatSize,
  },
  fontSize: {
    label: 'Font size',
    minimumValue: 8,
    maximumValue: 48,
    step: 1,
    formatValue: formatSize,
  },
  // The minimum keeps a markup from becoming invisible.
  opacity: {
    label: 'Opacity',
    minimumValue: 0.1,
    maximumValue: 1,
    step: 0.05,
    formatValue: formatPercent,
  },
  fillOpacity: {
    label: 'Fill',
    minimumValue: 0,
    maximumValue: 1,
    step: 0.05,
    formatValue: formatPercent,
  },
};
const HIGHLIGHTER_SLIDERS = {
  ...SLIDERS,
  width: { ...SLIDERS.width, minimumValue: 2, maximumValue: 60, step: 1 },
};

/** Returns `[fieldName, slider]` for each numeric style field among `fieldNames`. */
export function listSliders(kind, fieldNames) {
  const sliders = kind === 'highlighter' ? HIGHLIGHTER_SLIDERS : SLIDERS;
  return Object.entries(sliders).filter(([fieldName]) =>
    fieldNames.includes(fieldName),
  );
}
