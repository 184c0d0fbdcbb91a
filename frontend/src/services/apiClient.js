import { onlineManager } from '@tanstack/react-query';
import { create, isAxiosError, isCancel } from 'axios';
import { toApiError } from './apiError';

const REQUEST_TIMEOUT_MS = 15_000;

/** The one HTTP client. `prepareApp` sets its base URL. */
export const apiClient = create({
  timeout: REQUEST_TIMEOUT_MS,
  paramsSerializer: { indexes: null },
  transitional: { clarifyTimeoutError: true },
});

/** Every request doubles as a connectivity check: any response proves that the API is reachable. */
async function sendRequest(config) {
  const deadline = Date.now() + REQUEST_TIMEOUT_MS;
  try {
    const response = await apiClient.request(config);
    onlineManager.setOnline(true);
    return response.data;
  } catch (error) {
    if (isCancel(error) || !isAxiosError(error)) throw error;
    const apiError = toApiError(error, { isPastDeadline: Date.now() >= deadline });
    if (apiError.isOffline) onlineManager.setOnline(false);
    if (error.response) onlineManager.setOnline(true);
    throw apiError;
  }
}

/** Each method resolves with the response body, or rejects with an `ApiError`. */
export const api = {
  get: (url, config) => sendRequest({ ...config, method: 'get', url }),
  delete: (url, config) => sendRequest({ ...config, method: 'delete', url }),
  post: (url, data, config) => sendRequest({ ...config, method: 'post', url, data }),
  put: (url, data, config) => sendRequest({ ...config, method: 'put', url, data }),
  patch: (url, data, config) => sendRequest({ ...config, method: 'patch', url, data }),
};
