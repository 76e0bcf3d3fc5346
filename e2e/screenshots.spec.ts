import { SCREEN_STATES } from './screen-states';
import { enlargeText } from './support/large-text';
import { test } from './support/preview-app';

const VARIANTS = [
  { name: 'light', colorScheme: 'light', width: 390, height: 844 },
  { name: 'dark', colorScheme: 'dark', width: 390, height: 844 },
  { name: 'wide', colorScheme: 'dark', width: 430, height: 932 },
  { name: 'narrow', colorScheme: 'light', width: 320, height: 568 },
  { name: 'large-text', colorScheme: 'light', width: 320, height: 932 },
] as const;

for (const [stateName, setUp] of Object.entries(SCREEN_STATES)) {
  test(stateName, async ({ app, page }) => {
    await setUp(app);
    await page.mouse.move(0, 0);
    for (const { name, colorScheme, width, height } of VARIANTS) {
      await page.emulateMedia({ colorScheme });
      await page.setViewportSize({ width, height });
      await page.waitForTimeout(400);
      if (name === 'large-text') await enlargeText(page).then(() => page.waitForTimeout(500));
      await page.screenshot({ path: `build/screenshots/${name}/${stateName}.png` });
    }
  });
}
