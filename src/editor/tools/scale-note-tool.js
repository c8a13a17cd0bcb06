import { listRegions } from './scale-region-tool.js';
import { findLabelAt } from './touch-targets.js';

const listNotes = editor => editor.getState().analysis?.notes ?? [];

function getHint(editor) {
  if (editor.getState().analysisStatus === 'loading') {
    return 'Looking for scale notes…';
  }
  if (listNotes(editor).length > 0) {
    return 'Tap a highlighted scale note';
  }
  return editor.getState().analysis?.proposal
    ? 'Confirm the scale found on this sheet'
    : 'No scale note was found on this sheet';
}

function handleTap(editor, pointer) {
  const note = findLabelAt(listNotes(editor), pointer);
  if (note) {
    editor.adoptNote(note);
  }
}

function getOverlay(editor) {
  const regions = listRegions(editor);
  const proposal = editor.getState().analysis?.proposal;
  const proposedRects = proposal?.sheetScale.regions.map(({ rect }) => ({
    rect,
  }));
  return {
    highlightRects: listNotes(editor).map(({ bounds }) => bounds),
    regions: regions.length > 0 ? regions : proposedRects,
  };
}

export const scaleNoteTool = {
  isScaleTool: true,
  getHint,
  handleTap,
  getOverlay,
};
