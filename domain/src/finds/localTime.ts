import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import type { Find } from './find.ts';

dayjs.extend(utc);

export type FindDate = Pick<Find, 'createdAt' | 'utcOffsetMinutes'>;
type OptionalFindDate = FindDate & Pick<Find, 'isDateUnknown'>;

export const DAY_TEMPLATE = 'YYYY-MM-DD';
export const MIN_FIND_DAY = '1900-01-01';

/** Formats `createdAt` with a Day.js `template` in the capture's time zone, whatever the device's is now. */
export function formatCaptureTime(date: FindDate, template: string): string {
  return dayjs.utc(date.createdAt).add(date.utcOffsetMinutes, 'minute').format(template);
}

/** Returns `undefined` if the date is unknown. */
export function formatFindDate(find: OptionalFindDate, template: string): string | undefined {
  return find.isDateUnknown ? undefined : formatCaptureTime(find, template);
}

/** Returns `undefined` if the time is unknown: a day that the user entered is stored as its local midnight. */
export function formatFindTime(find: OptionalFindDate): string | undefined {
  return formatCaptureTime(find, 'HHmmssSSS') === '000000000' ? undefined : formatFindDate(find, 'HH:mm');
}

/** Returns the message for the user if `day` (YYYY-MM-DD) cannot be the date of a Find. */
export function validateFindDay(day: string, now: Date): string | undefined {
  const parsed = dayjs(day);
  if (day !== '' && (day.length > DAY_TEMPLATE.length || parsed.isAfter(now, 'day')))
    return 'That date is in the future. Choose today or an earlier day.';
  if (day !== '' && day < MIN_FIND_DAY) return 'Enter the year in full, from 1900 onwards.';
  return parsed.format(DAY_TEMPLATE) === day ? undefined : 'Choose a day, month and year.';
}

/** The start of `day` (YYYY-MM-DD) in the device's time zone. */
export function toFindDate(day: string): FindDate {
  const utcOffsetMinutes = 0 - Math.round(dayjs(day).toDate().getTimezoneOffset());
  return { createdAt: dayjs.utc(day).subtract(utcOffsetMinutes, 'minute').toISOString(), utcOffsetMinutes };
}
