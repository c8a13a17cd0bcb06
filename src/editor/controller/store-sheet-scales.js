import { isSameScale } from '../../scale/scale.js';

/** Stores `sheetScales` and returns the number of measurements whose value that changed. */
export function storeSheetScales(document, sheetScales) {
  const previousMarkups = document.store.getState().markups;
  document.setSheetScales(sheetScales);
  return Object.values(document.store.getState().markups).filter(
    ({ id, scale }) => !isSameScale(scale, previousMarkups[id].scale),
  ).length;
}
