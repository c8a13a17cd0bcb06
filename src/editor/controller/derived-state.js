import { shallow } from 'zustand/vanilla/shallow';

function getControls(editor) {
  const {
    draftPoints,
    unclearDimension,
    prompt,
    preview,
    newDimensionId,
    selectedMarkupId,
  } = editor.getState();
  const tool = editor.getTool();
  const pointCount = tool.countPoints?.(editor) ?? draftPoints.length;
  return {
    hasOrientation: Boolean(tool.hasOrientation || unclearDimension),
    hasSnap: Boolean(tool.hasSnap || unclearDimension) && !prompt,
    hasPointControls: Boolean(tool.finishDraft),
    canFinish: pointCount >= (tool.minPointCount ?? Infinity),
    canUndoPoint: pointCount > 0,
    canAddReading:
      Boolean(editor.getMarkup(newDimensionId)) &&
      pointCount === 0 &&
      !preview &&
      !selectedMarkupId,
    canCancel: pointCount > 0 || Boolean(unclearDimension),
  };
}

function getHint(editor) {
  const { readOnlyReason, prompt } = editor.getState();
  if (prompt?.type === 'text') {
    return null;
  }
  return readOnlyReason ?? editor.getTool().getHint(editor);
}

function getActiveScale(editor) {
  const { preview, selectedMarkupId } = editor.getState();
  const markup = preview?.markup ?? editor.getMarkup(selectedMarkupId);
  return markup?.scale ?? editor.getTool().getActiveScale?.(editor) ?? null;
}

/** Stores the fields that follow from the rest of the state, so that panels can subscribe to them. */
export function publishDerivedState(editor) {
  const state = editor.getState();
  const controls = getControls(editor);
  const isCalibrationPlaced =
    state.toolId === 'calibrate' && state.draftPoints.length === 2;
  const derivedState = {
    hint: getHint(editor),
    controls: shallow(controls, state.controls) ? state.controls : controls,
    activeScale: getActiveScale(editor),
    calibrationPoints: isCalibrationPlaced ? state.draftPoints : null,
  };
  if (Object.keys(derivedState).some(key => derivedState[key] !== state[key])) {
    editor.setState(derivedState);
  }
}
