import { getIstDayStart } from '../../../utils/dates';

const HOUR_MS = 60 * 60 * 1000;
const DAY_MS = 24 * HOUR_MS;
const DAY_COUNT = 30;
const FIRST_SLOT_MS = 8 * HOUR_MS;
const SLOT_LENGTH_MS = HOUR_MS / 2;
const SLOTS_PER_DAY = 24;

/** Returns the half hours from 8:00 am to 7:30 pm IST of the day that starts at dayStart, if they are after now. */
export function listInterviewTimes(dayStart: number, now: number): number[] {
  return Array.from(
    { length: SLOTS_PER_DAY },
    (_, index) => dayStart + FIRST_SLOT_MS + index * SLOT_LENGTH_MS,
  ).filter(time => time > now);
}

/** Returns the start of each coming IST day that has an interview time. */
export function listInterviewDays(now: number): number[] {
  return Array.from(
    { length: DAY_COUNT },
    (_, index) => getIstDayStart(now) + index * DAY_MS,
  ).filter(dayStart => listInterviewTimes(dayStart, now).length > 0);
}
