import { sendDueDigests } from '../../backend/src/collector/alerts/sendAlerts.js';
import { planObservations } from '../../backend/src/collector/malls/planObservations.js';
import { createPushSender } from '../../backend/src/push/pushSender.js';
import { createUser, signIn } from '../../backend/test/users.js';
import { startPushProviders } from '../../dev/fakes/pushProviders/startPushProviders.js';
import { test as base, expect } from '../support/fixtures.js';

const BOARD = 'ppomppu';
const DEAL_TITLE = '애플 에어팟 프로 2세대 특가';

const test = base.extend({
  platform: ['ios', { option: true }],

  /** Replaces the in-memory push sender by the real one, connected to fake APNs and FCM servers. */
  providers: async ({ backend: { context } }, use) => {
    const providers = await startPushProviders();
    const config = { ...context.config, ...providers.environment };
    const fakeSender = context.pushSender;
    context.pushSender = createPushSender({ ...context, config }, providers.endpoints);
    await use(providers);
    await context.pushSender.close();
    context.pushSender = fakeSender;
    await providers.stop();
  },

  /** Calls a route such as `'GET /alerts'` as a user with a registered device. */
  callApi: async ({ backend: { context }, request, platform }, use) => {
    const user = await createUser(context);
    async function callApi(route, data) {
      const [method, path] = route.split(' ');
      // The tests move the clock past the lifetime of an access token.
      const { headers } = await signIn(context, user);
      const response = await request.fetch(path, { method, headers, data, failOnStatusCode: true });
      return response.status() === 204 ? undefined : response.json();
    }
    await callApi('POST /devices', { pushInterestId: 'a1b2c3', platform });
    await use(callApi);
  },
});

async function postAndPoll(backend, post) {
  backend.simulator.boards.addPost({ board: BOARD, ...post });
  await backend.poll(BOARD);
}

async function sweepDigestsAt(backend, time) {
  backend.clock.set(time);
  await sendDueDigests(backend.context);
  await backend.runJobs();
}

async function observeMalls(backend) {
  await planObservations(backend.context);
  await backend.runJobs();
}

async function postDailyPrice(backend, itemUrl, price) {
  backend.clock.advance({ days: 1 });
  backend.simulator.malls.setPrice(itemUrl, price);
  await observeMalls(backend);
}

test.beforeEach(async ({ backend }) => {
  backend.clock.set('2027-01-08T12:00+09:00');
  // A source's first poll is silent.
  await backend.poll(BOARD);
  backend.clock.advance({ minutes: 5 });
});

for (const platform of ['ios', 'android']) {
  test.describe(platform, () => {
    test.use({ platform });

    test('acceptance 3: a keyword match is pushed and listed', async ({
      backend,
      providers,
      callApi,
    }) => {
      await callApi('POST /keywords', { text: '에어팟 프로' });
      await postAndPoll(backend, { title: DEAL_TITLE });

      const [deal] = (await callApi('GET /deals')).items;
      const url = `/deals/${deal.id}`;
      expect(deal.title).toBe(DEAL_TITLE);
      expect(providers.listPushes()).toMatchObject([{ platform, title: deal.name, data: { url } }]);
      expect((await callApi('GET /alerts')).items).toMatchObject([{ kind: 'keyword', url }]);
    });

    test('acceptance 4: two keywords send one push', async ({ backend, providers, callApi }) => {
      await callApi('POST /keywords', { text: '에어팟 프로' });
      await postAndPoll(backend, { title: DEAL_TITLE });
      await callApi('POST /keywords', { text: '에어팟' });
      providers.reset();

      await postAndPoll(backend, { title: '[쿠팡] 에어팟 프로 3 (329,000원/무료)' });
      expect(providers.listPushes()).toMatchObject([{ title: '에어팟 프로 3' }]);
    });

    test('acceptance 5: quiet hours defer to a digest', async ({ backend, providers, callApi }) => {
      await callApi('POST /keywords', { text: '에어팟 프로' });
      await callApi('PATCH /alert-preferences', { quietStart: '23:00', quietEnd: '07:00' });
      backend.clock.set('2027-01-08T23:30+09:00');
      await postAndPoll(backend, { title: DEAL_TITLE });

      await sweepDigestsAt(backend, '2027-01-09T06:59+09:00');
      expect(providers.listPushes()).toEqual([]);
      expect((await callApi('GET /alerts')).items).toMatchObject([{ deferred: true }]);

      await sweepDigestsAt(backend, '2027-01-09T07:00+09:00');
      expect(providers.listPushes()).toMatchObject([
        { title: '아직 살 수 있는 핫딜 1건', data: { url: '/alerts' } },
      ]);
    });

    test('acceptance 6: a watch fires again only after 1%', async ({
      backend,
      providers,
      callApi,
    }) => {
      const name = '로지텍 MX Master 3S';
      const shopUrl = backend.simulator.malls.addItem({ mallName: 'G마켓', name, price: 100000 });
      await postAndPoll(backend, { title: `[G마켓] ${name} (100,000원/무료)`, shopUrl });
      await observeMalls(backend);
      const [{ productId }] = (await callApi('GET /deals')).items;
      expect(await callApi(`PUT /watches/${productId}`)).toMatchObject({ baselinePrice: 100000 });

      await postDailyPrice(backend, shopUrl, 95000);
      expect(providers.listPushes()).toMatchObject([{ data: { url: `/products/${productId}` } }]);
      expect((await callApi('GET /watches')).items).toMatchObject([{ lastNotifiedPrice: 95000 }]);

      await postDailyPrice(backend, shopUrl, 94500);
      expect(providers.listPushes()).toHaveLength(1);
      expect((await callApi('GET /watches')).items).toMatchObject([
        { lastNotifiedPrice: 95000, product: { currentLowest: 94500 } },
      ]);
    });
  });
}
