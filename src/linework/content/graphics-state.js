import { IDENTITY_MATRIX, multiplyMatrices } from '../../geometry/matrix.js';
import { Region } from '../visibility/region.js';
import { BLACK, createProcessColor } from './color.js';

/** The part of the PDF graphics state that decides where paint goes and whether it shows. Values are immutable. */
export function createGraphicsState(cropBox) {
  return {
    matrix: IDENTITY_MATRIX,
    matrixScale: 1,
    clip: new Region(cropBox),
    lineWidth: 1,
    strokeSpace: createProcessColor,
    strokeColor: BLACK,
    strokeAlpha: 1,
    fillSpace: createProcessColor,
    fillColor: BLACK,
    fillAlpha: 1,
    isBlended: false,
    hasSoftMask: false,
    isInTranslucentGroup: false,
    font: null,
    fontSize: 0,
    characterSpacing: 0,
    wordSpacing: 0,
    horizontalScalePercent: 100,
    leading: 0,
    rise: 0,
  };
}

export function concatenateMatrix(state, matrix) {
  const product = multiplyMatrices(matrix, state.matrix);
  const determinant = product[0] * product[3] - product[1] * product[2];
  state.matrix = product;
  state.matrixScale = Math.sqrt(Math.abs(determinant));
}

/** Returns whether a fill or an image replaces what lies under it. */
export const isOpaqueState = state =>
  state.fillAlpha >= 1 &&
  !state.isBlended &&
  !state.hasSoftMask &&
  !state.isInTranslucentGroup;
