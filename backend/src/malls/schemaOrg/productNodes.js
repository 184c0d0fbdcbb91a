import { findJsonLdNodes, toObjectList } from '../pages/pageData.js';

const PRODUCT_TYPES = ['Product', 'ProductGroup', 'IndividualProduct'];
const MAX_MICRODATA_DEPTH = 4;

/** Returns "InStock" for both "https://schema.org/InStock" and "InStock". */
export function getTermName(term) {
  return typeof term === 'string' ? term.trim().split(/[/:]/).at(-1) : '';
}

function isProductNode(node) {
  return [node['@type']].flat().some((type) => PRODUCT_TYPES.includes(getTermName(type)));
}

/** Converts a microdata item to the object that JSON-LD would hold for it. */
function parseMicrodataItem($, scope, depth = 1) {
  const node = { '@type': scope.attribs.itemtype };
  if (depth > MAX_MICRODATA_DEPTH) return node;

  const isOwnProperty = (element) => $(element).parent().closest('[itemscope]')[0] === scope;
  for (const element of $(scope).find('[itemprop]').toArray().filter(isOwnProperty)) {
    const { itemprop, itemscope, content, href, src } = element.attribs;
    if (itemscope === undefined) {
      node[itemprop] ??= content ?? href ?? src ?? $(element).text();
    } else {
      node[itemprop] = [...toObjectList(node[itemprop]), parseMicrodataItem($, element, depth + 1)];
    }
  }
  return node;
}

function findMicrodataNodes($) {
  return $('[itemscope][itemtype*="Product"]')
    .filter(':not([itemprop]), [itemprop="mainEntity"]')
    .toArray()
    .map((scope) => parseMicrodataItem($, scope));
}

/** Returns the page's top-level products. Those nested in lists or relations are suggestions. */
export function findProductNodes($) {
  return [...findJsonLdNodes($), ...findMicrodataNodes($)].filter(isProductNode);
}
