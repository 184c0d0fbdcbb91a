import { networkInterfaces } from 'node:os';
import { DEMO_PASSWORD, DEMO_USER } from './demo/accounts.js';

function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

export function printDemoBanner({ appPort, apiPort }) {
  const lanAddress = findLanAddress();
  const phoneUrl = lanAddress
    ? `exp://${lanAddress}:${appPort} (in Expo Go, on the same network)`
    : 'unavailable, since this machine has no network address';
  console.log(`
살각 is running. Press Ctrl-C to stop.
  App       http://localhost:${appPort}
  Phone     ${phoneUrl}
  Dev page  http://localhost:${apiPort}/dev
  API       http://localhost:${apiPort}/deals
  Sign in   with any address (the code is printed here), or as ${DEMO_USER.email} / ${DEMO_PASSWORD}
`);
}

export function printRealDataBanner({ appPort, apiPort }) {
  console.log(`
This database holds real data. It was not seeded, and the simulated collector is off.
  App       http://localhost:${appPort}
  API       http://localhost:${apiPort}/deals
`);
}
