import { once } from 'node:events';
import { CODE_LENGTH } from '@salgak/common/accounts';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const HOST = '127.0.0.1';
const CODE_PATTERN = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`);

async function parseMessage(stream, envelope) {
  const { from, subject, text = '', html } = await simpleParser(stream);
  return {
    to: envelope.rcptTo[0].address,
    from: from?.value[0],
    subject,
    text,
    html,
    code: text.match(CODE_PATTERN)?.[0] ?? null,
  };
}

/**
 * Starts a loopback SMTP server that keeps what it receives in `messages`, oldest first, each as
 * `{ to, from, subject, text, html, code }`. Use its `url` as SMTP_URL.
 */
export async function startSmtpInbox({ port = 0, onMessage } = {}) {
  const messages = [];

  async function receiveMessage(stream, envelope) {
    const message = await parseMessage(stream, envelope);
    messages.push(message);
    onMessage?.(message);
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      receiveMessage(stream, envelope).then(() => callback(), callback);
    },
  });
  // A client that disconnects in mid-message raises this event, which must not end the process.
  smtpServer.on('error', (error) => console.warn(`SMTP inbox: ${error.message}`));
  const listener = smtpServer.listen(port, HOST);
  await once(listener, 'listening');

  return {
    url: `smtp://${HOST}:${listener.address().port}`,
    messages,
    findLatestCode: (email) => messages.findLast(({ to }) => to === email)?.code ?? null,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
