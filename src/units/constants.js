export const INCHES_PER_FOOT = 12;
export const MM_PER_INCH = 25.4;
export const MM_PER_FOOT = 304.8;

/** Paper length of one PDF point. */
export const MM_PER_POINT = MM_PER_INCH / 72;

export const MM_PER_UNIT = {
  in: MM_PER_INCH,
  ft: MM_PER_FOOT,
  mm: 1,
  cm: 10,
  m: 1000,
};
