import { assertWithinLimit } from '../pdf/pdf-errors.js';

// Per page. Each limit is several times what the densest real drawings need.
const LIMITS = {
  characterCount: 1_000_000,
  clipPathCount: 64,
  contentByteCount: 256 * 1024 * 1024,
  formCallCount: 100_000,
  formDepth: 32,
  graphicsStateDepth: 10_000,
  layerTermCount: 500,
  maskCount: 250_000,
  operandCount: 16_384,
  segmentCount: 3_000_000,
  visibilityTestCount: 20_000_000,
};

export const MAX_OPERAND_COUNT = LIMITS.operandCount;
export const MAX_SEGMENT_COUNT = LIMITS.segmentCount;

/** Throws PDF_LIMIT_EXCEEDED if `value` exceeds the limit called `name`. */
export function assertLimit(name, value) {
  assertWithinLimit(name, value, LIMITS[name]);
}

/** Returns `addToCount(amount)`, which returns the total, and throws once it exceeds the limit called `name`. */
export function createLimitedCounter(name) {
  let total = 0;
  return amount => {
    total += amount;
    assertWithinLimit(name, total, LIMITS[name]);
    return total;
  };
}
