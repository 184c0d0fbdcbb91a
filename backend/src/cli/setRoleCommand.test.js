import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { createApiClient } from '../../test/api.js';
import { runCli } from '../../test/cli.js';
import { setUpTestContext } from '../../test/testContext.js';
import { createModerator, createUser } from '../../test/users.js';

const context = await setUpTestContext();
const api = createApiClient(context);

const setRole = (email, role) =>
  runCli(['set-role', email, role], { DATABASE_URL: context.config.DATABASE_URL });
const getActions = (user) => api.get('/admin/actions').set(user.headers);

describe('set-role', () => {
  it('grants the moderator role, and logs that', async () => {
    const user = await createUser(context, { email: 'mina@example.com' });
    await setRole('Mina@Example.com', 'moderator');

    const [{ action, targetId, moderator }] = (await getActions(user).expect(200)).body.items;
    assert.deepEqual([action, targetId, moderator], ['set_role', user.id, null]);
  });

  it('revokes the role from a session in progress', async () => {
    const moderator = await createModerator(context);
    await setRole(moderator.email, 'user');
    await getActions(moderator).expect(403);
  });

  it('fails for an address without an account', async () => {
    const { exitCode, stderr } = await setRole('nobody@example.com', 'moderator');
    assert.equal(exitCode, 1);
    assert.equal(stderr, 'No account has email=nobody@example.com. Sign in with it first.');
  });
});
