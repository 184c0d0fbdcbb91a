import * as Notifications from 'expo-notifications';
import { itOnAndroid } from '../../../test/hardwareBack';
import { createPushGateway } from './pushGateway';

jest.mock('expo-device', () => ({ isDevice: true }));

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const CONTENT = { title: '에어팟', body: '199,000원', data: { url: '/deals/1' } };
const RESPONSE = { notification: { date: 1, request: { identifier: 'deal-1', content: CONTENT } } };

describe('createPushGateway', () => {
  it('reports a denial before any prompt, as Android gives, as undetermined', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });

    expect(await createPushGateway().getPermission()).toBe('undetermined');
  });

  it('reports a refused prompt as denied, even if Android would allow another', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });
    Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'denied' });

    await createPushGateway().requestPermission();

    expect(await createPushGateway().getPermission()).toBe('denied');
  });

  itOnAndroid('reports a disabled channel as denied', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
    Notifications.getNotificationChannelAsync.mockResolvedValue({ importance: 2 });

    expect(await createPushGateway().getPermission()).toBe('denied');
  });

  it('reports a grant as granted before the channel exists', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
    Notifications.getNotificationChannelAsync.mockResolvedValue(null);

    expect(await createPushGateway().getPermission()).toBe('granted');
  });

  it('returns the native token with its platform', async () => {
    Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'a1b2' });

    expect(await createPushGateway().getToken()).toEqual({ platform: 'ios', token: 'a1b2' });
  });

  itOnAndroid('creates the channel where permission needs no prompt', async () => {
    Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'android', data: 'a1b2' });
    Notifications.setNotificationChannelAsync.mockClear();

    await createPushGateway().getToken();

    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith('deals', {
      name: '핫딜과 가격 알림',
      importance: 6,
    });
  });

  it('shows a push that arrives in the foreground', async () => {
    createPushGateway();

    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

    expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
  });

  it('reports the tap that launched the app once, even if it is also an event', () => {
    const handler = jest.fn();
    Notifications.getLastNotificationResponse.mockReturnValue(RESPONSE);

    createPushGateway().onOpen(handler);
    const [listener] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
    listener(RESPONSE);

    expect(handler.mock.calls).toEqual([[{ title: '에어팟', body: '199,000원', url: '/deals/1' }]]);
  });
});
