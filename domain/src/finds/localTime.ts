import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import type { Find } from './find.ts';

dayjs.extend(utc);

/** Formats `createdAt` with a Day.js `template` in the capture's time zone, whatever the device's is now. */
export function formatCaptureTime(
  find: Pick<Find, 'createdAt' | 'utcOffsetMinutes'>,
  template: string,
): string {
  return dayjs.utc(find.createdAt).add(find.utcOffsetMinutes, 'minute').format(template);
}
