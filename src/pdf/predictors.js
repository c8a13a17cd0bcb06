import { createMalformedError } from './pdf-errors.js';
import { getNumber } from './pdf-objects.js';

const NO_PREDICTOR = 1;
const TIFF_PREDICTOR = 2;
const PNG_SUB_FILTER = 1;

function predictPaeth(left, above, aboveLeft) {
  const leftDistance = Math.abs(above - aboveLeft);
  const aboveDistance = Math.abs(left - aboveLeft);
  const diagonalDistance = Math.abs(left + above - 2 * aboveLeft);
  if (leftDistance <= aboveDistance && leftDistance <= diagonalDistance) {
    return left;
  }
  return aboveDistance <= diagonalDistance ? above : aboveLeft;
}

// Indexed by PNG filter type.
const PNG_PREDICTORS = [
  () => 0,
  left => left,
  (left, above) => above,
  (left, above) => (left + above) >> 1,
  predictPaeth,
];

/** Returns `predict(left, above, aboveLeft)` for a row's `filterType`. */
export function getPngPredictor(filterType) {
  const predict = PNG_PREDICTORS[filterType];
  if (!predict) {
    throw createMalformedError(`unknown PNG filterType ${filterType}`);
  }
  return predict;
}

/** Reverses the /Predictor of the /DecodeParms dictionary `parameters`. */
export async function reversePredictor(bytes, parameters, slicer) {
  const predictor = getNumber(parameters, 'Predictor') ?? NO_PREDICTOR;
  if (predictor === NO_PREDICTOR) {
    return bytes;
  }
  const componentBitCount = getNumber(parameters, 'BitsPerComponent') ?? 8;
  const pixelBitCount =
    componentBitCount * (getNumber(parameters, 'Colors') ?? 1);
  const pixelLength = Math.ceil(pixelBitCount / 8);
  const rowLength = Math.ceil(
    (pixelBitCount * (getNumber(parameters, 'Columns') ?? 1)) / 8,
  );
  // For 8-bit components the TIFF predictor equals PNG's Sub filter without the type byte.
  const isTiff = predictor === TIFF_PREDICTOR;
  if (rowLength < 1 || pixelLength < 1 || (isTiff && componentBitCount !== 8)) {
    throw createMalformedError(`unsupported /DecodeParms ${parameters}`);
  }

  const rowCount = Math.floor(bytes.length / (rowLength + (isTiff ? 0 : 1)));
  const output = new Uint8Array(rowCount * rowLength);
  let inputOffset = 0;
  for (let rowOffset = 0; rowOffset < output.length; rowOffset += rowLength) {
    const filterType = isTiff ? PNG_SUB_FILTER : bytes[inputOffset++];
    const predict = getPngPredictor(filterType);
    for (let offset = rowOffset; offset < rowOffset + rowLength; offset++) {
      const hasLeft = offset - pixelLength >= rowOffset;
      const left = hasLeft ? output[offset - pixelLength] : 0;
      const above = rowOffset > 0 ? output[offset - rowLength] : 0;
      const aboveLeft =
        hasLeft && rowOffset > 0 ? output[offset - rowLength - pixelLength] : 0;
      output[offset] = bytes[inputOffset++] + predict(left, above, aboveLeft);
    }
    if (slicer.isSliceExpired()) {
      await slicer.yieldToEventLoop();
    }
  }
  return output;
}
