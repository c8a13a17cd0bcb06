import { throwIfAborted } from '../../../core/time-slicer.js';
import { isPdfContentError } from '../../../pdf/pdf-errors.js';
import { analyzeSheet } from '../../../scale/analyze-sheet.js';
import { transferScale } from '../../../scale/transfer-scale.js';
import { storeSheetScales } from '../../controller/store-sheet-scales.js';

async function transferToSheet(
  pageIndex,
  { session, scale, sourceAnalysis, units, signal },
) {
  try {
    const page = await session.loadPage(pageIndex);
    const linework = await session.loadLinework(pageIndex, { signal });
    const { desktopViewports } = page;
    const analysis = await analyzeSheet({
      linework,
      page,
      units,
      desktopViewports,
      signal,
    });
    const sheetScale = session.document.store.getState().sheetScales[pageIndex];
    return transferScale({ scale, sourceAnalysis, page, analysis, sheetScale });
  } catch (error) {
    // The scale of an unreadable sheet cannot be checked, so that sheet stays as it is.
    if (isPdfContentError(error)) {
      return { outcome: 'skipped', sheetScale: null };
    }
    throw error;
  }
}

/**
 * Gives `scale`, from the sheet of `sourceAnalysis`, to the sheets at `pageIndices`, after checking
 * it against each sheet's own notes and dimensions. It is one undo step, and an abort changes
 * nothing. Returns a sheet count per outcome and the number of measurements that changed.
 */
export async function applyScaleToSheets(options) {
  const { session, pageIndices, signal, onProgress } = options;
  const sheetScales = {};
  const outcomeCounts = { applied: 0, 'own-scale': 0, skipped: 0 };
  for (const [index, pageIndex] of pageIndices.entries()) {
    const { outcome, sheetScale } = await transferToSheet(pageIndex, options);
    throwIfAborted(signal);
    outcomeCounts[outcome] += 1;
    if (sheetScale) {
      sheetScales[pageIndex] = sheetScale;
    }
    onProgress((index + 1) / pageIndices.length);
  }
  const changedMeasurementCount = storeSheetScales(
    session.document,
    sheetScales,
  );
  return { outcomeCounts, changedMeasurementCount };
}
