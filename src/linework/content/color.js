// A colour is { components, hasInk, isOpaque }: whether it shows on white paper, and whether
// it covers what lies under it. A colour space is a function from components to a colour.
import { PDFStream } from '@cantoo/pdf-lib';
import { asArray, asName, getNumber } from '../../pdf/pdf-objects.js';

export const NO_COLOR = { components: [], hasInk: false, isOpaque: false };
export const BLACK = { components: [0], hasInk: true, isOpaque: true };
const PATTERN_COLOR = { components: [], hasInk: true, isOpaque: false };

const WHITE_TOLERANCE = 0.01;
const CMYK_COMPONENT_COUNT = 4;
const COMPONENT_COUNTS = new Map([
  ['RGB', 3],
  ['CalRGB', 3],
  ['DeviceRGB', 3],
  ['CMYK', CMYK_COMPONENT_COUNT],
  ['DeviceCMYK', CMYK_COMPONENT_COUNT],
]);

export const getComponentCount = family => COMPONENT_COUNTS.get(family) ?? 1;

export const isSameColor = (a, b) =>
  a.components.length === b.components.length &&
  a.components.every((component, index) => component === b.components[index]);

function createColor(components, whiteValue) {
  const isWhite =
    components.length > 0 &&
    components.every(value => Math.abs(value - whiteValue) <= WHITE_TOLERANCE);
  return { components, hasInk: !isWhite, isOpaque: true };
}

/** Grey, RGB or CMYK, whether device, calibrated or ICC-based. */
export const createProcessColor = components =>
  createColor(components, components.length === CMYK_COMPONENT_COUNT ? 0 : 1);

const createTintColor = components => createColor(components, 0);

const listElements = object => asArray(object) ?? [object];

function getDirectSpace(family, colorant) {
  if (family === 'Pattern') return () => PATTERN_COLOR;
  if (family === 'Separation' && colorant === 'None') return () => NO_COLOR;
  const isTint = family === 'Separation' || family === 'DeviceN';
  return isTint ? createTintColor : createProcessColor;
}

async function loadIndexedSpace(pdfFile, [, base, , table]) {
  const [baseFamily, baseParameter] = listElements(base);
  const baseSpace = getDirectSpace(asName(baseFamily), asName(baseParameter));
  const count =
    getNumber(baseParameter, 'N') ?? getComponentCount(asName(baseFamily));
  const bytes =
    table instanceof PDFStream
      ? await pdfFile.readStreamBytes(table)
      : (table?.asBytes?.() ?? []);
  return ([index]) =>
    baseSpace(
      Array.from(
        bytes.slice(index * count, (index + 1) * count),
        byte => byte / 255,
      ),
    );
}

/** `object` is the /ColorSpace resource called `name`, or undefined if `name` is itself a family. */
export async function loadColorSpace({ pdfFile }, object, name) {
  await pdfFile.loadObjectGraph(object);
  const elements = listElements(object);
  const [family = name, colorant] = elements.map(asName);
  return family === 'Indexed'
    ? loadIndexedSpace(pdfFile, elements)
    : getDirectSpace(family, colorant);
}
