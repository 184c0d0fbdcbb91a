import { after, beforeEach } from 'node:test';
import { startSmtpInbox } from '../../dev/fakes/smtpInbox.js';
import { createMailer } from '../src/accounts/mailer.js';
import { createApiClient } from './api.js';

/** Connects `context.mailer` to a loopback SMTP inbox, which is emptied before each test. */
export async function setUpInbox(context) {
  const inbox = await startSmtpInbox();
  context.mailer = createMailer({ ...context.config, SMTP_URL: inbox.url });
  const api = createApiClient(context);

  after(() => inbox.stop());
  beforeEach(() => {
    inbox.messages.length = 0;
  });

  async function requestCode(email) {
    await api.post('/auth/otp/request').send({ email }).expect(200);
    return inbox.messages.at(-1).code;
  }

  return { inbox, requestCode };
}

export const getWrongCode = (code) => (code === '000000' ? '111111' : '000000');
