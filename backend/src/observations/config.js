import iconv from 'iconv-lite';
import { z } from 'zod';
import { defineJsonVariable } from '../core/jsonVariable.js';
import { defineListVariable } from '../core/listVariable.js';
import { DEFAULT_FEED_ENCODING, FEED_FORMATS } from '../malls/feeds/parseFeed.js';
import { findListingParser } from '../malls/pages/pageParsers.js';

const DEFAULT_LISTING_URLS = [
  'https://www.gmarket.co.kr/n/best',
  'https://www.gmarket.co.kr/n/superdeal',
  'https://deal.11st.co.kr/browsing/DealAction.tmall?method=getShockingDealMain',
  'https://deal.11st.co.kr/browsing/DealAction.tmall?method=getTimeDeal',
  'https://www.11st.co.kr/browsing/BestSeller.tmall?method=getBestSellerMain',
  'https://ohou.se/commerces/today_deals',
  'https://www.ssg.com/page/pc/SpecialPrice/happybuy.ssg',
];

const httpUrlSchema = z.url({
  protocol: /^https?$/,
  error: 'expected an http(s) URL',
  abort: true,
});

const listingUrlSchema = httpUrlSchema.refine(
  (url) => findListingParser(new URL(url)),
  'expected a listing of G마켓, 11번가, 오늘의집, SSG or a Cafe24 shop',
);

const feedSchema = z.strictObject({
  mallName: z.string().trim().min(1),
  url: httpUrlSchema,
  format: z.enum(FEED_FORMATS),
  encoding: z
    .string()
    .refine((name) => iconv.encodingExists(name), 'expected an encoding such as utf-8 or euc-kr')
    .default(DEFAULT_FEED_ENCODING),
  isSummary: z.boolean().default(false),
});

export const observationConfigShape = {
  MALL_LISTING_URLS: defineListVariable(listingUrlSchema).default(DEFAULT_LISTING_URLS),
  MALL_FEEDS: defineJsonVariable(z.array(feedSchema)).default([]),
};
