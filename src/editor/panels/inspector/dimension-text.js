import { isToday } from 'date-fns/isToday';
import { getDisplayedDeltaMm } from '../../../markups/dimension-summary.js';
import { formatEventTime } from '../../../ui/format-time.js';
import { formatDifference } from '../../../units/format-length.js';

const REFERENCE_NAMES = {
  printed: 'the printed value',
  measured: 'the drawing',
};

/** Returns the two parts of '3/8" under the printed value.', of which the first is emphasized. */
export function describeDeviation(summary, units) {
  const { reference, level } = summary.deviation;
  const deltaMm = getDisplayedDeltaMm(summary, units);
  // The printed value leads at the quiet level, so the sentence names what differs from it.
  const [prefix, qualifier] =
    level === 'quiet' ? ['Measures ', ', within plot accuracy'] : ['', ''];
  return {
    amount: `${prefix}${formatDifference(deltaMm, units)} ${deltaMm < 0 ? 'under' : 'over'}`,
    comparison: `${REFERENCE_NAMES[reference]}${qualifier}.`,
  };
}

/** Returns 'FL · today'. A desktop dimension names its drafter, who did not take the reading. */
export function formatReadingByline(dimension, reading) {
  const time = reading.createdAt ?? dimension.updatedAt;
  const day = isToday(time) ? 'today' : formatEventTime(time);
  return dimension.isFromDesktop ? day : `${dimension.authorInitials} · ${day}`;
}
