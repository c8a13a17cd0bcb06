// Reduces a Scene to what the reader of the sheet sees.
import { getMidpoint, offsetPoint } from '../geometry/point.js';
import { getRectCenter } from '../geometry/rect.js';
import { assertLimit } from './limits.js';
import { createRectTree, searchRectTree } from './rect-tree.js';
import { INSIDE, OUTSIDE } from './region.js';
import { SegmentCutter } from './segment-cutter.js';
import { getSegmentPoints } from './segment-list.js';

// Where a text run is tested against masks, in widths from its centre.
const TEXT_SAMPLE_POSITIONS = [0, -0.45, 0.45];

/** Yields [cut, groupIndices] for each clip and each mask. See SegmentCutter.cutGroup. */
function* listCuts({ segments, clipSpans, masks }, groups) {
  let groupIndex = 0;
  for (const [spanIndex, { clip, startIndex }] of clipSpans.entries()) {
    const endIndex = clipSpans[spanIndex + 1]?.startIndex ?? segments.count;
    while (groups.startIndices[groupIndex + 1] <= startIndex) groupIndex++;
    const groupIndices = [];
    for (
      let index = groupIndex;
      groups.startIndices[index] < endIndex;
      index++
    ) {
      groupIndices.push(index);
    }
    yield [
      { region: clip, hiddenSide: OUTSIDE, startIndex, endIndex },
      groupIndices,
    ];
  }
  for (const { region, endIndex } of masks) {
    yield [
      { region, hiddenSide: INSIDE, startIndex: 0, endIndex },
      searchRectTree(groups.tree, region.bounds),
    ];
  }
}

/** Returns `findMasks(point)`, which lists the indices of the masks that cover `point`, topmost first. */
function createMaskFinder(masks) {
  const tree = createRectTree(masks.map(mask => mask.region.bounds));
  return point =>
    searchRectTree(tree, [point[0], point[1], point[0], point[1]])
      .filter(index => masks[index].region.containsPoint(point))
      .sort((a, b) => b - a);
}

function isWhitePathVisible(scene, findMasks, { startIndex, maskCount }) {
  const [start, end] = getSegmentPoints(scene.segments, startIndex);
  const backgroundIndex = findMasks(getMidpoint(start, end)).find(
    index => index < maskCount,
  );
  return scene.masks[backgroundIndex]?.kind === 'colored';
}

/** An image hides no text, because a scan is often painted over its recognized text. */
function isTextVisible(scene, findMasks, { run, clip, maskCount }) {
  const center = getRectCenter(run.bounds);
  const isCovering = index =>
    index >= maskCount && scene.masks[index].kind !== 'image';
  return TEXT_SAMPLE_POSITIONS.some(position => {
    const point = offsetPoint(center, run.direction, position * run.width);
    return clip.containsPoint(point) && !findMasks(point).some(isCovering);
  });
}

/** Resolves to { segments, startIndices, textRuns }, where startIndices replaces that of `groups`. */
export async function removeHiddenContent(scene, groups, slicer) {
  const cutter = new SegmentCutter(scene.segments, groups);
  const findMasks = createMaskFinder(scene.masks);

  for (const whitePath of scene.whitePaths) {
    if (!isWhitePathVisible(scene, findMasks, whitePath)) {
      cutter.hideRange(whitePath.startIndex, whitePath.endIndex);
    }
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
  }

  let testCount = 0;
  for (const [cut, groupIndices] of listCuts(scene, groups)) {
    testCount += groupIndices.length;
    assertLimit('visibilityTestCount', testCount);
    for (const groupIndex of groupIndices) {
      cutter.cutGroup(groupIndex, cut);
      if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
    }
  }

  const textRuns = [];
  for (const text of scene.texts) {
    if (isTextVisible(scene, findMasks, text)) textRuns.push(text.run);
    if (slicer.isSliceExpired()) await slicer.yieldToEventLoop();
  }
  return { ...(await cutter.applyCuts(slicer)), textRuns };
}
