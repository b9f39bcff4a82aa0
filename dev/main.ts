import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import closeWithGrace from 'close-with-grace';
import cors from 'cors';
import express from 'express';
import createPrettyStream from 'pino-pretty';
import { ConfigError, parseConfig } from '../server/src/config.ts';
import type { Dependencies } from '../server/src/dependencies.ts';
import { createServer } from '../server/src/http.ts';
import { createLogger } from '../server/src/logger.ts';
import { createOnnxRecognizer } from '../server/src/recognition/index.ts';
import { generateToken } from '../server/src/secrets.ts';
import { startServer } from '../server/src/startServer.ts';
import { buildPhoneRuntime, buildWebWorkers } from '../tools/workers/buildWorkers.ts';
import { startMailInbox } from './mailInbox.ts';
import { ensureDatabase, PostgresAccessError } from './postgres.ts';

/** dev/app calls this port on the host that served its bundle. */
const API_PORT = '4000';
const PUBLIC_DIRECTORY = join(import.meta.dirname, 'app/public');
const DEFAULT_DATABASE_NAME = 'leafmark_dev';

/** Metro serves the app from another origin than the API. */
function createServerWithCors(dependencies: Dependencies) {
  return express().use(cors({ exposedHeaders: ['Retry-After'], maxAge: 600 }), createServer(dependencies));
}

/** Arguments after `npm run dev --` go to Expo. */
function startExpo() {
  const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(
    process.execPath,
    [expoCli, 'start', join(import.meta.dirname, 'app'), ...process.argv.slice(2)],
    {
      stdio: 'inherit',
      // Offline mode skips Expo's version and account requests, which fail without internet.
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env },
    },
  );
}

async function startDevEnvironment(): Promise<void> {
  const logger = createLogger(
    'info',
    createPrettyStream({ ignore: 'pid,hostname', singleLine: true, sync: true }),
  );
  const databaseName = URL.parse(process.env.DATABASE_URL ?? '')?.pathname.slice(1) || DEFAULT_DATABASE_NAME;
  const databaseUrl = await ensureDatabase(databaseName);
  const inbox = await startMailInbox(({ recipient, code }) =>
    console.log(`Sign-in code for ${recipient}: ${code}`),
  );
  const config = parseConfig({
    RESEARCH_TOKEN: generateToken(),
    ...process.env,
    DATABASE_URL: databaseUrl,
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'Leafmark <hello@leafmark.example>',
    PORT: API_PORT,
  });
  const recognizer = await createOnnxRecognizer({ modelDirectory: config.modelDirectory, logger });
  const server = await startServer({ config, recognizer, logger }, createServerWithCors);
  console.log(
    `API: http://localhost:${API_PORT} (database ${databaseName}). Sign-in codes are printed here.`,
  );
  if (!process.env.RESEARCH_TOKEN) console.log(`RESEARCH_TOKEN for this run: ${config.researchToken}`);

  await Promise.all([buildWebWorkers(PUBLIC_DIRECTORY), buildPhoneRuntime(PUBLIC_DIRECTORY)]);
  const expo = startExpo();
  const expoExit = once(expo, 'exit');
  const shutdown = closeWithGrace({ logger: false }, async ({ err }) => {
    if (err) logger.fatal({ err }, 'unhandled error');
    expo.kill();
    await Promise.all([expoExit, server.close(0), inbox.close()]);
    await recognizer.close();
    if (expo.exitCode) process.exit(expo.exitCode);
  });
  await expoExit;
  shutdown.close();
}

function describeStartError(error: unknown): unknown {
  if (error instanceof PostgresAccessError || error instanceof ConfigError) return error.message;
  const isPortInUse = (error as NodeJS.ErrnoException).code === 'EADDRINUSE';
  return isPortInUse ? `Port ${API_PORT} is in use. Stop the program that is listening on it.` : error;
}

await startDevEnvironment().catch((error: unknown) => {
  console.error(describeStartError(error));
  process.exit(1);
});
