import { Router } from 'express';

export function createHealthRouter({ db }) {
  const router = Router();

  router.get('/health/live', (request, response) => {
    response.json({ status: 'ok' });
  });

  router.get('/health/ready', async (request, response) => {
    await db.sequelize.authenticate();
    response.json({ status: 'ok' });
  });

  return router;
}
