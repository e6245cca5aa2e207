import { screen } from '@testing-library/react-native';

import {
  expectNoText,
  expectText,
  getButton,
  launchApp,
  openTab,
  pressControl,
  queryButton,
  startApp,
} from '../support/app';
import {
  createData,
  LANGUAGE_PLAN,
  outlineFitnessPlan,
  TODAY,
  toExportJson,
} from '../support/data';
import { createDevice, failOperations } from '../support/services';

const data = createData({ goals: [outlineFitnessPlan(40, 80)] });
const otherData = createData({ goals: [LANGUAGE_PLAN], days: { [TODAY]: [{ text: 'Read' }] } });

async function pickBackup(modifyFile = (_file) => undefined) {
  const device = await startApp(data, 'My info');
  const file = toExportJson(otherData);
  modifyFile(file);
  device.setPickedFile(JSON.stringify(file));
  await pressControl('Import JSON');
  return device;
}

describe('an export', () => {
  test('shares goals-YYYYMMDD.json', async () => {
    const { files } = await startApp(data, 'My info');
    await pressControl('Export JSON');
    expect(files.shareFile).toHaveBeenCalledWith(
      'goals-20270114.json',
      expect.stringContaining('Get fit'),
    );
  });

  test('is shown as started, never as saved', async () => {
    await startApp(data, 'My info');
    await pressControl('Export JSON');
    expectText('Last started Jan 14, 2027');
    expectNoText(/saved/i);
  });

  test('shows progress and blocks the other backup rows', async () => {
    const { files } = await startApp(data, 'My info');
    files.shareFile.mockReturnValue(new Promise(() => undefined));
    await pressControl('Export JSON');
    expect(getButton('Export JSON')).toBeBusy();
    expect(getButton('Import JSON')).toBeDisabled();
  });

  test('reports a failure', async () => {
    const { files } = await startApp(data, 'My info');
    files.shareFile.mockRejectedValue(new Error('disk full'));
    await pressControl('Export JSON');
    expectText('Could not export');
  });

  test('to a directory is confirmed', async () => {
    await startApp(data, 'My info');
    await pressControl('Save JSON to a folder');
    expectText('Backup saved to the folder');
  });

  test('to a directory is not offered without a directory picker', async () => {
    const device = await createDevice(data);
    await launchApp(device, { backupFileService: { ...device.files, saveToDirectory: null } });
    await openTab('My info');
    expect(queryButton('Save JSON to a folder')).toBeNull();
  });
});

describe('an import', () => {
  test('shows the date and counts of the backup beside the current counts', async () => {
    await pickBackup();
    expectText(/backup from Jan 14, 2027/);
    expect(screen.getByLabelText('On this phone: 4 goals, 0 daily goals')).toBeOnTheScreen();
    expect(screen.getByLabelText('In the backup: 3 goals, 1 daily goal')).toBeOnTheScreen();
  });

  test('replaces everything on "Replace all"', async () => {
    const device = await pickBackup();
    await pressControl('Replace all');
    expect(await device.readStoredData()).toEqual(otherData);
  });

  test('changes nothing on Cancel', async () => {
    const device = await pickBackup();
    await pressControl('Cancel');
    expect(await device.readStoredData()).toEqual(data);
  });

  test('shows nothing when the picker is cancelled', async () => {
    await startApp(data, 'My info');
    await pressControl('Import JSON');
    expectNoText(/Invalid backup file|Restore this backup/);
  });

  test('reports a failed write in the sheet', async () => {
    const { storage } = await pickBackup();
    failOperations(storage, 'write');
    await pressControl('Replace all');
    expectText('The backup could not be restored');
  });

  test.each([
    ['The file has no “goals”.', (file) => delete file.goals],
    ['The profile has no “name”.', (file) => delete file.profile.name],
    [
      'Goal 3 has "40" as its “progress”, which is not allowed.',
      (file) => (file.goals[2].progress = '40'),
    ],
    ['The goal that “Speaking” belongs to is missing.', (file) => file.goals.shift()],
    ['The file comes from a newer Stepwell. Update the app first.', (file) => (file.version = 2)],
  ])('names the cause: %s', async (expectedCause, modifyFile) => {
    await pickBackup(modifyFile);
    expectText(expectedCause);
  });
});
