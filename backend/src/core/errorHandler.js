import { isDatabaseUnavailable } from './database.js';
import { ApiError, ValidationError } from './errors.js';

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.status === 413) {
    return new ApiError({ status: 413, code: 'too_large', message: '보낸 내용이 너무 커요.' });
  }
  // Express and its body parser mark malformed requests with a 4xx status.
  if (error.status >= 400 && error.status < 500) {
    return new ValidationError('요청 형식이 올바르지 않아요.');
  }
  const message = '일시적인 문제가 생겼어요. 잠시 후 다시 시도해 주세요.';
  return isDatabaseUnavailable(error)
    ? new ApiError({ status: 503, code: 'unavailable', message })
    : new ApiError({ status: 500, code: 'internal_error', message });
}

export function createErrorHandler({ logger }) {
  return (error, request, response, next) => {
    if (response.headersSent) return next(error);

    const { status, headers = {}, code, message, fields } = toApiError(error);
    if (status >= 500) {
      logger.error({ err: error, method: request.method, path: request.path }, 'request failed');
    }
    response.status(status).set(headers).json({ error: { code, message, fields } });
  };
}
