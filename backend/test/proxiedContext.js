import { createContext } from '../src/context.js';
import { startTcpProxy } from './tcpProxy.js';

/** Creates a copy of `context` that reaches the database through `proxy`. */
export async function createProxiedContext({ config, clock, metrics }, configOverrides) {
  const proxy = await startTcpProxy(config.DATABASE_URL);
  const proxiedConfig = { ...config, ...configOverrides, DATABASE_URL: proxy.url };
  const proxiedContext = createContext(proxiedConfig, { clock, metrics });

  async function close() {
    await proxy.stop();
    await proxiedContext.db.close();
  }

  return { proxiedContext, proxy, close };
}
