import { SCREEN_STATES } from './screen-states';
import { enlargeText } from './support/large-text';
import { test } from './support/preview-app';

/** An open sheet does not follow a resized window, so each size gets its own page. */
const VIEWPORTS = {
  standard: { width: 390, height: 844 },
  narrow: { width: 320, height: 568 },
  wide: { width: 430, height: 932 },
};

for (const [sizeName, viewport] of Object.entries(VIEWPORTS)) {
  test.describe(sizeName, () => {
    test.use({ viewport });

    for (const [stateName, setUp] of Object.entries(SCREEN_STATES)) {
      test(stateName, async ({ app, page }) => {
        async function capture(variantName: string) {
          await page.waitForTimeout(400);
          await page.screenshot({
            path: `build/screenshots/${sizeName}-${variantName}/${stateName}.png`,
          });
        }

        await setUp(app);
        await page.mouse.move(0, 0);
        await capture('light');
        await page.emulateMedia({ colorScheme: 'dark' });
        await capture('dark');
        await enlargeText(page);
        await capture('large-text');
      });
    }
  });
}
