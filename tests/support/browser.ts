import { expect, test as baseTest, type Locator, type Page } from '@playwright/test';

const DRAG_STEP_COUNT = 12;
const SLIDER_THUMB_SIZE = 20;
const TRANSITION_MS = 450;

/** Fails on any uncaught error or console error of the page. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });
    await runTest(page);
    expect(errors.filter((text) => !text.includes('Simulated'))).toEqual([]);
  },
});

export async function openApp(page: Page, scenario = '') {
  await page.goto(scenario ? `/?scenario=${scenario}` : '/');
  // Without this, a rightward drag navigates back.
  await page.addStyleTag({ content: 'html, body { overscroll-behavior: none }' });
}

export function getByRole(page: Page, role, name: string | RegExp) {
  return page.getByRole(role, { name, exact: true });
}

export async function tapButton(page: Page, name: string | RegExp) {
  await getByRole(page, 'button', name).tap();
}

export async function openTab(page: Page, name: string) {
  await getByRole(page, 'tab', name).tap();
}

export async function fillField(page: Page, name: string, text: string) {
  await getByRole(page, 'textbox', name).fill(text);
}

export async function waitForTransition(page: Page) {
  await page.waitForTimeout(TRANSITION_MS);
}

async function getBox(locator: Locator) {
  await locator.scrollIntoViewIfNeeded();
  return (await locator.boundingBox())!;
}

export async function dragTouch(page: Page, from, to, { holdMs = 0, shouldRelease = true } = {}) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [from] });
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= DRAG_STEP_COUNT && from !== to; step += 1) {
    const ratio = step / DRAG_STEP_COUNT;
    const point = { x: from.x + (to.x - from.x) * ratio, y: from.y + (to.y - from.y) * ratio };
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  if (!shouldRelease) return;
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

export async function longPress(page: Page, locator: Locator) {
  const box = await getBox(locator);
  const point = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  await dragTouch(page, point, point, { holdMs: 800 });
}

export async function swipeLeft(page: Page, locator: Locator, distance = 200, options = {}) {
  const box = await getBox(locator);
  const from = { x: box.x + box.width - 10, y: box.y + box.height / 2 };
  await dragTouch(page, from, { x: from.x - distance, y: from.y }, options);
}

export async function dragSlider(page: Page, name: string | RegExp, percent: number) {
  const box = await getBox(getByRole(page, 'slider', name).first());
  const y = box.y + box.height / 2;
  const startX = box.x + SLIDER_THUMB_SIZE / 2;
  const endX = startX + ((box.width - SLIDER_THUMB_SIZE) * percent) / 100;
  await dragTouch(page, { x: startX, y }, { x: endX, y });
}

export async function pickFile(page: Page, buttonName: string, file) {
  const chooser = page.waitForEvent('filechooser');
  await tapButton(page, buttonName);
  await (await chooser).setFiles(file);
}

export function toJsonFile(value: unknown) {
  return {
    name: 'goals.json',
    mimeType: 'application/json',
    buffer: Buffer.from(JSON.stringify(value)),
  };
}

export async function completeOnboarding(page: Page) {
  await tapButton(page, 'Skip');
  await fillField(page, 'Name', 'Mina');
  await tapButton(page, 'Start planning');
  await expect(getByRole(page, 'tab', 'Home')).toBeVisible();
}
