import { findMaxBy } from '../../core/arrays.js';
import { projectOntoAxis } from '../../geometry/point.js';
import {
  getDistanceToRect,
  getRectCenter,
  getRectGap,
} from '../../geometry/rect.js';
import {
  findScaleNotes,
  isNotToScaleNote,
  isScaleLabel,
} from '../../units/scale-note.js';
import { getPaperFactor } from './paper-size.js';
import { getTextBox } from './text-lines.js';

const MAX_LABEL_DISTANCE_EM = 4;
const MAX_SUFFIX_DISTANCE_EM = 1;
const MAX_NOT_TO_SCALE_WORD_COUNT = 7;

// Inexpensive tests that reject most lines before the full parsers run.
const POSSIBLE_NOTE_PATTERN = /[=:/⁄]\s*\d|full|half|quarter/i;
const SENTENCE_PATTERN = /\b(is|are|do|if|unless)\b/i;

/** Returns the line that each "SCALE" label introduces: the nearest one after or below it. */
function findLabelledLines(lines) {
  const labelledLines = new Set();
  for (const label of lines.filter(line => isScaleLabel(line.text))) {
    const { center, width, fontSize, direction } = getTextBox(label);
    const followsLabel = line => {
      const { along, across } = projectOntoAxis(
        { origin: center, direction },
        getRectCenter(line.bounds),
      );
      return line !== label && along > -width && across < fontSize;
    };
    labelledLines.add(
      findMaxBy(
        lines.filter(followsLabel),
        line => -getDistanceToRect(center, line.bounds),
        -(width / 2 + MAX_LABEL_DISTANCE_EM * fontSize),
      ),
    );
  }
  return labelledLines;
}

function findLineNotes(line, page, hasLabel) {
  const notes = findScaleNotes(line.text, { hasLabel }).map(note => ({
    ...note,
    paperFactor: note.paperSize ? getPaperFactor(note.paperSize, page) : 1,
  }));
  // "1:200 AT A1 | 1:400 AT A3" is one scale. The paper nearest to this page's size states it.
  const alternatives = notes.filter(({ paperSize }) => paperSize);
  const nearestNote = findMaxBy(
    alternatives,
    ({ paperFactor }) => -Math.abs(Math.log(paperFactor)),
  );
  const applicableNotes = notes.filter(
    ({ paperSize }) => !paperSize || paperSize === nearestNote.paperSize,
  );
  return applicableNotes.map(
    ({ ratio, unit, paperSize, paperFactor, startIndex, endIndex }) => ({
      ...(applicableNotes.length === 1
        ? getTextBox(line)
        : getTextBox(line, startIndex, endIndex)),
      text: line.text,
      ratio,
      unit,
      pageRatio: ratio / paperFactor,
      otherPaperSize: paperFactor === 1 ? null : paperSize,
    }),
  );
}

/**
 * Returns the scale notes in `lines`. `ratio` is as printed. `pageRatio` differs from it if the note
 * is stated for `otherPaperSize`.
 */
export function findNotes(lines, page) {
  const labelledLines = findLabelledLines(lines);
  return lines
    .filter(line => POSSIBLE_NOTE_PATTERN.test(line.text))
    .flatMap(line => findLineNotes(line, page, labelledLines.has(line)))
    .map((note, index) => ({ id: `note-${index}`, ...note }));
}

/** Returns the "NTS" labels of views, as notes with a null `pageRatio`. One in a sentence or on a dimension is none. */
export function findNotToScaleNotes(lines, dimensions) {
  return lines
    .filter(
      ({ text }) =>
        isNotToScaleNote(text) &&
        !SENTENCE_PATTERN.test(text) &&
        text.split(' ').length <= MAX_NOT_TO_SCALE_WORD_COUNT,
    )
    .map(line => ({ ...getTextBox(line), pageRatio: null }))
    .filter(
      ({ bounds, fontSize }) =>
        !dimensions.some(
          dimension =>
            getRectGap(bounds, dimension.bounds) <=
            MAX_SUFFIX_DISTANCE_EM * fontSize,
        ),
    );
}
