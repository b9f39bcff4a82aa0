import { Router } from 'express';
import { buildOpenApiDocument } from '../openApi/document.ts';

export function createOpenApiRouter(): Router {
  const document = buildOpenApiDocument();
  return Router().get('/openapi.json', (_request, response) => {
    response.json(document);
  });
}
