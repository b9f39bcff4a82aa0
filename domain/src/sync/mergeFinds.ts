import {
  extendHistory,
  FIELDS,
  hasNewValues,
  hasPosition,
  isSameField,
  NO_SCORE,
  pickField,
  type Field,
  type Find,
} from '../finds/index.ts';
import { countCodePoints, MAX_NOTES_LENGTH } from '../limits/index.ts';

/** The side that changed a field since the two copies last agreed. */
export type ChangedSide = 'ours' | 'theirs' | 'both';

/** Appends the lines of `second` that `first` lacks. */
export function joinTexts(first = '', second = ''): string | undefined {
  if (second.includes(first)) return second || undefined;
  return [first, ...second.split('\n').filter((line) => !first.includes(line))].join('\n');
}

function mergeNotes(ours: Find, theirs: Find): Partial<Find> {
  const notes = joinTexts(theirs.notes, ours.notes);
  if (countCodePoints(notes ?? '') <= MAX_NOTES_LENGTH) return { notes };
  return { notes: theirs.notes, displacedNotes: joinTexts(ours.displacedNotes, ours.notes) };
}

function resolveConflict(ours: Find, theirs: Find, field: Field): Partial<Find> {
  if (field === 'notes') return mergeNotes(ours, theirs);
  return field === 'position' && !hasPosition(theirs) ? pickField(theirs, field) : {};
}

/**
 * Merges field by field, and returns `ours` itself if `theirs` adds nothing. In a conflict both notes survive,
 * a removed pin stays removed, and otherwise `ours` wins. A score is not combined with the other side's photo.
 */
export function mergeFinds(ours: Find, theirs: Find, getChangedSide: (field: Field) => ChangedSide): Find {
  const changes: Partial<Find> = {};
  for (const field of FIELDS) {
    const side = isSameField(ours, theirs, field) ? undefined : getChangedSide(field);
    const isMorePrecise = !side && field === 'position' && ours.positionSource === 'rounded';
    if (side === 'theirs' || isMorePrecise) Object.assign(changes, pickField(theirs, field));
    if (side === 'both') Object.assign(changes, resolveConflict(ours, theirs, field));
  }
  const identifiedFind = 'speciesId' in changes ? theirs : ours;
  const { photoId } = 'photoId' in changes ? theirs : ours;
  if (identifiedFind.photoId !== photoId && !isSameField(ours, theirs, 'identification'))
    Object.assign(changes, NO_SCORE);
  if (!hasNewValues(ours, changes)) return ours;
  const merged = { ...ours, ...changes };
  const updatedAt = theirs.updatedAt > ours.updatedAt ? theirs.updatedAt : ours.updatedAt;
  return { ...merged, updatedAt, history: extendHistory(ours.history, ours, merged) };
}
