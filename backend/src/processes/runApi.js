import { createApp } from '../app.js';
import { apiConfigSchema } from '../config.js';
import { startHttpServer } from '../core/httpServer.js';
import { runService } from './runService.js';

function startApi(context) {
  const { HOST: host, PORT: port } = context.config;
  return startHttpServer(createApp(context), { host, port });
}

/** Runs an API process. `buildContext(config)` returns a context that has a `mailer`. */
export function runApi(buildContext) {
  return runService({ name: 'API', configSchema: apiConfigSchema, buildContext, start: startApi });
}
