import {
  addDailyGoals,
  deleteDailyGoal,
  restoreDailyGoal,
  toggleDailyGoal,
} from '../../../src/domain/dailyGoals';
import { listCopyableItems, listFrequentItems } from '../../../src/domain/dailyShortcuts';
import {
  createContext,
  createData,
  getNode,
  listItems,
  NOW,
  outlineFitnessPlan,
  TODAY,
  YESTERDAY,
} from '../../support/data';

const toTexts = (items) => items.map(({ text }) => text);

describe('a daily goal', () => {
  const data = createData({
    goals: [outlineFitnessPlan(40)],
    days: {
      [YESTERDAY]: [{ text: 'Old' }],
      [TODAY]: [{ text: 'A', linkedGoalId: 'Run' }, { text: 'B', done: true }, { text: 'C' }],
    },
  });
  const [openItem, doneItem] = listItems(data);

  test('added in the same millisecond as others keeps its position', () => {
    const drafts = [...'ZYXWVUTSRQPO'].map((text) => ({ text, linkedGoalId: null }));
    expect(toTexts(listItems(addDailyGoals(createData(), drafts, createContext())))).toEqual(
      toTexts(drafts),
    );
  });

  test('records when it was checked', () => {
    expect(listItems(toggleDailyGoal(data, openItem, NOW))[0]).toMatchObject({
      done: true,
      doneAt: NOW.toISOString(),
    });
  });

  test('keeps its position when checked', () => {
    expect(toTexts(listItems(toggleDailyGoal(data, openItem, NOW)))).toEqual(['A', 'B', 'C']);
  });

  test('checked on a past date is activity', () => {
    expect(toggleDailyGoal(data, listItems(data, YESTERDAY)[0], NOW).profile.lastProgressAt).toBe(
      NOW.toISOString(),
    );
  });

  test('never changes its linked goal', () => {
    expect(getNode(toggleDailyGoal(data, openItem, NOW), 'Run').progress).toBe(40);
  });

  test('loses doneAt when unchecked', () => {
    expect(listItems(toggleDailyGoal(data, doneItem, NOW))[1]).toMatchObject({
      done: false,
      doneAt: null,
    });
  });

  test('is not activity when unchecked', () => {
    expect(toggleDailyGoal(data, doneItem, NOW).profile.lastProgressAt).toBeNull();
  });

  test('is restored to its position', () => {
    expect(listItems(restoreDailyGoal(deleteDailyGoal(data, doneItem), doneItem))).toEqual(
      listItems(data),
    );
  });

  test('is restored without a link to a goal deleted since', () => {
    expect(listItems(restoreDailyGoal(createData(), openItem))[0].linkedGoalId).toBeNull();
  });
});

describe('copying from yesterday', () => {
  const listCopyable = (days) =>
    toTexts(listCopyableItems(createData({ days }).dailyGoalsByMonth, TODAY));

  test('offers the unfinished items', () => {
    expect(listCopyable({ [YESTERDAY]: [{ text: 'A', done: true }, { text: 'B' }] })).toEqual([
      'B',
    ]);
  });

  test('skips text that today already has', () => {
    expect(listCopyable({ [YESTERDAY]: [{ text: 'Read' }], [TODAY]: [{ text: 'read' }] })).toEqual(
      [],
    );
  });

  test('offers a repeated text once', () => {
    expect(listCopyable({ [YESTERDAY]: [{ text: 'Read' }, { text: 'Read' }] })).toEqual(['Read']);
  });
});

describe('frequent items', () => {
  const listFrequent = (days) => listFrequentItems(createData({ days }).dailyGoalsByMonth, TODAY);
  const read = { text: 'Read' };
  const walk = { text: 'Walk' };

  test('are ordered by the number of days planned', () => {
    const days = { '2027-01-11': [walk], '2027-01-12': [read, walk], [YESTERDAY]: [read, walk] };
    expect(toTexts(listFrequent(days))).toEqual(['Walk', 'Read']);
  });

  test('exclude a text planned on one day only', () => {
    expect(listFrequent({ [YESTERDAY]: [read, read] })).toEqual([]);
  });

  test('count 14 days back and no further', () => {
    const days = { '2026-12-30': [walk], '2026-12-31': [read], [YESTERDAY]: [read, walk] };
    expect(toTexts(listFrequent(days))).toEqual(['Read']);
  });

  test('exclude what today already has', () => {
    expect(listFrequent({ '2027-01-12': [read], [YESTERDAY]: [read], [TODAY]: [read] })).toEqual(
      [],
    );
  });

  test('carry their latest link', () => {
    const days = { '2027-01-12': [read], [YESTERDAY]: [{ ...read, linkedGoalId: 'Run' }] };
    expect(listFrequent(days)[0].linkedGoalId).toBe('Run');
  });
});
