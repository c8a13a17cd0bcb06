import { INCHES_PER_FOOT, MM_PER_FOOT } from './constants.js';
import { formatDecimal, formatExactLength } from './format-length.js';
import {
  IMPERIAL_LENGTH,
  METRIC_LENGTH,
  normalizeMarks,
  NUMBER,
  parseOrNull,
  parseQuantity,
} from './length-syntax.js';

const ARCHITECTURAL_RATIOS = [
  1, 2, 4, 8, 12, 16, 24, 32, 48, 64, 96, 128, 192, 384,
];
const ENGINEERING_RATIOS = [120, 240, 360, 480, 600, 720, 1200, 2400];
const METRIC_RATIOS = [
  1, 2, 2.5, 5, 10, 15, 20, 25, 30, 40, 50, 75, 100, 125, 150, 200, 250, 300,
  400, 500, 750, 1000, 1250, 2000, 2500, 5000,
];
const RATIO_BY_WORD = { FULL: 1, HALF: 2, QUARTER: 4 };
const RATIO_DIGIT_COUNT = 12;
const MAX_LINE_LENGTH = 160;

const LABEL = '(?:scale|escala|scala|[eé]chelle|ma(?:ß|ss)stab|schaal)';
const LENGTH = `(?:${IMPERIAL_LENGTH}|${METRIC_LENGTH})`;
const ALTERNATE_UNITS = '(?: *[[(][\\w. ]+[\\])])?';
// Ratios over 1000 end in 00 or 50, which tells 1:2.500 from a fitted 1:7.992.
const THOUSANDS_GROUP = '(?:,\\d{3}|[. ]\\d[05]0)(?!\\d)';
const THOUSANDS_PATTERN = new RegExp(`^\\d+,\\d{3}$|^\\d${THOUSANDS_GROUP}`);
const RATIO_TERM = `(?:\\d${THOUSANDS_GROUP}|\\d+(?:[.,]\\d+)?)`;
const LABEL_PATTERN = new RegExp(LABEL, 'i');
const LABEL_END_PATTERN = new RegExp(`${LABEL}[ :.=-]*$`, 'i');
const BARE_LABEL_PATTERN = new RegExp(
  `^(?:(?:drawing|dwg\\.?|sheet) +)?${LABEL}s?(?: *(?:@|at) *\\w+)? *[:.=]?$`,
  'i',
);
const NOT_TO_SCALE_PATTERN =
  /\bN\.? ?T\.? ?S\b|\bnot +to +scale\b|\bno +scale\b|\bscale *:? *none\b/i;
// Slopes, mixes and the times in plot stamps are also written as ratios.
const OTHER_RATIO_PATTERN =
  /\b(slopes?|sloped|pitch|falls?|gradient|ramp|mix|ratio|max|min|taper)\b|\d *[ap]\.?m\b|\d[/.-]\d+[/.-]\d\d/i;
const NUMBER_BEFORE_FRACTION_PATTERN = /([\w.-]*\d) (?=(\d\/\d+)[^=\d]*=)/g;
// Typing errors in 1/4" = 1'-0" that would each make the scale 12 times too small.
const FOOT_MARK_ON_FRACTION_PATTERN = /(\d\/\d+)'(?= *=)/g;
const INCH_MARK_ON_FOOT_PATTERN = /(= *1)"( *- *0)["']/g;
const PAPER_SIZE_PATTERN =
  /\b(A[0-4]|(?:ARCH|ANSI) ?[A-E]1?|\d+(?:\.\d)?"? ?X ?\d\d)\b/i;

function parseEquation(match) {
  const [paper, real] = [parseQuantity(match[1]), parseQuantity(match[2])];
  const ratio = real.lengthMm / paper.lengthMm;
  // 1" = 25.4 mm is a conversion.
  const isConversion = paper.unit !== real.unit && Math.round(ratio) === 1;
  return isConversion ? null : { ratio, unit: real.unit };
}

function parseProportion(match) {
  const [paper, real] = [match[1], match[2]].map(term =>
    Number(term.replace(/[ .,]/, THOUSANDS_PATTERN.test(term) ? '' : '.')),
  );
  const hasLeadingZero = /^0\d/.test(match[1]) || /^0\d/.test(match[2]);
  return (paper === 1 || real === 1) && !hasLeadingZero
    ? { ratio: real / paper, unit: 'mm' }
    : null;
}

// `isValidWithoutLabel` tells whether a match counts as a scale without the word "scale".
const NOTE_FORMS = [
  {
    pattern: new RegExp(
      `(${LENGTH}|${NUMBER})${ALTERNATE_UNITS} *= *(${LENGTH})`,
      'gi',
    ),
    parseRatio: parseEquation,
    isValidWithoutLabel: ({ ratio }, match) =>
      ratio >= 1 && /\D/.test(match[1]),
  },
  {
    pattern: new RegExp(
      `(${RATIO_TERM}) *: *(${RATIO_TERM})(?![\\d:/'"])`,
      'g',
    ),
    parseRatio: parseProportion,
    isValidWithoutLabel: ({ ratio }, match) =>
      match[0] === match.input.trim()
        ? isStandardRatio(ratio)
        : ratio > 1 && METRIC_RATIOS.includes(ratio),
  },
  {
    pattern: /\b(1) *\/ *(\d+)(?! *[\d/'"=])(?! *in)/gi,
    parseRatio: parseProportion,
    isValidWithoutLabel: () => false,
  },
  {
    pattern: /\b(full|half|quarter)(?:[ -]+(?:size|scale))? *$/gi,
    parseRatio: match => ({
      ratio: RATIO_BY_WORD[match[1].toUpperCase()],
      unit: 'in',
    }),
    isValidWithoutLabel: (note, match) => /^ *\w+ scale *$/i.test(match.input),
  },
];

export const STANDARD_RATIOS = [
  ...ARCHITECTURAL_RATIOS,
  ...ENGINEERING_RATIOS,
  ...METRIC_RATIOS,
];

const isStandardRatio = ratio => STANDARD_RATIOS.includes(ratio);

const roundRatio = ratio => Number(ratio.toPrecision(RATIO_DIGIT_COUNT));

/** Tests for a label whose value is in another text run, such as "SCALE:". */
export const isScaleLabel = text => BARE_LABEL_PATTERN.test(text.trim());

export const isNotToScaleNote = text => NOT_TO_SCALE_PATTERN.test(text);

/** In `LEVEL 1 1/4" = 1'-0"` and `A1 1/2" = 1'-0"` the first number names the view. Only 1 1/2" is a drafting scale. */
function separateViewNumber(match, word, fraction, index, line) {
  const isWholeInches =
    (word === '1' && fraction === '1/2') ||
    LABEL_END_PATTERN.test(
      line.slice(0, index + word.length).replace(/\d+$/, ''),
    );
  return isWholeInches ? match : `${word};`;
}

/** Replaces characters one for one, so indices into `text` stay valid. */
const normalizeNote = text =>
  normalizeMarks(text)
    .replace(NUMBER_BEFORE_FRACTION_PATTERN, separateViewNumber)
    .replace(FOOT_MARK_ON_FRACTION_PATTERN, '$1"')
    .replace(
      INCH_MARK_ON_FOOT_PATTERN,
      (match, feet, inches) => `${feet}'${inches}"`,
    );

function parseMatch(form, match, hasLabel) {
  const prefix = match.input.slice(0, match.index);
  const parsed = parseOrNull(() => form.parseRatio(match));
  if (!parsed || /\d[:/.]?$/.test(prefix)) return null;
  const note = { ...parsed, ratio: roundRatio(parsed.ratio) };
  if (!(note.ratio > 0 && Number.isFinite(note.ratio))) return null;
  const lastWord = /(\S+?)[ :.=-]*$/.exec(prefix)?.[1];
  const isLabelled = lastWord ? LABEL_PATTERN.test(lastWord) : hasLabel;
  const isScale =
    isLabelled ||
    (form.isValidWithoutLabel(note, match) &&
      !OTHER_RATIO_PATTERN.test(match.input));
  const endIndex = match.index + match[0].length;
  return isScale ? { ...note, startIndex: match.index, endIndex } : null;
}

/**
 * Returns `{ ratio, unit, startIndex, endIndex, paperSize }` for each scale in one line of text.
 * `paperSize` is the paper that the scale is stated for, such as "A1" or "11X17", or null.
 * `hasLabel` says that a separate "SCALE" label stands next to the line.
 */
export function findScaleNotes(text, { hasLabel = false } = {}) {
  if (text.length > MAX_LINE_LENGTH) return [];
  const line = normalizeNote(text);
  const notes = NOTE_FORMS.flatMap(form =>
    [...line.matchAll(form.pattern)].map(match =>
      parseMatch(form, match, hasLabel),
    ),
  )
    .filter(Boolean)
    .sort((a, b) => a.startIndex - b.startIndex);
  if (notes.length === 0) return notes;
  const isPaperFirst = PAPER_SIZE_PATTERN.test(
    line.slice(0, notes[0].startIndex),
  );
  return notes.map((note, index) => {
    const qualifier = isPaperFirst
      ? line.slice(notes[index - 1]?.endIndex, note.startIndex)
      : line.slice(note.endIndex, notes[index + 1]?.startIndex);
    const paperSize = PAPER_SIZE_PATTERN.exec(qualifier)?.[1];
    return {
      ...note,
      paperSize: paperSize?.replace(/[" ]/g, '').toUpperCase() ?? null,
    };
  });
}

/** Formats real length over paper length as drafters write it in `unit` ('in' or 'mm'). */
export function formatRatio(ratio, unit) {
  const roundedRatio = Number(ratio.toPrecision(5));
  if (unit === 'in' && ARCHITECTURAL_RATIOS.includes(roundedRatio)) {
    const paperLengthMm = MM_PER_FOOT / roundedRatio;
    return `${formatExactLength(paperLengthMm, { unit })} = 1'-0"`;
  }
  if (unit === 'in' && ENGINEERING_RATIOS.includes(roundedRatio)) {
    return `1" = ${roundedRatio / INCHES_PER_FOOT}'`;
  }
  return ratio < 1
    ? `${formatDecimal(1 / ratio, 2)}:1`
    : `1:${formatDecimal(ratio, ratio < 20 ? 3 : 2)}`;
}
