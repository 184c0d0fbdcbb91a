import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import express from 'express';
import supertest from 'supertest';
import { waitUntil } from '../../test/waitUntil.js';
import { createRequestLogger } from './requestLogger.js';

function createLoggedClient(handleRequest = (request, response) => response.sendStatus(201)) {
  const entries = [];
  const logger = { info: ({ durationMs, ...fields }) => entries.push(fields) };
  const app = express().use(createRequestLogger({ logger }), handleRequest);
  return { client: supertest(app), waitForFirstEntry: () => waitUntil(() => entries[0]) };
}

describe('request logger', () => {
  it('logs no query string, header or body', async () => {
    const { client, waitForFirstEntry } = createLoggedClient();
    await client.post('/keywords?q=secret').set('Authorization', 'secret').send({ text: 'secret' });
    assert.deepEqual(await waitForFirstEntry(), { method: 'POST', path: '/keywords', status: 201 });
  });

  it('skips a health check', async () => {
    const { client, waitForFirstEntry } = createLoggedClient();
    await client.get('/health/live');
    await client.get('/deals');
    assert.equal((await waitForFirstEntry()).path, '/deals');
  });

  it('logs no status for a connection that closed before the answer', async () => {
    const { client, waitForFirstEntry } = createLoggedClient((request) => request.socket.destroy());
    await assert.rejects(client.get('/deals'));
    assert.equal((await waitForFirstEntry()).status, null);
  });
});
