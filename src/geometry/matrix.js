// A matrix is [a, b, c, d, e, f], as in PDF: x' = a x + c y + e, y' = b x + d y + f.

export const IDENTITY_MATRIX = Object.freeze([1, 0, 0, 1, 0, 0]);

export function transformPoint(matrix, point) {
  return [
    matrix[0] * point[0] + matrix[2] * point[1] + matrix[4],
    matrix[1] * point[0] + matrix[3] * point[1] + matrix[5],
  ];
}

/** Returns the matrix that applies `first`, then `second`. */
export function multiplyMatrices(first, second) {
  return [
    first[0] * second[0] + first[1] * second[2],
    first[0] * second[1] + first[1] * second[3],
    first[2] * second[0] + first[3] * second[2],
    first[2] * second[1] + first[3] * second[3],
    first[4] * second[0] + first[5] * second[2] + second[4],
    first[4] * second[1] + first[5] * second[3] + second[5],
  ];
}

export function invertMatrix([a, b, c, d, e, f]) {
  const determinant = a * d - b * c;
  return [d, -b, -c, a, c * f - d * e, b * e - a * f].map(
    value => value / determinant,
  );
}
