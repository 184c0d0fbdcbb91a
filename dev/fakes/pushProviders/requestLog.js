/** Records a fake provider's authenticated requests, and holds the failures scripted for them. */
export function createRequestLog() {
  const requests = [];
  const failuresByToken = new Map();

  /** Records `request`, and returns the next failure scripted for its token, if any. */
  function recordRequest(request) {
    requests.push(request);
    return failuresByToken.get(request.token)?.shift();
  }

  /** Scripts the next answers for `token`: each `{ status, reason, ... }` or `{ hangs: true }`. */
  function failNext(token, ...failures) {
    failuresByToken.set(token, failures);
  }

  function reset() {
    requests.length = 0;
    failuresByToken.clear();
  }

  return { requests, recordRequest, failNext, reset };
}
