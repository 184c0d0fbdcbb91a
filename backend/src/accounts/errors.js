import { ApiError } from '../core/errors.js';

// These are 400, not 401, because the app answers every 401 by refreshing its tokens.

export class InvalidCodeError extends ApiError {
  constructor(message) {
    super({ status: 400, code: 'invalid_code', message, fields: { code: message } });
  }
}

export class InvalidCredentialsError extends ApiError {
  constructor() {
    const message = '이메일 또는 비밀번호가 맞지 않아요. 인증번호로도 로그인할 수 있어요.';
    super({ status: 400, code: 'invalid_credentials', message, fields: { password: message } });
  }
}
