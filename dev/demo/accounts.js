import { hashPassword } from '../../backend/src/accounts/passwords.js';

export const DEMO_PASSWORD = 'salgak-demo';
export const DEMO_USER = { email: 'demo@salgak.example', nickname: '데모회원' };
export const DEMO_MODERATOR = {
  email: 'moderator@salgak.example',
  nickname: '데모운영자',
  role: 'moderator',
};

export async function seedAccounts({ db, clock }, transaction) {
  const commonFields = { passwordHash: await hashPassword(DEMO_PASSWORD), createdAt: clock.now() };
  const users = [DEMO_USER, DEMO_MODERATOR].map((user) => ({ ...user, ...commonFields }));
  await db.User.bulkCreate(users, { transaction });
}
