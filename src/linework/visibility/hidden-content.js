// Reduces a Scene to what the reader of the sheet sees.
import { getMidpoint, offsetPoint } from '../../geometry/point.js';
import { getRectCenter } from '../../geometry/rect.js';
import { createRectTree, searchRectTree } from '../rect-tree.js';
import { searchGroups } from '../segment-groups.js';
import { getSegmentPoints } from '../segment-list.js';
import { forEachInSlices } from '../slices.js';
import { findFillSeams } from './fill-seams.js';
import { INSIDE, OUTSIDE } from './region.js';
import { SegmentCutter } from './segment-cutter.js';

// Where a text run is tested against masks, in widths from its centre.
const TEXT_SAMPLE_POSITIONS = [0, -0.45, 0.45];

// A cut is { region, hiddenSide, startIndex, endIndex, groupIndices }: see SegmentCutter.cutGroup.

function* listClipCuts({ segments, clipSpans }, { startIndices }) {
  let firstGroupIndex = 0;
  for (const [spanIndex, { clip, startIndex }] of clipSpans.entries()) {
    const endIndex = clipSpans[spanIndex + 1]?.startIndex ?? segments.count;
    while (startIndices[firstGroupIndex + 1] <= startIndex) firstGroupIndex++;
    const groupIndices = [];
    for (
      let groupIndex = firstGroupIndex;
      startIndices[groupIndex] < endIndex;
      groupIndex++
    ) {
      groupIndices.push(groupIndex);
    }
    yield {
      region: clip,
      hiddenSide: OUTSIDE,
      startIndex,
      endIndex,
      groupIndices,
    };
  }
}

function* listMaskCuts({ masks }, { trees, startIndices }) {
  for (const { region, endIndex } of masks) {
    const groups = region
      .listCoveringRects()
      .flatMap(rect => searchGroups(trees, rect));
    region.countTests(groups.length);
    const earlierGroups = groups.filter(
      groupIndex => startIndices[groupIndex] < endIndex,
    );
    const groupIndices = Array.from(new Set(earlierGroups));
    yield { region, hiddenSide: INSIDE, startIndex: 0, endIndex, groupIndices };
  }
}

async function collectCuts(cutter, cuts, slicer) {
  for (const cut of cuts) {
    await forEachInSlices(cut.groupIndices, slicer, groupIndex =>
      cutter.cutGroup(groupIndex, cut),
    );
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

  await forEachInSlices(scene.whitePaths, slicer, whitePath => {
    if (!isWhitePathVisible(scene, findMasks, whitePath)) {
      cutter.hideRange(whitePath.startIndex, whitePath.endIndex);
    }
  });
  for (const fill of scene.plainFills) {
    const seamIndices = await findFillSeams(scene.segments, fill, slicer);
    seamIndices.forEach(index => cutter.hideRange(index, index + 1));
  }
  await collectCuts(cutter, listClipCuts(scene, groups), slicer);
  await collectCuts(cutter, listMaskCuts(scene, groups), slicer);

  const textRuns = [];
  await forEachInSlices(scene.texts, slicer, text => {
    if (isTextVisible(scene, findMasks, text)) textRuns.push(text.run);
  });
  return { ...(await cutter.applyCuts(slicer)), textRuns };
}
