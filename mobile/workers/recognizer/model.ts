import { createIdentifyReply, type IdentifyReply, type ModelManifest } from '@leafmark/domain/api';
import type { RgbImage } from '@leafmark/domain/preprocessing';
import { env, InferenceSession, Tensor } from 'onnxruntime-web/wasm';
import type { ModelFileName } from './modelFiles';
import { createEncoderInput } from './preprocessPhoto';

/** Defined by tools/workers. */
declare const MODEL_MANIFEST: ModelManifest;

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

export async function loadModel(readFile: ReadModelFile): Promise<IdentifyImage> {
  limitHeapSize();
  // Threads need cross-origin isolation, which would block the encyclopedia's images.
  env.wasm.numThreads = 1;
  env.wasm.wasmBinary = await readFile('runtime');
  // The small session comes first, so that a device that cannot run it does not download the encoder.
  const head = await InferenceSession.create(await readFile('head'));
  const encoder = await InferenceSession.create(await readFile('encoder'));
  const [inputMetadata] = encoder.inputMetadata as [InferenceSession.TensorValueMetadata];
  const inputSizePx = Number(inputMetadata.shape[1]);

  return async (image) => {
    const input = await createEncoderInput(image, inputSizePx);
    const pixels = new Tensor('uint8', input, [1, inputSizePx, inputSizePx, 3]);
    return createIdentifyReply(await head.run(await encoder.run({ pixels })), MODEL_MANIFEST);
  };
}
