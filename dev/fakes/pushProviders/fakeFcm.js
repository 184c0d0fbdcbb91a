import { generateKeyPairSync, randomUUID } from 'node:crypto';
import express from 'express';
import { jwtVerify } from 'jose';
import { startHttpServer } from '../../../backend/src/core/httpServer.js';
import { createRequestLog } from './requestLog.js';

const PROJECT_ID = 'salgak-fake';
const CLIENT_EMAIL = 'push@salgak-fake.example';
const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const FCM_ERROR_TYPE = 'type.googleapis.com/google.firebase.fcm.v1.FcmError';
const RESERVED_DATA_KEY = /^(from$|gcm|google)/;
const MAX_PAYLOAD_BYTES = 4096;
const ACCESS_TOKEN_LIFETIME_SECONDS = 3600;
const STATUS_NAMES = {
  400: 'INVALID_ARGUMENT',
  401: 'UNAUTHENTICATED',
  403: 'PERMISSION_DENIED',
  404: 'NOT_FOUND',
  429: 'RESOURCE_EXHAUSTED',
  500: 'INTERNAL',
  503: 'UNAVAILABLE',
};

async function verifyAssertion(assertion, publicKey) {
  try {
    const options = { algorithms: ['RS256'], issuer: CLIENT_EMAIL };
    const { payload } = await jwtVerify(assertion, publicKey, options);
    return payload.scope === MESSAGING_SCOPE;
  } catch {
    return false;
  }
}

function isValidMessage({ token, notification, data = {} }) {
  const hasValidData = Object.entries(data).every(
    ([key, value]) => typeof value === 'string' && !RESERVED_DATA_KEY.test(key),
  );
  const payloadBytes = Buffer.byteLength(JSON.stringify({ notification, data }));
  return Boolean(token) && hasValidData && payloadBytes <= MAX_PAYLOAD_BYTES;
}

function sendError(response, { status, reason, headers = {} }) {
  const details = reason ? [{ '@type': FCM_ERROR_TYPE, errorCode: reason }] : undefined;
  const error = { code: status, status: STATUS_NAMES[status], details };
  response.status(status).set(headers).json({ error });
}

function createFcmApp({ publicKey, accessTokens, recordRequest }) {
  const app = express();

  app.post('/token', express.urlencoded(), async (request, response) => {
    if (!(await verifyAssertion(request.body.assertion, publicKey))) {
      return response.status(400).json({ error: 'invalid_grant' });
    }
    const accessToken = randomUUID();
    accessTokens.add(accessToken);
    response.json({ access_token: accessToken, expires_in: ACCESS_TOKEN_LIFETIME_SECONDS });
  });

  app.post(`/v1/projects/${PROJECT_ID}/messages\\:send`, express.json(), (request, response) => {
    const accessToken = request.get('Authorization')?.replace(/^Bearer /, '');
    if (!accessTokens.has(accessToken)) return sendError(response, { status: 401 });
    const { message } = request.body;
    if (!isValidMessage(message)) {
      return sendError(response, { status: 400, reason: 'INVALID_ARGUMENT' });
    }

    const failure = recordRequest({ token: message.token, message, accessToken });
    if (!failure) response.json({ name: `projects/${PROJECT_ID}/messages/${randomUUID()}` });
    else if (!failure.hangs) sendError(response, failure);
  });

  return app;
}

/** Starts a loopback server that answers as Google documents for OAuth and FCM HTTP v1. */
export async function startFakeFcm() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const accessTokens = new Set();
  const { recordRequest, ...log } = createRequestLog();
  const app = createFcmApp({ publicKey, accessTokens, recordRequest });
  const {
    server,
    origin,
    stop: stopServer,
  } = await startHttpServer(app, { host: '127.0.0.1', port: 0 });

  function stop() {
    server.closeAllConnections();
    return stopServer();
  }

  return {
    ...log,
    credentials: {
      projectId: PROJECT_ID,
      email: CLIENT_EMAIL,
      key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    },
    endpoint: { origin, tokenUrl: `${origin}/token` },
    revokeAccessTokens: () => accessTokens.clear(),
    stop,
  };
}
