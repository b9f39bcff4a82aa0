import { isSpeciesId } from '../catalogue/index.ts';
import { FindEditError } from '../errors/index.ts';
import {
  countCodePoints,
  MAX_GIRTH_CM,
  MAX_HEIGHT_M,
  MAX_LABEL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTES_LENGTH,
} from '../limits/index.ts';
import type { Position } from '../location/index.ts';
import { coordinatesSchema, treeDetailsSchema, type TreeDetails } from '../observation/index.ts';
import { extendHistory, hasNewValues } from './fields.ts';
import { getPhotoName, getPositionFields, toTimestamp, type Find } from './find.ts';
import type { Recognition } from './recognitionState.ts';

/** `null` clears a detail. */
type TreeDetailsEdit = { [Key in keyof TreeDetails]: TreeDetails[Key] | null };

/** `unlessDoubtful` holds the Find back until it is identified and has no doubts. `true` shares it despite any. */
export type ShareChoice = boolean | 'unlessDoubtful';

/** An omitted field is unchanged. */
export interface FindEdit extends TreeDetailsEdit {
  /** `null` marks the Find unidentified. */
  speciesId?: string | null;
  /** Defaults to `recognition` if `speciesId` is a candidate, and otherwise to `manual`. */
  identificationMethod?: Find['identificationMethod'];
  /** Kept only while the Find is unidentified. */
  otherName?: string;
  label?: string;
  notes?: string;
  displacedNotes?: null;
  site?: string;
  date?: Pick<Find, 'createdAt' | 'utcOffsetMinutes'>;
  /** `null` removes the pin. */
  position?: Position | null;
  shared?: ShareChoice;
}

/** Messages for the user, by field. */
export type FindEditErrors = Partial<Record<keyof FindEdit, string>>;

const TEXT_RULES = [
  { key: 'label', subject: 'The label is', maxLength: MAX_LABEL_LENGTH },
  { key: 'notes', subject: 'The notes are', maxLength: MAX_NOTES_LENGTH },
  { key: 'site', subject: 'The site’s name is', maxLength: MAX_NAME_LENGTH },
  { key: 'otherName', subject: 'The name is', maxLength: MAX_NAME_LENGTH },
] as const;
const NULLABLE_KEYS = [
  ...(Object.keys(treeDetailsSchema.shape) as (keyof TreeDetails)[]),
  'displacedNotes',
] as const;

export function normalizeText(text: string): string {
  return text.replace(/\r\n?/g, '\n').normalize('NFC').trim();
}

/** The length of `text` as it would be saved, for live character counts. */
export function getSavedTextLength(text: string): number {
  return countCodePoints(normalizeText(text));
}

export function validateFindEdit(edit: FindEdit): FindEditErrors {
  const { speciesId, position, girthCm, heightM } = edit;
  const errors: FindEditErrors = {};
  for (const { key, subject, maxLength } of TEXT_RULES) {
    if (getSavedTextLength(edit[key] ?? '') > maxLength)
      errors[key] = `${subject} too long. Use ${maxLength} characters or fewer.`;
  }
  if (typeof speciesId === 'string' && !isSpeciesId(speciesId)) {
    errors.speciesId = 'Choose a species from the guide.';
  }
  if (position && !coordinatesSchema.safeParse(position).success) {
    errors.position = 'That position is not on the map.';
  }
  if (!treeDetailsSchema.shape.girthCm.safeParse(girthCm ?? undefined).success) {
    errors.girthCm = `Enter a girth of up to ${MAX_GIRTH_CM / 100} m.`;
  }
  if (!treeDetailsSchema.shape.heightM.safeParse(heightM ?? undefined).success) {
    errors.heightM = `Enter a height of up to ${MAX_HEIGHT_M} m.`;
  }
  return errors;
}

function describeIdentification(edit: FindEdit, recognition: Recognition | undefined): Partial<Find> {
  const speciesId = edit.speciesId ?? undefined;
  const candidates = (speciesId !== undefined && recognition?.candidates) || [];
  const score = candidates.find((candidate) => candidate.speciesId === speciesId)?.score;
  const method = edit.identificationMethod ?? (score === undefined ? 'manual' : 'recognition');
  return {
    status: speciesId === undefined ? 'unidentified' : 'identified',
    speciesId,
    identificationMethod: speciesId === undefined ? undefined : method,
    confidence: candidates.length > 0 ? (score ?? 0) : undefined,
    modelVersion: candidates.length > 0 ? recognition?.modelVersion : undefined,
  };
}

/** Returns `find` itself if `changes` holds no new value. */
function reviseFind(find: Find, changes: Partial<Find>, nowMs: number): Find {
  if (!hasNewValues(find, changes)) return find;
  const next = { ...find, ...changes };
  const updatedAt = toTimestamp(Math.max(nowMs, Date.parse(find.updatedAt) + 1));
  return { ...next, updatedAt, history: extendHistory(find.history, find, next) };
}

/** Returns `find` itself if `edit` changes nothing in it. Throws FindEditError if `edit` is invalid. */
export function applyFindEdit(find: Find, edit: FindEdit, nowMs: number, recognition?: Recognition): Find {
  const errors = validateFindEdit(edit);
  if (Object.keys(errors).length > 0) throw new FindEditError(errors);

  const { speciesId, position, date } = edit;
  const changes: Partial<Find> =
    speciesId === undefined || speciesId === find.speciesId ? {} : describeIdentification(edit, recognition);
  for (const { key } of TEXT_RULES) {
    const text = edit[key];
    if (text !== undefined) changes[key] = normalizeText(text) || undefined;
  }
  if ((changes.status ?? find.status) !== 'unidentified') changes.otherName = undefined;
  for (const key of NULLABLE_KEYS) {
    if (edit[key] !== undefined) Object.assign(changes, { [key]: edit[key] ?? undefined });
  }
  if (date)
    Object.assign(changes, date, { createdAt: toTimestamp(date.createdAt), isDateUnknown: undefined });
  if (position !== undefined && (position?.lat !== find.lat || position?.lng !== find.lng)) {
    Object.assign(changes, getPositionFields(position), { positionSource: 'user' });
  }
  return reviseFind(find, changes, nowMs);
}

/** Attaches a fix that arrived after the shutter, unless the Find has a position or the user removed it. */
export function applyPositionFix(find: Find, position: Position, nowMs: number): Find {
  if (find.lat !== undefined || find.positionSource === 'user') return find;
  return reviseFind(find, getPositionFields(position), nowMs);
}

/** A score describes one photo, so these fields are cleared with it. */
export const NO_SCORE: Partial<Find> = { confidence: undefined, modelVersion: undefined };

export function applyNewPhoto(find: Find, photoId: string | undefined, nowMs: number): Find {
  return reviseFind(find, { ...NO_SCORE, photoId, photoLocalUri: getPhotoName(find.id, photoId) }, nowMs);
}
