import { parseExpressionAt } from 'acorn';
import { attempt, isPlainObject } from 'es-toolkit';

function toLiteralObject(properties) {
  const entries = properties
    .filter((property) => property.type === 'Property' && !property.computed)
    .map(({ key, value }) => [key.name ?? key.value, toLiteralValue(value)]);
  // A key such as "toString" would make every conversion of the object throw.
  return Object.fromEntries(entries.filter(([key]) => !(key in Object.prototype)));
}

/** Converts a syntax tree to the data that it spells out. Anything computed becomes undefined. */
function toLiteralValue(node) {
  switch (node?.type) {
    case 'Literal':
      return node.value;
    case 'ArrayExpression':
      return node.elements.map(toLiteralValue);
    case 'ObjectExpression':
      return toLiteralObject(node.properties);
    case 'UnaryExpression':
      return node.operator === '-' ? -toLiteralValue(node.argument) : undefined;
    // Parsing from the first value of `var a = 1, b = 2` yields the sequence `1, b = 2`.
    case 'SequenceExpression':
      return toLiteralValue(node.expressions[0]);
    default:
      return undefined;
  }
}

/**
 * Parses the JSON or JavaScript literal at `offset` without evaluating anything, so trailing
 * commas, comments and a bare `undefined` are accepted. Returns undefined on a syntax error.
 */
export function parseLiteral(source, offset = 0) {
  const [error, value] = attempt(() =>
    toLiteralValue(parseExpressionAt(source, offset, { ecmaVersion: 'latest' })),
  );
  return error ? undefined : value;
}

/** Returns the literal that an inline script assigns to the variable or property `name`. */
export function findScriptValue($, name) {
  const assignment = new RegExp(`\\b${name}\\s*=(?!=)`);
  for (const script of $('script')) {
    const source = $(script).text();
    const match = assignment.exec(source);
    const value = match ? parseLiteral(source, match.index + match[0].length) : undefined;
    if (value !== undefined) return value;
  }
  return undefined;
}

export function findNextPageProps($) {
  return parseLiteral($('script#__NEXT_DATA__').first().text())?.props?.pageProps;
}

/** Returns the top-level JSON-LD nodes, those of a graph, and their main entities. */
export function findJsonLdNodes($) {
  // Shops paste descriptions into their JSON with the line breaks unescaped.
  const parseScript = (script) =>
    parseLiteral(
      $(script)
        .text()
        .replace(/[\r\n]/g, ' '),
    );
  return $('script[type="application/ld+json"]')
    .toArray()
    .flatMap((script) => toObjectList(parseScript(script)))
    .flatMap((node) => [node, ...toObjectList(node['@graph'])])
    .flatMap((node) => [node, ...toObjectList(node.mainEntity)]);
}

export function getMetaContent($, name) {
  return $(`meta[property="${name}"], meta[name="${name}"]`).attr('content');
}

/** Returns the objects in `value`, which page data may hold as one object, an array or neither. */
export function toObjectList(value) {
  return [value].flat(2).filter(isPlainObject);
}
