// A label is { text, badgeText?, fontSize, color, opacity }: bold text on a white backdrop,
// so that it can be read over linework, after an optional filled badge.
import { getLegibleColor, INK_COLORS } from './colors.js';
import { createCenteredTextItem, createFillItem } from './display-list.js';
import { measureText } from './fonts/font.js';
import { createCenteredRect, moveFrame } from './frames.js';
import {
  createRoundedRectCommands,
  transformCommands,
} from './path-commands.js';

const LABEL_HEIGHT_EM = 1.3;
const PADDING_EM = 0.18;
const CORNER_RADIUS_EM = 0.24;
const BACKDROP_OPACITY = 0.92;
const BADGE_FONT_SIZE_EM = 0.76;
const BADGE_HEIGHT_EM = 1.12;
const BADGE_PADDING_EM = 0.4;
const BADGE_GAP_EM = 0.4;

const measureBoldText = (text, fontSize) =>
  measureText(text, { fontSize, weight: 'bold' });

const measureBadge = ({ badgeText, fontSize }) =>
  measureBoldText(badgeText, fontSize * BADGE_FONT_SIZE_EM) +
  2 * BADGE_PADDING_EM * fontSize;

export function measureLabel(label) {
  const { text, badgeText, fontSize } = label;
  const badgeWidth = badgeText
    ? measureBadge(label) + BADGE_GAP_EM * fontSize
    : 0;
  return (
    badgeWidth + measureBoldText(text, fontSize) + 2 * PADDING_EM * fontSize
  );
}

export function getLabelRect(label, [x, y]) {
  const halfWidth = measureLabel(label) / 2;
  const halfHeight = (LABEL_HEIGHT_EM * label.fontSize) / 2;
  return [x - halfWidth, y - halfHeight, x + halfWidth, y + halfHeight];
}

const createBoxCommands = (frame, width, heightEm, fontSize) =>
  transformCommands(
    frame,
    createRoundedRectCommands(
      createCenteredRect(width, heightEm * fontSize),
      CORNER_RADIUS_EM * fontSize,
    ),
  );

function buildBadge(label, leftFrame) {
  const { badgeText, fontSize, opacity } = label;
  const width = measureBadge(label);
  const frame = moveFrame(leftFrame, [width / 2, 0]);
  return [
    createFillItem(
      createBoxCommands(frame, width, BADGE_HEIGHT_EM, fontSize),
      label,
    ),
    createCenteredTextItem(badgeText, frame, {
      fontSize: fontSize * BADGE_FONT_SIZE_EM,
      weight: 'bold',
      color: INK_COLORS.white,
      opacity,
    }),
  ];
}

/** Returns the display items of `label`, centred on the origin of `frame`. */
export function buildLabel(label, frame) {
  const { text, badgeText, fontSize, opacity } = label;
  const color = getLegibleColor(label.color);
  const width = measureLabel(label);
  const contentRight = width / 2 - PADDING_EM * fontSize;
  const textFrame = moveFrame(frame, [
    contentRight - measureBoldText(text, fontSize) / 2,
    0,
  ]);
  return [
    createFillItem(createBoxCommands(frame, width, LABEL_HEIGHT_EM, fontSize), {
      color: INK_COLORS.white,
      opacity: opacity * BACKDROP_OPACITY,
    }),
    ...(badgeText
      ? buildBadge({ ...label, color }, moveFrame(frame, [-contentRight, 0]))
      : []),
    createCenteredTextItem(text, textFrame, {
      fontSize,
      weight: 'bold',
      color,
      opacity,
    }),
  ];
}
