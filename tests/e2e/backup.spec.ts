import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { openApp, openTab, pickFile, tapButton, test, toJsonFile } from '../support/browser';

async function downloadBackup(page) {
  await openTab(page, 'My info');
  const downloadEvent = page.waitForEvent('download');
  await tapButton(page, 'Export JSON');
  const filePath = await (await downloadEvent).path();
  const json = JSON.parse(await readFile(filePath, 'utf8'));
  return { filePath, content: { ...json, exportedAt: undefined } };
}

test.beforeEach(({ page }) => openApp(page, 'sample'));

test('8. round trip', async ({ page }) => {
  const original = await downloadBackup(page);
  await tapButton(page, 'Delete all data');
  await tapButton(page, 'Delete everything');
  await pickFile(page, 'Restore from a backup', original.filePath);
  await tapButton(page, 'Replace all');

  expect(original.content.goals).toHaveLength(27);
  expect((await downloadBackup(page)).content).toEqual(original.content);
});

test('9. bad import', async ({ page }) => {
  const { content } = await downloadBackup(page);
  const file = toJsonFile({ ...content, exportedAt: '2027-01-10', goals: undefined });
  await pickFile(page, 'Import JSON', file);

  await expect(page.getByText('Invalid backup file')).toBeVisible();
  expect((await downloadBackup(page)).content).toEqual(content);
});
