import { throwIfAborted } from '../../../core/time-slicer.js';
import { isPdfContentError } from '../../../pdf/pdf-errors.js';
import { transferScale } from '../../../scale/adopt-scale.js';
import { analyzeSheet } from '../../../scale/analyze-sheet.js';

async function transferToSheet({ session, scale, pageIndex, units, signal }) {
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
    return transferScale({ scale, analysis, page });
  } catch (error) {
    // The scale of an unreadable sheet cannot be checked, so that sheet stays as it is.
    if (isPdfContentError(error)) {
      return { outcome: 'skipped', sheetScale: null };
    }
    throw error;
  }
}

/**
 * Gives `scale` to the sheets at `pageIndices`, after checking it against each sheet's own notes
 * and dimensions. It is one undo step, and an abort changes nothing. Returns a count per outcome.
 */
export async function applyScaleToSheets({
  session,
  scale,
  pageIndices,
  units,
  signal,
  onProgress,
}) {
  const sheetScales = {};
  const outcomeCounts = { applied: 0, 'own-scale': 0, skipped: 0 };
  for (const [index, pageIndex] of pageIndices.entries()) {
    const { outcome, sheetScale } = await transferToSheet({
      session,
      scale,
      pageIndex,
      units,
      signal,
    });
    throwIfAborted(signal);
    outcomeCounts[outcome] += 1;
    if (sheetScale) {
      sheetScales[pageIndex] = sheetScale;
    }
    onProgress((index + 1) / pageIndices.length);
  }
  session.document.setSheetScales(sheetScales);
  return outcomeCounts;
}
