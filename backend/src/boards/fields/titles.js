const ELLIPSIS = / ?(\.\.\.?|…)$/;

export function isTruncated(text) {
  return ELLIPSIS.test(text);
}

/** Whether `fullTitle` could be the title that a list shortened to `truncatedTitle`. */
export function isCompletionOf(fullTitle, truncatedTitle) {
  const prefix = truncatedTitle.replace(ELLIPSIS, '').replaceAll(' ', '');
  return isTruncated(truncatedTitle) && fullTitle.replaceAll(' ', '').startsWith(prefix);
}

/** Whether a board has replaced the title with its notice for a post that moderators hid. */
export function isBlindedTitle(title) {
  return title.startsWith('블라인드 처리된');
}
