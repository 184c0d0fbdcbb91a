import { KEYWORD_PREVIEW_DAYS } from '@salgak/common/alerts';
import { buildTermPattern, splitSearchTerms } from '@salgak/common/search';
import { subDays } from 'date-fns';
import { buildSearchParameters } from '../../core/textSearch.js';
import { DEAL_CARD_COLUMNS } from '../../deals/dealCards.js';

const SAMPLE_SIZE = 3;

/** Builds one pattern that matches a text containing all terms of `phrase`, in any order. */
function buildPhrasePattern(phrase) {
  const lookaheads = splitSearchTerms(phrase).map((term) => `(?=.*(${buildTermPattern(term)}))`);
  return `^${lookaheads.join('')}`;
}

/** Counts the recent deals that a keyword would have caught, and returns the newest as cards. */
export async function previewKeyword({ db, clock }, { text, excludedWords, maxPrice }) {
  // OFFSET 0 keeps the planner from searching the GIN index, which spans all history.
  const deals = await db.select(
    `WITH caught AS (
       SELECT DISTINCT ON (coalesce(cross_post_group_id, id)) id, posted_at, sequence
       FROM (SELECT * FROM deals WHERE posted_at >= $since OFFSET 0) AS recent
       WHERE status <> 'deleted'
         AND search_grams @> $grams::integer[]
         AND search_text ~ ALL($patterns::text[])
         AND NOT search_text ~ ANY($excludedPatterns::text[])
         AND (price > $maxPrice) IS NOT TRUE
       ORDER BY coalesce(cross_post_group_id, id), sequence
     )
     SELECT ${DEAL_CARD_COLUMNS}, (SELECT count(*)::integer FROM caught) AS caught_count
     FROM deals AS deal
     WHERE id IN (SELECT id FROM caught ORDER BY posted_at DESC, sequence DESC LIMIT $sampleSize)
     ORDER BY posted_at DESC, sequence DESC`,
    {
      ...buildSearchParameters(splitSearchTerms(text)),
      excludedPatterns: excludedWords.map(buildPhrasePattern),
      maxPrice,
      since: subDays(clock.now(), KEYWORD_PREVIEW_DAYS),
      sampleSize: SAMPLE_SIZE,
    },
  );
  return { count: deals[0]?.caughtCount ?? 0, deals };
}
