/** The segment is a chord of a Bezier curve, or of an arc that the plotter flattened. */
export const CURVE_FLAG = 1;
/** The segment outlines a path that is filled with a colour other than white. */
export const FILLED_FLAG = 2;
export const STROKED_FLAG = 4;
/** The curve continues through the segment's start, so the drawing shows no point there. */
export const SMOOTH_START_FLAG = 8;
/** The curve continues through the segment's end. */
export const SMOOTH_END_FLAG = 16;
