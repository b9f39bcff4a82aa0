import { timingSafeEqual } from 'node:crypto';
import { Router } from 'express';
import * as z from 'zod';
import { ApiError } from '../apiError.ts';
import type { Dependencies } from '../dependencies.ts';
import { getBearerTokenHash } from '../middleware/authentication.ts';
import { parseInput } from '../middleware/validation.ts';
import { writeArchive } from '../research/archive.ts';
import { computeSha256 } from '../secrets.ts';

/** Each export holds a pooled connection until its client has read the whole archive. */
const MAX_CONCURRENT_EXPORTS = 2;
const EXPORT_IDLE_TIMEOUT_MS = 120_000;

const photoKeySchema = z.guid();

export function createResearchRouter({ config, database, logger }: Dependencies): Router {
  const router = Router();
  if (!config.researchToken) return router;
  const researchTokenHash = computeSha256(config.researchToken);
  let activeExportCount = 0;

  router.get('/research/occurrences.zip', async (request, response) => {
    if (!timingSafeEqual(getBearerTokenHash(request), researchTokenHash)) {
      throw new ApiError('unauthorized', 'bearer token is not RESEARCH_TOKEN');
    }
    if (activeExportCount >= MAX_CONCURRENT_EXPORTS) {
      throw new ApiError('server_busy', `${activeExportCount} exports are in progress`, {
        retryAfterSeconds: 60,
      });
    }
    const publication = {
      publicUrl: config.publicUrl ?? `${request.protocol}://${request.host}`,
      contactEmail: config.mailFrom.address,
    };
    activeExportCount += 1;
    try {
      await database.occurrences.readSnapshot((snapshot) => {
        response.attachment('occurrences.zip').setTimeout(EXPORT_IDLE_TIMEOUT_MS).flushHeaders();
        return writeArchive(snapshot, publication, response);
      });
    } catch (err) {
      if (!response.headersSent) throw err;
      logger.warn({ err }, 'export interrupted');
      response.destroy();
    } finally {
      activeExportCount -= 1;
    }
  });

  // Aggregators fetch images without credentials, so the random key is the only secret.
  router.get('/research/photos/:key.jpg', async (request, response) => {
    const jpeg = await database.photos.getPhotoByKey(
      parseInput(photoKeySchema, request.params.key, 'path.key'),
    );
    if (!jpeg) throw new ApiError('not_found', 'photo does not exist or is no longer shared');
    response.set({ 'Cross-Origin-Resource-Policy': 'cross-origin', 'Access-Control-Allow-Origin': '*' });
    response.type('jpeg').send(jpeg);
  });

  return router;
}
