import { once } from 'node:events';
import { createServer as createHttpServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createDatabase } from './db/index.ts';
import type { Dependencies } from './dependencies.ts';
import { createServer } from './http.ts';
import { createSmtpMailer } from './mail/mailer.ts';
import { openTileArchive } from './tiles/openTileArchive.ts';

const CLEANUP_INTERVAL_MS = 10 * 60_000;
const REQUEST_TIMEOUT_MS = 120_000;
/** Longer than the 60 s for which common proxies keep an idle upstream connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const IDLE_POLL_INTERVAL_MS = 50;

interface RunningServer {
  port: number;
  /** Waits up to `drainTimeoutMs` for requests in progress. The caller still owns the recognizer. */
  close(drainTimeoutMs: number): Promise<void>;
}

/** Connects to the database, migrates it and listens on every interface. */
export async function startServer(
  options: Omit<Dependencies, 'database' | 'mailer' | 'tileArchive'>,
  createListener: (dependencies: Dependencies) => RequestListener = createServer,
): Promise<RunningServer> {
  const { config, logger } = options;
  const tileArchive = config.mapTilesFile ? await openTileArchive(config.mapTilesFile) : undefined;
  const database = createDatabase(config.databaseUrl, logger);
  const mailer = createSmtpMailer(config);
  const server = createHttpServer(
    { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createListener({ ...options, database, mailer, tileArchive }),
  );
  try {
    await database.migrateToLatest();
    await once(server.listen(config.port), 'listening');
  } catch (error) {
    await tileArchive?.close();
    await database.close();
    throw error;
  }

  const cleanupTimer = setInterval(() => {
    database
      .deleteExpiredRows()
      .catch((err: unknown) => logger.warn({ err }, 'deleting expired rows failed'));
  }, CLEANUP_INTERVAL_MS);

  return {
    port: (server.address() as AddressInfo).port,
    async close(drainTimeoutMs) {
      clearInterval(cleanupTimer);
      // server.close() ends only the connections that are idle when it is called.
      const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_POLL_INTERVAL_MS);
      const drainTimer = setTimeout(() => server.closeAllConnections(), drainTimeoutMs);
      await once(server.close(), 'close');
      clearInterval(idleTimer);
      clearTimeout(drainTimer);
      mailer.close();
      await tileArchive?.close();
      await database.close();
    },
  };
}
