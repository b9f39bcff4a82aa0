import { createDatabaseGetter } from './indexedDatabase';
import type { Session, SessionStorage } from './storeServices';

const SESSION_KEY = 'v1';

const getDatabase = createDatabaseGetter<'session', Session>('leafmark-session', ['session']);

export const sessionStorage: SessionStorage = {
  read: async () => (await getDatabase()).get('session', SESSION_KEY),
  async write(session) {
    await (await getDatabase()).put('session', session, SESSION_KEY);
  },
  clear: async () => (await getDatabase()).delete('session', SESSION_KEY),
};
