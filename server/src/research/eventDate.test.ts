import { describe, expect, it } from 'vitest';
import { formatEventDate, isDeviceClockAhead } from './eventDate.ts';

const receivedAt = new Date('2026-01-10T12:00:00Z');

describe('formatEventDate', () => {
  it.each([
    ['2025-06-01T23:30:00Z', 60, '2025-06-02'],
    ['2025-06-01T02:00:00Z', -300, '2025-05-31'],
    ['2025-06-01T23:30:00Z', null, '2025-06-02'],
    ['2025-12-01T23:30:00Z', null, '2025-12-01'],
  ])('gives %s at offset %s the local day %s', (createdAt, utcOffsetMinutes, expectedDate) => {
    const times = { createdAt: new Date(createdAt), receivedAt, utcOffsetMinutes };
    expect([formatEventDate(times), isDeviceClockAhead(times)]).toEqual([expectedDate, false]);
  });

  it('uses the upload date when the device clock is in the future', () => {
    const times = { createdAt: new Date('2099-01-01T00:00:00Z'), receivedAt, utcOffsetMinutes: 0 };
    expect([formatEventDate(times), isDeviceClockAhead(times)]).toEqual(['2026-01-10', true]);
  });
});
