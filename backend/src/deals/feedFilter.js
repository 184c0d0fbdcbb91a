import { splitSearchTerms } from '@salgak/common/search';
import { compact } from 'es-toolkit';
import { buildSearchParameters } from '../core/textSearch.js';

/**
 * Builds the SQL condition that selects the feed's cards from a `deals` row aliased `deal`.
 *
 * Of the cross-posts that match the filter, the card is the active one that was stored first.
 * Folding after filtering means that no filter loses a deal, and a later post never moves a card.
 *
 * `textCondition` is the part that the GIN index answers, or '' when there is none.
 */
export function buildFeedFilter(filters, snapshot) {
  const { category, mall: malls, q = '', tag, hideEnded, goodOnly, postedAfter } = filters;
  const terms = splitSearchTerms(q);

  const textConditions = compact([
    terms.length > 0 && 'search_grams @> $grams::integer[]',
    tag && 'tags @> ARRAY[$tag::text]',
  ]);
  // Column names are unqualified, so the same text applies to a deal and to its siblings.
  const matchCondition = compact([
    'sequence <= $snapshot',
    hideEnded || goodOnly ? "status = 'active'" : "status <> 'deleted'",
    goodOnly && "verdict_level = 'good'",
    category && 'category = $category',
    // An index returns rows in order for `=`, but not for `= ANY`.
    malls?.length === 1 && 'mall_name = ($malls::text[])[1]',
    malls?.length > 1 && 'mall_name = ANY($malls::text[])',
    postedAfter && 'posted_at > $postedAfter',
    ...textConditions,
    q && (terms.length > 0 ? 'search_text ~ ALL($patterns::text[])' : 'false'),
  ]).join(' AND ');

  const condition = `${matchCondition} AND (deal.cross_post_group_id IS NULL OR NOT EXISTS (
    SELECT FROM deals AS sibling
    WHERE cross_post_group_id = deal.cross_post_group_id
      AND (status <> 'active', sequence) < (deal.status <> 'active', deal.sequence)
      AND ${matchCondition}
  ))`;

  return {
    condition,
    textCondition: textConditions.join(' AND '),
    bind: { snapshot, category, malls, tag, postedAfter, ...buildSearchParameters(terms) },
  };
}
