import {
  findDimensions,
  selectCertainDimensions,
} from '../dimensions/find-dimensions.js';
import { applyBareUnit, chooseBareUnit } from '../printed-length.js';
import { findNotes, findNotToScaleNotes } from '../text/find-notes.js';
import { joinTextRuns } from '../text/text-lines.js';
import { fitRatios } from './ratio-fit.js';

/**
 * Collects what a sheet prints about its scale: `notes`, `notToScaleNotes`, all dimension-like
 * `labels`, the `dimensions` among them that have terminators, and the `fits` of those.
 */
export async function readEvidence({ linework, page, units, slicer }) {
  const lines = await joinTextRuns(linework.textRuns, slicer);
  const notes = findNotes(lines, page);
  const rawLabels = await findDimensions({ linework, lines, page, slicer });
  const bareUnit = chooseBareUnit({
    dimensions: selectCertainDimensions(rawLabels),
    notes,
    units,
  });
  const labels = applyBareUnit(rawLabels, bareUnit);
  const dimensions = labels.filter(
    ({ hasTerminators, tags }) => hasTerminators && !tags.includes('NTS'),
  );
  return {
    notes,
    notToScaleNotes: findNotToScaleNotes(
      lines,
      selectCertainDimensions(labels),
    ),
    labels,
    dimensions,
    fits: fitRatios(selectCertainDimensions(dimensions)),
  };
}
