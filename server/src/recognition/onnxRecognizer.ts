import { availableParallelism } from 'node:os';
import { join, resolve } from 'node:path';
import pRetry from 'p-retry';
import type { Logger } from 'pino';
import { createCascade } from './cascade.ts';
import { createInferenceQueue } from './inferenceQueue.ts';
import { createModelProcess, type ModelProcess } from './modelProcess.ts';
import { MODELS, type Model } from './models.ts';
import type { Recognizer } from './recognizer.ts';
import { ensureWeights } from './weightsDownload.ts';

interface OnnxRecognizerOptions {
  logger: Logger;
  /** Where the publishers' weights are read from, and downloaded to when absent. */
  modelDirectory?: string;
  /** Never downloads or loads another model. */
  builtInOnly?: boolean;
  hubUrl?: string;
  threadCount?: number;
}

const DEFAULT_MODEL_DIRECTORY = join(import.meta.dirname, '../../../.cache/models');
const MAX_THREAD_COUNT = 4;
const MAX_RETRY_DELAY_MS = 60 * 60_000;

/** Resolves once the built-in model answers. The other models join it as their weights load. */
export async function createOnnxRecognizer({
  logger,
  modelDirectory = DEFAULT_MODEL_DIRECTORY,
  builtInOnly = false,
  hubUrl = 'https://huggingface.co',
  threadCount = Math.min(MAX_THREAD_COUNT, availableParallelism()),
}: OnnxRecognizerOptions): Promise<Recognizer> {
  function createProcess(model: Model): ModelProcess {
    const weightsDirectory = model.weights && resolve(modelDirectory, model.weights.repository);
    return createModelProcess({ model, threadCount, weightsDirectory });
  }

  const builtInProcess = createProcess(MODELS[0]);
  const laterProcesses = builtInOnly ? [] : MODELS.slice(1).map(createProcess);
  const processes = [builtInProcess, ...laterProcesses] as const;
  const cascade = createCascade(processes, logger);
  const queue = createInferenceQueue();
  const shutdown = new AbortController();
  const { signal: shutdownSignal } = shutdown;

  /** Always rejects: when the download or the load fails, or when the worker exits. */
  async function serveModel(modelProcess: ModelProcess): Promise<never> {
    const { name, weights } = modelProcess.model;
    if (weights) {
      const url = `${hubUrl}/${weights.repository}/resolve/${weights.revision}/${weights.sourceFileName}`;
      const path = resolve(modelDirectory, weights.repository, weights.fileName);
      await ensureWeights({
        ...weights,
        url,
        path,
        logger: logger.child({ model: name }),
        signal: shutdownSignal,
      });
    }
    await modelProcess.waitUntilReady();
    logger.info(`${name} model is loaded`);
    throw await modelProcess.waitForExit();
  }

  async function serveModelUntilShutdown(modelProcess: ModelProcess): Promise<void> {
    const { name } = modelProcess.model;
    try {
      await pRetry(() => serveModel(modelProcess), {
        retries: Infinity,
        factor: 4,
        maxTimeout: MAX_RETRY_DELAY_MS,
        signal: shutdownSignal,
        onFailedAttempt({ error, attemptNumber }) {
          shutdownSignal.throwIfAborted();
          logger.warn({ err: error, attemptNumber }, `${name} model is unavailable; using a faster one`);
        },
      });
    } catch (error) {
      if (!shutdownSignal.aborted) logger.error({ err: error }, `${name} model will not be retried`);
    }
  }

  await builtInProcess.waitUntilReady();
  const serving = Promise.all(laterProcesses.map(serveModelUntilShutdown));

  return {
    getModelName() {
      const missingIndex = laterProcesses.findIndex((modelProcess) => !modelProcess.isReady());
      // `processes` is offset by one, so this is the model before the missing one, or the last.
      return (processes.at(missingIndex) ?? builtInProcess).model.name;
    },
    identify: (photo, speciesIds, signal) =>
      queue.runTask((getLoad) => cascade.identify({ photo, speciesIds, getLoad, signal }), signal),
    async close() {
      shutdown.abort();
      await queue.waitForQueuedTasks();
      await Promise.all([...processes.map((modelProcess) => modelProcess.close()), serving]);
    },
  };
}
