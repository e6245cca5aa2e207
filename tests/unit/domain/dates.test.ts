import {
  getDayPeriod,
  getNextMidnight,
  shiftDate,
  shiftMonth,
  toDateKey,
} from '../../../src/domain/dates';

test('18:00 on January 10 in Los Angeles is January 10', () => {
  setTimeZone('America/Los_Angeles');
  expect(toDateKey(new Date('2027-01-11T02:00:00Z'))).toBe('2027-01-10');
});

test('yesterday is March 14 at 00:30 after the clocks change in New York', () => {
  expect(shiftDate(toDateKey(new Date('2027-03-15T00:30:00-04:00')), -1)).toBe('2027-03-14');
});

test('a day without a midnight is not skipped', () => {
  setTimeZone('America/Santiago');
  expect([shiftDate('2027-09-04', 1), shiftDate('2027-09-05', 1)]).toEqual([
    '2027-09-05',
    '2027-09-06',
  ]);
});

test('the next midnight is 23 hours away on a daylight saving day', () => {
  expect(getNextMidnight(new Date('2027-03-14T00:00:00-05:00'))).toEqual(
    new Date('2027-03-15T00:00:00-04:00'),
  );
});

test('the month before January is December', () => {
  expect(shiftMonth('2027-01', -1)).toBe('2026-12');
});

test.each([
  [4, 'evening'],
  [5, 'morning'],
  [12, 'afternoon'],
  [18, 'evening'],
])('hour %i is in the %s', (hour, expected) => {
  expect(getDayPeriod(new Date(2027, 0, 14, hour))).toBe(expected);
});
