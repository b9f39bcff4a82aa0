import { Router } from 'express';
import { ApiError } from '../apiError.ts';
import type { Dependencies } from '../dependencies.ts';

export function createHealthRouter({ database, recognizer }: Dependencies): Router {
  return Router().get('/health', async (_request, response) => {
    await database.checkConnection().catch((cause: unknown) => {
      throw new ApiError('database_unavailable', 'database is unreachable', { cause });
    });
    response.json({ status: 'ok', model: recognizer.getModelName() });
  });
}
