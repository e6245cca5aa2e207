import { screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import {
  addDailyGoal,
  expectText,
  fireAndSettle,
  getButton,
  getField,
  listCheckboxLabels,
  pressControl,
  queryButton,
  startApp,
  typeText,
} from '../support/app';
import {
  createData,
  getNode,
  LANGUAGE_PLAN,
  listItems,
  outlineFitnessPlan,
  TODAY,
  YESTERDAY,
} from '../support/data';

const ADD_FIELD = 'Add a goal for today';
const JOG = { text: 'Jog', linkedGoalId: 'Run' };

function startToday(days = {}, runProgress = 40) {
  return startApp(
    createData({ goals: [outlineFitnessPlan(runProgress), LANGUAGE_PLAN], days }),
    'Today',
  );
}

const readItems = async (device, date = TODAY) => listItems(await device.readStoredData(), date);

describe('the add field', () => {
  test('submits on the return key', async () => {
    await startToday();
    await typeText(ADD_FIELD, 'Read');
    await fireAndSettle(getField(ADD_FIELD), 'submitEditing');
    expect(listCheckboxLabels()).toEqual(['Read']);
  });

  test('adds one item on a double tap', async () => {
    await startToday();
    await addDailyGoal('Read');
    await pressControl('Add daily goal');
    expect(listCheckboxLabels()).toEqual(['Read']);
  });

  test('adds nothing for whitespace', async () => {
    await startToday();
    await addDailyGoal('   ');
    expectText('Nothing planned for today');
  });

  test('refuses 81 characters with an inline error', async () => {
    await startToday();
    await addDailyGoal('a'.repeat(81));
    expectText('Use 80 characters or fewer.');
    expect(listCheckboxLabels()).toEqual([]);
  });

  test('keeps typed text while another day is shown', async () => {
    await startToday();
    await typeText(ADD_FIELD, 'Read');
    await pressControl('Previous day');
    await pressControl('Back to today');
    expect(getField(ADD_FIELD)).toHaveDisplayValue('Read');
  });

  test('links the next item, and only that one', async () => {
    const device = await startToday();
    await pressControl('Link to a goal');
    await pressControl('Swim', 'radio');
    await addDailyGoal('Pool');
    await addDailyGoal('Read');
    expect((await readItems(device)).map(({ linkedGoalId }) => linkedGoalId)).toEqual([
      'Swim',
      null,
    ]);
  });
});

describe('the link picker', () => {
  async function searchPicker(query) {
    await startToday();
    await pressControl('Link to a goal');
    await typeText('Search', query);
  }

  test('is searchable', async () => {
    await searchPicker('cafe');
    expect(screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel)).toEqual([
      'Order at a café',
    ]);
  });

  test('has a no-results state', async () => {
    await searchPicker('piano');
    expectText('No results');
  });
});

describe('editing a row', () => {
  test('changes its text', async () => {
    await startToday({ [TODAY]: [JOG] });
    await pressControl('Edit Jog');
    await typeText('Daily goal', 'Sprint');
    await pressControl('Save');
    expect(listCheckboxLabels()).toEqual(['Sprint']);
  });

  test.each([
    ['Swim', 'Swim'],
    ['No link', null],
  ])('changes its link to %s', async (option, expectedId) => {
    const device = await startToday({ [TODAY]: [JOG] });
    await pressControl('Edit Jog');
    await pressControl('Linked goal');
    await pressControl(option, 'radio');
    await pressControl('Save');
    expect((await readItems(device))[0].linkedGoalId).toBe(expectedId);
  });

  test('asks before it discards a change', async () => {
    await startToday({ [TODAY]: [JOG] });
    await pressControl('Edit Jog');
    await typeText('Daily goal', 'Sprint');
    await pressControl('Close');
    expectText('Discard your changes?');
  });
});

describe('the delete accessibility action', () => {
  async function deleteFirstRow() {
    await startToday({ [TODAY]: [JOG, { text: 'Read' }] });
    await fireAndSettle(getButton('Edit Jog'), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
  }

  test('removes the row', async () => {
    await deleteFirstRow();
    expect(listCheckboxLabels()).toEqual(['Read']);
  });

  test('announces its toast', async () => {
    await deleteFirstRow();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Deleted “Jog”. Undo');
  });

  test('can be undone', async () => {
    await deleteFirstRow();
    await pressControl('Undo');
    expect(listCheckboxLabels()).toEqual(['Jog', 'Read']);
  });
});

describe('checking a linked item', () => {
  test('does not change progress by itself', async () => {
    const device = await startToday({ [TODAY]: [JOG] });
    await pressControl('Jog', 'checkbox');
    expect(getNode(await device.readStoredData(), 'Run').progress).toBe(40);
  });

  test('offers +10%', async () => {
    const device = await startToday({ [TODAY]: [JOG] });
    await pressControl('Jog', 'checkbox');
    await pressControl('+10%');
    expect(getNode(await device.readStoredData(), 'Run').progress).toBe(50);
  });

  test('offers nothing for a goal at 100', async () => {
    await startToday({ [TODAY]: [JOG] }, 100);
    await pressControl('Jog', 'checkbox');
    expect(queryButton('+10%')).toBeNull();
  });
});

test('completing the day plays a success haptic', async () => {
  await startToday({ [TODAY]: [{ text: 'Read' }] });
  await pressControl('Read', 'checkbox');
  expect(notificationAsync).toHaveBeenCalledWith('success');
});

describe('copying from yesterday', () => {
  async function copyItems() {
    const device = await startToday({ [YESTERDAY]: [JOG, { text: 'Read', done: true }] });
    await pressControl('Copy 1 from yesterday');
    return device;
  }

  test('keeps links', async () => {
    expect(await readItems(await copyItems())).toMatchObject([JOG]);
  });

  test('leaves the originals', async () => {
    expect(await readItems(await copyItems(), YESTERDAY)).toHaveLength(2);
  });

  test('has no button with nothing to copy', async () => {
    await copyItems();
    expect(queryButton(/from yesterday/)).toBeNull();
  });
});

test('a usual daily goal is added with its link in one tap', async () => {
  const device = await startToday({ '2027-01-10': [JOG], '2027-01-11': [JOG] });
  await pressControl('Add Jog');
  expect(await readItems(device)).toMatchObject([JOG]);
});
