import { isSpeciesId } from '../catalogue/index.ts';
import { countCodePoints, MAX_LABEL_LENGTH, MAX_NOTES_LENGTH } from '../limits/index.ts';
import type { Position } from '../location/index.ts';
import { coordinatesSchema, getPositionFields, toTimestamp, type Find } from './find.ts';
import { transitionSync } from './syncState.ts';

/** An omitted field is unchanged. */
export interface FindEdit {
  /** `null` marks the Find unidentified. */
  speciesId?: string | null;
  label?: string;
  notes?: string;
  /** `null` removes the pin. */
  position?: Position | null;
  shared?: boolean;
}

/** Messages for the user, by field. */
export type FindEditErrors = Partial<Record<keyof FindEdit, string>>;

export class FindEditError extends Error {
  override readonly name = 'FindEditError';
  readonly errors: FindEditErrors;

  constructor(errors: FindEditErrors) {
    super(`Invalid edit fields: ${Object.keys(errors).join(', ')}`);
    this.errors = errors;
  }
}

function normalizeText(text: string): string {
  return text.replace(/\r\n?/g, '\n').normalize('NFC').trim();
}

/** The length of `text` as it would be saved, for live character counts. */
export function getSavedTextLength(text: string): number {
  return countCodePoints(normalizeText(text));
}

export function validateFindEdit({ label = '', notes = '', speciesId, position }: FindEdit): FindEditErrors {
  const errors: FindEditErrors = {};
  if (getSavedTextLength(label) > MAX_LABEL_LENGTH) {
    errors.label = `The label is too long. Use ${MAX_LABEL_LENGTH} characters or fewer.`;
  }
  if (getSavedTextLength(notes) > MAX_NOTES_LENGTH) {
    errors.notes = `The notes are too long. Use ${MAX_NOTES_LENGTH} characters or fewer.`;
  }
  if (typeof speciesId === 'string' && !isSpeciesId(speciesId)) {
    errors.speciesId = 'Choose a species from the guide.';
  }
  if (position && !coordinatesSchema.safeParse(position).success) {
    errors.position = 'That position is not on the map.';
  }
  return errors;
}

/** Returns `find` itself if `edit` changes nothing. Throws FindEditError if `edit` is invalid. */
export function applyFindEdit(find: Find, edit: FindEdit, nowMs: number): Find {
  const errors = validateFindEdit(edit);
  if (Object.keys(errors).length > 0) throw new FindEditError(errors);

  const changes: Partial<Find> = {};
  if (edit.speciesId !== undefined) {
    changes.status = edit.speciesId === null ? 'unidentified' : 'identified';
    changes.speciesId = edit.speciesId ?? undefined;
    if (changes.speciesId !== find.speciesId) {
      changes.confidence = find.candidates.find(({ speciesId }) => speciesId === edit.speciesId)?.score;
    }
  }
  if (edit.label !== undefined) changes.label = normalizeText(edit.label) || undefined;
  if (edit.notes !== undefined) changes.notes = normalizeText(edit.notes) || undefined;
  if (edit.position !== undefined && (edit.position?.lat !== find.lat || edit.position?.lng !== find.lng)) {
    Object.assign(changes, getPositionFields(edit.position), { positionSource: 'user' });
  }
  if (edit.shared !== undefined) changes.shared = edit.shared;

  const isUnchanged = (Object.keys(changes) as (keyof Find)[]).every((key) => changes[key] === find[key]);
  return isUnchanged ? find : markEdited({ ...find, ...changes }, nowMs);
}

/** Attaches a fix that arrived after the shutter, unless the Find has a position or the user removed it. */
export function applyPositionFix(find: Find, position: Position, nowMs: number): Find {
  if (find.lat !== undefined || find.positionSource === 'user') return find;
  return markEdited({ ...find, ...getPositionFields(position) }, nowMs);
}

/** Starts a new version of `find`, which is uploaded again if it is shared. */
export function markEdited(find: Find, nowMs: number): Find {
  // The server orders versions by `updatedAt`, so it must increase even if the clock went back.
  const updatedAt = toTimestamp(Math.max(nowMs, Date.parse(find.updatedAt) + 1));
  return transitionSync({ ...find, updatedAt }, { type: 'edited' });
}
