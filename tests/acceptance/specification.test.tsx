import { screen } from '@testing-library/react-native';

import { FAKE_SUGGESTIONS } from '../../dev/fakes/fakeSuggestionService';
import { COLORS } from '../../src/theme/colors';
import {
  addDailyGoal,
  dragSlider,
  enterName,
  expectText,
  getButton,
  listGoalRows,
  openGoalMenu,
  openTab,
  pressControl,
  restartApp,
  startApp,
} from '../support/app';
import {
  createData,
  LANGUAGE_PLAN,
  outlineFitnessPlan,
  TODAY,
  toExportJson,
} from '../support/data';

const CONSENT_TEXT =
  "The middle goal's name will be sent to an AI service to generate suggestions.";

function createPlan(profile = {}) {
  return createData({ goals: [outlineFitnessPlan(40, 80)], profile });
}

test('1. empty start', async () => {
  await startApp();
  for (const label of ['Next', 'Next', 'Next', 'Get started']) await pressControl(label);
  await enterName('Mina');

  expectText('Good morning,');
  expectText('Mina');
  expect(screen.getByLabelText('0% overall')).toBeOnTheScreen();
  expectText('No goals yet');
});

test('2. progress roll-up', async () => {
  await startApp(createData({ goals: [outlineFitnessPlan()] }), 'Tree');
  await dragSlider('Progress of Run', 40);
  await dragSlider('Progress of Swim', 80);

  expect(listGoalRows()).toEqual(['Get fit, 60%', 'Cardio, 60%', 'Run, 40%', 'Swim, 80%']);
  await openTab('Home');
  expect(getButton('Health, 60%')).toBeOnTheScreen();
  expect(screen.getByLabelText('60% overall')).toBeOnTheScreen();
});

test('3. cascade delete', async () => {
  await startApp(createPlan(), 'Tree');
  await openGoalMenu('Cardio');
  await pressControl('Delete');
  expectText(/2 child goals/);
  await pressControl('Delete');

  expect(listGoalRows()).toEqual(['Get fit, 0%']);
});

test('4. daily goals', async () => {
  await startApp(createData(), 'Today');
  for (const text of ['Read', 'Walk', 'Cook']) await addDailyGoal(text);
  await pressControl('Read', 'checkbox');
  await pressControl('Walk', 'checkbox');

  expectText('2 / 3 done');
  await openTab('Home');
  expectText('2 / 3 done');
});

test('5. AI consent gate', async () => {
  const { suggestions } = await startApp(createPlan(), 'Tree');
  await pressControl('AI suggest for Cardio');

  expectText(CONSENT_TEXT);
  expect(suggestions.state.requests).toHaveLength(0);
  await pressControl('Agree');
  expect(suggestions.state.requests).toHaveLength(1);
});

test('6. AI suggestions', async () => {
  const [first, , third] = FAKE_SUGGESTIONS;
  await startApp(createPlan({ aiConsent: true }), 'Tree');
  await pressControl('AI suggest for Cardio');
  await pressControl(first, 'checkbox');
  await pressControl(third, 'checkbox');
  await pressControl('Add selected');

  expect(listGoalRows().slice(1)).toEqual([
    'Cardio, 30%',
    'Run, 40%',
    'Swim, 80%',
    `${first}, 0%`,
    `${third}, 0%`,
  ]);
});

test('7. AI offline', async () => {
  const data = createPlan({ aiConsent: true });
  const device = await startApp(data, 'Tree');
  device.network.isOffline.mockResolvedValue(true);
  await pressControl('AI suggest for Cardio');

  expectText('No connection');
  expect(device.suggestions.state.requests).toHaveLength(0);
  expect(await device.readStoredData()).toEqual(data);
});

test('8. round trip', async () => {
  const data = createData({
    goals: [outlineFitnessPlan(40, 80), LANGUAGE_PLAN],
    days: {
      '2026-12-01': [{ text: 'Read' }],
      [TODAY]: [{ text: 'Jog', done: true, linkedGoalId: 'Run' }],
    },
  });
  const device = await startApp(data, 'My info');
  await pressControl('Export JSON');
  await pressControl('Delete all data');
  await pressControl('Delete everything');
  expect(await device.readStoredData()).toBeNull();

  device.setPickedFile(device.files.shareFile.mock.calls[0][1]);
  await pressControl('Restore from a backup');
  await pressControl('Replace all');

  expect(await device.readStoredData()).toEqual(data);
  expect(screen.getByLabelText('30% overall')).toBeOnTheScreen();
});

test('9. bad import', async () => {
  const data = createPlan();
  const device = await startApp(data, 'My info');
  device.setPickedFile(JSON.stringify({ ...toExportJson(data), goals: undefined }));
  await pressControl('Import JSON');

  expectText('Invalid backup file');
  expect(await device.readStoredData()).toEqual(data);
});

test('10. reminder', async () => {
  const lastProgressAt = new Date(2026, 11, 1).toISOString();
  const { scheduler } = await startApp(
    createPlan({ remindersEnabled: true, inactivityDays: 1, lastProgressAt }),
    'Tree',
  );
  await dragSlider('Progress of Run', 50);

  expect(scheduler.state.pendingDates).toEqual([new Date(2027, 0, 15, 20)]);
});

test('11. theme', async () => {
  async function expectDarkTabs() {
    for (const name of ['Home', 'Tree', 'Today', 'My info']) {
      await openTab(name);
      expect(screen.getAllByRole('heading', { name })[0]).toHaveStyle({
        color: COLORS.dark.textPrimary,
      });
    }
  }
  const device = await startApp(createPlan(), 'My info');
  await pressControl('Dark', 'radio');

  await expectDarkTabs();
  await restartApp(device);
  await expectDarkTabs();
});
