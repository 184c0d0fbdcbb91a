import { lookup } from 'node:dns/promises';
import { isIP } from 'node:net';
import { callbackify } from 'node:util';
import ipaddr from 'ipaddr.js';
import { Agent, buildConnector } from 'undici';
import { FetchError } from './fetchError.js';
import { createTransport } from './transport.js';

const GLOBAL_IPV6_RANGE = ipaddr.parseCIDR('2000::/3');

const resolveWithSystemDns = (hostname) => lookup(hostname, { all: true });

export function isPublicAddress(address) {
  const parsed = ipaddr.process(address);
  const isRoutable = parsed.kind() === 'ipv4' || parsed.match(GLOBAL_IPV6_RANGE);
  return isRoutable && parsed.range() === 'unicast';
}

function createPrivateAddressError(hostname, address) {
  return new FetchError('private_address', `${hostname} has the non-public address ${address}`);
}

/**
 * Creates the production transport, which connects to public addresses only. The socket uses the
 * very addresses that were checked, so DNS rebinding cannot pass the check.
 *
 * @param {{ resolveHost?: (hostname: string) => Promise<{ address: string, family: number }[]> }}
 */
export function createPublicTransport({ resolveHost = resolveWithSystemDns } = {}) {
  async function resolvePublicAddresses(hostname) {
    const records = await resolveHost(hostname);
    const privateRecord = records.find(({ address }) => !isPublicAddress(address));
    if (privateRecord) throw createPrivateAddressError(hostname, privateRecord.address);
    return records;
  }

  // With `autoSelectFamily`, Node expects a list of records from `lookup`.
  const openSocket = buildConnector({
    autoSelectFamily: true,
    lookup: callbackify(resolvePublicAddresses),
  });

  function connect(options, callback) {
    const { hostname } = options;
    // Node does not call `lookup` for an IP literal.
    if (isIP(hostname) && !isPublicAddress(hostname)) {
      callback(createPrivateAddressError(hostname, hostname), null);
      return;
    }
    openSocket(options, callback);
  }

  return createTransport(new Agent({ connect }));
}
