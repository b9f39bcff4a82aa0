import { FindEditError } from '@leafmark/domain/errors';
import {
  applyFindEdit,
  validateFindEdit,
  type Find,
  type FindEdit,
  type FindEditErrors,
} from '@leafmark/domain/finds';
import { formatGirth, formatHeight, parseGirth, parseHeight } from '@leafmark/domain/trees';
import { useCallback, useMemo, useState } from 'react';
import { editFind, selectRecognition } from '../store';
import { useAppDispatch, useAppSelector } from './useStore';

/** Measurements are held as they were typed. */
export interface FindDraft extends FindEdit {
  girthText?: string;
  heightText?: string;
}

export type DraftTexts = Required<Pick<FindDraft, 'label' | 'notes' | 'site' | 'girthText' | 'heightText'>>;

/** Removes the fields of `draft` that equal those of `saved`. */
function omitSavedFields(draft: FindDraft, saved: FindDraft): FindDraft {
  return Object.fromEntries(
    Object.entries(draft).filter(([field, value]) => value !== saved[field as keyof FindDraft]),
  );
}

function parseDraft({ girthText, heightText, ...fields }: FindDraft): {
  edit: FindEdit;
  errors: FindEditErrors;
} {
  const girth = girthText === undefined ? undefined : parseGirth(girthText);
  const height = heightText === undefined ? undefined : parseHeight(heightText);
  const edit = { ...fields, girthCm: girth?.value, heightM: height?.value };
  const errors = validateFindEdit(edit);
  if (girth?.error) errors.girthCm = girth.error;
  if (height?.error) errors.heightM = height.error;
  return { edit, errors };
}

function getTexts({ label = '', notes = '', site = '', girthCm, heightM }: Find): DraftTexts {
  const girthText = girthCm === undefined ? '' : formatGirth(girthCm);
  return { label, notes, site, girthText, heightText: heightM === undefined ? '' : formatHeight(heightM) };
}

/** Holds only the fields that the user changed, so that saving never overwrites a change made elsewhere. */
export function useFindDraft(find: Find) {
  const dispatch = useAppDispatch();
  const [draft, setDraft] = useState<FindDraft>({});

  // A species that was saved since, in the tree key for example, is the user's latest choice.
  const [savedSpeciesId, setSavedSpeciesId] = useState(find.speciesId);
  if (savedSpeciesId !== find.speciesId) {
    setSavedSpeciesId(find.speciesId);
    setDraft({ ...draft, speciesId: undefined, otherName: undefined });
  }

  const { edit, errors } = parseDraft(draft);
  const hasErrors = Object.keys(errors).length > 0;
  const { speciesId, otherName, position, date } = draft;
  const recognition = useAppSelector((state) => selectRecognition(state, find.id));
  const preview = useMemo(
    () => applyFindEdit(find, { speciesId, otherName, position, date }, 0, recognition),
    [find, speciesId, otherName, position, date, recognition],
  );
  const savedTexts = useMemo(() => getTexts(find), [find]);
  const updateDraft = useCallback(
    (changes: FindDraft) => setDraft((current) => omitSavedFields({ ...current, ...changes }, savedTexts)),
    [savedTexts],
  );
  const texts: DraftTexts = { ...savedTexts, ...draft };
  const { condition, stage, origin, certainty } = draft;

  return {
    texts,
    /** `find` with the draft's name, position and date. */
    preview,
    /** `find` with the draft's condition, stage, origin and certainty. */
    choices: applyFindEdit(find, { condition, stage, origin, certainty }, 0),
    errors,
    isDirty: hasErrors || applyFindEdit(find, edit, 0) !== find,
    updateDraft,
    /** Anything typed while the write is in progress stays in the draft. */
    saveDraft: async (extraEdit?: FindEdit) => {
      if (hasErrors) throw new FindEditError(errors);
      await dispatch(editFind(find.id, { ...edit, ...extraEdit }));
      setDraft((current) => omitSavedFields(current, draft));
    },
  };
}
