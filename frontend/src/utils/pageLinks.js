import { PAYMENT_APP_SCHEMES, PROMOTED_APP_SCHEMES } from '../constants/appSchemes';

// React Native's URL class is not a full WHATWG parser, so these are matched directly.
const WEB_URL = /^https?:\/\/(?:[^/\\?#]*@)?([^/\\?#:\s]+)/i;
const BLANK_FRAME_URL = /^about:(blank|srcdoc)$/;
const INTENT_URL = /^intent:(.*?)#Intent;(.*)$/i;

export function isWebUrl(url) {
  return WEB_URL.test(url);
}

/** Returns the host to display for a web `url`, without "www." or credentials. */
export function getDisplayHost(url) {
  const host = url.match(WEB_URL)?.[1] ?? '';
  return host.toLowerCase().replace(/^www\./, '');
}

export function canLoadInPage(url) {
  return isWebUrl(url) || BLANK_FRAME_URL.test(url);
}

/** Converts Android's `intent://pay#Intent;scheme=app;package=id;end` to `app://pay`. */
function parseIntentUrl(url) {
  const match = url.match(INTENT_URL);
  if (!match) return null;

  const [, target, fieldText] = match;
  const fields = Object.fromEntries(fieldText.split(';').map((field) => field.split('=')));
  return {
    appUrl: target.startsWith('//') ? `${fields.scheme}:${target}` : target,
    storeUrl: fields.package ? `market://details?id=${encodeURIComponent(fields.package)}` : null,
  };
}

/** Returns `{ appUrl, storeUrl, needsConfirmation }` for a shop or payment app's `url`, or null. */
export function parseCheckoutAppLink(url) {
  const link = parseIntentUrl(url) ?? { appUrl: url, storeUrl: null };
  const [scheme] = link.appUrl.toLowerCase().split(':');
  if (PAYMENT_APP_SCHEMES.has(scheme)) return { ...link, needsConfirmation: false };
  return PROMOTED_APP_SCHEMES.has(scheme) ? { ...link, needsConfirmation: true } : null;
}
