import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { z } from 'zod';
import { baseConfigShape, httpServerConfigShape, parseConfig } from './config.js';

const schema = z.object({ ...baseConfigShape, ...httpServerConfigShape });
const DATABASE_URL = 'postgres://localhost/salgak';

describe('parseConfig', () => {
  it('uses the default for a blank variable', () => {
    assert.equal(parseConfig(schema, { DATABASE_URL, PORT: ' ' }).PORT, 4000);
  });

  it('names every invalid variable', () => {
    assert.throws(
      () => parseConfig(schema, { PORT: 'http', LOG_LEVEL: 'loud' }),
      /DATABASE_URL: .+\n {2}LOG_LEVEL: .+\n {2}PORT: /,
    );
  });

  it('leaves the invalid value out of the message, since it may be a secret', () => {
    assert.throws(
      () => parseConfig(schema, { DATABASE_URL: 'mysql://user:hunter2@localhost/salgak' }),
      (error) => !error.message.includes('hunter2'),
    );
  });
});
