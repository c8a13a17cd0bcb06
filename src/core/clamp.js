export const clampNumber = (value, min, max) =>
  Math.min(Math.max(value, min), max);
