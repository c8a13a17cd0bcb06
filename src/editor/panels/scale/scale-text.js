// The user's words for scales and for the evidence behind them.
import {
  formatScale,
  getPrintPercent,
  isMeasurable,
} from '../../../scale/scale.js';
import { getScaleStatus, listScales } from '../../../scale/sheet-scale.js';
import { formatCount } from '../../../ui/format-count.js';
import {
  describeChangedMeasurements,
  describePrintCorrection,
  formatDimensionCount,
} from '../../controller/scale-messages.js';
import { SCALE_STATUS_TEXTS } from '../../status-text.js';

const UNIT_NAMES = {
  in: 'inches',
  mm: 'millimetres',
  cm: 'centimetres',
  m: 'metres',
};
const SCALE_COUNT_WORDS = { 2: 'two', 3: 'three', 4: 'four', 5: 'five' };

/** Returns `{ status, title, detail }`, such as 'note', `1/2" = 1'-0"` and 'From note'. */
export function summarizeScale(scale) {
  return {
    status: scale.source,
    title: formatScale(scale),
    detail: isMeasurable(scale) ? SCALE_STATUS_TEXTS[scale.source] : null,
  };
}

/** Summarizes `activeScale`, the scale at the point being measured, or else the whole sheet. */
export function summarizeEffectiveScale(sheetScale, activeScale) {
  const scales = activeScale ? [activeScale] : listScales(sheetScale);
  if (scales.length === 1) {
    return summarizeScale(scales[0]);
  }
  const status = getScaleStatus(sheetScale);
  return scales.length === 0
    ? { status, title: SCALE_STATUS_TEXTS[status], detail: null }
    : {
        status,
        title: `${scales.length} scales`,
        detail: SCALE_STATUS_TEXTS[status],
      };
}

/** Says what the sheet's printed dimensions show about `claim`. */
export function describeVerdict({ verdict, dimensionCount, scale, paperSize }) {
  switch (verdict) {
    case 'confirmed':
      return `${formatDimensionCount(dimensionCount)} ${dimensionCount === 1 ? 'agrees' : 'agree'}`;
    case 'corrected':
      return `${formatCount(dimensionCount, 'dimension')} agree at ${getPrintPercent(scale) ?? 100}% size`;
    case 'contradicted':
      return 'The printed dimensions disagree';
    case 'other-paper':
      return `Stated for ${paperSize} paper and converted to this page. Check it against a known length.`;
    default:
      return 'No printed dimensions to check it against';
  }
}

/** Says where a claim that is no printed note comes from, or returns null for a note. */
export function describeClaimSource({ source, bareUnit }) {
  const sentences = [
    source === 'viewport' && 'Stored by a desktop program.',
    source === 'dimensions' && 'Worked out from the printed dimensions.',
    bareUnit && `Numbers are read as ${UNIT_NAMES[bareUnit]}.`,
  ];
  return sentences.filter(Boolean).join(' ') || null;
}

/** Returns the sentences that the user should read before accepting `proposal`. */
export function describeProposal({ sheetScale, scaleCount }) {
  const hasNotToScaleView = sheetScale.regions.some(
    region => !isMeasurable(region.scale),
  );
  const sentences = [
    describePrintCorrection(listScales(sheetScale)),
    scaleCount > 1 &&
      `This sheet has ${SCALE_COUNT_WORDS[scaleCount] ?? scaleCount} scales. Each outlined view is measured at its own.`,
    hasNotToScaleView && 'An NTS view takes typed readings only.',
  ];
  return sentences.filter(Boolean).join(' ');
}

/** Reports the result of `applyScaleToSheets`. */
export function describeTransfer({ outcomeCounts, changedMeasurementCount }) {
  const { applied, 'own-scale': ownScale, skipped } = outcomeCounts;
  const sentences = [
    applied && `Scale applied to ${formatCount(applied, 'sheet')}.`,
    ownScale &&
      `${formatCount(ownScale, 'sheet')} had another scale printed, so that one is used.`,
    skipped &&
      `${formatCount(skipped, 'sheet')} could not take this scale and did not change.`,
    changedMeasurementCount &&
      describeChangedMeasurements(changedMeasurementCount),
  ];
  return sentences.filter(Boolean).join(' ');
}
