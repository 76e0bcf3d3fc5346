import { listJobs } from '../db/jobs';
import { getSettings } from '../db/settings';
import type { ProgressListener } from '../domain/batches';
import { buildCsv, type CsvOptions } from '../export/csv';
import { getExportFileName } from '../export/file-name';
import { buildPdfDocument } from '../export/pdf';
import type { PdfChoices } from '../export/pdf-options';
import { loadSegments, type SegmentFilter } from './queries';
import type { Runtime } from './runtime';

export type ExportChoices =
  ({ format: 'pdf' } & PdfChoices) | ({ format: 'csv' } & Pick<CsvOptions, 'decimalSeparator'>);

/** Shares the completed shifts that match `filter`. Works in read-only mode. */
export async function shareReport(
  runtime: Runtime,
  filter: SegmentFilter,
  choices: ExportChoices,
  onProgress?: ProgressListener,
): Promise<void> {
  const { segments, ...context } = await runtime.query(async (scope) => ({
    segments: await loadSegments(scope, filter),
    jobs: await listJobs(scope.orm),
    weekStart: (await getSettings(scope.orm)).weekStart,
    timeZone: scope.timeZone,
  }));
  const jobIds = new Set(segments.map(({ shift }) => shift.jobId));
  const jobNames = context.jobs.filter(({ id }) => jobIds.has(id)).map(({ name }) => name);
  const fileName = getExportFileName(jobNames, filter.range, choices.format);

  const { files } = runtime.services;
  if (choices.format === 'csv') {
    const text = await buildCsv(segments, { ...context, ...choices }, onProgress);
    return files.shareText({ fileName, text, format: 'csv' });
  }
  const { formatter } = runtime.store.getState();
  const document = await buildPdfDocument(
    segments,
    { ...context, ...choices, range: filter.range, formatter },
    onProgress,
  );
  return files.sharePdf({ fileName, ...document });
}
