import {
  accountSettingsChangeSchema,
  API_ERROR_STATUSES,
  isTombstone,
  sharedFindSchema,
  type AccountSettings,
  type ApiErrorCode,
  type FindChange,
  type RemoteFind,
  type Tombstone,
} from '@leafmark/domain/api';
import type { Candidate } from '@leafmark/domain/recognition';
import { ApiError, ConflictError } from '../../mobile/services/apiError.ts';
import type { ApiClient } from '../../mobile/services/storeServices.ts';
import {
  createAccount,
  type FakeAccount,
  getRecord,
  listChanges,
  savePhoto,
  saveRecord,
  saveTombstone,
  updateSettings,
} from './sharingAccount.ts';

export const FAKE_SIGN_IN_CODE = '123456';

type Method = keyof ApiClient;
/** `lostReply` applies the request and then fails as `network`. */
export type FakeFailure = ApiErrorCode | 'network' | 'timeout' | 'lostReply';

function createError(failure: FakeFailure): ApiError {
  if (failure === 'lostReply') return createError('network');
  const status = failure === 'network' || failure === 'timeout' ? undefined : API_ERROR_STATUSES[failure];
  return new ApiError(failure, `Fake failure: ${failure}`, { status });
}

/** Copies `value` and drops its undefined properties, as a request or reply does. */
function cloneAsJson<Value>(value: Value): Value {
  return JSON.parse(JSON.stringify(value)) as Value;
}

/** An in-memory API that follows the server's rules and fails on demand. */
export function createFakeSharingServer() {
  let database = {
    accountsByEmail: new Map<string, FakeAccount>(),
    sessions: new Map<string, { account: FakeAccount; isExpired: boolean }>(),
    deletionReceipts: new Set<string>(),
  };
  const failures: { method: Method | 'any'; failure: FakeFailure }[] = [];
  const pauses = new Map<Method, Promise<void>>();
  let sequenceNumber = 0;

  function authenticate(token: string): FakeAccount {
    const session = database.sessions.get(token);
    if (!session) throw createError('unauthorized');
    if (session.isExpired) throw createError('session_expired');
    return session.account;
  }

  /** The app always sends `baseRevision`, so the rules for requests without one are not simulated. */
  function authorizeWrite(token: string, findId: string, baseRevision: number | undefined): FakeAccount {
    const account = authenticate(token);
    if (baseRevision === undefined) throw new TypeError(`write to Find ${findId} has no baseRevision`);
    const current = account.changes.get(findId) ?? null;
    if (baseRevision !== (current?.revision ?? 0)) throw new ConflictError(cloneAsJson(current));
    return account;
  }

  function listChangesById(email: string): FindChange[] {
    const changes = [...(database.accountsByEmail.get(email)?.changes.values() ?? [])];
    return cloneAsJson(changes.sort((first, second) => (first.id < second.id ? -1 : 1)));
  }

  const handlers: {
    [M in Method]: (
      ...args: Parameters<ApiClient[M]>
    ) => ReturnType<ApiClient[M]> | Awaited<ReturnType<ApiClient[M]>>;
  } = {
    identify: () => ({ candidates: server.candidates }),
    requestCode() {},
    verifyCode(email, code) {
      if (code !== FAKE_SIGN_IN_CODE) throw createError('invalid_code');
      const account = database.accountsByEmail.get(email) ?? createAccount(`user-${++sequenceNumber}`, email);
      database.accountsByEmail.set(email, account);
      const token = `token-${++sequenceNumber}`;
      database.sessions.set(token, { account, isExpired: false });
      return { token, userId: account.userId, displayLabel: email };
    },
    logOut(token) {
      const session = database.sessions.get(token);
      if (session) session.isExpired = true;
    },
    putFind(token, findId, body) {
      authenticate(token);
      const { data } = sharedFindSchema.safeParse(cloneAsJson(body));
      if (!data) throw createError('invalid_request');
      const { baseRevision, ...find } = data;
      return cloneAsJson(saveRecord(authorizeWrite(token, findId, baseRevision), findId, find));
    },
    async uploadPhoto(token, findId, photo, baseRevision) {
      const bytes = new Uint8Array(await photo.arrayBuffer());
      const account = authorizeWrite(token, findId, baseRevision);
      const record = getRecord(account, findId);
      if (!record) throw createError('not_found');
      return savePhoto(account, record, bytes, record.photoRemoteKey ?? `photo-${++sequenceNumber}`);
    },
    listChanges: (token, since) => cloneAsJson(listChanges(authenticate(token), since, server.pageSize)),
    downloadPhoto(token, findId) {
      const photo = authenticate(token).photos.get(findId);
      if (!photo) throw createError('not_found');
      return photo.slice();
    },
    withdrawFind: (token, findId, reason, baseRevision) =>
      cloneAsJson(saveTombstone(authorizeWrite(token, findId, baseRevision), findId, reason)),
    updateSettings(token, body) {
      const account = authenticate(token);
      const { data: change } = accountSettingsChangeSchema.safeParse(cloneAsJson(body));
      if (!change) throw createError('invalid_request');
      return cloneAsJson(updateSettings(account, change));
    },
    deleteAccount(token) {
      if (database.deletionReceipts.has(token)) return;
      if (!database.sessions.has(token)) throw createError('session_expired');
      const account = authenticate(token);
      database.accountsByEmail.delete(account.email);
      for (const [sessionToken, session] of database.sessions) {
        if (session.account !== account) continue;
        database.sessions.delete(sessionToken);
        database.deletionReceipts.add(sessionToken);
      }
    },
  };

  async function handleRequest(method: Method, args: unknown[]): Promise<unknown> {
    server.requests.push({ method, args });
    const pause = pauses.get(method);
    pauses.delete(method);
    await pause;
    await server.beforeRequest?.();
    if (!server.isReachable) throw createError('network');
    const index = failures.findIndex((planned) => planned.method === method || planned.method === 'any');
    const failure = index === -1 ? undefined : failures.splice(index, 1)[0]?.failure;
    if (failure && failure !== 'lostReply') throw createError(failure);
    const applyRequest = async () => await (handlers[method] as (...args: unknown[]) => unknown)(...args);
    if (!failure) return applyRequest();
    // An error reply is lost like any other.
    await Promise.allSettled([applyRequest()]);
    throw createError(failure);
  }

  const server = {
    api: Object.fromEntries(
      Object.keys(handlers).map((method) => [
        method,
        (...args: unknown[]) => handleRequest(method as Method, args),
      ]),
    ) as unknown as ApiClient,
    /** The reply to `identify`. */
    candidates: [
      { speciesId: 'quercus-robur', score: 0.82 },
      { speciesId: 'quercus-petraea', score: 0.11 },
    ] as Candidate[],
    isReachable: true,
    pageSize: 2,
    requests: [] as { method: Method; args: unknown[] }[],
    /** Awaited before each request is handled. */
    beforeRequest: undefined as (() => Promise<void>) | undefined,
    countRequests: (method: Method): number =>
      server.requests.filter((request) => request.method === method).length,
    failNext(method: Method | 'any', failure: FakeFailure, count = 1): void {
      for (let index = 0; index < count; index++) failures.push({ method, failure });
    },
    clearFailures: (): void => void failures.splice(0),
    /** Suspends the next `method` request until the returned function is called. */
    pauseNext(method: Method): () => void {
      let resume = () => {};
      pauses.set(method, new Promise((resolve) => (resume = resolve)));
      return resume;
    },
    expireSessions: (): void => database.sessions.forEach((session) => (session.isExpired = true)),
    /** Returns a function that restores the present accounts, sessions and receipts, like a database dump. */
    createSnapshot(): () => void {
      const snapshot = structuredClone(database);
      return () => void (database = structuredClone(snapshot));
    },
    hasAccount: (email: string): boolean => database.accountsByEmail.has(email),
    /** Sorted by id. */
    getFinds: (email: string): RemoteFind[] =>
      listChangesById(email).filter((change): change is RemoteFind => !isTombstone(change)),
    /** Sorted by id. */
    getTombstones: (email: string): Tombstone[] => listChangesById(email).filter(isTombstone),
    getSettings: (email: string): AccountSettings =>
      cloneAsJson(database.accountsByEmail.get(email)?.settings ?? { precisionRevision: 0 }),
  };
  return server;
}

export type FakeSharingServer = ReturnType<typeof createFakeSharingServer>;
