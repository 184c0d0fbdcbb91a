/** Joins the non-empty `parts` for display: "G마켓 · 3분 전". */
export function joinWithDots(parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the non-empty `parts` for a screen reader, which pauses at each comma. */
export function joinWithCommas(parts) {
  return parts.filter(Boolean).join(', ');
}
