import { onlineManager } from '@tanstack/react-query';
import { AxiosError } from 'axios';
import { apiMock } from '../../test/apiMock';
import { api } from './apiClient';

jest.useFakeTimers();

describe('api', () => {
  it("rejects with the server's error details", async () => {
    const error = {
      code: 'invalid_input',
      message: '너무 길어요.',
      fields: { text: '너무 길어요.' },
    };
    apiMock.onPost('/keywords').reply(400, { error });

    await expect(api.post('/keywords', {})).rejects.toMatchObject({ status: 400, ...error });
  });

  it("replaces a proxy's error page with a Korean message", async () => {
    apiMock.onGet('/deals').reply(502, '<h1>Bad Gateway</h1>');

    await expect(api.get('/deals')).rejects.toThrow('일시적인 문제가 생겼어요.');
  });

  it('goes offline when a request gets no response', async () => {
    apiMock.onGet('/deals').networkError();

    await expect(api.get('/deals')).rejects.toMatchObject({ isOffline: true });
    expect(onlineManager.isOnline()).toBe(false);
  });

  it('goes online on any response, even an error', async () => {
    onlineManager.setOnline(false);
    apiMock.onGet('/deals').reply(500);

    await expect(api.get('/deals')).rejects.toMatchObject({ status: 500 });
    expect(onlineManager.isOnline()).toBe(true);
  });

  it('reports a timeout without going offline', async () => {
    apiMock.onGet('/deals').timeout();

    await expect(api.get('/deals')).rejects.toMatchObject({ code: 'timeout' });
    expect(onlineManager.isOnline()).toBe(true);
  });

  it('reports a network error after 15 seconds, as Android gives, as a timeout', async () => {
    apiMock.onGet('/deals').reply(() => {
      jest.advanceTimersByTime(15_000);
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    });

    await expect(api.get('/deals')).rejects.toMatchObject({ code: 'timeout' });
  });
});
