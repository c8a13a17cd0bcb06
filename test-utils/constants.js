import { createScale } from '../src/scale/scale.js';

export const FEET_AND_INCHES = { unit: 'ft-in', precision: 16 };

/** 1/4" = 1'-0": 18 pt is one foot. */
export const QUARTER_INCH_SCALE = createScale({
  source: 'note',
  ratio: 48,
  unit: 'in',
});
