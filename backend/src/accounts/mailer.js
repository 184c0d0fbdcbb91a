import nodemailer from 'nodemailer';

const SENDER_NAME = '살각';
// The app gives up on a request after 15 seconds, and the user should see our error first.
const SMTP_TIMEOUT_MS = 8000;

/** Creates the `mailer` service: `send({ to, subject, text, html })` through the SMTP server. */
export function createMailer({ SMTP_URL, MAIL_FROM }) {
  const transport = nodemailer.createTransport(
    {
      url: SMTP_URL,
      dnsTimeout: SMTP_TIMEOUT_MS,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: { name: SENDER_NAME, address: MAIL_FROM } },
  );
  return { send: (message) => transport.sendMail(message) };
}
