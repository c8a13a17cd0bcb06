// Each kind is an object with these members:
//
//   label, defaultStyle, styleFields          the name that users see, and the styles that they can edit
//   completeDraft(draft)                      fills in the kind's own defaults
//   buildDisplayList(markup, context)         context is { page, units }
//   getHandles(markup), moveHandle(markup, handleId, point)
//   getText(markup, units)                    for lists and for /Contents
//   getValueText, getMeasuredLengthMm         optional, for measurements
//   writeAnnotation(markup, context)          { entries, privateData?, displayList?, rect?, innerRect? }, or an
//                                             array of them. An undefined entry removes the key.
//   readAnnotation(annotation, page, group)   the kind's fields, or null if the annotation is not of this kind
import { AREA_KIND } from './kinds/area.js';
import { CALLOUT_KIND } from './kinds/callout.js';
import { CLOUD_KIND } from './kinds/cloud.js';
import { COUNT_KIND } from './kinds/count.js';
import { DESKTOP_KIND } from './kinds/desktop.js';
import { DIMENSION_KIND } from './kinds/dimension.js';
import { HIGHLIGHTER_KIND, PEN_KIND } from './kinds/ink.js';
import { PHOTO_KIND } from './kinds/photo.js';
import { POLYGON_KIND } from './kinds/polygon.js';
import { POLYLINE_KIND } from './kinds/polyline.js';
import { REGION_KIND } from './kinds/region.js';
import { STAMP_KIND } from './kinds/stamp.js';
import { TEXT_KIND } from './kinds/text.js';

// An annotation is offered to the kinds in this order. `desktop` accepts any, so it is last.
export const KINDS = {
  dimension: DIMENSION_KIND,
  area: AREA_KIND,
  count: COUNT_KIND,
  pen: PEN_KIND,
  highlighter: HIGHLIGHTER_KIND,
  region: REGION_KIND,
  polyline: POLYLINE_KIND,
  polygon: POLYGON_KIND,
  cloud: CLOUD_KIND,
  callout: CALLOUT_KIND,
  text: TEXT_KIND,
  photo: PHOTO_KIND,
  stamp: STAMP_KIND,
  desktop: DESKTOP_KIND,
};

export const DEFAULT_STYLES = Object.fromEntries(
  Object.entries(KINDS).map(([kind, { defaultStyle }]) => [kind, defaultStyle]),
);

export const getStyleFields = kind => KINDS[kind].styleFields;

export const getKindLabel = kind => KINDS[kind].label;
