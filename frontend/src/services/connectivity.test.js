import { addEventListener } from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { apiMock } from '../../test/apiMock';
import { monitorConnectivity } from './connectivity';

async function emitNetInfoState(state) {
  const [listener] = addEventListener.mock.lastCall;
  listener(state);
  await jest.advanceTimersByTimeAsync(0);
}

describe('monitorConnectivity', () => {
  let stopMonitoring;

  beforeEach(() => {
    jest.useFakeTimers();
    stopMonitoring = monitorConnectivity('http://127.0.0.1');
  });

  afterEach(() => {
    stopMonitoring();
    jest.useRealTimers();
  });

  it('recovers once the health route responds', async () => {
    onlineManager.setOnline(false);
    apiMock.onGet('/health/live').reply(200);

    await jest.advanceTimersByTimeAsync(3000);

    expect(onlineManager.isOnline()).toBe(true);
  });

  it('stays online when NetInfo reports no connection but the API responds', async () => {
    apiMock.onGet('/health/live').reply(200);

    await emitNetInfoState({ isConnected: false });

    expect(onlineManager.isOnline()).toBe(true);
  });

  it('goes offline when a probe confirms NetInfo', async () => {
    apiMock.onGet('/health/live').networkError();

    await emitNetInfoState({ isConnected: false });

    expect(onlineManager.isOnline()).toBe(false);
  });

  it('sends no probe while online', async () => {
    await jest.advanceTimersByTimeAsync(60_000);

    expect(apiMock.history.get).toEqual([]);
  });
});
