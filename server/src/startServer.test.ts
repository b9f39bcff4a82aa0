import { describe, expect, it, onTestFinished } from 'vitest';
import { createFakeRecognizer } from '../../test/fakes/fakeRecognizer.ts';
import { buildIdentifyForm, createPlainImage, readError } from '../../test/support/apiRequests.ts';
import { startTestServer } from '../../test/support/startTestServer.ts';
import { createTestDatabase } from '../../test/support/testDatabase.ts';
import { parseConfig } from './config.ts';
import { createLogger } from './logger.ts';
import { startServer } from './startServer.ts';

const IDENTIFY_FORM = buildIdentifyForm(await createPlainImage().jpeg().toBuffer());

describe('startServer', () => {
  it('reports a lost database on /health and keeps identifying', async () => {
    const database = await createTestDatabase();
    const server = await startTestServer({ database });
    onTestFinished(server.close);
    const healthReply = await (await server.sendRequest('GET', '/health')).json();
    await database.drop();

    expect(healthReply).toEqual({ status: 'ok', model: 'fake' });
    expect(await readError(await server.sendRequest('GET', '/health'))).toMatchObject({
      status: 503,
      code: 'database_unavailable',
    });
    expect((await server.sendRequest('POST', '/identify', { body: IDENTIFY_FORM })).status).toBe(200);
    // A 401 here would sign the user out.
    expect((await server.sendRequest('GET', '/finds', { token: 'any' })).status).toBe(500);
  });

  it('answers a request in progress before it closes', async () => {
    const database = await createTestDatabase();
    onTestFinished(database.drop);
    const recognizer = createFakeRecognizer({ delayMs: 500 });
    const config = parseConfig({
      DATABASE_URL: database.url,
      SMTP_URL: 'smtp://unused.invalid',
      MAIL_FROM: 'hello@example.org',
      PORT: '0',
    });
    const server = await startServer({ config, recognizer, logger: createLogger('fatal') });
    const request = fetch(`http://127.0.0.1:${server.port}/identify`, {
      method: 'POST',
      body: IDENTIFY_FORM,
    });
    await expect.poll(() => recognizer.requests, { timeout: 20_000 }).toHaveLength(1);
    await server.close(120_000);
    expect((await request).status).toBe(200);
  });
});
