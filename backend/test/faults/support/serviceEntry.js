// A production API or worker process with injected fakes. Usage: serviceEntry.js api|worker
import { createFakeClock } from '../../../../dev/fakes/fakeClock.js';
import {
  createSimulatorFetcher,
  createSimulatorTransport,
} from '../../../../dev/simulator/transport.js';
import { createMailer } from '../../../src/accounts/mailer.js';
import { createContext } from '../../../src/context.js';
import { runApi } from '../../../src/processes/runApi.js';
import { runWorker } from '../../../src/processes/runWorker.js';
import { createPushSender } from '../../../src/push/pushSender.js';
import { installTransactionGuard } from '../../transactionGuard.js';

const { time, simulatorOrigin, fetcherOptions, pushEndpoints } = JSON.parse(process.env.FAKES);

const clock = createFakeClock(time);
process.on('message', (newTime) => {
  clock.set(newTime);
  process.send('clock set');
});

function buildApiContext(config) {
  return createContext(config, { clock, mailer: createMailer(config) });
}

function buildWorkerContext(config) {
  const context = createContext(config, { clock });
  installTransactionGuard(context);
  const transport = createSimulatorTransport(simulatorOrigin);
  return {
    ...context,
    fetcher: createSimulatorFetcher(context, transport, fetcherOptions),
    pushSender: createPushSender(context, pushEndpoints),
  };
}

await (process.argv[2] === 'api' ? runApi(buildApiContext) : runWorker(buildWorkerContext));
