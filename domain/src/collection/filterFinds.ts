import { filterFindsBySpecies, type Find } from '../finds/index.ts';
import type { FindRecord } from '../sync/index.ts';
import { getSiteKey } from './sites.ts';

const DAY_MS = 86_400_000;

const STATUS_TESTS = {
  needsNaming: (find) => find.speciesId === undefined && find.otherName === undefined,
  identified: (find) => find.speciesId !== undefined,
  otherName: (find) => find.otherName !== undefined,
  noPosition: (find) => find.lat === undefined,
  shared: (_find, record) => record?.sync.shared,
  private: (_find, record) => !record?.sync.shared,
  needsCheck: (_find, record) => record?.sync.heldDoubts?.length,
} satisfies Record<string, (find: Find, record: FindRecord | undefined) => unknown>;

export type StatusFilter = keyof typeof STATUS_TESTS;

/** An omitted field matches every Find. */
export interface FindFilter {
  speciesId?: string;
  /** An empty string matches the Finds without a site. */
  site?: string;
  status?: StatusFilter;
  /** Two local days (YYYY-MM-DD) in either order, both included. An empty one leaves that end open. */
  dayRange?: readonly [string, string];
}

function createDayTest([firstDay, lastDay]: readonly string[]): (find: Find) => boolean {
  const dayStartsMs = [firstDay ? Date.parse(firstDay) : -Infinity, lastDay ? Date.parse(lastDay) : Infinity];
  const [startMs, endMs] = [Math.min(...dayStartsMs), Math.max(...dayStartsMs) + DAY_MS];
  return (find) => {
    const localMs = Date.parse(find.createdAt) + find.utcOffsetMinutes * 60_000;
    return !find.isDateUnknown && localMs >= startMs && localMs < endMs;
  };
}

/** Returns `finds` itself if `filter` is empty. */
export function filterFinds(
  finds: readonly Find[],
  { speciesId, site, status, dayRange }: FindFilter,
  getRecord: (findId: string) => FindRecord | undefined,
): readonly Find[] {
  const siteKey = getSiteKey(site);
  let matches = filterFindsBySpecies(finds, speciesId);
  if (site !== undefined) matches = matches.filter((find) => getSiteKey(find.site) === siteKey);
  if (status) matches = matches.filter((find) => STATUS_TESTS[status](find, getRecord(find.id)));
  return dayRange ? matches.filter(createDayTest(dayRange)) : matches;
}
