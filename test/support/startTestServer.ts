import { EventEmitter, once } from 'node:events';
import { type VerifyReply, verifyReplySchema } from '@leafmark/domain/api';
import { type ReceivedMessage, startMailInbox } from '../../dev/mailInbox.ts';
import { parseConfig } from '../../server/src/config.ts';
import { createLogger } from '../../server/src/logger.ts';
import type { Recognizer } from '../../server/src/recognition/recognizer.ts';
import { startServer } from '../../server/src/startServer.ts';
import { createFakeRecognizer } from '../fakes/fakeRecognizer.ts';
import { createTestDatabase, type TestDatabase } from './testDatabase.ts';

const MAIL_TIMEOUT_MS = 30_000;
const RESEARCH_TOKEN = 'research-token-for-tests';

interface TestServerOptions {
  /** Defaults to the fake. The caller closes it, so several servers can share one model. */
  recognizer?: Recognizer;
  webDirectory?: string;
  /** Overrides environment variables of the server's configuration. */
  environment?: NodeJS.ProcessEnv;
  /** Uses this database, and leaves it in place, instead of creating and dropping one. */
  database?: TestDatabase;
}

interface RequestOptions {
  token?: string;
  /** FormData is sent as multipart and anything else as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

/** Starts the real server on an ephemeral port, with its own database and SMTP inbox. */
export async function startTestServer(options: TestServerOptions = {}) {
  const { recognizer = createFakeRecognizer(), webDirectory, environment } = options;
  const database = options.database ?? (await createTestDatabase());
  const messages: ReceivedMessage[] = [];
  const unreadCodes = new Map<string, string | undefined>();
  const mailEvents = new EventEmitter();
  const inbox = await startMailInbox((message) => {
    messages.push(message);
    unreadCodes.set(message.recipient, message.code);
    mailEvents.emit(message.recipient);
  });
  const logLines: string[] = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const config = parseConfig({
    DATABASE_URL: database.url,
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'Leafmark <hello@leafmark.example>',
    PORT: '0',
    RESEARCH_TOKEN,
    IDENTIFY_RATE_LIMIT_PER_MINUTE: '1000000',
    ...environment,
  });
  const server = await startServer({ config, recognizer, logger, webDirectory });
  const url = `http://127.0.0.1:${server.port}`;

  function sendRequest(method: string, path: string, { token, body, headers, signal }: RequestOptions = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(url + path, {
      method,
      signal,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
  }

  /** Resolves with the newest code mailed to `email` that no earlier call returned. */
  async function waitForCode(email: string): Promise<string> {
    if (!unreadCodes.has(email))
      await once(mailEvents, email, { signal: AbortSignal.timeout(MAIL_TIMEOUT_MS) });
    const code = unreadCodes.get(email);
    unreadCodes.delete(email);
    if (!code) throw new Error(`message to ${email} holds no sign-in code`);
    return code;
  }

  async function signIn(email: string): Promise<VerifyReply> {
    const { status } = await sendRequest('POST', '/auth/email', { body: { email } });
    if (status !== 204) throw new Error(`POST /auth/email answered ${status} for ${email}`);
    const response = await sendRequest('POST', '/auth/verify', {
      body: { email, code: await waitForCode(email) },
    });
    return verifyReplySchema.parse(await response.json());
  }

  let shutdown: Promise<unknown> | undefined;
  /** Makes the port refuse connections, and keeps the database. */
  const stopListening = () => (shutdown ??= Promise.all([server.close(0), inbox.close()]));

  async function close(): Promise<void> {
    await stopListening();
    if (!options.database) await database.drop();
  }

  return {
    url,
    database,
    researchToken: RESEARCH_TOKEN,
    messages,
    logLines,
    sendRequest,
    waitForCode,
    signIn,
    stopListening,
    close,
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
