import { expect } from '@playwright/test';
import { test, type PreviewApp } from '../support/preview-app';

async function exportLastMonth(app: PreviewApp) {
  await app.press('Reports', 'Last month', 'Export', 'CSV');
  const totalsText = await app
    .getText(/^Worked$/)
    .locator('../..')
    .innerText();
  return { totalsText, csv: await app.download('Share CSV') };
}

test('backing up, deleting all data and restoring gives the same report', async ({ app }) => {
  await app.loadScenario('mixedWork');
  const reportBefore = await exportLastMonth(app);

  await app.press('Today', 'Settings');
  const backup = await app.download('Back up');
  await app.press('Delete all data');
  await app.type('Type DELETE to confirm', 'DELETE');
  await app.press('Delete everything', 'Bring in your hours');
  await app.chooseFile(backup.name, backup.text);
  await app.press(/^Restore$/);

  expect(await exportLastMonth(app)).toEqual(reportBefore);
  expect(reportBefore.csv.text.split('\r\n').length).toBeGreaterThan(30);
});

for (const { name, scenario, firstDate, minPageCount } of [
  { name: 'week', scenario: 'mixedWork', firstDate: '2027-01-04', minPageCount: 1 },
  { name: 'pay-rules', scenario: 'nightNurse', firstDate: '2027-01-04', minPageCount: 1 },
  { name: 'long', scenario: 'tenYears', firstDate: '2026-11-02', minPageCount: 10 },
]) {
  test(`the ${name} timesheet prints`, async ({ app, context }) => {
    await app.loadScenario(scenario);
    await app.press('Reports', 'Custom');
    await app.pick('From', firstDate);
    await app.pick('To', '2027-01-10');
    await app.press('Show report', 'Export');
    await app.type('Client or title', 'January work');

    const documentPromise = context.waitForEvent('page');
    await app.press('Share PDF');
    const pdf = await (
      await documentPromise
    ).pdf({ path: `build/timesheets/${name}.pdf`, preferCSSPageSize: true });

    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g).length).toBeGreaterThanOrEqual(
      minPageCount,
    );
  });
}
