import * as fc from 'fast-check';

import { updateDailyGoal } from '../../../src/domain/dailyGoals';
import {
  applyGoalDeletion,
  describeGoalDeletion,
  revertGoalDeletion,
} from '../../../src/domain/goalDeletion';
import { setGoalProgress } from '../../../src/domain/goals';
import { clearDanglingLinks, findHierarchyError } from '../../../src/domain/integrity';
import { plannerDataArbitrary } from '../../support/arbitraries';
import {
  createData,
  getNode,
  LANGUAGE_PLAN,
  listChildTitles,
  listItems,
  NOW,
  outlineFitnessPlan,
  TODAY,
} from '../../support/data';

const data = createData({
  goals: [outlineFitnessPlan(), LANGUAGE_PLAN],
  days: { '2026-06-01': [{ text: 'Read' }], [TODAY]: [{ text: 'Jog', linkedGoalId: 'Run' }] },
});

function deleteGoal(from, goalId) {
  const deletion = describeGoalDeletion(from, goalId);
  return { deletion, result: applyGoalDeletion(from, deletion) };
}

describe('a deletion', () => {
  const { result } = deleteGoal(data, 'Get fit');

  test('cascades to the descendants', () => {
    expect(result.goals.map(({ id }) => id)).toEqual([
      'Learn French',
      'Speaking',
      'Order at a café',
    ]);
  });

  test('unlinks daily goals and keeps their text', () => {
    expect(listItems(result)).toMatchObject([{ text: 'Jog', linkedGoalId: null }]);
  });

  test('does not rewrite a month without links', () => {
    expect(result.dailyGoalsByMonth['2026-06']).toBe(data.dailyGoalsByMonth['2026-06']);
  });

  test('is not activity', () => {
    expect(result.profile.lastProgressAt).toBeNull();
  });

  test('of any goal leaves no orphan and no dangling link', () => {
    fc.assert(
      fc.property(plannerDataArbitrary, fc.nat(), (anyData, index) => {
        fc.pre(anyData.goals.length > 0);
        const remaining = deleteGoal(
          anyData,
          anyData.goals[index % anyData.goals.length].id,
        ).result;
        expect(findHierarchyError(remaining.goals)).toBeNull();
        expect(clearDanglingLinks(remaining)).toEqual(remaining);
      }),
    );
  });
});

describe('undo', () => {
  const { deletion, result } = deleteGoal(data, 'Get fit');
  const restored = revertGoalDeletion(result, deletion);

  test('restores the position', () => {
    expect(listChildTitles(restored, null)).toEqual(['Get fit', 'Learn French']);
  });

  test('restores the descendants', () => {
    expect(getNode(restored, 'Get fit')).toEqual(getNode(data, 'Get fit'));
  });

  test('restores the links', () => {
    expect(listItems(restored)[0].linkedGoalId).toBe('Run');
  });

  test('keeps progress made since', () => {
    const changed = setGoalProgress(result, 'Order at a café', 70, NOW);
    expect(getNode(revertGoalDeletion(changed, deletion), 'Order at a café').progress).toBe(70);
  });

  test('keeps a link chosen since', () => {
    const changed = updateDailyGoal(result, listItems(result)[0], {
      text: 'Jog',
      linkedGoalId: 'Order at a café',
    });
    expect(listItems(revertGoalDeletion(changed, deletion))[0].linkedGoalId).toBe(
      'Order at a café',
    );
  });

  test('has no effect a second time', () => {
    expect(revertGoalDeletion(restored, deletion)).toBe(restored);
  });

  test('has no effect after the parent was deleted', () => {
    const child = deleteGoal(data, 'Run');
    const withoutParent = deleteGoal(child.result, 'Cardio').result;
    expect(revertGoalDeletion(withoutParent, child.deletion)).toBe(withoutParent);
  });
});
