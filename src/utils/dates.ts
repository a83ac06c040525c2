import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { TFunction } from 'i18next';

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** Formats how long ago time was: "12 min ago", "2 days ago". */
export function formatTimeAgo(t: TFunction, time: string | number): string {
  const minuteCount = differenceInMinutes(Date.now(), time);
  if (minuteCount < 1) {
    return t('common:time.justNow');
  }
  if (minuteCount < MINUTES_PER_HOUR) {
    return t('common:time.minutesAgo', { count: minuteCount });
  }
  if (minuteCount < MINUTES_PER_DAY) {
    return t('common:time.hoursAgo', {
      count: Math.floor(minuteCount / MINUTES_PER_HOUR),
    });
  }
  return t('common:time.daysAgo', {
    count: Math.floor(minuteCount / MINUTES_PER_DAY),
  });
}

const IST_OFFSET_MINUTES = 330;

/** Returns a Date whose UTC fields are the IST wall-clock fields of time, whatever the zone of the phone. */
function shiftToIst(time: string | number): Date {
  return new Date(new Date(time).getTime() + IST_OFFSET_MINUTES * 60_000);
}

/** Returns the IST midnight that starts the day of time, in milliseconds since the epoch. */
export function getIstDayStart(time: number): number {
  return shiftToIst(time).setUTCHours(0, 0, 0, 0) - IST_OFFSET_MINUTES * 60_000;
}

/** Formats the IST day: "12 Jan". */
export function formatDay(t: TFunction, time: string | number): string {
  const ist = shiftToIst(time);
  return `${ist.getUTCDate()} ${t('common:time.months').split(',')[ist.getUTCMonth()]}`;
}

/** Formats the IST weekday: "Tue". */
export function formatWeekday(t: TFunction, time: string | number): string {
  return t('common:time.weekdays').split(',')[shiftToIst(time).getUTCDay()];
}

/** Formats the IST time of day: "11:00 am". */
export function formatTimeOfDay(time: string | number): string {
  const ist = shiftToIst(time);
  const minutes = String(ist.getUTCMinutes()).padStart(2, '0');
  return `${ist.getUTCHours() % 12 || 12}:${minutes} ${ist.getUTCHours() < 12 ? 'am' : 'pm'}`;
}

/** Formats the IST day and time: "Tue 12 Jan, 11:00 am". */
export function formatDayAndTime(t: TFunction, time: string | number): string {
  return `${formatWeekday(t, time)} ${formatDay(t, time)}, ${formatTimeOfDay(time)}`;
}
