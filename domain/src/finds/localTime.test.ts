import { afterEach, expect, it, vi } from 'vitest';
import { createSampleFind } from '../../../test/support/sampleFinds.ts';
import { DAY_TEMPLATE, formatFindDate, formatFindTime, toFindDate, validateFindDay } from './index.ts';

const NOW = new Date(2026, 6, 1, 0, 5);

afterEach(() => vi.unstubAllEnvs());

it('formats neither the date nor the time of a Find whose date is unknown', () => {
  const find = createSampleFind({ isDateUnknown: true });
  expect([formatFindDate(find, DAY_TEMPLATE), formatFindTime(find)]).toEqual([undefined, undefined]);
});

it.each([
  ['Europe/London', 60],
  ['America/Los_Angeles', -420],
  ['Pacific/Auckland', 720],
])('keeps a day entered in %s, and gives it no time', (timeZone, expectedOffsetMinutes) => {
  vi.stubEnv('TZ', timeZone);
  const date = toFindDate('2026-06-15');
  expect(date.utcOffsetMinutes).toBe(expectedOffsetMinutes);
  expect([formatFindDate(date, DAY_TEMPLATE), formatFindTime(date)]).toEqual(['2026-06-15', undefined]);
});

it.each(['2026-07-01', '2024-02-29', '1900-01-01'])('accepts the day %s', (day) => {
  expect(validateFindDay(day, NOW)).toBeUndefined();
});

it.each([
  ['2026-07-02', 'in the future'],
  ['20261-01-01', 'in the future'],
  ['0026-06-15', 'year in full'],
  ['2026-02-30', 'Choose a day'],
  ['', 'Choose a day'],
])('refuses the day %j', (day, expectedMessage) => {
  expect(validateFindDay(day, NOW)).toContain(expectedMessage);
});
