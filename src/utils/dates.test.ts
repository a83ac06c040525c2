import { i18n } from '../i18n';
import { formatDayAndTime, formatTimeAgo, isTodayInIst } from './dates';

test('shows a late UTC evening as the next IST day', () => {
  expect(formatDayAndTime(i18n.t, '2027-01-11T18:45:00Z')).toBe(
    'Tue\u00a012\u00a0Jan, 12:15\u00a0am',
  );
});

test('counts whole days for an old time', () => {
  expect(formatTimeAgo(i18n.t, Date.now() - 50 * 3_600_000)).toBe(
    '2\u00a0days ago',
  );
});

test.each([
  ['2027-01-10T00:00:00+05:30', true],
  ['2027-01-09T23:59:00+05:30', false],
])('isTodayInIst(%s) is %s', (time, expected) => {
  expect(isTodayInIst(time)).toBe(expected);
});
