import {
  createData,
  LANGUAGE_PLAN,
  NOW,
  outlineFitnessPlan,
  toExportJson,
} from '../../support/data';
import {
  flushTasks,
  importJson,
  installFakeClock,
  launchPlanner,
  resolveWithTimers,
  startPlanner,
} from '../../support/planner';
import { failOperations } from '../../support/services';

installFakeClock();

const data = createData({ goals: [outlineFitnessPlan(40, 80)] });
const otherJson = toExportJson(createData({ goals: [LANGUAGE_PLAN] }));

test('a file over 20 MB is refused before it is read', async () => {
  const { device, actions } = await startPlanner(data);
  const readBytes = jest.fn();
  device.files.pickFile.mockResolvedValue({ byteCount: 20_000_001, readBytes });
  expect(await actions.pickBackup()).toEqual({ code: 'tooLarge' });
  expect(readBytes).not.toHaveBeenCalled();
});

test('a file that cannot be opened is reported', async () => {
  const { device, actions } = await startPlanner(data);
  device.files.pickFile.mockResolvedValue({
    byteCount: 1,
    readBytes: () => Promise.reject(new Error('offline')),
  });
  expect(await actions.pickBackup()).toEqual({ code: 'unreadableFile' });
});

test('a valid file changes nothing before it is confirmed', async () => {
  const { device, actions } = await startPlanner(data);
  device.setPickedFile(JSON.stringify(otherJson));
  await actions.pickBackup();
  expect(await device.readStoredData()).toEqual(data);
});

test('an import that cannot be written leaves the state unchanged', async () => {
  const planner = await startPlanner(data);
  failOperations(planner.device.storage, 'write');
  await importJson(planner, otherJson);
  expect(planner.getState().data).toEqual(data);
});

test('a second export is ignored while the first is running', async () => {
  const { device, actions } = await startPlanner(data);
  await resolveWithTimers(Promise.all([actions.shareBackup(), actions.shareBackup()]));
  expect(device.files.shareFile).toHaveBeenCalledTimes(1);
});

test('the time of the last export survives a restart', async () => {
  const { device, actions } = await startPlanner(data);
  await resolveWithTimers(actions.shareBackup());
  await flushTasks();
  expect((await launchPlanner(device)).getState().lastExportAt).toBe(NOW.toISOString());
});

test('a cancelled directory picker is not an export', async () => {
  const { device, actions, getState } = await startPlanner(data);
  device.files.saveToDirectory.mockResolvedValue(false);
  await resolveWithTimers(actions.saveBackup());
  expect(getState().lastExportAt).toBeNull();
});

test('an export too large to import is reported', async () => {
  const months = Array.from(
    { length: 12 },
    (_, index) => `2026-${String(index + 1).padStart(2, '0')}-01`,
  );
  const days = Object.fromEntries(months.map((date) => [date, [{ text: 'a'.repeat(1_800_000) }]]));
  const { actions } = await startPlanner(createData({ days }));
  expect(await resolveWithTimers(actions.shareBackup())).toBe('writtenOverImportLimit');
});
