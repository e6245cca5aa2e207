import { expect } from '@playwright/test';

import { FAKE_SUGGESTIONS } from '../../dev/fakes/fakeSuggestionService';
import { getByRole, openApp, openTab, tapButton, test } from '../support/browser';

const SUGGEST_BUTTON = 'AI suggest for Build endurance';

test.beforeEach(async ({ page }) => {
  await openApp(page, 'sample');
  await openTab(page, 'Tree');
  await tapButton(page, SUGGEST_BUTTON);
});

test('5. AI consent gate', async ({ page }) => {
  await expect(page.getByText('name will be sent to an AI service')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
  await tapButton(page, 'Agree');
  await expect(page.getByRole('checkbox')).toHaveCount(3);
});

test('6. AI suggestions', async ({ page }) => {
  const titles = FAKE_SUGGESTIONS.slice(0, 2);
  await tapButton(page, 'Agree');
  for (const title of titles) await getByRole(page, 'checkbox', title).tap();
  await tapButton(page, 'Add selected');

  for (const title of titles) await expect(getByRole(page, 'button', `${title}, 0%`)).toBeVisible();
  await expect(getByRole(page, 'button', 'Build endurance, 42%')).toBeVisible();
});

test('7. AI offline', async ({ page, context }) => {
  await tapButton(page, 'Agree');
  await tapButton(page, 'Close');
  await context.setOffline(true);
  await tapButton(page, SUGGEST_BUTTON);

  await expect(page.getByText('No connection')).toBeVisible();
  await tapButton(page, 'Close');
  await expect(getByRole(page, 'button', 'Build endurance, 70%')).toBeVisible();
});
