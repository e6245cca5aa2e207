import { screen } from '@testing-library/react-native';

import { FAKE_SUGGESTIONS } from '../../dev/fakes/fakeSuggestionService';
import {
  advanceTime,
  expectNoText,
  expectText,
  getButton,
  launchApp,
  listGoalRows,
  openTab,
  pressControl,
  typeText,
} from '../support/app';
import { createData, outlineFitnessPlan } from '../support/data';
import { createDevice } from '../support/services';

async function openSheet({
  aiConsent = true,
  isOffline = false,
  services = {},
  ...fakeState
} = {}) {
  const device = await createDevice(
    createData({ goals: [outlineFitnessPlan()], profile: { aiConsent } }),
  );
  device.network.isOffline.mockResolvedValue(isOffline);
  Object.assign(device.suggestions.state, fakeState);
  await launchApp(device, services);
  await openTab('Tree');
  await pressControl('AI suggest for Cardio');
  return { network: device.network, fake: device.suggestions.state };
}

test('only the middle goal title is sent', async () => {
  const { fake } = await openSheet();
  expect(fake.requests.map(({ body }) => body)).toEqual(['{"middleGoalTitle":"Cardio"}']);
});

test('cancelling the consent sends nothing', async () => {
  const { fake } = await openSheet({ aiConsent: false });
  await pressControl('Cancel');
  expect(fake.requests).toEqual([]);
});

test('offline without consent shows both messages', async () => {
  await openSheet({ aiConsent: false, isOffline: true });
  expectText(/name will be sent to an AI service/);
  expectText('No connection');
});

test.each([
  ['Agree', false],
  ['Retry', true],
])('the network is checked again after %s', async (label, aiConsent) => {
  const { network } = await openSheet({ aiConsent, isOffline: true });
  network.isOffline.mockResolvedValue(false);
  await pressControl(label);
  expect(screen.getAllByRole('checkbox')).toHaveLength(3);
});

test('without an endpoint the sheet says that suggestions are not set up', async () => {
  await openSheet({ services: { suggestionService: null } });
  expectText('Suggestions are not set up');
});

test.each(['fail', 'malformed'])('the mode "%s" shows the error', async (mode) => {
  await openSheet({ mode });
  expectText('Could not get suggestions');
});

test('a pending request shows a spinner', async () => {
  await openSheet({ mode: 'hang' });
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('a pending request fails after 20 seconds', async () => {
  await openSheet({ mode: 'hang' });
  await advanceTime(20_000);
  expectText('Could not get suggestions');
});

test('closing the sheet aborts the request', async () => {
  const { fake } = await openSheet({ mode: 'hang' });
  await pressControl('Close');
  expect(fake.requests[0].signal.aborted).toBe(true);
});

test('suggestions start unticked', async () => {
  await openSheet();
  expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(3);
});

test('an edited suggestion is added as edited', async () => {
  await openSheet();
  await typeText('Suggestion 2', 'Cycle');
  await pressControl('Cycle', 'checkbox');
  await pressControl('Add selected');
  expect(listGoalRows().at(-1)).toBe('Cycle, 0%');
});

test('a duplicate is marked as already present', async () => {
  await openSheet({ suggestions: ['run', 'Row', 'Cycle'] });
  expectText('Already present');
});

test('a duplicate is rechecked after an edit', async () => {
  await openSheet({ suggestions: ['run', 'Row', 'Cycle'] });
  await typeText('Suggestion 1', 'Run uphill');
  expectNoText('Already present');
});

test('a ticked row edited into a duplicate is not added', async () => {
  await openSheet();
  await pressControl(FAKE_SUGGESTIONS[0], 'checkbox');
  await typeText('Suggestion 1', 'SWIM ');
  expect(getButton('Add selected')).toBeDisabled();
});

test('a ticked row over 60 characters must be shortened', async () => {
  await openSheet({ suggestions: ['a'.repeat(80), 'Row', 'Cycle'] });
  await pressControl('a'.repeat(80), 'checkbox');
  expectText('80 / 60');
  expect(getButton('Add selected')).toBeDisabled();
});
