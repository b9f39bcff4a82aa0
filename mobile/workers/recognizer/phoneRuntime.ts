// Entry point of the script that a phone's WebView runs. Its exports become the global `phoneRuntime`.
import type { MessageListener } from '../../services/recognizer/protocol';
import type { ModelFileName, ModelFiles } from './modelFiles';
import { serveModel } from './serveModel';

/** Defined by tools/workers. */
declare const MODEL_FILES: ModelFiles;

const SCRIPT_URL = (document.currentScript as HTMLScriptElement).src;
let receivedChunk = '';
let handlePhoto: ((photo: Blob) => void) | undefined;

function decodeBase64(base64: string): Uint8Array<ArrayBuffer> {
  const text = atob(base64);
  const bytes = new Uint8Array(text.length);
  for (let index = 0; index < text.length; index++) bytes[index] = text.charCodeAt(index);
  return bytes;
}

function runScript(path: string): Promise<unknown> {
  const script = document.createElement('script');
  script.src = new URL(path, SCRIPT_URL).href;
  return new Promise((resolve, reject) => {
    script.onload = resolve;
    script.onerror = () => reject(new Error(`${script.src} did not load`));
    document.head.append(script);
  }).finally(() => script.remove());
}

/** iOS lets a `file://` page run scripts but not fetch files, so each file is a series of scripts. */
async function readChunkedFile(name: ModelFileName, onProgress: () => void): Promise<Uint8Array> {
  const { path, byteCount } = MODEL_FILES[name];
  const bytes = new Uint8Array(byteCount);
  for (let offset = 0; offset < byteCount;) {
    await runScript(`${path}.${offset}.js`);
    if (!receivedChunk) throw new Error(`${path} has no data at offset ${offset}`);
    const chunk = decodeBase64(receivedChunk);
    receivedChunk = '';
    bytes.set(chunk, offset);
    offset += chunk.length;
    onProgress();
  }
  return bytes;
}

/** Called by each chunk's script. */
export function receiveChunk(base64: string): void {
  receivedChunk = base64;
}

export function startModel(sendMessage: MessageListener): void {
  handlePhoto = serveModel(
    (name) => readChunkedFile(name, () => sendMessage({ type: 'loadProgress' })),
    (message) => {
      sendMessage(message);
      if (message.type === 'ready') sendMessage({ type: 'readyOffline' });
    },
  );
}

export function identifyPhoto(base64: string): void {
  handlePhoto?.(new Blob([decodeBase64(base64)], { type: 'image/jpeg' }));
}
