import { expect } from '@playwright/test';

import {
  completeOnboarding,
  dragSlider,
  dragTouch,
  fillField,
  getByRole,
  longPress,
  openApp,
  openTab,
  swipeLeft,
  tapButton,
  test,
  waitForTransition,
} from '../support/browser';

async function addGoal(page, buttonName, title) {
  await tapButton(page, buttonName);
  await fillField(page, 'Title', title);
  await tapButton(page, 'Save');
}

async function buildPlanAtSixtyPercent(page) {
  await openApp(page);
  await completeOnboarding(page);
  await tapButton(page, 'Add a large goal');
  await fillField(page, 'Title', 'Get fit');
  await getByRole(page, 'radio', 'Health').tap();
  await tapButton(page, 'Save');
  await addGoal(page, 'Add a middle goal to Get fit', 'Cardio');
  await addGoal(page, 'Add a detailed goal to Cardio', 'Run');
  await addGoal(page, 'Add a detailed goal to Cardio', 'Swim');
  await waitForTransition(page);
  await dragSlider(page, 'Progress of Run', 40);
  await dragSlider(page, 'Progress of Swim', 80);
}

function getGoalRows(page) {
  return page.getByRole('button', { name: /, \d+%$/ });
}

test('1. empty start', async ({ page }) => {
  await openApp(page);
  for (const title of ['Watch it add up', 'One day at a time', 'Yours to keep']) {
    await waitForTransition(page);
    await dragTouch(page, { x: 350, y: 300 }, { x: 40, y: 300 });
    await expect(getByRole(page, 'heading', title)).toBeInViewport({ ratio: 1 });
  }
  await tapButton(page, 'Get started');
  await fillField(page, 'Name', 'Mina');
  await page.keyboard.press('Enter');

  await expect(page.getByText('Mina')).toBeVisible();
  await expect(getByRole(page, 'img', '0% overall')).toBeVisible();
  await expect(page.getByText('No goals yet')).toBeVisible();
});

test('2. progress roll-up', async ({ page }) => {
  await buildPlanAtSixtyPercent(page);

  await expect(getByRole(page, 'button', 'Cardio, 60%')).toBeVisible();
  await expect(getByRole(page, 'button', 'Get fit, 60%')).toBeVisible();
  await openTab(page, 'Home');
  await expect(getByRole(page, 'button', 'Health, 60%')).toBeVisible();
  await expect(getByRole(page, 'img', '60% overall')).toBeVisible();
});

test('3. cascade delete', async ({ page }) => {
  await buildPlanAtSixtyPercent(page);
  await longPress(page, getByRole(page, 'button', 'Cardio, 60%'));
  await tapButton(page, 'Delete');
  await expect(page.getByText('2 child goals')).toBeVisible();
  await tapButton(page, 'Delete');

  await expect(getGoalRows(page)).toHaveAccessibleName('Get fit, 0%');
});

test('4. daily goals', async ({ page }) => {
  await openApp(page);
  await completeOnboarding(page);
  await openTab(page, 'Today');
  await getByRole(page, 'textbox', 'Add a goal for today').tap();
  // Typed without touching the field again, which requires it to keep the focus.
  await page.keyboard.type('Read\nWalk\nCook\n', { delay: 20 });
  await getByRole(page, 'checkbox', 'Read').tap();
  await getByRole(page, 'checkbox', 'Walk').tap();

  await expect(page.getByText('2 / 3 done').last()).toBeVisible();
  await openTab(page, 'Home');
  await expect(getByRole(page, 'button', 'Today, 2 / 3 done')).toBeVisible();
});

test('the plan survives a restart', async ({ page }) => {
  await buildPlanAtSixtyPercent(page);
  await page.reload();
  await expect(getByRole(page, 'img', '60% overall')).toBeVisible();
});

test('a long swipe deletes a daily goal', async ({ page }) => {
  await openApp(page, 'sample');
  await openTab(page, 'Today');
  await swipeLeft(page, getByRole(page, 'button', 'Edit Pack lunch'));
  await expect(page.getByText('Deleted “Pack lunch”')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(4);
});

test('dragging a sheet down closes it', async ({ page }) => {
  await openApp(page, 'sample');
  await openTab(page, 'Today');
  await tapButton(page, 'Calendar');
  await waitForTransition(page);
  const { y } = await page.getByTestId('sheet-handle').boundingBox();
  await dragTouch(page, { x: 195, y: y + 10 }, { x: 195, y: y + 210 });
  await expect(page.getByTestId('sheet-handle')).toHaveCount(0);
});

test('"Daily goal" in the centre menu focuses the add field', async ({ page }) => {
  await openApp(page, 'sample');
  await tapButton(page, 'Add');
  await tapButton(page, 'Daily goal');
  await expect(getByRole(page, 'textbox', 'Add a goal for today')).toBeFocused();
});

test.describe('with 1,000 expanded goals', () => {
  test('at most 80 rows are mounted while scrolling', async ({ page }) => {
    await openApp(page, 'large');
    await openTab(page, 'Tree');
    for (let pageCount = 0; pageCount < 8; pageCount += 1) {
      await page.getByTestId('tree-list').evaluate((list) => (list.scrollTop += 800));
      await waitForTransition(page);
      expect(await page.getByTestId('tree-row').count()).toBeLessThanOrEqual(80);
    }
  });

  test('a new goal is scrolled into view', async ({ page }) => {
    await openApp(page, 'large');
    await openTab(page, 'Tree');
    await tapButton(page, 'New large goal');
    await fillField(page, 'Title', 'The last goal');
    await getByRole(page, 'radio', 'Mind').tap();
    await tapButton(page, 'Save');
    await expect(getByRole(page, 'button', 'The last goal, 0%')).toBeInViewport();
  });
});
