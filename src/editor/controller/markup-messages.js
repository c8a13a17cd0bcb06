import { getKindLabel } from '../../markups/kind-registry.js';
import { getValueText } from '../../markups/markup.js';
import { hasMovedPoints } from './measurement-scale.js';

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
    return hasMovedPoints(markup, original) ? `${markupName} moved.` : null;
  }
  if (text === null) {
    return `${markupName} no longer has a measured value. It was ${previousText}`;
  }
  return previousText === null
    ? `${markupName} now measures ${text}`
    : `${markupName} changed from ${previousText} to ${text}`;
}
