import fc from 'fast-check';
import { importShifts, loadImportPreview } from '../../lib/actions/import-shifts';
import { FileProblem } from '../../lib/import/file-text';
import { SEED } from '../support/arbitraries';
import { parseTime } from '../support/builders';
import { openContent, parseCsv, readFixture } from '../support/import-csv';
import { Phone } from '../support/phone';

async function previewCsv(content: string | Uint8Array, phone?: Phone) {
  const file = await parseCsv(content);
  return (phone ?? (await Phone.launch())).runtime.query((scope) => loadImportPreview(scope, file));
}

async function summarizeCsv(content: string | Uint8Array) {
  const { report, jobs } = await previewCsv(content);
  return report.byJob.map(
    ({ jobId, workedMin, earnings: [{ currency, amountMinor }] }) =>
      `${jobs.find(({ id }) => id === jobId).name} ${workedMin} ${currency} ${amountMinor}`,
  );
}

const listSkips = async (content) =>
  (await previewCsv(content)).skippedRows.map(({ line, reason }) => `${line} ${reason}`);

const FIXTURES = [
  ['hourstracker-comma.csv', ['Gärtnerei 810 EUR 22275'], ['5 zeroLength', '6 overlap']],
  ['hourstracker-us.csv', ['Garage 480 EUR 17600'], []],
  ['toggl-old.csv', ['Catalogue 90 EUR 7500', 'Imported 30 EUR 0'], []],
  ['toggl-new.csv', ['Survey 210 USD 24500'], []],
  ['clockify.csv', ['Dublaj 211 GBP 21100'], ['3 notWork']],
  ['spreadsheet.csv', ['Cinema 675 EUR 14400'], ['7 noTimes']],
  ['iso-instants.csv', ['Hospice 540 EUR 25200'], []],
];

describe.each(FIXTURES)('%s', (name, expectedJobs, expectedSkips) => {
  const text = readFixture(name).toString();

  test('gives its hours and pay', async () => {
    expect(await summarizeCsv(text)).toEqual(expectedJobs);
  });

  test('lists its skipped rows', async () => {
    expect(await listSkips(text)).toEqual(expectedSkips);
  });

  test.each([
    ['CRLF', text.replace(/\n/g, '\r\n')],
    ['CR', text.replace(/\n/g, '\r')],
    ['a title and empty rows', `My hours, 2025\n\n${text.replace('\uFEFF', '')}\n\n`],
    ['no final line break', text.trimEnd()],
  ])('gives the same with %s', async (_variant, variantText) => {
    expect(await summarizeCsv(variantText)).toEqual(expectedJobs);
  });

  test('adds nothing the second time', async () => {
    const phone = await Phone.launch();
    await phone.run(importShifts, { file: await parseCsv(text) });
    const tablesBefore = await phone.dumpTables(['jobs', 'shifts', 'breaks']);
    await phone.run(importShifts, { file: await parseCsv(text) });
    expect(await phone.dumpTables(['jobs', 'shifts', 'breaks'])).toEqual(tablesBefore);
  });
});

const readRow = async (row: string, header = 'Date;Start;End;Break;Rate') =>
  (await parseCsv(`${header}\n${row}`)).entries[0];

test.each([
  '2025-03-17',
  '2025/3/17',
  '20250317',
  '17.03.2025',
  '17. 3. 2025',
  '17/3/25',
  '3/17/2025',
  '17-Mar-25',
  '17 March 2025',
  'March 17th, 2025',
  'Mon, 17 Mar 2025',
  '2025-03-17 00:00:00',
])('reads the date "%s"', async (date) => {
  expect((await readRow(`${date};09:00;17:00`)).startUtc).toBe(parseTime('2025-03-17 09:00'));
});

test.each([
  ['17:30', '17:30'],
  ['17.30', '17:30'],
  ['17h30', '17:30'],
  ['5:30 PM', '17:30'],
  ['5:30p.m.', '17:30'],
  ['5 pm', '17:00'],
  ['17:30:15', '17:30:15'],
  ['12:00 PM', '12:00'],
  ['24:00', '24:00'],
  ['12:00 AM', '24:00'],
])('reads the end time "%s"', async (time, expected) => {
  expect((await readRow(`2025-03-17;09:00;${time}`)).endUtc).toBe(
    parseTime(`2025-03-17 ${expected}`),
  );
});

test.each([
  ['0:30', '12:45', '13:15'],
  ['30', '12:45', '13:15'],
  ['0,5', '12:45', '13:15'],
  ['1h 30m', '12:15', '13:45'],
  ['30 min', '12:45', '13:15'],
  ['0:41 (13:10 to 13:51)', '13:10', '13:51'],
  ['12:00-12:20', '12:00', '12:20'],
])('reads the break "%s"', async (cell, start, end) => {
  expect((await readRow(`2025-03-17;09:00;17:00;${cell}`)).breaks).toEqual([
    { startUtc: parseTime(`2025-03-17 ${start}`), endUtc: parseTime(`2025-03-17 ${end}`) },
  ]);
});

test.each([
  ['$18.50', 1850, 'USD'],
  ['£ 1,200.00', 120_000, 'GBP'],
  ['1.200,50 CHF', 120_050, 'CHF'],
  ['¥1,200', 1200, 'JPY'],
  ['13.199999999', 1320, 'EUR'],
])('reads the rate "%s"', async (cell, rateMinor, currency) => {
  expect(await readRow(`2025-03-17;09:00;17:00;;${cell}`)).toMatchObject({ rateMinor, currency });
});

test.each([
  ['31.02.2025;09:00;17:00', 'unreadableDate'],
  [';09:00;17:00', 'noDate'],
  ['2025-03-17;09:00;25:00', 'unreadableTime'],
  ['2025-03-17;0.25;0.50', 'unreadableTime'],
  ['2025-03-17;9:00;5:00', 'missingMeridiem'],
  ['2025-03-17;09:00;17:00;1', 'unreadableBreak'],
  ['2025-03-17;09:00;10:00;90', 'breakOutsideShift'],
  ['2025-03-17;09:00;17:00;;1.200', 'unreadableRate'],
  ['2025-03-17;09:00;17:00;;-5', 'unreadableRate'],
  ['2025-03-17;09:00;17:00;;#DIV/0!', 'unreadableRate'],
  ['2025-03-17;09:00;17:00;;Err:502', 'unreadableRate'],
  ['2025-03-17;09:00;17:00;;10000001', 'rateTooHigh'],
  ['2025-03-17;09:00;17:00;;12;50', 'tooManyCells'],
  ['2027-01-14;08:00;17:00', 'endInFuture'],
])('skips the row "%s" as %s', async (row, reason) => {
  expect(await listSkips(`Date;Start;End;Break;Rate\n${row}`)).toEqual([`2 ${reason}`]);
});

test('reads a header typed with full-width brackets', async () => {
  const entry = await readRow('2025-03-17;09:00;17:00;1200', 'Date;Start;End;Rate（JPY）');
  expect(entry).toMatchObject({ rateMinor: 1200, currency: 'JPY' });
});

test('line numbers count the lines inside a quoted note', async () => {
  expect(
    await listSkips('Date,Start,End,Note\n2025-03-17,09:00,10:00,"one\ntwo"\nTotal,,,'),
  ).toEqual(['4 noTimes']);
});

test('a file whose dates fit either order leaves the order open', async () => {
  expect((await openContent('Date,Start,End\n03/04/2025,09:00,10:00')).dateOrder).toEqual({
    order: null,
    ambiguousDate: '03/04/2025',
  });
});

test('the preview gives the file’s own total when it differs', async () => {
  expect((await previewCsv(readFixture('toggl-new.csv'))).statedMin).toBe(180);
});

test('a file without rates uses the matching job’s rate', async () => {
  const phone = await Phone.launch();
  await phone.addJob({ name: 'Cafe', currency: 'GBP' });
  const preview = await previewCsv('Date,Job,Start,End\n2025-03-17,CAFE,09:00,10:00', phone);
  expect([preview.newJobIds, preview.report.earnings]).toEqual([
    [],
    [{ currency: 'GBP', amountMinor: 2000 }],
  ]);
});

test.each([
  ['Windows-1252', Buffer.from('Job,Start,End\nCaf\xe9,1,2', 'latin1'), 'notUtf8'],
  ['UTF-16', Buffer.from('Job,Start,End\nCafe,1,2', 'utf16le'), 'notUtf8'],
  ['no content', '\n', 'empty'],
  ['only a header', 'Job,Start,End\n', 'empty'],
  ['hours without times', 'Date,Hours\n2025-03-04,2', 'noTimeColumns'],
  ['two pairs of times', 'Date,In,Out,In,Out\n2025-03-04,9,12,13,17', 'duplicateColumn'],
  [
    'an unclosed quote',
    'Date,Start,End,Note\n2025-03-04,9,12,"open\n2025-03-05,9,12,',
    'unclosedQuote',
  ],
  ['both date orders', 'Date,Start,End\n14/04/2025,9,10\n04/15/2025,9,10', 'mixedDateOrder'],
  ['200,001 rows', `Start,End\n${'9,10\n'.repeat(200_001)}`, 'tooManyRows'],
  ['over 50 MB', Buffer.alloc(50 * 1024 * 1024 + 1), 'tooLarge'],
])('refuses a file with %s', async (_name, content, code) => {
  await expect(openContent(content)).rejects.toMatchObject({ code });
});

test('random, cut or corrupted bytes are refused or previewed, and never written', async () => {
  const phone = await Phone.launch();
  const tablesBefore = await phone.dumpTables();
  const corruptedFixture = fc
    .tuple(fc.constantFrom(...FIXTURES), fc.nat(500), fc.nat(500), fc.string({ maxLength: 3 }))
    .map(([[name], cutIndex, editIndex, insertion]) => {
      const bytes = readFixture(name);
      return Buffer.concat([
        bytes.subarray(0, editIndex),
        Buffer.from(insertion),
        bytes.subarray(editIndex + 1, editIndex + cutIndex),
      ]);
    });
  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.uint8Array(), corruptedFixture, corruptedFixture), (bytes) =>
      previewCsv(bytes, phone).then(
        () => true,
        (error) => error instanceof FileProblem,
      ),
    ),
    { seed: SEED, numRuns: 1500 },
  );
  expect(await phone.dumpTables()).toEqual(tablesBefore);
});
