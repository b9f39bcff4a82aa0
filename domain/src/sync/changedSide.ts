// Decides which side changed a field that differs between this device's Find (`ours`) and the server's (`theirs`).
import { getFieldChecksum, hasPosition, UNKNOWN_CHECKSUM, type Field, type Find } from '../finds/index.ts';
import type { ChangedSide } from './mergeFinds.ts';
import type { Sync } from './record.ts';

/** Repeating these replaces nobody's edit: notes are joined, and removing a pin is more private. */
function isSafeToRepeat(ours: Find, field: Field): boolean {
  return field === 'notes' || (field === 'position' && !hasPosition(ours));
}

function compareWithBase(sync: Sync, ours: Find, theirs: Find, field: Field): ChangedSide {
  const edits = sync.edits?.[field];
  const backupEdits = sync.unverified?.edits?.[field];
  if (!edits && !backupEdits) return 'theirs';
  // Any replaced value counts, not only the confirmed one: its upload may have lost its reply.
  const checksum = getFieldChecksum(theirs, field);
  if (edits?.includes(checksum) || backupEdits?.includes(checksum)) return 'ours';
  // Our value may have reached the server, from here or from the backup's device, and been replaced there.
  const mayHaveBeenSent = !edits || edits.at(-1) === getFieldChecksum(ours, field);
  return mayHaveBeenSent && !isSafeToRepeat(ours, field) ? 'theirs' : 'both';
}

/** Storage version 1 kept no base, and ordered uploads by `updatedAt`. Gives `undefined` where that does not apply. */
function compareVersion1Upload(sync: Sync, ours: Find, theirs: Find, field: Field): ChangedSide | undefined {
  const edits = sync.edits?.[field];
  if (!edits?.includes(UNKNOWN_CHECKSUM)) return undefined;
  if (theirs.updatedAt <= ours.updatedAt) return 'ours';
  if (edits.at(-1) !== UNKNOWN_CHECKSUM || isSafeToRepeat(ours, field)) return undefined;
  // A label that the later record lacks, and the removal of the species, are taken to be the queued edit.
  const isSuperseded = field === 'label' ? theirs.label !== undefined : ours.status === 'identified';
  return isSuperseded ? 'theirs' : undefined;
}

export function compareWithEdits(sync: Sync, ours: Find, theirs: Find, field: Field): ChangedSide {
  const side = compareWithBase(sync, ours, theirs, field);
  return side === 'ours' ? side : (compareVersion1Upload(sync, ours, theirs, field) ?? side);
}

/** With no common base, any value that this copy has ever replaced is taken to be older. */
export function compareWithHistory(sync: Sync, ours: Find, theirs: Find, field: Field): ChangedSide {
  const history = ours.history?.[field]?.filter((checksum) => checksum !== UNKNOWN_CHECKSUM) ?? [];
  if (history.includes(getFieldChecksum(theirs, field))) return 'ours';
  return history.length > 0 && isSafeToRepeat(ours, field)
    ? 'both'
    : compareWithEdits(sync, ours, theirs, field);
}
