import { SPECIES } from '../catalogue/index.ts';
import type { Find } from '../finds/index.ts';
import { splitSearchWords } from './splitSearchWords.ts';

function normalizeSearchText(text: string): string {
  return splitSearchWords(text).join(' ');
}

/** Keyed by Find, which is immutable, so a label is normalized once instead of on every keystroke. */
const labelCache = new WeakMap<Find, string>();
let namesBySpeciesId: Map<string | undefined, string> | undefined;

function getSearchLabel(find: Find): string {
  if (find.label === undefined) return '';
  let label = labelCache.get(find);
  if (label === undefined) {
    label = normalizeSearchText(find.label);
    labelCache.set(find, label);
  }
  return label;
}

function getSearchNames({ speciesId }: Find): string {
  namesBySpeciesId ??= new Map(
    SPECIES.map(({ id, commonName, scientificName }) => [
      id,
      normalizeSearchText(`${commonName} ${scientificName}`),
    ]),
  );
  return namesBySpeciesId.get(speciesId) ?? '';
}

/** Keeps, in order, the Finds whose label and species names together hold every word of `queryText`. */
export function searchFinds(finds: readonly Find[], queryText: string): readonly Find[] {
  const words = splitSearchWords(queryText);
  if (words.length === 0) return finds;
  return finds.filter((find) =>
    words.every((word) => getSearchNames(find).includes(word) || getSearchLabel(find).includes(word)),
  );
}
