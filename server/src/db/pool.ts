import { userInfo } from 'node:os';
import pg from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 5000;
const IDLE_TIMEOUT_MS = 10_000;

interface PoolOptions extends pg.PoolConfig {
  queryTimeoutMs: number;
}

/** libpq defaults to the operating system's user, but pg reads only USER, which services often lack. */
export function applyDefaultUser(databaseUrl: string): string {
  const url = URL.parse(databaseUrl);
  if (!url || url.username || url.searchParams.has('user') || process.env.PGUSER) return databaseUrl;
  url.searchParams.set('user', userInfo().username);
  return url.href;
}

/**
 * A client that drops its connection when a query gets no reply, as after a failover. pg's `query_timeout`
 * only rejects the query, and Kysely would return the connection to the pool with its transaction open.
 */
function createClientClass(queryTimeoutMs: number) {
  return class extends pg.Client {
    #timer: NodeJS.Timeout | undefined;

    constructor(config?: pg.ClientConfig) {
      super(config);
      this.on('drain', () => clearTimeout(this.#timer));
      this.on('end', () => clearTimeout(this.#timer));
    }

    override query(...args: unknown[]): never {
      clearTimeout(this.#timer);
      this.#timer = setTimeout(() => {
        this.connection.stream.destroy(new Error(`query got no reply within ${queryTimeoutMs} ms`));
      }, queryTimeoutMs).unref();
      // `never` is the only return type that satisfies every overload.
      return super.query(...(args as [string])) as never;
    }
  };
}

export function createPool(databaseUrl: string, logger: Logger, { queryTimeoutMs, ...config }: PoolOptions) {
  const types = new pg.TypeOverrides();
  // Revisions and timestamps in milliseconds stay below 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    ...config,
    types,
    Client: createClientClass(queryTimeoutMs),
    connectionString: applyDefaultUser(databaseUrl),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: IDLE_TIMEOUT_MS,
  });
  // A lost connection emits on its client, and on the pool too if idle. Unhandled, either ends the process.
  pool.on('connect', (client) =>
    client.on('error', (err) => logger.warn({ err }, 'database connection lost')),
  );
  pool.on('error', () => undefined);
  return pool;
}
