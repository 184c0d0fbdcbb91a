import { SaxesParser } from 'saxes';
import { MAX_RECORD_SIZE } from './delimitedRecords.js';
import { FeedError } from './feedError.js';

const GOOGLE_NAMESPACE = 'http://base.google.com/ns/1.0';
const ITEM_TAGS = ['item', 'entry'];
const MAX_ELEMENT_DEPTH = 20;

/** Joins the parts of a nested attribute with colons, as the TSV format does. */
function getElementValue({ tag, text, children }) {
  if (children.length > 0) return children.map((child) => child.text.trim()).join(':');
  // An Atom link is an attribute.
  return text.trim() || tag.attributes.href?.value;
}

function toRow(item) {
  const fields = {};
  for (const element of item.children) {
    const { local: name, uri } = element.tag;
    const value = getElementValue(element);
    if (!value) continue;
    if (name === 'shipping' && fields.shipping) fields.shipping += `,${value}`;
    else if (uri === GOOGLE_NAMESPACE) fields[name] = value;
    else fields[name] ??= value;
  }
  return { line: item.line, fields };
}

/** Returns a parser that appends each completed item to `rows`. */
function createRowParser(rows) {
  const parser = new SaxesParser({ xmlns: true });
  const openElements = [];

  function appendText(text) {
    if (openElements.length > 0) openElements.at(-1).text += text;
  }

  parser.on('opentag', (tag) => {
    if (openElements.length === 0 && !ITEM_TAGS.includes(tag.local)) return;
    if (openElements.length === MAX_ELEMENT_DEPTH) parser.fail('elements are nested too deeply');
    openElements.push({ tag, line: parser.line, text: '', children: [] });
  });
  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('closetag', () => {
    const element = openElements.pop();
    if (openElements.length > 0) openElements.at(-1).children.push(element);
    else if (element) rows.push(toRow(element));
  });
  parser.on('error', (error) => {
    throw new FeedError(`the XML is malformed or cut off at ${error.message}`, { cause: error });
  });
  return parser;
}

/** Yields `{ line, fields }` for each item of an RSS 1.0, RSS 2.0 or Atom feed. */
export async function* readXmlRows(textStream) {
  const rows = [];
  const parser = createRowParser(rows);
  let pendingSize = 0;
  for await (const text of textStream) {
    parser.write(text);
    pendingSize = rows.length > 0 ? 0 : pendingSize + text.length;
    if (pendingSize > MAX_RECORD_SIZE) parser.fail(`an item exceeds ${MAX_RECORD_SIZE} characters`);
    yield* rows.splice(0);
  }
  parser.close();
}
