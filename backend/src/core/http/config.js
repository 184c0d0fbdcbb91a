import { z } from 'zod';

export const fetcherConfigShape = {
  CRAWLER_CONTACT: z.union([z.email(), z.url({ protocol: /^https?$/, normalize: true })], {
    error: 'expected the e-mail address or URL at which site operators can reach you',
  }),
};
