import { createId, NOW } from './data';
import { createDevice, createServices } from './services';
import { createPlanner } from '../../src/application/createPlanner';

export function installFakeClock() {
  beforeEach(() => jest.useFakeTimers({ now: NOW }));
  afterEach(() => jest.useRealTimers());
}

export async function flushTasks() {
  await jest.advanceTimersByTimeAsync(0);
}

export async function launchPlanner(device) {
  const { store, actions } = createPlanner(createServices(device), createId);
  await actions.loadPlanner();
  await flushTasks();
  return { device, actions, getState: store.getState };
}

export async function startPlanner(data, options = {}) {
  return launchPlanner(await createDevice(data, options));
}

export async function resolveWithTimers(promise) {
  await flushTasks();
  return promise;
}

export async function importJson({ device, actions }, json) {
  device.setPickedFile(JSON.stringify(json));
  await actions.pickBackup();
  return resolveWithTimers(actions.confirmImport());
}
