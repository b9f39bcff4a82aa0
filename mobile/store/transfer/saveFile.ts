import { formatCaptureTime, toTimestamp } from '@leafmark/domain/finds';
import type { FileProducer } from '../../services/storeServices';
import { StoreError } from '../core/errors';
import type { Thunk } from '../core/thunk';
import { TransferStoppedError } from './transferSlice';

const MIME_TYPES = { csv: 'text/csv', geojson: 'application/geo+json', zip: 'application/zip' };

/** Opens the share sheet on phones, and downloads the file on web. Does neither if `produce` is stopped. */
export function saveFile(stem: string, extension: keyof typeof MIME_TYPES, produce: FileProducer): Thunk {
  return async (_dispatch, _getState, { clock, fileTransfer }) => {
    const now = { createdAt: toTimestamp(clock.getTimeMs()), utcOffsetMinutes: clock.getUtcOffsetMinutes() };
    const name = `${stem}-${formatCaptureTime(now, 'YYYY-MM-DD')}.${extension}`;
    try {
      await fileTransfer.save({ name, mimeType: MIME_TYPES[extension] }, produce);
    } catch (error) {
      if (!(error instanceof TransferStoppedError)) throw new StoreError('exportFailed', error);
    }
  };
}
