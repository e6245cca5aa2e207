import {
  deleteGoal,
  expectText,
  listGoalRows,
  openGoalMenu,
  pressControl,
  queryButton,
  startApp,
} from '../support/app';
import {
  createData,
  LANGUAGE_PLAN,
  listChildTitles,
  listItems,
  outlineFitnessPlan,
  TODAY,
} from '../support/data';

const goals = [outlineFitnessPlan(40, 80), LANGUAGE_PLAN];

async function startInMenu(title, days = {}) {
  const device = await startApp(createData({ goals, days }), 'Tree');
  await openGoalMenu(title);
  return device;
}

test('Undo restores a deleted goal with its descendants', async () => {
  await startApp(createData({ goals }), 'Tree');
  const expectedRows = listGoalRows();
  await deleteGoal('Get fit');
  await pressControl('Undo');
  expect(listGoalRows()).toEqual(expectedRows);
});

test('Undo stays available when the deletion finishes the large goal', async () => {
  await startApp(createData({ goals: [outlineFitnessPlan(100, 0)] }), 'Tree');
  await deleteGoal('Swim');
  await pressControl('Undo');
  expect(listGoalRows()).toContain('Swim, 0%');
});

test('cancelling the confirmation deletes nothing', async () => {
  const device = await startInMenu('Cardio');
  await pressControl('Delete');
  await pressControl('Cancel');
  expect((await device.readStoredData()).goals).toHaveLength(7);
});

test.each([
  ['Move up', 'Swim'],
  ['Move down', 'Run'],
])('%s reorders %s', async (label, title) => {
  const device = await startInMenu(title);
  await pressControl(label);
  expect(listChildTitles(await device.readStoredData(), 'Cardio')).toEqual(['Swim', 'Run']);
});

test('the first sibling has no Move up', async () => {
  await startInMenu('Run');
  expect(queryButton('Move up')).toBeNull();
});

test('"Move to…" changes the parent', async () => {
  await startInMenu('Run');
  await pressControl('Move to…');
  await pressControl('Speaking', 'radio');
  expect(listGoalRows().slice(-3)).toEqual(['Speaking, 20%', 'Order at a café, 0%', 'Run, 40%']);
});

test('"Add to today" creates a linked daily goal', async () => {
  const device = await startInMenu('Run');
  await pressControl('Add to today');
  expect(listItems(await device.readStoredData())).toMatchObject([
    { text: 'Run', linkedGoalId: 'Run' },
  ]);
});

test('"Add to today" reports a goal that is already planned', async () => {
  await startInMenu('Run', { [TODAY]: [{ text: 'Run' }] });
  await pressControl('Add to today');
  expectText('“Run” is already planned for today');
});
