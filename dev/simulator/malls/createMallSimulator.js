import { compact } from 'es-toolkit';
import { identifyMallItem } from '../../../backend/src/malls/links/identifyMallItem.js';
import { createMallRouter } from './mallRouter.js';
import { describeMallSite, SIMULATED_MALL_NAMES } from './mallSites.js';

const FIRST_ITEM_ID = 1_000_001;
const ITEM_DEFAULTS = { shippingFee: 0, inStock: true, isListed: false, options: [] };

function createMall(mallName) {
  const site = describeMallSite(mallName);
  const hosts = compact([site.itemUrlPrefix, site.listingUrl]).map((url) => new URL(url).hostname);
  return { ...site, hosts, items: new Map(), fault: null, editFeed: (text) => text };
}

/** Simulates the malls' product pages, listings and feeds. Items are addressed by their URL. */
export function createMallSimulator() {
  const malls = new Map();
  let nextItemId;

  function getMall(mallName) {
    if (!malls.has(mallName)) malls.set(mallName, createMall(mallName));
    return malls.get(mallName);
  }

  function findMallByHost(hostname) {
    return [...malls.values()].find((mall) => mall.hosts.includes(hostname));
  }

  function locateItem(url) {
    const items = findMallByHost(new URL(url).hostname)?.items;
    const { itemKey } = identifyMallItem(url);
    if (!items?.has(itemKey)) throw new Error(`No simulated item has url=${url}`);
    return { items, itemKey };
  }

  /**
   * Adds `{ mallName, name, price, id?, listPrice?, shippingFee?, inStock?, imageUrl?, options?,
   * isListed? }` and returns its URL. Every item is in its mall's feeds; `isListed` also puts it
   * on the mall's listing. `options` are `{ name, price, inStock? }`.
   */
  function addItem({ mallName, id = nextItemId++, ...fields }) {
    const mall = getMall(mallName);
    const url = `${mall.itemUrlPrefix}${id}`;
    mall.items.set(identifyMallItem(url).itemKey, { ...ITEM_DEFAULTS, ...fields, id, url });
    return url;
  }

  function updateItem(url, changes) {
    const { items, itemKey } = locateItem(url);
    Object.assign(items.get(itemKey), changes);
  }

  function removeItem(url) {
    const { items, itemKey } = locateItem(url);
    items.delete(itemKey);
  }

  /** `fault` is a key of `FAULTS`, 'disallowed' for a robots.txt that forbids all, or null. */
  function setFault(mallName, fault) {
    getMall(mallName).fault = fault;
  }

  /** Passes the text of the mall's feeds through `editFeed`, for example to cut it off. */
  function setFeedEditor(mallName, editFeed) {
    getMall(mallName).editFeed = editFeed;
  }

  function reset() {
    malls.clear();
    SIMULATED_MALL_NAMES.forEach(getMall);
    nextItemId = FIRST_ITEM_ID;
  }

  reset();
  return {
    router: createMallRouter(findMallByHost),
    reset,
    addItem,
    updateItem,
    removeItem,
    setPrice: (url, price) => updateItem(url, { price }),
    sellOut: (url) => updateItem(url, { inStock: false }),
    blockMall: (mallName) => setFault(mallName, 'challenge'),
    setFault,
    setFeedEditor,
  };
}

/** Returns the `MALL_FEEDS` entry for a simulated mall's feed. */
export function describeSimulatedFeed(mallName, options = {}) {
  const { format = 'naver-ep', encoding = 'utf-8', isSummary = false } = options;
  const path = `/feeds/${format}${isSummary ? '-summary' : ''}/${encoding}`;
  const url = new URL(path, describeMallSite(mallName).itemUrlPrefix).href;
  return { mallName, url, format, encoding, isSummary };
}
