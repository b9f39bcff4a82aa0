import { type FindPage, sharedFindSchema } from '@leafmark/domain/api';
import { type Request, Router } from 'express';
import { ApiError } from '../apiError.ts';
import type { WriteRefusal } from '../db/revisions.ts';
import type { Dependencies } from '../dependencies.ts';
import { authenticateUser } from '../middleware/authentication.ts';
import { parseInput, parseJsonBody } from '../middleware/validation.ts';
import { stripJpegMetadata } from '../photos/jpeg.ts';
import { receivePhoto } from '../photos/upload.ts';
import {
  findParamsSchema,
  listFindsQuerySchema,
  savePhotoQuerySchema,
  withdrawFindQuerySchema,
} from './findQueries.ts';
import { createRefusalError } from './refusals.ts';

const FIND_PAGE_SIZE = 200;
const CHANGE_PAGE_SIZE = 500;

export function createFindsRouter({ database }: Dependencies): Router {
  /** Every query is keyed by the session's user, so another user's id addresses nothing. */
  async function resolveFindKey(request: Request) {
    const ownerId = await authenticateUser(request, database);
    return { ownerId, findId: parseInput(findParamsSchema, request.params, 'path').id };
  }

  async function createWriteError(refusal: WriteRefusal, ownerId: string, findId: string) {
    if (refusal !== 'revisionConflict') return createRefusalError(refusal);
    return createRefusalError(refusal, { current: await database.changes.getCurrentChange(ownerId, findId) });
  }

  const router = Router();

  router.get('/finds', async (request, response) => {
    const ownerId = await authenticateUser(request, database);
    const { since, cursor } = parseInput(listFindsQuerySchema, request.query, 'query');
    if (since === undefined) {
      const finds = await database.finds.listFinds(ownerId, cursor, FIND_PAGE_SIZE);
      response.json({ finds, nextCursor: finds[FIND_PAGE_SIZE - 1]?.id ?? null } satisfies FindPage);
      return;
    }
    const page = await database.changes.listChanges(ownerId, since, CHANGE_PAGE_SIZE);
    if (typeof page === 'string') throw createRefusalError(page);
    response.json(page);
  });

  router.put('/finds/:id', parseJsonBody, async (request, response) => {
    const { ownerId, findId } = await resolveFindKey(request);
    const find = parseInput(sharedFindSchema, request.body, 'body');
    const result = await database.finds.saveFind(ownerId, findId, find);
    if (typeof result === 'string') throw await createWriteError(result, ownerId, findId);
    response.json(result);
  });

  router.delete('/finds/:id', async (request, response) => {
    const { ownerId, findId } = await resolveFindKey(request);
    const withdrawal = parseInput(withdrawFindQuerySchema, request.query, 'query');
    const result = await database.tombstones.withdrawFind(ownerId, findId, withdrawal);
    if (typeof result === 'string') throw await createWriteError(result, ownerId, findId);
    if (withdrawal.baseRevision === undefined) response.status(204).end();
    else response.json(result);
  });

  router.post('/finds/:id/photo', async (request, response) => {
    const { ownerId, findId } = await resolveFindKey(request);
    const { baseRevision } = parseInput(savePhotoQuerySchema, request.query, 'query');
    const jpeg = await stripJpegMetadata(await receivePhoto(request, response));
    const result = await database.photos.savePhoto(ownerId, findId, jpeg, baseRevision);
    if (typeof result === 'string') throw await createWriteError(result, ownerId, findId);
    response.json(result);
  });

  router.get('/finds/:id/photo', async (request, response) => {
    const { ownerId, findId } = await resolveFindKey(request);
    const jpeg = await database.photos.getPhoto(ownerId, findId);
    if (!jpeg) throw new ApiError('not_found', `Find ${findId} does not exist or has no photo`);
    response.type('jpeg').send(jpeg);
  });

  return router;
}
