import fc from 'fast-check';

import { formatTimeOfDay } from '../../../utils/dates';
import { listInterviewDays, listInterviewTimes } from './interviewSlots';

test.each([
  ['2027-01-10T00:10:00+05:30', '2027-01-10T08:00:00+05:30'],
  ['2027-01-10T11:00:00+05:30', '2027-01-10T11:30:00+05:30'],
  ['2027-01-10T19:30:00+05:30', '2027-01-11T08:00:00+05:30'],
])('at %s the first interview time is %s', (nowText, expectedTime) => {
  const now = Date.parse(nowText);

  const [firstDay] = listInterviewDays(now);

  expect(listInterviewTimes(firstDay, now)[0]).toBe(Date.parse(expectedTime));
});

test('every offered day ends at 7:30 pm IST', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: Date.UTC(2100, 0) }), now => {
      const lastTimes = listInterviewDays(now).map(day =>
        formatTimeOfDay(listInterviewTimes(day, now).at(-1)),
      );

      expect(new Set(lastTimes)).toEqual(new Set(['7:30\u00a0pm']));
    }),
    { seed: 1 },
  );
});
