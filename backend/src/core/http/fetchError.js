/**
 * @typedef {'invalid_url' | 'private_address' | 'disallowed' | 'backing_off' | 'host_busy'
 *   | 'blocked' | 'server_error' | 'network' | 'timeout' | 'too_large' | 'too_many_redirects'
 *   | 'unrecognized'
 * } FetchErrorCode
 */

/** An expected failure of an outbound request. Any other error from the fetcher is a defect. */
export class FetchError extends Error {
  /**
   * @param {FetchErrorCode} code
   * @param {string} detail
   * @param {{ status?: number, retryAfterMs?: number, cause?: Error }} [properties]
   *   `retryAfterMs` is set when the host told us to stop, and is 0 if it named no duration.
   */
  constructor(code, detail, { status, retryAfterMs, cause } = {}) {
    super(`${code}: ${detail}`, { cause });
    Object.assign(this, { name: 'FetchError', code, status, retryAfterMs });
  }
}
