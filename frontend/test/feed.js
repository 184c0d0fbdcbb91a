import { FeedScreen } from '../src/screens/feed/FeedScreen';
import { apiMock } from './apiMock';
import { renderScreen } from './render';

/** Renders the feed with every route stubbed except `/deals`, which each test stubs first. */
export function renderFeed({
  sources = [],
  malls = [],
  products = [],
  getNewCount = () => 0,
} = {}) {
  apiMock.onGet('/sources').reply(200, { items: sources });
  apiMock.onGet('/malls').reply(200, { items: malls });
  apiMock.onGet('/products').reply(200, { items: products });
  apiMock.onGet('/deals/new-count').reply(({ params }) => [200, { count: getNewCount(params) }]);
  return renderScreen(FeedScreen);
}

export function getLastFeedParams() {
  return apiMock.history.get.findLast((request) => request.url === '/deals').params;
}
