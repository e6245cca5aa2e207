import { generatePlannerData, LARGE_SIZE } from '../../dev/data/generatedData';
import { createMemoryStorage } from '../../dev/fakes/memoryStorage';
import { deleteDailyGoal } from '../../src/domain/dailyGoals';
import { listAllDailyGoals } from '../../src/domain/plannerData';
import { createPlannerRepository } from '../../src/services/storage/keyValuePlannerRepository';
import storedFormat1 from '../fixtures/storage-format-1.json';
import { createData, listItems, outlineFitnessPlan, TODAY } from '../support/data';
import { createDevice, toStoredPlanner } from '../support/services';

const data = createData({
  goals: [outlineFitnessPlan()],
  days: { '2026-12-31': [{ text: 'Old' }], [TODAY]: [{ text: 'Jog', linkedGoalId: 'Run' }] },
});

function loadPlanner(storage) {
  return createPlannerRepository(storage).load();
}

test('a fresh install loads as no planner', async () => {
  expect(await loadPlanner(createMemoryStorage())).toBeNull();
});

test('18,250 daily goals survive a restart', async () => {
  const largeData = generatePlannerData(LARGE_SIZE);
  const storedData = await (await createDevice(largeData)).readStoredData();
  expect(listAllDailyGoals(storedData.dailyGoalsByMonth)).toHaveLength(18_250);
  expect(storedData).toEqual(largeData);
});

test('storage format 1 opens whole', async () => {
  const entries = Object.entries(storedFormat1).map(([key, value]) => [key, JSON.stringify(value)]);
  expect((await loadPlanner(createMemoryStorage(new Map(entries)))).data).toEqual({
    profile: storedFormat1['3/profile'],
    goals: storedFormat1['3/goals'],
    dailyGoalsByMonth: { '2027-01': storedFormat1['3/dailyGoals/2027-01'] },
  });
});

test('every data value is longer than 1,024 characters', async () => {
  const { storage } = await createDevice(data);
  const shortKeys = [...storage.values]
    .filter(([, value]) => value.length <= 1024)
    .map(([key]) => key);
  expect(shortKeys).toEqual(['generation']);
});

test('a month whose last item was deleted stays deleted', async () => {
  const device = await createDevice(data);
  const repository = createPlannerRepository(device.storage);
  const planner = await repository.load();
  await repository.save({ ...planner, data: deleteDailyGoal(planner.data, listItems(data)[0]) });
  expect(Object.keys((await device.readStoredData()).dailyGoalsByMonth)).toEqual(['2026-12']);
});

test('a replacement leaves only its own generation', async () => {
  const { storage } = await createDevice(data);
  await createPlannerRepository(storage).replace(toStoredPlanner(createData()));
  expect([...storage.values.keys()].filter((key) => !key.startsWith('2/'))).toEqual(['generation']);
});

test('a dangling link becomes null on load', async () => {
  const { storage } = await createDevice({ ...data, goals: [] });
  expect(listItems((await loadPlanner(storage)).data)[0].linkedGoalId).toBeNull();
});

test('a corrupt expansion key does not block the planner', async () => {
  const { storage } = await createDevice(data);
  storage.values.set('1/expansion', '{');
  expect((await loadPlanner(storage)).data).toEqual(data);
});

describe.each([
  ['a missing profile', (values) => values.delete('1/profile')],
  ['a missing generation key', (values) => values.delete('generation')],
  ['a newer format', (values) => values.set('generation', '{"version":2,"generation":1}')],
  ['truncated JSON', (values) => values.set('1/goals', '[{')],
  ['an invalid record', (values) => values.set('1/dailyGoals/2026-12', '[{"id":1}]')],
  ['an orphaned goal', (values) => values.set('1/goals', JSON.stringify(data.goals.slice(1)))],
  ['a value over the Android limit', (values) => values.set('1/goals', '[]'.padEnd(2_200_000))],
])('storage with %s', (_name, damageValues) => {
  test('is rejected and left untouched', async () => {
    const { storage } = await createDevice(data);
    damageValues(storage.values);
    const expectedValues = new Map(storage.values);
    await expect(loadPlanner(storage)).rejects.toThrow();
    expect(storage.values).toEqual(expectedValues);
  });
});

test('a month that iOS stops listing after a read error still fails on retry', async () => {
  const { storage } = await createDevice(data);
  const repository = createPlannerRepository(storage);
  storage.shouldFail = ({ key }) => key === '1/dailyGoals/2026-12' && storage.values.delete(key);
  await expect(repository.load()).rejects.toThrow('Simulated read failure');
  await expect(repository.load()).rejects.toThrow('has no value');
});
