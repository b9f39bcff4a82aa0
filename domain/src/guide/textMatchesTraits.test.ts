import { describe, expect, it } from 'vitest';
import { SPECIES } from '../catalogue/index.ts';
import { getSpeciesTraits } from '../traits/index.ts';
import { getGuideEntry, isEvergreen } from './index.ts';

const NUMBER_WORDS = 'zero one two three four five six seven eight nine ten eleven twelve thirteen'.split(
  ' ',
);

const replaceNumberWords = (text) =>
  text.replace(/\w+/g, (word) =>
    NUMBER_WORDS.includes(word.toLowerCase()) ? NUMBER_WORDS.indexOf(word.toLowerCase()) : word,
  );

/** True if the two ranges share at least half of the narrower one. */
function areRangesConsistent([firstMin, firstMax], [secondMin, secondMax]) {
  const overlap = Math.min(firstMax, secondMax) - Math.max(firstMin, secondMin);
  return overlap >= Math.min(firstMax - firstMin, secondMax - secondMin) / 2;
}

const records = SPECIES.map(({ id }) => {
  const { partNotes, fieldMarks } = getGuideEntry(id);
  const foliageNote = partNotes.leaf ?? partNotes.needle;
  return {
    id,
    partNotes,
    foliageNote,
    foliageText: `${foliageNote} ${fieldMarks[0]}`,
    ...getSpeciesTraits(id),
  };
});

/** Each check extracts a claim from the text, and says whether the traits bear it out. */
const CHECKS = {
  'foliage length': [
    ({ foliageNote }) => /(?<!leaflets of |[\d.])([\d.]+)–([\d.]+) cm(?! across| wide)/.exec(foliageNote),
    ([, min, max], { leaf, conifer }) =>
      areRangesConsistent([min * 10, max * 10], (leaf ?? conifer.foliage).lengthMm),
  ],
  'leaf stalk length': [
    ({ partNotes }) => /stalk of ([\d.]+)–([\d.]+) cm/i.exec(partNotes.petiole ?? ''),
    ([, min, max], { leaf }) => areRangesConsistent([min * 10, max * 10], leaf.petiole.lengthMm),
  ],
  'leaflet count': [
    ({ foliageText }) =>
      /(\d+)(?:–| to | or )(\d+)(?! pairs| cm)[a-z ,-]* leaflets/.exec(replaceNumberWords(foliageText)),
    ([, min, max], { leaf }) => areRangesConsistent([min, max], leaf.leaflets.count),
  ],
  'cone length': [
    ({ partNotes }) => /([\d.]+)–([\d.]+) cm/.exec(partNotes.cone ?? ''),
    ([, min, max], { conifer }) => areRangesConsistent([min * 10, max * 10], conifer.cone.lengthMm),
  ],
  'leaf arrangement': [
    ({ partNotes }) => /^(Alternate|Opposite)/.exec(partNotes.leaf ?? ''),
    ([arrangement], { leaf }) =>
      [leaf.arrangement, ...(leaf.otherForms.arrangement ?? [])].includes(arrangement.toLowerCase()),
  ],
  'untoothed margin': [
    ({ foliageText }) => /untoothed/.exec(foliageText),
    (_, { leaf }) => [leaf.margin, ...(leaf.otherForms.margin ?? [])].includes('entire'),
  ],
  'leaf retention': [
    ({ foliageText }) => /evergreen|deciduous/i.exec(foliageText),
    ([word], { id }) => isEvergreen(id) === (word.toLowerCase() === 'evergreen'),
  ],
};

describe('the guide’s text', () => {
  it.each(Object.entries(CHECKS))('agrees with the traits on %s', (_, [findClaim, isConsistent]) => {
    const checkedRecords = records.filter(findClaim);
    expect(checkedRecords.length).toBeGreaterThan(10);
    expect(
      checkedRecords.filter((record) => !isConsistent(findClaim(record), record)).map(({ id }) => id),
    ).toEqual([]);
  });
});
