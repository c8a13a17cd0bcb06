import {
  hasCloudyBorder,
  readPolygonFields,
  writePolygonEntries,
} from '../annotations/vertex-entries.js';
import { INK_COLORS } from '../colors.js';
import { createShapeItems } from '../display-list.js';
import { VERTEX_HANDLES } from '../handles.js';
import { createPolygonCommands } from '../path-commands.js';

export const POLYGON_KIND = {
  label: 'Polygon',
  defaultStyle: {
    color: INK_COLORS.red,
    width: 2,
    opacity: 1,
    fillOpacity: 0.12,
  },
  styleFields: ['color', 'width', 'opacity', 'fillOpacity'],
  completeDraft: draft => ({ text: '', ...draft }),
  buildDisplayList: ({ geometry, style }) =>
    createShapeItems(createPolygonCommands(geometry.points), style),
  ...VERTEX_HANDLES,
  getText: markup => markup.text,
  writeAnnotation: markup => ({ entries: writePolygonEntries(markup) }),
  readAnnotation: annotation =>
    annotation.intent || hasCloudyBorder(annotation.dict)
      ? null
      : readPolygonFields(annotation),
};
