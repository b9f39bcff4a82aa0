// Not exported from the store's index, which would put the grid projections in the first screen's bundle.
import { formatCsv, formatGeoJson } from '@leafmark/domain/export';
import { formatCaptureTime, toTimestamp } from '@leafmark/domain/finds';
import { toBackupRecord } from '@leafmark/domain/sync';
import type { Clock, PhotoSize } from '../../services/storeServices';
import { StoreError } from '../core/errors';
import type { Thunk } from '../core/thunk';
import { getRecord } from '../finds/findsSlice';
import type { FindsContext, FindsState } from '../finds/types';
import type { GamesState } from '../games/gameProgress';

type ExportThunk = Thunk<void, FindsState & GamesState, FindsContext>;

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
export function exportFinds(format: 'csv' | 'geojson'): ExportThunk {
  return async (_dispatch, getState, { clock, fileTransfer }) => {
    const text = (format === 'csv' ? formatCsv : formatGeoJson)(getState().finds.items);
    await fileTransfer
      .save(describeFile(clock, 'leafmark-finds', format), (write) => write(new TextEncoder().encode(text)))
      .catch(throwExportError);
  };
}

/** `onProgress` receives a fraction from 0 to 1. */
export function exportBackup(onProgress?: (fraction: number) => void): ExportThunk {
  return async (_dispatch, getState, { clock, fileTransfer, photoStorage }) => {
    const { writeBackup } = await import('@leafmark/domain/backup');
    const { finds, games } = getState();
    const readPhoto = async (name: string, size: PhotoSize) => {
      const photo = await photoStorage.read(name, size);
      return photo && new Uint8Array(await photo.arrayBuffer());
    };
    await fileTransfer
      .save(describeFile(clock, 'leafmark-backup', 'zip'), (write) =>
        writeBackup({
          records: finds.items.flatMap(({ id }) => toBackupRecord(getRecord(finds, id)!) ?? []),
          bestScores: games.bestScores,
          readPhoto,
          write,
          onProgress,
        }),
      )
      .catch(throwExportError);
  };
}
