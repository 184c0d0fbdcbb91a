import { it } from 'node:test';
import { createApiClient } from './api.js';
import { createExpiredHeaders, createUser } from './users.js';

/** Declares the tests that each of `routes`, written as `'GET /me'`, needs a valid access token. */
export function itRequiresUser(context, routes) {
  const api = createApiClient(context);

  for (const route of routes) {
    const [method, path] = route.split(' ');
    const sendRequest = () => api[method.toLowerCase()](path);

    it(`${route} rejects a request without a token`, async () => {
      await sendRequest().expect(401);
    });

    it(`${route} rejects an expired token`, async () => {
      const headers = await createExpiredHeaders(context, await createUser(context));
      await sendRequest().set(headers).expect(401);
    });
  }
}
