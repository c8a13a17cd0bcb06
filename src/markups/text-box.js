// The wrapped, padded text of a text markup or a callout.
import { transformPoint } from '../geometry/matrix.js';
import { getDisplayAxes } from '../geometry/page-transform.js';
import { getDotProduct, subtractPoints } from '../geometry/point.js';
import { getRectCorners } from '../geometry/rect.js';
import { createShapeItems, createTextItem } from './display-list.js';
import { CAP_HEIGHT_EM, measureText, toDrawableText } from './fonts/font.js';
import { createUprightFrame, moveFrame } from './frames.js';
import { patchGeometry } from './handles.js';
import {
  createRoundedRectCommands,
  transformCommands,
} from './path-commands.js';

const PADDING_EM = 0.4;
const LINE_HEIGHT_EM = 1.25;
const CORNER_RADIUS_EM = 0.24;
const MIN_BOX_WIDTH_EM = 2;
const MAX_AUTOMATIC_WIDTH_EM = 24;
const FLOAT_TOLERANCE = 1e-6;

// The position of the markup's last point on its box, as fractions of the width and the height.
export const BOX_ANCHORS = { topLeft: [0, 1], left: [0, 0.5], right: [1, 0.5] };

/** Breaks at spaces, and inside a word only if the word alone is wider than `maxWidth`. */
function wrapParagraph(paragraph, maxWidth, font) {
  const isTooWide = text =>
    measureText(text.trimEnd(), font) > maxWidth + FLOAT_TOLERANCE;
  if (!isTooWide(paragraph)) return [paragraph.trimEnd()];
  // A fraction stays with its whole number: `5` at the end of a line reads as a complete length.
  const words = paragraph.match(/[^ ]*\d \d+\/\d[^ ]* *|[^ ]+ *| +/g) ?? [];
  const lines = [];
  let line = '';
  for (const part of words.flatMap(word =>
    isTooWide(word) ? Array.from(word) : word,
  )) {
    if (line && isTooWide(line + part)) {
      lines.push(line.trimEnd());
      line = '';
    }
    line += part;
  }
  return [...lines, line.trimEnd()];
}

/** `frame` is upright at the bottom left corner, where `corners` start and run counterclockwise. */
export function getTextBox({ text, geometry, style: { fontSize } }) {
  const font = { fontSize, weight: 'regular' };
  const padding = PADDING_EM * fontSize;
  const lineHeight = LINE_HEIGHT_EM * fontSize;
  const maxLineWidth =
    (geometry.boxWidth ?? MAX_AUTOMATIC_WIDTH_EM * fontSize) - 2 * padding;
  const lines = text
    .split(/\r\n|[\r\n\u2028\u2029]/)
    .flatMap(paragraph =>
      wrapParagraph(toDrawableText(paragraph), maxLineWidth, font),
    );
  const width =
    geometry.boxWidth ??
    lines.reduce(
      (maxWidth, line) =>
        Math.max(maxWidth, measureText(line, font) + 2 * padding),
      MIN_BOX_WIDTH_EM * fontSize,
    );
  const height = lines.length * lineHeight + 2 * padding;
  const [anchorX, anchorY] = BOX_ANCHORS[geometry.anchor];
  const frame = moveFrame(
    createUprightFrame(geometry.points.at(-1), geometry.rotation),
    [-anchorX * width, -anchorY * height],
  );
  const corners = getRectCorners([0, 0, width, height]).map(corner =>
    transformPoint(frame, corner),
  );
  return { frame, corners, width, height, padding, lineHeight, lines };
}

export function buildTextBox(
  { frame, width, height, padding, lineHeight, lines },
  style,
) {
  const outline = createRoundedRectCommands(
    [0, 0, width, height],
    CORNER_RADIUS_EM * style.fontSize,
  );
  const firstBaseline =
    height - padding - (lineHeight + CAP_HEIGHT_EM * style.fontSize) / 2;
  const font = { ...style, weight: 'regular' };
  return [
    ...createShapeItems(transformCommands(frame, outline), style),
    ...lines.map((line, index) =>
      createTextItem(
        line,
        moveFrame(frame, [padding, firstBaseline - index * lineHeight]),
        font,
      ),
    ),
  ];
}

/** Returns the handle on the side of the box opposite its anchor. */
export function getWidthHandle(markup) {
  const { frame, width, height } = getTextBox(markup);
  const x = markup.geometry.anchor === 'right' ? 0 : width;
  return {
    id: 'width',
    point: transformPoint(frame, [x, height / 2]),
    shouldSnap: false,
  };
}

export function moveWidthHandle(markup, point) {
  const { points, rotation, anchor } = markup.geometry;
  const distance = getDotProduct(
    subtractPoints(point, points.at(-1)),
    getDisplayAxes(rotation).right,
  );
  return patchGeometry(markup, {
    boxWidth: Math.max(
      anchor === 'right' ? -distance : distance,
      MIN_BOX_WIDTH_EM * markup.style.fontSize,
    ),
  });
}
