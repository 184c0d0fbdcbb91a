import { markup } from '../markup.js';
import { getListPrice } from './documents.js';

const PAY_ON_DELIVERY = -1;

const renderTsv = (rows) => rows.map((cells) => `${cells.join('\t')}\n`).join('');
const listAvailable = (items) => items.filter((item) => item.inStock);

const NAVER_COLUMNS = [
  'id',
  'title',
  'price_pc',
  'link',
  'image_link',
  'shipping',
  'category_name1',
];
const NAVER_LEGACY_TAGS = ['mapid', 'pname', 'price', 'pgurl', 'igurl', 'deliv', 'cate1'];

function toNaverCells({ id, name, price, url, imageUrl, shippingFee }) {
  return [id, name, price, url, imageUrl ?? '', shippingFee ?? PAY_ON_DELIVERY, '전체'];
}

function renderNaverEp(items) {
  return renderTsv([NAVER_COLUMNS, ...listAvailable(items).map(toNaverCells)]);
}

function renderNaverSummaryEp(items) {
  const rows = items.map((item) => [...toNaverCells(item), item.inStock ? 'U' : 'D']);
  return renderTsv([[...NAVER_COLUMNS, 'class'], ...rows]);
}

function renderNaverLegacyEp(items) {
  function renderItem(item) {
    const lines = toNaverCells(item).map(
      (cell, index) => `<<<${NAVER_LEGACY_TAGS[index]}>>>${cell}\n`,
    );
    return `<<<begin>>>\n${lines.join('')}<<<ftend>>>\n`;
  }
  return listAvailable(items).map(renderItem).join('');
}

const GOOGLE_COLUMNS = ['id', 'title', 'price', 'sale_price', 'link', 'image_link', 'availability'];

function toGoogleCells(item) {
  const prices = [`${getListPrice(item)} KRW`, `${item.price} KRW`];
  const availability = item.inStock ? 'in_stock' : 'out_of_stock';
  return [item.id, item.name, ...prices, item.url, item.imageUrl ?? '', availability];
}

function renderGoogleXml(items) {
  function renderElement(cell, index) {
    const tag = `g:${GOOGLE_COLUMNS[index]}`;
    return markup`<${tag}>${cell}</${tag}>`;
  }
  const renderItem = (item) => markup`<item>${toGoogleCells(item).map(renderElement)}</item>\n`;
  return markup`<?xml version="1.0"?>
<rss version="2.0" xmlns:g="http://base.google.com/ns/1.0"><channel>
${items.map(renderItem)}</channel></rss>`.toString();
}

export const FEED_RENDERERS = {
  'naver-ep': renderNaverEp,
  'naver-ep-summary': renderNaverSummaryEp,
  'naver-ep-legacy': renderNaverLegacyEp,
  'google-xml': renderGoogleXml,
  'google-tsv': (items) => renderTsv([GOOGLE_COLUMNS, ...items.map(toGoogleCells)]),
};
