import { AxiosError } from 'axios';
import { errorStrings } from '../constants/strings/errors';

/** A failed API call. `message` is Korean text for the user; `status` is unset with no response. */
export class ApiError extends Error {
  constructor({ status, code, message, fields }) {
    super(message);
    Object.assign(this, { name: 'ApiError', status, code, fields, isOffline: code === 'offline' });
  }
}

export function createOfflineError() {
  return new ApiError({ code: 'offline', message: errorStrings.network });
}

export function toApiError({ response, code }, { isPastDeadline }) {
  if (response) {
    // A proxy in front of the API can respond with a body of its own.
    const details = response.data?.error?.message
      ? response.data.error
      : { code: 'unexpected', message: errorStrings.unexpected };
    return new ApiError({ ...details, status: response.status });
  }
  // React Native on Android reports a timeout as a plain network error.
  return code === AxiosError.ETIMEDOUT || isPastDeadline
    ? new ApiError({ code: 'timeout', message: errorStrings.timeout })
    : createOfflineError();
}

/** Returns text that is fit to show to the user, whatever was thrown. */
export function getErrorMessage(error) {
  return error instanceof ApiError ? error.message : errorStrings.unexpected;
}
