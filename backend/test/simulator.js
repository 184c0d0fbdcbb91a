import { after, beforeEach } from 'node:test';
import { startSimulator } from '../../dev/simulator/createSimulator.js';
import { createSimulatorFetcher } from '../../dev/simulator/transport.js';

/**
 * Starts a simulator for a test file, points `context.fetcher` at it, and resets both before each
 * test. Call it once, at the top level.
 */
export async function setUpSimulator(context) {
  const simulator = await startSimulator({ clock: context.clock });
  const fetcher = createSimulatorFetcher(context, simulator.transport);
  context.fetcher = fetcher;

  after(() => simulator.stop());
  beforeEach(() => {
    simulator.reset();
    context.fetcher = fetcher;
  });
  return simulator;
}
