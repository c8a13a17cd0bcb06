import { assertLimit, MAX_SEGMENT_COUNT } from './limits.js';

const INITIAL_CAPACITY = 4096;

/** The parallel arrays that hold segments. `stride` is the element count per segment. */
export const SEGMENT_ARRAYS = [
  { name: 'coordinates', ArrayType: Float32Array, stride: 4 },
  { name: 'pathIds', ArrayType: Uint32Array, stride: 1 },
  { name: 'lineWidths', ArrayType: Float32Array, stride: 1 },
  { name: 'flags', ArrayType: Uint8Array, stride: 1 },
];

/** Returns [start, end] of the segment at `index`. */
export function getSegmentPoints({ coordinates }, index) {
  const offset = index * 4;
  return [
    [coordinates[offset], coordinates[offset + 1]],
    [coordinates[offset + 2], coordinates[offset + 3]],
  ];
}

/** A growable list of segments. Growing replaces the arrays, so do not hold one across an append. */
export class SegmentList {
  constructor(capacity = INITIAL_CAPACITY) {
    this.count = 0;
    this.setCapacity(capacity);
  }

  setCapacity(capacity) {
    for (const { name, ArrayType, stride } of SEGMENT_ARRAYS) {
      const array = new ArrayType(capacity * stride);
      array.set(this[name] ?? []);
      this[name] = array;
    }
    this.capacity = capacity;
  }

  appendSegment(x1, y1, x2, y2, pathId, flags) {
    const index = this.count++;
    if (index === this.capacity) {
      assertLimit('segmentCount', this.count);
      this.setCapacity(Math.min(this.count * 2, MAX_SEGMENT_COUNT));
    }
    const { coordinates } = this;
    const offset = index * 4;
    coordinates[offset] = x1;
    coordinates[offset + 1] = y1;
    coordinates[offset + 2] = x2;
    coordinates[offset + 3] = y2;
    this.pathIds[index] = pathId;
    this.flags[index] = flags;
  }

  /** Appends the segments [startIndex, endIndex) of `source`. They must fit the capacity. */
  appendRange(source, startIndex, endIndex) {
    for (const { name, stride } of SEGMENT_ARRAYS) {
      this[name].set(
        source[name].subarray(startIndex * stride, endIndex * stride),
        this.count * stride,
      );
    }
    this.count += endIndex - startIndex;
  }

  /** Returns views of the arrays without the unused capacity. */
  getArrays() {
    return Object.fromEntries(
      SEGMENT_ARRAYS.map(({ name, stride }) => [
        name,
        this[name].subarray(0, this.count * stride),
      ]),
    );
  }
}
