import { Router } from 'express';
import iconv from 'iconv-lite';
import { identifyMallItem } from '../../../backend/src/malls/links/identifyMallItem.js';
import { FAULTS } from '../faults.js';
import { FEED_RENDERERS } from './feeds.js';

const LISTING_PAGE_SIZE = 200;

function sendRobots(request, response) {
  const rule = response.locals.mall.fault === 'disallowed' ? 'Disallow' : 'Allow';
  response.type('text').send(`User-agent: *\n${rule}: /\n`);
}

function applyFault(request, response, next) {
  const handleFault = FAULTS[response.locals.mall.fault];
  return handleFault ? handleFault(request, response) : next();
}

function sendFeed(request, response) {
  const { items, editFeed } = response.locals.mall;
  const text = editFeed(FEED_RENDERERS[request.params.name]([...items.values()]));
  response.send(iconv.encode(text, request.params.encoding));
}

function sendListing(request, response, next) {
  const { mall, url } = response.locals;
  if (url.replace(/&page=\d+$/, '') !== mall.listingUrl) return next();

  const pageNumber = Number(request.query.page ?? 1);
  const endIndex = pageNumber * LISTING_PAGE_SIZE;
  const items = [...mall.items.values()].filter((item) => item.isListed);
  const nextPageNumber = endIndex < items.length ? pageNumber + 1 : null;
  response.send(
    mall.renderListing(items.slice(endIndex - LISTING_PAGE_SIZE, endIndex), nextPageNumber),
  );
}

function sendProduct(request, response, next) {
  const { mall, url } = response.locals;
  const item = mall.items.get(identifyMallItem(url).itemKey);
  return item ? response.send(mall.renderProduct(item)) : next();
}

/** Serves the mall that `findMallByHost` returns, and passes other hosts on. */
export function createMallRouter(findMallByHost) {
  function selectMall(request, response, next) {
    const mall = findMallByHost(request.hostname);
    Object.assign(response.locals, { mall, url: `https://${request.hostname}${request.url}` });
    next(mall ? undefined : 'router');
  }

  return Router()
    .use(selectMall)
    .get('/robots.txt', sendRobots)
    .use(applyFault)
    .get('/feeds/:name/:encoding', sendFeed)
    .use(sendListing, sendProduct);
}
