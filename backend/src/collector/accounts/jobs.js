import { Op } from 'sequelize';
import { deleteExpiredRateLimits } from '../../core/rateLimiter.js';

async function deleteExpiredCredentials(context) {
  const { db, clock } = context;
  const where = { expiresAt: { [Op.lte]: clock.now() } };
  await db.OneTimeCode.destroy({ where });
  await db.Session.destroy({ where });
  await deleteExpiredRateLimits(context);
}

export const accountJobs = [
  {
    name: 'delete_expired_credentials',
    pool: 'maintenance',
    cron: '17 * * * *',
    run: deleteExpiredCredentials,
  },
];
