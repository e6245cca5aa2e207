import { generatePlannerData } from '../../../dev/data/generatedData';
import { createData, getNode, listItems, outlineFitnessPlan, TODAY } from '../../support/data';
import { flushTasks, installFakeClock, launchPlanner, startPlanner } from '../../support/planner';
import {
  clearFailures,
  createDevice,
  failOperations,
  listWrittenKeys,
} from '../../support/services';

installFakeClock();

const data = createData({ goals: [outlineFitnessPlan()], days: { [TODAY]: [{ text: 'Jog' }] } });

test('a launch writes nothing', async () => {
  const { device } = await startPlanner(data);
  expect(listWrittenKeys(device.storage)).toEqual([]);
});

test.each([30, 3650])('a tick after %i days writes one month and the profile', async (dayCount) => {
  const { device, actions, getState } = await startPlanner(
    generatePlannerData({ goalCount: 25, dayCount }),
  );
  const item = listItems(getState().data)[0];
  actions.toggleDailyGoal(item);
  actions.toggleDailyGoal(item);
  await flushTasks();
  expect(listWrittenKeys(device.storage)).toEqual(['1/profile', '1/dailyGoals/2027-01']);
});

test('expansion is written to its own key', async () => {
  const { device, actions } = await startPlanner(data);
  actions.toggleExpansion('Cardio');
  await flushTasks();
  expect(listWrittenKeys(device.storage)).toEqual(['1/expansion']);
});

test('a move among expanded goals writes only the goals', async () => {
  const { device, actions } = await startPlanner(data);
  actions.swapGoals('Run', 'Swim');
  await flushTasks();
  expect(listWrittenKeys(device.storage)).toEqual(['1/goals']);
});

describe('after a failed write', () => {
  async function startWithFailedWrite() {
    const planner = await startPlanner(data);
    failOperations(planner.device.storage, 'write');
    planner.actions.setGoalProgress('Run', 70);
    await flushTasks();
    clearFailures(planner.device.storage);
    return planner;
  }

  test('the failure is reported', async () => {
    expect((await startWithFailedWrite()).getState().hasWriteFailed).toBe(true);
  });

  test.each([
    ['the next change', (actions) => actions.setName('Jo')],
    ['Retry', (actions) => actions.retrySave()],
    ['a return to the foreground', (actions) => actions.handleForeground()],
  ])('%s writes the unsaved keys', async (_name, runAction) => {
    const { device, actions } = await startWithFailedWrite();
    await runAction(actions);
    await flushTasks();
    expect(getNode(await device.readStoredData(), 'Run').progress).toBe(70);
  });
});

test('nothing is written or removed after a failed read', async () => {
  const device = await createDevice(data);
  const storedValues = new Map(device.storage.values);
  failOperations(device.storage, 'read');
  const { actions } = await launchPlanner(device);
  await actions.handleForeground();
  expect(device.storage.values).toEqual(storedValues);
});

test('a change made during "Delete all data" does not bring the data back', async () => {
  const { device, actions } = await startPlanner(data);
  const deletion = actions.deleteAllData();
  actions.setGoalProgress('Run', 70);
  await deletion;
  await flushTasks();
  expect([...device.storage.values.keys()]).toEqual(['generation']);
});

test('"Delete all data" removes the cached files', async () => {
  const { device, actions } = await startPlanner(data);
  await actions.deleteAllData();
  expect(device.files.clearCachedFiles).toHaveBeenCalledTimes(1);
});

test('a change that would exceed 1.9 MB in one key leaves the data as it was', async () => {
  const fullData = createData({ goals: [{ title: 'Full', note: 'a'.repeat(1_899_700) }] });
  const { actions, getState } = await startPlanner(fullData);
  actions.addGoals({ level: 'middle', parentId: 'Full' }, [
    { title: 'One more', note: '', area: '', progress: 0 },
  ]);
  expect(getState()).toMatchObject({ data: fullData, isOverCapacity: true });
});
