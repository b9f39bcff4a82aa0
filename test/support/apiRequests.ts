import { randomUUID } from 'node:crypto';
import { errorReplySchema, findPageSchema, photoReplySchema, remoteFindSchema } from '@leafmark/domain/api';
import { SPECIES } from '@leafmark/domain/catalogue';
import sharp from 'sharp';
import type { TestServer } from './startTestServer.ts';

export function buildSharedFind(overrides: object = {}) {
  return {
    speciesId: 'quercus-robur',
    createdAt: '2025-06-01T10:00:00.000Z',
    updatedAt: '2025-06-01T10:05:00.000Z',
    locationPrecision: 'exact',
    ...overrides,
  };
}

export function createPlainImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'green' } });
}

export function createNoiseImage(width: number, height: number) {
  const noise = { type: 'gaussian', mean: 128, sigma: 60 } as const;
  return sharp({ create: { width, height, channels: 3, background: 'black', noise } });
}

export function buildPhotoForm(photo: Buffer, textParts: Record<string, string> = {}): FormData {
  const form = new FormData();
  form.set('photo', new Blob([new Uint8Array(photo)], { type: 'image/jpeg' }), 'leaf.jpg');
  for (const [name, text] of Object.entries(textParts)) form.set(name, text);
  return form;
}

export function buildIdentifyForm(photo: Buffer, species = SPECIES): FormData {
  const names = species.map(({ id, commonName, scientificName }) => ({ id, commonName, scientificName }));
  return buildPhotoForm(photo, { species: JSON.stringify(names) });
}

export async function readError(response: Response) {
  return { status: response.status, ...errorReplySchema.parse(await response.json()).error };
}

/** Signs a new user in and returns the sharing routes bound to that session. */
export async function createSignedInClient(server: TestServer) {
  const email = `${randomUUID()}@example.org`;
  const { token, userId } = await server.signIn(email);
  const sendRequest = (method: string, path: string, body?: unknown) =>
    server.sendRequest(method, path, { token, body });
  const putFind = (id: string, overrides?: object) =>
    sendRequest('PUT', `/finds/${id}`, buildSharedFind(overrides));
  const postPhoto = (id: string, photo: Buffer) =>
    sendRequest('POST', `/finds/${id}/photo`, buildPhotoForm(photo));

  async function saveFind(overrides?: object, id: string = randomUUID()) {
    return remoteFindSchema.parse(await (await putFind(id, overrides)).json());
  }

  async function saveFindWithPhoto(overrides?: object) {
    const find = await saveFind(overrides);
    const response = await postPhoto(find.id, await createPlainImage().jpeg().toBuffer());
    return { ...find, ...photoReplySchema.parse(await response.json()) };
  }

  async function listFinds(cursor?: string | null) {
    const response = await sendRequest('GET', cursor ? `/finds?cursor=${cursor}` : '/finds');
    return findPageSchema.parse(await response.json());
  }

  return { email, token, userId, sendRequest, putFind, postPhoto, saveFind, saveFindWithPhoto, listFinds };
}

export type SignedInClient = Awaited<ReturnType<typeof createSignedInClient>>;
