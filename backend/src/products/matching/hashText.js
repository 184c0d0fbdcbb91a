import { hash } from 'node:crypto';

/** Returns a stable 64-bit id for `text`, as the decimal string that pg uses for a bigint. */
export function hashText(text) {
  return BigInt.asIntN(64, BigInt(`0x${hash('sha256', text).slice(0, 16)}`)).toString();
}
