import { fireEvent } from '@testing-library/react-native';

import {
  advanceTime,
  enterName,
  expectNoText,
  expectSelectedTab,
  expectText,
  fireAndSettle,
  getButton,
  getField,
  pressControl,
  restartApp,
  startApp,
  typeText,
} from '../support/app';
import { createData, toExportJson } from '../support/data';
import { listWrittenKeys } from '../support/services';

async function startAtNameStep() {
  const device = await startApp();
  await pressControl('Skip');
  return device;
}

test('Skip leads to the name step', async () => {
  await startAtNameStep();
  expectText('What should we call you?');
});

test.each([
  ['  ', 'Enter a name.'],
  ['a'.repeat(21), 'Use 20 characters or fewer.'],
])('the name "%s" is refused', async (name, expectedError) => {
  await startAtNameStep();
  await enterName(name);
  expectText(expectedError);
});

test('the return key submits the name', async () => {
  const device = await startAtNameStep();
  await typeText('Name', ' Mina ');
  await fireAndSettle(getField('Name'), 'submitEditing');
  expect((await device.readStoredData()).profile.name).toBe('Mina');
});

test('a double tap creates one profile', async () => {
  const { storage } = await startAtNameStep();
  await typeText('Name', 'Mina');
  const button = getButton('Start planning');
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();
  expect(listWrittenKeys(storage).filter((key) => key.endsWith('profile'))).toHaveLength(1);
});

test('a restart after onboarding opens Home', async () => {
  const device = await startAtNameStep();
  await enterName('Mina');
  await restartApp(device);
  expectSelectedTab('Home');
});

test('a backup can be restored from the name step', async () => {
  const device = await startAtNameStep();
  device.setPickedFile(JSON.stringify(toExportJson(createData())));
  await pressControl('Restore from a backup');
  await pressControl('Replace all');
  expectSelectedTab('Home');
});

test('the reopened tutorial does not ask for the name', async () => {
  await startApp(createData(), 'My info');
  for (const label of ['Tutorial', 'Next', 'Next', 'Next', 'Done']) await pressControl(label);
  expectNoText('What should we call you?');
  expectSelectedTab('My info');
});
