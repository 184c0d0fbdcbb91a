import { Router } from 'express';
import { DEFAULT_OFFER_PAGE_URLS } from '../../../backend/src/codes/config.js';
import { findSiteByUrl } from '../../../backend/src/codes/sites.js';
import { FAULTS } from '../faults.js';
import { renderOfferPage } from './offerPages.js';

const PAGES = DEFAULT_OFFER_PAGE_URLS.map((url) => ({
  url: new URL(url),
  site: findSiteByUrl(url),
}));

const OFFER_PAGE_FAULTS = {
  ...FAULTS,
  'script-only': (request, response) => response.send('<div id="app"></div><script></script>'),
  'redirect-home': (request, response) => response.redirect('/'),
};

/** Serves the default official offer pages. Controls take a site's Korean name, such as 아고다. */
export function createOfferSimulator() {
  const offersByCode = new Map();
  const faultsBySite = new Map();
  const router = Router();

  router.use((request, response, next) => {
    const { url, site } = PAGES.find((page) => page.url.hostname === request.hostname) ?? {};
    if (site && request.path === '/') return response.send(renderOfferPage(site, []));
    if (!site || request.path !== url.pathname) return next();

    const sendFault = OFFER_PAGE_FAULTS[faultsBySite.get(site.name)];
    if (sendFault) return sendFault(request, response);
    const offers = [...offersByCode.values()].filter((offer) => offer.site === site.name);
    response.send(renderOfferPage(site, offers));
  });

  return {
    router,
    /** Publishes or replaces `{ site, code, benefit, expiresAt?: 'YYYY-MM-DD', isEnded? }`. */
    setOffer(offer) {
      offersByCode.set(offer.code, offer);
    },
    removeOffer(code) {
      offersByCode.delete(code);
    },
    /** `fault` is a key of OFFER_PAGE_FAULTS, or null to recover. */
    setFault(siteName, fault) {
      faultsBySite.set(siteName, fault);
    },
    reset() {
      offersByCode.clear();
      faultsBySite.clear();
    },
  };
}
