import {
  accountSettingsSchema,
  changePageSchema,
  conflictReplySchema,
  errorReplySchema,
  identifyReplySchema,
  photoReplySchema,
  remoteFindSchema,
  tombstoneSchema,
  verifyReplySchema,
} from '@leafmark/domain/api';
import { SPECIES } from '@leafmark/domain/catalogue';
import * as z from 'zod/mini';
import { ApiError, ConflictError } from './apiError';
import { getRetryAfterMs } from './getRetryAfterMs';
import { runWithTimeout, TimeoutError } from './runWithTimeout';
import type { ApiClient } from './storeServices';

const REQUEST_TIMEOUT_MS = 15_000;
/** Allows a 400 KB photo through a weak mobile signal. */
const PHOTO_TIMEOUT_MS = 60_000;

interface ApiRequest<T> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  token?: string;
  json?: unknown;
  form?: FormData;
  timeoutMs?: number;
  readReply: (response: Response) => Promise<T> | T;
}

async function parseReply<T>(response: Response, schema: z.ZodMiniType<T>): Promise<T | undefined> {
  if (!response.headers.get('content-type')?.includes('json')) return undefined;
  return schema.safeParse(await response.json()).data;
}

// A captive portal answers any request with 200 and a web page, so each reader checks what it received.
function createInvalidReplyError(response: Response): ApiError {
  return new ApiError(
    'invalid_reply',
    `Unexpected reply with status ${response.status} from ${response.url}`,
  );
}

function createJsonReader<T>(schema: z.ZodMiniType<T>) {
  return async (response: Response): Promise<T> => {
    const reply = await parseReply(response, schema);
    if (reply === undefined) throw createInvalidReplyError(response);
    return reply;
  };
}

function expectNoContent(response: Response): void {
  if (response.status !== 204) throw createInvalidReplyError(response);
}

async function readJpeg(response: Response): Promise<Uint8Array<ArrayBuffer>> {
  if (!response.headers.get('content-type')?.startsWith('image/jpeg'))
    throw createInvalidReplyError(response);
  return new Uint8Array(await response.arrayBuffer());
}

async function readError(response: Response): Promise<ApiError> {
  const { status } = response;
  const reply = await parseReply(response, z.union([conflictReplySchema, errorReplySchema]));
  if (reply && 'current' in reply) return new ConflictError(reply.current);
  const retryAfterMs = getRetryAfterMs(response);
  return new ApiError(reply?.error.code ?? 'invalid_reply', reply?.error.message ?? `HTTP status ${status}`, {
    status,
    retryAfterMs,
  });
}

/** Expo's fetch rejects React Native's `{ uri }` parts; `photo` must implement Blob. */
function createPhotoForm(photo: Blob, fields: Record<string, string> = {}): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('photo', photo, 'photo.jpg');
  return form;
}

/** `apiUrl` may be empty on web, for the page's own origin. */
export function createApiClient(apiUrl: string): ApiClient {
  const baseUrl = apiUrl.replace(/\/+$/, '');

  async function sendRequest<T>(request: ApiRequest<T>): Promise<T> {
    const { method, path, token, json, form, timeoutMs = REQUEST_TIMEOUT_MS, readReply } = request;
    try {
      return await runWithTimeout(timeoutMs, async (signal) => {
        const response = await fetch(baseUrl + path, {
          method,
          headers: {
            ...(token !== undefined && { Authorization: `Bearer ${token}` }),
            ...(json !== undefined && { 'Content-Type': 'application/json' }),
          },
          body: json === undefined ? form : JSON.stringify(json),
          signal,
        });
        if (!response.ok) throw await readError(response);
        return readReply(response);
      });
    } catch (cause) {
      if (cause instanceof ApiError) throw cause;
      throw cause instanceof TimeoutError
        ? new ApiError('timeout', `${method} ${path} timed out after ${timeoutMs} ms`)
        : new ApiError('network', `${method} ${path} failed before a complete reply`, { cause });
    }
  }

  return {
    identify(photo) {
      const species = SPECIES.map(({ id, commonName, scientificName }) => ({
        id,
        commonName,
        scientificName,
      }));
      return sendRequest({
        method: 'POST',
        path: '/identify',
        form: createPhotoForm(photo, { species: JSON.stringify(species) }),
        readReply: createJsonReader(identifyReplySchema),
      });
    },
    requestCode: (email) =>
      sendRequest({ method: 'POST', path: '/auth/email', json: { email }, readReply: expectNoContent }),
    verifyCode: (email, code) =>
      sendRequest({
        method: 'POST',
        path: '/auth/verify',
        json: { email, code },
        readReply: createJsonReader(verifyReplySchema),
      }),
    logOut: (token) =>
      sendRequest({ method: 'POST', path: '/auth/logout', token, readReply: expectNoContent }),
    putFind: (token, findId, find) =>
      sendRequest({
        method: 'PUT',
        path: `/finds/${findId}`,
        token,
        json: find,
        readReply: createJsonReader(remoteFindSchema),
      }),
    uploadPhoto: (token, findId, photo, baseRevision) =>
      sendRequest({
        method: 'POST',
        path: `/finds/${findId}/photo?baseRevision=${baseRevision}`,
        token,
        form: createPhotoForm(photo),
        timeoutMs: PHOTO_TIMEOUT_MS,
        readReply: createJsonReader(photoReplySchema),
      }),
    listChanges: (token, since) =>
      sendRequest({
        method: 'GET',
        path: `/finds?since=${since}`,
        token,
        readReply: createJsonReader(changePageSchema),
      }),
    downloadPhoto: (token, findId) =>
      sendRequest({
        method: 'GET',
        path: `/finds/${findId}/photo`,
        token,
        timeoutMs: PHOTO_TIMEOUT_MS,
        readReply: readJpeg,
      }),
    withdrawFind: (token, findId, reason, baseRevision) =>
      sendRequest({
        method: 'DELETE',
        path: `/finds/${findId}?reason=${reason}&baseRevision=${baseRevision}`,
        token,
        readReply: createJsonReader(tombstoneSchema),
      }),
    updateSettings: (token, change) =>
      sendRequest({
        method: 'PATCH',
        path: '/me',
        token,
        json: change,
        readReply: createJsonReader(accountSettingsSchema),
      }),
    deleteAccount: (token) =>
      sendRequest({ method: 'DELETE', path: '/me', token, readReply: expectNoContent }),
  };
}
