import CRC32 from 'crc-32';
import { toSharedPosition } from '../api/index.ts';
import { hasPosition, type FieldHistory, type Find } from './find.ts';

/** The units of a merge. Stored checksums cover these keys in this order, so a change needs a migration. */
const FIELD_KEYS = {
  identification: ['status', 'speciesId', 'otherName', 'confidence', 'identificationMethod', 'modelVersion'],
  date: ['createdAt', 'utcOffsetMinutes', 'isDateUnknown'],
  position: ['lat', 'lng', 'accuracyM', 'positionSource'],
  photoId: ['photoId'],
  label: ['label'],
  notes: ['notes'],
  site: ['site'],
  treeId: ['treeId'],
  girthCm: ['girthCm'],
  heightM: ['heightM'],
  condition: ['condition'],
  stage: ['stage'],
  origin: ['origin'],
  certainty: ['certainty'],
} satisfies Record<string, (keyof Find)[]>;

export type Field = keyof typeof FIELD_KEYS;
export const FIELDS = Object.keys(FIELD_KEYS) as Field[];

/** Stands in a history for a value that this device never saw. */
export const UNKNOWN_CHECKSUM = 0;
const MAX_HISTORY_LENGTH = 32;

export function hasNewValues(find: Find, changes: Partial<Find>): boolean {
  return (Object.keys(changes) as (keyof Find)[]).some((key) => changes[key] !== find[key]);
}

export function pickField(find: Find, field: Field): Partial<Find> {
  return Object.fromEntries(FIELD_KEYS[field].map((key) => [key, find[key]]));
}

/** A position is rounded, so that it matches the server's copy and its checksum reveals no exact pin. */
function serializeField(find: Find, field: Field): string {
  if (field === 'position') return JSON.stringify(hasPosition(find) && toSharedPosition(find, 'km1'));
  return JSON.stringify(FIELD_KEYS[field].map((key) => find[key]));
}

export function getFieldChecksum(find: Find, field: Field): number {
  return CRC32.str(serializeField(find, field));
}

/** An exact position equals a rounded one if it rounds to it. */
export function isSameField(first: Find, second: Find, field: Field): boolean {
  if (field !== 'position') return FIELD_KEYS[field].every((key) => first[key] === second[key]);
  if (first.positionSource === 'rounded' || second.positionSource === 'rounded')
    return serializeField(first, field) === serializeField(second, field);
  return first.lat === second.lat && first.lng === second.lng && first.accuracyM === second.accuracyM;
}

/** Adds the values of `previous` that `next` replaces. Returns `history` itself if there are none. */
export function extendHistory(
  history: FieldHistory | undefined,
  previous: Find,
  next: Find,
): FieldHistory | undefined {
  let extended = history;
  for (const field of FIELDS) {
    if (isSameField(previous, next, field)) continue;
    const checksums = [...(history?.[field] ?? []), getFieldChecksum(previous, field)];
    // The first checksum is the base of a merge.
    checksums.splice(1, checksums.length - MAX_HISTORY_LENGTH);
    extended = { ...extended, [field]: checksums };
  }
  return extended;
}

/** Gives a Find whose edits were made elsewhere the history that its values imply. */
export function inferHistory(find: Find): Find {
  const { id, createdAt, updatedAt, utcOffsetMinutes } = find;
  const original: Find = { id, createdAt, updatedAt, utcOffsetMinutes, status: 'pending' };
  const history = find.positionSource === 'user' ? { position: [UNKNOWN_CHECKSUM] } : undefined;
  return { ...find, history: extendHistory(history, { ...original, ...pickField(find, 'position') }, find) };
}
