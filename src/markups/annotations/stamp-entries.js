// The entries that the /Stamp annotations of a stamp and a photo share. Every desktop program
// moves and scales a /Stamp through its /Rect, and leaves the appearance stream as it is.
import { getDisplayAxes } from '../../geometry/page-transform.js';
import { getRectArea } from '../../geometry/rect.js';
import { getDict, getNumbers } from '../../pdf/pdf-objects.js';
import { getBoxPoints, getBoxRect } from '../handles.js';
import { readLineStyle, writeLineStyle } from './style-entries.js';

export const writeStamp = (markup, name, privateData) => ({
  entries: { Subtype: 'Stamp', Name: name, ...writeLineStyle(markup.style) },
  rect: getBoxRect(markup),
  privateData: { ...privateData, rotation: markup.geometry.rotation },
});

function isAppearanceRotated(dict) {
  const [a = 1, b = 0, c = 0, d = 1] =
    getNumbers(getDict(getDict(dict, 'AP'), 'N'), 'Matrix') ?? [];
  return a <= 0 || b !== 0 || c !== 0 || d <= 0;
}

/** Returns the geometry and style of a /Stamp of ours, or null if a desktop program has rotated it. */
export function readStampFields({
  dict,
  subtype,
  rect,
  privateData: { rotation },
}) {
  if (
    subtype !== 'Stamp' ||
    !getDisplayAxes(rotation) ||
    getRectArea(rect) === 0 ||
    isAppearanceRotated(dict)
  ) {
    return null;
  }
  return {
    geometry: { points: getBoxPoints(rect), rotation },
    style: readLineStyle(dict),
  };
}
