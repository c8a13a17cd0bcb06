import { getDraftPointOverlay, startBoxPlacement } from './point-placement.js';
import { findPointToolMenuTarget } from './touch-targets.js';

export const regionTool = {
  hasSnap: true,
  getHint: editor =>
    editor.getState().draftPoints.length === 0
      ? 'Drag a box, or tap two corners'
      : 'Tap the opposite corner',
  startDrag: (editor, pointer) => startBoxPlacement(editor, pointer, 'region'),
  findMenuTarget: findPointToolMenuTarget,
  getOverlay: getDraftPointOverlay,
};
