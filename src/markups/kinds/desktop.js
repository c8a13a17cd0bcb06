// A desktop annotation that no other kind can represent. It keeps its author's appearance, and
// can be moved, duplicated and deleted.
import { getRectArea, getRectCorners } from '../../geometry/rect.js';
import { getText } from '../../pdf/pdf-objects.js';
import { buildDefaultAppearance } from '../annotations/default-appearance.js';
import { readContents } from '../annotations/entry-values.js';
import { readLineStyle } from '../annotations/style-entries.js';
import { createFillItem } from '../display-list.js';
import { createTranslation } from '../frames.js';
import {
  getBoxPoints,
  getBoxRect,
  PROPORTIONAL_BOX_HANDLES,
} from '../handles.js';
import { createPolygonCommands, transformCommands } from '../path-commands.js';

const translateItems = (items, offset) =>
  items.map(item => ({
    ...item,
    commands: transformCommands(createTranslation(offset), item.commands),
  }));

/** The items are painted only if the annotation has no appearance stream. Otherwise they are its touch target. */
function buildDisplayList(markup) {
  return markup.isResizable
    ? [
        createFillItem(
          createPolygonCommands(getRectCorners(getBoxRect(markup))),
          markup.style,
        ),
      ]
    : translateItems(markup.relativeItems, markup.geometry.points[0]);
}

function readAnnotation(annotation) {
  const { dict, subtype, rect, hasAppearanceStream, isPicture } = annotation;
  const style = readLineStyle(dict);
  return {
    geometry: { points: getBoxPoints(rect) },
    style,
    subject: isPicture ? 'Picture' : (getText(dict, 'Subj') ?? ''),
    text: readContents(dict),
    isPicture,
    isResizable:
      (isPicture || subtype === 'Stamp') &&
      hasAppearanceStream &&
      getRectArea(rect) > 0,
    hasAppearanceStream,
    relativeItems: translateItems(buildDefaultAppearance(annotation, style), [
      -rect[0],
      -rect[1],
    ]),
  };
}

export const DESKTOP_KIND = {
  label: 'Desktop markup',
  styleFields: [],
  buildDisplayList,
  getHandles: markup =>
    markup.isResizable ? PROPORTIONAL_BOX_HANDLES.getHandles(markup) : [],
  moveHandle: PROPORTIONAL_BOX_HANDLES.moveHandle,
  getText: markup => markup.text,
  readAnnotation,
};
