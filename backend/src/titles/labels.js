import { findMarketplace } from './mall.js';
import { regex } from './regex.js';
import { BARE_LABEL, ENDED_MARKER, NOT_ENDED_SUFFIX } from './vocabulary/notices.js';

/** Boards whose rules put the mall in the title's first square bracket. */
const MALL_LABEL_BOARDS = ['ppomppu', 'ruliweb', 'clien', 'quasarzone', 'dealbada'];

const LABEL_FORMS = [
  /^\[+([^[\]]{0,40})\]+/, // [G마켓]
  /^[([{【]+([^()[\]]{0,40}?)[)\]}】]/, // (끌올)
  /^\[([^()[\]' ]{1,10})['[]/, // [쿠팡' and [쿠팡[, whose closing key was missed
  /^([^()[\]]{1,20})[)\]]/, // 티멤)
  regex`^(${BARE_LABEL})(?! ?${NOT_ENDED_SUFFIX})(?=[ ([])`, // 종료
];
const LEADING_MALL = /^([^/]{1,10})\//; // 쿠팡/
const STARTS_WITH_PRICE = /^ ?[\d,]+ ?원 ?(?:$|[/+])/;
const STATUS_LABEL = regex`^(?:${BARE_LABEL}|${ENDED_MARKER})$`;

function matchLabel(text) {
  const match = LABEL_FORMS.map((form) => form.exec(text)).find(Boolean);
  if (match) return STARTS_WITH_PRICE.test(match[1]) ? null : match;
  const mallMatch = LEADING_MALL.exec(text);
  return mallMatch && findMarketplace(mallMatch[1]) ? mallMatch : null;
}

/**
 * Splits the leading labels from a title's body. `mallLabel` is the one among `labels` that stands
 * where the board expects the mall, or ''. The last label stays in the body if nothing follows it.
 */
export function splitLabels(title, board) {
  const labels = [];
  let mallLabel = '';
  let body = title;

  for (let match = matchLabel(body); match && match[0] !== body; match = matchLabel(body)) {
    const label = match[1].trim();
    const isMallPosition = MALL_LABEL_BOARDS.includes(board) && body.startsWith('[');
    if (isMallPosition && !STATUS_LABEL.test(label)) mallLabel ||= label;
    labels.push(label);
    body = body.slice(match[0].length).trimStart();
  }
  return { labels, mallLabel, body };
}
