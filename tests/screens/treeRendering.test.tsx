import { screen } from '@testing-library/react-native';

import { generatePlannerData } from '../../dev/data/generatedData';
import { Typography } from '../../src/components/common/Typography';
import { GoalTitle } from '../../src/screens/tree/components/GoalTitle';
import { dragSlider, openTab, startApp } from '../support/app';

// The spies call through, and record each render.
jest.mock('../../src/screens/tree/components/GoalTitle', () => ({
  GoalTitle: jest.fn(jest.requireActual('../../src/screens/tree/components/GoalTitle').GoalTitle),
}));
jest.mock('../../src/components/common/Typography', () => ({
  Typography: jest.fn(jest.requireActual('../../src/components/common/Typography').Typography),
}));

const data = generatePlannerData({ goalCount: 1000, dayCount: 7 });
const [largeGoal, middleGoal, detailGoal] = data.goals;

async function changeProgressAfterVisitingAllTabs() {
  await startApp(data);
  for (const name of ['Today', 'My info', 'Tree']) await openTab(name);
  jest.clearAllMocks();
  await dragSlider(`Progress of ${detailGoal.title}`, detailGoal.progress < 50 ? 100 : 0);
}

test('1,000 expanded goals mount only the rows near the viewport', async () => {
  await startApp(data, 'Tree');
  const rowCount = screen.getAllByTestId('tree-row').length;
  expect(rowCount).toBeGreaterThan(10);
  expect(rowCount).toBeLessThanOrEqual(80);
});

test('a progress change re-renders the changed row and its two ancestors', async () => {
  await changeProgressAfterVisitingAllTabs();
  const renderedIds = GoalTitle.mock.calls.map(([{ goal }]) => goal.id);
  expect(renderedIds.sort()).toEqual([largeGoal.id, middleGoal.id, detailGoal.id]);
});

test('a progress change re-renders no text of a hidden tab', async () => {
  await changeProgressAfterVisitingAllTabs();
  const visibleProps = screen.getAllByText(/./).map(({ props }) => props.children);
  const renderedTexts = Typography.mock.calls.map(([{ children }]) => children);
  expect(renderedTexts).not.toHaveLength(0);
  expect(renderedTexts.filter((text) => !visibleProps.includes(text))).toEqual([]);
});
