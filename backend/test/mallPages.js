import { parseMallPage } from '../src/malls/pages/parseMallPage.js';

export function parseHtml(url, html) {
  return parseMallPage({ url, body: Buffer.from(html) });
}

/** Returns the first item of the page, or undefined. */
export function parseItem(url, html) {
  return parseHtml(url, html).items[0];
}

export function renderJsonLd(data) {
  return `<script type="application/ld+json">${JSON.stringify(data)}</script>`;
}

export function renderNextData(pageProps) {
  return `<script id="__NEXT_DATA__">${JSON.stringify({ props: { pageProps } })}</script>`;
}
