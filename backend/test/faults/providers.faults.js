import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { waitUntil } from '../waitUntil.js';
import { startCluster } from './support/cluster.js';
import { OUTAGES } from './support/outages.js';
import { assertRecovered } from './support/recovery.js';
import { collectSecondDay } from './support/workload.js';

const EMAIL = 'new@example.com';

async function hasRetriesForBothPlatforms({ db }) {
  const tasks = await db.select(
    `SELECT DISTINCT task_identifier FROM graphile_worker.jobs
     WHERE task_identifier LIKE '%pushes' AND run_at > now()`,
  );
  return tasks.length === 2;
}

for (const { adjective, startOutage } of OUTAGES) {
  describe(`a ${adjective} SMTP connection`, () => {
    it('fails a code request with 503, and allows a sign-in once restored', async (test) => {
      const { apis, inbox, proxies } = await startCluster(test);
      const requestCode = () => apis[0].client.post('/auth/otp/request').send({ email: EMAIL });
      startOutage(proxies.smtp);
      const { body } = await requestCode().expect(503);
      assert.equal(body.error.code, 'mail_unavailable');

      proxies.smtp.restore();
      await requestCode().expect(200);
      const code = inbox.findLatestCode(EMAIL);
      await apis[1].client.post('/auth/otp/verify').send({ email: EMAIL, code }).expect(200);
    });
  });

  describe(`${adjective} push connections`, () => {
    it('deliver every push once restored', async (test) => {
      const cluster = await startCluster(test);
      const proxies = [cluster.proxies.apns, cluster.proxies.fcm];
      proxies.forEach(startOutage);
      await collectSecondDay(cluster);
      await waitUntil(() => hasRetriesForBothPlatforms(cluster.context), 90_000);

      proxies.forEach((proxy) => proxy.restore());
      await assertRecovered(cluster);
    });
  });
}
