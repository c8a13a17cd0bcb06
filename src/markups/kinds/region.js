import { getRectCorners } from '../../geometry/rect.js';
import { readContents, readInnerRect } from '../annotations/entry-values.js';
import {
  readShapeStyle,
  writeShapeStyle,
} from '../annotations/style-entries.js';
import { hasCloudyBorder } from '../annotations/vertex-entries.js';
import { createShapeItems } from '../display-list.js';
import {
  getBoxPoints,
  getBoxRect,
  getCornerHandles,
  getOppositeCorner,
  setBoxCorners,
} from '../handles.js';
import { createPolygonCommands } from '../path-commands.js';
import { POLYGON_KIND } from './polygon.js';

export const REGION_KIND = {
  label: 'Region',
  defaultStyle: POLYGON_KIND.defaultStyle,
  styleFields: POLYGON_KIND.styleFields,
  completeDraft: draft =>
    setBoxCorners({ text: '', ...draft }, draft.geometry.points),
  buildDisplayList: markup =>
    createShapeItems(
      createPolygonCommands(getRectCorners(getBoxRect(markup))),
      markup.style,
      { isRound: false },
    ),
  getHandles: markup => getCornerHandles(getBoxRect(markup), true),
  moveHandle: (markup, handleId, point) =>
    setBoxCorners(markup, [
      getOppositeCorner(getBoxRect(markup), handleId),
      point,
    ]),
  getText: markup => markup.text,
  writeAnnotation: markup => ({
    entries: {
      Subtype: 'Square',
      Rotation: undefined,
      ...writeShapeStyle(markup.style),
    },
    innerRect: getBoxRect(markup),
  }),
  readAnnotation({ dict, subtype, intent }) {
    if (subtype !== 'Square' || intent || hasCloudyBorder(dict)) return null;
    return {
      geometry: { points: getBoxPoints(readInnerRect(dict)) },
      style: readShapeStyle(dict),
      text: readContents(dict),
    };
  },
};
