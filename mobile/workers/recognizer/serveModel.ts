import type { MessageListener } from '../../services/recognizer/protocol';
import { loadModel, type ReadModelFile } from './model';
import { DownloadError } from './modelFiles';
import { decodePhoto } from './preprocessPhoto';

const WARM_UP_IMAGE = { data: new Uint8Array(512 * 512 * 3), width: 512, height: 512 };

/** The runtime's side of the protocol. Starts loading, and returns the handler of each photo. */
export function serveModel(readFile: ReadModelFile, sendMessage: MessageListener): (photo: Blob) => void {
  const reportFailure = (error: unknown) =>
    sendMessage({ type: 'failure', reason: String(error), isTransient: error instanceof DownloadError });

  const pendingModel = loadModel(readFile);
  pendingModel
    // The first run is the slowest, because the engine optimizes WebAssembly only once it has run.
    .then((identifyImage) => identifyImage(WARM_UP_IMAGE))
    .then(() => sendMessage({ type: 'ready' }), reportFailure);

  return (photo) =>
    void decodePhoto(photo)
      .then(
        async (image) => sendMessage({ type: 'reply', reply: await (await pendingModel)(image) }),
        (error: unknown) => sendMessage({ type: 'photoError', reason: String(error) }),
      )
      .catch(reportFailure);
}
