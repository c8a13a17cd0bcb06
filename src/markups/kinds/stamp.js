// A review stamp with its author's name and the date. Proportions are fractions of its height.
import { format } from 'date-fns/format';
import { expandRect } from '../../geometry/rect.js';
import { readStampFields, writeStamp } from '../annotations/stamp-entries.js';
import { getLegibleColor, INK_COLORS } from '../colors.js';
import {
  createCenteredTextItem,
  createFillItem,
  createShapeItems,
  createStrokeItem,
} from '../display-list.js';
import { createBoxPoints, createDraft } from '../draft.js';
import { measureText } from '../fonts/font.js';
import { createCenteredRect, getUprightBox, moveFrame } from '../frames.js';
import { getBoxRect, PROPORTIONAL_BOX_HANDLES } from '../handles.js';
import {
  createRoundedRectCommands,
  transformCommands,
} from '../path-commands.js';

export const STAMPS = [
  { id: 'field-verified', text: 'Field Verified', color: INK_COLORS.green },
  { id: 'hold', text: 'Hold', color: INK_COLORS.red },
  {
    id: 'released-for-production',
    text: 'Released for Production',
    color: INK_COLORS.blue,
  },
  {
    id: 'no-exceptions-taken',
    text: 'No Exceptions Taken',
    color: INK_COLORS.green,
  },
  {
    id: 'exceptions-as-noted',
    text: 'Exceptions as Noted',
    color: INK_COLORS.amber,
  },
  {
    id: 'revise-and-resubmit',
    text: 'Revise and Resubmit',
    color: INK_COLORS.amber,
  },
  { id: 'rejected', text: 'Rejected', color: INK_COLORS.red },
];

const DEFAULT_STYLE = { color: INK_COLORS.green, width: 0, opacity: 1 };
const HORIZONTAL_PADDING = 0.3;
const CORNER_RADIUS = 0.17;
const OUTER_BORDER_WIDTH = 0.045;
const INNER_BORDER_WIDTH = 0.014;
const INNER_BORDER_INSET = 0.085;
const BACKDROP_OPACITY = 0.9;
const TINT_OPACITY = 0.06;

const findStamp = stampId => STAMPS.find(({ id }) => id === stampId);

const getTextLines = ({ stampId, byline }) => [
  {
    text: findStamp(stampId).text.toUpperCase(),
    fontSize: 0.34,
    weight: 'bold',
    y: 0.13,
  },
  { text: byline, fontSize: 0.19, weight: 'regular', y: -0.21 },
];

const getAspectRatio = lines =>
  Math.max(...lines.map(line => measureText(line.text, line))) +
  2 * HORIZONTAL_PADDING;

export function createStamp({
  page,
  center,
  height,
  stampId,
  authorName,
  time,
}) {
  const fields = {
    stampId,
    byline: `${authorName} · ${format(time, 'MMM d, yyyy')}`,
  };
  const width = height * getAspectRatio(getTextLines(fields));
  return createDraft('stamp', DEFAULT_STYLE, {
    ...fields,
    page,
    style: { color: findStamp(stampId).color },
    geometry: {
      points: createBoxPoints({
        center,
        width,
        height,
        rotation: page.rotation,
      }),
    },
  });
}

function buildDisplayList(markup) {
  const { frame, width, height } = getUprightBox(
    getBoxRect(markup),
    markup.geometry.rotation,
  );
  const lines = getTextLines(markup);
  // A desktop program can narrow the box without lowering it.
  const size = Math.min(height, width / getAspectRatio(lines));
  const inkStyle = {
    color: getLegibleColor(markup.style.color),
    opacity: markup.style.opacity,
  };
  const createBorderCommands = inset =>
    transformCommands(
      frame,
      createRoundedRectCommands(
        expandRect(createCenteredRect(width, height), -inset * size),
        (CORNER_RADIUS - inset) * size,
      ),
    );
  const outerBorder = createBorderCommands(OUTER_BORDER_WIDTH * 0.6);
  return [
    createFillItem(outerBorder, {
      color: INK_COLORS.white,
      opacity: BACKDROP_OPACITY * inkStyle.opacity,
    }),
    ...createShapeItems(outerBorder, {
      ...inkStyle,
      width: OUTER_BORDER_WIDTH * size,
      fillOpacity: TINT_OPACITY,
    }),
    createStrokeItem(createBorderCommands(INNER_BORDER_INSET), {
      ...inkStyle,
      width: INNER_BORDER_WIDTH * size,
    }),
    ...lines.map(({ text, fontSize, weight, y }) =>
      createCenteredTextItem(text, moveFrame(frame, [0, y * size]), {
        ...inkStyle,
        fontSize: fontSize * size,
        weight,
      }),
    ),
  ];
}

export const STAMP_KIND = {
  label: 'Stamp',
  defaultStyle: DEFAULT_STYLE,
  styleFields: ['color', 'opacity'],
  completeDraft: draft => draft,
  buildDisplayList,
  ...PROPORTIONAL_BOX_HANDLES,
  getText: ({ stampId, byline }) => `${findStamp(stampId).text} · ${byline}`,
  writeAnnotation(markup) {
    const { stampId, byline } = markup;
    return writeStamp(markup, `Storypole-${stampId}`, { stampId, byline });
  },
  readAnnotation(annotation) {
    const { stampId, byline = '' } = annotation.privateData;
    const fields = findStamp(stampId) ? readStampFields(annotation) : null;
    return fields && { ...fields, stampId, byline };
  },
};
