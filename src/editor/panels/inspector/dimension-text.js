import { isSameDay } from 'date-fns/isSameDay';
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
  const qualifier = level === 'quiet' ? ', within plot accuracy' : '';
  return {
    amount: `${formatDifference(deltaMm, units)} ${deltaMm < 0 ? 'under' : 'over'}`,
    comparison: `${REFERENCE_NAMES[reference]}${qualifier}.`,
  };
}

/** Returns who took a field reading and on which day: 'FL · today'. */
export function formatReadingByline(initials, time, now = Date.now()) {
  const day = isSameDay(time, now) ? 'today' : formatEventTime(time, now);
  return initials ? `${initials} · ${day}` : day;
}
