import { getDraftPointOverlay, startSpanPlacement } from './point-placement.js';
import { findPointToolMenuTarget } from './touch-targets.js';

function startDrag(editor, pointer) {
  const buildMarkup = points => editor.createDraft('callout', { points });
  return startSpanPlacement(editor, pointer, {
    buildMarkup,
    commitPoints: points => editor.openTextPrompt(buildMarkup(points)),
  });
}

export const calloutTool = {
  hasSnap: true,
  getHint: editor =>
    editor.getState().draftPoints.length === 0
      ? 'Tap what the callout points at'
      : 'Tap where the note goes',
  startDrag,
  findMenuTarget: findPointToolMenuTarget,
  getOverlay: getDraftPointOverlay,
};
