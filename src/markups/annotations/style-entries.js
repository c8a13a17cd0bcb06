// Revu rebuilds an appearance from the dictionary, so every style is stored in its standard key.
import { clampNumber } from '../../core/clamp.js';
import {
  asName,
  getArray,
  getDict,
  getName,
  getNumber,
  getNumbers,
  getText,
} from '../../pdf/pdf-objects.js';
import { INK_COLORS } from '../colors.js';
import { getCapStyle } from '../line-caps.js';
import { decodeColor, encodeColor, encodeText } from './entry-values.js';

const DEFAULT_COLOR = INK_COLORS.black;
const DEFAULT_BORDER_WIDTH = 1;
const DEFAULT_DASH_LENGTH = 3;
const DEFAULT_FONT_SIZE = 12;

const readOpacity = (dict, key) => clampNumber(getNumber(dict, key) ?? 1, 0, 1);

export const readColor = (dict, key) => decodeColor(getNumbers(dict, key));

export const writeLineStyle = ({ color, opacity, width, dash }) => ({
  C: encodeColor(color),
  CA: opacity,
  BS: { Type: 'Border', W: width, S: dash ? 'D' : 'S', D: dash },
});

export function readLineStyle(dict) {
  const border = getDict(dict, 'BS');
  const [dashLength = DEFAULT_DASH_LENGTH, gapLength = dashLength] =
    getNumbers(border, 'D') ?? [];
  return {
    color: readColor(dict, 'C') ?? readColor(dict, 'IC') ?? DEFAULT_COLOR,
    width: Math.abs(
      getNumber(border, 'W') ??
        getNumbers(dict, 'Border')?.[2] ??
        DEFAULT_BORDER_WIDTH,
    ),
    opacity: readOpacity(dict, 'CA'),
    ...(getName(border, 'S') === 'D' &&
      dashLength > 0 &&
      gapLength > 0 && { dash: [dashLength, gapLength] }),
  };
}

export const writeShapeStyle = style => ({
  ...writeLineStyle(style),
  IC:
    style.fillOpacity > 0
      ? encodeColor(style.fillColor ?? style.color)
      : undefined,
  FillOpacity: style.fillOpacity || undefined,
});

/** Returns 0 if the annotation has no interior colour under `colorKey`. */
export const readFillOpacity = (dict, colorKey) =>
  readColor(dict, colorKey) ? readOpacity(dict, 'FillOpacity') : 0;

/** `fillColor` is present only where it differs from `color`, so that recolouring changes both. */
export function readShapeStyle(dict) {
  const style = readLineStyle(dict);
  const fillColor = readColor(dict, 'IC') ?? style.color;
  return {
    ...style,
    fillOpacity: readFillOpacity(dict, 'IC'),
    ...(fillColor !== style.color && { fillColor }),
  };
}

/** Returns /DS. It names Helvetica, which every desktop program has and whose metrics our font shares. */
export const encodeDefaultStyle = ({ fontSize, color }, alignment) =>
  encodeText(
    `font: Helvetica ${fontSize}pt; text-align:${alignment}; color:${color}`,
  );

export function readFontSize(dict) {
  const match =
    /font(?:-size)?:[^;]*?([\d.]+)pt/.exec(getText(dict, 'DS') ?? '') ??
    /([\d.]+)\s+Tf/.exec(getText(dict, 'DA') ?? '');
  return Number(match?.[1]) || DEFAULT_FONT_SIZE;
}

export function readTextColor(dict) {
  const hexColor = /(?:^|[;\s])color:\s*(#[\da-f]{6})/i.exec(
    getText(dict, 'DS') ?? '',
  )?.[1];
  const components = /([\d.]+)\s+([\d.]+)\s+([\d.]+)\s+rg/
    .exec(getText(dict, 'DA') ?? '')
    ?.slice(1);
  return (
    hexColor?.toUpperCase() ??
    decodeColor(components?.map(text => Number(text) || 0)) ??
    DEFAULT_COLOR
  );
}

/** Reads the style of a /Line or /PolyLine. `startCapStyle` is present only if the start has a cap. */
export function readCappedLineStyle(dict) {
  const [startCapStyle, capStyle] = [0, 1].map(index =>
    getCapStyle(asName(getArray(dict, 'LE')?.[index])),
  );
  return {
    ...readLineStyle(dict),
    fontSize: readFontSize(dict),
    capStyle,
    ...(startCapStyle !== 'none' && { startCapStyle }),
  };
}
