import { expect } from '@playwright/test';

import { STATES } from './states';
import { openApp, test, waitForTransition } from '../support/browser';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

for (const viewport of VIEWPORTS) {
  test.describe(`${viewport.width}`, () => {
    test.use({ viewport, deviceScaleFactor: 2 });

    for (const [name, [scenario, ...steps]] of Object.entries(STATES)) {
      test(name, async ({ page }) => {
        await page.clock.install({ time: new Date('2027-01-14T09:41:00-05:00') });
        await openApp(page, scenario);
        await expect(page.getByRole('progressbar')).toHaveCount(scenario === 'read-hang' ? 1 : 0);
        for (const step of steps) await step(page);

        for (const colorScheme of ['light', 'dark'] as const) {
          await page.emulateMedia({ colorScheme });
          await waitForTransition(page);
          await page.screenshot({
            path: `dist/screenshots/${viewport.width}-${colorScheme}/${name}.png`,
          });
        }
      });
    }
  });
}
