import {
  API_ERROR_STATUSES,
  sharedFindSchema,
  type ApiErrorCode,
  type RemoteFind,
} from '@leafmark/domain/api';
import type { Candidate } from '@leafmark/domain/recognition';
import { ApiError } from '../../mobile/services/apiError.ts';
import type { ApiClient } from '../../mobile/services/storeServices.ts';

export const FAKE_SIGN_IN_CODE = '123456';

type Method = keyof ApiClient;
/** `lostReply` applies the request and then fails as `network`. */
export type FakeFailure = ApiErrorCode | 'network' | 'timeout' | 'lostReply';

interface FakeAccount {
  userId: string;
  email: string;
  finds: Map<string, RemoteFind>;
  photos: Map<string, Uint8Array<ArrayBuffer>>;
  deletedVersions: Map<string, string>;
}

function createError(failure: FakeFailure): ApiError {
  if (failure === 'lostReply') return createError('network');
  const status = failure === 'network' || failure === 'timeout' ? undefined : API_ERROR_STATUSES[failure];
  return new ApiError(failure, `Fake failure: ${failure}`, { status });
}

/** An in-memory API that follows the server's rules and fails on demand. */
export function createFakeSharingServer() {
  const accountsByEmail = new Map<string, FakeAccount>();
  const sessions = new Map<string, { account: FakeAccount; isExpired: boolean }>();
  const failures: { method: Method | 'any'; failure: FakeFailure }[] = [];
  const pauses = new Map<Method, Promise<void>>();
  let sequenceNumber = 0;

  function authenticate(token: string): FakeAccount {
    const session = sessions.get(token);
    if (!session || accountsByEmail.get(session.account.email) !== session.account)
      throw createError('unauthorized');
    if (session.isExpired) throw createError('session_expired');
    return session.account;
  }

  const handlers: {
    [M in Method]: (
      ...args: Parameters<ApiClient[M]>
    ) => ReturnType<ApiClient[M]> | Awaited<ReturnType<ApiClient[M]>>;
  } = {
    identify: () => server.candidates,
    requestCode() {},
    verifyCode(email, code) {
      if (code !== FAKE_SIGN_IN_CODE) throw createError('invalid_code');
      const account: FakeAccount = accountsByEmail.get(email) ?? {
        userId: `user-${++sequenceNumber}`,
        email,
        finds: new Map(),
        photos: new Map(),
        deletedVersions: new Map(),
      };
      accountsByEmail.set(email, account);
      const token = `token-${++sequenceNumber}`;
      sessions.set(token, { account, isExpired: false });
      return { token, userId: account.userId, displayLabel: email };
    },
    logOut(token) {
      sessions.set(token, { account: authenticate(token), isExpired: true });
    },
    putFind(token, findId, body) {
      const { finds, deletedVersions } = authenticate(token);
      const { data: find } = sharedFindSchema.safeParse(JSON.parse(JSON.stringify(body)));
      if (!find) throw createError('invalid_request');
      if (find.updatedAt <= (deletedVersions.get(findId) ?? '')) throw createError('find_deleted');
      const stored = finds.get(findId);
      if (stored && stored.updatedAt > find.updatedAt) return stored;
      if (stored?.updatedAt === find.updatedAt && stored.locationPrecision === 'km1') return stored;
      const remote = { ...find, id: findId, photoRemoteKey: stored?.photoRemoteKey };
      finds.set(findId, remote);
      return remote;
    },
    async uploadPhoto(token, findId, photo) {
      const bytes = new Uint8Array(await photo.arrayBuffer());
      const { finds, photos } = authenticate(token);
      const stored = finds.get(findId);
      if (!stored) throw createError('not_found');
      const photoRemoteKey = `photo-${findId}`;
      photos.set(findId, bytes);
      finds.set(findId, { ...stored, photoRemoteKey });
      return photoRemoteKey;
    },
    listFinds(token, cursor = '') {
      const remaining = server.getFinds(authenticate(token).email).filter(({ id }) => id > cursor);
      const finds = remaining.slice(0, server.pageSize);
      return { finds, nextCursor: remaining.length > finds.length ? (finds.at(-1)?.id ?? null) : null };
    },
    downloadPhoto(token, findId) {
      const photo = authenticate(token).photos.get(findId);
      if (!photo) throw createError('not_found');
      return photo;
    },
    deleteFind(token, findId, updatedAt) {
      const { finds, photos, deletedVersions } = authenticate(token);
      if ((finds.get(findId)?.updatedAt ?? '') > updatedAt) throw createError('find_modified');
      if (updatedAt > (deletedVersions.get(findId) ?? '')) deletedVersions.set(findId, updatedAt);
      finds.delete(findId);
      photos.delete(findId);
    },
    deleteAccount(token) {
      accountsByEmail.delete(authenticate(token).email);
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
    const reply = await (handlers[method] as (...args: unknown[]) => unknown)(...args);
    if (failure) throw createError(failure);
    return reply;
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
    expireSessions: (): void => sessions.forEach((session) => (session.isExpired = true)),
    hasAccount: (email: string): boolean => accountsByEmail.has(email),
    /** Sorted by id. */
    getFinds: (email: string): RemoteFind[] =>
      [...(accountsByEmail.get(email)?.finds.values() ?? [])].sort((first, second) =>
        first.id < second.id ? -1 : 1,
      ),
  };
  return server;
}

export type FakeSharingServer = ReturnType<typeof createFakeSharingServer>;
