/** An error that the API reports to the client. `message` is shown to the user, in Korean. */
export class ApiError extends Error {
  constructor({ status, code, message, fields, headers }) {
    super(message);
    Object.assign(this, { name: this.constructor.name, status, code, fields, headers });
  }
}

export class ValidationError extends ApiError {
  constructor(message, fields) {
    super({ status: 400, code: 'invalid_input', message, fields });
  }
}

export class AuthenticationError extends ApiError {
  constructor(message = '로그인이 필요해요.', code = 'unauthenticated') {
    super({ status: 401, code, message, headers: { 'WWW-Authenticate': 'Bearer' } });
  }
}

export class ForbiddenError extends ApiError {
  constructor(message = '권한이 없어요.') {
    super({ status: 403, code: 'forbidden', message });
  }
}

export class NotFoundError extends ApiError {
  constructor(message = '요청한 내용을 찾을 수 없어요.') {
    super({ status: 404, code: 'not_found', message });
  }
}

export class ConflictError extends ApiError {
  constructor(message, code = 'conflict') {
    super({ status: 409, code, message });
  }
}

export class RateLimitError extends ApiError {
  constructor(message, retryAfterSeconds) {
    const headers = { 'Retry-After': String(retryAfterSeconds) };
    super({ status: 429, code: 'rate_limited', message, headers });
  }
}

/** A failure that the operator can fix from the message alone, so no stack trace is printed. */
export class OperatorError extends Error {}
