import { isDeepStrictEqual } from 'node:util';

import { toggleDailyGoal } from '../../src/domain/dailyGoals';
import { setGoalProgress } from '../../src/domain/goals';
import { createPlannerRepository } from '../../src/services/storage/keyValuePlannerRepository';
import {
  createData,
  LANGUAGE_PLAN,
  listItems,
  NOW,
  outlineFitnessPlan,
  TODAY,
} from '../support/data';
import { clearFailures, createDevice, toStoredPlanner } from '../support/services';

const oldData = createData({
  goals: [outlineFitnessPlan()],
  days: { '2026-11-01': [{ text: 'Old' }], [TODAY]: [{ text: 'Jog', linkedGoalId: 'Run' }] },
});
const newData = createData({
  goals: [LANGUAGE_PLAN],
  days: { '2026-12-01': [{ text: 'New' }], [TODAY]: [{ text: 'Read' }] },
  profile: { name: 'Jo' },
});
const changedData = toggleDailyGoal(
  setGoalProgress(oldData, 'Run', 50, NOW),
  listItems(oldData)[0],
  NOW,
);

/** Runs `operation` once per storage operation that it makes, failing from that one onward. */
async function interruptAtEachOperation(initialData, operation) {
  const runs = [];
  for (let failureIndex = 0; ; failureIndex += 1) {
    const device = await createDevice(initialData);
    const { storage } = device;
    const repository = createPlannerRepository(storage);
    await repository.load();
    storage.operations.length = 0;
    storage.shouldFail = () => storage.operations.length > failureIndex;
    await operation(repository).catch(() => undefined);
    const wasInterrupted = storage.operations.length > failureIndex;
    clearFailures(storage);
    runs.push({ device, repository });
    if (!wasInterrupted) return runs;
  }
}

async function listOutcomes(runs, candidates, selectValue = (value) => value) {
  const outcomes = new Set();
  for (const { device } of runs) {
    const stored = JSON.parse(JSON.stringify(selectValue(await device.readStoredData())));
    const isStored = (name) =>
      isDeepStrictEqual(stored, JSON.parse(JSON.stringify(selectValue(candidates[name]))));
    outcomes.add(Object.keys(candidates).find(isStored) ?? 'mixed');
  }
  return [...outcomes];
}

const replaceWith = (data) => (repository) => repository.replace(data && toStoredPlanner(data));

test.each([
  ['onboarding', null, newData],
  ['import', oldData, newData],
  ['deletion', oldData, null],
])(
  'an interrupted %s reopens as the whole old or the whole new data',
  async (_name, before, after) => {
    const runs = await interruptAtEachOperation(before, replaceWith(after));
    expect(await listOutcomes(runs, { before, after })).toEqual(['before', 'after']);
  },
);

test('an import inherits nothing from an interrupted one', async () => {
  const thirdData = createData({ profile: { name: 'Third' } });
  const runs = await interruptAtEachOperation(oldData, replaceWith(newData));
  for (const { device } of runs)
    await replaceWith(thirdData)(createPlannerRepository(device.storage));
  expect(await listOutcomes(runs, { thirdData })).toEqual(['thirdData']);
});

test('the next launch finishes an interrupted deletion', async () => {
  const runs = await interruptAtEachOperation(oldData, replaceWith(null));
  const { storage } = runs.at(-2).device;
  await createPlannerRepository(storage).load();
  expect([...storage.values.keys()]).toEqual(['generation']);
});

test.each(['profile', 'goals', 'dailyGoalsByMonth'])(
  'an interrupted save leaves %s whole',
  async (field) => {
    const runs = await interruptAtEachOperation(oldData, (repository) =>
      repository.save(toStoredPlanner(changedData)),
    );
    expect(await listOutcomes(runs, { oldData, changedData }, (data) => data[field])).toEqual([
      'oldData',
      'changedData',
    ]);
  },
);

test('the next save completes an interrupted one', async () => {
  const saveChange = (repository) => repository.save(toStoredPlanner(changedData));
  const runs = await interruptAtEachOperation(oldData, saveChange);
  for (const { repository } of runs) await saveChange(repository);
  expect(await listOutcomes(runs, { changedData })).toEqual(['changedData']);
});

test('an interrupted load changes nothing', async () => {
  const runs = await interruptAtEachOperation(oldData, (repository) => repository.load());
  expect(await listOutcomes(runs, { oldData })).toEqual(['oldData']);
});

test('a change is kept after a switch that was applied but reported as failed', async () => {
  const device = await createDevice(oldData);
  const { storage } = device;
  const repository = createPlannerRepository(storage);
  await repository.load();
  storage.shouldFail = ({ key }) =>
    key === 'generation' && Boolean(storage.values.set(key, '{"version":1,"generation":2}'));
  await expect(replaceWith(newData)(repository)).rejects.toThrow();
  clearFailures(storage);
  await repository.save(toStoredPlanner(changedData));
  expect(await device.readStoredData()).toEqual(changedData);
});
