import {
  findAdjacentSiblingIds,
  hasAlternativeParent,
  moveGoalToParent,
  swapSiblings,
} from '../../../src/domain/goalMoves';
import { getGoalTree } from '../../../src/domain/goalTree';
import {
  createData,
  getNode,
  LANGUAGE_PLAN,
  listChildTitles,
  NOW,
  outlineFitnessPlan,
} from '../../support/data';

const data = createData({ goals: [outlineFitnessPlan(40, 80), LANGUAGE_PLAN] });

test('two siblings swap positions', () => {
  expect(listChildTitles(swapSiblings(data, 'Swim', 'Run', NOW), 'Cardio')).toEqual([
    'Swim',
    'Run',
  ]);
});

test('siblings with equal order values swap positions', () => {
  const imported = { ...data, goals: data.goals.map((goal) => ({ ...goal, order: 0 })) };
  expect(listChildTitles(swapSiblings(imported, 'Swim', 'Run', NOW), 'Cardio')).toEqual([
    'Swim',
    'Run',
  ]);
});

test('a moved goal becomes the last child of its new parent', () => {
  expect(listChildTitles(moveGoalToParent(data, 'Run', 'Speaking', NOW), 'Speaking')).toEqual([
    'Order at a café',
    'Run',
  ]);
});

test('a moved middle goal takes its children into the new area', () => {
  expect(getNode(moveGoalToParent(data, 'Cardio', 'Learn French', NOW), 'Run').area).toBe(
    'Learning',
  );
});

test.each(['Learn French', 'Swim', 'Cardio', 'missing'])(
  'a detailed goal does not move to %s',
  (parentId) => {
    expect(moveGoalToParent(data, 'Run', parentId, NOW)).toBe(data);
  },
);

test('a goal under the only middle goal has no alternative parent', () => {
  expect(hasAlternativeParent(createData({ goals: [outlineFitnessPlan()] }), 'Run')).toBe(false);
});

test('an adjacent large goal is one that the filter displays', () => {
  const { goals } = createData({
    goals: [{ title: 'A' }, { title: 'B', area: 'Mind' }, { title: 'C' }],
  });
  expect(findAdjacentSiblingIds(getGoalTree(goals), 'C', 'Health').previousId).toBe('A');
});

test('an adjacent large goal is never in the Completed section', () => {
  const { goals } = createData({
    goals: [{ title: 'A' }, outlineFitnessPlan(100, 100), { title: 'C' }],
  });
  expect(findAdjacentSiblingIds(getGoalTree(goals), 'A', null).nextId).toBe('C');
});
