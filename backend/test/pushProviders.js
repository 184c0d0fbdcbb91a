import { after, afterEach, beforeEach } from 'node:test';
import { startPushProviders } from '../../dev/fakes/pushProviders/startPushProviders.js';
import { createPushSender } from '../src/push/pushSender.js';

/**
 * Starts fake APNs and FCM servers for a test file, and gives each test a real `context.pushSender`
 * that talks to them. Call it once, at the top level.
 */
export async function setUpPushProviders(context) {
  const providers = await startPushProviders();
  const config = { ...context.config, ...providers.environment };

  beforeEach(() => {
    providers.reset();
    context.pushSender = createPushSender({ ...context, config }, providers.endpoints);
  });
  afterEach(() => context.pushSender.close());
  after(() => providers.stop());
  return providers;
}
