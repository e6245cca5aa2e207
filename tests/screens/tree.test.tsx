import { fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync, selectionAsync } from 'expo-haptics';

import {
  advanceTime,
  deleteGoal,
  dragSlider,
  expectText,
  fireAndSettle,
  getButton,
  getGoalRow,
  listGoalRows,
  openTab,
  pressControl,
  restartApp,
  startApp,
  typeText,
} from '../support/app';
import { createData, getNode, LANGUAGE_PLAN, outlineFitnessPlan } from '../support/data';

const data = createData({ goals: [outlineFitnessPlan(35, 100), LANGUAGE_PLAN] });
const startCollapsed = () => startApp(data, 'Tree', { isExpanded: false });
const readRunProgress = async (device) => getNode(await device.readStoredData(), 'Run').progress;

test('the empty Tree matches Home', async () => {
  await startApp(createData(), 'Tree');
  expectText('No goals yet');
});

test('expansion is remembered across restarts', async () => {
  const device = await startCollapsed();
  await pressControl('Learn French, 0%');
  await restartApp(device);
  await openTab('Tree');
  expect(listGoalRows()).toEqual(['Get fit, 68%', 'Learn French, 0%', 'Speaking, 0%']);
});

test('the filter clears when its area disappears', async () => {
  await startCollapsed();
  await pressControl('Learning', 'radio');
  await deleteGoal('Learn French');
  expect(listGoalRows()).toEqual(['Get fit, 68%']);
});

test('the menu is an accessibility action', async () => {
  await startCollapsed();
  await fireAndSettle(getGoalRow('Get fit'), 'accessibilityAction', {
    nativeEvent: { actionName: 'longpress' },
  });
  expect(getButton('Edit')).toBeOnTheScreen();
});

describe('a slider', () => {
  test('does not commit before release', async () => {
    const device = await startApp(data, 'Tree');
    const slider = screen.getByLabelText('Progress of Run');
    fireEvent(slider, 'slidingStart', 40);
    await fireAndSettle(slider, 'valueChange', 70);
    expect(await readRunProgress(device)).toBe(35);
  });

  test('commits a screen reader step', async () => {
    const device = await startApp(data, 'Tree');
    await fireAndSettle(screen.getByLabelText('Progress of Run'), 'valueChange', 50);
    expect(await readRunProgress(device)).toBe(50);
  });

  test('keeps an imported 35 when it is touched but not moved', async () => {
    const device = await startApp(data, 'Tree');
    const slider = screen.getByLabelText('Progress of Run');
    fireEvent(slider, 'slidingStart', 40);
    await fireAndSettle(slider, 'slidingComplete', 40);
    expect(await readRunProgress(device)).toBe(35);
  });

  test('plays a light haptic on a step', async () => {
    await startApp(data, 'Tree');
    await dragSlider('Progress of Run', 50);
    expect(selectionAsync).toHaveBeenCalledTimes(1);
  });

  test('plays a success haptic at 100', async () => {
    await startApp(data, 'Tree');
    await dragSlider('Progress of Run', 100);
    expect(notificationAsync).toHaveBeenCalledWith('success');
  });
});

describe('a finished large goal', () => {
  test('stays in view for its animation', async () => {
    await startApp(data, 'Tree');
    await dragSlider('Progress of Run', 100);
    expect(listGoalRows()[0]).toBe('Get fit, 100%');
  });

  test('then moves to the collapsed Completed section', async () => {
    await startApp(data, 'Tree');
    await dragSlider('Progress of Run', 100);
    await advanceTime(1500);
    expect(getButton('Completed (1)')).toBeCollapsed();
  });
});

describe('search', () => {
  async function searchFor(query) {
    await startCollapsed();
    await pressControl('Search');
    await typeText('Search', query);
  }

  test('shows a match under its ancestors', async () => {
    await searchFor('CAFE');
    expect(listGoalRows()).toEqual(['Learn French, 0%', 'Speaking, 0%', 'Order at a café, 0%']);
  });

  test('has a no-results state', async () => {
    await searchFor('piano');
    expectText('No results');
  });

  test('leaves the expansion as it was', async () => {
    await searchFor('cafe');
    await pressControl('Close search');
    expect(listGoalRows()).toEqual(['Get fit, 68%', 'Learn French, 0%']);
  });

  test('opens a pressed result in the tree', async () => {
    await searchFor('cardio');
    await pressControl('Cardio, 68%');
    expect(listGoalRows()).toEqual([
      'Get fit, 68%',
      'Cardio, 68%',
      'Run, 35%',
      'Swim, 100%',
      'Learn French, 0%',
    ]);
  });
});
