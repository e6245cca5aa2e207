import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, StyleSheet } from 'react-native';

import { createDevice, createServices } from './services';
import { App } from '../../src/App';

const SETTLE_MS = 20;

export async function advanceTime(durationMs = SETTLE_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets pending promises resolve, and then the effects and timers that their renders start. */
async function waitUntilSettled() {
  await advanceTime();
  await advanceTime();
}

export async function launchApp(device, serviceOverrides = {}) {
  render(<App services={{ ...createServices(device), ...serviceOverrides }} />);
  await waitUntilSettled();
  return device;
}

export async function restartApp(device) {
  screen.unmount();
  return launchApp(device);
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export function queryButton(name) {
  return screen.queryByRole('button', { name });
}

export async function fireAndSettle(element, eventName, ...eventArguments) {
  fireEvent(element, eventName, ...eventArguments);
  await waitUntilSettled();
}

export async function pressControl(name, role = 'button') {
  await fireAndSettle(screen.getByRole(role, { name }), 'press');
}

export async function openTab(name) {
  await pressControl(name, 'tab');
}

/** Starts the app with `data`, or as a fresh install, and opens `tab`. Every goal is expanded. */
export async function startApp(data = null, tab = null, options = {}) {
  const device = await launchApp(await createDevice(data, options));
  if (tab) await openTab(tab);
  return device;
}

export function getField(label) {
  return screen.getByLabelText(label);
}

export async function typeText(label, text) {
  await fireAndSettle(getField(label), 'changeText', text);
}

// By label: the testing library does not recognize Android's switch as an accessibility element.
export async function setSwitch(name, value) {
  await fireAndSettle(screen.getByLabelText(name), 'valueChange', value);
}

export async function dragSlider(label, value) {
  const slider = screen.getByLabelText(label);
  fireEvent(slider, 'slidingStart', slider.props.value ?? 0);
  fireEvent(slider, 'valueChange', value);
  await fireAndSettle(slider, 'slidingComplete', value);
}

export function getGoalRow(title) {
  return getButton(new RegExp(`^${title}, \\d+%$`));
}

function getRowOffset(element) {
  return StyleSheet.flatten(element.props.style)?.top ?? getRowOffset(element.parent);
}

/** In visual order: the list positions its recycled rows absolutely, in any order of the tree. */
export function listGoalRows() {
  return screen
    .queryAllByRole('button', { name: /, \d+%$/ })
    .sort((first, second) => getRowOffset(first) - getRowOffset(second))
    .map(({ props }) => props.accessibilityLabel);
}

export function listCheckboxLabels() {
  return screen.queryAllByRole('checkbox').map(({ props }) => props.accessibilityLabel);
}

export async function openGoalMenu(title) {
  await fireAndSettle(getGoalRow(title), 'longPress');
}

export async function deleteGoal(title) {
  await openGoalMenu(title);
  await pressControl('Delete');
  await pressControl('Delete');
}

export async function addDailyGoal(text) {
  await typeText('Add a goal for today', text);
  await pressControl('Add daily goal');
}

export async function enterName(name) {
  await typeText('Name', name);
  await pressControl('Start planning');
}

export async function returnToForeground() {
  act(() => {
    for (const [eventName, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (eventName === 'change') listener('active');
    }
  });
  await waitUntilSettled();
}

export function expectText(text) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}

export function expectNoText(text) {
  expect(screen.queryByText(text)).toBeNull();
}

export function expectSelectedTab(name) {
  expect(screen.getByRole('tab', { name })).toBeSelected();
}
