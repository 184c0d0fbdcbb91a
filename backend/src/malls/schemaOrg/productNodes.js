import { findJsonLdNodes, toObjectList } from '../pages/pageData.js';

const PRODUCT_TYPES = ['Product', 'ProductGroup', 'IndividualProduct'];

// Any stranger's page reaches this parser, so the work that it can cause is bounded.
const MAX_PRODUCT_COUNT = 50;
const MAX_MICRODATA_ITEM_COUNT = 10;
const MAX_MICRODATA_PROPERTY_COUNT = 50;
const MAX_MICRODATA_DEPTH = 4;

/** Returns "InStock" for both "https://schema.org/InStock" and "InStock". */
export function getTermName(term) {
  return typeof term === 'string' ? term.trim().split(/[/:]/).at(-1) : '';
}

function isProductNode(node) {
  return [node['@type']].flat().some((type) => PRODUCT_TYPES.includes(getTermName(type)));
}

/** Appends the properties under `parent` to `properties`, without entering nested items. */
function listOwnProperties(parent, properties = []) {
  for (const element of parent.children.filter((child) => child.attribs)) {
    if (element.attribs.itemprop !== undefined) properties.push(element);
    if (element.attribs.itemscope === undefined) listOwnProperties(element, properties);
  }
  return properties;
}

/** Converts a microdata item to the object that JSON-LD would hold for it. */
function parseMicrodataItem($, scope, depth = 1) {
  const node = { '@type': scope.attribs.itemtype };
  if (depth > MAX_MICRODATA_DEPTH) return node;

  for (const element of listOwnProperties(scope).slice(0, MAX_MICRODATA_PROPERTY_COUNT)) {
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
    .slice(0, MAX_MICRODATA_ITEM_COUNT)
    .map((scope) => parseMicrodataItem($, scope));
}

/** Returns the page's top-level products. Those nested in lists or relations are suggestions. */
export function findProductNodes($) {
  return [...findJsonLdNodes($), ...findMicrodataNodes($)]
    .filter(isProductNode)
    .slice(0, MAX_PRODUCT_COUNT);
}
