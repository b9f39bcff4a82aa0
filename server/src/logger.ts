import { type DestinationStream, type Level, type Logger, pino, stdSerializers } from 'pino';

/** Driver errors carry row values and recipients in other properties, so only these four are logged. */
function serializeError(error: NodeJS.ErrnoException) {
  const { type, message, stack } = stdSerializers.err(error);
  return { type, message, stack, code: error.code };
}

export function createLogger(level: Level, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
