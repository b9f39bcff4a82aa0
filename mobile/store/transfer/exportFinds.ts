// Not exported from the store's index, which would put the grid projections in the first screen's bundle.
import { formatCsv, formatGeoJson } from '@leafmark/domain/export';
import { formatCaptureTime, toTimestamp } from '@leafmark/domain/finds';
import type { Clock, PhotoSize } from '../../services/storeServices';
import { StoreError } from '../errors';
import type { AppThunk } from '../types';

const MIME_TYPES = { csv: 'text/csv', geojson: 'application/geo+json', zip: 'application/zip' };

function describeFile(clock: Clock, stem: string, extension: keyof typeof MIME_TYPES) {
  const now = { createdAt: toTimestamp(clock.getTimeMs()), utcOffsetMinutes: clock.getUtcOffsetMinutes() };
  return {
    name: `${stem}-${formatCaptureTime(now, 'YYYY-MM-DD')}.${extension}`,
    mimeType: MIME_TYPES[extension],
  };
}

function throwExportError(cause: unknown): never {
  throw new StoreError('exportFailed', cause);
}

/** Opens the share sheet on phones, and downloads the file on web. */
export function exportFinds(format: 'csv' | 'geojson'): AppThunk {
  return async (_dispatch, getState, { clock, fileTransfer }) => {
    const text = (format === 'csv' ? formatCsv : formatGeoJson)(getState().finds.items);
    await fileTransfer
      .save(describeFile(clock, 'leafmark-finds', format), (write) => write(new TextEncoder().encode(text)))
      .catch(throwExportError);
  };
}

/** `onProgress` receives a fraction from 0 to 1. */
export function exportBackup(onProgress?: (fraction: number) => void): AppThunk {
  return async (_dispatch, getState, { clock, fileTransfer, photoStorage }) => {
    const { writeBackup } = await import('@leafmark/domain/backup');
    const { finds, games } = getState();
    const readPhoto = async (name: string, size: PhotoSize) => {
      const photo = await photoStorage.read(name, size);
      return photo && new Uint8Array(await photo.arrayBuffer());
    };
    await fileTransfer
      .save(describeFile(clock, 'leafmark-backup', 'zip'), (write) =>
        writeBackup({ finds: finds.items, bestScores: games.bestScores, readPhoto, write, onProgress }),
      )
      .catch(throwExportError);
  };
}
