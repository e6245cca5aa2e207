import { addGoals, isValidGoalDraft, setGoalProgress, updateGoal } from '../../../src/domain/goals';
import { addTemplate } from '../../../src/domain/templates';
import { templates } from '../../../src/i18n/en/templates';
import {
  createContext,
  createData,
  createDraft,
  getNode,
  listChildTitles,
  NOW,
  outlineFitnessPlan,
} from '../../support/data';

const data = createData({ goals: [outlineFitnessPlan(40, 80)] });

function addDetailGoal(fields) {
  return addGoals(
    data,
    { level: 'detail', parentId: 'Cardio' },
    [createDraft(fields)],
    createContext(),
  );
}

test('a new goal follows its siblings', () => {
  expect(listChildTitles(addDetailGoal({ title: 'Cycle' }), 'Cardio')).toEqual([
    'Run',
    'Swim',
    'Cycle',
  ]);
});

test.each([
  ['large', 'Get fit'],
  ['middle', null],
  ['middle', 'Cardio'],
  ['detail', 'Get fit'],
  ['detail', 'Run'],
])('a %s goal cannot be added under %s', (level, parentId) => {
  expect(() =>
    addGoals(data, { level, parentId }, [createDraft({ title: 'A' })], createContext()),
  ).toThrow('not a valid parent');
});

test('progress is not stored above the detail level', () => {
  expect(data.goals.filter((goal) => 'progress' in goal).map(({ id }) => id)).toEqual([
    'Run',
    'Swim',
  ]);
});

test('a large goal requires an area', () => {
  expect(isValidGoalDraft('large', createDraft({ title: 'A' }))).toBe(false);
});

test('an unchanged progress value is not a change', () => {
  expect(setGoalProgress(data, 'Run', 40, NOW)).toBe(data);
});

test('progress is limited to 100', () => {
  expect(getNode(setGoalProgress(data, 'Run', 105, NOW), 'Run').progress).toBe(100);
});

test.each([
  ['a changed progress value', () => setGoalProgress(data, 'Run', 50, NOW)],
  [
    'a progress value changed in the editor',
    () => updateGoal(data, 'Run', createDraft({ title: 'Run', progress: 50 }), NOW),
  ],
  ['a detailed goal created above 0', () => addDetailGoal({ title: 'Cycle', progress: 10 })],
])('%s is activity', (_name, applyChange) => {
  expect(applyChange().profile.lastProgressAt).toBe(NOW.toISOString());
});

test.each([
  ['a rename', () => updateGoal(data, 'Run', createDraft({ title: 'Jog', progress: 40 }), NOW)],
  ['a detailed goal created at 0', () => addDetailGoal({ title: 'Cycle' })],
])('%s is not activity', (_name, applyChange) => {
  expect(applyChange().profile.lastProgressAt).toBeNull();
});

describe.each(templates.plans)('the template $title', (template) => {
  const { goals } = addTemplate(createData(), template, createContext());

  test('adds 1 large, 3 middle and 9 detailed goals', () => {
    const countLevel = (level) => goals.filter((goal) => goal.level === level).length;
    expect(['large', 'middle', 'detail'].map(countLevel)).toEqual([1, 3, 9]);
  });

  test('has only text that the editor accepts', () => {
    expect(goals.filter((goal) => !isValidGoalDraft(goal.level, goal))).toEqual([]);
  });
});

test('the templates cover four areas', () => {
  expect(new Set(templates.plans.map(({ area }) => area)).size).toBe(4);
});
