import type { Find } from '@leafmark/domain/finds';

/** An identified, unshared Find with a position and no photo. `index` decides its id. */
export function createSampleFind(overrides: Partial<Find> = {}, index = 0): Find {
  return {
    id: `11111111-1111-4111-8111-${String(index).padStart(12, '0')}`,
    createdAt: '2026-06-14T23:30:00.000Z',
    updatedAt: '2026-06-14T23:30:00.000Z',
    utcOffsetMinutes: 60,
    status: 'identified',
    speciesId: 'quercus-robur',
    confidence: 0.82,
    candidates: [
      { speciesId: 'quercus-robur', score: 0.82 },
      { speciesId: 'quercus-petraea', score: 0.11 },
    ],
    lat: 51.489366,
    lng: -0.119926,
    accuracyM: 8,
    shared: false,
    syncState: 'local',
    ...overrides,
  };
}
