import { createIdentifyReply, getDecisiveScore, type IdentifyReply } from '@leafmark/domain/api';
import type { Logger } from 'pino';
import type { QueueLoad } from './inferenceQueue.ts';
import { createLoadShedder } from './loadShedding.ts';
import type { ModelProcess, Vectors } from './modelProcess.ts';

interface CascadeRequest {
  photo: Uint8Array;
  speciesIds: readonly string[];
  getLoad: () => QueueLoad;
  signal?: AbortSignal;
}

/** Runs the first model, then each later one while it is loaded, needed and affordable. Calls must not overlap. */
export function createCascade(processes: readonly [ModelProcess, ...ModelProcess[]], logger: Logger) {
  const [firstProcess, ...laterProcesses] = processes;
  const shedder = createLoadShedder();

  async function runTimedModel(modelProcess: ModelProcess, photo: Uint8Array, inputs: Vectors) {
    const startTime = performance.now();
    const outputs = await modelProcess.runModel({ photo, inputs });
    shedder.recordDuration(processes.indexOf(modelProcess), performance.now() - startTime);
    return { ...inputs, ...outputs };
  }

  return {
    async identify({ photo, speciesIds, getLoad, signal }: CascadeRequest): Promise<IdentifyReply> {
      await firstProcess.waitUntilReady();
      let { model } = firstProcess;
      let outputs = await runTimedModel(firstProcess, photo, {});
      for (const [index, modelProcess] of laterProcesses.entries()) {
        signal?.throwIfAborted();
        if (!modelProcess.isReady()) break;
        if (getDecisiveScore(outputs) < (modelProcess.model.skipScore ?? Infinity)) {
          if (!shedder.canRunModel(index + 1, getLoad())) break;
          try {
            outputs = await runTimedModel(modelProcess, photo, outputs);
          } catch (error) {
            logger.error({ err: error, model: modelProcess.model.name }, 'model failed; using a faster one');
            break;
          }
        }
        ({ model } = modelProcess);
      }
      return createIdentifyReply(outputs, model, speciesIds);
    },
  };
}
