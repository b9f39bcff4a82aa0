import type { SpeciesPart } from '../catalogue/index.ts';
import { splitSearchWords } from '../text/index.ts';
import { getStoredEntry } from './guideEntries.ts';
import { assignOrgans, ORGANS, type Organ } from './vocabulary.ts';

type OrganTerms = Record<Organ, Set<string>>;

/** The subject of a clause that names no organ. */
const NOTE_ORGANS: [SpeciesPart, Organ][] = [
  ['leaf', 'leaf'],
  ['needle', 'leaf'],
  ['petiole', 'twig'],
  ['flower', 'flower'],
  ['fruit', 'fruit'],
  ['cone', 'fruit'],
  ['seed', 'seed'],
  ['bark', 'bark'],
];

const NEGATION_PATTERN = /\b(no|not|never|without|barely|hardly|rarely|free of)\b[^,;.]*/gi;
/** Measurements would match "5 needles", and the verb would match the name May. */
const IGNORED_WORD_PATTERN = /\d+(\.\d+)?|\bmay\b/g;
const CLAUSE_BOUNDARY_PATTERN = /[;:.]|, and | (?:on|before|after|among|beside|ahead of|with the) /;

function collectOrganTerms(speciesId: string): OrganTerms {
  const organTerms = Object.fromEntries(ORGANS.map((organ) => [organ, new Set()])) as OrganTerms;
  function addText(text: string, defaultOrgan?: Organ): void {
    const assertions = text.replace(IGNORED_WORD_PATTERN, '').replace(NEGATION_PATTERN, '');
    for (const clause of assertions.split(CLAUSE_BOUNDARY_PATTERN))
      for (const { term, organ = defaultOrgan } of assignOrgans(splitSearchWords(clause)))
        if (organ) organTerms[organ].add(term);
  }

  const { partNotes, fieldMarks } = getStoredEntry(speciesId);
  for (const [part, organ] of NOTE_ORGANS) addText(partNotes[part] ?? '', organ);
  fieldMarks.forEach((fieldMark, index) => addText(fieldMark, index === 0 ? 'leaf' : undefined));
  return organTerms;
}

const termsBySpeciesId = new Map<string, OrganTerms>();

/** Returns the feature terms that the species' field marks and part notes apply to `organ`. */
export function getOrganTerms(speciesId: string, organ: Organ): ReadonlySet<string> {
  let organTerms = termsBySpeciesId.get(speciesId);
  if (!organTerms) termsBySpeciesId.set(speciesId, (organTerms = collectOrganTerms(speciesId)));
  return organTerms[organ];
}
