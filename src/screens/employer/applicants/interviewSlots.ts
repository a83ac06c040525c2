import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInDay, minutesInHour } from 'date-fns/constants';

import { getIstDayStart } from '../../../utils/dates';

const DAY_COUNT = 30;
const FIRST_SLOT_MINUTES = 8 * minutesInHour;
const SLOT_MINUTES = 30;
const SLOTS_PER_DAY = 24;

/** Returns the half hours from 8:00 am to 7:30 pm IST of the day that starts at dayStart, if they are after now. */
export function listInterviewTimes(dayStart: number, now: number): number[] {
  return Array.from({ length: SLOTS_PER_DAY }, (_, index) =>
    addMinutes(dayStart, FIRST_SLOT_MINUTES + index * SLOT_MINUTES).getTime(),
  ).filter(time => time > now);
}

/** Returns the start of each coming IST day that has an interview time. */
export function listInterviewDays(now: number): number[] {
  return Array.from(
    { length: DAY_COUNT },
    (_, index) => getIstDayStart(now) + index * millisecondsInDay,
  ).filter(dayStart => listInterviewTimes(dayStart, now).length > 0);
}
