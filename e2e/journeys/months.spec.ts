import { expect } from '@playwright/test';
import { test, type PreviewApp } from '../support/preview-app';

// Each journey spans a month. A comment gives the arithmetic behind its expected pay.
test.setTimeout(480_000);

/** The clock keeps running between steps, and the seconds that add up stay below half a minute. */
async function workShift(app: PreviewApp, job: string, startTime: string, endTime: string) {
  await app.setTime(startTime);
  await app.press(`Start ${job}`);
  await app.setTime(endTime);
  await app.press('Stop');
}

async function expectReport(app: PreviewApp, ...texts: string[]) {
  for (const text of texts)
    await expect(
      app.page.getByText(text, { exact: true }).filter({ visible: true }).first(),
    ).toBeVisible();
}

function buyLifetime(app: PreviewApp) {
  return app.page.evaluate(() => window.hourwick.billing.setEntitlement('lifetime'));
}

test('a student with two jobs and a 20-hour cap', async ({ app, page }) => {
  await buyLifetime(app);
  await app.addJob('Cafe', '13,50');
  await app.press('Save');
  await app.addJob('Library', '12');
  await app.press('Save', 'Today', 'Settings', 'Limit across all jobs');
  await app.type('Hours a week', '20');
  await app.press('Save', /^Back$/);

  for (const monday of [1, 8, 15]) {
    const getDate = (dayOffset: number) => `2027-02-${String(monday + dayOffset).padStart(2, '0')}`;
    await workShift(app, 'Cafe', `${getDate(0)}T09:00+01:00`, `${getDate(0)}T17:00+01:00`);
    await workShift(app, 'Library', `${getDate(2)}T12:00+01:00`, `${getDate(2)}T18:00+01:00`);
    await expect(app.getText(/^(5:5\d|6:0\d) left$/)).toBeVisible();
  }

  // Forgets to clock in, then to clock out, and is told at the cap.
  await app.setTime('2027-02-22T09:30:01+01:00');
  await app.press('Start Cafe', 'Change start time', '30 minutes earlier');
  await app.setTime('2027-02-23T08:00+01:00');
  expect(
    await page.evaluate(() => window.hourwick.notifier.fired.map(({ title }) => title)),
  ).toEqual(['Still working?', 'Limit reached']);
  await app.press('Set the end time');
  await app.pick('End time', '15:00');
  await app.press('Stop at this time', 'Reports');

  // Cafe: 3 × 8 h + 6 h at 13.50 = 405.00. Library: 3 × 6 h at 12.00 = 216.00.
  await expectReport(app, '48:00', '€621.00');
});

test('a night nurse with overtime, across a clock change', async ({ app }) => {
  await buyLifetime(app);
  await app.addJob('Ward', '24');
  await app.press('Pay rules', 'Overtime');
  await app.type('Hours in a day', '10');
  await app.press(
    'Done',
    'Unpaid break',
    'Done',
    'Add a premium',
    'Done',
    /^Back$/,
    'Save',
    'Today',
  );

  for (const day of [6, 13, 20]) {
    const getDate = (dayOffset: number) => `2027-03-${String(day + dayOffset).padStart(2, '0')}`;
    await workShift(app, 'Ward', `${getDate(0)}T20:00+01:00`, `${getDate(1)}T08:00+01:00`);
    // 11:30 at 24.00 = 276.00, overtime on 1:30 = 18.00, night premium on 7:30 = 45.00.
    await expect(
      app.getText('Ward: 11:30 worked, €339.00. An unpaid break of 30 minutes was added.'),
    ).toBeVisible();
  }
  await workShift(app, 'Ward', '2027-03-27T20:00+01:00', '2027-03-28T08:00+02:00');
  await app.press('Reports');

  // The short night: 10:30 = 252.00, overtime on 0:30 = 6.00, night premium on 6:30 = 39.00.
  await expectReport(app, '45:00', '€1,314.00', 'Overtime +50% · 5:00', 'Premium +25% · 29:00');
});

test('a freelancer with three currencies flies mid-shift and bills one client', async ({
  app,
  page,
}) => {
  await buyLifetime(app);
  for (const [name, rate, currency] of [
    ['Berlin client', '80', 'EUR'],
    ['Boston client', '95.50', 'USD'],
    ['Osaka client', '12,000', 'JPY'],
  ]) {
    await app.addJob(name, rate);
    await app.press('Currency');
    await app.type('Search by code or name', currency);
    await app.press(`${currency}, `, 'Save');
  }
  await app.press('Today');
  await workShift(app, 'Berlin', '2027-02-02T09:00+01:00', '2027-02-02T12:30+01:00');
  await workShift(app, 'Osaka', '2027-02-09T07:00+01:00', '2027-02-09T08:50+01:00');

  await app.setTime('2027-02-16T10:00+01:00');
  await app.press('Start Boston');
  await page.evaluate(() => window.hourwick.adjustClock({ timeZone: 'America/New_York' }));
  await app.setTime('2027-02-16T11:00-05:00');
  await app.press('Stop', 'History', 'Boston client, ');
  await expect(app.getText('Recorded as 10:00 (UTC+1).')).toBeVisible();

  // Forgets to clock in at all.
  await app.press('Close');
  await app.setTime('2027-02-26T18:00-05:00');
  await app.press('Manual shift', 'Save', 'Reports');
  // Berlin: 3:30 at 80.00. Osaka: 1:50 at 12,000. Boston: 7 h + 8 h at 95.50.
  await expectReport(app, '20:20', '€280.00', 'JP¥22,000', 'US$1,432.50');

  await app.press('Export', /^Berlin client$/, /^Osaka client$/, 'CSV');
  const { name, text } = await app.download('Share CSV');
  expect(name).toBe('Hourwick-Boston-client-2027-02-01-to-2027-02-28.csv');
  expect(text).not.toMatch(/EUR|JPY/);
});
