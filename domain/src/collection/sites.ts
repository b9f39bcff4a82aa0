import type { Find } from '../finds/index.ts';

/** Site names that differ only in case, spacing or the kind of apostrophe are one site. */
export function getSiteKey(site = ''): string {
  return site.trim().toLowerCase().replace(/\s+/g, ' ').replace(/[‘’]/g, "'");
}

/** Returns each site once, in the order and spelling of its first use in `finds`. */
export function listSites(finds: readonly Find[]): string[] {
  const sites = new Map<string, string>();
  for (const site of new Set(finds.map((find) => find.site))) {
    if (site !== undefined && !sites.has(getSiteKey(site))) sites.set(getSiteKey(site), site);
  }
  return [...sites.values()];
}
