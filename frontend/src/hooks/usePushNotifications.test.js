import { onlineManager } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';
import { apiMock } from '../../test/apiMock';
import { createPushGatewayMock, emitPushEvent } from '../../test/pushGatewayMock';
import { getCurrentRoute, renderScreen } from '../../test/render';
import { getRequestBodies } from '../../test/requests';
import { storeSession } from '../../test/session';
import { usePushNotifications } from './usePushNotifications';

function PushScreen() {
  usePushNotifications();
  return null;
}

const waitForRegistrations = (tokens) =>
  waitFor(() =>
    expect(getRequestBodies('post', '/devices')).toEqual(
      tokens.map((token) => ({ pushInterestId: token, platform: 'ios' })),
    ),
  );

async function renderWithPush() {
  const pushGateway = createPushGatewayMock({ permission: 'granted' });
  apiMock.onPost('/devices').reply(204);
  await storeSession();
  await renderScreen(PushScreen, { services: { pushGateway } });
  await waitForRegistrations(['token-a']);
  return pushGateway;
}

describe('usePushNotifications', () => {
  it('registers the device again only when its token differs', async () => {
    const { onTokenChange } = await renderWithPush();

    await emitPushEvent(onTokenChange, { platform: 'ios', token: 'token-a' });
    await emitPushEvent(onTokenChange, { platform: 'ios', token: 'token-b' });

    await waitForRegistrations(['token-a', 'token-b']);
  });

  it('repeats a failed registration on reconnecting', async () => {
    apiMock.onPost('/devices').networkErrorOnce();
    await renderWithPush();
    await waitFor(() => expect(onlineManager.isOnline()).toBe(false));

    await act(async () => onlineManager.setOnline(true));

    await waitForRegistrations(['token-a', 'token-a']);
  });

  it.each([
    ['/deals/a-1', { name: 'DealDetail', params: { id: 'a-1' } }],
    ['/products/b-2', { name: 'ProductPrice', params: { id: 'b-2' } }],
    ['/alerts', { name: 'Tabs', params: { screen: 'Alerts', params: { section: 'history' } } }],
  ])('opens %s on a tap', async (url, expectedRoute) => {
    const { onOpen } = await renderWithPush();

    await emitPushEvent(onOpen, { url });

    expect(getCurrentRoute()).toEqual(expectedRoute);
  });

  it.each(['https://mall.example/deals/1', '/deals/../me', '/password', undefined])(
    'ignores the url %s',
    async (url) => {
      const { onOpen } = await renderWithPush();

      await emitPushEvent(onOpen, { url });

      expect(getCurrentRoute().name).toBe('Subject');
    },
  );
});
