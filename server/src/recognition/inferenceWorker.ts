// Entry point of the child process that runs one model. See modelProcess.ts.
import { readFile } from 'node:fs/promises';
import { InferenceSession, Tensor } from 'onnxruntime-node';
import type { ModelOptions, WorkerReply } from './modelProcess.ts';
import { INPUT_SIZE_PX, preprocessPhoto } from './preprocess.ts';
import { PhotoDecodeError } from './recognizer.ts';

// Signals reach the whole process group, but the server must drain its requests before it disconnects us.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);

const { modelName, threadCount, weightsDirectory } = JSON.parse(process.argv[2] ?? '') as ModelOptions;

async function createSession(fileName: string, options: InferenceSession.SessionOptions) {
  const graph = await readFile(new URL(`../../models/${modelName}/${fileName}`, import.meta.url));
  return InferenceSession.create(graph, options);
}

const encoder = await createSession('encoder.onnx', {
  intraOpNumThreads: threadCount,
  ...(weightsDirectory && {
    extra: { session: { model_external_initializers_file_folder_path: weightsDirectory } },
  }),
});
const head = await createSession('head.onnx', { intraOpNumThreads: 1 });

async function scorePhoto(photo: Uint8Array): Promise<WorkerReply> {
  try {
    const pixels = new Tensor('uint8', await preprocessPhoto(photo), [1, INPUT_SIZE_PX, INPUT_SIZE_PX, 3]);
    const { scores } = await head.run(await encoder.run({ pixels }));
    return { scores: scores?.data as Float32Array };
  } catch (error) {
    return { errorMessage: String(error), isDecodeError: error instanceof PhotoDecodeError };
  }
}

function sendToServer(message: WorkerReply | 'ready'): void {
  if (process.connected) process.send?.(message);
}

process.on('message', (photo: Uint8Array) => void scorePhoto(photo).then(sendToServer));
sendToServer('ready');
