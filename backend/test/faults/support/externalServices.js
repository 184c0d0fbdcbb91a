import { DEV_ENVIRONMENT } from '../../../../dev/config.js';
import { createTemporaryDatabase } from '../../../../dev/databases.js';
import { startPushProviders } from '../../../../dev/fakes/pushProviders/startPushProviders.js';
import { startSmtpInbox } from '../../../../dev/fakes/smtpInbox.js';
import { startSimulator } from '../../../../dev/simulator/createSimulator.js';
import { startTcpProxy } from '../../tcpProxy.js';

/**
 * Starts everything that the services connect to. Given `environment` and `fakes`, a service
 * reaches the database, SMTP and the push providers through `proxies`.
 */
export async function startExternalServices(clock) {
  const database = await createTemporaryDatabase();
  const simulator = await startSimulator({ clock });
  const inbox = await startSmtpInbox();
  const providers = await startPushProviders();
  const { apns, fcm } = providers.endpoints;
  const proxies = {
    database: await startTcpProxy(database.url),
    smtp: await startTcpProxy(inbox.url),
    apns: await startTcpProxy(`https://${apns.address}:${apns.port}`),
    fcm: await startTcpProxy(fcm.origin),
  };

  const environment = {
    ...DEV_ENVIRONMENT,
    ...providers.environment,
    DATABASE_URL: proxies.database.url,
    SMTP_URL: proxies.smtp.url,
  };
  const pushEndpoints = {
    apns: { ...apns, port: proxies.apns.port },
    fcm: { origin: new URL(proxies.fcm.url).origin, tokenUrl: new URL('/token', proxies.fcm.url) },
  };
  const fakes = { simulatorOrigin: simulator.origin, pushEndpoints };

  async function stop() {
    await Promise.all(Object.values(proxies).map((proxy) => proxy.stop()));
    await Promise.all([simulator.stop(), inbox.stop(), providers.stop(), database.drop()]);
  }

  return { database, simulator, inbox, providers, proxies, environment, fakes, stop };
}
