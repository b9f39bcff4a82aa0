import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import type { Model } from './models.ts';
import { PhotoDecodeError } from './recognizer.ts';

export interface ModelOptions {
  model: Model;
  threadCount: number;
  /** Holds the external data that the graphs address, if they have any. */
  weightsDirectory?: string;
}

/** Tensors of shape 1 x N, by name. */
export type Vectors = Record<string, { data: Float32Array }>;

export interface WorkerRequest {
  photo: Uint8Array;
  /** The outputs of the earlier models for this photo. */
  inputs: Vectors;
}

export type WorkerReply = { outputs: Vectors } | { errorMessage: string; isDecodeError: boolean };

export interface ModelProcess {
  model: Model;
  isReady(): boolean;
  /** Starts the worker unless it is running. */
  waitUntilReady(): Promise<void>;
  /** Resolves with the cause. */
  waitForExit(): Promise<Error>;
  /** Calls must not overlap. */
  runModel(request: WorkerRequest): Promise<Vectors>;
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

/** Runs a model in a child process, because ONNX Runtime blocks its calling thread while it loads and runs. */
export function createModelProcess(options: ModelOptions): ModelProcess {
  let worker: Worker | undefined;
  let readyWorker: Worker | undefined;
  let isClosed = false;

  async function getReadyWorker(): Promise<Worker> {
    if (isClosed) throw new Error(`model "${options.model.name}" is closed`);
    if (!worker || worker.exitSignal.aborted) worker = startWorker(options);
    await worker.ready;
    readyWorker = worker;
    return worker;
  }

  async function waitForExit(): Promise<Error> {
    if (worker && !worker.exitSignal.aborted) await once(worker.exitSignal, 'abort');
    return worker?.exitSignal.reason as Error;
  }

  return {
    model: options.model,
    isReady: () => readyWorker?.exitSignal.aborted === false,
    async waitUntilReady() {
      await getReadyWorker();
    },
    waitForExit,
    async runModel(request) {
      const { child, exitSignal } = await getReadyWorker();
      child.send(request);
      const [reply] = (await once(child, 'message', { signal: exitSignal })) as [WorkerReply];
      if ('outputs' in reply) return reply.outputs;
      throw reply.isDecodeError ? new PhotoDecodeError(reply.errorMessage) : new Error(reply.errorMessage);
    },
    async close() {
      isClosed = true;
      worker?.child.kill('SIGKILL');
      await waitForExit();
    },
  };
}
