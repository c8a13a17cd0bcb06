import {
  getCrossProduct,
  getDotProduct,
  getNormal,
  offsetPoint,
  subtractPoints,
} from '../../geometry/point.js';
import { transformRect } from '../../geometry/rect.js';
import { createLimitedCounter } from '../limits.js';

const MIN_SPACE_GAP_EM = 0.17;
const MAX_GAP_EM = 1;
const MAX_OVERLAP_EM = 0.3;
const BASELINE_TOLERANCE_EM = 0.08;
const FONT_SIZE_TOLERANCE = 0.03;
const MIN_DIRECTION_COSINE = 0.9995;
const ASCENT_EM = 0.8;
const DESCENT_EM = 0.2;

function createTextRun({ text, origin, direction, height, offsets }) {
  const width = offsets[text.length];
  const runToPage = [...direction, ...getNormal(direction), ...origin];
  const box = [0, -DESCENT_EM * height, width, ASCENT_EM * height];
  return {
    text,
    origin,
    direction,
    fontSize: Math.abs(height),
    width,
    bounds: transformRect(runToPage, box),
    offsets,
    isShx: false,
  };
}

/** Returns the distance along `run` at which `baseline` starts, or null if it differs in line or size. */
function getOffsetInRun(run, baseline) {
  const displacement = subtractPoints(baseline.origin, run.origin);
  const shift = getCrossProduct(run.direction, displacement) / run.height;
  const isAligned =
    Math.abs(shift) <= BASELINE_TOLERANCE_EM &&
    Math.abs(baseline.height / run.height - 1) <= FONT_SIZE_TOLERANCE &&
    getDotProduct(run.direction, baseline.direction) >= MIN_DIRECTION_COSINE;
  return isAligned ? getDotProduct(run.direction, displacement) : null;
}

/**
 * Joins consecutive glyphs into runs by position alone, since producers split text arbitrarily:
 * one glyph per operator, or several distant labels in one. Appends the runs to `scene.texts`.
 */
export class TextRunBuilder {
  constructor(scene) {
    this.scene = scene;
    this.countCharacters = createLimitedCounter('characterCount');
    this.run = null;
    this.baseline = null;
    this.baselineOffset = null;
    this.hasPendingSpace = false;
  }

  /** `matrix` maps em units, with the string's start at the origin, to default user space. */
  beginString(matrix, clip) {
    const emWidth = Math.hypot(matrix[0], matrix[1]);
    const direction = [matrix[0] / emWidth, matrix[1] / emWidth];
    // Negative for mirrored text.
    const height = getCrossProduct(direction, [matrix[2], matrix[3]]);
    const origin = [matrix[4], matrix[5]];
    this.baseline = { origin, direction, emWidth, height, clip };
    this.baselineOffset = this.run && getOffsetInRun(this.run, this.baseline);
  }

  addGlyph({ text, widthEm }, advanceEm) {
    this.countCharacters(text.length);
    if (text === ' ') {
      this.hasPendingSpace = true;
      return;
    }
    const { emWidth } = this.baseline;
    const advance = advanceEm * emWidth;
    if (!this.continueRun(advance)) this.startRun(advance);

    const { run } = this;
    const startOffset = this.baselineOffset + advance;
    // The characters of a ligature share its width equally.
    const characterWidth = (widthEm * emWidth) / text.length;
    for (let index = 0; index <= text.length; index++) {
      run.offsets[run.text.length + index] =
        startOffset + index * characterWidth;
    }
    run.text += text;
    this.hasPendingSpace = false;
  }

  /** Returns whether a glyph at `advance` belongs to the current run, and adds a space for a gap. */
  continueRun(advance) {
    const { run, baselineOffset } = this;
    if (baselineOffset === null) return false;
    const gap = baselineOffset + advance - run.offsets[run.text.length];
    const gapEm = gap / Math.abs(run.height);
    if (!(gapEm >= -MAX_OVERLAP_EM && gapEm <= MAX_GAP_EM)) return false;
    if (this.hasPendingSpace || gapEm >= MIN_SPACE_GAP_EM) run.text += ' ';
    return true;
  }

  startRun(advance) {
    this.endRun();
    const { origin, direction, height, clip } = this.baseline;
    this.baselineOffset = -advance;
    this.run = {
      text: '',
      origin: offsetPoint(origin, direction, advance),
      direction,
      height,
      offsets: [],
      clip,
      maskCount: this.scene.masks.length,
    };
  }

  endRun() {
    if (!this.run) return;
    const { clip, maskCount } = this.run;
    const run = createTextRun(this.run);
    if (run.fontSize > 0 && run.bounds.every(Number.isFinite)) {
      this.scene.texts.push({ run, clip, maskCount });
    }
    this.run = null;
  }
}
