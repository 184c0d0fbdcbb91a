import { StackActions } from '@react-navigation/native';

const DETAIL_URL = /^\/(deals|products)\/([\w-]+)$/;
const DETAIL_SCREENS = { deals: 'DealDetail', products: 'ProductPrice' };
const DIGEST_URL = '/alerts';

/** `section` is 'keywords', 'watches' or 'history'. */
export function buildAlertsTabAction(section) {
  return StackActions.popTo('Tabs', { screen: 'Alerts', params: { section } });
}

/** Returns the navigation action for an alert's `url`, or null if it is not a known in-app path. */
export function buildAlertAction(url) {
  if (url === DIGEST_URL) return buildAlertsTabAction('history');
  const [, resource, id] = DETAIL_URL.exec(url) ?? [];
  return resource ? StackActions.push(DETAIL_SCREENS[resource], { id }) : null;
}
