import { summarizeDimension } from '../../markups/dimension-summary.js';
import { getKindLabel } from '../../markups/kind-registry.js';
import { getValueText } from '../../markups/markup.js';
import { countMovedPoints } from './measurement-scale.js';

export function getMarkupName(markup) {
  return markup.kind === 'dimension'
    ? `D${markup.dNumber}`
    : getKindLabel(markup.kind);
}

/** Returns what the geometry measures, whatever was typed or printed. Returns null if it has no value. */
export function getMeasuredText(markup, units) {
  return getValueText({ ...markup, readings: [] }, units);
}

/** Returns null if the drag changed no measurement. */
export function describeMeasurementChange(original, markup, units) {
  const markupName = getMarkupName(markup);
  const previousText = getMeasuredText(original, units);
  const text = getMeasuredText(markup, units);
  if (text === previousText) {
    return countMovedPoints(markup, original) > 0
      ? `${markupName} moved.`
      : null;
  }
  if (text === null) {
    return `${markupName} no longer has a measured value. It was ${previousText}`;
  }
  if (markup.kind === 'dimension' && summarizeDimension(markup).isField) {
    return `${markupName} now spans ${text} on the sheet. Its field reading is unchanged.`;
  }
  return previousText === null
    ? `${markupName} now measures ${text}`
    : `${markupName} changed from ${previousText} to ${text}`;
}
