import guide from '../../data/guide.json';
import type { GuideEntry } from './guideEntrySchema.ts';

export type { GuideEntry };

// A test validates the file, which keeps schema parsing out of start-up.
const entriesBySpeciesId = new Map<string, GuideEntry>(Object.entries(guide));

export function getGuideEntry(speciesId: string): GuideEntry {
  const entry = entriesBySpeciesId.get(speciesId);
  if (!entry) throw new RangeError(`speciesId "${speciesId}" has no guide entry`);
  return entry;
}
