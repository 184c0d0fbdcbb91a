import { z } from 'zod';
import { defineListVariable } from '../core/listVariable.js';
import { findSiteByUrl } from './sites.js';

export const DEFAULT_OFFER_PAGE_URLS = [
  'https://kr.iherb.com/info/sales-and-offers',
  'https://www.agoda.com/ko-kr/deals',
  'https://kr.trip.com/sale/deals/',
  'https://www.klook.com/ko/deals/',
  'https://kr.hotels.com/deals/',
];

const offerPageUrlSchema = z
  .string()
  .refine(findSiteByUrl, 'expected the URL of a site in backend/src/codes/sites.js');

export const codeConfigShape = {
  OFFER_PAGE_URLS: defineListVariable(offerPageUrlSchema).default(DEFAULT_OFFER_PAGE_URLS),
};
