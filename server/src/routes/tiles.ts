import { VECTOR_TILE_TYPE } from '@leafmark/domain/api';
import { Router } from 'express';
import * as z from 'zod';
import type { Dependencies } from '../dependencies.ts';
import { ApiError } from '../apiError.ts';
import { parseInput } from '../middleware/validation.ts';

const MAX_TILE_ZOOM = 24;

const indexSchema = z.coerce.number().int().min(0);
export const tileParamsSchema = z
  .object({ z: indexSchema.max(MAX_TILE_ZOOM), x: indexSchema, y: indexSchema })
  .refine((tile) => Math.max(tile.x, tile.y) < 2 ** tile.z, 'x and y must be less than 2^z');

/** Replies keep `no-store`: the app has its own cache, which it can erase, unlike the browser's. */
export function createTilesRouter({ tileArchive }: Dependencies): Router {
  return Router()
    .get('/tiles', (_request, response) => {
      if (tileArchive) response.json(tileArchive.tileset);
      else response.sendStatus(204);
    })
    .get('/tiles/:z/:x/:y.mvt', async (request, response) => {
      if (!tileArchive) throw new ApiError('not_found', 'this server has no street map');
      const params = parseInput(tileParamsSchema, request.params, 'params');
      const tile = await tileArchive.readTile(params.z, params.x, params.y);
      if (tile) response.type(VECTOR_TILE_TYPE).set('Content-Encoding', 'gzip').end(tile);
      else response.sendStatus(204);
    });
}
