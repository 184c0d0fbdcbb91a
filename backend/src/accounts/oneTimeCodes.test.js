import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { startSmtpInbox } from '../../../dev/fakes/smtpInbox.js';
import { createApiClient } from '../../test/api.js';
import { getWrongCode, setUpInbox } from '../../test/mail.js';
import { advanceRateLimits, countConcurrentStatuses } from '../../test/rateLimits.js';
import { setUpTestContext } from '../../test/testContext.js';
import { buildAuthHeaders, createUser } from '../../test/users.js';
import { createMailer } from './mailer.js';

const context = await setUpTestContext();
const { inbox, requestCode } = await setUpInbox(context);
const api = createApiClient(context);
const { db, clock } = context;

const EMAIL = 'mina@example.com';

const sendCodeRequest = (email, client = api) => client.post('/auth/otp/request').send({ email });
const verifyCode = (code, email = EMAIL) => api.post('/auth/otp/verify').send({ email, code });

async function createClientWithStoppedSmtp() {
  const stoppedInbox = await startSmtpInbox();
  await stoppedInbox.stop();
  const mailer = createMailer({ ...context.config, SMTP_URL: stoppedInbox.url });
  return createApiClient({ ...context, mailer });
}

describe('POST /auth/otp/request', () => {
  it('mails a six-digit code', async () => {
    await sendCodeRequest(EMAIL).expect(200, { expiresInSeconds: 600, resendInSeconds: 30 });

    const [{ to, from, subject, html, code }] = inbox.messages;
    assert.equal(to, EMAIL);
    assert.deepEqual(from, { name: '살각', address: 'no-reply@salgak.example' });
    assert.match(code, /^\d{6}$/);
    assert.equal(subject, `[살각] 인증번호 ${code}`);
    assert.ok(html.includes(`>${code}<`));
  });

  it('stores a hash in place of the code', async () => {
    await requestCode(EMAIL);
    assert.match((await db.OneTimeCode.findByPk(EMAIL)).codeHash, /^[0-9a-f]{64}$/);
  });

  it('answers alike for an address with an account and one without', async () => {
    await createUser(context, { email: EMAIL });
    const { status, body } = await sendCodeRequest(EMAIL);
    await sendCodeRequest('nobody@example.com').expect(status, body);
  });

  it('creates no account', async () => {
    await requestCode(EMAIL);
    assert.equal(await db.User.count(), 0);
  });

  for (const email of [undefined, '', 'mina', 'a@example.com,b@example.com', ['a@example.com']]) {
    it(`rejects the address ${JSON.stringify(email)}`, async () => {
      const { body } = await sendCodeRequest(email).expect(400);
      assert.match(body.error.fields.email, /이메일 주소/);
    });
  }

  it('answers 503 when the SMTP server is down', async () => {
    const { body } = await sendCodeRequest(EMAIL, await createClientWithStoppedSmtp()).expect(503);
    assert.equal(body.error.code, 'mail_unavailable');
  });

  it('allows an immediate retry after a failed delivery', async () => {
    await sendCodeRequest(EMAIL, await createClientWithStoppedSmtp());
    await sendCodeRequest(EMAIL).expect(200);
  });
});

describe('POST /auth/otp/verify', () => {
  it('creates the account with a generated nickname', async () => {
    const { body } = await verifyCode(await requestCode(EMAIL)).expect(200);

    const { id, nickname, ...fields } = body.user;
    assert.match(nickname, /^[가-힣]{5,6}\d{4}$/);
    assert.deepEqual(fields, {
      email: EMAIL,
      hasPassword: false,
      createdAt: '2027-01-08T03:00:00.000Z',
    });
  });

  it('returns an access token that authenticates', async () => {
    const { body } = await verifyCode(await requestCode(EMAIL));
    await api.get('/me').set(buildAuthHeaders(body.accessToken)).expect(200, body.user);
  });

  it('finds the account whatever the case, spacing and width of the address', async () => {
    const user = await createUser(context, { email: EMAIL });
    const code = await requestCode(' Mina@Example.COM ');
    const { body } = await verifyCode(code, 'ｍｉｎａ @example.com').expect(200);
    assert.equal(body.user.id, user.id);
  });

  it('rejects a wrong code beside its field', async () => {
    const { body } = await verifyCode(getWrongCode(await requestCode(EMAIL))).expect(400);
    assert.equal(body.error.code, 'invalid_code');
    assert.match(body.error.fields.code, /맞지 않아요/);
  });

  it('rejects a malformed code', async () => {
    const { body } = await verifyCode('12345').expect(400);
    assert.equal(body.error.fields.code, '인증번호 6자리를 입력해 주세요.');
  });

  it("rejects another address's code", async () => {
    await verifyCode(await requestCode('other@example.com')).expect(400);
  });

  it('accepts a code just before ten minutes have passed', async () => {
    const code = await requestCode(EMAIL);
    clock.advance({ minutes: 9, seconds: 59 });
    await verifyCode(code).expect(200);
  });

  it('rejects a code after ten minutes', async () => {
    const code = await requestCode(EMAIL);
    clock.advance({ minutes: 10 });
    await verifyCode(code).expect(400);
  });

  it('accepts a code once among simultaneous requests', async () => {
    const code = await requestCode(EMAIL);
    assert.deepEqual(await countConcurrentStatuses(5, () => verifyCode(code)), { 200: 1, 400: 4 });
  });

  it('accepts the right code after four wrong ones', async () => {
    const code = await requestCode(EMAIL);
    await countConcurrentStatuses(4, () => verifyCode(getWrongCode(code)));
    await verifyCode(code).expect(200);
  });

  it('rejects the right code after five wrong ones', async () => {
    const code = await requestCode(EMAIL);
    await countConcurrentStatuses(5, () => verifyCode(getWrongCode(code)));
    await verifyCode(code).expect(400);
  });

  it('compares only five of many simultaneous guesses', async () => {
    const code = await requestCode(EMAIL);
    await countConcurrentStatuses(20, () => verifyCode(getWrongCode(code)));
    assert.equal((await db.OneTimeCode.findByPk(EMAIL)).attemptCount, 5);
  });

  it('accepts a new code after the earlier one ran out of attempts', async () => {
    const code = await requestCode(EMAIL);
    await countConcurrentStatuses(5, () => verifyCode(getWrongCode(code)));
    await advanceRateLimits(context, 30);
    await verifyCode(await requestCode(EMAIL)).expect(200);
  });
});
