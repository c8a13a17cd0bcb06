// A text box with a leader. Its points are the leader's tip and the middle of one side of the box.
import { invertMatrix, transformPoint } from '../../geometry/matrix.js';
import { getDisplayAxes } from '../../geometry/page-transform.js';
import {
  getDotProduct,
  offsetPoint,
  subtractPoints,
} from '../../geometry/point.js';
import { getName } from '../../pdf/pdf-objects.js';
import { readPoints } from '../annotations/entry-values.js';
import {
  readFreeText,
  writeFreeText,
} from '../annotations/free-text-entries.js';
import { INK_COLORS } from '../colors.js';
import { replacePoint } from '../handles.js';
import {
  buildCappedPolyline,
  getCapStyle,
  getLineEnding,
} from '../line-caps.js';
import {
  buildTextBox,
  getTextBox,
  getWidthHandle,
  moveWidthHandle,
} from '../text-box.js';

const KNEE_LENGTH_EM = 1;

/** Returns [tip, knee, attachment], where the attachment is the middle of the side that faces the tip. */
function getLeaderPoints({ geometry, style }, { frame, width, height }) {
  const tip = geometry.points[0];
  const [x, y] = transformPoint(invertMatrix(frame), tip);
  const sides = [
    { distance: -x, middle: [0, height / 2], normal: [-1, 0] },
    { distance: x - width, middle: [width, height / 2], normal: [1, 0] },
    { distance: -y, middle: [width / 2, 0], normal: [0, -1] },
    { distance: y - height, middle: [width / 2, height], normal: [0, 1] },
  ];
  const { distance, middle, normal } =
    sides.find(side => side.distance > 0) ?? sides[0];
  const kneeLength = Math.min(
    KNEE_LENGTH_EM * style.fontSize,
    Math.max(distance, 0) / 2,
  );
  return [
    tip,
    transformPoint(frame, offsetPoint(middle, normal, kneeLength)),
    transformPoint(frame, middle),
  ];
}

/** Anchors the box on its side nearest the tip, so that it grows away from the tip while the user types. */
function completeDraft(draft) {
  const [tip, anchorPoint = tip] = draft.geometry.points;
  const { right } = getDisplayAxes(draft.geometry.rotation);
  const anchor =
    getDotProduct(subtractPoints(anchorPoint, tip), right) < 0
      ? 'right'
      : 'left';
  return {
    text: '',
    ...draft,
    geometry: {
      boxWidth: null,
      anchor,
      ...draft.geometry,
      points: [tip, anchorPoint],
    },
  };
}

function buildDisplayList(markup) {
  const box = getTextBox(markup);
  return [
    ...buildCappedPolyline(
      getLeaderPoints(markup, box).reverse(),
      markup.style,
    ),
    ...buildTextBox(box, markup.style),
  ];
}

function readAnnotation(annotation) {
  const { dict, subtype, intent, privateData } = annotation;
  if (subtype !== 'FreeText' || intent !== 'FreeTextCallout') return null;
  const [tip] = readPoints(dict, 'CL');
  const fields = readFreeText(
    annotation,
    privateData.anchor === 'right' ? 'right' : 'left',
  );
  if (!tip || !fields) return null;
  return {
    ...fields,
    geometry: { ...fields.geometry, points: [tip, ...fields.geometry.points] },
    style: {
      ...fields.style,
      // Revu draws the leader of a borderless callout one point wide.
      width: fields.style.width || 1,
      capStyle: getCapStyle(getName(dict, 'LE')),
    },
  };
}

export const CALLOUT_KIND = {
  label: 'Callout',
  defaultStyle: {
    color: INK_COLORS.red,
    width: 1.5,
    opacity: 1,
    fontSize: 15,
    capStyle: 'arrow',
    fillColor: INK_COLORS.white,
    fillOpacity: 1,
  },
  styleFields: ['color', 'width', 'opacity', 'fontSize', 'capStyle'],
  completeDraft,
  buildDisplayList,
  getHandles: markup => [
    { id: 'tip', point: markup.geometry.points[0], shouldSnap: true },
    { id: 'box', point: markup.geometry.points[1], shouldSnap: false },
    getWidthHandle(markup),
  ],
  moveHandle: (markup, handleId, point) =>
    handleId === 'width'
      ? moveWidthHandle(markup, point)
      : replacePoint(markup, handleId === 'tip' ? 0 : 1, point),
  getText: markup => markup.text,
  writeAnnotation: markup =>
    writeFreeText(markup, {
      IT: 'FreeTextCallout',
      CL: getLeaderPoints(markup, getTextBox(markup)).flat(),
      LE: getLineEnding(markup.style.capStyle),
    }),
  readAnnotation,
};
