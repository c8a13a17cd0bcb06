// The entries that the /FreeText annotations of a text markup and a callout share.
import { normalizeDegrees } from '../../geometry/angle.js';
import { transformPoint } from '../../geometry/matrix.js';
import { getBoundingRect } from '../../geometry/rect.js';
import { getNumber } from '../../pdf/pdf-objects.js';
import { INK_COLORS } from '../colors.js';
import { getUprightBox } from '../frames.js';
import { patchGeometry } from '../handles.js';
import { BOX_ANCHORS, getTextBox } from '../text-box.js';
import {
  encodeColor,
  encodeText,
  readContents,
  readInnerRect,
} from './entry-values.js';
import {
  encodeDefaultStyle,
  readColor,
  readFillOpacity,
  readFontSize,
  readLineStyle,
  readTextColor,
  writeLineStyle,
} from './style-entries.js';

const WIDTH_TOLERANCE_PT = 0.01;

export function writeFreeText(markup, extraEntries) {
  const { style, geometry } = markup;
  return {
    entries: {
      Subtype: 'FreeText',
      ...writeLineStyle(style),
      // In a /FreeText, /C is the background and /DA holds the colour of the border.
      C: style.fillOpacity > 0 ? encodeColor(style.fillColor) : [],
      FillOpacity: style.fillOpacity || undefined,
      DA: encodeText(
        `${encodeColor(style.color).join(' ')} rg /Helv ${style.fontSize} Tf`,
      ),
      DS: encodeDefaultStyle(style, 'left'),
      RC: undefined,
      Q: undefined,
      Rotate: geometry.rotation || undefined,
      ...extraEntries,
    },
    innerRect: getBoundingRect(getTextBox(markup).corners),
    privateData: {
      anchor: geometry.anchor,
      hasAutomaticWidth: geometry.boxWidth === null,
    },
  };
}

/** Returns the fields of a text box with its point at `anchor`, or null if the text is at an oblique angle. */
export function readFreeText({ dict, privateData }, anchor) {
  const rotation = normalizeDegrees(getNumber(dict, 'Rotate') ?? 0);
  if (rotation % 90 !== 0) return null;
  const { frame, width, height } = getUprightBox(readInnerRect(dict), rotation);
  const [anchorX, anchorY] = BOX_ANCHORS[anchor];
  const anchorPoint = transformPoint(frame, [
    (anchorX - 0.5) * width,
    (anchorY - 0.5) * height,
  ]);
  const fields = {
    text: readContents(dict),
    geometry: { points: [anchorPoint], rotation, anchor, boxWidth: null },
    style: {
      ...readLineStyle(dict),
      color: readTextColor(dict),
      fontSize: readFontSize(dict),
      fillColor: readColor(dict, 'C') ?? INK_COLORS.white,
      fillOpacity: readFillOpacity(dict, 'C'),
    },
  };
  const hasAutomaticWidth =
    privateData.hasAutomaticWidth &&
    Math.abs(getTextBox(fields).width - width) < WIDTH_TOLERANCE_PT;
  return hasAutomaticWidth
    ? fields
    : patchGeometry(fields, { boxWidth: width });
}
