import * as fc from 'fast-check';

import { listDatesUntil } from '../../../src/domain/dates';
import {
  getActivityLevel,
  getLastSelectableDate,
  getLinkedCompletion,
  listCalendarWeeks,
  listWeekPage,
} from '../../../src/domain/history';
import { computeBestStreak, computeCurrentStreak } from '../../../src/domain/streaks';
import { createData, TODAY, YESTERDAY } from '../../support/data';

function createHistory(doneDates, days = {}) {
  const doneDays = Object.fromEntries(doneDates.map((date) => [date, [{ text: 'A', done: true }]]));
  return createData({ days: { ...doneDays, ...days } }).dailyGoalsByMonth;
}

describe('the streak', () => {
  test('includes today once an item is done', () => {
    expect(computeCurrentStreak(createHistory([YESTERDAY, TODAY]), TODAY)).toBe(2);
  });

  test('is not broken until today ends', () => {
    expect(computeCurrentStreak(createHistory(['2027-01-12', YESTERDAY]), TODAY)).toBe(2);
  });

  test('is broken by a day with nothing done', () => {
    const history = createHistory(['2027-01-12'], { [YESTERDAY]: [{ text: 'A' }] });
    expect(computeCurrentStreak(history, TODAY)).toBe(0);
  });

  test('spans years and leap days', () => {
    expect(computeCurrentStreak(createHistory(listDatesUntil(TODAY, 3650)), TODAY)).toBe(3650);
  });

  test('does not span a month without items', () => {
    expect(computeBestStreak(createHistory(['2026-10-31', '2026-12-01']))).toBe(1);
  });

  test('at its best equals the longest run of any history', () => {
    const dates = listDatesUntil(TODAY, 120);
    fc.assert(
      fc.property(fc.subarray(dates, { maxLength: 10 }), (missedDates) => {
        const runs = dates
          .map((date) => (missedDates.includes(date) ? ' ' : 'x'))
          .join('')
          .split(' ');
        const history = createHistory(dates.filter((date) => !missedDates.includes(date)));
        expect(computeBestStreak(history)).toBe(Math.max(...runs.map((run) => run.length)));
      }),
      { seed: 1 },
    );
  });
});

test.each([
  [TODAY, [YESTERDAY]],
  ['2027-02-02', ['2027-02-02', '2027-02-01']],
])('the last selectable date is %s with items on %j', (expected, dates) => {
  expect(getLastSelectableDate(createHistory(dates), TODAY)).toBe(expected);
});

test.each([
  ['2027-01-08', TODAY],
  ['2027-01-07', '2027-01-07'],
  ['2027-01-15', '2027-01-21'],
])('the week that contains %s ends on %s', (date, expected) => {
  expect(listWeekPage(date, TODAY).at(-1)).toBe(expected);
});

test.each([
  [0, 5],
  [1, 4],
])('with first weekday %i, Friday, January 1 is at index %i', (firstWeekday, expected) => {
  expect(listCalendarWeeks('2027-01', firstWeekday)[0].indexOf('2027-01-01')).toBe(expected);
});

test('a calendar month has each of its days', () => {
  expect(listCalendarWeeks('2028-02', 1).flat().filter(Boolean)).toHaveLength(29);
});

test('a missed day has the same shade as an empty day', () => {
  expect(getActivityLevel({ doneCount: 0, totalCount: 5 })).toBe('none');
});

test('linked daily goals are counted across months', () => {
  const history = createHistory([YESTERDAY], {
    '2026-05-01': [{ text: 'A', done: true, linkedGoalId: 'Run' }],
    [TODAY]: [{ text: 'A', linkedGoalId: 'Run' }],
  });
  expect(getLinkedCompletion(history, 'Run')).toEqual({ doneCount: 1, totalCount: 2 });
});
