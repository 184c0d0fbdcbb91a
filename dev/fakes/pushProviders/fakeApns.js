import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createSecureServer } from 'node:http2';
import { buffer } from 'node:stream/consumers';
import { memoize } from 'es-toolkit';
import { jwtVerify } from 'jose';
import { generate as generateCertificate } from 'selfsigned';
import { createRequestLog } from './requestLog.js';

const HOST = '127.0.0.1';
const IP_ADDRESS_NAME_TYPE = 7;
const ACCOUNT = { keyId: 'FAKEKEYID0', teamId: 'FAKETEAM00', bundleId: 'example.salgak' };
const MAX_PAYLOAD_BYTES = 4096;
const MAX_COLLAPSE_ID_BYTES = 64;
const MAX_CONCURRENT_STREAMS = 1000;

async function createTlsOptions() {
  const { cert, private: key } = await generateCertificate([{ name: 'commonName', value: HOST }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: HOST }] }],
  });
  return { cert, key };
}

async function verifyAuthorization(header, publicKey) {
  try {
    const options = { algorithms: ['ES256'], issuer: ACCOUNT.teamId, maxTokenAge: '1h' };
    const { protectedHeader } = await jwtVerify(header.replace(/^bearer /, ''), publicKey, options);
    return protectedHeader.kid === ACCOUNT.keyId;
  } catch {
    return false;
  }
}

function findProtocolError({ token, headers, body }) {
  if (!token) return { status: 404, reason: 'BadPath' };
  if (headers['apns-topic'] !== ACCOUNT.bundleId) return { status: 400, reason: 'BadTopic' };
  if (Buffer.byteLength(headers['apns-collapse-id'] ?? '') > MAX_COLLAPSE_ID_BYTES) {
    return { status: 400, reason: 'BadCollapseId' };
  }
  if (body.length > MAX_PAYLOAD_BYTES) return { status: 413, reason: 'PayloadTooLarge' };
  return undefined;
}

/** Starts a loopback HTTP/2 server that answers as Apple documents for APNs. */
export async function startFakeApns() {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const isAuthorized = memoize((header) => verifyAuthorization(header, publicKey));
  const { recordRequest, ...log } = createRequestLog();

  async function findFailure(request) {
    const { headers, url } = request;
    const body = await buffer(request);
    if (!(await isAuthorized(headers.authorization))) {
      return { status: 403, reason: 'InvalidProviderToken' };
    }
    const token = url.match(/^\/3\/device\/([^/]+)$/)?.[1];
    return (
      findProtocolError({ token, headers, body }) ??
      recordRequest({
        token,
        headers,
        payload: JSON.parse(body),
        clientPort: request.socket.remotePort,
      })
    );
  }

  async function handleRequest(request, response) {
    const failure = await findFailure(request);
    if (failure?.hangs) return;
    const { status, ...error } = failure ?? { status: 200 };
    response.writeHead(status).end(failure && JSON.stringify(error));
  }

  const tlsOptions = await createTlsOptions();
  const server = createSecureServer(
    { ...tlsOptions, settings: { maxConcurrentStreams: MAX_CONCURRENT_STREAMS } },
    (request, response) => handleRequest(request, response).catch(() => response.destroy()),
  );
  const sessions = [];
  server.on('session', (session) => sessions.push(session));
  await once(server.listen(0, HOST), 'listening');

  const dropConnections = () => sessions.splice(0).forEach((session) => session.destroy());

  async function stop() {
    dropConnections();
    server.close();
    await once(server, 'close');
  }

  return {
    ...log,
    credentials: { ...ACCOUNT, key: privateKey.export({ type: 'pkcs8', format: 'pem' }) },
    endpoint: { address: HOST, port: server.address().port, ca: tlsOptions.cert },
    dropConnections,
    stop,
  };
}
