import {
  removeRegion as omitRegion,
  updateRegion,
} from '../../../scale/sheet-scale.js';
import { EMPTY_REGION_SELECTION } from '../editor-state.js';

/** Selects, resizes and removes the scale regions of the current sheet. */
export function createRegionActions(editor) {
  const { getState, setState } = editor;

  function getSelectedRegion() {
    const { pendingRegion, selectedRegionId } = getState();
    return (
      pendingRegion ??
      editor.getSheetScale()?.regions.find(({ id }) => id === selectedRegionId)
    );
  }

  function selectRegion(selectedRegionId) {
    setState({ ...EMPTY_REGION_SELECTION, selectedRegionId });
    const region = getSelectedRegion();
    if (region && getState().viewport) {
      editor.revealUserRect(region.rect);
    }
  }

  function resizeRegion(regionId, rect) {
    editor.commitSheetScale(
      updateRegion(editor.getSheetScale(), regionId, { rect }),
      {
        message: 'Scale region resized.',
      },
    );
  }

  function removeRegion(regionId) {
    if (regionId !== getState().pendingRegion?.id) {
      editor.commitSheetScale(omitRegion(editor.getSheetScale(), regionId), {
        message: 'Scale region removed.',
      });
    }
    selectRegion(null);
  }

  return { getSelectedRegion, selectRegion, resizeRegion, removeRegion };
}
