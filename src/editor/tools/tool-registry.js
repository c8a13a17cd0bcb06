import { calibrateTool } from './calibrate-tool.js';
import { calloutTool } from './callout-tool.js';
import { captureTool } from './capture-tool.js';
import { countTool } from './count-tool.js';
import { dimensionTool } from './dimension-tool.js';
import { createInkTool } from './ink-tool.js';
import {
  areaTool,
  cloudTool,
  polygonTool,
  polylineTool,
} from './outline-tools.js';
import { photoTool } from './photo-tool.js';
import { regionTool } from './region-tool.js';
import { scaleNoteTool } from './scale-note-tool.js';
import { scaleRegionTool } from './scale-region-tool.js';
import { selectionTool } from './select-tool.js';
import { stampTool } from './stamp-tool.js';
import { textTool } from './text-tool.js';

/**
 * A tool is a set of functions that take the editor; its progress is in the editor's store.
 * Only `getHint` is required.
 *
 * getHint(editor)                  text of the hint bar, or null
 * startDrag(editor, pointer)       a drag, or null to let the pointer pan the sheet:
 *                                  { startsOnPress, getPreview(pointer), commitDrag(preview, pointer) }
 * handleTap(editor, pointer)       a release with no drag
 * handlePanStart(editor, pointer)  the press became a pan
 * findMenuTarget(editor, pointer)  the markup whose menu a long press opens
 * getOverlay(editor)               { markup, handlePoints, guidePoints, highlightRects, regions } to draw
 * getActiveScale(editor)           the scale at the points being placed
 * finishDraft(editor)              Done, enabled from `minPointCount` points
 * commitUnfinishedDraft(editor, points)  stores `points` when the tool is deactivated
 * countPoints, undoPoint, cancelDraft   for a tool whose points are not in `draftPoints`
 * needsScale, isScaleTool, isInkTool, hasSnap, hasOrientation   flags
 */
export const TOOLS = {
  select: selectionTool,
  dimension: dimensionTool,
  capture: captureTool,
  area: areaTool,
  count: countTool,
  pen: createInkTool('pen', 'Draw on the sheet'),
  highlighter: createInkTool('highlighter', 'Drag over what matters'),
  region: regionTool,
  polyline: polylineTool,
  polygon: polygonTool,
  cloud: cloudTool,
  callout: calloutTool,
  text: textTool,
  photo: photoTool,
  stamp: stampTool,
  'scale-note': scaleNoteTool,
  calibrate: calibrateTool,
  'scale-region': scaleRegionTool,
};
