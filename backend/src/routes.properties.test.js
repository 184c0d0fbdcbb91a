import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { noop } from 'es-toolkit';
import fc from 'fast-check';
import { createApiClient } from '../test/api.js';
import { createFixtures } from '../test/badInput/fixtures.js';
import { listRoutes } from '../test/badInput/listRoutes.js';
import {
  createMutationArbitrary,
  listFields,
  listFixedMutations,
} from '../test/badInput/mutations.js';
import { sendRequest } from '../test/badInput/sendRequest.js';
import { buildValidRequest } from '../test/badInput/validRequests.js';
import { createSnapshot } from '../test/databaseSnapshot.js';
import { setUpTestContext } from '../test/testContext.js';
import { installTransactionGuard } from '../test/transactionGuard.js';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUNS_PER_FIELD = Number(process.env.FUZZ_RUNS_PER_FIELD ?? 12);

const context = await setUpTestContext({ TRUSTED_PROXY_COUNT: '1' });
context.mailer = { send: noop };
installTransactionGuard(context);
const api = createApiClient(context);

const fixtures = await createFixtures(context);
const restoreSnapshot = await createSnapshot(context);
beforeEach(restoreSnapshot);

function assertClearResponse({ path, role }, { ok, clientError, status, body }) {
  if (ok) {
    assert.ok(role === 'moderator' || !path.startsWith('/admin/'), `role=${role} was authorized`);
    return;
  }
  assert.ok(clientError, `unexpected status=${status}`);
  assert.match(body.error.code, /^[a-z_]+$/);
  assert.match(body.error.message, /[가-힣]/);
}

async function checkRequest(request) {
  assertClearResponse(request, await sendRequest(api, request, fixtures));
  // Otherwise a rate limit or an earlier write would stop later requests early.
  if (request.method !== 'get') await restoreSnapshot();
}

for (const route of listRoutes(context)) {
  const validRequest = buildValidRequest(route);

  describe(`${route.method.toUpperCase()} ${route.path}`, () => {
    it('accepts its entry in validRequests.js', async () => {
      const response = await sendRequest(api, validRequest, fixtures);
      assert.ok(response.ok, response.text);
    });

    it('answers bad input with a success or a clear 4xx', async () => {
      const property = fc.asyncProperty(createMutationArbitrary(validRequest), checkRequest);
      const examples = listFixedMutations(validRequest).map((request) => [request]);
      const numRuns = examples.length + RUNS_PER_FIELD * (listFields(validRequest).length + 1);
      await fc.assert(property, { seed: SEED, examples, numRuns });
    });
  });
}
