import * as fc from 'fast-check';

import { getGoalTree, isFinished } from '../../../src/domain/goalTree';
import { getPlanSummary, listTileProgress, toDisplayPercent } from '../../../src/domain/progress';
import { plannerDataArbitrary } from '../../support/arbitraries';
import { createData, getNode } from '../../support/data';

/** Each inner array holds the detail values of one middle goal. */
function outlinePlan(title, middleGoals, area = 'Health') {
  const children = middleGoals.map((values, middleIndex) => ({
    title: `${title}.${middleIndex}`,
    children: values.map((progress, index) => ({
      title: `${title}.${middleIndex}.${index}`,
      progress,
    })),
  }));
  return { title, area, children };
}

function createRoot(middleGoals) {
  return getNode(createData({ goals: [outlinePlan('A', middleGoals)] }), 'A');
}

function summarizePlans(...goals) {
  return getPlanSummary(getGoalTree(createData({ goals }).goals));
}

test('a middle goal is the mean of its detailed goals, rounded half up', () => {
  expect(createRoot([[10, 0, 0, 0]]).children[0].progress).toBe(3);
});

test('a childless middle goal counts as 0', () => {
  expect(createRoot([[100], []]).progress).toBe(50);
});

test('a large goal stays unrounded', () => {
  expect(createRoot([[10], [0], [0], [0]]).progress).toBe(2.5);
});

test('a childless large goal counts as 0 overall', () => {
  expect(summarizePlans(outlinePlan('A', [[100]]), outlinePlan('B', [])).overallProgress).toBe(50);
});

test('overall progress is the mean of the large goals, not of the areas', () => {
  const plans = [
    outlinePlan('A', [[90]]),
    outlinePlan('B', [[90]]),
    outlinePlan('C', [[0]], 'Mind'),
  ];
  expect(summarizePlans(...plans).overallProgress).toBe(60);
});

test('an area is the mean of its large goals in any spelling', () => {
  const { areas } = summarizePlans(
    outlinePlan('A', [[20]], 'Sailing'),
    outlinePlan('B', [[60]], 'sailing'),
  );
  expect(areas).toEqual([{ area: 'Sailing', progress: 40 }]);
});

test('seven middle goals at 100 and one at 99 display as 99', () => {
  expect(toDisplayPercent(createRoot([...Array(7).fill([100]), [99]]).progress)).toBe(99);
});

test('a floating-point error does not round an exact half down', () => {
  expect(toDisplayPercent(62.49999999999999)).toBe(63);
});

test('a large goal whose mean rounds to 100 is not finished', () => {
  expect(isFinished(createRoot([[100, 99]]))).toBe(false);
});

test('the tiles are the detailed goals', () => {
  expect(listTileProgress(createRoot([[10, 30], [50]]))).toEqual([10, 30, 50]);
});

test('the tiles are the middle goals when the detailed goals exceed the grid', () => {
  expect(listTileProgress(createRoot([Array(9).fill(20), Array(8).fill(70)]))).toEqual([20, 70]);
});

test('any plan rolls up as the formulas define', () => {
  const computeMean = (values) =>
    values.reduce((sum, value) => sum + value, 0) / (values.length || 1);
  fc.assert(
    fc.property(plannerDataArbitrary, ({ goals }) => {
      const listChildren = (parentId) => goals.filter((goal) => goal.parentId === parentId);
      const computeMiddle = ({ id }) =>
        Math.round(computeMean(listChildren(id).map(({ progress }) => progress)));
      const computeLarge = ({ id }) => computeMean(listChildren(id).map(computeMiddle));
      const expected = computeMean(listChildren(null).map(computeLarge));
      expect(getPlanSummary(getGoalTree(goals)).overallProgress).toBeCloseTo(expected, 9);
    }),
  );
});
