import { screen, userEvent } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { apiMock } from '../../../test/apiMock';
import { buildFeedPage } from '../../../test/deals';
import { getLastFeedParams, renderFeed } from '../../../test/feed';
import { itOnAndroid, pressHardwareBack } from '../../../test/hardwareBack';
import { pressByRole } from '../../../test/interactions';

const MALLS = [
  { name: '쿠팡', dealCount: 9 },
  { name: 'G마켓', dealCount: 2 },
  { name: '쿠팡팡', dealCount: 1 },
  ...range(20).map((index) => ({ name: `상점 ${index}`, dealCount: 1 })),
  { name: '아이허브', dealCount: 1 },
];

jest.useFakeTimers();

describe('feed filters', () => {
  beforeEach(async () => {
    apiMock.onGet('/deals').reply(200, buildFeedPage([]));
    await renderFeed({ malls: MALLS });
  });

  it.each([
    ['radio', '디지털', { category: 'digital' }],
    ['checkbox', '오늘 인기', { sort: 'popular' }],
    ['checkbox', '종료 제외', { hideEnded: true }],
    ['checkbox', '살 각만', { goodOnly: true }],
  ])('applies the %s "%s"', async (role, name, expectedParams) => {
    await pressByRole(role, name);

    expect(screen.getByRole(role, { name })).toBeChecked();
    expect(getLastFeedParams()).toMatchObject(expectedParams);
  });

  it('filters by several malls', async () => {
    await pressByRole('button', '쇼핑몰 선택');
    await pressByRole('checkbox', '쿠팡');
    await pressByRole('checkbox', 'G마켓');
    await pressByRole('button', '완료');

    expect(getLastFeedParams().mall).toEqual(['쿠팡', 'G마켓']);
    expect(screen.getByText('쿠팡 외 1곳')).toBeOnTheScreen();
  });

  it('finds a mall that is not among the most frequent', async () => {
    await pressByRole('button', '쇼핑몰 선택');
    const input = await screen.findByLabelText('쇼핑몰 이름으로 찾기');
    expect(screen.queryByText('아이허브')).toBeNull();

    await userEvent.type(input, '아이ㅎ');

    expect(screen.getByRole('checkbox', { name: '아이허브' })).toBeOnTheScreen();
  });

  it('keeps a mall name that one deal uses out of the first view', async () => {
    await pressByRole('button', '쇼핑몰 선택');
    await screen.findByText('쿠팡');

    expect(screen.queryByText('쿠팡팡')).toBeNull();
  });

  it('offers to remove filters that match nothing', async () => {
    await pressByRole('radio', '여행');

    await pressByRole('button', '필터 풀기');

    expect(screen.getByRole('radio', { name: '전체' })).toBeChecked();
  });

  itOnAndroid('closes the mall sheet on the back button', async () => {
    await pressByRole('button', '쇼핑몰 선택');
    await screen.findByText('쿠팡');

    await pressHardwareBack();

    expect(screen.queryByText('쿠팡')).toBeNull();
  });
});
