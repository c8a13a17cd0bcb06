// Visibility depends only on the class of a colour, its "paint". A colour space is therefore
// a function from colour components to a paint.
import { asArray, asName } from '../../pdf/pdf-objects.js';

export const NO_PAINT = 0;
export const WHITE_PAINT = 1;
export const SOLID_PAINT = 2;
/** A hatch or a gradient, which may leave the linework under it visible. */
const PATTERN_PAINT = 3;

const WHITE_TOLERANCE = 0.01;
const CMYK_COMPONENT_COUNT = 4;

function getPaint(components, whiteValue) {
  const isWhite = components.every(
    component => Math.abs(component - whiteValue) <= WHITE_TOLERANCE,
  );
  return isWhite && components.length > 0 ? WHITE_PAINT : SOLID_PAINT;
}

/** Grey, RGB or CMYK, whether device, calibrated or ICC-based. */
export const PROCESS_SPACE = components =>
  getPaint(components, components.length === CMYK_COMPONENT_COUNT ? 0 : 1);

const TINT_SPACE = components => getPaint(components, 0);

const SPACES_BY_FAMILY = new Map([
  ['DeviceN', TINT_SPACE],
  ['Separation', TINT_SPACE],
  ['Indexed', () => SOLID_PAINT],
  ['Lab', () => SOLID_PAINT],
  ['Pattern', () => PATTERN_PAINT],
]);

/** `object` is the /ColorSpace resource called `name`, or undefined if `name` is itself a family. */
export async function loadColorSpace({ pdfFile }, object, name) {
  await pdfFile.loadObjectGraph(object);
  const [family = name, colorant] = (asArray(object) ?? [object]).map(asName);
  if (family === 'Separation' && colorant === 'None') return () => NO_PAINT;
  return SPACES_BY_FAMILY.get(family) ?? PROCESS_SPACE;
}
