import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

const MINUTES_PER_HOUR = 60;
const DAYS_PER_WEEK = 7;

export function formatClockTime(time) {
  return format(time, 'h:mm a');
}

/** Returns '9:12 AM', 'Yesterday', 'Tuesday', 'Dec 18' or 'Dec 18, 2025'. */
export function formatEventTime(time, now = Date.now()) {
  const dayCount = differenceInCalendarDays(now, time);
  if (dayCount === 0) {
    return formatClockTime(time);
  }
  if (dayCount === 1) {
    return 'Yesterday';
  }
  if (dayCount > 1 && dayCount < DAYS_PER_WEEK) {
    return format(time, 'EEEE');
  }
  return format(time, isSameYear(time, now) ? 'MMM d' : 'MMM d, yyyy');
}

/** Like `formatEventTime`, with 'Just now' and '5 min ago' within the last hour. */
export function formatRelativeTime(time, now = Date.now()) {
  const minuteCount = differenceInMinutes(now, time);
  if (minuteCount === 0) {
    return 'Just now';
  }
  if (minuteCount > 0 && minuteCount < MINUTES_PER_HOUR) {
    return `${minuteCount} min ago`;
  }
  return formatEventTime(time, now);
}
