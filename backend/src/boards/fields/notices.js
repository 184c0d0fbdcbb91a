import { splitSelection } from './text.js';

// The lookbehind excludes "댓글이 존재하지 않습니다", which is about comments.
const MISSING_POST_MESSAGE = /(?<!댓)글이 존재하지 않습니다/;

/** Whether the page runs a script that alerts the visitor that the post does not exist. */
export function hasMissingPostAlert($) {
  return splitSelection($('script:contains(alert)')).some((script) =>
    MISSING_POST_MESSAGE.test(script.text()),
  );
}
