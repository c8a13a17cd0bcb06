import { assertLimit } from '../limits.js';
import { SegmentList } from '../segment-list.js';
import { isSameColor } from './color.js';

/** Everything that a page paints, in order, before clips and masks are applied. All indices are segment indices. */
export class Scene {
  constructor() {
    this.segments = new SegmentList();
    /** { clip, startIndex }: the clip of the segments up to the next span. */
    this.clipSpans = [];
    this.currentClip = null;
    /** { kind: 'white' | 'colored' | 'image', region, endIndex }: opaque paint over the segments before endIndex. */
    this.masks = [];
    /** { startIndex, endIndex, maskCount }: paths that show only on a coloured background. */
    this.whitePaths = [];
    /** { startIndex, endIndex, color }: consecutive fills of one colour, with no contrasting outline. */
    this.plainFills = [];
    /** { run, clip, maskCount }, where maskCount is the count of masks painted earlier. */
    this.texts = [];
  }

  setClip(clip, startIndex) {
    this.currentClip = clip;
    this.clipSpans.push({ clip, startIndex });
  }

  addMask(mask) {
    if (!mask.region.bounds) return;
    this.masks.push(mask);
    assertLimit('maskCount', this.masks.length);
  }

  addPlainFill(startIndex, color) {
    const endIndex = this.segments.count;
    const last = this.plainFills.at(-1);
    if (last?.endIndex === startIndex && isSameColor(last.color, color)) {
      last.endIndex = endIndex;
    } else {
      this.plainFills.push({ startIndex, endIndex, color });
    }
  }

  addWhitePath(startIndex) {
    this.whitePaths.push({
      startIndex,
      endIndex: this.segments.count,
      maskCount: this.masks.length,
    });
  }
}
