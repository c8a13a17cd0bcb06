import {
  getCrossProduct,
  getDotProduct,
  subtractPoints,
} from '../../geometry/point.js';
import {
  CURVE_FLAG,
  SMOOTH_END_FLAG,
  SMOOTH_START_FLAG,
} from '../segment-flags.js';
import { getSegmentPoints } from '../segment-list.js';

const FLATNESS_TOLERANCE_PT = 0.025;
const MAX_CHORD_COUNT = 256;
// A control point's distance from the chord, as a fraction of the chord's length.
const STRAIGHTNESS_TOLERANCE = 0.0001;

/**
 * Builds the current path in default user space, directly at the end of `segments`.
 * A path that is not painted is discarded by truncating the list.
 */
export class PathBuilder {
  constructor(segments) {
    this.segments = segments;
    this.startIndex = 0;
    this.pathId = 0;
    this.subpathX = 0;
    this.subpathY = 0;
    this.x = 0;
    this.y = 0;
    this.hasEarlierOpenSubpath = false;
  }

  moveTo(x, y) {
    if (this.segments.count > this.startIndex && this.isSubpathOpen()) {
      this.hasEarlierOpenSubpath = true;
    }
    this.pathId++;
    this.x = this.subpathX = x;
    this.y = this.subpathY = y;
  }

  lineTo(x, y, flags = 0) {
    this.segments.appendSegment(this.x, this.y, x, y, this.pathId, flags);
    this.x = x;
    this.y = y;
  }

  /** Flattens a cubic Bezier curve from the current point. */
  curveTo(control1, control2, end) {
    const { x, y } = this;
    if (isStraightCurve([x, y], control1, control2, end)) {
      this.lineTo(end[0], end[1]);
      return;
    }
    const chordCount = getChordCount([x, y], control1, control2, end);
    let flags = CURVE_FLAG;
    for (let index = 1; index < chordCount; index++) {
      const t = index / chordCount;
      const s = 1 - t;
      const weight0 = s * s * s;
      const weight1 = 3 * s * s * t;
      const weight2 = 3 * s * t * t;
      const weight3 = t * t * t;
      this.lineTo(
        weight0 * x +
          weight1 * control1[0] +
          weight2 * control2[0] +
          weight3 * end[0],
        weight0 * y +
          weight1 * control1[1] +
          weight2 * control2[1] +
          weight3 * end[1],
        flags | SMOOTH_END_FLAG,
      );
      flags |= SMOOTH_START_FLAG;
    }
    this.lineTo(end[0], end[1], flags);
  }

  isSubpathOpen() {
    return this.x !== this.subpathX || this.y !== this.subpathY;
  }

  closeSubpath() {
    if (this.segments.count > this.startIndex && this.isSubpathOpen()) {
      this.lineTo(this.subpathX, this.subpathY);
    }
  }

  /** Adds the edges by which a fill closes each subpath, keeping a subpath's segments consecutive. */
  closeAllSubpaths() {
    if (!this.hasEarlierOpenSubpath) {
      this.closeSubpath();
      return;
    }
    const { segments } = this;
    const subpaths = this.getSubpaths();
    const flags = segments.flags.slice(this.startIndex, segments.count);
    let flagIndex = 0;
    segments.count = this.startIndex;
    for (const [start, ...points] of subpaths) {
      this.moveTo(start[0], start[1]);
      points.forEach(([x, y]) => this.lineTo(x, y, flags[flagIndex++]));
      this.closeSubpath();
    }
  }

  /** Returns the vertices of each subpath. */
  getSubpaths() {
    const { segments, startIndex } = this;
    const { pathIds } = segments;
    const subpaths = [];
    for (let index = startIndex; index < segments.count; index++) {
      const points = getSegmentPoints(segments, index);
      if (index === startIndex || pathIds[index] !== pathIds[index - 1]) {
        subpaths.push(points);
      } else {
        subpaths[subpaths.length - 1].push(points[1]);
      }
    }
    return subpaths;
  }

  /** Returns the path's extent along `axis`: 0 for x, 1 for y. */
  getExtent(axis) {
    const { coordinates, count } = this.segments;
    let minimum = coordinates[this.startIndex * 4 + axis];
    let maximum = minimum;
    for (let index = this.startIndex; index < count; index++) {
      const value = coordinates[index * 4 + 2 + axis];
      if (value < minimum) minimum = value;
      else if (value > maximum) maximum = value;
    }
    return maximum - minimum;
  }

  /** Ends the path and keeps its segments. */
  commitPath(paintFlags, lineWidth) {
    const { flags, lineWidths, count } = this.segments;
    for (let index = this.startIndex; index < count; index++) {
      flags[index] |= paintFlags;
      lineWidths[index] = lineWidth;
    }
    this.startIndex = count;
    this.hasEarlierOpenSubpath = false;
  }

  discardPath() {
    this.segments.count = this.startIndex;
    this.hasEarlierOpenSubpath = false;
  }
}

/** Illustration programs write lines as curves whose control points lie on the chord. */
function isStraightCurve(start, control1, control2, end) {
  const chord = subtractPoints(end, start);
  const maxArea = STRAIGHTNESS_TOLERANCE * getDotProduct(chord, chord);
  const isOnChord = control =>
    Math.abs(getCrossProduct(chord, subtractPoints(control, start))) < maxArea;
  return isOnChord(control1) && isOnChord(control2);
}

/** Wang's formula: the count of equal parameter steps that keeps each chord within the tolerance. */
function getChordCount(start, control1, control2, end) {
  const secondDifference = Math.max(
    getSecondDifference(start, control1, control2),
    getSecondDifference(control1, control2, end),
  );
  const count = Math.sqrt((0.75 * secondDifference) / FLATNESS_TOLERANCE_PT);
  return Math.min(Math.ceil(count), MAX_CHORD_COUNT);
}

const getSecondDifference = (a, b, c) =>
  Math.hypot(a[0] - 2 * b[0] + c[0], a[1] - 2 * b[1] + c[1]);
