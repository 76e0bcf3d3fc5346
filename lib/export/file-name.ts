import { toIsoDate, type DayRange } from '../domain/calendar';

/** Names the job only if the file holds exactly one. */
export function getExportFileName(
  jobNames: readonly string[],
  range: DayRange,
  extension: 'csv' | 'pdf',
): string {
  // Replaces the ASCII characters that file systems or URLs reserve, and keeps other scripts.
  const jobPart =
    jobNames.length === 1
      ? jobNames[0]?.replace(/[^\w\u00c0-\uffff]+/g, '-').replace(/^-|-$/g, '')
      : '';
  const parts = ['Hourwick', jobPart, toIsoDate(range.startDay), 'to', toIsoDate(range.endDay - 1)];
  return `${parts.filter(Boolean).join('-')}.${extension}`;
}
