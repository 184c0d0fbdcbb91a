import { fireEventAsync, screen, userEvent, waitFor } from '@testing-library/react-native';
import { apiMock } from '../../../test/apiMock';
import { buildDeals, buildFeedPage } from '../../../test/deals';
import { getLastFeedParams, renderFeed } from '../../../test/feed';
import { itOnAndroid, pressHardwareBack } from '../../../test/hardwareBack';
import { pressByRole } from '../../../test/interactions';
import { getCurrentRoute } from '../../../test/render';
import { useRecentSearchStore } from '../../stores/recentSearchStore';

const PRODUCT = {
  id: 'product-1',
  name: '애플 에어팟 프로 2세대',
  category: 'digital',
  currentLowest: 259000,
  lowestEver: 249000,
};

const getInput = () => screen.getByLabelText('핫딜 검색');
const getRecentQueries = () => useRecentSearchStore.getState().queries;
const submitSearch = (text) => userEvent.type(getInput(), text, { submitEditing: true });

jest.useFakeTimers();

describe('feed search', () => {
  beforeEach(async () => {
    useRecentSearchStore.setState({ queries: ['햇반', 'SSD'] });
    apiMock.onGet('/deals').reply(200, buildFeedPage(buildDeals(0, 1)));
    await renderFeed({ products: [PRODUCT] });
  });

  it('searches during typing without the syllable being composed', async () => {
    await fireEventAsync.changeText(getInput(), '에어ㅍ');

    await waitFor(() => expect(getLastFeedParams().q).toBe('에어'));
    expect(getInput()).toHaveDisplayValue('에어ㅍ');
  });

  it('submits the whole word when Enter ends a composition', async () => {
    await fireEventAsync.changeText(getInput(), '에어파');

    await fireEventAsync(getInput(), 'submitEditing', { nativeEvent: { text: '에어팟' } });

    expect(getLastFeedParams().q).toBe('에어팟');
    expect(getRecentQueries()).toEqual(['에어팟', '햇반', 'SSD']);
  });

  it('moves a repeated search to the front of the recent searches', async () => {
    await submitSearch('ssd');

    expect(getRecentQueries()).toEqual(['ssd', '햇반']);
  });

  it('remembers an unsubmitted search when a result is opened', async () => {
    await fireEventAsync.changeText(getInput(), '콜라');
    await screen.findByText('‘콜라’ 검색 결과');

    await pressByRole('button', /^핫딜 0,/);

    expect(getRecentQueries()).toEqual(['콜라', '햇반', 'SSD']);
  });

  it('repeats a recent search', async () => {
    await fireEventAsync(getInput(), 'focus');

    await pressByRole('button', '햇반');

    expect(getLastFeedParams().q).toBe('햇반');
  });

  it('removes one recent search', async () => {
    await fireEventAsync(getInput(), 'focus');

    await pressByRole('button', '햇반 삭제');

    expect(getRecentQueries()).toEqual(['SSD']);
  });

  it('lists matching tracked products with their prices', async () => {
    await submitSearch('에어팟');

    expect(await screen.findByText('지금 259,000원 · 역대 최저 249,000원')).toBeOnTheScreen();
  });

  it('opens the product of a pasted mall link', async () => {
    await userEvent.paste(getInput(), 'https://shop.example/items/1');

    await waitFor(() =>
      expect(getCurrentRoute()).toEqual({ name: 'ProductPrice', params: { id: 'product-1' } }),
    );
  });

  itOnAndroid('ends the search on the back button', async () => {
    await submitSearch('에어팟');

    await pressHardwareBack();

    expect(getInput()).toHaveDisplayValue('');
  });
});
