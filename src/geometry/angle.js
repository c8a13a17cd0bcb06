export const toRadians = degrees => (degrees * Math.PI) / 180;

/** Returns the equivalent angle in [0, 360). */
export const normalizeDegrees = degrees => ((degrees % 360) + 360) % 360;
