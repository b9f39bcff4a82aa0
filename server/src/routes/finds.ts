import {
  type ApiErrorCode,
  deleteFindQuerySchema,
  type FindPage,
  findParamsSchema,
  listFindsQuerySchema,
  type SharedFind,
  sharedFindSchema,
  toSharedPosition,
} from '@leafmark/domain/api';
import { type Request, Router } from 'express';
import { ApiError } from '../apiError.ts';
import type { SaveRefusal } from '../db/finds.ts';
import type { Dependencies } from '../dependencies.ts';
import { authenticateUser } from '../middleware/authentication.ts';
import { parseInput, parseJsonBody } from '../middleware/validation.ts';
import { stripJpegMetadata } from '../photos/jpeg.ts';
import { receivePhoto } from '../photos/upload.ts';

const PAGE_SIZE = 200;

const ERRORS_BY_REFUSAL: Record<SaveRefusal, [ApiErrorCode, string]> = {
  deleted: ['find_deleted', 'Find was deleted at or after body.updatedAt; a newer version shares it again'],
  quotaExceeded: ['quota_exceeded', 'account has reached its quota of shared Finds'],
  ownerMissing: ['unauthorized', 'account was deleted'],
};

function enforcePrecision({ lat, lng, accuracyM, ...find }: SharedFind): SharedFind {
  if (lat === undefined || lng === undefined) return find;
  return { ...find, ...toSharedPosition({ lat, lng, accuracyM }, find.locationPrecision) };
}

export function createFindsRouter({ database }: Dependencies): Router {
  /** Every query is keyed by the session's user, so another user's id addresses nothing. */
  async function resolveFindKey(request: Request) {
    const ownerId = await authenticateUser(request, database);
    return { ownerId, findId: parseInput(findParamsSchema, request.params, 'path').id };
  }
  const router = Router();

  router.get('/finds', async (request, response) => {
    const ownerId = await authenticateUser(request, database);
    const { cursor } = parseInput(listFindsQuerySchema, request.query, 'query');
    const finds = await database.finds.listFinds(ownerId, cursor, PAGE_SIZE);
    response.json({ finds, nextCursor: finds[PAGE_SIZE - 1]?.id ?? null } satisfies FindPage);
  });

  router.put('/finds/:id', parseJsonBody, async (request, response) => {
    const { ownerId, findId } = await resolveFindKey(request);
    const find = enforcePrecision(parseInput(sharedFindSchema, request.body, 'body'));
    const result = await database.finds.saveFind(ownerId, findId, find);
    if (typeof result === 'string') throw new ApiError(...ERRORS_BY_REFUSAL[result]);
    response.json(result);
  });

  router.delete('/finds/:id', async (request, response) => {
    const { ownerId, findId } = await resolveFindKey(request);
    const { updatedAt } = parseInput(deleteFindQuerySchema, request.query, 'query');
    if (!(await database.finds.deleteFind(ownerId, findId, updatedAt)))
      throw new ApiError('find_modified', `Find ${findId} has a version newer than query.updatedAt`);
    response.status(204).end();
  });

  router.post('/finds/:id/photo', async (request, response) => {
    const { ownerId, findId } = await resolveFindKey(request);
    const jpeg = await stripJpegMetadata(await receivePhoto(request, response));
    const photoRemoteKey = await database.photos.savePhoto(ownerId, findId, jpeg);
    if (!photoRemoteKey)
      throw new ApiError('not_found', `Find ${findId} does not exist; PUT the record first`);
    response.json({ photoRemoteKey });
  });

  router.get('/finds/:id/photo', async (request, response) => {
    const { ownerId, findId } = await resolveFindKey(request);
    const jpeg = await database.photos.getPhoto(ownerId, findId);
    if (!jpeg) throw new ApiError('not_found', `Find ${findId} does not exist or has no photo`);
    response.type('jpeg').send(jpeg);
  });

  return router;
}
