import { describe, expect, it } from 'vitest';
import { FindEditError } from '../errors/index.ts';
import { createSampleFind, createSampleRecord } from '../../../test/support/sampleFinds.ts';
import { sharedFindSchema } from '../api/index.ts';
import { createUpload, DEFAULT_SETTINGS } from '../sync/index.ts';
import {
  applyFindEdit,
  findSchema,
  formatCaptureTime,
  getSavedTextLength,
  validateFindEdit,
} from './index.ts';

const NOW_MS = Date.parse('2026-07-01T00:00:00Z');
const { find, recognition } = createSampleRecord();

describe('edits', () => {
  it.each([
    ['label', 60],
    ['notes', 500],
  ] as const)('limits %s to %i code points, as the server does', (field, limit) => {
    const saved = applyFindEdit(find, { [field]: '🌳'.repeat(limit) }, NOW_MS);
    expect(sharedFindSchema.safeParse(createUpload(saved, { shared: true }, DEFAULT_SETTINGS)).success).toBe(
      true,
    );
    expect(validateFindEdit({ [field]: 'a'.repeat(limit + 1) })[field]).toContain(`${limit} characters`);
    expect(() => applyFindEdit(find, { [field]: 'a'.repeat(limit + 1) }, NOW_MS)).toThrow(FindEditError);
  });

  it('counts a decomposed accent and a Windows line break once, and ignores surrounding spaces', () => {
    expect(getSavedTextLength(' e\u0301\r\nx ')).toBe(3);
  });

  it.each([{ speciesId: 'unknown' }, { position: { lat: 91, lng: 0 } }, { position: { lat: NaN, lng: 0 } }])(
    'refuses %j',
    (edit) => {
      expect(() => applyFindEdit(find, edit, NOW_MS)).toThrow(FindEditError);
    },
  );

  it.each([
    ['quercus-petraea', 'identified', 0.11],
    ['fagus-sylvatica', 'identified', 0],
    [null, 'unidentified', undefined],
  ])('sets the status and confidence for species %s', (speciesId, status, confidence) => {
    expect(applyFindEdit(find, { speciesId }, NOW_MS, recognition)).toMatchObject({ status, confidence });
  });

  it("drops the fix's accuracy when the pin is moved", () => {
    expect(applyFindEdit(find, { position: { lat: 52, lng: 0 } }, NOW_MS)).toMatchObject({
      lng: 0,
      accuracyM: undefined,
    });
  });

  it('advances updatedAt when the clock has gone back', () => {
    expect(applyFindEdit(find, { label: 'Gate' }, 0).updatedAt).toBe('2026-06-14T23:30:00.001Z');
  });

  it('returns the same Find for an edit that changes nothing', () => {
    expect(applyFindEdit(find, { label: ' ', speciesId: find.speciesId, shared: false }, NOW_MS)).toBe(find);
  });
});

it('keeps the local day of a capture just after midnight in summer', () => {
  expect(formatCaptureTime(find, 'YYYY-MM-DD HH:mm')).toBe('2026-06-15 00:30');
});

it.each([
  { speciesId: undefined },
  { lng: undefined },
  { photoLocalUri: '../other.jpg' },
  { createdAt: '15/06/2026' },
])('rejects a stored Find with %o', (overrides) => {
  expect(findSchema.safeParse(createSampleFind(overrides)).success).toBe(false);
});
