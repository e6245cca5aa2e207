import { screen } from '@testing-library/react-native';

import {
  expectNoText,
  expectSelectedTab,
  expectText,
  listCheckboxLabels,
  listGoalRows,
  pressControl,
  startApp,
} from '../support/app';
import { createData, LANGUAGE_PLAN, outlineFitnessPlan, TODAY, YESTERDAY } from '../support/data';

test('an area bar opens the Tree filtered to that area', async () => {
  await startApp(createData({ goals: [outlineFitnessPlan(), LANGUAGE_PLAN] }), null, {
    isExpanded: false,
  });
  await pressControl('Learning, 0%');
  expect(listGoalRows()).toEqual(['Learn French, 0%']);
});

test('a finished large goal still counts overall', async () => {
  await startApp(createData({ goals: [outlineFitnessPlan(100, 100), LANGUAGE_PLAN] }));
  expect(screen.getByLabelText('50% overall')).toBeOnTheScreen();
});

test('checking the next open item shows the one after it', async () => {
  await startApp(
    createData({ days: { [TODAY]: [{ text: 'A', done: true }, { text: 'B' }, { text: 'C' }] } }),
  );
  await pressControl('B', 'checkbox');
  expect(listCheckboxLabels()).toEqual(['C']);
});

test('the Today card opens Today', async () => {
  await startApp(createData());
  await pressControl('Today, Nothing planned for today');
  expectSelectedTab('Today');
});

test('the week card shows the streak', async () => {
  const items = [{ text: 'A', done: true }];
  await startApp(createData({ days: { '2027-01-12': items, [YESTERDAY]: items } }));
  expectText('2-day streak');
});

test('the week card is absent until a day has been planned', async () => {
  await startApp(createData());
  expectNoText('Last 7 days');
});

test.each([
  ['Daily goal', 'Nothing planned for today'],
  ['Large goal', 'New large goal'],
  ['From a template', 'Templates'],
])('the centre button leads to "%s"', async (item, expectedHeading) => {
  await startApp(createData());
  await pressControl('Add');
  await pressControl(item);
  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});
