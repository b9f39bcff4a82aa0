import { availableParallelism } from 'node:os';
import { join, resolve } from 'node:path';
import { createIdentifyReply } from '@leafmark/domain/api';
import pRetry from 'p-retry';
import type { Logger } from 'pino';
import weights from '../../models/large/weights.json' with { type: 'json' };
import builtInManifest from '../../models/built-in/model.json' with { type: 'json' };
import largeManifest from '../../models/large/model.json' with { type: 'json' };
import { createInferenceQueue } from './inferenceQueue.ts';
import { createModelProcess } from './modelProcess.ts';
import type { Recognizer } from './recognizer.ts';
import { ensureWeights } from './weightsDownload.ts';

interface OnnxRecognizerOptions {
  logger: Logger;
  /** Where the large model's weights are read from, and downloaded to when absent. */
  modelDirectory?: string;
  /** Never downloads or loads the large model. */
  builtInOnly?: boolean;
  hubUrl?: string;
  threadCount?: number;
}

const DEFAULT_MODEL_DIRECTORY = join(import.meta.dirname, '../../../.cache/models');
const MAX_THREAD_COUNT = 4;
const MAX_RETRY_DELAY_MS = 60 * 60_000;

/** Resolves once the built-in model answers. The large model replaces it when its weights have loaded. */
export async function createOnnxRecognizer({
  logger,
  modelDirectory = DEFAULT_MODEL_DIRECTORY,
  builtInOnly = false,
  hubUrl = 'https://huggingface.co',
  threadCount = Math.min(MAX_THREAD_COUNT, availableParallelism()),
}: OnnxRecognizerOptions): Promise<Recognizer> {
  const weightsDirectory = resolve(modelDirectory, weights.repository);
  const builtInModel = createModelProcess({ modelName: 'built-in', threadCount });
  const largeModel = createModelProcess({ modelName: 'large', threadCount, weightsDirectory });
  const queue = createInferenceQueue();
  const shutdown = new AbortController();
  let activeModel = builtInModel;

  async function activateLargeModel(): Promise<void> {
    const url = `${hubUrl}/${weights.repository}/resolve/${weights.revision}/${weights.fileName}`;
    const path = join(weightsDirectory, weights.fileName);
    await ensureWeights({ ...weights, url, path, logger, signal: shutdown.signal });
    await largeModel.waitUntilReady();
    activeModel = largeModel;
    logger.info('large model is active');
    await queue.waitForQueuedTasks();
    await builtInModel.close();
  }

  async function retryActivationUntilShutdown(): Promise<void> {
    try {
      await pRetry(activateLargeModel, {
        retries: Infinity,
        factor: 4,
        maxTimeout: MAX_RETRY_DELAY_MS,
        signal: shutdown.signal,
        onFailedAttempt({ error, attemptNumber }) {
          shutdown.signal.throwIfAborted();
          logger.warn({ err: error, attemptNumber }, 'large model is unavailable; using the built-in model');
        },
      });
    } catch (error) {
      if (!shutdown.signal.aborted) logger.error({ err: error }, 'large model will not be retried');
    }
  }

  await builtInModel.waitUntilReady();
  const activation = builtInOnly ? undefined : retryActivationUntilShutdown();

  return {
    getModelName: () => activeModel.modelName,
    async identify(photo, speciesIds, signal) {
      const scores = await queue.runTask(() => activeModel.scorePhoto(photo), signal);
      const manifest = activeModel === largeModel ? largeManifest : builtInManifest;
      return createIdentifyReply({ scores: { data: scores } }, manifest, speciesIds);
    },
    async close() {
      shutdown.abort();
      await queue.waitForQueuedTasks();
      await Promise.all([builtInModel.close(), largeModel.close(), activation]);
    },
  };
}
