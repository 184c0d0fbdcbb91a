import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { apiMock } from '../../../test/apiMock';
import { fillField, pressByRole } from '../../../test/interactions';
import { createPushGatewayMock } from '../../../test/pushGatewayMock';
import { getCurrentRoute, renderScreen } from '../../../test/render';
import { getRequestBodies } from '../../../test/requests';
import { storeSession } from '../../../test/session';
import { AlertsScreen } from './AlertsScreen';

// The list renders rows from a timer, which would otherwise fire outside `act`.
jest.useFakeTimers();

const KEYWORD = {
  id: 'keyword-1',
  text: '기저귀',
  excludedWords: [],
  maxPrice: null,
  enabled: true,
  weeklyAlertCount: 0,
};

const ALERT = {
  id: 'alert-1',
  kind: 'keyword',
  url: '/deals/deal-1',
  title: '하기스 기저귀',
  summary: '49,900원 · 쿠팡',
  reason: '키워드 ‘기저귀’',
  category: 'home',
  dealStatus: 'active',
  deferred: false,
  sentAt: '2026-03-02T03:00:00.000Z',
};

async function renderAlerts({ section, keywords = [], alerts = [], ...pushOptions } = {}) {
  const pushGateway = createPushGatewayMock(pushOptions);
  apiMock.onGet('/keywords').reply(200, { items: keywords });
  apiMock.onGet('/watches').reply(200, { items: [] });
  apiMock.onGet('/alerts').reply(200, { items: alerts, nextCursor: null });
  apiMock.onPost('/keywords').reply(({ data }) => [201, { ...KEYWORD, ...JSON.parse(data) }]);
  await storeSession();
  await renderScreen(AlertsScreen, { params: { section }, services: { pushGateway } });
  return pushGateway;
}

async function addKeyword(text) {
  await fillField('키워드', text);
  await pressByRole('button', '추가');
}

describe('AlertsScreen', () => {
  it('asks a guest to sign in, and sends no request', async () => {
    await renderScreen(AlertsScreen);

    await pressByRole('button', '로그인하기');

    expect(getCurrentRoute().name).toBe('SignIn');
    expect(apiMock.history).toHaveLength(0);
  });

  it('A8: two submit events during composition add one whole keyword', async () => {
    await renderAlerts();
    await fillField('키워드', '에어파');
    const { onSubmitEditing } = screen.getByLabelText('키워드').props;
    const event = { nativeEvent: { text: '에어팟' } };

    await act(() => Promise.all([onSubmitEditing(event), onSubmitEditing(event)]));

    expect(getRequestBodies('post', '/keywords')).toMatchObject([{ text: '에어팟' }]);
  });

  it('keeps a typed keyword while another section is shown', async () => {
    await renderAlerts();
    await fillField('키워드', '에어팟');

    await pressByRole('tab', '받은 알림');
    await pressByRole('tab', '키워드');

    expect(screen.getByLabelText('키워드')).toHaveDisplayValue('에어팟');
  });

  it('keeps a keyword in its field while offline', async () => {
    await renderAlerts();
    await screen.findByText('기다리는 상품이 있나요?');
    apiMock.onPost('/keywords/preview').networkError();
    await act(async () => onlineManager.setOnline(false));

    await addKeyword('기저귀');

    expect(await screen.findByText(/연결된 뒤에 다시 시도해 주세요/)).toBeOnTheScreen();
    expect(screen.getByLabelText('키워드')).toHaveDisplayValue('기저귀');
    expect(getRequestBodies('post', '/keywords')).toEqual([]);
  });

  it('asks for push permission at the first keyword, and not before', async () => {
    const pushGateway = await renderAlerts();
    await screen.findByText('기다리는 상품이 있나요?');
    expect(pushGateway.requestPermission).not.toHaveBeenCalled();

    await addKeyword('기저귀');

    await waitFor(() => expect(pushGateway.requestPermission).toHaveBeenCalledTimes(1));
  });

  it('links to the system settings when permission is denied', async () => {
    const pushGateway = await renderAlerts({ permission: 'denied' });

    await pressByRole('button', '설정 열기');

    expect(pushGateway.openSettings).toHaveBeenCalled();
  });

  it('offers the prompt on a new phone whose account has keywords', async () => {
    await renderAlerts({ keywords: [KEYWORD] });

    await pressByRole('button', '알림 켜기');

    await waitFor(() => expect(screen.queryByText('휴대폰 알림이 꺼져 있어요')).toBeNull());
  });

  it('opens the deal of an alert', async () => {
    await renderAlerts({ section: 'history', alerts: [ALERT] });

    await pressByRole('button', /하기스 기저귀/);

    expect(getCurrentRoute()).toEqual({ name: 'DealDetail', params: { id: 'deal-1' } });
  });

  it('marks a deferred alert', async () => {
    await renderAlerts({ section: 'history', alerts: [{ ...ALERT, deferred: true }] });

    expect(await screen.findByText('방해 금지로 보류')).toBeOnTheScreen();
  });

  it('A7: lists the alert of a deleted deal without a link', async () => {
    const alerts = [{ ...ALERT, url: null, dealStatus: 'deleted' }];
    await renderAlerts({ section: 'history', alerts });

    expect(await screen.findByText('삭제된 글')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /하기스 기저귀/ })).toBeNull();
  });
});
