/** Returns the clear distance between two rectangles along `axis` (0 for x, 1 for y), or 0 if they overlap on it. */
export const getAxisGap = (a, b, axis) =>
  Math.max(a[axis] - b[axis + 2], b[axis] - a[axis + 2], 0);

export const getGap = (a, b) =>
  Math.hypot(getAxisGap(a, b, 0), getAxisGap(a, b, 1));
