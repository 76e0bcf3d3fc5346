import fc from 'fast-check';
import Papa from 'papaparse';
import { loadSampleData } from '../../dev/sample-data/load-sample-data';
import { shareReport } from '../../lib/actions/export-report';
import { importShifts } from '../../lib/actions/import-shifts';
import { ALL_DAYS } from '../../lib/actions/queries';
import { parseIsoDate } from '../../lib/domain/calendar';
import { EMPTY_PAY_RULES } from '../../lib/domain/pay-rules';
import { buildReport } from '../../lib/domain/report';
import { getExportFileName } from '../../lib/export/file-name';
import {
  createShiftPlansArbitrary,
  layOutShifts,
  MINUTE_MS,
  payRulesArbitrary,
  SEED,
  sumValues,
  timeZoneArbitrary,
} from '../support/arbitraries';
import { createJob, parseRange } from '../support/builders';
import { parseCsv } from '../support/import-csv';
import { Phone } from '../support/phone';

const JANUARY = parseRange('2027-01-01', '2027-01-31');
const AWKWARD_TEXTS = [
  '"Quoted", comma',
  'Line\nbreak',
  '😀 مقهى',
  '<script>alert(1)</script>',
  '=SUM(A1)',
];

async function exportCsv(phone: Phone, range = JANUARY, decimalSeparator = '.') {
  await shareReport(phone.runtime, { range, jobIds: null }, { format: 'csv', decimalSeparator });
  return phone.services.files.sharedTexts.pop().text;
}

async function exportPdf(phone: Phone, choices = {}, range = JANUARY) {
  await shareReport(
    phone.runtime,
    { range, jobIds: null },
    { format: 'pdf', title: '', senderName: '', showEarnings: true, showNotes: true, ...choices },
  );
  return phone.services.files.sharedPdfs.pop();
}

async function launchWithShift(jobFields = {}, note?: string, phoneOptions = {}) {
  const phone = await Phone.launch(phoneOptions);
  await phone.addShift(
    await phone.addJob(jobFields),
    '2027-01-04 09:00:50',
    '2027-01-04 10:30:50',
    { note },
  );
  return phone;
}

const readRows = (text: string) => Papa.parse(text, { header: true, skipEmptyLines: true }).data;
const toMinutes = (text: string) =>
  text.split(':').reduce((hours, minutes) => Number(hours) * 60 + Number(minutes));
const toMinor = (text: string) => Number(text.replace(/[^\d-]/g, ''));

describe('CSV', () => {
  test('a decimal comma comes with semicolons', async () => {
    const [, row] = (await exportCsv(await launchWithShift(), JANUARY, ',')).split('\r\n');
    expect(row).toBe(
      '2027-01-04;Cafe;09:00:50;10:30:50;0:00;1:30;1,5000;20,00;EUR;30,00;;2027-01-04T08:00:50Z;2027-01-04T09:30:50Z;0,00',
    );
  });

  test.each(AWKWARD_TEXTS.slice(0, -1))('keeps the text %j', async (text) => {
    expect(readRows(await exportCsv(await launchWithShift({ name: text }, text)))).toMatchObject([
      { Job: text, Note: text },
    ]);
  });

  test.each(['=SUM(A1)', '+1', '-1', '@Home', '\tTab', '\rReturn'])(
    'keeps %j from being a formula',
    async (text) => {
      expect(readRows(await exportCsv(await launchWithShift({ name: text }, text)))).toMatchObject([
        { Job: `'${text}`, Note: `'${text}` },
      ]);
    },
  );

  test('Earnings includes Extra pay, which stays a number when negative', async () => {
    const phone = await Phone.launch();
    const job = await phone.addJob({
      payRules: { ...EMPTY_PAY_RULES, rounding: { mode: 'down', stepMin: 30 } },
    });
    await phone.addShift(job, '06:00', '07:15');
    expect(readRows(await exportCsv(phone))).toMatchObject([
      { Earnings: '20.00', 'Extra pay': '-5.00' },
    ]);
  });

  test('leaves out the active shift', async () => {
    const phone = await launchWithShift();
    await phone.addShift(phone.overview.jobs[0], '06:00', null);
    expect(readRows(await exportCsv(phone))).toHaveLength(1);
  });
});

describe('PDF', () => {
  test.each(AWKWARD_TEXTS)('shows %j as text in every place', async (text) => {
    const { html } = await exportPdf(await launchWithShift({ name: text }, text), {
      title: text,
      senderName: text,
    });
    const escapedText = text.replace(/</g, '&lt;').replace(/>/g, '&gt;').replace(/"/g, '&quot;');
    expect(html.split(escapedText)).toHaveLength(7);
    expect(html).not.toContain('<script');
  });

  test('holds no rate or amount with earnings off', async () => {
    const premiums = [{ kind: 'flat', amount: 321, weekdays: [1], startMin: 0, endMin: 0 }];
    const phone = await launchWithShift({
      hourlyRateMinor: 4567,
      payRules: { ...EMPTY_PAY_RULES, premiums },
    });
    expect((await exportPdf(phone, { showEarnings: false })).html).not.toMatch(
      /€|EUR|45\.67|3\.21|Premium|Rate|Amount/,
    );
  });

  test('holds no note with notes off', async () => {
    expect(
      (await exportPdf(await launchWithShift({}, 'Private'), { showNotes: false })).html,
    ).not.toContain('Private');
  });

  test('shows seconds that are not zero', async () => {
    expect((await exportPdf(await launchWithShift())).html).toContain('09:00:50');
  });

  test('refers to nothing on the network', async () => {
    expect((await exportPdf(await launchWithShift())).html).not.toMatch(
      /https?:|url\(|src=|@import/,
    );
  });

  test.each([
    ['US', 612],
    ['DE', 595],
  ])('in region %s the page is %i points wide', async (regionCode, width) => {
    expect(
      (await exportPdf(await launchWithShift({}, undefined, { locale: { regionCode } }))).page
        .width,
    ).toBe(width);
  });
});

test.each([
  [['Café / Bar?'], 'Hourwick-Café-Bar-2027-01-01-to-2027-01-31.pdf'],
  [['../..'], 'Hourwick-2027-01-01-to-2027-01-31.pdf'],
  [['Cafe', 'Bar'], 'Hourwick-2027-01-01-to-2027-01-31.pdf'],
])('the file for %j is named %s', (jobNames, expected) => {
  expect(getExportFileName(jobNames, JANUARY, 'pdf')).toBe(expected);
});

test('the total, by-day, by-job, the CSV and the PDF agree, also across the range’s edges', async () => {
  const phone = await Phone.launch();
  const range = { startDay: parseIsoDate('2024-03-27'), endDay: parseIsoDate('2024-04-02') };
  await fc.assert(
    fc.asyncProperty(
      payRulesArbitrary,
      createShiftPlansArbitrary(1000),
      createShiftPlansArbitrary(1000),
      timeZoneArbitrary,
      async (payRules, firstPlans, secondPlans, timeZone) => {
        const jobs = [
          createJob({ hourlyRateMinor: 2753, payRules }),
          createJob({ name: 'Bar', hourlyRateMinor: 1399 }),
        ];
        await phone.changeZone(timeZone);
        await phone.run(loadSampleData, () => ({
          jobs,
          shifts: [...layOutShifts(jobs[0], firstPlans), ...layOutShifts(jobs[1], secondPlans)],
        }));

        const report = buildReport(await phone.listSegments(range));
        const sumPairs = (pairs) => [
          sumValues(pairs.map(([minutes]) => minutes)),
          sumValues(pairs.map(([, amount]) => amount)),
        ];
        const sumTotals = (totals) =>
          sumPairs(
            totals.map(({ workedMin, earnings }) => [workedMin, earnings[0]?.amountMinor ?? 0]),
          );
        const csvRows = readRows(await exportCsv(phone, range));
        const pdfRows = [
          ...(await exportPdf(phone, {}, range)).html.matchAll(/<tr class="shift">.*?<\/tr>/gs),
        ].map(([row]) => [...row.matchAll(/<td>(.*?)<\/td>/g)].map(([, cell]) => cell));

        const expected = sumTotals([report]);
        expect(sumTotals(report.byDay)).toEqual(expected);
        expect(sumTotals(report.byJob)).toEqual(expected);
        expect(
          sumPairs(csvRows.map((row) => [toMinutes(row.Worked), toMinor(row.Earnings)])),
        ).toEqual(expected);
        expect(sumPairs(pdfRows.map((cells) => [toMinutes(cells[3]), toMinor(cells[5])]))).toEqual(
          expected,
        );
      },
    ),
    { seed: SEED, numRuns: 60 },
  );
});

test('export then import keeps each day’s hours and the job’s name', async () => {
  const summarize = async (phone: Phone) => [
    phone.overview.jobs[0].name,
    buildReport(await phone.listSegments()).byDay.map(({ day, workedMin }) => [day, workedMin]),
  ];
  await fc.assert(
    fc.asyncProperty(
      createShiftPlansArbitrary(MINUTE_MS),
      fc.constantFrom('@Home', '-', "'=Quoted", 'A; B, "C"'),
      fc.constantFrom('.', ','),
      timeZoneArbitrary,
      async (plans, name, separator, timeZone) => {
        const [source, target] = [
          await Phone.launch({ timeZone }),
          await Phone.launch({ timeZone }),
        ];
        const job = createJob({ name });
        await source.run(loadSampleData, () => ({ jobs: [job], shifts: layOutShifts(job, plans) }));
        await target.run(importShifts, {
          file: await parseCsv(await exportCsv(source, ALL_DAYS, separator), { timeZone }),
        });
        expect(await summarize(target)).toEqual(await summarize(source));
      },
    ),
    { seed: SEED, numRuns: 60 },
  );
});

test('import rejoins a shift that the export split at midnight', async () => {
  const [source, target] = [await Phone.launch(), await Phone.launch()];
  const { startUtc, endUtc } = await source.addShift(
    await source.addJob(),
    '2027-01-05 22:30',
    '2027-01-06 06:30',
  );
  await target.run(importShifts, { file: await parseCsv(await exportCsv(source)) });
  expect(await target.listShifts()).toMatchObject([{ startUtc, endUtc }]);
});
