import {
  getDirection,
  getDistance,
  getNormal,
  offsetPoint,
} from '../../geometry/point.js';
import { expandRect, getBoundingRect } from '../../geometry/rect.js';
import { assertLimit } from '../limits.js';
import { CROSSING, INSIDE } from './region.js';
import { SMOOTH_END_FLAG, SMOOTH_START_FLAG } from '../segment-flags.js';
import { getSegmentPoints, SegmentList } from '../segment-list.js';
import { forEachInSlices } from '../slices.js';

// A line this close to the edge of a clip or mask still shows half of its width.
const EDGE_TOLERANCE_PT = 0.1;
const WHOLE_SEGMENT = [[0, 1]];
const NO_INTERVALS = [];

function subtractInterval(intervals, from, to) {
  return intervals
    .flatMap(interval => [
      [interval[0], Math.min(interval[1], from)],
      [Math.max(interval[0], to), interval[1]],
    ])
    .filter(interval => interval[0] < interval[1]);
}

/**
 * Collects the hidden parts of segments, then removes them all in one pass. What remains of a
 * segment is a list of intervals [from, to], in fractions of its length.
 */
export class SegmentCutter {
  constructor(segments, groups) {
    this.segments = segments;
    this.groups = groups;
    this.intervalsByIndex = new Map();
  }

  hideRange(startIndex, endIndex) {
    for (let index = startIndex; index < endIndex; index++) {
      this.intervalsByIndex.set(index, NO_INTERVALS);
    }
  }

  /** Hides what lies on `hiddenSide` (INSIDE or OUTSIDE) of `region`, among the group's segments in [startIndex, endIndex). */
  cutGroup(groupIndex, { region, hiddenSide, startIndex, endIndex }) {
    const { rects, startIndices } = this.groups;
    const firstIndex = Math.max(startIndex, startIndices[groupIndex]);
    const lastIndex = Math.min(endIndex, startIndices[groupIndex + 1]);
    if (firstIndex >= lastIndex) return;
    const side = region.classifyRect(
      expandRect(rects[groupIndex], EDGE_TOLERANCE_PT),
    );
    if (side === hiddenSide) {
      this.hideRange(firstIndex, lastIndex);
    } else if (side === CROSSING) {
      for (let index = firstIndex; index < lastIndex; index++) {
        this.cutSegment(index, region, hiddenSide);
      }
    }
  }

  cutSegment(index, region, hiddenSide) {
    let intervals = this.intervalsByIndex.get(index) ?? WHOLE_SEGMENT;
    if (intervals.length === 0) return;
    const points = getSegmentPoints(this.segments, index);
    const side = region.classifyRect(
      expandRect(getBoundingRect(points), EDGE_TOLERANCE_PT),
    );
    if (side === hiddenSide) this.hideRange(index, index + 1);
    if (side !== CROSSING) return;

    const [start, end] = points;
    const length = getDistance(start, end);
    const direction = getDirection(start, end);
    const normal = getNormal(direction);
    const isHidden = (point, distance) =>
      region.containsPoint(offsetPoint(point, normal, distance)) ===
      (hiddenSide === INSIDE);
    let from = 0;
    for (const to of [...region.findCrossings(start, end), 1]) {
      const midpoint = offsetPoint(
        start,
        direction,
        (length * (from + to)) / 2,
      );
      if (
        isHidden(midpoint, EDGE_TOLERANCE_PT) &&
        isHidden(midpoint, -EDGE_TOLERANCE_PT)
      ) {
        intervals = subtractInterval(intervals, from, to).filter(
          interval => (interval[1] - interval[0]) * length > EDGE_TOLERANCE_PT,
        );
        this.intervalsByIndex.set(index, intervals);
      }
      from = to;
    }
  }

  appendIntervals(output, index, intervals) {
    const { segments } = this;
    for (const [from, to] of intervals) {
      const [[x1, y1], [x2, y2]] = getSegmentPoints(segments, index);
      const cutFlags =
        (from > 0 ? SMOOTH_START_FLAG : 0) | (to < 1 ? SMOOTH_END_FLAG : 0);
      output.lineWidths[output.count] = segments.lineWidths[index];
      output.appendSegment(
        x1 + (x2 - x1) * from,
        y1 + (y2 - y1) * from,
        x1 + (x2 - x1) * to,
        y1 + (y2 - y1) * to,
        segments.pathIds[index],
        segments.flags[index] & ~cutFlags,
      );
    }
  }

  /** Resolves to the visible segments and each group's new start index. A cut part stays within its group's rectangle. */
  async applyCuts(slicer) {
    const { segments, groups, intervalsByIndex } = this;
    const startIndices = new Uint32Array(groups.startIndices);
    if (intervalsByIndex.size === 0) return { segments, startIndices };

    let segmentCount = segments.count;
    intervalsByIndex.forEach(intervals => {
      segmentCount += intervals.length - 1;
    });
    assertLimit('segmentCount', segmentCount);
    const output = new SegmentList(segmentCount);
    let copiedCount = 0;
    let groupIndex = 0;
    function copyUntil(endIndex) {
      while (groups.startIndices[groupIndex] <= endIndex) {
        startIndices[groupIndex++] += output.count - copiedCount;
      }
      if (endIndex > copiedCount)
        output.appendRange(segments, copiedCount, endIndex);
    }
    const cutIndices = new Uint32Array(
      Array.from(intervalsByIndex.keys()),
    ).sort();
    await forEachInSlices(cutIndices, slicer, index => {
      copyUntil(index);
      this.appendIntervals(output, index, intervalsByIndex.get(index));
      copiedCount = index + 1;
    });
    copyUntil(segments.count);
    return { segments: output, startIndices };
  }
}
