import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { OperatorError } from '../core/errors.js';

const APNS_VARIABLES = ['APNS_KEY_FILE', 'APNS_KEY_ID', 'APNS_TEAM_ID', 'APNS_BUNDLE_ID'];

const createKeySchema = (keyType) =>
  z.string().refine((pem) => createPrivateKey(pem).asymmetricKeyType === keyType);

const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: createKeySchema('rsa'),
});

function parseCredentialFile(config, variable, { description, parse }) {
  const path = config[variable];
  try {
    return parse(readFileSync(path, 'utf8'));
  } catch (error) {
    // A parser's own message could quote the secret.
    const problem = error.syscall ? `cannot be read (${error.code})` : `is not ${description}`;
    throw new OperatorError(`${variable}=${path} ${problem}`);
  }
}

/** Returns the APNs signing credentials, or null when APNs is not configured. */
export function loadApnsCredentials(config) {
  const missingVariables = APNS_VARIABLES.filter((variable) => !config[variable]);
  if (missingVariables.length === APNS_VARIABLES.length) return null;
  if (missingVariables.length > 0) {
    throw new OperatorError(`APNs is partly configured. Also set: ${missingVariables.join(', ')}`);
  }
  return {
    key: parseCredentialFile(config, 'APNS_KEY_FILE', {
      description: 'an APNs signing key (.p8)',
      parse: (text) => createKeySchema('ec').parse(text),
    }),
    keyId: config.APNS_KEY_ID,
    teamId: config.APNS_TEAM_ID,
    bundleId: config.APNS_BUNDLE_ID,
  };
}

/** Returns the FCM service account, or null when FCM is not configured. */
export function loadFcmCredentials(config) {
  if (!config.FCM_SERVICE_ACCOUNT_FILE) return null;
  const account = parseCredentialFile(config, 'FCM_SERVICE_ACCOUNT_FILE', {
    description: 'a service account key (JSON with project_id, client_email and private_key)',
    parse: (text) => serviceAccountSchema.parse(JSON.parse(text)),
  });
  return { projectId: account.project_id, email: account.client_email, key: account.private_key };
}
