import { createContext } from './context.js';
import { createFetcher } from './core/http/fetcher.js';
import { createPublicTransport } from './core/http/publicTransport.js';
import { runWorker } from './processes/runWorker.js';
import { getProviderEndpoints } from './push/providerEndpoints.js';
import { createPushSender } from './push/pushSender.js';

await runWorker((config) => {
  const context = createContext(config);
  return {
    ...context,
    fetcher: createFetcher(context, createPublicTransport()),
    pushSender: createPushSender(context, getProviderEndpoints(config)),
  };
});
