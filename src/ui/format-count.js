const BYTES_PER_MEGABYTE = 1_000_000;

/** Returns '1 sheet' or '3 sheets'. */
export function formatCount(count, noun) {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Returns whole decimal megabytes, as the system's file browser shows them: '212 MB'. */
export function formatByteCount(byteCount) {
  return `${Math.ceil(byteCount / BYTES_PER_MEGABYTE)} MB`;
}
