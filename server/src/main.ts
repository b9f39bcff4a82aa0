import { existsSync } from 'node:fs';
import { join } from 'node:path';
import closeWithGrace from 'close-with-grace';
import { ConfigError, parseConfig } from './config.ts';
import { createLogger } from './logger.ts';
import { createOnnxRecognizer } from './recognition/index.ts';
import { startServer } from './startServer.ts';

const WEB_EXPORT_DIRECTORY = join(import.meta.dirname, '../../mobile/dist');
const DRAIN_TIMEOUT_MS = 15_000;
const SHUTDOWN_TIMEOUT_MS = DRAIN_TIMEOUT_MS + 5000;

const logger = createLogger('info');

try {
  const config = parseConfig(process.env);
  const webDirectory = existsSync(join(WEB_EXPORT_DIRECTORY, 'index.html'))
    ? WEB_EXPORT_DIRECTORY
    : undefined;
  const recognizer = await createOnnxRecognizer({ modelDirectory: config.modelDirectory, logger });
  const server = await startServer({ config, recognizer, logger, webDirectory });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ signal, err }) => {
    if (err) logger.fatal({ err }, 'unhandled error');
    logger.info({ signal }, 'shutting down');
    await server.close(DRAIN_TIMEOUT_MS);
    await recognizer.close();
  });
  logger.info({ port: server.port, model: recognizer.getModelName(), webDirectory }, 'listening');
} catch (err) {
  if (err instanceof ConfigError) console.error(err.message);
  else logger.fatal({ err }, 'start-up failed');
  process.exit(1);
}
