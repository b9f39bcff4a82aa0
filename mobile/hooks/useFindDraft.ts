import { applyFindEdit, validateFindEdit, type Find, type FindEdit } from '@leafmark/domain/finds';
import { useCallback, useMemo, useState } from 'react';
import { editFind, selectRecognition } from '../store';
import { useAppDispatch, useAppSelector } from './useStore';

/** Removes the fields of `draft` that equal those of `saved`. */
function omitSavedFields(draft: FindEdit, saved: FindEdit): FindEdit {
  return Object.fromEntries(
    Object.entries(draft).filter(([field, value]) => value !== saved[field as keyof FindEdit]),
  );
}

/** Holds only the fields that the user changed, so that saving never overwrites a change made elsewhere. */
export function useFindDraft(find: Find) {
  const dispatch = useAppDispatch();
  const [draft, setDraft] = useState<FindEdit>({});

  // A species that was saved since, in the tree key for example, is the user's latest choice.
  const [savedSpeciesId, setSavedSpeciesId] = useState(find.speciesId);
  if (savedSpeciesId !== find.speciesId) {
    setSavedSpeciesId(find.speciesId);
    setDraft({ ...draft, speciesId: undefined });
  }

  const { label = '', notes = '' } = find;
  const { speciesId, position, date } = draft;
  const errors = validateFindEdit(draft);
  const recognition = useAppSelector((state) => selectRecognition(state, find.id));
  const preview = useMemo(
    () => applyFindEdit(find, { speciesId, position, date }, 0, recognition),
    [find, speciesId, position, date, recognition],
  );
  const updateDraft = useCallback(
    (edit: FindEdit) => setDraft((current) => omitSavedFields({ ...current, ...edit }, { label, notes })),
    [label, notes],
  );

  return {
    label: draft.label ?? label,
    notes: draft.notes ?? notes,
    /** `find` with the draft's species, position and date. */
    preview,
    errors,
    isDirty: Object.keys(errors).length > 0 || applyFindEdit(find, draft, 0) !== find,
    updateDraft,
    /** Anything typed while the write is in progress stays in the draft. */
    saveDraft: async (extraEdit?: FindEdit) => {
      await dispatch(editFind(find.id, { ...draft, ...extraEdit }));
      setDraft((current) => omitSavedFields(current, draft));
    },
  };
}
