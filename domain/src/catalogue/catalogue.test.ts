import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { getGenus, getSpecies, isSpeciesId, LEAF_TYPES, SPECIES, TOXICITY_GRADES } from './index.ts';

const CONIFER_FAMILIES = ['Araucariaceae', 'Cupressaceae', 'Pinaceae', 'Taxaceae'];

const speciesSchema = z.strictObject({
  id: z.string(),
  commonName: z.string().regex(/^[A-Z][a-z' -]+(Lebanon)?$/),
  scientificName: z.string().regex(/^[A-Z][a-z]+ (× )?[a-z]+$/),
  family: z.string().regex(/^[A-Z][a-z]+aceae$/),
  group: z.enum(['broadleaf', 'conifer']),
  leafType: z.enum(LEAF_TYPES),
  native: z.boolean(),
  toxicity: z.enum(TOXICITY_GRADES).optional(),
  alternativeNames: z.array(z.string().min(1)),
  eolPageId: z.int().positive().optional(),
  gbifTaxonKey: z.int().positive().optional(),
  uksiTvk: z
    .string()
    .regex(/^(NBN|NHM)SYS\d{10}$/)
    .optional(),
  uksiName: z.string().min(1).optional(),
  gbHectads: z.int().positive().optional(),
});

describe('catalogue data', () => {
  it('has 156 species that match the schema', () => {
    expect(z.array(speciesSchema).parse(SPECIES)).toHaveLength(156);
  });

  it('is sorted by common name', () => {
    const commonNames = SPECIES.map((species) => species.commonName);
    expect(commonNames).toEqual(commonNames.toSorted(new Intl.Collator('en-GB').compare));
  });

  it.each(['id', 'commonName', 'eolPageId', 'gbifTaxonKey', 'uksiTvk'])('has no duplicate %s', (field) => {
    const values = SPECIES.map((species) => species[field]).filter((value) => value !== undefined);
    expect(new Set(values).size).toBe(values.length);
  });

  it('derives each id from the scientific name', () => {
    for (const { id, scientificName } of SPECIES) {
      expect(id).toBe(scientificName.toLowerCase().replace(/ (× )?/, '-'));
    }
  });

  it('groups exactly the conifer families as conifers', () => {
    expect(SPECIES.filter(({ group }) => group === 'conifer')).toEqual(
      SPECIES.filter(({ family }) => CONIFER_FAMILIES.includes(family)),
    );
  });

  it('assigns needles or scales to exactly the conifers and tamarisk', () => {
    expect(SPECIES.filter(({ leafType }) => leafType === 'needle' || leafType === 'scale')).toEqual(
      SPECIES.filter((species) => species.group === 'conifer' || getGenus(species) === 'Tamarix'),
    );
  });

  it.each([
    ['Conker', 'aesculus-hippocastanum'],
    ['Mountain ash', 'sorbus-aucuparia'],
    ['Sloe', 'prunus-spinosa'],
    ['Pedunculate oak', 'quercus-robur'],
    ['Aria edulis', 'sorbus-aria'],
  ])('lists "%s" as an alternative name of %s', (name, speciesId) => {
    expect(getSpecies(speciesId).alternativeNames).toContain(name);
  });
});

describe('species lookup', () => {
  it('finds a species by id', () => {
    expect(isSpeciesId('quercus-robur')).toBe(true);
    expect(getSpecies('quercus-robur').commonName).toBe('English oak');
  });

  it.each(['quercus-alba', 'constructor', ''])('rejects the unknown id "%s"', (speciesId) => {
    expect(isSpeciesId(speciesId)).toBe(false);
    expect(() => getSpecies(speciesId)).toThrow(RangeError);
  });
});
