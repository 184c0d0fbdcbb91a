import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { apiMock } from '../../../test/apiMock';
import { buildDeals, buildFeedPage } from '../../../test/deals';
import { getLastFeedParams, renderFeed } from '../../../test/feed';
import { pressByRole } from '../../../test/interactions';
import { getCurrentRoute } from '../../../test/render';
import { createDeferredReply } from '../../../test/requests';
import { queryClient } from '../../services/queryClient';
import { useFeedCacheStore } from '../../stores/feedCacheStore';

jest.useFakeTimers();

describe('FeedScreen', () => {
  it('shows a skeleton while the first page loads', async () => {
    apiMock.onGet('/deals').reply(() => new Promise(() => {}));

    await renderFeed();

    expect(screen.getByRole('progressbar', { name: '불러오는 중' })).toBeOnTheScreen();
  });

  it('opens the deal of a pressed card', async () => {
    apiMock.onGet('/deals').reply(200, buildFeedPage(buildDeals(0, 2)));
    await renderFeed();

    await pressByRole('button', /^핫딜 1,/);

    expect(getCurrentRoute()).toEqual({ name: 'DealDetail', params: { id: 'deal-1' } });
  });

  it('requests the next 30 deals at the end of the list', async () => {
    apiMock
      .onGet('/deals')
      .replyOnce(200, buildFeedPage(buildDeals(0, 30), { nextCursor: 'next' }));
    apiMock.onGet('/deals').reply(200, buildFeedPage(buildDeals(30, 40)));
    await renderFeed();
    await screen.findByText('핫딜 0');

    await fireEventAsync(screen.getByTestId('deal-list'), 'endReached');

    expect(getLastFeedParams()).toMatchObject({ cursor: 'next', limit: 30 });
  });

  it('shows a deal once when two pages contain it', async () => {
    apiMock.onGet('/deals').replyOnce(200, buildFeedPage(buildDeals(0, 2), { nextCursor: 'next' }));
    apiMock.onGet('/deals').reply(200, buildFeedPage(buildDeals(1, 3)));
    await renderFeed();
    await screen.findByText('핫딜 0');

    await fireEventAsync(screen.getByTestId('deal-list'), 'endReached');
    await screen.findByText('핫딜 2');

    expect(screen.getAllByText('핫딜 1')).toHaveLength(1);
  });

  it('loads the next page when the end is reached during a refetch', async () => {
    const firstPage = buildFeedPage(buildDeals(0, 2), { nextCursor: 'next' });
    const secondPage = buildFeedPage(buildDeals(2, 4));
    apiMock.onGet('/deals').reply(({ params }) => [200, params.cursor ? secondPage : firstPage]);
    await renderFeed();
    await screen.findByText('핫딜 0');
    const refetch = createDeferredReply();
    apiMock
      .onGet('/deals')
      .reply(({ params }) => (params.cursor ? [200, secondPage] : refetch.reply()));
    queryClient.invalidateQueries();
    await act(() => jest.advanceTimersByTimeAsync(100));

    fireEvent(screen.getByTestId('deal-list'), 'endReached');
    refetch.respond(200, firstPage);

    expect(await screen.findByText('핫딜 3')).toBeOnTheScreen();
  });

  it('names the delayed sources', async () => {
    apiMock.onGet('/deals').reply(200, buildFeedPage([]));

    await renderFeed({
      sources: [
        { id: 1, name: '뽐뿌', isDelayed: false },
        { id: 2, name: '루리웹', isDelayed: true },
        { id: 3, name: '클리앙', isDelayed: true },
      ],
    });

    expect(await screen.findByText('일부 커뮤니티 지연')).toBeOnTheScreen();
    expect(screen.getByText(/^루리웹, 클리앙의/)).toBeOnTheScreen();
  });

  it('retries after a server error', async () => {
    apiMock.onGet('/deals').reply(500);
    await renderFeed();
    await screen.findByText('불러오지 못했어요');

    apiMock.onGet('/deals').reply(200, buildFeedPage(buildDeals(0, 1)));
    await pressByRole('button', '다시 시도');

    expect(await screen.findByText('핫딜 0')).toBeOnTheScreen();
  });
});

describe('FeedScreen with new deals', () => {
  beforeEach(async () => {
    const oldPage = buildFeedPage(buildDeals(2, 3), { snapshot: 1 });
    const newPage = buildFeedPage(buildDeals(0, 3), { snapshot: 3 });
    apiMock.onGet('/deals').replyOnce(200, oldPage);
    apiMock.onGet('/deals').reply(({ params }) => [200, params.snapshot === 1 ? oldPage : newPage]);
    await renderFeed({ getNewCount: ({ snapshot }) => 3 - snapshot });
    await screen.findByText('새 핫딜 2개');
  });

  it('keeps them out of the list during a background refetch', async () => {
    await act(() => queryClient.refetchQueries());

    expect(getLastFeedParams().snapshot).toBe(1);
    expect(screen.queryByText('핫딜 0')).toBeNull();
  });

  it('shows them when the pill is pressed', async () => {
    await pressByRole('button', '새 핫딜 2개');

    expect(await screen.findByText('핫딜 0')).toBeOnTheScreen();
    expect(screen.queryByText(/^새 핫딜/)).toBeNull();
  });

  it('shows them on pull-to-refresh', async () => {
    await act(() => screen.getByTestId('deal-list').props.refreshControl.props.onRefresh());

    expect(await screen.findByText('핫딜 0')).toBeOnTheScreen();
  });

  it('keeps the list and says so when the refresh fails', async () => {
    apiMock.onGet('/deals').reply(500);

    await pressByRole('button', '새 핫딜 2개');

    expect(await screen.findByText('새로 불러오지 못했어요')).toBeOnTheScreen();
    expect(screen.getByText('핫딜 2')).toBeOnTheScreen();
  });
});

describe('FeedScreen offline', () => {
  it('caches the newest 100 deals after loading the first 30', async () => {
    apiMock
      .onGet('/deals')
      .replyOnce(200, buildFeedPage(buildDeals(0, 30), { nextCursor: 'next' }));
    apiMock
      .onGet('/deals')
      .reply(({ params }) => [200, buildFeedPage(buildDeals(30, 30 + params.limit))]);

    await renderFeed();

    await waitFor(() => expect(useFeedCacheStore.getState().deals).toEqual(buildDeals(0, 100)));
  });

  it('shows the cached deals under a banner', async () => {
    useFeedCacheStore.setState({ deals: buildDeals(0, 2) });
    apiMock.onGet().networkError();

    await renderFeed();

    expect(await screen.findByText('핫딜 1')).toBeOnTheScreen();
    expect(screen.getByText('오프라인이에요')).toBeOnTheScreen();
  });

  it('loads the feed when the connection returns', async () => {
    apiMock.onGet().networkError();
    await renderFeed();
    await screen.findByText('연결되면 알아서 다시 불러올게요.');

    apiMock.reset();
    apiMock.onGet('/deals').reply(200, buildFeedPage(buildDeals(0, 1)));
    await act(async () => onlineManager.setOnline(true));

    expect(await screen.findByText('핫딜 0')).toBeOnTheScreen();
  });
});
