// Not exported from the store's index, which would put the grid projections in the first screen's bundle.
import { formatCsv, formatGeoJson } from '@leafmark/domain/export';
import type { FindsThunk } from '../finds/types';
import { saveFile } from './saveFile';

export function exportFinds(format: 'csv' | 'geojson'): FindsThunk {
  return async (dispatch, getState) => {
    const text = (format === 'csv' ? formatCsv : formatGeoJson)(getState().finds.items);
    await dispatch(saveFile('leafmark-finds', format, (write) => write(new TextEncoder().encode(text))));
  };
}
