import { formatKoreanTime, toKoreanDay } from '@salgak/common/koreanTime';
import { escape } from 'es-toolkit';
import iconv from 'iconv-lite';
import { markup } from '../markup.js';

/** Wraps `content` in a document and encodes it as the site does. */
export function encodeDocument({ charset = 'utf-8' }, content) {
  const document = markup`<!DOCTYPE html>
<html lang="ko"><head><meta charset="${charset}"><title>핫딜</title></head>
<body>${content}</body></html>`;
  return iconv.encode(String(document), charset);
}

export function truncateText(text, maxLength, ellipsis = '...') {
  const characters = [...text];
  return characters.length > maxLength ? characters.slice(0, maxLength).join('') + ellipsis : text;
}

/** Formats `time` as lists do: the clock time today, and `datePattern` on earlier days. */
export function formatListTime(time, now, datePattern) {
  return formatKoreanTime(time, toKoreanDay(time) === toKoreanDay(now) ? 'HH:mm' : datePattern);
}

export function encodeBase64(text) {
  return Buffer.from(text).toString('base64');
}

export function renderBody({ body, imageUrl }) {
  const renderLine = (line) =>
    line.startsWith('https://')
      ? markup`<p><a href="${line}">${line}</a></p>`
      : markup`<p>${line}</p>`;
  return markup`${imageUrl && markup`<p><img src="${imageUrl}"></p>`}${body.split('\n').map(renderLine)}`;
}

export function renderFeed(posts, buildPostUrl) {
  // The real feeds escape titles twice.
  const renderItem = (post) => markup`
<item>
  <title>${escape(post.title)}</title>
  <link>${buildPostUrl(post)}</link>
  <category>${post.boardCategory}</category>
  <description><![CDATA[${post.imageUrl && markup`<img src="${post.imageUrl}">`}]]></description>
  <author>작성자</author>
  <pubDate>${post.postedAt.toUTCString()}</pubDate>
</item>`;
  return markup`<?xml version="1.0" encoding="UTF-8"?>
<rss version="2.0"><channel><title>핫딜</title>${posts.map(renderItem)}</channel></rss>`;
}
