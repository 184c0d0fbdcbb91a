/** Joins the non-empty `parts` for display: "G마켓 · 3분 전". */
export function joinWithDots(parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the non-empty `parts` for a screen reader, which pauses at each comma. */
export function joinWithCommas(parts) {
  return parts.filter(Boolean).join(', ');
}

/** Returns "댓글 3", or only `label` when `count` is zero or not known yet. */
export function appendCount(label, count) {
  return count ? `${label} ${count}` : label;
}
