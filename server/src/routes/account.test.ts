import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { createSignedInClient, readError } from '../../../test/support/apiRequests.ts';
import { startTestServer, type TestServer } from '../../../test/support/startTestServer.ts';

const EMAIL = 'walker@example.org';
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ environment: { TRUST_PROXY: '1' } });
});
afterAll(() => server.close());
beforeEach(async () => {
  await server.database.queryRows('truncate users, sign_in_codes, rate_limits cascade');
});

function postEmail(email = EMAIL, headers = {}, instance = server) {
  return instance.sendRequest('POST', '/auth/email', { body: { email }, headers });
}

function verifyCode(code: string, email = EMAIL) {
  return server.sendRequest('POST', '/auth/verify', { body: { email, code } });
}

async function requestCode() {
  await postEmail();
  return server.waitForCode(EMAIL);
}

function alterCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

async function startSecondInstance(environment = {}) {
  const instance = await startTestServer({ database: server.database, environment });
  onTestFinished(instance.close);
  return instance;
}

async function dumpTables() {
  const rows = await server.database.queryRows("select schema_to_xml('public', false, false, '')::text");
  return JSON.stringify(rows);
}

describe('sign-in', () => {
  it('mails a code and signs the same address in to the same account', async () => {
    const { userId } = await server.signIn(EMAIL);
    expect((await postEmail('  Walker@Example.ORG ')).status).toBe(204);
    const code = await server.waitForCode(EMAIL);
    const message = server.messages.at(-1);
    expect(message?.subject).toBe(`${code} is your Leafmark sign-in code`);
    expect(message?.html).toContain(code);
    expect(message?.text).toContain('expires in 10 minutes');

    const response = await verifyCode(`${code.slice(0, 3)} ${code.slice(3)}`, 'WALKER@example.org ');
    expect(await response.json()).toMatchObject({ userId, displayLabel: EMAIL });
  });

  it('refuses a list of recipients and sends nothing', async () => {
    const messageCount = server.messages.length;
    for (const email of ['a@example.org, b@example.org', 'a@example.org\r\nBcc: b@example.org']) {
      expect(await readError(await postEmail(email))).toMatchObject({
        status: 400,
        message: 'body.email: must be an email address',
      });
    }
    expect(server.messages).toHaveLength(messageCount);
  });

  it('accepts a code once under concurrent requests', async () => {
    const code = await requestCode();
    const responses = await Promise.all(Array.from({ length: 5 }, () => verifyCode(code)));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400, 400]);
  });

  it('accepts the right code as the fifth guess', async () => {
    const code = await requestCode();
    await Promise.all(Array.from({ length: 4 }, () => verifyCode(alterCode(code))));
    expect((await verifyCode(code)).status).toBe(200);
  });

  it('compares only five of many concurrent guesses', async () => {
    const code = await requestCode();
    const errors = await Promise.all(
      Array.from({ length: 30 }, () => verifyCode(alterCode(code)).then(readError)),
    );
    expect(errors.filter((error) => error.code === 'invalid_code')).toHaveLength(5);
    expect(await readError(await verifyCode(code))).toMatchObject({ code: 'code_expired' });
    expect((await verifyCode(await requestCode())).status).toBe(200);
  });

  it.each([
    [9, 200],
    [10, 400],
  ])('answers a code that is %i minutes old with %i', async (ageMinutes, expectedStatus) => {
    const code = await requestCode();
    await server.database.queryRows(
      'update sign_in_codes set expires_at = expires_at - make_interval(mins => $1)',
      [ageMinutes],
    );
    expect((await verifyCode(code)).status).toBe(expectedStatus);
  });

  it("refuses another address's code", async () => {
    expect((await verifyCode(await requestCode(), 'other@example.org')).status).toBe(400);
  });

  it('stores and logs neither codes nor tokens', async () => {
    const { token } = await server.signIn(EMAIL);
    const code = await requestCode();
    const rows = await server.database.queryRows(
      "select encode(code_hash, 'escape') as code, encode(token_hash, 'escape') as token from sign_in_codes, sessions",
    );
    expect(rows).toHaveLength(1);
    const logText = server.logLines.join('');
    expect(logText).toContain('/auth/verify');
    expect(JSON.stringify(rows) + logText).not.toMatch(new RegExp(`\\b${code}\\b|${token}|${EMAIL}`));
  });
});

describe('rate limits', () => {
  it('allows an address five codes an hour across instances', async () => {
    const instances = [server, await startSecondInstance()];
    const responses = await Promise.all(
      Array.from({ length: 8 }, (_, index) => postEmail(EMAIL, {}, instances[index % 2])),
    );
    expect(responses.filter(({ status }) => status === 204)).toHaveLength(5);
    const refusal = await postEmail();
    expect(Number(refusal.headers.get('Retry-After'))).toBeGreaterThan(3000);
    expect(await readError(refusal)).toMatchObject({ status: 429, code: 'rate_limited' });
    expect((await postEmail('other@example.org')).status).toBe(204);
  });

  it('limits a client, counting an IPv6 /64 as one', async () => {
    await postEmail('a@example.org', { 'X-Forwarded-For': '2001:db8:0:1::1' });
    await server.database.queryRows("update rate_limits set points = 60 where key like 'client-codes:%'");
    expect((await postEmail('b@example.org', { 'X-Forwarded-For': '2001:db8:0:1::2' })).status).toBe(429);
    expect((await postEmail('b@example.org', { 'X-Forwarded-For': '2001:db8:0:2::1' })).status).toBe(204);
  });

  it('ignores X-Forwarded-For without TRUST_PROXY', async () => {
    const instance = await startSecondInstance();
    await postEmail('a@example.org', { 'X-Forwarded-For': '192.0.2.1' }, instance);
    await server.database.queryRows("update rate_limits set points = 60 where key like 'client-codes:%'");
    expect((await postEmail('b@example.org', { 'X-Forwarded-For': '192.0.2.2' }, instance)).status).toBe(429);
  });
});

describe('sessions', () => {
  it('revokes only the token that logs out', async () => {
    const [first, second] = [await server.signIn(EMAIL), await server.signIn(EMAIL)];
    expect((await server.sendRequest('POST', '/auth/logout', first)).status).toBe(204);
    expect(await readError(await server.sendRequest('GET', '/finds', first))).toMatchObject({
      status: 401,
      code: 'session_expired',
    });
    expect((await server.sendRequest('GET', '/finds', second)).status).toBe(200);
  });

  it('extends a session on use and expires it after 90 idle days', async () => {
    const client = await createSignedInClient(server);
    for (const [idleDays, expectedStatus] of [
      [89, 200],
      [89, 200],
      [91, 401],
    ]) {
      await server.database.queryRows(
        'update sessions set expires_at = expires_at - make_interval(days => $1)',
        [idleDays],
      );
      expect((await client.sendRequest('GET', '/finds')).status).toBe(expectedStatus);
    }
  });
});

describe('DELETE /me', () => {
  it("leaves no row of the user and keeps other users' rows", async () => {
    const [client, otherClient] = [await createSignedInClient(server), await createSignedInClient(server)];
    const otherFind = await otherClient.saveFindWithPhoto();
    await client.saveFindWithPhoto();
    await client.sendRequest('DELETE', `/finds/${(await client.saveFind()).id}`);
    await postEmail(client.email);
    const userPattern = new RegExp(`${client.userId}|${client.email}`);
    expect(await dumpTables()).toMatch(userPattern);

    expect((await client.sendRequest('DELETE', '/me')).status).toBe(204);
    expect(await dumpTables()).not.toMatch(userPattern);
    expect(await server.database.queryRows("select from rate_limits where key like 'address%'")).toHaveLength(
      1,
    );
    expect((await otherClient.listFinds()).finds).toEqual([otherFind]);
  });

  it('lets a retry distinguish a deleted account from an expired session', async () => {
    const [deletedClient, expiredClient] = [
      await createSignedInClient(server),
      await createSignedInClient(server),
    ];
    await deletedClient.sendRequest('DELETE', '/me');
    await server.database.queryRows('update sessions set expires_at = now()');
    expect((await deletedClient.sendRequest('DELETE', '/me')).status).toBe(204);
    expect((await readError(await server.sendRequest('DELETE', '/me'))).code).toBe('session_expired');
    expect(await readError(await expiredClient.sendRequest('DELETE', '/me'))).toMatchObject({
      code: 'session_expired',
    });
  });

  it('wins over concurrent writes', async () => {
    const client = await createSignedInClient(server);
    const finds = await Promise.all(Array.from({ length: 10 }, () => client.saveFind()));
    const responses = await Promise.all(
      finds.flatMap(({ id }, index) => [
        client.putFind(crypto.randomUUID()),
        client.sendRequest('DELETE', index === 3 ? '/me' : `/finds/${id}`),
      ]),
    );
    expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
    expect(await dumpTables()).not.toContain(client.userId);
  });
});
