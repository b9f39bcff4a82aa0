import type { Find, Recognition } from '@leafmark/domain/finds';
import type { FindRecord, Sync } from '@leafmark/domain/sync';

/** An identified Find with a position and no photo. `index` decides its id. */
export function createSampleFind(overrides: Partial<Find> = {}, index = 0): Find {
  return {
    id: `11111111-1111-4111-8111-${String(index).padStart(12, '0')}`,
    createdAt: '2026-06-14T23:30:00.000Z',
    updatedAt: '2026-06-14T23:30:00.000Z',
    utcOffsetMinutes: 60,
    status: 'identified',
    speciesId: 'quercus-robur',
    confidence: 0.82,
    lat: 51.489366,
    lng: -0.119926,
    accuracyM: 8,
    ...overrides,
  };
}

export type SampleOverrides = Partial<Find> & { recognition?: Recognition; sync?: Partial<Sync> };

/** A sample Find as it is stored: private, with two candidates. */
export function createSampleRecord({ recognition, sync, ...overrides }: SampleOverrides = {}, index = 0) {
  const candidates = [
    { speciesId: 'quercus-robur', score: 0.82 },
    { speciesId: 'quercus-petraea', score: 0.11 },
  ];
  return {
    find: createSampleFind(overrides, index),
    recognition: recognition ?? { candidates },
    sync: { shared: false, ...sync },
  } satisfies FindRecord;
}
