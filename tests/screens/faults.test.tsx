import {
  advanceTime,
  dragSlider,
  enterName,
  expectNoText,
  expectSelectedTab,
  expectText,
  getField,
  launchApp,
  openTab,
  pressControl,
  startApp,
  typeText,
} from '../support/app';
import { createData, outlineFitnessPlan } from '../support/data';
import { clearFailures, createDevice, failOperations } from '../support/services';

const data = createData({ goals: [outlineFitnessPlan()] });

describe('after a failed read', () => {
  async function launchUnreadable() {
    const device = await createDevice(data);
    failOperations(device.storage, 'read');
    await launchApp(device);
    clearFailures(device.storage);
    return device;
  }

  test('onboarding appears with a notice', async () => {
    await launchUnreadable();
    expectText('Big goals, small steps');
    expectText('Your saved data could not be read');
  });

  test('Retry opens the data', async () => {
    await launchUnreadable();
    await pressControl('Retry');
    expectText('1 large goal');
  });

  test('entering a name erases nothing before the confirmation', async () => {
    const device = await launchUnreadable();
    await pressControl('Skip');
    await enterName('Jo');
    expect(await device.readStoredData()).toEqual(data);
  });

  test('"Start over" begins an empty planner', async () => {
    const device = await launchUnreadable();
    await pressControl('Skip');
    await enterName('Jo');
    await pressControl('Start over');
    expect(await device.readStoredData()).toMatchObject({ profile: { name: 'Jo' }, goals: [] });
  });
});

describe('the notice of a failed write', () => {
  const NOTICE = 'Your latest changes are not saved';

  async function failWrite() {
    const device = await startApp(data, 'Tree');
    failOperations(device.storage, 'write');
    await dragSlider('Progress of Run', 50);
    return device;
  }

  test('stays on every tab while writes fail', async () => {
    await failWrite();
    await pressControl('Retry');
    await advanceTime(60_000);
    await openTab('Home');
    expectText(NOTICE);
  });

  test('disappears when Retry succeeds', async () => {
    const { storage } = await failWrite();
    clearFailures(storage);
    await pressControl('Retry');
    expectNoText(NOTICE);
  });
});

test('a failed write in onboarding keeps the name', async () => {
  const { storage } = await startApp();
  failOperations(storage, 'write');
  await pressControl('Skip');
  await enterName('Mina');
  expectText('Your name could not be saved');
  expect(getField('Name')).toHaveDisplayValue('Mina');
});

test('a failed "Delete all data" is reported', async () => {
  const { storage } = await startApp(data, 'My info');
  failOperations(storage, 'write');
  await pressControl('Delete all data');
  await pressControl('Delete everything');
  expectText('Your data could not be deleted');
});

test('a goal that exceeds the storage limit is refused in the editor', async () => {
  await startApp(createData({ goals: [{ title: 'Full', note: 'a'.repeat(1_899_700) }] }), 'Tree');
  await pressControl('Add a middle goal to Full');
  await typeText('Title', 'One more');
  await pressControl('Save');
  expectText('That change was not made');
  expect(getField('Title')).toHaveDisplayValue('One more');
});

describe('a render error', () => {
  async function launchWithRenderError() {
    const device = await createDevice(data);
    jest.spyOn(device.scheduler, 'subscribeToOpen').mockImplementationOnce(() => {
      throw new Error('Simulated error in a mounting screen');
    });
    // React logs the error that the boundary catches.
    jest.mocked(console.error).mockImplementationOnce(() => undefined);
    await launchApp(device);
    jest.mocked(console.error).mockClear();
    return device;
  }

  test('shows the error screen and touches no data', async () => {
    const device = await launchWithRenderError();
    expectText('Something went wrong');
    expect(await device.readStoredData()).toEqual(data);
  });

  test('is recovered from with Retry', async () => {
    await launchWithRenderError();
    await pressControl('Retry');
    expectSelectedTab('Home');
  });
});
