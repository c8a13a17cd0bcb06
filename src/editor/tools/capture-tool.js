import { getDistance, offsetPoint } from '../../geometry/point.js';
import { moveHandle } from '../../markups/markup.js';
import { resolvePrintedLength } from '../../scale/printed-length.js';
import { findMarkupAt, searchMarkups } from '../controller/markup-index.js';
import { applyPreviewScale } from '../controller/measurement-scale.js';
import { startDimensionPlacement } from './dimension-tool.js';
import { getPlacementScale } from './point-placement.js';
import { findLabelAt } from './touch-targets.js';

// Covers the rounding of coordinates in the saved file.
const SAME_POINT_TOLERANCE_PT = 0.01;
// A capture is sized for a zoom at which the printed text is at least this large, so that it fits among its neighbours.
const MIN_PRINTED_FONT_SIZE_PX = 11;

function listPrintedDimensions(editor) {
  const { analysis } = editor.getState();
  return analysis
    ? [...analysis.printedDimensions, ...analysis.unclearDimensions]
    : [];
}

function getPrintedTextGeometry(
  { bounds, center, direction, width },
  { points },
) {
  return {
    bounds,
    centerline: [-width / 2, width / 2].map(distance =>
      offsetPoint(center, direction, distance),
    ),
    witnessPoints: points,
  };
}

function commitCapture(editor, printedDimension, dimension) {
  const lengthMm = resolvePrintedLength(printedDimension, {
    scale: dimension.scale,
    points: dimension.geometry.points,
  });
  const reading = {
    id: 'captured',
    label: 'Printed',
    lengthMm,
    source: 'captured',
    createdAt: Date.now(),
    printedText: getPrintedTextGeometry(printedDimension, dimension.geometry),
  };
  const [startLeg, endLeg] = dimension.legs;
  const legs = [startLeg, { ...endLeg, tags: printedDimension.tags }];
  editor.commitMarkup(
    { ...dimension, readings: [reading], legs },
    { onCommit: ({ id }) => editor.selectMarkup(id) },
  );
}

function findExistingCapture(editor, { witnessPoints }) {
  return searchMarkups(editor, witnessPoints[0], SAME_POINT_TOLERANCE_PT)
    .filter(editor.document.canEditMarkup)
    .filter(({ readings }) =>
      readings?.some(({ source }) => source === 'captured'),
    )
    .find(({ geometry }) =>
      geometry.points.every(
        (point, index) =>
          getDistance(point, witnessPoints[index]) < SAME_POINT_TOLERANCE_PT,
      ),
    );
}

function capturePrintedSpan(editor, printedDimension) {
  const existingCapture = findExistingCapture(editor, printedDimension);
  if (existingCapture) {
    editor.selectMarkup(existingCapture.id);
    return;
  }
  const draft = editor.createDraft(
    'dimension',
    { points: printedDimension.witnessPoints, orientation: 'aligned' },
    {
      dNumber: editor.document.store.getState().nextDNumber,
      style: editor.getDraftStyle(
        'dimension',
        printedDimension.fontSize / MIN_PRINTED_FONT_SIZE_PX,
      ),
    },
  );
  const dimension = moveHandle(draft, 'offset', printedDimension.start);
  commitCapture(editor, printedDimension, applyPreviewScale(editor, dimension));
}

function handleTap(editor, pointer) {
  const printedDimension = findLabelAt(listPrintedDimensions(editor), pointer);
  if (printedDimension?.witnessPoints) {
    capturePrintedSpan(editor, printedDimension);
  } else {
    editor.selectMarkup(null);
    editor.setState({ unclearDimension: printedDimension ?? null });
  }
}

function startDrag(editor) {
  const { unclearDimension } = editor.getState();
  if (!unclearDimension) {
    return null;
  }
  return startDimensionPlacement(editor, dimension =>
    commitCapture(editor, unclearDimension, dimension),
  );
}

function getHint(editor) {
  const { unclearDimension, draftPoints, analysisStatus } = editor.getState();
  if (unclearDimension) {
    const ordinal = draftPoints.length === 0 ? 'first' : 'second';
    return `Tap the ${ordinal} end of ${unclearDimension.text}`;
  }
  if (analysisStatus === 'loading') {
    return 'Reading the printed dimensions…';
  }
  return listPrintedDimensions(editor).length > 0
    ? 'Tap a highlighted dimension'
    : 'No printed dimensions can be read here. Use Dimension.';
}

function getOverlay(editor) {
  const { unclearDimension, draftPoints } = editor.getState();
  const dimensions = unclearDimension
    ? [unclearDimension]
    : listPrintedDimensions(editor).filter(
        printedDimension =>
          !printedDimension.witnessPoints ||
          !findExistingCapture(editor, printedDimension),
      );
  return {
    handlePoints: draftPoints,
    highlightRects: dimensions.map(({ bounds }) => bounds),
  };
}

export const captureTool = {
  needsScale: true,
  getHint,
  startDrag,
  handleTap,
  findMenuTarget: (editor, pointer) =>
    editor.getState().unclearDimension
      ? undefined
      : findMarkupAt(editor, pointer),
  getOverlay,
  getActiveScale: getPlacementScale,
};
