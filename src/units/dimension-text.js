import { MM_PER_UNIT } from './constants.js';
import {
  IMPERIAL_LENGTH,
  METRIC_LENGTH,
  normalizeMarks,
  NUMBER,
  parseNumber,
  parseOrNull,
  parseQuantity,
} from './length-syntax.js';

const MAX_LINE_LENGTH = 120;
const MAX_DESCRIPTION_WORD_COUNT = 3;
const DUAL_UNIT_TOLERANCE = 0.1;

const TAG_SPELLINGS = {
  VIF: 'V\\.?I\\.?F|F\\.?V|FIELD VERIFY|VERIFY(?: IN FIELD)?',
  AFF: 'A\\.?F\\.?F',
  CLR: 'CLR|CLEAR',
  CL: 'C[./]?L',
  TYP: 'TYP(?:ICAL)?',
  EQ: 'EQ(?:UAL)?',
  HOLD: 'HOLD',
  MIN: 'MIN(?:IMUM)?',
  MAX: 'MAX(?:IMUM)?',
  NOM: 'NOM(?:INAL)?',
  REF: 'REF',
  APPROX: 'APPROX',
  NTS: 'N\\.?T\\.?S',
  OA: 'O[./]?A|OVERALL',
  OC: 'O[./]?C',
  RO: 'R\\.?O',
  MO: 'M\\.?O',
};
const TAG_PATTERNS = [
  ['+/-', /\+\/?-|±/g],
  ...Object.entries(TAG_SPELLINGS).map(([tag, spelling]) => [
    tag,
    new RegExp(`\\b(?:${spelling})\\b`, 'gi'),
  ]),
];
const TAG_LINE_PATTERN = new RegExp(
  `^\\(?(?:${Object.values(TAG_SPELLINGS).join('|')})\\b`,
  'i',
);

const VALUE = `${IMPERIAL_LENGTH}|${METRIC_LENGTH}|${NUMBER}`;
// A value, then optionally the same length in other units: 2380 [7'-10"].
const DIMENSION_PATTERN = new RegExp(
  `(^\\d{1,2} \\d{3}(?: ?mm)?$|${VALUE})(?: *[[(] *(${VALUE}) *[\\])])?`,
  'gi',
);
const BARE_NUMBER_PATTERN = new RegExp(`^${NUMBER}$`);
// The second line of a dual dimension, whose first line is the one to capture.
const ALTERNATE_LINE_PATTERN = /^(\([\d.]+\)|\[.*\])$/;
const PUNCTUATION_PATTERN = /[ .,()[\]*]+/;

function parseValue(text) {
  const value = text.replace(/^(\d+) (\d{3})\b/, '$1$2');
  if (!BARE_NUMBER_PATTERN.test(value)) return parseQuantity(value);
  // Only inches are written with fractions.
  if (/[^\d.,]/.test(value)) return parseQuantity(value, 'in');
  if (/^0\d/.test(value)) return null;
  return { bareNumber: parseNumber(value, value.includes(',') ? 'mm' : 'm') };
}

/** The alternate of a dual dimension settles the unit of a bare primary value. */
function parseDualValue(primaryText, alternateText) {
  const primary = parseValue(primaryText);
  if (!primary?.bareNumber || !alternateText) return primary;
  const alternate = parseValue(alternateText);
  const unit = ['mm', 'in', 'cm', 'm'].find(candidate => {
    const alternateMm =
      alternate?.lengthMm ??
      alternate?.bareNumber * MM_PER_UNIT[candidate === 'in' ? 'mm' : 'in'];
    const primaryMm = primary.bareNumber * MM_PER_UNIT[candidate];
    return Math.abs(primaryMm / alternateMm - 1) < DUAL_UNIT_TOLERANCE;
  });
  return unit ? parseQuantity(String(primary.bareNumber), unit) : primary;
}

function parseQualifier(text) {
  const tags = [];
  let rest = text.trim();
  for (const [tag, pattern] of rest === '' ? [] : TAG_PATTERNS) {
    const remainder = rest.replace(pattern, ' ');
    if (remainder !== rest) tags.push(tag);
    rest = remainder;
  }
  return { tags, words: rest.split(PUNCTUATION_PATTERN).filter(Boolean) };
}

/** Returns the tags of a line that holds nothing else, such as "V.I.F." under a dimension. */
export function parseTagLine(text) {
  if (!TAG_LINE_PATTERN.test(text)) return [];
  const { tags, words } = parseQualifier(text);
  // Alone, EQ is the text of another dimension and CL names a line.
  return words.length === 0
    ? tags.filter(tag => tag !== 'EQ' && tag !== 'CL')
    : [];
}

/**
 * Returns the dimension values in one line of text, or [] if the line is prose. Each has
 * `startIndex`, `endIndex`, `tags`, and either `lengthMm` and `unit` or a `bareNumber`.
 * `hasDescription` marks a value among other words (`4" TOE KICK`), which may be a leader note.
 */
export function findDimensionTexts(text) {
  if (text.length > MAX_LINE_LENGTH || !/[\d¼-¾⅐-⅞]/.test(text)) return [];
  const line = normalizeMarks(text);
  if (ALTERNATE_LINE_PATTERN.test(line)) return [];
  const matches = [...line.matchAll(DIMENSION_PATTERN)];
  const dimensions = [];
  for (const [index, match] of matches.entries()) {
    const prefix = index === 0 ? line.slice(0, match.index) : '';
    const valueEndIndex = match.index + match[0].length;
    const suffix = line.slice(valueEndIndex, matches[index + 1]?.index);
    const value = parseOrNull(() => parseDualValue(match[1], match[2]));
    const isSeparated = suffix !== '' || index === matches.length - 1;
    if (!isSeparated || !(value?.lengthMm || value?.bareNumber)) return [];
    const { tags, words } = parseQualifier(`${prefix} ${suffix}`);
    const hasDescription = words.length > 0;
    const isDescriptionAllowed =
      matches.length === 1 &&
      value.lengthMm &&
      words.length <= MAX_DESCRIPTION_WORD_COUNT &&
      words.every(word => /^[a-z]+$/i.test(word));
    if (hasDescription && !isDescriptionAllowed) return [];
    dimensions.push({
      ...value,
      tags,
      hasDescription,
      startIndex: match.index - prefix.length,
      endIndex: valueEndIndex + suffix.trimEnd().length,
    });
  }
  return dimensions;
}
