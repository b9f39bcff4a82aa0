import { expect, it, onTestFinished } from 'vitest';
import { createSignedInClient } from '../../../test/support/apiRequests.ts';
import { startTestServer } from '../../../test/support/startTestServer.ts';
import { createLogger } from '../logger.ts';
import { createDatabase } from './index.ts';

it('deletes codes and rate limits once they expire, and keeps tombstones', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const database = createDatabase(server.database.url, createLogger('fatal'));
  onTestFinished(database.close);
  const client = await createSignedInClient(server);
  await client.sendRequest('DELETE', `/finds/${(await client.saveFind()).id}`);
  await client.sendRequest('POST', '/auth/email', { email: client.email });
  const listPopulatedTables = () =>
    server.database.queryRows(
      `select 'codes' as name from sign_in_codes
       union select 'tombstones' from find_tombstones union select 'limits' from rate_limits`,
    );

  await database.deleteExpiredRows();
  expect(await listPopulatedTables()).toHaveLength(3);

  await server.database.queryRows(`
    update sign_in_codes set expires_at = now();
    update rate_limits set expire = 0`);
  await database.deleteExpiredRows();
  expect(await listPopulatedTables()).toEqual([{ name: 'tombstones' }]);
});
