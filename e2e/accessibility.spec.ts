import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { SCREEN_STATES } from './screen-states';
import { test } from './support/preview-app';

for (const [stateName, setUp] of Object.entries(SCREEN_STATES)) {
  test(`${stateName} has no serious or critical axe finding`, async ({ app, page }) => {
    await setUp(app);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(500);
      const { violations } = await new AxeBuilder({ page }).analyze();
      const findings = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
          nodes.map(({ html }) => `${colorScheme} ${id}: ${html.slice(0, 240)}`),
        );
      expect(findings).toEqual([]);
    }
  });
}
