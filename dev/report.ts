// Runs the app's own import, report and CSV export on a database in memory.
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { parseArgs } from 'node:util';
import { shareReport } from '../lib/actions/export-report';
import { importShifts } from '../lib/actions/import-shifts';
import { openFile } from '../lib/actions/open-file';
import { createRuntime } from '../lib/actions/runtime';
import { parseIsoDate, type DayRange } from '../lib/domain/calendar';
import { isCurrencyCode } from '../lib/domain/currencies';
import { validateCustomRange } from '../lib/domain/report-range';
import { isValidTimeZone } from '../lib/domain/time-zone';
import { describeFileProblem, describeSkipReason } from '../lib/format/import-text';
import { t } from '../lib/i18n';
import type { DateOrder } from '../lib/import/date-cells';
import { parseEntries } from '../lib/import/entries';
import { FileProblem } from '../lib/import/file-text';
import { createHeadlessServices, createPickedFile } from './stand-ins/headless-services';

const USAGE =
  'Usage: npm run -s report -- --input-file FILE --time-zone ZONE --start-date YYYY-MM-DD --end-date YYYY-MM-DD [--date-order dmy|mdy] [--currency EUR]';

interface ReportOptions {
  inputFile: string;
  timeZone: string;
  range: DayRange;
  dateOrder: DateOrder | undefined;
  currency: string;
}

function parseRange(startDate: string, endDate: string): DayRange {
  const [startDay, lastDay] = [parseIsoDate(startDate), parseIsoDate(endDate)];
  if (startDay === null) throw new Error(`--start-date "${startDate}" is not a YYYY-MM-DD date.`);
  if (lastDay === null) throw new Error(`--end-date "${endDate}" is not a YYYY-MM-DD date.`);
  const range = { startDay, endDay: lastDay + 1 };
  const problem = validateCustomRange(range);
  if (problem) throw new Error(t(`reports.rangeProblems.${problem}`));
  return range;
}

function parseOptions(): ReportOptions {
  const text = { type: 'string' } as const;
  const { values } = parseArgs({
    options: {
      'input-file': text,
      'time-zone': text,
      'start-date': text,
      'end-date': text,
      'date-order': text,
      currency: text,
    },
  });
  const {
    'input-file': inputFile,
    'time-zone': timeZone,
    'start-date': startDate,
    'end-date': endDate,
    'date-order': dateOrder,
  } = values;
  const currency = values.currency?.toUpperCase() ?? 'EUR';
  if (!inputFile || !timeZone || !startDate || !endDate) throw new Error(USAGE);
  if (!isValidTimeZone(timeZone))
    throw new Error(`--time-zone "${timeZone}" is not an IANA time zone.`);
  if (!isCurrencyCode(currency))
    throw new Error(`--currency "${currency}" is not an ISO 4217 code.`);
  if (dateOrder !== undefined && dateOrder !== 'dmy' && dateOrder !== 'mdy')
    throw new Error(`--date-order "${dateOrder}" is neither dmy nor mdy.`);
  return { inputFile, timeZone, range: parseRange(startDate, endDate), dateOrder, currency };
}

async function printReport({
  inputFile,
  timeZone,
  range,
  dateOrder: chosenOrder,
  currency,
}: ReportOptions): Promise<void> {
  const opened = await openFile(createPickedFile(basename(inputFile), readFileSync(inputFile)));
  if (opened.kind === 'backup')
    throw new Error(`--input-file "${inputFile}" is a backup, not a CSV file.`);
  const finding = opened.dateOrder;
  if (finding.order === null && !chosenOrder) {
    throw new Error(
      `The date ${finding.ambiguousDate} can be day first or month first. Pass --date-order dmy or --date-order mdy.`,
    );
  }

  const services = createHeadlessServices(Date.now(), timeZone);
  const runtime = createRuntime(services);
  const file = await parseEntries(opened.table, {
    timeZone,
    currency,
    dateOrder: finding.order ?? chosenOrder ?? 'dmy',
  });
  const result = await runtime.execute(importShifts, { file });
  if (!result.ok) throw new Error(`The import failed with code "${result.error.code}".`);
  for (const row of result.value.skippedRows)
    console.error(`Skipped line ${row.line}: ${describeSkipReason(row)}`);
  if (result.value.shifts.length === 0) throw new Error('No row could be imported.');

  await shareReport(runtime, { range, jobIds: null }, { format: 'csv', decimalSeparator: '.' });
  process.stdout.write(services.files.sharedTexts[0]?.text ?? '');
}

async function main(): Promise<void> {
  try {
    await printReport(parseOptions());
  } catch (error) {
    console.error(
      error instanceof FileProblem ? describeFileProblem(error) : (error as Error).message,
    );
    process.exitCode = 1;
  }
}

void main();
