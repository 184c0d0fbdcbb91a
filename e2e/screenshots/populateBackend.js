import { readFile } from 'node:fs/promises';
import { chunk, maxBy } from 'es-toolkit';
import { parseImportLine } from '../../backend/src/cli/parseImportLine.js';
import { runMatchingJobs } from '../../backend/test/alerts.js';
import { createApiClient } from '../../backend/test/api.js';
import { runCodeRefresh } from '../../backend/test/codes.js';
import { createDeals } from '../../backend/test/deals.js';
import { createUser } from '../../backend/test/users.js';
import { publishDiscountCodes } from '../../dev/demo/discountCodes.js';
import { getPictureUrl } from '../../dev/demo/pictures.js';
import { seedDemoData } from '../../dev/demo/seed.js';

const POST_BATCH_SIZE = 500;

const KEYWORDS = [
  { text: 'SSD 2TB', excludedWords: ['외장'] },
  { text: '콜라 제로', maxPrice: 30000 },
  { text: '에어팟' },
];

const COLA_POST = {
  title: '[G마켓] 코카콜라 제로 355ml 48캔 (25,900원/무료)',
  shopUrl: 'https://item.gmarket.co.kr/Item?goodscode=7000000',
  imageUrl: getPictureUrl('cup-with-straw'),
  upvotes: 31,
  downvotes: 0,
  sourceComments: 42,
};

const LATEST_POSTS = [
  { title: '[컬리] 제주 구좌 햇 흙당근 가정용 못난이 5kg (11,900원/3,000원)', board: 'ruliweb' },
  { title: '[무신사] 아디다스 갤럭시 7 러닝화 (36,650원/무료)', board: 'eomisae', status: 'ended' },
  { title: '[11번가] 애플 에어팟 프로 2세대 USB-C (카드 259,000원/무료)', board: 'quasarzone' },
  COLA_POST,
  { ...COLA_POST, board: 'clien', upvotes: 4, sourceComments: 9 },
];

/** Stores an import file's posts, with the clock at the time of its latest one. */
async function importPosts({ context, clock }, filePath) {
  const lines = (await readFile(filePath, 'utf8')).split('\n');
  const posts = lines.flatMap((line) => parseImportLine(Buffer.from(line)).post ?? []);
  clock.set(maxBy(posts, (post) => post.postedAt).postedAt);
  for (const batch of chunk(posts, POST_BATCH_SIZE)) {
    await createDeals(context, batch, { isSilent: true });
  }
}

/** Fills the backend with demo data, or the posts of `postsFile`, and a user who uses everything. */
export async function populateBackend(backend, postsFile) {
  const { context, clock, simulator } = backend;
  await (postsFile ? importPosts(backend, postsFile) : seedDemoData(context));
  await context.db.Source.update({ lastSucceededAt: clock.now() }, { where: {} });
  publishDiscountCodes(simulator, clock.now());
  await runCodeRefresh(context);

  const api = createApiClient(context);
  const [user, neighbor, spammer] = await Promise.all(
    ['알뜰한수달', '꼼꼼한다람쥐', '광고계정'].map((nickname) => createUser(context, { nickname })),
  );
  const send = (method, path, body, sender = user) =>
    api[method](path).set(sender.headers).send(body);

  for (const keyword of KEYWORDS) await send('post', '/keywords', keyword);
  const [unmatchedDeal, endedDeal, , deal] = await createDeals(context, LATEST_POSTS);
  await runMatchingJobs(context);
  await send('put', `/watches/${deal.productId}`);
  await send('put', `/wishes/deals/${endedDeal.id}`);
  await send('put', `/wishes/deals/${deal.id}`);
  await send('put', `/blocks/${spammer.id}`);
  await send('patch', '/alert-preferences', { quietStart: '23:00', quietEnd: '07:00' });
  await send('post', `/deals/${deal.id}/comments`, { body: '소비기한은 넉넉한가요?' }, neighbor);
  await send('post', `/deals/${deal.id}/comments`, { body: '지난번에는 넉 달쯤 남은 게 왔어요.' });

  const ids = {
    dealId: deal.id,
    productId: deal.productId,
    endedDealId: endedDeal.id,
    unmatchedDealId: unmatchedDeal.id,
  };
  return { user, ids };
}
