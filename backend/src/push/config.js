import { z } from 'zod';

export const pushConfigShape = {
  APNS_KEY_FILE: z.string().optional(),
  APNS_KEY_ID: z.string().optional(),
  APNS_TEAM_ID: z.string().optional(),
  APNS_BUNDLE_ID: z.string().optional(),
  APNS_ENVIRONMENT: z.enum(['production', 'sandbox']).default('production'),
  FCM_SERVICE_ACCOUNT_FILE: z.string().optional(),
  PUSH_TIMEOUT_MS: z.coerce.number().int().min(1).default(10_000),
};
