import { createManualFind, type Find, type Recognition } from '@leafmark/domain/finds';
import type { Position } from '@leafmark/domain/location';
import { applyLocalChange } from '@leafmark/domain/sync';
import { getSettings } from '../account/profile';
import type { FindsThunk } from './types';
import { changeRecords } from './updateRecords';

export function addFind(find: Find, recognition?: Recognition): FindsThunk {
  return changeRecords([find.id], (record, profile) =>
    applyLocalChange({ ...record, recognition }, find, getSettings(profile).defaultShare),
  );
}

/** Saves an identified Find with no photo and returns its id. */
export function addManualFind({
  speciesId,
  position,
}: {
  speciesId: string;
  position?: Position;
}): FindsThunk<string> {
  return async (dispatch, _getState, { clock, createId }) => {
    const nowMs = clock.getTimeMs();
    const fields = {
      id: createId(),
      createdAt: nowMs,
      utcOffsetMinutes: clock.getUtcOffsetMinutes(),
      position,
    };
    await dispatch(addFind(createManualFind(fields, speciesId, nowMs)));
    return fields.id;
  };
}
