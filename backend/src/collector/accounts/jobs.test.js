import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { setUpInbox } from '../../../test/mail.js';
import { advanceRateLimits } from '../../../test/rateLimits.js';
import { setUpTestContext } from '../../../test/testContext.js';
import { createUser } from '../../../test/users.js';
import { accountJobs } from './jobs.js';

const context = await setUpTestContext();
const { requestCode } = await setUpInbox(context);
const { db, clock } = context;

const [cleanupJob] = accountJobs;

async function listRemainingValues(model, field) {
  await cleanupJob.run(context);
  return (await model.findAll()).map((row) => row[field]);
}

describe('delete_expired_credentials', () => {
  it('deletes only expired codes', async () => {
    await requestCode('old@example.com');
    clock.advance({ minutes: 10 });
    await requestCode('new@example.com');

    assert.deepEqual(await listRemainingValues(db.OneTimeCode, 'email'), ['new@example.com']);
  });

  it('deletes only expired sessions', async () => {
    await createUser(context);
    clock.advance({ days: 90 });
    const user = await createUser(context);

    assert.deepEqual(await listRemainingValues(db.Session, 'userId'), [user.id]);
  });

  it('deletes only expired rate limits', async () => {
    await requestCode('mina@example.com');
    await advanceRateLimits(context, 3600);

    const keys = await listRemainingValues(db.RateLimit, 'key');
    const limiterNames = keys.map((key) => key.split(':')[0]);
    assert.deepEqual(limiterNames, ['code_daily']);
  });
});
