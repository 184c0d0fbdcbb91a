import { screen, waitFor } from '@testing-library/react-native';
import { apiMock } from '../../../test/apiMock';
import { fillField, pressByRole } from '../../../test/interactions';
import { renderScreen } from '../../../test/render';
import { getRequestBodies } from '../../../test/requests';
import { getStoredSession, PROFILE, storeSession } from '../../../test/session';
import { queryClient } from '../../services/queryClient';
import { MyScreen } from './MyScreen';

const PREFERENCES = { quietStart: '23:00', quietEnd: '07:00', pushEnabled: true };

const WISH = {
  id: 'wish-1',
  kind: 'deal',
  dealId: 'deal-1',
  name: '제주 감귤 5kg',
  category: 'food',
  status: 'active',
  savedPrice: 12900,
  currentPrice: 12900,
  priceChange: 0,
};

async function renderMy(wishes = []) {
  apiMock.onGet('/me').reply(200, PROFILE);
  apiMock.onGet('/wishes').reply(200, { items: wishes, nextCursor: null, total: wishes.length });
  apiMock
    .onAny('/alert-preferences')
    .reply(({ data = '{}' }) => [200, { ...PREFERENCES, ...JSON.parse(data) }]);
  await storeSession();
  await renderScreen(MyScreen);
  await screen.findByText(PROFILE.email);
}

async function pressAndConfirm(name) {
  await pressByRole('button', name);
  // The row is now hidden behind the sheet, whose button has the same name.
  await pressByRole('button', name);
}

describe('MyScreen', () => {
  it.each([
    [{ priceChange: -2000 }, '찜한 뒤 2,000원 내렸어요'],
    [{ priceChange: 500 }, '찜한 뒤 500원 올랐어요'],
    [{ priceChange: null, status: 'ended' }, '찜할 때 12,900원'],
    [{ priceChange: null, savedPrice: null, currentPrice: null }, '가격은 원문에서 확인'],
  ])('describes the wish %j as "%s"', async (fields, expectedText) => {
    await renderMy([{ ...WISH, ...fields }]);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('saves a removed wish again on undo', async () => {
    apiMock.onAny('/wishes/deals/deal-1').reply(204);
    await renderMy([WISH]);

    await pressByRole('button', '찜 해제');
    await pressByRole('button', '되돌리기');

    await waitFor(() => expect(apiMock.history.put).toHaveLength(1));
  });

  it('turns quiet hours off', async () => {
    await renderMy();

    await pressByRole('button', /방해 금지 시간/);
    await pressByRole('button', '끄기');

    expect(await screen.findByText('꺼져 있어요')).toBeOnTheScreen();
    expect(getRequestBodies('patch', '/alert-preferences')).toEqual([
      { quietStart: null, quietEnd: null },
    ]);
  });

  it('warns that equal times turn quiet hours off', async () => {
    await renderMy();

    await pressByRole('button', /방해 금지 시간/);
    await pressByRole('radio', '7시');

    expect(screen.getByText('시작과 끝이 같으면 방해 금지가 꺼져요.')).toBeOnTheScreen();
  });

  it('explains an invalid nickname at its field', async () => {
    await renderMy();

    await pressByRole('button', /닉네임/);
    await fillField('닉네임', '수');
    await pressByRole('button', '저장');

    expect(await screen.findByText('닉네임은 2~16자로 입력해 주세요.')).toBeOnTheScreen();
  });

  it("removes the user's tokens and cached data on sign-out", async () => {
    apiMock.onPost('/auth/logout', { refreshToken: 'refresh-1' }).reply(204);
    await renderMy([WISH]);

    await pressAndConfirm('로그아웃');

    await screen.findByText('로그아웃했어요.');
    expect(await getStoredSession()).toBeNull();
    expect(queryClient.getQueriesData({ queryKey: ['user', PROFILE.id] })).toEqual([]);
  });

  it('stays signed in when the account could not be deleted', async () => {
    apiMock.onDelete('/me').reply(500);
    await renderMy();

    await pressAndConfirm('계정 삭제');

    expect(await screen.findByText(/일시적인 문제가 생겼어요/)).toBeOnTheScreen();
    expect(await getStoredSession()).not.toBeNull();
  });

  it('lets a guest choose the theme', async () => {
    await renderScreen(MyScreen);

    await pressByRole('tab', '어둡게');

    expect(screen.getByText('단가 계산기')).toHaveStyle({ color: '#F5F5F5' });
  });
});
