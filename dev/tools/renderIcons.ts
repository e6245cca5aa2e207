import { chromium } from '@playwright/test';

import { getLaunchOptions } from './chromium';
import { BRAND_MARK_BARS } from '../../src/theme/brandMark';
import { COLORS } from '../../src/theme/colors';

const { light, dark } = COLORS;
const GRADIENT = `linear-gradient(135deg, ${light.heroStart}, ${light.heroEnd})`;
const BARS = BRAND_MARK_BARS.map(
  ({ path, opacity }) => `<path d="${path}" opacity="${opacity}" />`,
);

const ICONS = [
  { name: 'icon', size: 1024, markRatio: 0.54, color: light.heroAccent, background: GRADIENT },
  // Android masks an adaptive icon to the central 61% of its canvas.
  { name: 'adaptive-icon', size: 1024, markRatio: 0.38, color: light.heroAccent },
  { name: 'notification-icon', size: 96, markRatio: 0.8, color: 'white' },
  { name: 'splash-light', size: 512, markRatio: 1, color: light.primary },
  { name: 'splash-dark', size: 512, markRatio: 1, color: dark.primary },
];

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  for (const { name, size, markRatio, color, background = 'none' } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`
      <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
        <svg width="${size * markRatio}" viewBox="0 0 48 48" fill="${color}">
          ${BARS.join('')}
        </svg>
      </body>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: background === 'none' });
  }
  await browser.close();
}

void renderIcons();
