import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createApiClient } from '../test/api.js';
import { setUpTestContext } from '../test/testContext.js';
import { createContext } from './context.js';

const context = await setUpTestContext();
const api = createApiClient(context);

function createClientWithoutDatabase() {
  const DATABASE_URL = new URL('/salgak_missing_database', context.config.DATABASE_URL).href;
  return createApiClient(createContext({ ...context.config, DATABASE_URL }));
}

describe('health routes', () => {
  it('report readiness when the database answers', async () => {
    await api.get('/health/ready').expect(200, { status: 'ok' });
  });

  it('report unavailability when the database does not', async () => {
    const { body } = await createClientWithoutDatabase().get('/health/ready').expect(503);
    assert.equal(body.error.code, 'unavailable');
  });

  it('report liveness without the database', async () => {
    await createClientWithoutDatabase().get('/health/live').expect(200, { status: 'ok' });
  });
});

describe('error responses', () => {
  it('describe an unknown route in Korean', async () => {
    await api
      .get('/unknown')
      .expect(404, { error: { code: 'not_found', message: '요청한 내용을 찾을 수 없어요.' } });
  });

  it('reject malformed JSON', async () => {
    await api
      .post('/auth/login')
      .type('json')
      .send('{')
      .expect(400, { error: { code: 'invalid_input', message: '요청 형식이 올바르지 않아요.' } });
  });

  it('reject text that cannot be stored', async () => {
    const { body } = await api.post('/auth/login').send({ email: 'a\0b' }).expect(400);
    assert.equal(body.error.message, '사용할 수 없는 문자가 들어 있어요.');
    assert.equal(body.error.code, 'invalid_input');
  });

  it('reject an oversized body', async () => {
    const email = 'a'.repeat(20_000);
    const { body } = await api.post('/auth/login').send({ email }).expect(413);
    assert.equal(body.error.code, 'too_large');
  });
});
