import {
  createData,
  createDraft,
  listItems,
  NOW,
  outlineFitnessPlan,
  TODAY,
  toExportJson,
} from '../../support/data';
import {
  flushTasks,
  importJson,
  installFakeClock,
  launchPlanner,
  startPlanner,
} from '../../support/planner';
import { createDevice, failOperations } from '../../support/services';

installFakeClock();

const TONIGHT = new Date(2027, 0, 14, 20);
const TOMORROW_EVENING = new Date(2027, 0, 15, 20);
const LONG_AGO = new Date(2026, 11, 1).toISOString();

function createReminderData(profile = {}) {
  return createData({
    goals: [outlineFitnessPlan()],
    days: { [TODAY]: [...'ABCDE'].map((text) => ({ text })) },
    profile: {
      remindersEnabled: true,
      inactivityDays: 1,
      lastProgressAt: NOW.toISOString(),
      ...profile,
    },
  });
}

async function getPendingDates({ device }) {
  await flushTasks();
  return device.scheduler.state.pendingDates;
}

test('a launch schedules a reminder that is due in the future', async () => {
  expect(await getPendingDates(await startPlanner(createReminderData()))).toEqual([
    TOMORROW_EVENING,
  ]);
});

test('a progress change cancels and then schedules', async () => {
  const { device, actions } = await startPlanner(createReminderData({ lastProgressAt: LONG_AGO }));
  actions.setGoalProgress('Run', 10);
  await flushTasks();
  expect(device.scheduler.state.calls).toEqual(['cancel', 'schedule']);
});

test('an unrelated change does not call the scheduler', async () => {
  const { device, actions } = await startPlanner(createReminderData({ lastProgressAt: LONG_AGO }));
  actions.setName('Jo');
  await flushTasks();
  expect(device.scheduler.state.calls).toEqual([]);
});

test('five rapid ticks with a slow scheduler leave one pending', async () => {
  const planner = await startPlanner(createReminderData());
  const { scheduler } = planner.device;
  const { schedule } = scheduler;
  scheduler.schedule = (date) =>
    new Promise((resolve) => setTimeout(resolve, 500)).then(() => schedule(date));
  for (const item of listItems(planner.getState().data)) {
    planner.actions.toggleDailyGoal(item);
    await jest.advanceTimersByTimeAsync(20);
  }
  await jest.runAllTimersAsync();
  expect(await getPendingDates(planner)).toEqual([TOMORROW_EVENING]);
});

test.each([
  ['deleting the last goal', (actions) => actions.deleteGoal('Get fit')],
  ['turning the toggle off', (actions) => actions.setRemindersEnabled(false)],
  ['"Delete all data"', (actions) => actions.deleteAllData()],
])('%s leaves none pending', async (_name, runAction) => {
  const planner = await startPlanner(createReminderData());
  await runAction(planner.actions);
  expect(await getPendingDates(planner)).toEqual([]);
});

describe('when the due time has passed', () => {
  const overdueData = createReminderData({ lastProgressAt: LONG_AGO });

  test('enabling reminders uses the next 20:00', async () => {
    const planner = await startPlanner(
      createReminderData({ lastProgressAt: LONG_AGO, remindersEnabled: false }),
    );
    await planner.actions.setRemindersEnabled(true);
    expect(await getPendingDates(planner)).toEqual([TONIGHT]);
  });

  test('changing the days uses the next 20:00', async () => {
    const planner = await startPlanner(overdueData);
    planner.actions.setInactivityDays(2);
    expect(await getPendingDates(planner)).toEqual([TONIGHT]);
  });

  test('adding the first goal uses the next 20:00', async () => {
    const planner = await startPlanner({ ...overdueData, goals: [] });
    planner.actions.addGoals({ level: 'large', parentId: null }, [
      createDraft({ title: 'A', area: 'Mind' }),
    ]);
    expect(await getPendingDates(planner)).toEqual([TONIGHT]);
  });

  test('an import in onboarding uses the next 20:00', async () => {
    const planner = await startPlanner(null);
    await importJson(planner, toExportJson(overdueData));
    expect(await getPendingDates(planner)).toEqual([TONIGHT]);
  });

  test('opening the app does not re-arm a reminder that has fired', async () => {
    const planner = await startPlanner(overdueData);
    await planner.actions.handleForeground();
    expect(await getPendingDates(planner)).toEqual([]);
  });

  test('opening the app does not cancel a pending reminder', async () => {
    const device = await createDevice(overdueData);
    await device.scheduler.schedule(TONIGHT);
    expect(await getPendingDates(await launchPlanner(device))).toEqual([TONIGHT]);
  });

  test('a failed re-arm is repeated on foreground', async () => {
    const planner = await startPlanner(overdueData);
    jest
      .spyOn(planner.device.scheduler, 'schedule')
      .mockRejectedValueOnce(new Error('unavailable'));
    planner.actions.setInactivityDays(2);
    await planner.actions.handleForeground();
    expect(await getPendingDates(planner)).toEqual([TONIGHT]);
  });
});

test('a time zone change moves the reminder to 20:00 local time on foreground', async () => {
  const planner = await startPlanner(createReminderData());
  setTimeZone('Europe/London');
  await planner.actions.handleForeground();
  expect(await getPendingDates(planner)).toEqual([new Date('2027-01-15T20:00:00Z')]);
});

test('an import without notification permission turns reminders off', async () => {
  const planner = await startPlanner(createData());
  planner.device.scheduler.state.isPermissionGranted = false;
  await importJson(planner, toExportJson(createReminderData()));
  expect(planner.getState().data.profile.remindersEnabled).toBe(false);
});

test('unreadable storage leaves a pending reminder alone', async () => {
  const device = await createDevice(createReminderData());
  await device.scheduler.schedule(TONIGHT);
  failOperations(device.storage, 'read');
  expect(await getPendingDates(await launchPlanner(device))).toEqual([TONIGHT]);
});
