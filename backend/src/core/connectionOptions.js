const CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 10_000;
// The server's timeout fires first if it is reachable, which leaves the connection usable.
const CLIENT_TIMEOUT_MARGIN_MS = 1000;
const SERVER_OPTIONS = [
  // The server drops the session, and with it the locks, of a host that is silent for a minute.
  '-c tcp_keepalives_idle=30',
  '-c tcp_keepalives_interval=10',
  '-c tcp_user_timeout=60000',
  // Compiling a feed query over many malls takes far longer than running it.
  '-c jit=off',
].join(' ');

/**
 * Creates node-postgres options under which a statement, a pause inside a transaction and a wait
 * for a lost reply each last at most `timeoutMs`. 0 removes these limits.
 */
export function createConnectionOptions(timeoutMs) {
  return {
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    options: SERVER_OPTIONS,
    ...(timeoutMs > 0 && {
      statement_timeout: timeoutMs,
      idle_in_transaction_session_timeout: timeoutMs,
      query_timeout: timeoutMs + CLIENT_TIMEOUT_MARGIN_MS,
    }),
  };
}
