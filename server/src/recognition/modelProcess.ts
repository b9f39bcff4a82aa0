import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { PhotoDecodeError } from './recognizer.ts';

export interface ModelOptions {
  /** Directory name under server/models. */
  modelName: 'built-in' | 'large';
  threadCount: number;
  /** Holds the external data that the encoder graph addresses, if it has any. */
  weightsDirectory?: string;
}

export type WorkerReply = { scores: Float32Array } | { errorMessage: string; isDecodeError: boolean };

export interface ModelProcess {
  modelName: string;
  waitUntilReady(): Promise<void>;
  /** Scores in the order of server/models/species.json. Calls must not overlap. */
  scorePhoto(photo: Uint8Array): Promise<Float32Array>;
  close(): Promise<void>;
}

interface Worker {
  child: ChildProcess;
  exitSignal: AbortSignal;
  ready: Promise<unknown>;
}

function startWorker(options: ModelOptions): Worker {
  const child = fork(new URL('inferenceWorker.ts', import.meta.url), [JSON.stringify(options)], {
    cwd: import.meta.dirname,
    execArgv: ['--import', 'tsx'],
    serialization: 'advanced',
  });
  const exit = new AbortController();
  child.on('error', (error) => exit.abort(error));
  child.on('exit', (code, signal) => exit.abort(new Error(`inference worker exited with ${code ?? signal}`)));
  return { child, exitSignal: exit.signal, ready: once(child, 'message', { signal: exit.signal }) };
}

/**
 * Runs a model in a child process, because ONNX Runtime blocks its calling thread while it loads and runs.
 * A worker that has crashed is restarted by the next call.
 */
export function createModelProcess(options: ModelOptions): ModelProcess {
  let worker: Worker | undefined;
  let isClosed = false;

  async function getReadyWorker(): Promise<Worker> {
    if (isClosed) throw new Error(`model "${options.modelName}" is closed`);
    if (!worker || worker.exitSignal.aborted) worker = startWorker(options);
    await worker.ready;
    return worker;
  }

  return {
    modelName: options.modelName,
    async waitUntilReady() {
      await getReadyWorker();
    },
    async scorePhoto(photo) {
      const { child, exitSignal } = await getReadyWorker();
      child.send(photo);
      const [reply] = (await once(child, 'message', { signal: exitSignal })) as [WorkerReply];
      if ('scores' in reply) return reply.scores;
      throw reply.isDecodeError ? new PhotoDecodeError(reply.errorMessage) : new Error(reply.errorMessage);
    },
    async close() {
      isClosed = true;
      if (!worker || worker.exitSignal.aborted) return;
      worker.child.kill('SIGKILL');
      await once(worker.exitSignal, 'abort');
    },
  };
}
