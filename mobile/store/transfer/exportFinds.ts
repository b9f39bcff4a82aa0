import { formatCsv, formatGeoJson } from '@leafmark/domain/export';
import type { Find } from '@leafmark/domain/finds';
import { selectSettings } from '../account/selectors';
import type { FindsThunk } from '../finds/types';
import { saveFile } from './saveFile';

/** `finds` defaults to the whole collection. */
export function exportFinds(format: 'csv' | 'geojson', finds?: readonly Find[]): FindsThunk {
  return async (dispatch, getState) => {
    const formatFinds = format === 'csv' ? formatCsv : formatGeoJson;
    const text = formatFinds(finds ?? getState().finds.items, selectSettings(getState()).recorderName);
    await dispatch(saveFile('leafmark-finds', format, (write) => write(new TextEncoder().encode(text))));
  };
}
