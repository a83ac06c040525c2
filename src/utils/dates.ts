import { addMinutes } from 'date-fns/addMinutes';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { minutesToHours } from 'date-fns/minutesToHours';
import { subMinutes } from 'date-fns/subMinutes';
import type { TFunction } from 'i18next';

import { NO_BREAK_SPACE } from './format';

const IST_OFFSET_MINUTES = 330;

/** Formats how long ago time was: "12 min ago", "2 days ago". */
export function formatTimeAgo(t: TFunction, time: string | number): string {
  const minuteCount = differenceInMinutes(Date.now(), time);
  if (minuteCount < 1) {
    return t('common:time.justNow');
  }
  if (minuteCount < minutesInHour) {
    return t('common:time.minutesAgo', { count: minuteCount });
  }
  if (minuteCount < minutesInDay) {
    return t('common:time.hoursAgo', { count: minutesToHours(minuteCount) });
  }
  return t('common:time.daysAgo', {
    count: Math.floor(minuteCount / minutesInDay),
  });
}

/**
 * Returns a Date whose UTC fields are the IST wall-clock fields of time.
 * date-fns reads calendar fields in the zone of the phone, and its zone add-on depends on Intl, which is partial in Hermes.
 */
function shiftToIst(time: string | number): Date {
  return addMinutes(time, IST_OFFSET_MINUTES);
}

/** Returns the IST midnight that starts the day of time, in milliseconds since the epoch. */
export function getIstDayStart(time: string | number): number {
  const shiftedMidnight = shiftToIst(time).setUTCHours(0, 0, 0, 0);
  return subMinutes(shiftedMidnight, IST_OFFSET_MINUTES).getTime();
}

export function isTodayInIst(time: string | number): boolean {
  return getIstDayStart(time) === getIstDayStart(Date.now());
}

/** Formats the IST day: "12 Jan". */
export function formatDay(t: TFunction, time: string | number): string {
  const ist = shiftToIst(time);
  return `${ist.getUTCDate()}${NO_BREAK_SPACE}${t('common:time.months').split(',')[ist.getUTCMonth()]}`;
}

/** Formats the IST weekday: "Tue". */
export function formatWeekday(t: TFunction, time: string | number): string {
  return t('common:time.weekdays').split(',')[shiftToIst(time).getUTCDay()];
}

/** Formats the IST time of day: "11:00 am". */
export function formatTimeOfDay(time: string | number): string {
  const ist = shiftToIst(time);
  const minutes = String(ist.getUTCMinutes()).padStart(2, '0');
  return `${ist.getUTCHours() % 12 || 12}:${minutes}${NO_BREAK_SPACE}${ist.getUTCHours() < 12 ? 'am' : 'pm'}`;
}

/** Formats the IST day and time: "Tue 12 Jan, 11:00 am". */
export function formatDayAndTime(t: TFunction, time: string | number): string {
  return `${formatWeekday(t, time)}${NO_BREAK_SPACE}${formatDay(t, time)}, ${formatTimeOfDay(time)}`;
}
