import { createIdentifyReply, type IdentifyReply, type ModelManifest } from '@leafmark/domain/api';
import type { RgbImage } from '@leafmark/domain/preprocessing';
import { env, InferenceSession, Tensor } from 'onnxruntime-web/wasm';
import type { ModelFileName } from './modelFiles';
import { createEncoderInput } from './preprocessPhoto';

/** Defined by tools/workers. */
declare const MODEL_MANIFEST: ModelManifest;

/** The caller owns the returned buffer, and detaches it. */
export type ReadModelFile = (name: ModelFileName) => Promise<Uint8Array>;
export type IdentifyImage = (image: RgbImage) => Promise<IdentifyReply>;

/** 256 MB. */
const MAX_HEAP_PAGES = 4096;

/**
 * ONNX Runtime reserves 4 GB of shared memory, which iPhones refuse, and has no option for it.
 * No other code shares this Worker's or WebView's globals.
 */
function limitHeapSize(): void {
  WebAssembly.Memory = new Proxy(WebAssembly.Memory, {
    construct: (Memory, [descriptor]: [WebAssembly.MemoryDescriptor]) =>
      new Memory({ ...descriptor, maximum: Math.min(descriptor.maximum ?? Infinity, MAX_HEAP_PAGES) }),
  });
}

/** Frees the memory at once, whatever still refers to it. Safari before 17.4 has no `transfer`. */
function releaseBytes({ buffer }: Uint8Array): void {
  (buffer as { transfer?: (byteLength: number) => unknown }).transfer?.(0);
}

async function createSession(bytes: Uint8Array): Promise<InferenceSession> {
  const session = await InferenceSession.create(bytes);
  releaseBytes(bytes);
  return session;
}

export async function loadModel(readFile: ReadModelFile): Promise<IdentifyImage> {
  limitHeapSize();
  // Threads need cross-origin isolation, which would block the encyclopedia's images.
  env.wasm.numThreads = 1;
  const runtimeBytes = await readFile('runtime');
  env.wasm.wasmBinary = runtimeBytes;
  // The small session comes first, so that a device that cannot run it does not download the encoder.
  const head = await createSession(await readFile('head'));
  // The first session has compiled the runtime, which would otherwise keep its binary for good.
  releaseBytes(runtimeBytes);
  const encoder = await createSession(await readFile('encoder'));
  const [inputMetadata] = encoder.inputMetadata as [InferenceSession.TensorValueMetadata];
  const inputSizePx = Number(inputMetadata.shape[1]);

  return async (image) => {
    const input = await createEncoderInput(image, inputSizePx);
    const pixels = new Tensor('uint8', input, [1, inputSizePx, inputSizePx, 3]);
    return createIdentifyReply(await head.run(await encoder.run({ pixels })), MODEL_MANIFEST);
  };
}
