import compression from 'compression';
import express, { type Express } from 'express';
import { ApiError } from './apiError.ts';
import type { Dependencies } from './dependencies.ts';
import { abandonOversizeBody } from './middleware/bodyLimit.ts';
import { createErrorHandler } from './middleware/errorHandler.ts';
import { createRequestLogger } from './middleware/requestLogger.ts';
import { createSecurityHeaders, disableCaching } from './middleware/securityHeaders.ts';
import { createAccountRouter } from './routes/account.ts';
import { createFindsRouter } from './routes/finds.ts';
import { createHealthRouter } from './routes/health.ts';
import { createIdentifyRouter } from './routes/identify.ts';
import { createOpenApiRouter } from './routes/openApi.ts';
import { createResearchRouter } from './routes/research.ts';
import { createTilesRouter } from './routes/tiles.ts';
import { createWebRouter } from './routes/web.ts';

export function createServer(dependencies: Dependencies): Express {
  const { config, logger, webDirectory } = dependencies;
  const app = express();
  app.set('trust proxy', config.trustProxy);
  app.use(createSecurityHeaders(config.publicUrl), disableCaching, abandonOversizeBody, compression());

  // These precede the request logger: probes are noise, and /identify and /tiles leave no record.
  app.use(
    createHealthRouter(dependencies),
    createIdentifyRouter(dependencies),
    createTilesRouter(dependencies),
  );

  app.use(createRequestLogger(logger));
  app.use(createFindsRouter(dependencies), createAccountRouter(dependencies));
  app.use(createResearchRouter(dependencies), createOpenApiRouter());
  if (webDirectory) app.use(createWebRouter(webDirectory));

  app.use((request) => {
    throw new ApiError('not_found', `no route for ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(logger));
  return app;
}
