import { expect } from '@playwright/test';

import { STATES } from './states';
import { doubleTextSize } from './textScale';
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

        async function captureVariant(variant) {
          await waitForTransition(page);
          await page.screenshot({
            path: `dist/screenshots/${viewport.width}-${variant}/${name}.png`,
          });
        }

        await captureVariant('light');
        await page.emulateMedia({ colorScheme: 'dark' });
        await captureVariant('dark');
        // A phone with enlarged text uses the compact layout, which the browser has at 320 only.
        if (viewport.width === 320) {
          await page.evaluate(doubleTextSize);
          await captureVariant('large-text');
        }
      });
    }
  });
}
