import { beforeEach } from 'node:test';
import { createApiClient } from './api.js';
import { createModerator, createUser } from './users.js';

/** Returns a client for paths under /admin, signed in as a new moderator in each test. */
export function setUpAdminClient(context) {
  const api = createApiClient(context);
  let moderator;

  beforeEach(async () => {
    moderator = await createModerator(context, { nickname: '지킴이' });
  });

  const get = (path) => api.get(`/admin${path}`).set(moderator.headers);
  return {
    get,
    post: (path, body) => api.post(`/admin${path}`).set(moderator.headers).send(body),
    countOpenReports: async () => (await get('/reports')).body.total,
  };
}

export async function createReport(context, fields) {
  const { id: reporterId } = await createUser(context);
  return context.db.Report.create({ reporterId, createdAt: context.clock.now(), ...fields });
}
