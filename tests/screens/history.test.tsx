import { screen } from '@testing-library/react-native';

import {
  addDailyGoal,
  advanceTime,
  expectText,
  getButton,
  listCheckboxLabels,
  openTab,
  pressControl,
  queryButton,
  returnToForeground,
  startApp,
} from '../support/app';
import { createData, listItems, TODAY, YESTERDAY } from '../support/data';

const READ = [{ text: 'Read' }];
const DONE = [{ text: 'Read', done: true }];

function startToday(days = {}) {
  return startApp(createData({ days }), 'Today');
}

describe('a past day', () => {
  test('allows toggling', async () => {
    await startToday({ [YESTERDAY]: READ });
    await pressControl('Previous day');
    await pressControl('Read', 'checkbox');
    expectText('1 / 1 done');
  });

  test.each(['Edit Read', 'Add daily goal'])('has no "%s"', async (name) => {
    await startToday({ [YESTERDAY]: READ });
    await pressControl('Previous day');
    expect(queryButton(name)).toBeNull();
  });

  test('has its own empty text', async () => {
    await startToday();
    await pressControl('Previous day');
    expectText('Nothing was planned');
  });
});

test('the forward arrow stops at today', async () => {
  await startToday();
  expect(getButton('Next day')).toBeDisabled();
});

test('the forward arrow reaches a later date with items', async () => {
  await startToday({ '2027-01-15': READ });
  await pressControl('Next day');
  expect(listCheckboxLabels()).toEqual(['Read']);
});

test('the seven-day strip jumps to a day', async () => {
  await startToday({ '2027-01-08': READ });
  await pressControl('Friday, January 8, 0 of 1 done');
  expect(listCheckboxLabels()).toEqual(['Read']);
});

test('a day six months ago is eight taps away', async () => {
  await startToday({ '2026-07-14': READ });
  await pressControl('Calendar');
  for (let tapCount = 0; tapCount < 6; tapCount += 1) await pressControl('Previous month');
  await pressControl('Tuesday, July 14, 0 of 1 done');
  expect(listCheckboxLabels()).toEqual(['Read']);
});

test('the calendar shows the totals and streaks', async () => {
  await startToday({ '2027-01-01': DONE, '2027-01-02': DONE, [TODAY]: DONE });
  await pressControl('Calendar');
  expect(screen.getAllByRole('img').map(({ props }) => props['aria-label'])).toEqual([
    'Done this month: 3',
    'Current streak: 1',
    'Best streak: 2',
  ]);
});

describe('at midnight', () => {
  const AFTER_MIDNIGHT = new Date(2027, 0, 15, 0, 1);

  beforeEach(() => jest.setSystemTime(new Date(2027, 0, 14, 23, 59)));

  test('Today rolls over', async () => {
    await startToday({ [TODAY]: READ });
    await advanceTime(120_000);
    expectText('Fri, Jan 15');
  });

  test('Home rolls over', async () => {
    await startApp(createData({ days: { [TODAY]: READ } }));
    await advanceTime(120_000);
    expectText('Nothing planned for today');
  });

  test('a paused timer is made up for on foreground', async () => {
    await startToday();
    jest.setSystemTime(AFTER_MIDNIGHT);
    await returnToForeground();
    expectText('Fri, Jan 15');
  });

  test('an item added before the timer fires is on the new date', async () => {
    const device = await startToday();
    jest.setSystemTime(AFTER_MIDNIGHT);
    await addDailyGoal('Read');
    expect(listItems(await device.readStoredData(), '2027-01-15')).toHaveLength(1);
  });

  test('an action before the timer fires rolls Home over', async () => {
    await startToday();
    jest.setSystemTime(AFTER_MIDNIGHT);
    await addDailyGoal('Read');
    await openTab('Home');
    expectText('Fri, Jan 15');
  });
});
