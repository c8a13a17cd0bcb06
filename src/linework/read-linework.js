import { createTimeSlicer, throwIfAborted } from '../core/time-slicer.js';
import { interpretPage } from './content/interpreter.js';
import { markCurves } from './curve-detection.js';
import { createLinework } from './linework.js';
import { groupSegments } from './segment-groups.js';
import { readShxRuns } from './text/shx-text.js';
import { removeHiddenContent } from './visibility/hidden-content.js';

/**
 * Reads the visible segments and text of `page` in cancellable slices.
 * Rejects with ABORTED, PDF_MALFORMED or PDF_LIMIT_EXCEEDED.
 */
export async function readLinework({ pdfFile, page, signal }) {
  throwIfAborted(signal);
  const slicer = createTimeSlicer({ signal });
  const scene = await interpretPage({ pdfFile, page, signal, slicer });
  await markCurves(scene.segments, slicer);
  const groups = await groupSegments(scene.segments, slicer);
  const visibleContent = await removeHiddenContent(scene, groups, slicer);
  const shxRuns = await readShxRuns({ pdfFile, page, slicer });
  return createLinework({
    segmentArrays: visibleContent.segments.getArrays(),
    groupTrees: groups.trees,
    groupStartIndices: visibleContent.startIndices,
    textRuns: visibleContent.textRuns.concat(shxRuns),
  });
}
