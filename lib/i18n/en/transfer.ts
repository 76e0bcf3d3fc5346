import type { FileProblemCode } from '../../import/file-text';
import { shift } from './tracking';

export const backup = {
  backUp: 'Back up',
  never: 'No backup yet',
  lastToday: 'Last backup today',
  last_one: 'Last backup yesterday',
  last_other: 'Last backup {{count}} days ago',
  preparing: 'Preparing your backup…',
  restoreTitle: 'Restore a backup',
  holds: 'This backup holds',
  made: 'Made on',
  jobs: 'Jobs',
  shifts: 'Shifts',
  dates: 'Dates',
  replaces: 'On this phone',
  replacesNothing: 'This phone has no jobs or shifts yet, so nothing is lost.',
  replacesDetail:
    'Restoring replaces your {{jobs}}, {{shifts}} and preferences with the ones in the backup. Your trial or plan stays as it is.',
  keepMissing_one: 'Keep 1 shift that the backup lacks',
  keepMissing_other: 'Keep {{count, number}} shifts that the backup lacks',
  loseMissing_one: '1 shift that the backup lacks will be deleted.',
  loseMissing_other: '{{count, number}} shifts that the backup lacks will be deleted.',
  conflicts_one: '1 shift on this phone overlaps a shift in the backup, which replaces it.',
  conflicts_other:
    '{{count, number}} shifts on this phone overlap shifts in the backup, which replace them.',
  stopsActive: 'Your running shift is stopped first.',
  asksEnd: 'A shift was running when this backup was made. You’ll be asked when it ended.',
  restore: 'Restore',
  confirmTitle: 'Replace the data on this phone?',
  confirmBody: 'This can’t be undone.',
  confirm: 'Replace and restore',
  restoring: 'Restoring…',
  restored: 'Your backup is restored.',
} as const;

const fileProblems: Record<FileProblemCode, string> = {
  tooLarge: 'The file is over the limit of 50 MB. Export a shorter period.',
  tooManyRows: 'The file is over the limit of 200,000 rows. Export a shorter period.',
  notUtf8:
    'The file isn’t UTF-8 text. In your spreadsheet, choose Save As, then “CSV UTF-8”, and try again.',
  empty: 'The file has no rows to import.',
  noTimeColumns:
    'The file has no start and end times. Hourwick needs columns named Start and End, because hours alone can’t be placed on a day’s clock.',
  duplicateColumn:
    'The file has more than one “{{column}}” column. Keep one, with one shift on each row.',
  unclosedQuote:
    'A quotation mark on line {{line}} isn’t closed properly, so the rows after it can’t be read. Fix that line, or export the file again.',
  mixedDateOrder:
    'Line {{dayLine}} has the day first ({{dayDate}}) and line {{monthLine}} has the month first ({{monthDate}}). Write all dates the same way.',
  backupCutOff:
    'This backup is cut off or damaged. Copy it to this phone again, or use another one.',
  notBackup: 'This file isn’t a Hourwick backup or a CSV file.',
  newerBackup:
    'This backup was made by a newer version of Hourwick. Update the app, then try again.',
  damagedBackup: 'This backup is damaged (at {{location}}). Use another one.',
};

export const importing = {
  title: 'Restore or import',
  introTitle: 'Bring in your hours',
  introBody:
    'Choose a Hourwick backup, or a CSV file from HoursTracker, Toggl Track, Clockify or your own spreadsheet. You’ll see what it holds before anything changes.',
  columnsHint: 'A spreadsheet needs columns for the job, the date, the start and the end.',
  chooseFile: 'Choose a file',
  chooseAnother: 'Choose another file',
  reading: 'Reading the file…',
  refusedTitle: 'That file can’t be used',
  unreadable: 'The file couldn’t be read. If it is in cloud storage, download it first.',
  previewTitle: 'Import shifts',
  defaultJob: 'Imported',
  dateOrderTitle: 'Which date is {{date}}?',
  dateOrderBody:
    'The dates in this file can be read either way. Your answer applies to all of them.',
  dateOrder: 'Date order',
  dateOrders: { dmy: 'Day first', mdy: 'Month first' },
  assumed: 'Assumed for this file',
  timeZone: 'Time zone',
  searchTimeZone: 'Search by city or region',
  noTimeZone: 'No time zone matches “{{query}}”. Try a large city nearby.',
  jobs: 'Jobs',
  newJob: '{{job}} (new)',
  statedHours:
    'The file’s own durations total {{duration}}. Hourwick counts from the start, end and break times.',
  statedEarnings: 'The file’s own amounts total {{amounts}}. Hourwick pays hours × rate.',
  unpaid_one:
    '1 shift has no rate, so it earns nothing. Set the job’s rate afterwards and apply it to earlier shifts.',
  unpaid_other:
    '{{count, number}} shifts have no rate, so they earn nothing. Set the job’s rate afterwards and apply it to earlier shifts.',
  nothingTitle: 'Nothing new to import',
  nothingBody: 'Each row is listed below with the reason.',
  skipped_one: '1 row skipped',
  skipped_other: '{{count, number}} rows skipped',
  line: 'Line {{line}}',
  showMore: 'Show more',
  unsupportedZone: 'This phone doesn’t know that time zone. Choose a nearby city.',
  confirm_one: 'Import 1 shift',
  confirm_other: 'Import {{count, number}} shifts',
  importing: 'Importing…',
  done_one: '1 shift imported.',
  done_other: '{{count, number}} shifts imported.',
  fileProblems,
  skipReasons: {
    ...shift.problems,
    noTimes: 'It has no start or no end time.',
    noDate: 'It has no date.',
    unreadableDate: '“{{value}}” isn’t a date. Write it like 2025-03-17.',
    unreadableTime: '“{{value}}” isn’t a time. Write it like 17:30 or 5:30 PM.',
    missingMeridiem:
      '“{{value}}” could end in the morning or the evening. Add AM and PM, or use 24-hour times.',
    unreadableBreak: 'The break “{{value}}” is unclear. Write it like 0:30.',
    unreadableRate: 'The rate or amount “{{value}}” is unclear. Write it like 12.50.',
    rateTooHigh: 'A rate can be up to 10,000,000.',
    unknownCurrency: '“{{value}}” isn’t a currency code, such as EUR.',
    tooManyCells: 'It has more cells than the header, often from a comma in a text or a number.',
    notWork: 'It is a break, not work.',
    zeroLength: 'It starts and ends at the same time.',
    overlap: 'It overlaps another shift of the same job.',
    alreadyRecorded: 'It is already in Hourwick.',
  },
} as const;
