import { apiMock } from './apiMock';

/** Returns the parsed body of each request that the app has sent with `method` to `url`. */
export function getRequestBodies(method, url) {
  const requests = apiMock.history[method].filter((request) => request.url === url);
  return requests.map((request) => JSON.parse(request.data));
}

/** Returns `reply`, for `apiMock`, which holds its request until `respond(status, body)`. */
export function createDeferredReply() {
  let respond;
  const response = new Promise((resolve) => {
    respond = (status, body) => resolve([status, body]);
  });
  return { reply: () => response, respond };
}
