import { splitSearchTerms } from '@salgak/common/search';
import { compact, uniq } from 'es-toolkit';
import { buildSearchParameters } from '../core/textSearch.js';

const joinConditions = (conditions) => compact(conditions).join(' AND ') || 'true';

/**
 * Of the cross-posts that match the filter, the card is the active one that was stored first.
 * Folding after filtering means that no filter loses a deal, and a later post never moves a card.
 */
function foldCrossPosts(matchCondition) {
  return `${matchCondition} AND (deal.cross_post_group_id IS NULL OR NOT EXISTS (
    SELECT FROM deals AS sibling
    WHERE cross_post_group_id = deal.cross_post_group_id
      AND (status <> 'active', sequence) < (deal.status <> 'active', deal.sequence)
      AND ${matchCondition}
  ))`;
}

/**
 * Builds the SQL `condition` that selects the feed's cards from a `deals` row aliased `deal`.
 * `anyMallCondition` is the same without the mall filter. `ginCondition` is a looser one that only
 * the GIN index can answer.
 */
export function buildFeedFilter(filters, snapshot) {
  const { category, mall = [], q = '', tag, hideEnded, goodOnly, postedAfter } = filters;
  const malls = uniq(mall);
  const terms = splitSearchTerms(q);

  const textConditions = [
    q && (terms.length > 0 ? 'search_grams @> $grams::integer[]' : 'false'),
    tag && 'tags @> ARRAY[$tag::text]',
  ];
  // Column names are unqualified, so the same text applies to a deal and to its cross-posts. Those
  // share their mall, so it need not be among these conditions.
  const matchCondition = joinConditions([
    'sequence <= $snapshot',
    hideEnded || goodOnly ? "status = 'active'" : "status <> 'deleted'",
    goodOnly && "verdict_level = 'good'",
    category && 'category = $category',
    postedAfter && 'posted_at > $postedAfter',
    ...textConditions,
    q && 'search_text ~ ALL($patterns::text[])',
  ]);
  const anyMallCondition = foldCrossPosts(matchCondition);

  return {
    anyMallCondition,
    condition: joinConditions([
      anyMallCondition,
      malls.length > 0 && 'mall_name = ANY($malls::text[])',
    ]),
    ginCondition: joinConditions([
      ...textConditions,
      category && 'ARRAY[category] @> ARRAY[$category::text]',
      malls.length > 0 && 'ARRAY[mall_name] && $malls::text[]',
    ]),
    bind: { snapshot, category, malls, tag, postedAfter, ...buildSearchParameters(terms) },
  };
}
