import type { Find } from '@leafmark/domain/finds';
import { editFind } from '../finds/editing';
import type { RecognitionThunk } from './recognitionSlice';

/** Saves the score and model version that Results displays, if it is open for this Find. */
export function confirmSpecies(
  findId: string,
  speciesId: string,
  method?: Find['identificationMethod'],
): RecognitionThunk {
  return (dispatch, getState) => {
    const { displayedResult } = getState().recognition;
    const displayed = displayedResult?.findId === findId ? displayedResult : undefined;
    const identificationMethod = method ?? (displayed?.hasKeyAnswer ? 'key' : undefined);
    return dispatch(editFind(findId, { speciesId, identificationMethod }, displayed));
  };
}
