// Entry point of the child process that runs one model. See modelProcess.ts.
import { readFile } from 'node:fs/promises';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import type { ModelOptions, Vectors, WorkerReply, WorkerRequest } from './modelProcess.ts';
import { preprocessPhoto } from './preprocess.ts';
import { PhotoDecodeError } from './recognizer.ts';

// Signals reach the whole process group, but the server must drain its requests before it disconnects us.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);

const { model, threadCount, weightsDirectory } = JSON.parse(process.argv[2] ?? '') as ModelOptions;

const sessions: InferenceSession[] = [];
for (const fileName of model.graphFiles) {
  const graph = await readFile(new URL(`../../models/${model.name}/${fileName}`, import.meta.url));
  const session = {
    // Idle threads would otherwise spin on the cores that the next graph needs.
    force_spinning_stop: '1',
    ...(weightsDirectory && { model_external_initializers_file_folder_path: weightsDirectory }),
  };
  sessions.push(await InferenceSession.create(graph, { intraOpNumThreads: threadCount, extra: { session } }));
}

async function runModel({ photo, inputs }: WorkerRequest): Promise<Vectors> {
  const sizePx = model.inputSizePx;
  const tensors: Record<string, Tensor> = {
    pixels: new Tensor('uint8', await preprocessPhoto(photo, sizePx), [1, sizePx, sizePx, 3]),
  };
  for (const [name, { data }] of Object.entries(inputs)) tensors[name] = new Tensor(data, [1, data.length]);
  let outputs: InferenceSession.ReturnType = {};
  for (const session of sessions) {
    outputs = await session.run(tensors);
    Object.assign(tensors, outputs);
  }
  return Object.fromEntries(
    Object.entries(outputs).map(([name, { data }]) => [name, { data: data as Float32Array }]),
  );
}

function sendToServer(message: WorkerReply | 'ready'): void {
  if (process.connected) process.send?.(message);
}

process.on('message', (request: WorkerRequest) => {
  runModel(request).then(
    (outputs) => sendToServer({ outputs }),
    (error) =>
      sendToServer({ errorMessage: String(error), isDecodeError: error instanceof PhotoDecodeError }),
  );
});
sendToServer('ready');
