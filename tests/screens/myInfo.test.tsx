import { act, screen } from '@testing-library/react-native';

import { COLORS } from '../../src/theme/colors';
import {
  advanceTime,
  expectSelectedTab,
  expectText,
  launchApp,
  pressControl,
  returnToForeground,
  setSwitch,
  startApp,
  typeText,
} from '../support/app';
import { createData, NOW, outlineFitnessPlan } from '../support/data';
import { createDevice } from '../support/services';

function startMyInfo(profile = {}) {
  return startApp(createData({ goals: [outlineFitnessPlan()], profile }), 'My info');
}

const readProfile = async (device) => (await device.readStoredData()).profile;

test('the name can be edited', async () => {
  const device = await startMyInfo();
  await pressControl('Edit name, Mina');
  await typeText('Name', 'Jo');
  await pressControl('Save');
  expect((await readProfile(device)).name).toBe('Jo');
});

test('the theme is applied to the native interface', async () => {
  const { appearance } = await startMyInfo();
  await pressControl('Dark', 'radio');
  expect(appearance.applyTheme).toHaveBeenLastCalledWith('dark', COLORS.dark.background);
});

test('"Delete all data" returns to onboarding', async () => {
  await startMyInfo();
  await pressControl('Delete all data');
  await pressControl('Delete everything');
  expectText('Big goals, small steps');
});

describe('AI consent', () => {
  test('is not given before Agree', async () => {
    const device = await startMyInfo();
    await setSwitch('Allow AI suggestions', true);
    expectText(/name will be sent to an AI service/);
    expect((await readProfile(device)).aiConsent).toBe(false);
  });

  test('is recorded with its time on Agree', async () => {
    const device = await startMyInfo();
    await setSwitch('Allow AI suggestions', true);
    await pressControl('Agree');
    expect(await readProfile(device)).toMatchObject({
      aiConsent: true,
      aiConsentAt: expect.stringContaining('2027-01-1'),
    });
  });

  test('loses its time when it is withdrawn', async () => {
    const device = await startMyInfo({ aiConsent: true, aiConsentAt: NOW.toISOString() });
    await setSwitch('Allow AI suggestions', false);
    expect(await readProfile(device)).toMatchObject({ aiConsent: false, aiConsentAt: null });
  });
});

describe('the reminder', () => {
  function expectRevertedWithNote() {
    const { value, on } = screen.getByLabelText('Remind me').props;
    expect(value ?? on).toBe(false);
    expectText('Notifications are off');
  }

  async function enableWithoutPermission() {
    const device = await startMyInfo();
    device.scheduler.state.isPermissionGranted = false;
    await setSwitch('Remind me', true);
    return device;
  }

  test.each([
    ['1 day', 'tomorrow'],
    ['3 days', 'Sunday'],
    ['14 days', 'Thu, Jan 28'],
  ])('after %s is shown as due %s', async (option, expectedDay) => {
    await startMyInfo();
    await setSwitch('Remind me', true);
    await pressControl(option, 'radio');
    expectText(`Next reminder: ${expectedDay} around 8:00 PM`);
  });

  test('reverts when permission is denied', async () => {
    await enableWithoutPermission();
    expectRevertedWithNote();
  });

  test('offers the system settings after a denial', async () => {
    const { scheduler } = await enableWithoutPermission();
    await pressControl('Open settings');
    expect(scheduler.state.calls).toContain('openSettings');
  });

  test('reverts on foreground when permission was revoked', async () => {
    const { scheduler } = await startMyInfo({ remindersEnabled: true });
    scheduler.state.isPermissionGranted = false;
    await returnToForeground();
    expectRevertedWithNote();
  });

  test('opens Today when it is tapped', async () => {
    const { scheduler } = await startMyInfo();
    await pressControl('Tutorial');
    act(() => scheduler.tapNotification());
    await advanceTime();
    expectSelectedTab('Today');
  });

  test('opens Today when it launches the app', async () => {
    const device = await createDevice(createData());
    device.scheduler.tapNotification();
    await launchApp(device);
    expectSelectedTab('Today');
  });
});
