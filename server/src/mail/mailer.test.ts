import { generate } from 'selfsigned';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { startMailInbox } from '../../../dev/mailInbox.ts';
import { readError } from '../../../test/support/apiRequests.ts';
import { startTestServer } from '../../../test/support/startTestServer.ts';

const EMAIL = 'walker@example.org';
const UNAVAILABLE = { status: 503, code: 'mail_unavailable' };
let healthyServer;

beforeAll(async () => {
  healthyServer = await startTestServer();
});
afterAll(() => healthyServer.close());
beforeEach(async () => {
  await healthyServer.database.queryRows('truncate sign_in_codes, rate_limits');
});

/** Starts a second instance, whose SMTP server has `smtpOptions`. */
async function startInstance(smtpOptions, toSmtpUrl = (url) => url) {
  const messages = [];
  const inbox = await startMailInbox((message) => messages.push(message), smtpOptions);
  onTestFinished(inbox.close);
  const environment = { SMTP_URL: toSmtpUrl(inbox.smtpUrl) };
  const server = await startTestServer({ database: healthyServer.database, environment });
  onTestFinished(server.close);
  return { ...server, messages };
}

function startRefusingInstance(reply) {
  const error = Object.assign(new Error(reply.slice(4)), { responseCode: Number(reply.slice(0, 3)) });
  return startInstance({ onRcptTo: (_address, _session, callback) => callback(error) });
}

const postEmail = (server, email = EMAIL) => server.sendRequest('POST', '/auth/email', { body: { email } });
const verifyCode = (code) =>
  healthyServer.sendRequest('POST', '/auth/verify', { body: { email: EMAIL, code } });

describe('SMTP refusals', () => {
  it.each([
    `550 5.1.1 <${EMAIL}>: Recipient address rejected: User unknown in relay recipient table`,
    '556 5.1.10 Recipient address has null MX',
    '550 No such user here',
  ])('blames the address for "%s"', async (reply) => {
    const server = await startRefusingInstance(reply);
    expect(await readError(await postEmail(server))).toMatchObject({ status: 400, code: 'email_rejected' });
  });

  it.each([
    `554 5.7.1 <${EMAIL}>: Relay access denied`,
    '550 relay not permitted',
    '550 5.1.0 Sender address rejected: User unknown in virtual mailbox table',
    '550 5.4.5 Daily sending quota exceeded',
    '450 4.1.1 User unknown',
  ])('takes the blame for "%s", and logs it without the address', async (reply) => {
    const server = await startRefusingInstance(reply);
    expect(await readError(await postEmail(server))).toMatchObject(UNAVAILABLE);
    expect(server.logLines.join()).toContain(reply.replace(EMAIL, '[address]'));
    expect(server.logLines.join()).not.toContain(EMAIL);
  });

  it('counts no unsent code against an address or a client', async () => {
    const server = await startRefusingInstance('451 4.3.0 Try again later');
    for (let round = 0; round < 6; round++) {
      const emails = [EMAIL, ...Array.from({ length: 9 }, (_, index) => `pupil${index}@example.org`)];
      const responses = await Promise.all(emails.map((email) => postEmail(server, email)));
      expect(responses.map(({ status }) => status)).toEqual(Array(10).fill(503));
    }
    expect((await postEmail(healthyServer)).status).toBe(204);
  });

  it('keeps the previous code, and still limits attempts for a minute', async () => {
    await postEmail(healthyServer);
    const server = await startRefusingInstance('451 4.3.0 Try again later');
    await server.database.queryRows("update rate_limits set points = 119 where key like 'client-attempts:%'");
    expect((await postEmail(server)).status).toBe(503);
    const refusal = await postEmail(server);
    expect(refusal.status).toBe(429);
    expect(Number(refusal.headers.get('Retry-After'))).toBeLessThanOrEqual(60);
    expect((await verifyCode(await healthyServer.waitForCode(EMAIL))).status).toBe(200);
  });

  it('gives up on a server that is slow at every step', async () => {
    const answerSlowly = (_address, _session, callback) => setTimeout(callback, 7000).unref();
    const server = await startInstance({ onMailFrom: answerSlowly, onRcptTo: answerSlowly });
    expect(await readError(await postEmail(server))).toMatchObject(UNAVAILABLE);
  });
});

const certificate = await generate([{ name: 'commonName', value: 'Leafmark test' }], {
  keyType: 'ec',
  algorithm: 'sha256',
  extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
});
const TRUST_PARAMETER = `tls.ca=${encodeURIComponent(certificate.cert)}`;

async function startTlsInstance(scheme, query, smtpOptions) {
  const logins = [];
  const server = await startInstance(
    {
      key: certificate.private,
      cert: certificate.cert,
      secure: scheme === 'smtps',
      disabledCommands: [],
      authOptional: false,
      allowInsecureAuth: true,
      onAuth({ username, password }, { secure }, callback) {
        logins.push({ username, password, secure });
        callback(null, { user: username });
      },
      ...smtpOptions,
    },
    (url) => `${url.replace('smtp://', `${scheme}://mail%40example.org:p%2Fss%25@`)}?${query}`,
  );
  return { ...server, logins };
}

describe.each([
  ['TLS', 'smtps', ''],
  ['STARTTLS', 'smtp', 'requireTLS=true&'],
])('SMTP over %s', (_name, scheme, query) => {
  it('logs in on the encrypted connection and delivers a working code', async () => {
    const server = await startTlsInstance(scheme, query + TRUST_PARAMETER);
    expect((await postEmail(server)).status).toBe(204);
    expect(server.logins).toEqual([{ username: 'mail@example.org', password: 'p/ss%', secure: true }]);
    expect((await verifyCode(server.messages[0].code)).status).toBe(200);
  });

  it('sends nothing to a server with an untrusted certificate', async () => {
    const server = await startTlsInstance(scheme, query);
    expect(await readError(await postEmail(server))).toMatchObject(UNAVAILABLE);
    expect(server).toMatchObject({ logins: [], messages: [] });
    expect(server.logLines.join()).toContain('self-signed certificate');
  });
});

it('sends nothing with requireTLS if the server lacks STARTTLS', async () => {
  const server = await startTlsInstance('smtp', 'requireTLS=true', { disabledCommands: ['STARTTLS'] });
  expect(await readError(await postEmail(server))).toMatchObject(UNAVAILABLE);
  expect(server).toMatchObject({ logins: [], messages: [] });
});
