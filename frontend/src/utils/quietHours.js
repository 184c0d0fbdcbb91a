/** Quiet hours are off when the two times are equal, which includes both being null. */
export function hasQuietHours({ quietStart, quietEnd }) {
  return quietStart !== quietEnd;
}

/** Returns "23:00–07:00", or null when quiet hours are off. */
export function formatQuietHours(times) {
  return hasQuietHours(times) ? `${times.quietStart}–${times.quietEnd}` : null;
}
