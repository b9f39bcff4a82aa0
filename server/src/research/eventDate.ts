import type { OccurrenceRow } from '../db/occurrences.ts';

type EventTimes = Pick<OccurrenceRow, 'createdAt' | 'receivedAt' | 'utcOffsetMinutes'>;

const MS_PER_MINUTE = 60_000;
const MAX_CLOCK_SKEW_MS = 60 * MS_PER_MINUTE;
/** The sv-SE short date is ISO 8601. */
const UK_DATE_FORMAT = new Intl.DateTimeFormat('sv-SE', { timeZone: 'Europe/London' });

export function formatUtcDate(time: Date): string {
  return time.toISOString().slice(0, 10);
}

export function isDeviceClockAhead({ createdAt, receivedAt }: EventTimes): boolean {
  return createdAt.getTime() - receivedAt.getTime() > MAX_CLOCK_SKEW_MS;
}

/** Returns the observer's calendar day. A Find cannot have been made after it was first uploaded. */
export function formatEventDate(times: EventTimes): string {
  const time = Math.min(times.createdAt.getTime(), times.receivedAt.getTime());
  if (times.utcOffsetMinutes === null) return UK_DATE_FORMAT.format(time);
  return formatUtcDate(new Date(time + times.utcOffsetMinutes * MS_PER_MINUTE));
}
