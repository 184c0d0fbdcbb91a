import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;

const createCountSchema = (defaultCount) => z.coerce.number().int().min(1).default(defaultCount);

export const accountConfigShape = {
  AUTH_SECRET: z
    .string()
    .min(MIN_SECRET_LENGTH, `expected ${MIN_SECRET_LENGTH} or more random characters`),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'expected an SMTP URL such as smtps://user:password@host:465',
  }),
  MAIL_FROM: z.email({ error: 'expected the e-mail address that sign-in codes are sent from' }),
  // Mobile carriers put many phones behind one IP address, so these are generous.
  CODE_REQUESTS_PER_CLIENT_PER_HOUR: createCountSchema(30),
  SIGN_IN_ATTEMPTS_PER_CLIENT_PER_HOUR: createCountSchema(120),
};
