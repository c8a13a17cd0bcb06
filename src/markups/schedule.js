import Papa from 'papaparse';
import { formatScale } from '../scale/scale.js';
import {
  formatDifference,
  formatExactLength,
  formatLength,
} from '../units/format-length.js';
import {
  formatDNumber,
  formatLeadingValue,
  formatMeasuredRemark,
  formatReading,
  formatSignedDeviation,
  getDisplayedDeltaMm,
  getEndNames,
  summarizeDimension,
} from './dimension-summary.js';
import { describeMarkup, hasScaleConflict } from './markup.js';
import { getUnitsKey, memoizeByMarkup } from './markup-cache.js';

// Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
const BYTE_ORDER_MARK = '\ufeff';
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;
const SOURCE_NAMES = {
  typed: 'Field',
  measured: 'Measured on sheet',
  captured: 'Printed',
};

const DEVIATION_FLAG_NAMES = {
  quiet: 'Within plot accuracy',
  flagged: 'Flagged',
};

const listDimensions = markups =>
  markups
    .filter(({ kind }) => kind === 'dimension')
    .sort((a, b) => a.dNumber - b.dNumber);

function formatRowDeviation(summary, units) {
  if (!summary.deviation) return null;
  return summary.deviation.level === 'quiet'
    ? formatMeasuredRemark(summary, units)
    : formatSignedDeviation(summary, units);
}

const buildScheduleRow = memoizeByMarkup((markup, units) => {
  const summary = summarizeDimension(markup);
  const { deviation } = summary;
  return {
    id: markup.id,
    pageIndex: markup.pageIndex,
    dNumber: markup.dNumber,
    numberText: formatDNumber(markup),
    valueText: formatLeadingValue(summary, units),
    isField: summary.isField,
    tags: [...new Set(markup.legs.flatMap(({ tags }) => tags))],
    deviationText: formatRowDeviation(summary, units),
    deviationLevel: deviation?.level ?? null,
    isFlagged: deviation?.level === 'flagged',
  };
}, getUnitsKey);

/** Returns a row per dimension, by D-number. An unchanged markup keeps its row object. */
export const buildScheduleRows = (markups, units) =>
  listDimensions(markups).map(markup => buildScheduleRow(markup, units));

const buildMarkupRow = memoizeByMarkup((markup, units) => {
  const { id, pageIndex, kind, authorName, authorInitials, style } = markup;
  return {
    id,
    pageIndex,
    kind,
    authorName,
    authorInitials,
    color: style.color,
    ...describeMarkup(markup, units),
  };
}, getUnitsKey);

/** Returns a row per markup other than a dimension, by sheet. */
export const buildMarkupRows = (markups, units) =>
  markups
    .filter(({ kind }) => kind !== 'dimension')
    .sort((a, b) => a.pageIndex - b.pageIndex || a.createdAt - b.createdAt)
    .map(markup => buildMarkupRow(markup, units));

// Worded without a sign, because a spreadsheet reads a cell that starts with + or - as a formula.
function describeDeviation(markup, summary, units) {
  if (!summary.deviation) return '';
  const deltaMm = getDisplayedDeltaMm(summary, units);
  return `${formatDifference(deltaMm, units)} ${deltaMm < 0 ? 'under' : 'over'} ${summary.deviation.reference}`;
}

// The name of the end also keeps a custom tag such as 1/2 from being read as a date.
function describeTags(markup) {
  const endNames = getEndNames(markup);
  return markup.legs
    .flatMap(({ tags }, index) =>
      tags.length > 0 ? `${endNames[index]}: ${tags.join(', ')}` : [],
    )
    .join('; ');
}

const describeTypedReadings = (readings, units) =>
  readings
    .filter(({ source }) => source === 'typed')
    .map(
      reading =>
        `${reading.label}: ${formatReading(reading, units)}${reading.isGoverning ? ' (governs)' : ''}`,
    )
    .join('; ');

const createLengthColumn = (key, formatValue) => (markup, summary, units) =>
  summary[key] === null ? '' : formatValue(summary[key], units);

function describeFlags(markup, { deviation }, units, sheetScale) {
  const flags = [
    DEVIATION_FLAG_NAMES[deviation?.level],
    hasScaleConflict(markup, sheetScale) &&
      `Scale differs: measured at ${formatScale(markup.scale)}`,
  ];
  return flags.filter(Boolean).join('; ');
}

// Each function takes (markup, summary, units, sheetScale) and returns the cell.
const CSV_COLUMNS = {
  'D-number': formatDNumber,
  Sheet: markup => markup.pageIndex + 1,
  Value: (markup, summary, units) => formatLeadingValue(summary, units),
  Source: (markup, { leadingReading }) => SOURCE_NAMES[leadingReading?.source],
  Tags: describeTags,
  Printed: createLengthColumn('printedMm', formatExactLength),
  'Measured on sheet': createLengthColumn('measuredMm', formatLength),
  'Field readings': (markup, { readings }, units) =>
    describeTypedReadings(readings, units),
  Smallest: createLengthColumn('smallestMm', formatExactLength),
  Largest: createLengthColumn('largestMm', formatExactLength),
  Spread: createLengthColumn('spreadMm', formatDifference),
  Deviation: describeDeviation,
  Flag: describeFlags,
  Author: markup => markup.authorName,
};

/** `sheetScales` holds each sheet's SheetScale by pageIndex. */
export function buildScheduleCsv(markups, units, sheetScales = {}) {
  const rows = listDimensions(markups).map(markup => {
    const summary = summarizeDimension(markup);
    return Object.values(CSV_COLUMNS).map(getCell =>
      getCell(markup, summary, units, sheetScales[markup.pageIndex]),
    );
  });
  return (
    BYTE_ORDER_MARK +
    Papa.unparse([Object.keys(CSV_COLUMNS), ...rows], {
      escapeFormulae: FORMULA_PATTERN,
    })
  );
}
