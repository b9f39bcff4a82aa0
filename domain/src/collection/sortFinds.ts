import { getSpecies } from '../catalogue/index.ts';
import type { Find } from '../finds/index.ts';

export type SortOrder = 'newest' | 'oldest' | 'name' | 'site' | 'girth';

/** Compares each distinct text once, because collation is slow. Finds without a text come last. */
function sortByText(finds: readonly Find[], getText: (find: Find) => string | undefined): Find[] {
  const groups = new Map<string, Find[]>();
  for (const find of finds) {
    const text = getText(find)?.toLowerCase() ?? '';
    if (!groups.has(text)) groups.set(text, []);
    groups.get(text)?.push(find);
  }
  const collator = new Intl.Collator('en-GB', { numeric: true });
  const texts = [...groups.keys()].filter(Boolean).sort((first, second) => collator.compare(first, second));
  return [...texts, ''].flatMap((text) => groups.get(text) ?? []);
}

/** `finds` must be newest first, which is then the order of ties. */
export function sortFinds(finds: readonly Find[], order: SortOrder): readonly Find[] {
  switch (order) {
    case 'newest':
      return finds;
    case 'oldest':
      return finds.slice().reverse();
    case 'name':
      return sortByText(finds, ({ speciesId, otherName }) =>
        speciesId === undefined ? otherName : getSpecies(speciesId).commonName,
      );
    case 'site':
      return sortByText(finds, ({ site }) => site);
    case 'girth':
      return finds.slice().sort((first, second) => (second.girthCm ?? 0) - (first.girthCm ?? 0));
  }
}
