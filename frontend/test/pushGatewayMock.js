import { act } from '@testing-library/react-native';
import { noop } from 'es-toolkit';

/** A `PushGateway` of mocks. `promptAnswer` is the user's answer to the permission prompt. */
export function createPushGatewayMock({
  permission = 'undetermined',
  promptAnswer = 'granted',
} = {}) {
  const getPermission = jest.fn(async () => permission);

  return {
    getPermission,
    requestPermission: jest.fn(async () => {
      getPermission.mockResolvedValue(promptAnswer);
      return promptAnswer;
    }),
    openSettings: jest.fn(),
    getToken: jest.fn(async () => ({ platform: 'ios', token: 'token-a' })),
    onTokenChange: jest.fn(() => noop),
    onReceive: jest.fn(() => noop),
    onOpen: jest.fn(() => noop),
  };
}

/** Calls the handler that the app last passed to `subscribeMock`, such as `pushGateway.onOpen`. */
export function emitPushEvent(subscribeMock, event) {
  const [handler] = subscribeMock.mock.lastCall;
  return act(async () => handler(event));
}
