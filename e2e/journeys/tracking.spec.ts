import { expect } from '@playwright/test';
import { test } from '../support/preview-app';

test('a shift with a break survives a reload and can be corrected', async ({ app, page }) => {
  await app.addJob('Cafe', '20');
  await app.press('Save', 'Today', 'Start Cafe');
  await app.advanceMinutes(60);
  await app.press('Break');
  await app.advanceMinutes(30);

  await page.reload();
  await expect(app.getText('On break 0:30')).toBeVisible();
  await app.press('Resume');
  await app.advanceMinutes(30);
  await app.press('Stop', 'History', 'Cafe, 1 hour 30 minutes');
  await app.pick('Start time', '10:00');
  await app.press('Save');

  await expect(app.getControl(/^Cafe, 2 hours 3[01] minutes/)).toBeVisible();
});

test('a wide window shows the dev panel, whose widget controls the app', async ({ app, page }) => {
  await page.setViewportSize({ width: 1200, height: 950 });
  await page.reload();
  const phone = page.frameLocator('iframe');

  await app.press('Three jobs', 'granted', 'Start Cafe');
  await expect(phone.getByRole('timer')).toBeVisible();
  await app.press('+8 h');

  await expect(app.getText(/Notification: Limit reached/)).toBeVisible();
  await expect(phone.getByText(/Over by 2:0/)).toBeVisible();
  await page.screenshot({ path: 'build/screenshots/dev-panel.png' });
});
