import { keywordSchema } from '@salgak/common/alerts';
import { subMinutes } from 'date-fns';
import { issueCode } from '../../src/accounts/oneTimeCodes.js';
import { hashPassword } from '../../src/accounts/passwords.js';
import { createKeyword } from '../../src/alerts/keywords/keywords.js';
import { saveWatch } from '../../src/alerts/watches/watches.js';
import { createCode } from '../codes.js';
import { createComment } from '../comments.js';
import { createDeals } from '../deals.js';
import { createReport } from '../moderation.js';
import { observePrices } from '../prices.js';
import { createModerator, createUser } from '../users.js';

export const EMAIL = 'user@example.com';
export const PASSWORD = 'correct horse battery';

const passwordHash = await hashPassword(PASSWORD);

async function issueSignInCode(context) {
  const messages = [];
  await issueCode({ ...context, mailer: { send: (message) => messages.push(message) } }, EMAIL);
  return messages[0].subject.match(/\d+/)[0];
}

/**
 * Creates one row of each kind that a request can name. Returns the `headers` of each role, and the
 * `values` of the placeholders. An id's placeholder is named after the path segment before it.
 */
export async function createFixtures(context) {
  const user = await createUser(context, { email: EMAIL, passwordHash });
  const moderator = await createModerator(context);
  const [deal] = await createDeals(context, [
    { title: '[G마켓] 농심 신라면 120g 40봉 (24,900원/무료)' },
    { title: '[옥션] 신라면 농심 120g 40봉 (25,900원/무료)' },
  ]);
  const product = { id: deal.productId };
  await observePrices(context, product, [{ mallName: '11번가', price: 27000 }]);
  await saveWatch(context, { userId: user.id, product, baselinePrice: 20000 });
  const keyword = await createKeyword(context, user.id, keywordSchema.parse({ text: '라면' }));
  // Earlier than the minimum interval between comments.
  const createdAt = subMinutes(context.clock.now(), 1);

  const values = {
    deals: deal.id,
    products: product.id,
    watches: product.id,
    blocks: moderator.id,
    keywords: keyword.id,
    comments: (await createComment(context, { deal, user, createdAt })).id,
    codes: (await createCode(context)).id,
    reports: (await createReport(context, { dealId: deal.id, reason: 'ended' })).id,
    otherComment: (await createComment(context, { deal, user: moderator, createdAt })).id,
    otherProduct: (await context.db.Product.create({ name: '진라면', normalizedKey: '진라면' })).id,
    normalizedKey: deal.normalizedKey,
    refreshToken: user.refreshToken,
    signInCode: await issueSignInCode(context),
  };
  return { headers: { guest: {}, user: user.headers, moderator: moderator.headers }, values };
}
