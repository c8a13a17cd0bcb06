// Where typed readings are taken, and how they change a dimension. Recipes mutate an immer draft.
import { getEndNames } from '../../../markups/dimension-summary.js';

const WIDTH_POSITIONS = ['Bottom', 'Middle', 'Top'];
const HEIGHT_POSITIONS = ['Left', 'Middle', 'Right'];

/** An opening's width is measured at three heights, and its height at three horizontal positions. */
export function getPositionLabels(dimension) {
  return getEndNames(dimension).includes('Left')
    ? WIDTH_POSITIONS
    : HEIGHT_POSITIONS;
}

export function findTypedReading(dimension, label) {
  return dimension.readings.find(
    reading => reading.source === 'typed' && reading.label === label,
  );
}

/** Returns the first label without a reading that follows `currentLabel`: a position, then "Reading 4" and so on. */
export function getNextLabel(dimension, currentLabel) {
  const isUnused = label =>
    label !== currentLabel && !findTypedReading(dimension, label);
  const positions = getPositionLabels(dimension);
  const followingPositions = positions.slice(
    positions.indexOf(currentLabel) + 1,
  );
  const position = [...followingPositions, ...positions].find(isUnused);
  if (position) {
    return position;
  }
  let readingNumber = positions.length + 1;
  while (!isUnused(`Reading ${readingNumber}`)) {
    readingNumber += 1;
  }
  return `Reading ${readingNumber}`;
}

/** Adds `reading`, or replaces the one that has its id. */
function setReading(draft, reading) {
  const index = draft.readings.findIndex(({ id }) => id === reading.id);
  if (index === -1) {
    draft.readings.push(reading);
  } else {
    draft.readings[index] = reading;
  }
}

export function renameReading(draft, readingId, label) {
  draft.readings.find(({ id }) => id === readingId).label = label;
}

export function removeReading(draft, readingId) {
  const index = draft.readings.findIndex(({ id }) => id === readingId);
  if (index !== -1) {
    draft.readings.splice(index, 1);
  }
  if (draft.governingReadingId === readingId) {
    draft.governingReadingId = null;
  }
}

/**
 * Writes the keypad's current length into the target reading. Without a valid `lengthMm`, the
 * target returns to `originalReading`, or is removed if it is new.
 */
export function applyTypedLength(
  draft,
  { id, label, originalReading },
  lengthMm,
  createdAt,
) {
  if (lengthMm) {
    setReading(draft, {
      ...originalReading,
      id,
      label,
      lengthMm,
      source: 'typed',
      createdAt,
    });
  } else if (originalReading) {
    setReading(draft, originalReading);
  } else {
    removeReading(draft, id);
  }
}
