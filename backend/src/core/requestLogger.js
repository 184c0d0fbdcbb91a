import pinoHttp from 'pino-http';

/** Logs one line per request. Headers, query strings and bodies hold user data and are omitted. */
export function createRequestLogger({ logger }) {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    autoLogging: { ignore: (request) => request.url.startsWith('/health/') },
    serializers: {
      req: ({ method, originalUrl }) => ({ method, path: originalUrl.split('?')[0] }),
      res: ({ statusCode }) => ({ statusCode }),
    },
  });
}
