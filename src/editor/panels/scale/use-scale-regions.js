import { useEditorState } from '../../editor-context.js';
import { useSheetScale } from '../../editor-hooks.js';

/** Returns the sheet's named regions, including one that awaits its scale, and the selected one. */
export function useScaleRegions() {
  const storedRegions = useSheetScale()?.regions ?? [];
  const pendingRegion = useEditorState(state => state.pendingRegion);
  const selectedRegionId = useEditorState(state => state.selectedRegionId);
  const regions = storedRegions
    .concat(pendingRegion ?? [])
    .map((region, index) => ({ ...region, name: `Region ${index + 1}` }));
  return {
    regions,
    selectedRegion: regions.find(({ id }) => id === selectedRegionId),
  };
}
