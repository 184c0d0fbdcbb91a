import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { isPlainObject, union } from 'es-toolkit';
import { createMailer } from '../../backend/src/accounts/mailer.js';
import { hashPassword } from '../../backend/src/accounts/passwords.js';
import { runMatchingJobs } from '../../backend/test/alerts.js';
import { createApiClient } from '../../backend/test/api.js';
import { createCode } from '../../backend/test/codes.js';
import { createDeal } from '../../backend/test/deals.js';
import { observePrices } from '../../backend/test/prices.js';
import { setUpTestContext } from '../../backend/test/testContext.js';
import { createUser } from '../../backend/test/users.js';
import { startSmtpInbox } from '../fakes/smtpInbox.js';
import { FIXTURES } from './createStubApi.js';

const inbox = await startSmtpInbox();
const context = await setUpTestContext({ SMTP_URL: inbox.url });
const api = createApiClient({ ...context, mailer: createMailer(context.config) });
after(() => inbox.stop());

const password = 'correct horse';
const passwordHash = await hashPassword(password);

/** Lists the paths at which two values differ in keys or types. Null agrees with any type. */
function findShapeDifferences(actual, expected, path = 'body') {
  if (actual === undefined || expected === undefined) return [path];
  if (actual === null || expected === null) return [];
  if (Array.isArray(expected) && Array.isArray(actual)) {
    return expected.flatMap((item) => findShapeDifferences(actual[0], item, `${path}[]`));
  }
  if (isPlainObject(expected) && isPlainObject(actual)) {
    return union(Object.keys(actual), Object.keys(expected)).flatMap((key) =>
      findShapeDifferences(actual[key], expected[key], `${path}.${key}`),
    );
  }
  return actual.constructor === expected.constructor ? [] : [path];
}

async function createPricedDeal() {
  const buildTitle = (price) => `[G마켓] 코카콜라 제로 355ml 48캔 (${price}원/무료)`;
  await createDeal(context, { title: buildTitle(28900), postedAt: new Date('2026-11-22') });
  const deal = await createDeal(context, { title: buildTitle(27900) });
  const observations = [1, 20, 40, 60].map((daysAgo) => ({ daysAgo, price: 33900 }));
  await observePrices(context, { id: deal.productId }, observations);
  await runMatchingJobs(context);
  return deal;
}

/** Creates one of everything. Returns path parameters, and a body that every route accepts. */
async function createResources() {
  const { email, headers, refreshToken } = await createUser(context, { passwordHash });
  const keyword = await api.post('/keywords').set(headers).send({ text: '콜라' });
  const { id: dealId, productId } = await createPricedDeal();
  const comment = await api.post(`/deals/${dealId}/comments`).set(headers).send({ body: '좋아요' });
  await api.put(`/watches/${productId}`).set(headers);
  await api.put(`/wishes/deals/${dealId}`).set(headers);
  await api.post('/auth/otp/request').send({ email });
  await createCode(context);
  await context.db.RateLimit.destroy({ where: {} });
  context.clock.advance({ minutes: 1 });

  return {
    headers,
    params: { dealId, productId, keywordId: keyword.body.id, commentId: comment.body.id },
    body: {
      email,
      password,
      refreshToken,
      code: inbox.findLatestCode(email),
      nickname: '새이름',
      text: '제로',
      body: '싸네요',
      reason: 'ended',
      pushEnabled: true,
      pushInterestId: 'abc123',
      platform: 'ios',
    },
  };
}

describe('stub API fixtures', () => {
  for (const [route, fixture] of Object.entries(FIXTURES)) {
    it(`${route} has the shape of the real response`, async () => {
      const { headers, params, body } = await createResources();
      const [method, pattern] = route.split(' ');
      const path = pattern.replace(/:(\w+)/, (match, name) => params[name]);

      const response = await api[method.toLowerCase()](path)
        .query({ q: '콜라', snapshot: 2 ** 30 })
        .set(headers)
        .send(body);

      assert.ok(response.ok, `status=${response.status} ${response.text}`);
      assert.deepEqual(findShapeDifferences(response.body, fixture ?? {}), []);
    });
  }
});
