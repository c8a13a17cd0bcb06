import { getScaleStatus } from '../scale/sheet-scale.js';

// A measurable sheet says more about a set than one that is not to scale.
const STATUS_RANKS = {
  note: 0,
  calibrated: 0,
  'not-to-scale': 1,
  uncalibrated: 2,
};

const getRank = sheetScale => STATUS_RANKS[getScaleStatus(sheetScale)];

/** Returns the record fields that describe a document's scale: that of its first measurable sheet. */
export function summarizeScales(sheetScales) {
  const [sheetScale] = Object.values(sheetScales).sort(
    (a, b) => getRank(a) - getRank(b),
  );
  return {
    scaleStatus: getScaleStatus(sheetScale),
    sheetScale: sheetScale ?? null,
  };
}
