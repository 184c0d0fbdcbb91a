import pino from 'pino';

// Database errors carry the statement and its parameters, which can hold personal data.
function serializeError(error) {
  const { type, message, stack, code } = pino.stdSerializers.err(error);
  return { type, message, stack, code: code ?? error.parent?.code };
}

export function createLogger(config, destination) {
  return pino({ level: config.LOG_LEVEL, serializers: { err: serializeError } }, destination);
}
