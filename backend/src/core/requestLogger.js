/**
 * Logs one line per request, health checks apart. Headers, query strings and bodies hold user data
 * and are omitted. `status` is null if the client left before the answer.
 */
export function createRequestLogger({ logger }) {
  return (request, response, next) => {
    const { method, path } = request;
    if (path.startsWith('/health/')) return next();

    const startMs = performance.now();
    response.on('close', () => {
      const status = response.headersSent ? response.statusCode : null;
      const durationMs = Math.round(performance.now() - startMs);
      logger.info({ method, path, status, durationMs }, 'request');
    });
    next();
  };
}
